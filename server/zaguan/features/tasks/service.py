from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from zaguan.access.current_user import CurrentUser
from zaguan.access.lookups import get_one, get_visible_user, lock_assignee, lock_client_and_credit
from zaguan.access.scopes import select_visible_tasks
from zaguan.core.clock import get_day_end, get_local_date, get_now
from zaguan.core.errors import InvalidFieldError
from zaguan.core.idempotency import reserve_resource_id
from zaguan.features.tasks.schemas import TaskCreateRequest, TaskUpdateRequest
from zaguan.models.clients import Client
from zaguan.models.tasks import Task
from zaguan.models.users import Role, User


async def create_task(
    session: AsyncSession,
    *,
    user: CurrentUser,
    credit_id: UUID,
    request: TaskCreateRequest,
    idempotency_key: str | None,
) -> UUID:
    assignee = await lock_assignee(session, user, request.assignee_user_id or user.id)
    client, _ = await lock_client_and_credit(session, user, credit_id)
    reservation = await reserve_resource_id(
        session,
        caller_id=user.id,
        operation=f"create_task:{credit_id}",
        key=idempotency_key,
        request=request,
    )
    if reservation.is_replay:
        return reservation.resource_id

    validate_assignee(assignee, client=client)
    task = Task(
        id=reservation.resource_id,
        agency_id=user.agency_id,
        credit_id=credit_id,
        assignee_user_id=assignee.id,
        title=request.title,
        due_at=request.due_at,
        is_all_day=request.is_all_day,
    )
    align_all_day_due_time(task)
    session.add(task)
    return task.id


async def update_task(
    session: AsyncSession, *, user: CurrentUser, task_id: UUID, request: TaskUpdateRequest
) -> None:
    assignee_id = request.assignee_user_id
    assignee = await lock_assignee(session, user, assignee_id) if assignee_id else None
    client, task = await lock_client_and_task(session, user=user, task_id=task_id)
    if assignee and assignee.id != task.assignee_user_id:
        validate_assignee(assignee, client=client)

    changes = request.get_changes()
    if "is_done" in changes:
        changes["done_at"] = (task.done_at or get_now()) if changes.pop("is_done") else None
    if request.due_at and request.is_all_day is None:
        changes["is_all_day"] = False
    was_done = task.done_at is not None
    task.apply_changes(changes)
    align_all_day_due_time(task)

    # Reassigning a client skips its done tasks, so a reopened task may need a new assignee.
    if was_done and task.done_at is None:
        assignee = await get_visible_user(session, user, task.assignee_user_id)
        if not can_be_assigned(assignee, client=client):
            task.assignee_user_id = client.owner_user_id


async def delete_task(session: AsyncSession, *, user: CurrentUser, task_id: UUID) -> None:
    _, task = await lock_client_and_task(session, user=user, task_id=task_id)
    await session.delete(task)


async def lock_client_and_task(
    session: AsyncSession, *, user: CurrentUser, task_id: UUID
) -> tuple[Client, Task]:
    statement = select_visible_tasks(user).where(Task.id == task_id)
    client = await get_one(session, statement.with_only_columns(Client), for_update=True)
    return client, await get_one(session, statement, for_update=True)


def align_all_day_due_time(task: Task) -> None:
    if task.is_all_day:
        task.due_at = get_day_end(get_local_date(task.due_at))


def can_be_assigned(assignee: User, *, client: Client) -> bool:
    return assignee.active and (assignee.role is Role.ADMIN or assignee.id == client.owner_user_id)


def validate_assignee(assignee: User, *, client: Client) -> None:
    if not can_be_assigned(assignee, client=client):
        raise InvalidFieldError(
            f"assignee_user_id={assignee.id} is not the client's owner or an active admin",
            field="assigneeUserId",
            user_message="Asigna la tarea al asesor del cliente o a un administrador.",
        )
