"""The current time. Days and months are those of Mexico City, whatever the server's zone."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

BUSINESS_TIME_ZONE = ZoneInfo("America/Mexico_City")


def get_now() -> datetime:
    return datetime.now(UTC)


def get_local_date(instant: datetime) -> date:
    return instant.astimezone(BUSINESS_TIME_ZONE).date()


def get_today() -> date:
    return get_local_date(get_now())


def get_day_start(day: date) -> datetime:
    return datetime.combine(day, time.min, BUSINESS_TIME_ZONE)


def get_day_end(day: date) -> datetime:
    """Return the last millisecond of `day`, the finest unit that the app's dates hold."""
    return get_day_start(day + timedelta(days=1)) - timedelta(milliseconds=1)
