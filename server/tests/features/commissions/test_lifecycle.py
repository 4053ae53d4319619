import pytest

from tests import factories
from tests.support.commissions import (
    SPLIT_60_40,
    build_broker_share,
    build_label_share,
    build_user_share,
    create_signed_credit,
    list_event_summaries,
    set_bank_rate,
)
from zaguan.core.clock import get_today
from zaguan.models.credits import Stage


@pytest.fixture
async def credit_to_sign(session, client):
    await set_bank_rate(session, agency_id=client.agency_id, rate_pct="1.15")
    return await factories.create_credit(session, client=client, stage=Stage.FORMALIZACION)


async def sign_credit(api, credit, signed_cents):
    body = {"fromStage": "formalizacion", "toStage": "firmado", "signedAt": str(get_today())}
    response = await api.post(
        f"/credits/{credit.id}/stage", json=body | {"signedCents": signed_cents}
    )
    response.raise_for_status()


async def deactivate_user(api, user, *, successor):
    body = {"successorUserId": str(successor.id)}
    (await api.post(f"/users/{user.id}/deactivate", json=body)).raise_for_status()


async def get_commission(api, credit_id):
    return (await api.get(f"/credits/{credit_id}")).json()["commission"]


async def list_participant_names(api, credit_id):
    return [share["participantName"] for share in (await get_commission(api, credit_id))["shares"]]


async def test_new_credit_copies_the_default_split(session, admin_api, broker_api, client):
    await admin_api.put("/default-commission-shares", json={"shares": SPLIT_60_40})
    bank = await factories.get_bank(session, agency_id=client.agency_id)
    body = {
        "clientId": str(client.id),
        "bankId": str(bank.id),
        "product": "adquisicion",
        "requestedCents": 2_600_000_00,
        "propertyValueCents": 3_000_000_00,
        "termYears": 20,
    }

    credit_id = (await broker_api.post("/credits", json=body)).json()["id"]

    assert await list_participant_names(broker_api, credit_id) == ["Mariana Solís", "Agencia"]


async def test_signing_splits_the_gross_to_the_centavo(broker_api, credit_to_sign):
    shares = [
        build_broker_share("33.33"),
        build_label_share("Agencia", "33.33"),
        build_label_share("Inmobiliaria", "33.34"),
    ]
    await broker_api.put(f"/credits/{credit_to_sign.id}/commission-shares", json={"shares": shares})

    await sign_credit(broker_api, credit_to_sign, 1_234_567_89)

    commission = await get_commission(broker_api, credit_to_sign.id)
    share_cents = [share["amountCents"] for share in commission["shares"]]
    assert (commission["grossCents"], share_cents) == (14_197_53, [4_732_05, 4_732_03, 4_733_45])


async def test_bank_rate_change_leaves_a_signed_commission(session, broker_api, credit_to_sign):
    await sign_credit(broker_api, credit_to_sign, 2_000_000_00)

    await set_bank_rate(session, agency_id=credit_to_sign.agency_id, rate_pct="2")

    assert (await get_commission(broker_api, credit_to_sign.id))["grossCents"] == 23_000_00


async def test_bank_rate_does_not_settle_a_pending_commission(session, broker_api, pending_credit):
    await set_bank_rate(session, agency_id=pending_credit.agency_id, rate_pct="2")

    assert (await get_commission(broker_api, pending_credit.id))["grossCents"] is None


async def test_default_split_change_leaves_existing_credits(admin_api, credit):
    await admin_api.put("/default-commission-shares", json={"shares": SPLIT_60_40})

    assert await list_participant_names(admin_api, credit.id) == ["Mariana Solís"]


async def test_hand_over_moves_default_shares(admin_api, admin, other_broker):
    shares = [build_user_share(other_broker, 100)]
    await admin_api.put("/default-commission-shares", json={"shares": shares})

    await deactivate_user(admin_api, other_broker, successor=admin)

    default_split = (await admin_api.get("/default-commission-shares")).json()
    assert default_split["shares"][0]["userId"] == str(admin.id)


async def test_hand_over_moves_unsigned_shares(admin_api, admin, other_broker, credit):
    shares = [build_user_share(other_broker, 100)]
    await admin_api.put(f"/credits/{credit.id}/commission-shares", json={"shares": shares})

    await deactivate_user(admin_api, other_broker, successor=admin)

    assert await list_participant_names(admin_api, credit.id) == ["Laura Méndez"]


async def test_hand_over_goes_into_the_history(session, admin_api, admin, other_broker, credit):
    shares = [build_user_share(other_broker, 100)]
    await admin_api.put(f"/credits/{credit.id}/commission-shares", json={"shares": shares})

    await deactivate_user(admin_api, other_broker, successor=admin)

    summaries = await list_event_summaries(session, credit=credit)
    assert summaries[-1] == "La parte de Diego Herrera en el reparto pasó a Laura Méndez"


async def test_hand_over_leaves_signed_shares(session, admin_api, admin, other_broker, client):
    shares = [build_user_share(other_broker, 100)]
    credit = await create_signed_credit(session, client=client, shares=shares)

    await deactivate_user(admin_api, other_broker, successor=admin)

    assert await list_participant_names(admin_api, credit.id) == ["Diego Herrera"]
