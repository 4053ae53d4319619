"""Creates the video room of a meeting."""

import secrets
from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

ROOM_TOKEN_BYTES = 16


@dataclass(frozen=True)
class MeetingRoom:
    join_url: str
    external_event_id: str


class MeetingProvider(Protocol):
    async def create(self, starts_at: datetime, duration_min: int) -> MeetingRoom: ...


class MeetingPageProvider:
    """Hosts rooms on this server's meeting page, which finds a room by `external_event_id`."""

    def __init__(self, public_url: str) -> None:
        self._public_url = public_url.rstrip("/")

    async def create(self, starts_at: datetime, duration_min: int) -> MeetingRoom:
        # The page reads the schedule from the meeting row, so a reschedule keeps the URL.
        # Hexadecimal, because chat apps can cut a link at a trailing "-" or "_".
        token = secrets.token_hex(ROOM_TOKEN_BYTES)
        return MeetingRoom(join_url=f"{self._public_url}/meet/{token}", external_event_id=token)
