from datetime import datetime

from sqlalchemy import bindparam, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from zaguan.access.current_user import CurrentUser
from zaguan.core.clock import get_day_end, get_local_date
from zaguan.core.database import cache_statement
from zaguan.core.pagination import INSTANT_AND_ID_KEY, decode_cursor, split_page
from zaguan.features.tasks.queries import select_task_rows
from zaguan.features.today.counting import RowStatement, get_row_count, select_counted_page
from zaguan.features.today.schemas import (
    TaskSection,
    TaskSectionName,
    TodayScope,
)
from zaguan.models.tasks import Task

# One instant divides the sections, so that no task is in both.
IS_IN_SECTION = {
    TaskSectionName.OVERDUE: Task.due_at < bindparam("now"),
    TaskSectionName.TODAY: Task.due_at.between(bindparam("now"), bindparam("day_end")),
}


@cache_statement
def select_task_page(
    user: CurrentUser, name: TaskSectionName, scope: TodayScope, page_size: int, cursor: str | None
) -> RowStatement:
    statement = select_task_rows(user).where(Task.done_at.is_(None), IS_IN_SECTION[name])
    if scope is TodayScope.MINE:
        statement = statement.where(Task.assignee_user_id == user.id)
    if cursor:
        statement = statement.where(
            tuple_(Task.due_at, Task.id) > decode_cursor(cursor, INSTANT_AND_ID_KEY)
        )
    return select_counted_page(statement, sort_columns=["due_at", "id"], page_size=page_size)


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
    statement = select_task_page(user, name, scope, page_size, cursor)
    parameters = {"now": now, "day_end": get_day_end(get_local_date(now))}
    rows = (await session.execute(statement, parameters)).all()
    items, next_cursor = split_page(rows, lambda row: (row.due_at, row.id), page_size)
    return TaskSection(items=items, next_cursor=next_cursor, count=get_row_count(rows))
