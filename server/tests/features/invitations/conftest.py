import pytest

from tests.support.accounts import EMAIL, PASSWORD, read_mailed_code


@pytest.fixture
def invite(admin_api):
    def post_invitation(email=EMAIL, *, api=admin_api):
        return api.post("/users", json={"name": "Ana Ruiz", "email": email, "role": "broker"})

    return post_invitation


@pytest.fixture
def accept(anonymous_api):
    def post_acceptance(code, *, email=EMAIL):
        body = {"email": email, "code": code, "password": PASSWORD}
        return anonymous_api.post("/auth/invitation/accept", json=body)

    return post_acceptance


@pytest.fixture
async def invitation(invite):
    return (await invite()).json()


@pytest.fixture
async def code(session, invitation):
    return await read_mailed_code(session)
