import json
from zipfile import ZipFile

import pytest
from sqlalchemy import select

from tests import factories
from tests.support.stored_files import create_stored_file
from zaguan.core.clock import get_now
from zaguan.models.clients import Client
from zaguan.models.credits import Stage

pytestmark = pytest.mark.commits


@pytest.fixture
def create_records(session, adapters):
    async def create_credit_with_file(client):
        credit = await factories.create_credit(session, client=client, stage=Stage.FIRMADO)
        await factories.create_task(session, credit=credit)
        await factories.create_portal_link(session, credit=credit)
        requirement = await factories.create_requirement(session, credit=credit)
        return await create_stored_file(
            session, adapters.file_storage, requirement=requirement, content=client.id.bytes
        )

    return create_credit_with_file


@pytest.fixture
async def file(create_records, client):
    return await create_records(client)


@pytest.fixture
async def other_file(create_records, session, broker):
    other_client = await factories.create_client(session, owner=broker, full_name="Luis Peña")
    return await create_records(other_client)


@pytest.fixture
def archive_path(tmp_path):
    return tmp_path / "client.zip"


@pytest.fixture
def export_command(client, archive_path):
    return f"export-client --client-id {client.id} --output {archive_path}"


async def test_deleted_client_is_found_by_phone(run_command, session, agency, broker):
    client = await factories.create_client(session, owner=broker, deleted_at=get_now())

    result = await run_command(f"find-clients --agency-id {agency.id} --phone '55 5550 0142'")

    assert result.stdout == f"{client.id}\tÁngela Núñez Ríos\n"


@pytest.mark.usefixtures("file", "other_file")
async def test_export_holds_only_the_clients_rows(run_command, export_command, archive_path):
    await run_command(export_command)

    data = json.loads(ZipFile(archive_path).read("data.json"))
    assert [client["full_name"] for client in data["clients"]] == ["Ángela Núñez Ríos"]
    assert [len(data[table]) for table in ("credits", "tasks", "document_files")] == [1, 1, 1]


@pytest.mark.usefixtures("other_file")
async def test_export_holds_the_clients_files(
    run_command, export_command, archive_path, client, file
):
    await run_command(export_command)

    archive = ZipFile(archive_path)
    assert archive.namelist() == ["data.json", f"files/{file.storage_key}.pdf"]
    assert archive.read(archive.namelist()[1]) == client.id.bytes


async def test_export_overwrites_no_file(run_command, export_command, archive_path):
    archive_path.write_text("earlier export")

    result = await run_command(export_command)

    assert (result.exit_code, archive_path.read_text()) == (1, "earlier export")


async def test_failed_export_leaves_no_archive(
    run_command, export_command, archive_path, adapters, file
):
    await adapters.file_storage.delete_file(file.storage_key)

    result = await run_command(export_command)

    assert (result.exit_code, archive_path.exists()) == (1, False)


@pytest.mark.usefixtures("file")
async def test_erasure_deletes_only_the_clients_rows_and_files(
    run_command, session, adapters, client, other_file
):
    await run_command(f"erase-client --client-id {client.id} --yes")

    assert list(await session.scalars(select(Client.full_name))) == ["Luis Peña"]
    assert [file.key for file in adapters.file_storage.list_files()] == [other_file.storage_key]


async def test_declined_erasure_deletes_nothing(run_command, session, client):
    await run_command(f"erase-client --client-id {client.id}", stdin="n\n")

    assert list(await session.scalars(select(Client.id))) == [client.id]
