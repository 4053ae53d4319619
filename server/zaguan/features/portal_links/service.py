"""Creation and revocation of the links that give a client access to their credit's portal."""

import secrets
from collections.abc import Iterable
from datetime import timedelta
from hashlib import sha256
from uuid import UUID

from sqlalchemy import bindparam, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from zaguan.access.current_user import CurrentUser
from zaguan.access.lookups import get_visible_credit, require_editable_credit
from zaguan.core.clock import get_now
from zaguan.features.history.events import record_event
from zaguan.features.portal_links.schemas import CreatedPortalLink, PortalLinkStatus
from zaguan.models.history import EventKind
from zaguan.models.portal_links import PortalLink

TOKEN_BYTES = 32
LINK_LIFETIME = timedelta(days=30)

SELECT_LINK_STATUS = select(
    PortalLink.id,
    PortalLink.created_at,
    PortalLink.expires_at,
    (PortalLink.expires_at <= bindparam("now")).label("is_expired"),
    PortalLink.last_opened_at,
).where(PortalLink.credit_id == bindparam("credit_id"), ~PortalLink.revoked)


def hash_token(token: str) -> str:
    """A token has 256 random bits, so its hash needs neither a salt nor a slow function."""
    return sha256(token.encode()).hexdigest()


async def create_portal_link(
    session: AsyncSession, *, user: CurrentUser, credit_id: UUID, public_url: str
) -> CreatedPortalLink:
    """Replace the credit's link. The credit's lock orders concurrent calls, and the last wins."""
    credit = await get_visible_credit(session, user, credit_id, for_update=True)
    require_editable_credit(credit)
    revoked_count = await revoke_portal_links(session, credit_ids=[credit.id])

    # Hexadecimal, because WhatsApp treats underscores as markup and drops a trailing hyphen.
    token = secrets.token_hex(TOKEN_BYTES)
    link = PortalLink(
        credit_id=credit.id, token_hash=hash_token(token), expires_at=get_now() + LINK_LIFETIME
    )
    session.add(link)
    record_event(
        session,
        credit_id=credit.id,
        kind=EventKind.PORTAL_LINK,
        summary="Liga del cliente reemplazada" if revoked_count else "Liga del cliente generada",
        by_user_id=user.id,
    )
    await session.flush()
    return CreatedPortalLink(
        id=link.id, url=f"{public_url}/portal/{token}", expires_at=link.expires_at
    )


async def revoke_portal_link(session: AsyncSession, *, user: CurrentUser, credit_id: UUID) -> None:
    credit = await get_visible_credit(session, user, credit_id, for_update=True)
    if await revoke_portal_links(session, credit_ids=[credit.id]):
        record_event(
            session,
            credit_id=credit.id,
            kind=EventKind.PORTAL_LINK,
            summary="Liga del cliente revocada",
            by_user_id=user.id,
        )


async def revoke_portal_links(session: AsyncSession, *, credit_ids: Iterable[UUID]) -> int:
    """Revoke the links of credits that the caller has locked, and return how many there were."""
    revoked_ids = await session.scalars(
        update(PortalLink)
        .where(PortalLink.credit_id.in_(list(credit_ids)), ~PortalLink.revoked)
        .values(revoked=True)
        .returning(PortalLink.id)
    )
    return len(revoked_ids.all())


async def get_portal_link_status(
    session: AsyncSession, *, credit_id: UUID
) -> PortalLinkStatus | None:
    result = await session.execute(SELECT_LINK_STATUS, {"credit_id": credit_id, "now": get_now()})
    row = result.one_or_none()
    return None if row is None else PortalLinkStatus.model_validate(row)
