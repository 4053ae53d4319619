from datetime import datetime
from uuid import UUID

from zaguan.core.fields import Note
from zaguan.core.pagination import Page
from zaguan.core.schemas import RequestModel, ResponseModel
from zaguan.models.credits import Stage
from zaguan.models.history import EventKind


class NoteRequest(RequestModel):
    note: Note


class HistoryEvent(ResponseModel):
    """`byUserName` is null when the client acted. The stages are set when `kind` is `stage`."""

    id: UUID
    kind: EventKind
    summary: str
    note: str | None
    by_user_name: str | None
    at: datetime
    from_stage: Stage | None = None
    to_stage: Stage | None = None


class HistoryPage(Page[HistoryEvent]):
    pass
