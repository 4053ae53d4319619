import pytest

from tests.support.spreadsheets import create_csv


@pytest.fixture
def post_file(admin_api, broker):
    async def post(path, content, **fields):
        return await admin_api.post(path, files={"file": ("clientes", content)}, data=fields)

    return post


@pytest.fixture
def preview_rows(post_file):
    async def preview(*rows, **fields):
        response = await post_file("/imports/preview", create_csv(*rows), **fields)
        return response.raise_for_status().json()

    return preview


@pytest.fixture
def import_rows(post_file):
    async def run_import(*rows, **fields):
        fields = {"areSigningsCollected": "false"} | fields
        response = await post_file("/imports", create_csv(*rows), **fields)
        return response.raise_for_status().json()

    return run_import
