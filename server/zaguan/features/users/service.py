"""What an admin does to the agency's users. Each change holds the agency's row lock."""

from uuid import UUID

from sqlalchemy import delete, exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from zaguan.access.current_user import CurrentUser
from zaguan.access.lookups import get_one
from zaguan.access.scopes import select_visible_users
from zaguan.core.clock import get_now
from zaguan.core.errors import ConflictError, InvalidFieldError
from zaguan.features.agency.seats import enforce_seat_limit, lock_agency_as_admin
from zaguan.features.reassignment.service import (
    get_new_owner,
    hand_over_portfolio,
    return_tasks_to_owners,
)
from zaguan.features.users.queries import needs_successor
from zaguan.models.one_time_codes import Invitation
from zaguan.models.users import AuthSession, Role, User


async def change_role(
    session: AsyncSession, *, user: CurrentUser, user_id: UUID, role: Role
) -> User:
    await lock_agency_as_admin(session, user=user)
    member = await _lock_member(session, user, user_id)
    if role is Role.BROKER:
        await _require_other_admin(session, member)
        await _withdraw_admin_privileges(session, member)
    member.role = role
    return member


async def deactivate_user(
    session: AsyncSession, *, user: CurrentUser, user_id: UUID, successor_user_id: UUID | None
) -> User:
    await lock_agency_as_admin(session, user=user)
    member = await _lock_member(session, user, user_id)
    await release_responsibilities(
        session, member=member, successor_user_id=successor_user_id, by_user_id=user.id
    )
    await revoke_access(session, member=member)
    return member


async def reactivate_user(session: AsyncSession, *, user: CurrentUser, user_id: UUID) -> User:
    agency = await lock_agency_as_admin(session, user=user)
    member = await _lock_member(session, user, user_id)
    member.active = True
    await enforce_seat_limit(session, agency=agency)
    return member


async def release_responsibilities(
    session: AsyncSession,
    *,
    member: User,
    successor_user_id: UUID | None,
    by_user_id: UUID | None,
) -> None:
    """Pass on all that is open of a departing `member`. The operator has no `by_user_id`."""
    await _require_other_admin(session, member)
    if successor_user_id is not None and successor_user_id != member.id:
        successor = await get_new_owner(
            session, agency_id=member.agency_id, user_id=successor_user_id
        )
        await hand_over_portfolio(
            session, from_user=member, to_user=successor, by_user_id=by_user_id or successor.id
        )
    elif await session.scalar(select(needs_successor()).select_from(User).filter_by(id=member.id)):
        raise InvalidFieldError(
            f"user_id={member.id} has clients or shares, and needs another user as successor",
            field="successorUserId",
            user_message="Elige quién se queda con sus clientes y pendientes.",
        )
    await _withdraw_admin_privileges(session, member)


async def revoke_access(session: AsyncSession, *, member: User) -> None:
    member.active = False
    await session.execute(delete(AuthSession).where(AuthSession.user_id == member.id))


async def _withdraw_admin_privileges(session: AsyncSession, member: User) -> None:
    """Return their tasks on others' clients, and expire the invitations that they sent.

    An invitation to a second address of their own would otherwise restore their access.
    """
    await return_tasks_to_owners(session, user_id=member.id)
    now = get_now()
    await session.execute(
        update(Invitation)
        .where(Invitation.invited_by_user_id == member.id, Invitation.expires_at > now)
        .values(expires_at=now)
    )


async def _lock_member(session: AsyncSession, user: CurrentUser, user_id: UUID) -> User:
    statement = select_visible_users(user).where(User.id == user_id, User.account_id.is_not(None))
    return await get_one(session, statement, for_update=True)


async def _require_other_admin(session: AsyncSession, member: User) -> None:
    if member.role is not Role.ADMIN or not member.active:
        return
    other_admin = exists().where(
        User.agency_id == member.agency_id,
        User.id != member.id,
        User.role == Role.ADMIN,
        User.active,
    )
    if not await session.scalar(select(other_admin)):
        raise ConflictError(
            f"user_id={member.id} is the last active admin of its agency",
            code="last_admin",
            user_message="Tu agencia necesita al menos un administrador. Nombra a otro primero.",
        )
