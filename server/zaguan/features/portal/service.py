"""What a link's token gives access to. The token is the client's only credential."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from zaguan.access.lookups import get_one
from zaguan.core.clock import get_now
from zaguan.core.errors import ForbiddenError, GoneError
from zaguan.features.portal_links.service import hash_token
from zaguan.models.clients import Client
from zaguan.models.credits import FINAL_STAGES, Credit
from zaguan.models.portal_links import PortalLink

INVALID_LINK_MESSAGE = "Esta liga ya no es válida, pide una nueva a tu asesor"
# Stored with each consent. Change it whenever templates/portal/privacy.html changes.
PRIVACY_NOTICE_VERSION = "2027-01"


@dataclass(frozen=True)
class PortalAccess:
    link_id: UUID
    credit_id: UUID
    client_id: UUID
    has_consent: bool


async def find_access(session: AsyncSession, *, token: str) -> PortalAccess | None:
    """Return None alike for an unknown, revoked or expired token."""
    result = await session.execute(
        select(
            PortalLink.id,
            Credit.id,
            Client.id,
            Client.privacy_accepted_at.is_not(None),
        )
        .join_from(PortalLink, Credit)
        .join_from(Credit, Client)
        .where(
            PortalLink.token_hash == hash_token(token),
            ~PortalLink.revoked,
            PortalLink.expires_at > get_now(),
            Credit.stage.not_in(FINAL_STAGES),
            Client.deleted_at.is_(None),
        )
    )
    row = result.one_or_none()
    return None if row is None else PortalAccess(*row)


async def get_access(session: AsyncSession, *, token: str) -> PortalAccess:
    access = await find_access(session, token=token)
    if access is None:
        raise GoneError(
            "the portal token matches no active link",
            code="invalid_portal_link",
            user_message=INVALID_LINK_MESSAGE,
        )
    return access


async def lock_credit(session: AsyncSession, *, token: str) -> Credit:
    """Lock the link's credit. Revocation takes the same lock, so the link stays valid under it."""
    access = await get_access(session, token=token)
    credit = await get_one(
        session, select(Credit).where(Credit.id == access.credit_id), for_update=True
    )
    await get_access(session, token=token)
    return credit


def require_consent(access: PortalAccess) -> None:
    if not access.has_consent:
        raise ForbiddenError(
            f"client_id={access.client_id} has not accepted the privacy notice",
            code="consent_required",
            user_message="Acepta el aviso de privacidad antes de subir tus documentos.",
        )


async def record_opening(session: AsyncSession, *, access: PortalAccess) -> None:
    await session.execute(
        update(PortalLink).where(PortalLink.id == access.link_id).values(last_opened_at=get_now())
    )


async def record_consent(session: AsyncSession, *, access: PortalAccess) -> None:
    """Keep the time and version of the first acceptance."""
    await session.execute(
        update(Client)
        .where(Client.id == access.client_id, Client.privacy_accepted_at.is_(None))
        .values(privacy_accepted_at=get_now(), privacy_notice_version=PRIVACY_NOTICE_VERSION)
    )
