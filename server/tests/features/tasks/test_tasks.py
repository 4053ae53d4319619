from datetime import UTC, datetime, timedelta

import pytest

from tests import factories
from tests.support.pages import fetch_all_pages
from zaguan.core.clock import get_now

BODY = {"title": "Llamar a la notaría", "dueAt": "2027-03-05T09:00:00-06:00"}


@pytest.fixture
async def task(session, credit):
    return await factories.create_task(session, credit=credit)


async def post_task(api, credit, **fields):
    return await api.post(f"/credits/{credit.id}/tasks", json=BODY | fields)


async def test_task_is_assigned_to_its_creator_by_default(broker_api, credit):
    response = await post_task(broker_api, credit)

    assert (response.status_code, response.json()["assigneeName"]) == (201, "Mariana Solís")


async def test_all_day_task_is_due_at_the_end_of_the_mexico_city_day(broker_api, credit):
    response = await post_task(broker_api, credit, dueAt="2027-03-06T02:00:00Z", isAllDay=True)

    expected = datetime(2027, 3, 6, 5, 59, 59, 999_000, UTC)
    assert datetime.fromisoformat(response.json()["dueAt"]) == expected


async def test_task_can_be_assigned_to_an_admin(broker_api, credit, admin):
    response = await post_task(broker_api, credit, assigneeUserId=str(admin.id))

    assert response.json()["assigneeName"] == "Laura Méndez"


async def test_task_cannot_be_assigned_to_another_broker(admin_api, task, other_broker):
    body = {"assigneeUserId": str(other_broker.id)}

    response = await admin_api.patch(f"/tasks/{task.id}", json=body)

    assert list(response.json()["fieldErrors"]) == ["assigneeUserId"]


async def test_retry_with_the_same_key_returns_the_first_task(broker_api, credit):
    path, headers = f"/credits/{credit.id}/tasks", {"Idempotency-Key": "key-1"}
    first = await broker_api.post(path, json=BODY, headers=headers)

    retry = await broker_api.post(path, json=BODY, headers=headers)

    assert retry.json()["id"] == first.json()["id"]


async def test_completing_twice_keeps_the_first_completion_time(broker_api, task):
    first = await broker_api.patch(f"/tasks/{task.id}", json={"isDone": True})

    second = await broker_api.patch(f"/tasks/{task.id}", json={"isDone": True})

    assert first.json()["doneAt"] is not None
    assert second.json()["doneAt"] == first.json()["doneAt"]


async def test_completion_can_be_undone(broker_api, task):
    await broker_api.patch(f"/tasks/{task.id}", json={"isDone": True})

    response = await broker_api.patch(f"/tasks/{task.id}", json={"isDone": False})

    assert response.json()["doneAt"] is None


async def test_reopened_task_of_a_former_owner_goes_to_the_current_one(
    session, broker_api, credit, other_broker
):
    task = await factories.create_task(
        session, credit=credit, assignee_user_id=other_broker.id, done_at=get_now()
    )

    response = await broker_api.patch(f"/tasks/{task.id}", json={"isDone": False})

    assert response.json()["assigneeName"] == "Mariana Solís"


async def test_new_due_time_replaces_all_day(session, broker_api, credit):
    task = await factories.create_task(session, credit=credit, is_all_day=True)

    response = await broker_api.patch(f"/tasks/{task.id}", json={"dueAt": "2027-03-05T15:00:00Z"})

    assert (response.json()["dueAt"], response.json()["isAllDay"]) == (
        "2027-03-05T15:00:00Z",
        False,
    )


async def test_deleted_task_is_not_found(broker_api, task):
    await broker_api.delete(f"/tasks/{task.id}")

    assert (await broker_api.get(f"/tasks/{task.id}")).status_code == 404


async def test_credit_lists_pending_tasks_before_done_ones(session, broker_api, credit):
    yesterday = get_now() - timedelta(days=1)
    await factories.create_task(session, credit=credit, due_at=yesterday, done_at=get_now())
    for _ in range(51):
        await factories.create_task(session, credit=credit)

    pages = await fetch_all_pages(broker_api, f"/credits/{credit.id}/tasks")

    is_done = [task["doneAt"] is not None for page in pages for task in page]
    assert is_done == [False] * 51 + [True]
