"""Reading and validating the participants of a split, for credits and for the agency's default."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from zaguan.access.current_user import CurrentUser
from zaguan.access.lookups import get_one
from zaguan.access.scopes import select_visible_users
from zaguan.core.errors import InvalidFieldError, NotFoundError
from zaguan.features.commissions.schemas import ParticipantResponse, ShareRequest, ShareResponse
from zaguan.models.agencies import Agency
from zaguan.models.commissions import DefaultCommissionShare
from zaguan.models.users import User


async def list_participants(
    session: AsyncSession, *, user: CurrentUser
) -> list[ParticipantResponse]:
    rows = await session.execute(
        select_visible_users(user)
        .with_only_columns(User.id, User.name, User.active)
        .order_by(User.name, User.id)
    )
    return [ParticipantResponse.model_validate(row) for row in rows]


async def validate_participants(
    session: AsyncSession,
    *,
    user: CurrentUser,
    shares: Sequence[ShareRequest],
    allow_inactive: bool,
) -> None:
    participants = {item.id: item for item in await list_participants(session, user=user)}
    for share in shares:
        if share.user_id is None:
            continue
        participant = participants.get(share.user_id)
        if participant is None:
            raise NotFoundError(f"no visible User has user_id={share.user_id}")
        if not (participant.active or allow_inactive):
            raise InvalidFieldError(
                f"user_id={share.user_id} is deactivated",
                field="shares",
                user_message=f"La cuenta de {participant.name} está desactivada. "
                "Elige a otro participante.",
            )


def build_share_values(share: ShareRequest | ShareResponse, position: int) -> dict[str, object]:
    """Return the column values that a default share and a credit's share have in common."""
    return {
        "position": position,
        "party_label": share.party_label,
        "pct": share.pct,
        "is_credit_broker": share.is_credit_broker,
        "user_id": None if share.is_credit_broker else share.user_id,
    }


async def list_default_shares(session: AsyncSession, *, agency_id: UUID) -> list[ShareResponse]:
    rows = await session.execute(
        select(
            DefaultCommissionShare.party_label,
            func.coalesce(User.name, DefaultCommissionShare.party_label).label("participant_name"),
            DefaultCommissionShare.pct,
            DefaultCommissionShare.user_id,
            DefaultCommissionShare.is_credit_broker,
        )
        .outerjoin(User)
        .where(DefaultCommissionShare.agency_id == agency_id)
        .order_by(DefaultCommissionShare.position)
    )
    return [ShareResponse.model_validate(row) for row in rows]


async def replace_default_shares(
    session: AsyncSession, *, user: CurrentUser, shares: Sequence[ShareRequest]
) -> None:
    # Without the lock, two simultaneous saves would both insert and total 200%.
    await get_one(session, select(Agency).where(Agency.id == user.agency_id), for_update=True)
    await validate_participants(session, user=user, shares=shares, allow_inactive=False)
    await session.execute(
        delete(DefaultCommissionShare).where(DefaultCommissionShare.agency_id == user.agency_id)
    )
    session.add_all(
        DefaultCommissionShare(agency_id=user.agency_id, **build_share_values(share, position))
        for position, share in enumerate(shares)
    )
