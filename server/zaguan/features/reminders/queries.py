"""The reminders that a user's phone schedules as local notifications."""

from datetime import datetime, timedelta

from sqlalchemy import DateTime, case, func
from sqlalchemy.ext.asyncio import AsyncSession

from zaguan.access.current_user import CurrentUser
from zaguan.access.scopes import select_visible_meetings, select_visible_tasks
from zaguan.core.clock import BUSINESS_TIME_ZONE, get_now
from zaguan.features.reminders.schemas import MeetingReminder, ReminderList, TaskReminder
from zaguan.models.clients import Client
from zaguan.models.meetings import Meeting
from zaguan.models.tasks import Task

# iOS keeps 64 pending notifications.
MAX_REMINDER_COUNT = 60
MEETING_LEAD_TIME = timedelta(minutes=10)
ALL_DAY_TASK_REMINDER_TIME = timedelta(hours=9)


async def list_task_reminders(
    session: AsyncSession, *, user: CurrentUser, now: datetime
) -> list[TaskReminder]:
    day_start = func.date_trunc("day", Task.due_at, BUSINESS_TIME_ZONE.key, type_=DateTime(True))
    remind_at = case((Task.is_all_day, day_start + ALL_DAY_TASK_REMINDER_TIME), else_=Task.due_at)
    rows = await session.execute(
        select_visible_tasks(user)
        .with_only_columns(
            Task.id,
            Task.credit_id,
            Task.title,
            Client.full_name.label("client_name"),
            remind_at.label("remind_at"),
        )
        .where(
            Task.assignee_user_id == user.id,
            Task.done_at.is_(None),
            Task.due_at > now,
            remind_at > now,
        )
        # The indexed order. It differs from that of `remind_at` only within a day.
        .order_by(Task.due_at, Task.id)
        .limit(MAX_REMINDER_COUNT)
    )
    return [TaskReminder.model_validate(row) for row in rows]


async def list_meeting_reminders(
    session: AsyncSession, *, user: CurrentUser, now: datetime
) -> list[MeetingReminder]:
    rows = await session.execute(
        select_visible_meetings(user)
        .with_only_columns(
            Meeting.id,
            Meeting.starts_at,
            Client.full_name.label("client_name"),
            (Meeting.starts_at - MEETING_LEAD_TIME).label("remind_at"),
        )
        .where(
            Client.owner_user_id == user.id,
            Meeting.cancelled_at.is_(None),
            Meeting.starts_at > now + MEETING_LEAD_TIME,
        )
        .order_by(Meeting.starts_at, Meeting.id)
        .limit(MAX_REMINDER_COUNT)
    )
    return [MeetingReminder.model_validate(row) for row in rows]


async def list_reminders(session: AsyncSession, *, user: CurrentUser) -> ReminderList:
    """Return the next reminders of the user's own tasks and meetings, earliest first."""
    now = get_now()
    reminders: list[TaskReminder | MeetingReminder] = [
        *await list_task_reminders(session, user=user, now=now),
        *await list_meeting_reminders(session, user=user, now=now),
    ]
    reminders.sort(key=lambda reminder: reminder.remind_at)
    return ReminderList(items=reminders[:MAX_REMINDER_COUNT])
