"""Joins an account to an agency, and separates them again."""

from uuid import UUID

from sqlalchemy import Select, delete, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from zaguan.access.lookups import get_one
from zaguan.core.errors import ConflictError, NotFoundError
from zaguan.core.tables import generate_id
from zaguan.features.agency.seats import enforce_seat_limit, lock_agency
from zaguan.features.auth.accounts import lock_account, replace_password
from zaguan.features.reassignment.service import hand_over_portfolio
from zaguan.features.users.service import release_responsibilities, revoke_access
from zaguan.models.one_time_codes import Invitation
from zaguan.models.users import Account, Role, User


async def add_member(
    session: AsyncSession,
    *,
    agency_id: UUID,
    name: str,
    email: str,
    role: Role,
    password: str,
    user_id: UUID | None = None,
) -> User:
    """Create an active user, who takes the seat of the agency's invitation to `email`, if any.

    An account that belongs to no agency is reused, with `password` as its new password.
    """
    agency = await lock_agency(session, agency_id=agency_id)
    account = await lock_account(session, email=email) or Account(id=generate_id(), email=email)
    await require_no_membership(session, email=email)
    await replace_password(session, account=account, password=password)
    session.add(account)
    await session.execute(delete(Invitation).filter_by(agency_id=agency_id, email=email))

    colleagues = list(await session.scalars(select(User).where(User.agency_id == agency_id)))
    member = User(
        id=user_id, agency_id=agency_id, account_id=account.id, name=name, email=email, role=role
    )
    session.add(member)
    await enforce_seat_limit(session, agency=agency)

    # The last user to leave an agency had no successor, so the next one takes their clients.
    if not any(colleague.active for colleague in colleagues):
        for colleague in colleagues:
            await hand_over_portfolio(
                session, from_user=colleague, to_user=member, by_user_id=member.id
            )
    return member


async def require_no_membership(session: AsyncSession, *, email: str) -> None:
    if await session.scalar(_select_member(email)):
        raise ConflictError(
            "email already has a membership; remove-membership frees it",
            code="email_in_use",
            user_message=(
                "Este correo ya pertenece a otra agencia. Pide que te inviten con otro correo, "
                "o que tu agencia anterior solicite la baja de tu cuenta."
            ),
        )


async def remove_membership(
    session: AsyncSession, *, email: str, successor_email: str | None
) -> None:
    """Leave the account without an agency. The user's row stays for history and commissions."""
    agency_id = (await _get_member(session, email, parameter_name="email")).agency_id
    await lock_agency(session, agency_id=agency_id)
    member = await get_one(session, _select_member(email), for_update=True)
    successor = None
    if successor_email:
        successor = await _get_member(session, successor_email, parameter_name="successor_email")

    active_colleague = exists().where(
        User.agency_id == agency_id, User.id != member.id, User.active
    )
    if await session.scalar(select(active_colleague)):
        await release_responsibilities(
            session,
            member=member,
            successor_user_id=successor.id if successor else None,
            by_user_id=None,
        )
    await revoke_access(session, member=member)
    member.account_id = None


async def _get_member(session: AsyncSession, email: str, *, parameter_name: str) -> User:
    member = await session.scalar(_select_member(email))
    if member is None:
        raise NotFoundError(f"{parameter_name} belongs to no agency")
    return member


def _select_member(email: str) -> Select[User]:
    return select(User).join_from(User, Account).where(Account.email == email)
