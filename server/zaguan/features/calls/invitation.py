"""What the holder of a join URL is told about a meeting. It includes no client data."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from math import ceil

from icalendar import Alarm, Calendar, Event
from sqlalchemy.ext.asyncio import AsyncSession

from zaguan.core.clock import BUSINESS_TIME_ZONE, get_local_date, get_now
from zaguan.core.formatting import format_long_date
from zaguan.features.calls.service import select_meeting_by_token
from zaguan.features.meetings.rules import OPEN_BEFORE_START, get_end_time, get_opening_time
from zaguan.models.agencies import Agency
from zaguan.models.clients import Client
from zaguan.models.meetings import Meeting
from zaguan.models.users import User

WEEKDAY_NAMES = ("Lunes", "Martes", "Miércoles", "Jueves", "Viernes", "Sábado", "Domingo")


@dataclass(frozen=True)
class Invitation:
    meeting: Meeting
    agency_name: str
    host_name: str


async def find_invitation(session: AsyncSession, *, token: str) -> Invitation | None:
    result = await session.execute(
        select_meeting_by_token(token)
        .join(Agency, Agency.id == Meeting.agency_id)
        .join(Client, Client.id == Meeting.client_id)
        .join(User, User.id == Client.owner_user_id)
        .add_columns(Agency.name, User.name)
    )
    row = result.one_or_none()
    return Invitation(*row) if row else None


def format_local_time(instant: datetime) -> str:
    return f"{instant.astimezone(BUSINESS_TIME_ZONE):%H:%M}"


def build_page_context(invitation: Invitation, now: datetime) -> dict[str, object]:
    meeting = invitation.meeting
    day = get_local_date(meeting.starts_at)
    opens_at = get_opening_time(meeting.starts_at)
    return {
        "agency_name": invitation.agency_name,
        "host_name": invitation.host_name,
        "date_text": f"{WEEKDAY_NAMES[day.weekday()]} {format_long_date(day)}",
        "start_time_text": format_local_time(meeting.starts_at),
        "end_time_text": format_local_time(get_end_time(meeting.starts_at, meeting.duration_min)),
        "open_before_start_min": OPEN_BEFORE_START // timedelta(minutes=1),
        "opens_in_seconds": ceil((opens_at - now).total_seconds()),
        "join_url": meeting.join_url,
        "calendar_url": f"/meet/{meeting.external_event_id}/event.ics",
    }


def build_calendar_file(invitation: Invitation) -> bytes:
    meeting = invitation.meeting
    starts_at = meeting.starts_at.astimezone(UTC)
    summary = f"Sesión con {invitation.host_name} ({invitation.agency_name})"

    alarm = Alarm()
    alarm.add("action", "DISPLAY")
    alarm.add("description", summary)
    alarm.add("trigger", -OPEN_BEFORE_START)

    event = Event()
    # A stable UID lets a calendar update its event when the meeting is rescheduled.
    event.add("uid", str(meeting.id))
    event.add("dtstamp", get_now())
    event.add("dtstart", starts_at)
    event.add("dtend", get_end_time(starts_at, meeting.duration_min))
    event.add("summary", summary)
    event.add("description", f"Entra a la videollamada con esta liga: {meeting.join_url}")
    event.add("url", meeting.join_url)
    event.add_component(alarm)

    calendar = Calendar()
    calendar.add("prodid", "-//Zaguan//Meetings//ES")
    calendar.add("version", "2.0")
    calendar.add_component(event)
    return bytes(calendar.to_ical())
