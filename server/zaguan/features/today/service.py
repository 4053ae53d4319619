from functools import partial

from sqlalchemy.ext.asyncio import AsyncSession

from zaguan.access.current_user import CurrentUser
from zaguan.core.clock import get_now
from zaguan.features.agency.setup import get_setup_progress
from zaguan.features.meetings.queries import list_today_meetings
from zaguan.features.reports.goals import get_goal_progress
from zaguan.features.today.alert_sections import get_alert_section
from zaguan.features.today.schemas import (
    AlertSectionName,
    TaskSectionName,
    TodayResponse,
    TodayScope,
)
from zaguan.features.today.task_sections import get_task_section

PREVIEW_SIZE = 5


async def get_overview(
    session: AsyncSession, *, user: CurrentUser, scope: TodayScope
) -> TodayResponse:
    now = get_now()
    whole_agency = user.is_admin and scope is TodayScope.AGENCY
    get_tasks = partial(
        get_task_section, session, user=user, scope=scope, now=now, page_size=PREVIEW_SIZE
    )
    get_alerts = partial(
        get_alert_section, session, user=user, scope=scope, now=now, page_size=PREVIEW_SIZE
    )
    return TodayResponse(
        goal=await get_goal_progress(session, user=user, whole_agency=whole_agency),
        overdue_tasks=await get_tasks(name=TaskSectionName.OVERDUE),
        today_tasks=await get_tasks(name=TaskSectionName.TODAY),
        meetings=await list_today_meetings(session, user=user, whole_agency=whole_agency),
        unreviewed_documents=await get_alerts(name=AlertSectionName.UNREVIEWED_DOCUMENTS),
        missing_documents=await get_alerts(name=AlertSectionName.MISSING_DOCUMENTS),
        expiring_documents=await get_alerts(name=AlertSectionName.EXPIRING_DOCUMENTS),
        expired_links=await get_alerts(name=AlertSectionName.EXPIRED_LINKS),
        expiring_offers=await get_alerts(name=AlertSectionName.EXPIRING_OFFERS),
        setup=await get_setup_progress(session, user=user),
    )
