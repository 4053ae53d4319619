from uuid import UUID

from fastapi import APIRouter

from zaguan.access.dependencies import SignedInUser
from zaguan.core.dependencies import DatabaseSession, IdempotencyKeyHeader
from zaguan.features.tasks import queries, service
from zaguan.features.tasks.schemas import (
    TaskCreateRequest,
    TaskPage,
    TaskResponse,
    TaskUpdateRequest,
)

router = APIRouter(tags=["tasks"])


@router.get("/credits/{credit_id}/tasks")
async def list_credit_tasks(
    session: DatabaseSession, user: SignedInUser, credit_id: UUID, cursor: str | None = None
) -> TaskPage:
    return await queries.list_credit_tasks(session, user=user, credit_id=credit_id, cursor=cursor)


@router.post("/credits/{credit_id}/tasks", status_code=201)
async def create_task(
    session: DatabaseSession,
    user: SignedInUser,
    credit_id: UUID,
    body: TaskCreateRequest,
    idempotency_key: IdempotencyKeyHeader = None,
) -> TaskResponse:
    task_id = await service.create_task(
        session, user=user, credit_id=credit_id, request=body, idempotency_key=idempotency_key
    )
    return await queries.get_task(session, user=user, task_id=task_id)


@router.get("/tasks/{task_id}")
async def get_task(session: DatabaseSession, user: SignedInUser, task_id: UUID) -> TaskResponse:
    return await queries.get_task(session, user=user, task_id=task_id)


@router.patch("/tasks/{task_id}")
async def update_task(
    session: DatabaseSession, user: SignedInUser, task_id: UUID, body: TaskUpdateRequest
) -> TaskResponse:
    await service.update_task(session, user=user, task_id=task_id, request=body)
    return await queries.get_task(session, user=user, task_id=task_id)


@router.delete("/tasks/{task_id}", status_code=204)
async def delete_task(session: DatabaseSession, user: SignedInUser, task_id: UUID) -> None:
    await service.delete_task(session, user=user, task_id=task_id)
