import pytest

from tests.routes.records import create_invitation, create_records
from tests.routes.requests import send_request
from tests.support.accounts import PASSWORD
from zaguan.features.auth.passwords import hash_password
from zaguan.models.users import Account


@pytest.fixture(scope="session")
async def password_hash():
    return await hash_password(PASSWORD)


@pytest.fixture
async def records(session, adapters, admin, broker, password_hash):
    """The placeholders' values for the broker's client, Ángela Núñez Ríos."""
    for user in (admin, broker):
        (await session.get_one(Account, user.account_id)).password_hash = password_hash
    client_records = await create_records(
        session, adapters.file_storage, admin=admin, owner=broker, client_name="Ángela Núñez Ríos"
    )
    return client_records | await create_invitation(session, agency_id=admin.agency_id)


@pytest.fixture
def send(session):
    """Send a request and roll its writes back, so that every request meets the same rows."""

    async def send_and_roll_back(api, request):
        async with session.bind.begin_nested() as savepoint:
            response = await send_request(api, request)
            await savepoint.rollback()
        return response

    return send_and_roll_back
