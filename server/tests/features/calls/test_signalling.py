import asyncio
from datetime import timedelta
from uuid import UUID, uuid4

import pytest
from httpx2 import ASGITransport, AsyncClient
from pydantic import SecretStr
from sqlalchemy import select

from tests.support.meetings import NOW, create_meeting
from zaguan.features.calls.ice_servers import build_ice_servers
from zaguan.features.calls.service import purge_call_participants
from zaguan.main import create_app
from zaguan.models.calls import CallParticipant

CANDIDATE = {"candidate": "candidate:1 1 udp 1 127.0.0.1 9 typ host", "sdpMid": "0"}


@pytest.fixture
async def meeting(session, client):
    return await create_meeting(session, client=client, starts_in=timedelta(0))


def build_state(sdp="v=0", candidate_count=1):
    return {
        "connectionId": str(uuid4()),
        "isConnected": False,
        "isMicrophoneOn": True,
        "isCameraOn": True,
        "signal": {
            "recipientConnectionId": str(uuid4()),
            "description": {"type": "offer", "sdp": sdp},
            "candidates": [CANDIDATE] * candidate_count,
        },
    }


async def request_join(api, meeting, **fields):
    body = {"participantId": str(uuid4())} | fields
    return await api.post(f"{meeting.join_url}/participants", json=body)


async def join_call(api, meeting):
    participant_id = str(uuid4())
    (await request_join(api, meeting, participantId=participant_id)).raise_for_status()
    return participant_id


async def publish_state(api, meeting, participant_id, state=None):
    url = f"{meeting.join_url}/participants/{participant_id}"
    return await api.put(url, json=state or build_state())


@pytest.fixture
async def participant_ids(anonymous_api, meeting):
    """Two participants that have published a state."""
    participant_ids = [await join_call(anonymous_api, meeting) for _ in range(2)]
    for participant_id in participant_ids:
        await publish_state(anonymous_api, meeting, participant_id)
    return participant_ids


@pytest.mark.commits
async def test_state_reaches_a_peer_on_another_api_instance(
    anonymous_api, meeting, settings, adapters
):
    second_app = create_app(settings, adapters)
    second_api = AsyncClient(transport=ASGITransport(second_app))
    state = build_state()
    await publish_state(anonymous_api, meeting, await join_call(anonymous_api, meeting), state)

    response = await publish_state(second_api, meeting, await join_call(second_api, meeting))
    await second_app.state.engine.dispose()

    assert response.json() == {"peer": {"state": state, "isPresent": True}}


@pytest.mark.commits
async def test_concurrent_joins_admit_two_participants(anonymous_api, meeting):
    responses = await asyncio.gather(*(request_join(anonymous_api, meeting) for _ in range(6)))

    assert sorted(response.status_code for response in responses) == [201] * 2 + [409] * 4


async def test_reloaded_page_replaces_itself_in_a_full_call(
    anonymous_api, meeting, participant_ids
):
    response = await request_join(anonymous_api, meeting, previousParticipantId=participant_ids[0])

    assert response.status_code == 201
    replaced = await publish_state(anonymous_api, meeting, participant_ids[0])
    assert replaced.json()["code"] == "participant_expired"


async def test_repeated_join_adds_no_participant(anonymous_api, meeting):
    participant_id = await join_call(anonymous_api, meeting)
    await request_join(anonymous_api, meeting, participantId=participant_id)

    assert (await request_join(anonymous_api, meeting)).status_code == 201


async def test_participant_id_of_another_call_is_accepted(
    session, anonymous_api, client, participant_ids
):
    other_meeting = await create_meeting(session, client=client, starts_in=timedelta(0))

    response = await request_join(anonymous_api, other_meeting, participantId=participant_ids[0])

    assert response.status_code == 201


async def test_peer_that_stopped_polling_is_absent(
    anonymous_api, meeting, participant_ids, time_machine
):
    time_machine.shift(timedelta(seconds=21))

    response = await publish_state(anonymous_api, meeting, participant_ids[0])

    assert response.json()["peer"]["isPresent"] is False


@pytest.mark.usefixtures("participant_ids")
async def test_absent_participant_does_not_fill_the_call(anonymous_api, meeting, time_machine):
    time_machine.shift(timedelta(seconds=21))

    assert (await request_join(anonymous_api, meeting)).status_code == 201


async def test_peer_that_left_is_not_returned(anonymous_api, meeting, participant_ids):
    await anonymous_api.post(f"{meeting.join_url}/participants/{participant_ids[1]}/leave")

    response = await publish_state(anonymous_api, meeting, participant_ids[0])

    assert response.json() == {"peer": None}


async def test_participant_of_one_call_cannot_poll_another(
    session, anonymous_api, client, participant_ids
):
    other_meeting = await create_meeting(session, client=client, starts_in=timedelta(0))

    response = await publish_state(anonymous_api, other_meeting, participant_ids[0])

    assert response.json()["code"] == "participant_expired"


@pytest.mark.parametrize("starts_in", [timedelta(minutes=16), timedelta(minutes=-90)])
async def test_closed_call_cannot_be_joined(session, anonymous_api, client, starts_in):
    meeting = await create_meeting(session, client=client, starts_in=starts_in)

    assert (await request_join(anonymous_api, meeting)).json()["code"] == "call_closed"


async def test_cancelling_ends_a_call_in_progress(
    anonymous_api, broker_api, meeting, participant_ids
):
    await broker_api.post(f"/meetings/{meeting.id}/cancel")

    response = await publish_state(anonymous_api, meeting, participant_ids[0])

    assert response.json()["code"] == "call_closed"


@pytest.mark.parametrize("fields", [{"sdp": "a" * 32_001}, {"candidate_count": 65}, {"sdp": "\0"}])
async def test_unstorable_signal_is_rejected(anonymous_api, meeting, participant_ids, fields):
    state = build_state(**fields)

    response = await publish_state(anonymous_api, meeting, participant_ids[0], state)

    assert response.status_code == 422


async def test_purge_deletes_only_abandoned_participants(
    session, anonymous_api, meeting, participant_ids, time_machine
):
    time_machine.shift(timedelta(minutes=11))
    await publish_state(anonymous_api, meeting, participant_ids[0])

    await purge_call_participants(session)

    assert list(await session.scalars(select(CallParticipant.id))) == [UUID(participant_ids[0])]


async def test_no_ice_server_is_used_by_default(anonymous_api, meeting):
    assert (await request_join(anonymous_api, meeting)).json()["iceServers"] == []


async def test_turn_credentials_expire_when_the_call_closes(anonymous_api, meeting, settings):
    settings.ice_server_urls = "stun:127.0.0.1:3478, turn:127.0.0.1:3478"
    settings.turn_secret = SecretStr("turn-secret")

    [server] = (await request_join(anonymous_api, meeting)).json()["iceServers"]

    closes_at = NOW + timedelta(minutes=90)
    assert server["urls"] == ["stun:127.0.0.1:3478", "turn:127.0.0.1:3478"]
    assert server["username"] == f"{closes_at.timestamp():.0f}:{meeting.id}"


def test_turn_credential_is_the_hmac_sha1_of_the_username(settings):
    settings.ice_server_urls = "turn:127.0.0.1:3478"
    settings.turn_secret = SecretStr("turn-secret")

    [server] = build_ice_servers(settings, meeting_id=UUID(int=0), expires_at=NOW)

    # printf %s "$username" | openssl dgst -sha1 -hmac turn-secret -binary | base64
    assert server.credential == "4uQMMNraENqnvnhNjxNT6marfGU="
