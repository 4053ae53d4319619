from sqlalchemy import ColumnElement, Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from zaguan.access.current_user import CurrentUser
from zaguan.core.clock import get_today
from zaguan.core.database import cache_statement
from zaguan.features.reports.periods import Period, format_month_key, get_month_period
from zaguan.features.reports.schemas import GoalProgress
from zaguan.features.reports.scope import build_own_scope, is_signed_in_period, sum_cents
from zaguan.models.credits import Credit
from zaguan.models.users import MonthlyGoal, User


def is_goal_in_period(period: Period) -> ColumnElement[bool]:
    return MonthlyGoal.month.between(
        format_month_key(period.start_date), format_month_key(period.end_date)
    )


def build_goal_progress(signed_cents: int, goal_cents: int) -> GoalProgress:
    """A `goal_cents` of 0 means that no goal is set."""
    if goal_cents == 0:
        return GoalProgress(signed_cents=signed_cents, goal_cents=None, progress_pct=None)
    return GoalProgress(
        signed_cents=signed_cents,
        goal_cents=goal_cents,
        progress_pct=signed_cents * 100 // goal_cents,
    )


@cache_statement
def select_signed_and_goal(
    user: CurrentUser, period: Period, *, whole_agency: bool
) -> Select[int, int]:
    scope = build_own_scope(user, whole_agency=whole_agency)
    signed = select(sum_cents(Credit.signed_cents)).where(
        is_signed_in_period(user.agency_id, period), scope.includes_broker()
    )
    goal = (
        select(sum_cents(MonthlyGoal.goal_cents))
        .join_from(MonthlyGoal, User)
        .where(User.agency_id == user.agency_id, User.active, is_goal_in_period(period))
    )
    if scope.broker_id is not None:
        goal = goal.where(User.id == scope.broker_id)
    return select(signed.scalar_subquery(), goal.scalar_subquery())


async def get_goal_progress(
    session: AsyncSession, *, user: CurrentUser, whole_agency: bool
) -> GoalProgress:
    """Return this month's progress. The agency's goal is the sum of its active users' goals."""
    period = get_month_period(get_today())
    result = await session.execute(select_signed_and_goal(user, period, whole_agency=whole_agency))
    return build_goal_progress(*result.one())
