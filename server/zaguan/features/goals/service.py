"""Monthly goals. A month is `YYYY-MM` text."""

from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import ScalarSelect, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from zaguan.access.current_user import CurrentUser
from zaguan.access.lookups import get_visible_user
from zaguan.access.scopes import select_visible_users
from zaguan.core.errors import ConflictError
from zaguan.features.goals.schemas import MonthGoalsResponse, UserGoalResponse
from zaguan.models.users import MonthlyGoal, User


def get_previous_month(month: str) -> str:
    return (date.fromisoformat(f"{month}-01") - timedelta(days=1)).strftime("%Y-%m")


async def list_goals(session: AsyncSession, *, user: CurrentUser, month: str) -> MonthGoalsResponse:
    """Return the active users, whose goals add up to the agency's."""
    rows = await session.execute(
        select_visible_users(user)
        .with_only_columns(
            User.id.label("user_id"),
            User.name.label("user_name"),
            _select_goal_cents(month).label("goal_cents"),
            _select_goal_cents(get_previous_month(month)).label("previous_goal_cents"),
        )
        .where(User.active)
        .order_by(User.id)
    )
    return MonthGoalsResponse(
        month=month, items=[UserGoalResponse.model_validate(row) for row in rows]
    )


async def set_goal(
    session: AsyncSession, *, user: CurrentUser, user_id: UUID, month: str, goal_cents: int
) -> None:
    await get_visible_user(session, user, user_id)
    await session.execute(
        insert(MonthlyGoal)
        .values(user_id=user_id, month=month, goal_cents=goal_cents)
        .on_conflict_do_update(index_elements=["user_id", "month"], set_={"goal_cents": goal_cents})
    )


async def delete_goal(
    session: AsyncSession, *, user: CurrentUser, user_id: UUID, month: str
) -> None:
    await get_visible_user(session, user, user_id)
    await session.execute(
        delete(MonthlyGoal).where(MonthlyGoal.user_id == user_id, MonthlyGoal.month == month)
    )


async def copy_previous_goals(session: AsyncSession, *, user: CurrentUser, month: str) -> None:
    """Give each active user without a goal in `month` the previous month's goal."""
    goals = await list_goals(session, user=user, month=month)
    rows = [
        {"user_id": goal.user_id, "month": month, "goal_cents": goal.previous_goal_cents}
        for goal in goals.items
        if goal.previous_goal_cents is not None
    ]
    if not rows:
        raise ConflictError(
            f"the month before {month} has no goals",
            code="no_previous_goals",
            user_message="El mes anterior no tiene metas que copiar.",
        )
    await session.execute(insert(MonthlyGoal).on_conflict_do_nothing(), rows)


def _select_goal_cents(month: str) -> ScalarSelect[int]:
    return (
        select(MonthlyGoal.goal_cents)
        .where(MonthlyGoal.user_id == User.id, MonthlyGoal.month == month)
        .scalar_subquery()
    )
