from fastapi import APIRouter

from zaguan.access.dependencies import SignedInUser
from zaguan.core.clock import get_now
from zaguan.core.dependencies import DatabaseSession
from zaguan.core.pagination import PAGE_SIZE
from zaguan.features.today.alert_sections import get_alert_section
from zaguan.features.today.schemas import (
    AlertSection,
    AlertSectionName,
    TaskSection,
    TaskSectionName,
    TodayResponse,
    TodayScope,
)
from zaguan.features.today.service import get_overview
from zaguan.features.today.task_sections import get_task_section

router = APIRouter(tags=["today"])


@router.get("/today")
async def get_today(
    session: DatabaseSession, user: SignedInUser, scope: TodayScope = TodayScope.MINE
) -> TodayResponse:
    return await get_overview(session, user=user, scope=scope)


@router.get("/today/tasks")
async def list_today_tasks(
    session: DatabaseSession,
    user: SignedInUser,
    section: TaskSectionName,
    scope: TodayScope = TodayScope.MINE,
    cursor: str | None = None,
) -> TaskSection:
    return await get_task_section(
        session,
        user=user,
        name=section,
        scope=scope,
        now=get_now(),
        page_size=PAGE_SIZE,
        cursor=cursor,
    )


@router.get("/today/alerts")
async def list_today_alerts(
    session: DatabaseSession,
    user: SignedInUser,
    section: AlertSectionName,
    scope: TodayScope = TodayScope.MINE,
    cursor: str | None = None,
) -> AlertSection:
    return await get_alert_section(
        session,
        user=user,
        name=section,
        scope=scope,
        now=get_now(),
        page_size=PAGE_SIZE,
        cursor=cursor,
    )
