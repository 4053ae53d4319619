from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from zaguan.access.dependencies import SignedInAdmin
from zaguan.core.dependencies import DatabaseSession
from zaguan.features.goals import service
from zaguan.features.goals.schemas import MonthGoalsResponse, SetGoalRequest

router = APIRouter(tags=["goals"])

Month = Annotated[str, Path(pattern=r"^20[0-9]{2}-(0[1-9]|1[0-2])$")]


@router.get("/goals/{month}")
async def list_goals(
    month: Month, user: SignedInAdmin, session: DatabaseSession
) -> MonthGoalsResponse:
    return await service.list_goals(session, user=user, month=month)


@router.post("/goals/{month}/copy-previous")
async def copy_previous_goals(
    month: Month, user: SignedInAdmin, session: DatabaseSession
) -> MonthGoalsResponse:
    await service.copy_previous_goals(session, user=user, month=month)
    return await service.list_goals(session, user=user, month=month)


@router.put("/goals/{user_id}/{month}")
async def set_goal(
    user_id: UUID, month: Month, body: SetGoalRequest, user: SignedInAdmin, session: DatabaseSession
) -> MonthGoalsResponse:
    await service.set_goal(
        session, user=user, user_id=user_id, month=month, goal_cents=body.goal_cents
    )
    return await service.list_goals(session, user=user, month=month)


@router.delete("/goals/{user_id}/{month}", status_code=204)
async def delete_goal(
    user_id: UUID, month: Month, user: SignedInAdmin, session: DatabaseSession
) -> None:
    await service.delete_goal(session, user=user, user_id=user_id, month=month)
