"""When a meeting's call is open."""

from datetime import datetime, timedelta
from enum import StrEnum

from zaguan.models.meetings import Meeting

MIN_DURATION_MIN = 5
MAX_DURATION_MIN = 240
OPEN_BEFORE_START = timedelta(minutes=15)
OPEN_AFTER_END = timedelta(hours=1)


class CallPhase(StrEnum):
    EARLY = "early"
    OPEN = "open"
    ENDED = "ended"
    CANCELLED = "cancelled"


def get_end_time(starts_at: datetime, duration_min: int) -> datetime:
    return starts_at + timedelta(minutes=duration_min)


def get_opening_time(starts_at: datetime) -> datetime:
    return starts_at - OPEN_BEFORE_START


def get_closing_time(starts_at: datetime, duration_min: int) -> datetime:
    return get_end_time(starts_at, duration_min) + OPEN_AFTER_END


def get_call_phase(meeting: Meeting, now: datetime) -> CallPhase:
    if meeting.cancelled_at is not None:
        return CallPhase.CANCELLED
    if now < get_opening_time(meeting.starts_at):
        return CallPhase.EARLY
    if now < get_closing_time(meeting.starts_at, meeting.duration_min):
        return CallPhase.OPEN
    return CallPhase.ENDED
