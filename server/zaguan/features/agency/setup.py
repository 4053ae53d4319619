"""The set-up steps that a new agency's admin sees on Hoy."""

from sqlalchemy import Select, and_, exists, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from zaguan.access.current_user import CurrentUser
from zaguan.core.database import cache_statement
from zaguan.features.agency.schemas import SetupProgress
from zaguan.models.agencies import Agency, Bank
from zaguan.models.clients import Client
from zaguan.models.one_time_codes import Invitation
from zaguan.models.users import MonthlyGoal, User


@cache_statement
def select_setup_steps(user: CurrentUser) -> Select[*tuple[bool, ...]]:
    agency_id = user.agency_id
    has_bank_rates = exists().where(
        Bank.agency_id == agency_id, Bank.commission_rate_pct.is_not(None)
    )
    has_goal = exists().where(MonthlyGoal.user_id == User.id, User.agency_id == agency_id)
    has_team = or_(
        Agency.seat_limit == 1,
        exists().where(User.agency_id == agency_id, User.id != user.id),
        exists().where(Invitation.agency_id == agency_id),
    )
    has_privacy_details = and_(Agency.address.is_not(None), Agency.privacy_contact.is_not(None))
    # min() reads one entry of the (agency_id, phone) index. For EXISTS, PostgreSQL may instead
    # scan other agencies' clients until it meets one of this agency's.
    lowest_phone = select(func.min(Client.phone)).where(Client.agency_id == agency_id)
    has_client = lowest_phone.scalar_subquery().is_not(None)
    return select(
        has_bank_rates.label("has_bank_rates"),
        has_goal.label("has_goal"),
        has_team.label("has_team"),
        has_privacy_details.label("has_privacy_details"),
        has_client.label("has_client"),
    ).where(Agency.id == agency_id)


async def get_setup_progress(session: AsyncSession, *, user: CurrentUser) -> SetupProgress | None:
    """Return None to a broker, and once every step is done."""
    if not user.is_admin:
        return None

    steps = (await session.execute(select_setup_steps(user))).one()
    return None if all(steps) else SetupProgress.model_validate(steps)
