from uuid import uuid4

import pytest

from tests import factories
from zaguan.models.documents import DocumentFile, Uploader


@pytest.fixture
async def requirement(session, credit):
    return await factories.create_requirement(session, credit=credit)


@pytest.fixture
async def other_requirement(session, credit):
    return await factories.create_requirement(session, credit=credit, label="Predial", position=1)


@pytest.fixture
def insert_file_rows(session):
    """Save rows without content, to reach a limit quickly."""

    async def insert(requirement, count, **columns):
        defaults = {"mime": "image/jpeg", "size_bytes": 1, "page_count": 1}
        session.add_all(
            DocumentFile(
                requirement_id=requirement.id,
                storage_key=uuid4().hex,
                uploaded_by=Uploader.CLIENT,
                **defaults | columns,
            )
            for _ in range(count)
        )
        await session.commit()

    return insert
