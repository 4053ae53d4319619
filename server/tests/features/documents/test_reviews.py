from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import select

from tests import factories
from tests.support.documents import (
    add_approved_files,
    add_file,
    build_requirement_path,
    fetch_requirement,
    list_file_statuses,
    reject_files,
    review_files,
)
from zaguan.core.clock import get_now, get_today
from zaguan.models.history import CreditEvent


async def test_approval_approves_every_pending_file(broker_api, requirement):
    files = [await add_file(broker_api, requirement) for _ in range(2)]

    item = (await review_files(broker_api, requirement, files)).json()

    assert (item["status"], list_file_statuses(item)) == ("approved", ["approved", "approved"])


async def test_rejection_keeps_the_file_with_its_reason(broker_api, requirement):
    file = await add_file(broker_api, requirement)

    item = (await reject_files(broker_api, requirement, [file], "Está borrosa")).json()

    assert (item["status"], item["rejectReason"]) == ("rejected", "Está borrosa")
    assert item["files"][0]["rejectReason"] == "Está borrosa"


@pytest.mark.parametrize("reason", [None, "  "])
async def test_rejection_needs_a_reason(broker_api, requirement, reason):
    file = await add_file(broker_api, requirement)

    response = await reject_files(broker_api, requirement, [file], reason)

    assert list(response.json()["fieldErrors"]) == ["rejectReason"]


async def test_rejecting_one_file_approves_the_others(broker_api, requirement):
    files = [await add_file(broker_api, requirement) for _ in range(2)]

    response = await reject_files(broker_api, requirement, files, rejectedFileIds=[files[1]["id"]])

    item = response.json()
    assert (item["status"], list_file_statuses(item)) == ("rejected", ["approved", "rejected"])


async def test_approving_a_replacement_supersedes_the_rejected_file(broker_api, requirement):
    await reject_files(broker_api, requirement, [await add_file(broker_api, requirement)])
    replacement = await add_file(broker_api, requirement)

    item = (await review_files(broker_api, requirement, [replacement])).json()

    assert list_file_statuses(item) == ["superseded", "approved"]
    assert (item["status"], item["rejectReason"]) == ("approved", None)


async def test_incomplete_file_is_reviewed_again_with_the_next_upload(broker_api, requirement):
    front = await add_file(broker_api, requirement)
    await reject_files(broker_api, requirement, [front], "Falta el reverso", isIncomplete=True)

    await add_file(broker_api, requirement)

    item = await fetch_requirement(broker_api, requirement)
    assert list_file_statuses(item) == ["pending", "pending"]


async def test_incomplete_file_is_reviewed_again_with_a_moved_file(
    broker_api, credit, requirement, other_requirement
):
    front = await add_file(broker_api, requirement)
    await reject_files(broker_api, requirement, [front], isIncomplete=True)
    back = await add_file(broker_api, other_requirement)

    await broker_api.post(
        f"/credits/{credit.id}/files/{back['id']}/move", json={"requirementId": str(requirement.id)}
    )

    item = await fetch_requirement(broker_api, requirement)
    assert list_file_statuses(item) == ["pending", "pending"]


async def test_incomplete_file_that_was_approved_after_all_stays_approved(broker_api, requirement):
    files = [await add_file(broker_api, requirement)]
    await reject_files(broker_api, requirement, files, isIncomplete=True)
    await review_files(broker_api, requirement, files, overridesRejection=True)

    await add_file(broker_api, requirement)

    item = await fetch_requirement(broker_api, requirement)
    assert list_file_statuses(item) == ["approved", "pending"]


async def test_item_shows_the_latest_rejection_reason(broker_api, requirement):
    for reason in ("Está borrosa", "Falta el reverso"):
        file = await add_file(broker_api, requirement)
        response = await reject_files(broker_api, requirement, [file], reason)

    assert response.json()["rejectReason"] == "Falta el reverso"


