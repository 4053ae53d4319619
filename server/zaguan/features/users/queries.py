from sqlalchemy import ColumnElement, exists, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from zaguan.access.current_user import CurrentUser
from zaguan.access.scopes import select_visible_users
from zaguan.features.agency.seats import count_used_seats
from zaguan.features.agency.service import get_agency
from zaguan.features.users.schemas import (
    InvitationResponse,
    TeamMemberResponse,
    TeamResponse,
    UserResponse,
)
from zaguan.models.clients import Client
from zaguan.models.commissions import CommissionShare, DefaultCommissionShare
from zaguan.models.credits import Credit
from zaguan.models.one_time_codes import Invitation
from zaguan.models.users import User

USER_COLUMNS = (User.id, User.name, User.email, User.role, User.active)
USER_ORDER = (User.active.desc(), User.id)
IS_OWNED_CLIENT = (Client.owner_user_id == User.id) & Client.deleted_at.is_(None)


def needs_successor() -> ColumnElement[bool]:
    """Whether the `User` row has clients, or commission shares that are not yet signed."""
    unsigned_share = exists().where(
        CommissionShare.user_id == User.id,
        CommissionShare.credit_id == Credit.id,
        Credit.signed_at.is_(None),
        Credit.deleted_at.is_(None),
    )
    return or_(
        exists().where(IS_OWNED_CLIENT),
        exists().where(DefaultCommissionShare.user_id == User.id),
        unsigned_share,
    )


async def list_users(session: AsyncSession, *, user: CurrentUser) -> list[UserResponse]:
    """Return active users first. Former ones follow, since their signed credits still count."""
    rows = await session.execute(
        select_visible_users(user).with_only_columns(*USER_COLUMNS).order_by(*USER_ORDER)
    )
    return [UserResponse.model_validate(row) for row in rows]


async def get_team(session: AsyncSession, *, user: CurrentUser) -> TeamResponse:
    client_count = select(func.count()).where(IS_OWNED_CLIENT).correlate(User).scalar_subquery()
    members = await session.execute(
        select_visible_users(user)
        .with_only_columns(
            *USER_COLUMNS,
            client_count.label("client_count"),
            needs_successor().label("needs_successor"),
        )
        .where(User.account_id.is_not(None))
        .order_by(*USER_ORDER)
    )
    invitations = await session.scalars(
        select(Invitation).where(Invitation.agency_id == user.agency_id).order_by(Invitation.id)
    )
    return TeamResponse(
        seat_limit=(await get_agency(session, user=user)).seat_limit,
        used_seat_count=await count_used_seats(session, agency_id=user.agency_id),
        users=[TeamMemberResponse.model_validate(member) for member in members],
        invitations=[InvitationResponse.model_validate(invitation) for invitation in invitations],
    )
