from datetime import datetime, timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from dev.server.seed.pipeline import SampleData
from zaguan.adapters.meeting_provider import MeetingProvider
from zaguan.core.clock import get_day_start, get_local_date, get_now, get_today
from zaguan.models.meetings import Meeting

DURATION_MIN = 30
EARLIEST_START = timedelta(hours=10)
LATEST_START = timedelta(hours=19)


def get_start_in_working_hours(now: datetime) -> datetime:
    """Return the current half hour, so that the call is open, clamped to today's working hours."""
    midnight = get_day_start(get_local_date(now))
    current_half_hour = now.replace(minute=now.minute // 30 * 30, second=0, microsecond=0)
    return min(max(current_half_hour, midnight + EARLIEST_START), midnight + LATEST_START)


async def seed_meetings(session: AsyncSession, data: SampleData, provider: MeetingProvider) -> None:
    midnight = get_day_start(get_today())
    starts_by_client_name = {
        "Ángela Núñez Ríos": midnight + timedelta(days=-8, hours=11),
        "Íñigo Peña Lara": get_start_in_working_hours(get_now()),
        "Paulina Ibáñez Cano": midnight + timedelta(days=1, hours=17, minutes=30),
    }
    for client_name, starts_at in starts_by_client_name.items():
        credit = data.credits_by_client_name[client_name]
        room = await provider.create(starts_at, DURATION_MIN)
        session.add(
            Meeting(
                agency_id=credit.agency_id,
                client_id=credit.client_id,
                credit_id=credit.id,
                starts_at=starts_at,
                duration_min=DURATION_MIN,
                join_url=room.join_url,
                external_event_id=room.external_event_id,
            )
        )
