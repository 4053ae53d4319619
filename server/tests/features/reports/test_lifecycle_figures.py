"""The figures follow a signing through each later change."""

import pytest

from tests import factories
from tests.support.commissions import SPLIT_60_40, set_bank_rate
from zaguan.models.credits import Stage

SIGNING = {"signedAt": "2027-03-15", "signedCents": 2_000_000_00}


async def send_json(api, method, path, body):
    (await api.request(method, path, json=body)).raise_for_status()


async def sign_credit(api, credit_path):
    move = {"fromStage": "formalizacion", "toStage": "firmado"}
    await send_json(api, "POST", f"{credit_path}/stage", move | SIGNING)


async def revert_signing(api, credit_path):
    body = {"fromStage": "firmado", "note": "Error de captura"}
    await send_json(api, "POST", f"{credit_path}/stage/revert", body)


async def get_commission_cents(api, **params):
    """Return the gross, the user's share and the receivable."""
    summary = (await api.get("/reports/summary", params=params)).json()
    return summary["grossCents"], summary["userShareCents"], summary["receivableCents"]


@pytest.fixture
async def credit_path(session, broker_api, client):
    """Mariana signs $2,000,000 at 1% in March, and her share is 60%."""
    await set_bank_rate(session, agency_id=client.agency_id, rate_pct="1")
    credit = await factories.create_credit(session, client=client, stage=Stage.FORMALIZACION)
    path = f"/credits/{credit.id}"
    await send_json(broker_api, "PUT", f"{path}/commission-shares", {"shares": SPLIT_60_40})
    await sign_credit(broker_api, path)
    return path


async def test_correction_moves_the_figures_to_its_month(admin_api, broker_api, credit_path):
    body = {"signedAt": "2027-02-28", "signedCents": 1_000_000_00, "note": "Error de captura"}

    await send_json(admin_api, "PUT", f"{credit_path}/signing", body)

    february = {"startDate": "2027-02-01", "endDate": "2027-02-28"}
    assert await get_commission_cents(broker_api, **february) == (10_000_00, 6_000_00, 10_000_00)
    assert await get_commission_cents(broker_api) == (0, 0, 0)


async def test_reverted_signing_counts_nowhere(admin_api, broker_api, credit_path):
    await revert_signing(admin_api, credit_path)

    assert await get_commission_cents(broker_api) == (0, 0, 0)


async def test_second_signing_counts_once_at_the_new_bank_rate(
    session, agency, admin_api, broker_api, credit_path
):
    await revert_signing(admin_api, credit_path)
    await set_bank_rate(session, agency_id=agency.id, rate_pct="2")

    await sign_credit(broker_api, credit_path)

    assert await get_commission_cents(broker_api) == (40_000_00, 24_000_00, 40_000_00)


async def test_collection_clears_only_the_receivable(admin_api, broker_api, credit_path):
    body = {"collectedAt": "2027-03-31"}

    await send_json(admin_api, "PUT", f"{credit_path}/commission-collection", body)

    assert await get_commission_cents(broker_api) == (20_000_00, 12_000_00, 0)


@pytest.mark.usefixtures("credit_path")
async def test_deactivated_broker_keeps_their_signed_commission(
    admin_api, other_broker_api, broker, other_broker
):
    body = {"successorUserId": str(other_broker.id)}

    await send_json(admin_api, "POST", f"/users/{broker.id}/deactivate", body)

    figures = await get_commission_cents(admin_api, broker=str(broker.id))
    assert figures == (20_000_00, 12_000_00, 20_000_00)
    assert await get_commission_cents(other_broker_api) == (0, 0, 0)
