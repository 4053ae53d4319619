from datetime import timedelta
from uuid import uuid4

import pytest

from tests.factories import create_client
from tests.support.meetings import NOW, create_meeting
from zaguan.access.current_user import CurrentUser
from zaguan.features.meetings.queries import list_today_meetings


async def list_overlap_ids(api, client, starts_at, **params):
    response = await api.get(
        f"/clients/{client.id}/meeting-overlaps",
        params={"startsAt": starts_at.isoformat(), "durationMin": 30} | params,
    )
    return [meeting["id"] for meeting in response.json()]


async def list_today_ids(session, user, *, whole_agency=False):
    current_user = CurrentUser(user.id, user.agency_id, user.name, user.role, uuid4())
    meetings = await list_today_meetings(session, user=current_user, whole_agency=whole_agency)
    return [meeting.id for meeting in meetings]


@pytest.mark.parametrize(
    ("offset_min", "expected_count"), [(-30, 0), (-29, 1), (0, 1), (29, 1), (30, 0)]
)
async def test_only_shared_minutes_overlap(session, broker_api, client, offset_min, expected_count):
    meeting = await create_meeting(session, client=client)
    starts_at = meeting.starts_at + timedelta(minutes=offset_min)

    assert len(await list_overlap_ids(broker_api, client, starts_at)) == expected_count


async def test_meeting_does_not_overlap_itself(session, broker_api, client):
    meeting = await create_meeting(session, client=client)

    assert not await list_overlap_ids(broker_api, client, meeting.starts_at, meetingId=meeting.id)


async def test_cancelled_meeting_does_not_overlap(session, broker_api, client):
    meeting = await create_meeting(session, client=client, cancelled_at=NOW)

    assert not await list_overlap_ids(broker_api, client, meeting.starts_at)


async def test_overlaps_are_those_of_the_clients_owner(session, admin, admin_api, client):
    meeting = await create_meeting(session, client=client)
    await create_meeting(session, client=await create_client(session, owner=admin))

    assert await list_overlap_ids(admin_api, client, meeting.starts_at) == [str(meeting.id)]


async def test_overlap_does_not_block_scheduling(session, broker_api, client):
    meeting = await create_meeting(session, client=client)
    body = {"startsAt": meeting.starts_at.isoformat(), "durationMin": 30}

    response = await broker_api.post(f"/clients/{client.id}/meetings", json=body)

    assert response.status_code == 201


@pytest.mark.parametrize(
    ("starts_in", "is_listed"),
    [
        (timedelta(minutes=-90), False),
        (timedelta(minutes=-89), True),
        (timedelta(hours=11, minutes=59), True),
        (timedelta(hours=12), False),
    ],
)
async def test_today_lists_unclosed_meetings_until_midnight_in_mexico_city(
    session, broker, client, starts_in, is_listed
):
    meeting = await create_meeting(session, client=client, starts_in=starts_in)

    assert (meeting.id in await list_today_ids(session, broker)) is is_listed


async def test_today_lists_colleagues_meetings_only_for_the_whole_agency(session, admin, client):
    meeting = await create_meeting(session, client=client)

    assert await list_today_ids(session, admin) == []
    assert await list_today_ids(session, admin, whole_agency=True) == [meeting.id]


async def test_pages_skip_and_repeat_no_meeting_with_the_same_start(session, broker_api, client):
    meetings = [await create_meeting(session, client=client) for _ in range(51)]
    path = f"/clients/{client.id}/meetings"

    first_page = (await broker_api.get(path)).json()
    second_page = (await broker_api.get(path, params={"cursor": first_page["nextCursor"]})).json()

    listed_ids = [item["id"] for item in first_page["items"] + second_page["items"]]
    assert sorted(listed_ids) == sorted(str(meeting.id) for meeting in meetings)


async def test_statement_count_is_constant(session, broker_api, client, credit, record_statements):
    statement_counts = set()
    for _ in range(3):
        await create_meeting(session, client=client, credit_id=credit.id)
        with record_statements() as statements:
            await broker_api.get(f"/clients/{client.id}/meetings")
        statement_counts.add(len(statements))

    assert len(statement_counts) == 1
