from datetime import UTC, date, datetime

import pytest
import time_machine

from tests import factories
from tests.support.commissions import (
    build_broker_share,
    build_label_share,
    build_user_share,
    create_signed_credit,
)


@pytest.fixture(autouse=True)
def last_evening_of_march():
    """31 March at 19:30 in Mexico City, when it is already April in UTC."""
    with time_machine.travel(datetime(2027, 4, 1, 1, 30, tzinfo=UTC)):
        yield


@pytest.fixture
async def march_signings(session, admin, broker, other_broker, other_agency_admin, client):
    """
    Broker   Signed         Gross       Split
    Mariana  $2,000,000     $20,000     Mariana $12,000, Agencia $8,000; collected
    Mariana  $1,234,567.89  $14,197.53  Mariana $4,732.05 + $4,732.03, Laura $4,733.45
    Mariana  $500,000       pending
    Diego    $30,000,000    $300,000    Diego $240,000, Mariana $30,000, agencia $30,000

    Signings of February, and of another agency, must count nowhere.
    """
    await create_signed_credit(
        session, client=client, signed_at=date(2027, 3, 1), commission_collected_at=date(2027, 3, 9)
    )
    await create_signed_credit(
        session,
        client=client,
        signed_at=date(2027, 3, 31),
        signed_cents=1_234_567_89,
        rate_pct="1.15",
        shares=[
            build_broker_share("33.33"),
            build_user_share(broker, "33.33"),
            build_user_share(admin, "33.34"),
        ],
    )
    await create_signed_credit(
        session, client=client, signed_at=date(2027, 3, 20), signed_cents=500_000_00, rate_pct=None
    )
    await create_signed_credit(
        session,
        client=await factories.create_client(session, owner=other_broker, full_name="Íñigo Peña"),
        signed_at=date(2027, 3, 15),
        signed_cents=30_000_000_00,
        shares=[
            build_broker_share(80),
            build_user_share(broker, 10),
            build_label_share("agencia", 10),
        ],
    )
    await create_signed_credit(session, client=client, signed_at=date(2027, 2, 28))
    await create_signed_credit(
        session, client=await factories.create_client(session, owner=other_agency_admin)
    )
