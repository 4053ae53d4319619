from datetime import timedelta

import pytest

from tests.factories import create_client, create_credit
from tests.support.meetings import NOW, create_meeting
from zaguan.adapters.meeting_provider import MeetingPageProvider
from zaguan.features.meetings.service import cancel_client_meetings

TOMORROW = NOW + timedelta(days=1)


def build_body(starts_at=TOMORROW, **fields):
    return {"startsAt": starts_at.isoformat(), "durationMin": 30} | fields


async def test_meeting_gets_the_join_url_of_the_provider(broker_api, client, adapters):
    response = await broker_api.post(f"/clients/{client.id}/meetings", json=build_body())

    assert response.status_code == 201
    assert response.json()["joinUrl"] == "https://meet.test/abc"
    assert adapters.meeting_provider.calls == [(TOMORROW, 30)]


async def test_page_provider_creates_a_distinct_url_on_this_server():
    provider = MeetingPageProvider("https://zaguan.test/")

    first, second = [await provider.create(TOMORROW, 30) for _ in range(2)]

    assert first.join_url == f"https://zaguan.test/meet/{first.external_event_id}"
    assert first.join_url != second.join_url


async def test_past_start_is_rejected(broker_api, client):
    body = build_body(NOW - timedelta(minutes=1))

    response = await broker_api.post(f"/clients/{client.id}/meetings", json=body)

    assert response.status_code == 422
    assert "ya pasó" in response.json()["fieldErrors"]["startsAt"]


async def test_start_in_the_current_minute_is_accepted(broker_api, client, time_machine):
    time_machine.shift(timedelta(seconds=40))

    response = await broker_api.post(f"/clients/{client.id}/meetings", json=build_body(NOW))

    assert response.status_code == 201


@pytest.mark.parametrize("duration_min", [0, 241])
async def test_duration_out_of_range_is_rejected(broker_api, client, duration_min):
    body = build_body(durationMin=duration_min)

    response = await broker_api.post(f"/clients/{client.id}/meetings", json=body)

    assert list(response.json()["fieldErrors"]) == ["durationMin"]


async def test_meeting_names_its_credit(broker_api, client, credit):
    body = build_body(creditId=str(credit.id))

    meeting = (await broker_api.post(f"/clients/{client.id}/meetings", json=body)).json()

    assert (meeting["creditBankName"], meeting["creditProduct"]) == ("Banorte", "adquisicion")


async def test_credit_of_another_client_is_not_found(session, broker, broker_api, client):
    other_credit = await create_credit(session, client=await create_client(session, owner=broker))
    body = build_body(creditId=str(other_credit.id))

    response = await broker_api.post(f"/clients/{client.id}/meetings", json=body)

    assert response.status_code == 404


async def test_retry_with_the_same_key_creates_one_meeting(broker_api, client):
    path = f"/clients/{client.id}/meetings"

    for _ in range(2):
        await broker_api.post(path, json=build_body(), headers={"Idempotency-Key": "key-1"})

    assert len((await broker_api.get(path)).json()["items"]) == 1


async def test_reschedule_keeps_the_join_url(session, broker_api, client):
    meeting = await create_meeting(session, client=client)

    response = await broker_api.put(f"/meetings/{meeting.id}", json=build_body(durationMin=60))

    assert response.json()["joinUrl"] == meeting.join_url
    assert response.json()["endsAt"] == "2027-01-22T19:00:00Z"


async def test_reschedule_to_the_past_is_rejected(session, broker_api, client):
    meeting = await create_meeting(session, client=client)

    response = await broker_api.put(
        f"/meetings/{meeting.id}", json=build_body(NOW - timedelta(hours=1))
    )

    assert response.status_code == 422


async def test_started_meeting_can_be_extended(session, broker_api, client):
    meeting = await create_meeting(session, client=client, starts_in=timedelta(minutes=-20))

    response = await broker_api.put(
        f"/meetings/{meeting.id}", json=build_body(meeting.starts_at, durationMin=60)
    )

    assert response.json()["durationMin"] == 60


async def test_cancelled_meeting_cannot_be_rescheduled(session, broker_api, client):
    meeting = await create_meeting(session, client=client)
    await broker_api.post(f"/meetings/{meeting.id}/cancel")

    response = await broker_api.put(f"/meetings/{meeting.id}", json=build_body())

    assert (response.status_code, response.json()["code"]) == (409, "meeting_cancelled")


async def test_cancelling_the_meetings_of_a_client_spares_other_clients(session, broker, client):
    meeting = await create_meeting(session, client=client)
    other_meeting = await create_meeting(session, client=await create_client(session, owner=broker))

    await cancel_client_meetings(session, client_id=client.id)

    await session.refresh(meeting)
    await session.refresh(other_meeting)
    assert (meeting.cancelled_at, other_meeting.cancelled_at) == (NOW, None)


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/clients/{client_id}/meetings"),
        ("POST", "/clients/{client_id}/meetings"),
        ("GET", "/clients/{client_id}/meeting-overlaps"),
        ("GET", "/meetings/{meeting_id}"),
        ("PUT", "/meetings/{meeting_id}"),
        ("POST", "/meetings/{meeting_id}/cancel"),
    ],
)
async def test_meetings_of_an_invisible_client_are_not_found(
    session, client, other_broker_api, other_agency_api, method, path
):
    meeting = await create_meeting(session, client=client)
    url = path.format(client_id=client.id, meeting_id=meeting.id)

    for api in (other_broker_api, other_agency_api):
        response = await api.request(method, url, params=build_body(), json=build_body())
        assert response.status_code == 404


async def test_meeting_follows_a_reassigned_client(session, client, other_broker, other_broker_api):
    meeting = await create_meeting(session, client=client)
    client.owner_user_id = other_broker.id
    await session.commit()

    response = await other_broker_api.get(f"/meetings/{meeting.id}")

    assert response.json()["hostName"] == "Diego Herrera"
