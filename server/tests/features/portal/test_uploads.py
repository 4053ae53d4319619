import pytest
from sqlalchemy import func, select, update

from tests import factories, sample_files
from tests.support.portal import INVALID_LINK_MESSAGE, create_portal_url, upload_file
from zaguan.core.body_limit import MAX_UPLOAD_BYTES
from zaguan.features.portal.service import PRIVACY_NOTICE_VERSION
from zaguan.models.clients import Client
from zaguan.models.documents import DocumentFile, FileStatus, RequirementStatus, Uploader


async def count_files(session):
    return await session.scalar(select(func.count(DocumentFile.id)))


@pytest.fixture
def upload(anonymous_api, consented_url, requirement):
    async def send(**options):
        return await upload_file(anonymous_api, consented_url, requirement, **options)

    return send


@pytest.fixture
async def file_url(upload, consented_url):
    return f"{consented_url}/files/{(await upload()).json()['fileId']}"


async def test_upload_before_consent_is_refused(anonymous_api, portal_url, requirement):
    response = await upload_file(anonymous_api, portal_url, requirement)

    assert (response.status_code, response.json()["code"]) == (403, "consent_required")


async def test_consent_stores_the_notice_version(consented_url, session):
    assert await session.scalar(select(Client.privacy_notice_version)) == PRIVACY_NOTICE_VERSION


async def test_repeated_consent_keeps_the_first_time(anonymous_api, consented_url, session):
    accepted_at = await session.scalar(select(Client.privacy_accepted_at))

    await anonymous_api.post(f"{consented_url}/consent")

    assert await session.scalar(select(Client.privacy_accepted_at)) == accepted_at


async def test_upload_sets_the_item_to_uploaded(upload, session, requirement):
    response = await upload()

    await session.refresh(requirement)
    assert response.status_code == 201
    assert requirement.status is RequirementStatus.UPLOADED
    assert await session.scalar(select(DocumentFile.uploaded_by)) is Uploader.CLIENT


async def test_page_counts_the_uploaded_files(upload, anonymous_api, consented_url):
    await upload()
    await upload(content=sample_files.create_jpeg())

    assert "En revisión · 2\u00a0archivos" in (await anonymous_api.get(consented_url)).text


async def test_retry_with_the_same_key_stores_one_file(upload, session):
    options = {"content": sample_files.create_pdf(), "headers": {"Idempotency-Key": "retry"}}

    await upload(**options)
    await upload(**options)

    assert await count_files(session) == 1


async def test_file_over_15_mb_is_refused(upload):
    response = await upload(content=sample_files.create_jpeg_of_size(MAX_UPLOAD_BYTES + 1))

    assert response.status_code == 413


async def test_web_page_named_as_a_pdf_is_refused(upload):
    assert (await upload(content=b"<!doctype html><html></html>")).status_code == 415


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [({}, "pdf_password_required"), ({"password": "otra"}, "pdf_password_incorrect")],
)
async def test_protected_pdf_is_refused_with_the_code_that_the_script_expects(
    upload, fields, expected_code
):
    response = await upload(content=sample_files.create_encrypted_pdf("clave"), **fields)

    assert response.json()["code"] == expected_code


async def test_upload_to_an_approved_item_is_refused(upload, session, requirement):
    requirement.status = RequirementStatus.APPROVED
    await session.commit()

    assert (await upload()).status_code == 409


async def test_item_of_another_credit_is_not_found(anonymous_api, consented_url, session, client):
    other_credit = await factories.create_credit(session, client=client)
    other_requirement = await factories.create_requirement(session, credit=other_credit)

    assert (await upload_file(anonymous_api, consented_url, other_requirement)).status_code == 404


async def test_upload_through_a_replaced_link_is_gone(upload, broker_api, credit):
    await create_portal_url(broker_api, credit)

    response = await upload()

    assert (response.status_code, response.json()["message"]) == (410, INVALID_LINK_MESSAGE)


@pytest.mark.commits
async def test_link_revoked_during_an_upload_stores_nothing(
    anonymous_api, broker_api, consented_url, session, credit, requirement
):
    request = anonymous_api.build_request(
        "POST",
        f"{consented_url}/upload",
        data={"requirementId": str(requirement.id)},
        files={"file": ("ine.pdf", sample_files.create_pdf())},
    )
    body = request.read()

    async def stream_body():
        yield body[:100]
        await broker_api.delete(f"/credits/{credit.id}/portal-link")
        yield body[100:]

    response = await anonymous_api.post(request.url, content=stream_body(), headers=request.headers)

    assert response.status_code == 410
    assert await count_files(session) == 0


async def test_removing_the_only_file_makes_the_item_missing(
    anonymous_api, file_url, session, requirement
):
    response = await anonymous_api.delete(file_url)

    await session.refresh(requirement)
    assert response.status_code == 204
    assert requirement.status is RequirementStatus.MISSING


@pytest.mark.parametrize(
    ("columns", "expected_status"),
    [({"status": FileStatus.APPROVED}, 409), ({"uploaded_by": Uploader.STAFF}, 404)],
)
async def test_client_removes_only_their_own_unreviewed_files(
    anonymous_api, file_url, session, columns, expected_status
):
    await session.execute(update(DocumentFile).values(columns))
    await session.commit()

    assert (await anonymous_api.delete(file_url)).status_code == expected_status


async def test_file_of_another_credit_cannot_be_removed(
    anonymous_api, broker_api, file_url, portal_url, session, client
):
    other_credit = await factories.create_credit(session, client=client)
    other_url = await create_portal_url(broker_api, other_credit)

    response = await anonymous_api.delete(file_url.replace(portal_url, other_url))

    assert response.status_code == 404


async def test_portal_serves_no_file(anonymous_api, file_url):
    assert (await anonymous_api.get(file_url)).status_code == 405
