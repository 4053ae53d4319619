import asyncio
import errno
from unittest.mock import patch

import pytest
from httpx2 import ASGITransport, AsyncClient

from tests import sample_files
from tests.support.documents import (
    add_file,
    build_requirement_path,
    fetch_requirement,
    list_file_statuses,
    list_stored_paths,
    review_files,
    upload_file,
)

MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=boundary"}
BODY_START = b'--boundary\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'
BODY_END = b"\r\n--boundary--\r\n"

# The call that fails, and its error number.
VOLUME_FAULTS = {
    "full while spooling": ("tempfile.SpooledTemporaryFile.write", errno.ENOSPC),
    "full while writing": ("shutil.copyfileobj", errno.ENOSPC),
    "full while flushing": ("os.fsync", errno.ENOSPC),
    "read-only from the start": ("pathlib.Path.mkdir", errno.EROFS),
    "read-only after staging": ("pathlib.Path.rename", errno.EROFS),
}


async def post_body(api, requirement, body):
    path = f"{build_requirement_path(requirement)}/file"
    return await api.post(path, content=body, headers=MULTIPART_HEADERS)


async def upload_with_pause(api, requirement, run_during_pause):
    """Upload a file, awaiting `run_during_pause` while the server waits for the body."""

    async def generate_body():
        yield BODY_START
        await run_during_pause()
        yield sample_files.create_pdf() + BODY_END

    return await post_body(api, requirement, generate_body())


@pytest.fixture
def disconnecting_api(app, broker_api):
    """A client whose connection drops after the first chunk of a body."""

    async def call_app(scope, receive, send):
        messages = iter([await receive(), {"type": "http.disconnect"}])

        async def receive_until_disconnect():
            return next(messages)

        await app(scope, receive_until_disconnect, send)

    return AsyncClient(
        transport=ASGITransport(call_app), base_url=broker_api.base_url, headers=broker_api.headers
    )


async def test_dropped_connection_leaves_no_trace(
    disconnecting_api, broker_api, requirement, settings
):
    response = await post_body(disconnecting_api, requirement, BODY_START + b"%PDF-1.7")

    assert response.json()["code"] == "upload_interrupted"
    assert (await fetch_requirement(broker_api, requirement))["files"] == []
    assert list_stored_paths(settings) == []


async def test_retry_after_a_dropped_connection_succeeds(
    disconnecting_api, broker_api, requirement
):
    disconnecting_api.headers["Idempotency-Key"] = "upload-1"
    await post_body(disconnecting_api, requirement, BODY_START + b"%PDF-1.7")

    response = await upload_file(broker_api, requirement, headers={"Idempotency-Key": "upload-1"})

    assert list_file_statuses(response.json()) == ["pending"]


async def test_body_cut_short_is_not_stored(broker_api, requirement, settings):
    response = await post_body(broker_api, requirement, BODY_START + sample_files.create_pdf())

    assert response.is_client_error
    assert list_stored_paths(settings) == []


@pytest.mark.parametrize("fault", VOLUME_FAULTS)
async def test_volume_fault_is_retryable_and_leaves_no_trace(
    broker_api, requirement, settings, fault
):
    target, error_number = VOLUME_FAULTS[fault]

    with patch(target, side_effect=OSError(error_number, fault)):
        response = await upload_file(broker_api, requirement)

    assert (response.status_code, response.json()["code"]) == (503, "storage_unavailable")
    assert list_stored_paths(settings) == []
    assert list_file_statuses((await upload_file(broker_api, requirement)).json()) == ["pending"]


async def test_file_can_be_removed_from_a_read_only_volume(broker_api, credit, requirement):
    file = await add_file(broker_api, requirement)

    with patch("pathlib.Path.unlink", side_effect=OSError(errno.EROFS, "read-only")):
        response = await broker_api.delete(f"/credits/{credit.id}/files/{file['id']}")

    assert response.status_code == 204


async def test_body_is_not_read_without_authentication(anonymous_api, requirement):
    async def fail_test():
        pytest.fail("the server read the body")

    assert (await upload_with_pause(anonymous_api, requirement, fail_test)).status_code == 401


@pytest.mark.commits
async def test_no_connection_is_held_while_the_body_arrives(broker_api, requirement, engine):
    connection_counts = []

    async def record_connection_count():
        connection_counts.append(engine.pool.checkedout())

    await upload_with_pause(broker_api, requirement, record_connection_count)

    assert connection_counts == [0]


@pytest.mark.commits
async def test_credit_cancelled_while_the_body_arrives_takes_no_file(
    broker_api, credit, requirement, settings
):
    async def cancel_credit():
        move = {"fromStage": "prospecto", "toStage": "cancelado"}
        await broker_api.post(f"/credits/{credit.id}/stage", json=move)

    response = await upload_with_pause(broker_api, requirement, cancel_credit)

    assert response.json()["code"] == "credit_closed"
    assert list_stored_paths(settings) == []


@pytest.mark.commits
async def test_approval_while_the_body_arrives_leaves_the_new_file_pending(broker_api, requirement):
    seen_file = await add_file(broker_api, requirement)

    response = await upload_with_pause(
        broker_api, requirement, lambda: review_files(broker_api, requirement, [seen_file])
    )

    item = response.json()
    assert (item["status"], list_file_statuses(item)) == ("uploaded", ["approved", "pending"])


@pytest.mark.commits
async def test_review_racing_an_upload_never_approves_the_unseen_file(
    broker_api, requirement, adapters
):
    seen_file = await add_file(broker_api, requirement)
    publish_file = adapters.file_storage.publish_file
    review_tasks = []

    async def start_review_then_publish(staged_path):
        review = review_files(broker_api, requirement, [seen_file])
        review_tasks.append(asyncio.create_task(review))
        return await publish_file(staged_path)

    with patch.object(adapters.file_storage, "publish_file", start_review_then_publish):
        await add_file(broker_api, requirement)

    assert (await review_tasks[0]).status_code == 409
    item = await fetch_requirement(broker_api, requirement)
    assert list_file_statuses(item) == ["pending", "pending"]


@pytest.mark.commits
async def test_concurrent_uploads_respect_the_file_limit(broker_api, requirement, insert_file_rows):
    await insert_file_rows(requirement, 38)

    responses = await asyncio.gather(*(upload_file(broker_api, requirement) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [201, 201, 409, 409]
