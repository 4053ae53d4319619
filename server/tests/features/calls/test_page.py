from datetime import timedelta

import pytest
from icalendar import Calendar

from tests.support.meetings import NOW, create_meeting


@pytest.mark.parametrize(
    ("starts_in", "expected_text"),
    [
        (timedelta(minutes=15, seconds=1), "Aún no empieza"),
        (timedelta(minutes=15), 'data-screen="preview"'),
        (timedelta(minutes=-89), 'data-screen="preview"'),
        (timedelta(minutes=-90), "Esta sesión ya terminó"),
    ],
)
async def test_call_opens_15_minutes_before_and_closes_an_hour_after(
    session, anonymous_api, client, starts_in, expected_text
):
    meeting = await create_meeting(session, client=client, starts_in=starts_in)

    assert expected_text in (await anonymous_api.get(meeting.join_url)).text


async def test_early_page_shows_the_time_in_mexico_city(session, anonymous_api, client):
    meeting = await create_meeting(session, client=client, starts_in=timedelta(hours=7))

    page = (await anonymous_api.get(meeting.join_url)).text

    assert "Jueves 21 de enero de 2027" in page
    assert "19:00 a 19:30" in page


async def test_cancelling_ends_the_link(session, anonymous_api, broker_api, client):
    meeting = await create_meeting(session, client=client)
    await broker_api.post(f"/meetings/{meeting.id}/cancel")

    response = await anonymous_api.get(meeting.join_url)

    assert response.status_code == 410
    assert "Esta sesión se canceló" in response.text


@pytest.mark.parametrize("token", ["unknown", "a%00b"])
async def test_unknown_token_shows_a_notice(anonymous_api, token):
    response = await anonymous_api.get(f"/meet/{token}")

    assert response.status_code == 404
    assert "No encontramos esta sesión" in response.text


@pytest.mark.parametrize("starts_in", [timedelta(0), timedelta(days=1)])
@pytest.mark.parametrize("suffix", ["", "/event.ics"])
async def test_link_reveals_no_client_data(session, anonymous_api, client, starts_in, suffix):
    meeting = await create_meeting(session, client=client, starts_in=starts_in)

    content = (await anonymous_api.get(meeting.join_url + suffix)).text

    assert "Mariana Solís" in content
    assert "Ángela" not in content


async def test_page_shows_markup_in_a_name_as_text(session, anonymous_api, broker, client):
    broker.name = "<b>Ana</b>"
    meeting = await create_meeting(session, client=client)

    assert "&lt;b&gt;Ana&lt;/b&gt;" in (await anonymous_api.get(meeting.join_url)).text


async def test_calendar_file_holds_the_schedule_and_the_link(session, anonymous_api, client):
    meeting = await create_meeting(session, client=client)

    response = await anonymous_api.get(f"{meeting.join_url}/event.ics")

    [event] = Calendar.from_ical(response.content).events
    assert response.headers["Content-Type"].startswith("text/calendar")
    assert (event.start, event.duration) == (meeting.starts_at, timedelta(minutes=30))
    assert event["url"] == meeting.join_url


async def test_cancelled_meeting_has_no_calendar_file(session, anonymous_api, client):
    meeting = await create_meeting(session, client=client, cancelled_at=NOW)

    assert (await anonymous_api.get(f"{meeting.join_url}/event.ics")).status_code == 410
