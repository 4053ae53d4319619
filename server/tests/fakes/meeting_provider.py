from uuid import uuid4

from zaguan.adapters.meeting_provider import MeetingRoom


class FakeMeetingProvider:
    """Returns a fixed join URL and records the arguments of each call."""

    def __init__(self):
        self.calls = []

    async def create(self, starts_at, duration_min):
        self.calls.append((starts_at, duration_min))
        return MeetingRoom(join_url="https://meet.test/abc", external_event_id=uuid4().hex)
