"""Seats: active users and unexpired invitations, admins included."""

from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from zaguan.access.current_user import CurrentUser
from zaguan.access.lookups import get_one
from zaguan.core.clock import get_now
from zaguan.core.errors import AdminRequiredError, ConflictError
from zaguan.core.formatting import format_count
from zaguan.models.agencies import Agency
from zaguan.models.one_time_codes import Invitation
from zaguan.models.users import Role, User


async def lock_agency(session: AsyncSession, *, agency_id: UUID) -> Agency:
    """Lock the agency's row, which serializes changes to its users and its settings."""
    return await get_one(session, select(Agency).where(Agency.id == agency_id), for_update=True)


async def lock_agency_as_admin(session: AsyncSession, *, user: CurrentUser) -> Agency:
    """Lock the agency, and refuse a `user` who was deactivated or demoted while waiting for it."""
    agency = await lock_agency(session, agency_id=user.agency_id)
    is_admin = exists().where(User.id == user.id, User.active, User.role == Role.ADMIN)
    if not await session.scalar(select(is_admin)):
        raise AdminRequiredError(f"user_id={user.id} is no longer an active admin")
    return agency


async def count_used_seats(session: AsyncSession, *, agency_id: UUID) -> int:
    users = select(func.count()).where(User.agency_id == agency_id, User.active)
    invitations = select(func.count()).where(
        Invitation.agency_id == agency_id, Invitation.expires_at > get_now()
    )
    result = await session.execute(select(users.scalar_subquery(), invitations.scalar_subquery()))
    return sum(result.one())


async def enforce_seat_limit(session: AsyncSession, *, agency: Agency) -> None:
    """Refuse the transaction's changes if they leave the locked `agency` over its limit."""
    used_seat_count = await count_used_seats(session, agency_id=agency.id)
    if used_seat_count > agency.seat_limit:
        raise ConflictError(
            f"agency_id={agency.id} would use {used_seat_count} seats, "
            f"above seat_limit={agency.seat_limit}",
            code="seat_limit_reached",
            user_message=(
                f"Tu plan permite {format_count(agency.seat_limit, 'usuario', 'usuarios')}"
            ),
        )


async def set_seat_limit(session: AsyncSession, *, agency_id: UUID, seat_limit: int) -> None:
    agency = await lock_agency(session, agency_id=agency_id)
    agency.seat_limit = seat_limit
    await enforce_seat_limit(session, agency=agency)


async def list_seat_usage(session: AsyncSession) -> list[tuple[Agency, int]]:
    """Return every agency on the server with its used seats, for the operator."""
    agencies = await session.scalars(select(Agency).order_by(Agency.id))
    return [(agency, await count_used_seats(session, agency_id=agency.id)) for agency in agencies]
