from datetime import datetime
from uuid import UUID

from zaguan.core.fields import Instant, Name
from zaguan.core.pagination import Page
from zaguan.core.schemas import PatchModel, RequestModel, ResponseModel


class TaskCreateRequest(RequestModel):
    """With `isAllDay`, the task is due at the end of the Mexico City day that holds `dueAt`.

    The assignee is the client's owner or an admin, and defaults to the caller.
    """

    title: Name
    due_at: Instant
    is_all_day: bool = False
    assignee_user_id: UUID | None = None


class TaskUpdateRequest(PatchModel):
    title: Name | None = None
    due_at: Instant | None = None
    is_all_day: bool | None = None
    assignee_user_id: UUID | None = None
    is_done: bool | None = None


class TaskResponse(ResponseModel):
    id: UUID
    credit_id: UUID
    client_name: str
    title: str
    due_at: datetime
    is_all_day: bool
    done_at: datetime | None
    assignee_user_id: UUID
    assignee_name: str


class TaskPage(Page[TaskResponse]):
    pass