@pytest.mark.parametrize("review", [review_files, reject_files])
async def test_review_conflicts_when_another_file_arrived(broker_api, requirement, review):
    seen_file = await add_file(broker_api, requirement)
    await add_file(broker_api, requirement)

    response = await review(broker_api, requirement, [seen_file])

    assert (response.status_code, response.json()["code"]) == (409, "files_changed")


async def test_review_conflicts_when_a_seen_file_was_removed(broker_api, credit, requirement):
    files = [await add_file(broker_api, requirement) for _ in range(2)]
    await broker_api.delete(f"/credits/{credit.id}/files/{files[0]['id']}")

    assert (await review_files(broker_api, requirement, files)).status_code == 409


async def test_item_without_files_cannot_be_approved(broker_api, requirement):
    assert (await review_files(broker_api, requirement, [])).json()["code"] == "nothing_to_review"


async def test_approval_does_not_silently_undo_a_rejection(broker_api, admin_api, requirement):
    files = [await add_file(broker_api, requirement)]
    await reject_files(admin_api, requirement, files)

    assert (await review_files(broker_api, requirement, files)).status_code == 409


async def test_override_approves_only_the_last_rejected_files(broker_api, requirement):
    for _ in range(2):
        files = [await add_file(broker_api, requirement)]
        await reject_files(broker_api, requirement, files)

    response = await review_files(broker_api, requirement, files, overridesRejection=True)

    assert list_file_statuses(response.json()) == ["superseded", "approved"]


async def test_approval_can_be_taken_back(broker_api, requirement):
    files = await add_approved_files(broker_api, requirement)

    assert (await reject_files(broker_api, requirement, files)).json()["status"] == "rejected"


async def test_repeated_approval_changes_nothing(broker_api, requirement):
    files = await add_approved_files(broker_api, requirement)
    item_before = await fetch_requirement(broker_api, requirement)

    assert (await review_files(broker_api, requirement, files)).json() == item_before


async def test_validity_counts_from_the_upload(broker_api, session, credit):
    requirement = await factories.create_requirement(session, credit=credit, validity_days=90)
    file = await add_file(broker_api, requirement)
    expected_date = get_today() + timedelta(days=90)

    with time_machine.travel(get_now() + timedelta(days=10)):
        item = (await review_files(broker_api, requirement, [file])).json()

    assert item["expiresOn"] == expected_date.isoformat()


async def test_reopening_supersedes_the_approved_files(broker_api, session, credit):
    requirement = await factories.create_requirement(session, credit=credit, validity_days=90)
    await add_approved_files(broker_api, requirement)

    item = (await broker_api.post(f"{build_requirement_path(requirement)}/reopen")).json()

    assert list_file_statuses(item) == ["superseded"]
    assert (item["status"], item["expiresOn"]) == ("missing", None)


async def test_reopening_restarts_the_days_missing(broker_api, requirement):
    await add_approved_files(broker_api, requirement)
    item_before = await fetch_requirement(broker_api, requirement)

    item = (await broker_api.post(f"{build_requirement_path(requirement)}/reopen")).json()

    assert item["requestedAt"] > item_before["requestedAt"]


async def test_only_an_approved_item_can_be_reopened(broker_api, requirement):
    await add_file(broker_api, requirement)

    response = await broker_api.post(f"{build_requirement_path(requirement)}/reopen")

    assert response.status_code == 409


async def test_uploads_and_reviews_enter_the_history(broker_api, session, broker, requirement):
    await reject_files(broker_api, requirement, [await add_file(broker_api, requirement)])
    await add_approved_files(broker_api, requirement)

    events = await session.scalars(select(CreditEvent).order_by(CreditEvent.id))

    assert [(event.summary, event.note, event.by_user_id) for event in events] == [
        ("INE: archivo subido", None, broker.id),
        ("INE: documento rechazado", "No se lee bien", broker.id),
        ("INE: archivo subido", None, broker.id),
        ("INE: documento aprobado", None, broker.id),
    ]
