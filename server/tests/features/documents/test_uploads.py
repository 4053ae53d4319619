import pytest

from tests import factories, sample_files
from tests.support.documents import (
    add_approved_files,
    add_file,
    build_requirement_path,
    fetch_requirement,
    list_file_statuses,
    list_stored_paths,
    review_files,
    upload_file,
)
from zaguan.models.credits import FINAL_STAGES
from zaguan.models.documents import RequirementStatus

RETRY_HEADERS = {"Idempotency-Key": "upload-1"}


async def test_upload_marks_the_item_uploaded(broker_api, requirement):
    await add_file(broker_api, requirement)

    item = await fetch_requirement(broker_api, requirement)

    assert (item["status"], item["files"][0]["uploadedBy"]) == ("uploaded", "staff")


async def test_two_uploads_with_one_name_are_both_kept(broker_api, requirement):
    contents = [sample_files.create_jpeg((30, 40)), sample_files.create_jpeg((40, 30))]

    files = [await add_file(broker_api, requirement, item, name="image.jpg") for item in contents]

    responses = [await broker_api.get(f"/files/{file['storageKey']}") for file in files]
    assert [response.content for response in responses] == contents


async def test_retry_with_the_same_key_stores_one_file(broker_api, requirement, settings):
    content = sample_files.create_pdf()
    await add_file(broker_api, requirement, content, headers=RETRY_HEADERS)

    response = await upload_file(broker_api, requirement, content, headers=RETRY_HEADERS)

    assert len(response.json()["files"]) == 1
    assert len(list_stored_paths(settings)) == 1


async def test_retry_after_an_approval_keeps_the_item_approved(broker_api, requirement):
    content = sample_files.create_pdf()
    file = await add_file(broker_api, requirement, content, headers=RETRY_HEADERS)
    await review_files(broker_api, requirement, [file])

    response = await upload_file(broker_api, requirement, content, headers=RETRY_HEADERS)

    assert response.json()["status"] == "approved"


async def test_key_reused_for_another_file_is_refused(broker_api, requirement):
    await add_file(broker_api, requirement, headers=RETRY_HEADERS)

    response = await upload_file(
        broker_api, requirement, sample_files.create_jpeg(), headers=RETRY_HEADERS
    )

    assert response.status_code == 409


async def test_staff_upload_to_an_approved_item_needs_a_new_review(broker_api, requirement):
    await add_approved_files(broker_api, requirement)

    item = (await upload_file(broker_api, requirement)).json()

    assert (item["status"], list_file_statuses(item)) == ("uploaded", ["approved", "pending"])


@pytest.mark.parametrize("stage", FINAL_STAGES)
async def test_closed_credit_takes_no_upload(broker_api, session, client, stage):
    credit = await factories.create_credit(session, client=client, stage=stage)
    requirement = await factories.create_requirement(session, credit=credit)

    assert (await upload_file(broker_api, requirement)).json()["code"] == "credit_closed"


async def test_item_that_does_not_apply_takes_no_upload(broker_api, session, credit, settings):
    requirement = await factories.create_requirement(
        session, credit=credit, status=RequirementStatus.NOT_APPLICABLE
    )

    assert (await upload_file(broker_api, requirement)).status_code == 409
    assert list_stored_paths(settings) == []


async def test_form_without_a_file_is_refused(broker_api, requirement):
    response = await broker_api.post(
        f"{build_requirement_path(requirement)}/file", data={"password": "x"}
    )

    assert response.json()["fieldErrors"] == {"file": "Elige un archivo para subir."}


async def test_password_with_a_nul_character_is_refused(broker_api, requirement):
    response = await upload_file(broker_api, requirement, password="a\0b")

    assert list(response.json()["fieldErrors"]) == ["password"]


async def test_malformed_multipart_body_is_a_client_error(broker_api, requirement):
    response = await broker_api.post(
        f"{build_requirement_path(requirement)}/file",
        content=b"not multipart",
        headers={"Content-Type": "multipart/form-data; boundary=b"},
    )

    assert response.status_code == 400
