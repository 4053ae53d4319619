from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from zaguan.access.current_user import CurrentUser
from zaguan.access.lookups import get_one_row, get_visible_credit
from zaguan.access.scopes import select_visible_tasks
from zaguan.core.fields import Instant
from zaguan.core.pagination import PAGE_QUERY_LIMIT, decode_cursor, split_page
from zaguan.features.tasks.schemas import TaskPage, TaskResponse
from zaguan.models.clients import Client
from zaguan.models.tasks import Task
from zaguan.models.users import User

TASK_COLUMNS = (
    Task.id,
    Task.credit_id,
    Client.full_name.label("client_name"),
    Task.title,
    Task.due_at,
    Task.is_all_day,
    Task.done_at,
    Task.assignee_user_id,
    User.name.label("assignee_name"),
)
CREDIT_TASK_KEY: TypeAdapter[tuple[bool, Instant, UUID]] = TypeAdapter(tuple[bool, Instant, UUID])


def select_task_rows(user: CurrentUser) -> Select[*tuple[Any, ...]]:
    return select_visible_tasks(user).join_from(Task, User).with_only_columns(*TASK_COLUMNS)


async def get_task(session: AsyncSession, *, user: CurrentUser, task_id: UUID) -> TaskResponse:
    row = await get_one_row(session, select_task_rows(user).where(Task.id == task_id))
    return TaskResponse.model_validate(row)


async def list_credit_tasks(
    session: AsyncSession, *, user: CurrentUser, credit_id: UUID, cursor: str | None
) -> TaskPage:
    """Return the pending tasks and then the done ones, each by due time."""
    await get_visible_credit(session, user, credit_id)
    sort_key = (Task.done_at.is_not(None), Task.due_at, Task.id)
    statement = select_task_rows(user).where(Task.credit_id == credit_id)
    if cursor:
        statement = statement.where(tuple_(*sort_key) > decode_cursor(cursor, CREDIT_TASK_KEY))

    result = await session.execute(statement.order_by(*sort_key).limit(PAGE_QUERY_LIMIT))
    rows, next_cursor = split_page(
        result.all(), lambda row: (row.done_at is not None, row.due_at, row.id)
    )
    return TaskPage(items=rows, next_cursor=next_cursor)
