import pytest

from tests import factories
from tests.support.documents import add_file

pytestmark = pytest.mark.commits


@pytest.fixture
async def stored_path(session, credit, broker_api, adapters):
    file = await add_file(broker_api, await factories.create_requirement(session, credit=credit))
    return adapters.file_storage.get_path(file["storageKey"])


@pytest.mark.usefixtures("stored_path")
async def test_intact_file_passes(run_command):
    result = await run_command("verify-files")

    assert (result.exit_code, result.stdout) == (0, "Files checked: 1. Faulty: 0.\n")


async def test_missing_file_is_named(run_command, stored_path):
    stored_path.unlink()

    result = await run_command("verify-files")

    assert (result.exit_code, result.stdout.splitlines()[0]) == (1, str(stored_path))


async def test_truncated_file_is_named(run_command, stored_path):
    stored_path.write_bytes(stored_path.read_bytes()[:-1])

    result = await run_command("verify-files")

    assert (result.exit_code, result.stdout.splitlines()[0]) == (1, str(stored_path))
