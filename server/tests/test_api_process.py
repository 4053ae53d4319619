"""Runs the production entry point under uvicorn, beside the in-process API on the same data."""

import asyncio
import socket
import subprocess
import sys
from dataclasses import dataclass
from pathlib import Path

import pytest
from httpx2 import AsyncClient, TransportError
from sqlalchemy import text

from tests import factories
from tests.sample_files import create_pdf
from tests.support.database import TIMEOUT_SECONDS, refuse_database_connections, wait_until
from tests.support.documents import fetch_requirement, upload_file
from tests.support.environment import build_environment
from tests.support.smtp_server import HOST, find_free_port

pytestmark = pytest.mark.commits

COMMAND = [sys.executable, "-m", "uvicorn", "zaguan.main:create_production_app", "--factory"]
IS_FILE_INSERT_BLOCKED = """
    SELECT count(*) FROM pg_locks WHERE relation = 'document_files'::regclass AND NOT granted
"""


@dataclass
class Server:
    process: subprocess.Popen
    api: AsyncClient
    log_path: Path


@pytest.fixture
def server(settings, broker_api, tmp_path):
    """The socket listens before uvicorn starts, so the first request waits for it."""
    log_path = tmp_path / "api.log"
    with socket.create_server((HOST, 0)) as listener, log_path.open("w") as log:
        process = subprocess.Popen(
            [*COMMAND, "--fd", str(listener.fileno())],
            env=build_environment(settings),
            pass_fds=[listener.fileno()],
            stdout=log,
            stderr=log,
        )
        base_url = f"http://{HOST}:{listener.getsockname()[1]}"
    api = AsyncClient(base_url=base_url, headers=broker_api.headers, timeout=TIMEOUT_SECONDS)
    with process:
        yield Server(process, api, log_path)
        process.kill()


@pytest.mark.parametrize("worker_count", ["1", "2"])
def test_server_exits_without_a_secret_key(settings, worker_count):
    result = subprocess.run(
        [*COMMAND, "--port", str(find_free_port()), "--workers", worker_count],
        env=build_environment(settings) | {"SECRET_KEY": ""},
        capture_output=True,
        text=True,
        timeout=TIMEOUT_SECONDS,
    )

    assert "SECRET_KEY: Field required" in result.stderr


async def test_upload_interrupted_by_sigkill_can_be_retried_on_another_process(
    server, broker_api, credit, session, session_factory
):
    requirement = await factories.create_requirement(session, credit=credit)
    content = create_pdf()
    headers = {"Idempotency-Key": "upload-1"}
    # The lock stops the upload after its file is stored and before its row is inserted.
    async with session_factory() as locking_session:
        await locking_session.execute(text("LOCK TABLE document_files IN EXCLUSIVE MODE"))
        upload = asyncio.create_task(upload_file(server.api, requirement, content, headers=headers))
        await wait_until(session, text(IS_FILE_INSERT_BLOCKED))
        server.process.kill()
        with pytest.raises(TransportError):
            await upload

    await upload_file(broker_api, requirement, content, headers=headers)

    (file,) = (await fetch_requirement(broker_api, requirement))["files"]
    assert (await broker_api.get(f"/files/{file['storageKey']}")).content == content


async def test_server_recovers_from_a_database_outage(server, settings):
    assert (await server.api.get("/me")).status_code == 200

    with refuse_database_connections(settings.database_url):
        assert (await server.api.get("/me")).status_code == 503

    assert (await server.api.get("/me")).status_code == 200


async def test_log_holds_no_token_or_search_text(server, broker_api, credit):
    link = (await broker_api.post(f"/credits/{credit.id}/portal-link")).json()
    token = link["url"].rpartition("/")[2]

    await server.api.get(f"/portal/{token}")
    await server.api.get("/clients", params={"q": "Zubizarreta"})
    response = await server.api.get("/me")
    # A request is logged after its reply, so only the earlier ones are certain to be written.
    await server.api.get("/health")

    log_text = server.log_path.read_text()
    assert f"request_id={response.headers['X-Request-Id']} GET /me" in log_text
    assert token not in log_text
    assert "Zubizarreta" not in log_text
