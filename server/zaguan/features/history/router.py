from uuid import UUID

from fastapi import APIRouter

from zaguan.access.dependencies import SignedInUser
from zaguan.core.dependencies import DatabaseSession, IdempotencyKeyHeader
from zaguan.features.history import service
from zaguan.features.history.schemas import HistoryPage, NoteRequest

router = APIRouter(tags=["history"])


@router.get("/credits/{credit_id}/history")
async def list_credit_history(
    session: DatabaseSession, user: SignedInUser, credit_id: UUID, cursor: str | None = None
) -> HistoryPage:
    return await service.list_history(session, user=user, credit_id=credit_id, cursor=cursor)


@router.post("/credits/{credit_id}/notes", status_code=204)
async def add_credit_note(
    session: DatabaseSession,
    user: SignedInUser,
    credit_id: UUID,
    body: NoteRequest,
    idempotency_key: IdempotencyKeyHeader = None,
) -> None:
    await service.add_note(
        session, user=user, credit_id=credit_id, request=body, idempotency_key=idempotency_key
    )
