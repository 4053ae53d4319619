from datetime import timedelta

import pytest

from tests.factories import create_task
from tests.support.meetings import NOW, create_meeting
from zaguan.core.clock import get_day_end


async def list_reminders(api):
    items = (await api.get("/reminders")).json()["items"]
    return [(item["kind"], item["remindAt"]) for item in items]


async def test_timed_task_is_reminded_when_due(session, broker_api, credit):
    await create_task(session, credit=credit, due_at=NOW + timedelta(hours=1))

    assert await list_reminders(broker_api) == [("task", "2027-01-21T19:00:00Z")]


async def test_all_day_task_is_reminded_at_nine_in_mexico_city(session, broker_api, credit):
    due_at = get_day_end(NOW.date() + timedelta(days=1))
    await create_task(session, credit=credit, due_at=due_at, is_all_day=True)

    assert await list_reminders(broker_api) == [("task", "2027-01-22T15:00:00Z")]


async def test_meeting_is_reminded_ten_minutes_before(session, broker_api, client):
    await create_meeting(session, client=client, starts_in=timedelta(hours=2))

    assert await list_reminders(broker_api) == [("meeting", "2027-01-21T19:50:00Z")]


@pytest.mark.parametrize(
    "columns",
    [
        {"done_at": NOW},
        {"due_at": NOW - timedelta(minutes=1)},
        {"due_at": get_day_end(NOW.date()), "is_all_day": True},
    ],
)
async def test_done_task_or_past_reminder_is_omitted(session, broker_api, credit, columns):
    await create_task(session, credit=credit, **columns)

    assert await list_reminders(broker_api) == []


async def test_cancelled_meeting_is_omitted(session, broker_api, client):
    await create_meeting(session, client=client, cancelled_at=NOW)

    assert await list_reminders(broker_api) == []


async def test_admin_is_not_reminded_of_a_brokers_work(session, admin_api, client, credit):
    await create_task(session, credit=credit)
    await create_meeting(session, client=client)

    assert await list_reminders(admin_api) == []


async def test_only_the_earliest_60_are_listed(session, broker_api, client, credit):
    for _ in range(60):
        await create_task(session, credit=credit)
    await create_meeting(session, client=client)

    kinds = [kind for kind, _ in await list_reminders(broker_api)]

    assert kinds == ["meeting"] + ["task"] * 59
