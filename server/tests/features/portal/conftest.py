import pytest

from tests import factories
from tests.support.portal import create_portal_url


@pytest.fixture
async def requirement(session, credit):
    return await factories.create_requirement(session, credit=credit)


@pytest.fixture
async def portal_url(broker_api, credit):
    return await create_portal_url(broker_api, credit)


@pytest.fixture
async def consented_url(anonymous_api, portal_url):
    await anonymous_api.post(f"{portal_url}/consent")
    return portal_url
