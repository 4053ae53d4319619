from uuid import UUID

from zaguan.core.fields import AmountCents
from zaguan.core.schemas import RequestModel, ResponseModel


class SetGoalRequest(RequestModel):
    goal_cents: AmountCents


class UserGoalResponse(ResponseModel):
    user_id: UUID
    user_name: str
    goal_cents: int | None
    previous_goal_cents: int | None


class MonthGoalsResponse(ResponseModel):
    month: str
    items: list[UserGoalResponse]
