from datetime import timedelta
from io import BytesIO

import pytest
from sqlalchemy import func, select

from tests import factories
from tests.support.accounts import EMAIL
from tests.support.stored_files import create_stored_file
from zaguan.core.clock import get_now
from zaguan.core.idempotency import IdempotencyRecord, reserve_resource_id
from zaguan.core.throttling import RateLimitCounter
from zaguan.features.maintenance.jobs import delete_expired_rows, delete_orphan_files
from zaguan.models.one_time_codes import Invitation, PasswordReset
from zaguan.models.users import AuthSession


@pytest.fixture
def file_storage(adapters):
    return adapters.file_storage


def list_keys(file_storage):
    return {file.key for file in file_storage.list_files()}


@pytest.mark.parametrize(
    ("model", "lifetime"),
    [
        (PasswordReset, timedelta(minutes=15)),
        (RateLimitCounter, timedelta(hours=1)),
        (IdempotencyRecord, timedelta(days=7)),
        (AuthSession, timedelta(days=30)),
        (Invitation, timedelta(days=37)),
    ],
)
async def test_row_is_deleted_when_its_lifetime_ends(
    session, admin, admin_api, time_machine, model, lifetime
):
    await admin_api.post("/auth/reset", json={"email": admin.email})
    await admin_api.post("/users", json={"name": "Ana", "email": EMAIL, "role": "broker"})
    await reserve_resource_id(session, caller_id=admin.id, operation="create_client", key="1")
    created_at = get_now()

    has_rows = []
    for age in (lifetime - timedelta(minutes=5), lifetime):
        time_machine.move_to(created_at + age)
        await delete_expired_rows(session)
        has_rows.append(await session.scalar(select(func.count() > 0).select_from(model)))

    assert has_rows == [True, False]


@pytest.mark.parametrize(("age_hours", "is_kept"), [(23, True), (25, False)])
async def test_file_without_a_row_is_deleted_after_a_day(
    session, credit, file_storage, time_machine, age_hours, is_kept
):
    requirement = await factories.create_requirement(session, credit=credit)
    file = await create_stored_file(session, file_storage, requirement=requirement)
    orphan_key = await file_storage.save_file(BytesIO(b"orphan"))
    time_machine.move_to(get_now() + timedelta(hours=age_hours))

    await delete_orphan_files(session, file_storage=file_storage)

    assert list_keys(file_storage) == {file.storage_key} | ({orphan_key} if is_kept else set())


async def test_empty_database_deletes_no_file(session, file_storage, time_machine):
    key = await file_storage.save_file(BytesIO(b"awaiting a restore"))
    time_machine.move_to(get_now() + timedelta(days=2))

    await delete_orphan_files(session, file_storage=file_storage)

    assert list_keys(file_storage) == {key}
