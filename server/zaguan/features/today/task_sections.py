from datetime import datetime

from sqlalchemy import tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from zaguan.access.current_user import CurrentUser
from zaguan.core.clock import get_day_end, get_local_date
from zaguan.core.pagination import INSTANT_AND_ID_KEY, decode_cursor, split_page
from zaguan.features.tasks.queries import select_task_rows
from zaguan.features.today.schemas import (
    MAX_SECTION_COUNT,
    TaskSection,
    TaskSectionName,
    TodayScope,
)
from zaguan.models.tasks import Task


async def get_task_section(
    session: AsyncSession,
    *,
    user: CurrentUser,
    name: TaskSectionName,
    scope: TodayScope,
    now: datetime,
    page_size: int,
    cursor: str | None = None,
) -> TaskSection:
    """Return pending tasks by due time. `now` divides the sections, so no task is in both."""
    statement = select_task_rows(user).where(Task.done_at.is_(None))
    if name is TaskSectionName.OVERDUE:
        statement = statement.where(Task.due_at < now)
    else:
        statement = statement.where(Task.due_at.between(now, get_day_end(get_local_date(now))))
    if scope is TodayScope.MINE:
        statement = statement.where(Task.assignee_user_id == user.id)
    if cursor:
        statement = statement.where(
            tuple_(Task.due_at, Task.id) > decode_cursor(cursor, INSTANT_AND_ID_KEY)
        )

    result = await session.execute(
        statement.order_by(Task.due_at, Task.id).limit(MAX_SECTION_COUNT)
    )
    rows = result.all()
    items, next_cursor = split_page(rows, lambda row: (row.due_at, row.id), page_size)
    return TaskSection(items=items, next_cursor=next_cursor, count=len(rows))
