import pytest

from tests.support.commissions import create_signed_credit
from zaguan.core.clock import get_today


@pytest.fixture
async def signed_credit(session, client):
    """$2,000,000 at 1%, split 60% to the broker and 40% to "Agencia"."""
    return await create_signed_credit(session, client=client)


@pytest.fixture
async def pending_credit(session, client):
    return await create_signed_credit(session, client=client, rate_pct=None)


@pytest.fixture
async def collected_credit(session, client):
    return await create_signed_credit(session, client=client, commission_collected_at=get_today())
