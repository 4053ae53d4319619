from datetime import datetime
from typing import Literal
from uuid import UUID

from zaguan.core.schemas import ResponseModel


class TaskReminder(ResponseModel):
    kind: Literal["task"] = "task"
    id: UUID
    remind_at: datetime
    client_name: str
    credit_id: UUID
    title: str


class MeetingReminder(ResponseModel):
    kind: Literal["meeting"] = "meeting"
    id: UUID
    remind_at: datetime
    client_name: str
    starts_at: datetime


class ReminderList(ResponseModel):
    items: list[TaskReminder | MeetingReminder]
