from datetime import UTC, datetime, timedelta
from uuid import uuid4

from tests.factories import save_row
from zaguan.models.meetings import Meeting

# Thursday, 12:00 in Mexico City.
NOW = datetime(2027, 1, 21, 18, 0, tzinfo=UTC)


async def create_meeting(session, *, client, starts_in=timedelta(hours=2), **columns):
    """Save a 30-minute meeting that starts `starts_in` after `NOW`."""
    token = uuid4().hex
    defaults = {
        "starts_at": NOW + starts_in,
        "duration_min": 30,
        "join_url": f"https://zaguan.test/meet/{token}",
        "external_event_id": token,
    }
    meeting = Meeting(agency_id=client.agency_id, client_id=client.id, **defaults | columns)
    return await save_row(session, meeting)
