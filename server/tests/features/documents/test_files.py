from io import BytesIO

import pytest
from PIL import Image

from tests import factories, sample_files
from tests.support.documents import (
    add_approved_files,
    add_file,
    fetch_checklist,
    fetch_requirement,
    list_stored_paths,
    reject_files,
    rotate_file,
)


async def test_admin_can_open_a_brokers_file(broker_api, admin_api, requirement):
    file = await add_file(broker_api, requirement)

    assert (await admin_api.get(f"/files/{file['storageKey']}")).status_code == 200


async def test_deleted_clients_file_is_not_served(broker_api, client, requirement):
    file = await add_file(broker_api, requirement)
    await broker_api.delete(f"/clients/{client.id}")

    assert (await broker_api.get(f"/files/{file['storageKey']}")).status_code == 404


@pytest.mark.parametrize("suffix", ["", "/pages/1"])
async def test_file_is_neither_sniffed_nor_cached(broker_api, requirement, suffix):
    file = await add_file(broker_api, requirement)

    headers = (await broker_api.get(f"/files/{file['storageKey']}{suffix}")).headers

    assert headers["x-content-type-options"] == "nosniff"
    assert "no-store" in headers["cache-control"]


async def test_label_stays_text_in_the_file_name(broker_api, session, credit):
    requirement = await factories.create_requirement(session, credit=credit, label='../"Año" 1/2')
    file = await add_file(broker_api, requirement)

    response = await broker_api.get(f"/files/{file['storageKey']}")

    expected_header = "attachment; filename*=utf-8''A%C3%B1o%201%202.pdf"
    assert response.headers["content-disposition"] == expected_header


@pytest.mark.parametrize(("page_number", "expected_status"), [(0, 404), (3, 200), (4, 404)])
async def test_pages_are_numbered_from_one(broker_api, requirement, page_number, expected_status):
    file = await add_file(broker_api, requirement, sample_files.create_pdf(page_count=3))

    response = await broker_api.get(f"/files/{file['storageKey']}/pages/{page_number}")

    assert response.status_code == expected_status


@pytest.mark.parametrize("create", [sample_files.create_jpeg, sample_files.create_scanned_pdf])
async def test_page_is_rendered_with_the_files_rotation(broker_api, requirement, create):
    file = await add_file(broker_api, requirement, create())
    await rotate_file(broker_api, requirement, file, 270)

    response = await broker_api.get(f"/files/{file['storageKey']}/pages/1")

    page = Image.open(BytesIO(response.content))
    assert sample_files.find_marked_corners(page) == ["bottom left"]


async def test_rotation_leaves_the_stored_bytes_alone(broker_api, requirement):
    content = sample_files.create_jpeg()
    file = await add_file(broker_api, requirement, content)

    await rotate_file(broker_api, requirement, file, 90)

    assert (await broker_api.get(f"/files/{file['storageKey']}")).content == content


async def test_file_absent_from_the_volume_is_a_retryable_error(broker_api, requirement, settings):
    file = await add_file(broker_api, requirement)
    list_stored_paths(settings)[0].unlink()

    assert (await broker_api.get(f"/files/{file['storageKey']}")).status_code == 503


async def test_removing_the_only_file_makes_the_item_missing(broker_api, credit, requirement):
    file = await add_file(broker_api, requirement)

    await broker_api.delete(f"/credits/{credit.id}/files/{file['id']}")

    assert (await fetch_requirement(broker_api, requirement))["status"] == "missing"


async def test_removed_file_leaves_the_volume(broker_api, credit, requirement, settings):
    file = await add_file(broker_api, requirement)

    await broker_api.delete(f"/credits/{credit.id}/files/{file['id']}")

    assert list_stored_paths(settings) == []


async def test_removing_a_replacement_restores_the_rejection(broker_api, credit, requirement):
    await reject_files(broker_api, requirement, [await add_file(broker_api, requirement)])
    replacement = await add_file(broker_api, requirement)

    await broker_api.delete(f"/credits/{credit.id}/files/{replacement['id']}")

    item = await fetch_requirement(broker_api, requirement)
    assert (item["status"], item["rejectReason"]) == ("rejected", "No se lee bien")


async def test_moved_file_needs_a_review_under_its_new_item(
    broker_api, credit, requirement, other_requirement
):
    [file] = await add_approved_files(broker_api, requirement)

    await broker_api.post(
        f"/credits/{credit.id}/files/{file['id']}/move",
        json={"requirementId": str(other_requirement.id)},
    )

    checklist = await fetch_checklist(broker_api, credit.id)
    assert [item["status"] for item in checklist] == ["missing", "uploaded"]


async def test_file_cannot_move_to_another_credit(broker_api, session, client, credit, requirement):
    other_credit = await factories.create_credit(session, client=client)
    target = await factories.create_requirement(session, credit=other_credit)
    file = await add_file(broker_api, requirement)

    response = await broker_api.post(
        f"/credits/{credit.id}/files/{file['id']}/move", json={"requirementId": str(target.id)}
    )

    assert response.status_code == 404
