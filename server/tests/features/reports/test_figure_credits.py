import pytest

from tests.support.commissions import create_signed_credit


async def get_page(api, **params):
    return (await api.get("/reports/credits", params=params)).json()


@pytest.mark.usefixtures("march_signings")
async def test_credits_are_listed_newest_first(broker_api):
    items = (await get_page(broker_api))["items"]

    assert [item["signedAt"] for item in items] == ["2027-03-31", "2027-03-20", "2027-03-01"]


@pytest.mark.usefixtures("march_signings")
async def test_colleagues_credit_has_no_client_and_no_link(broker_api):
    items = (await get_page(broker_api, figure="share"))["items"]

    assert items[2] == {
        "creditId": None,
        "clientName": None,
        "bankName": "Banorte",
        "brokerName": "Diego Herrera",
        "signedAt": "2027-03-15",
        "isCollected": False,
        "amountCents": 30_000_00,
    }


async def test_visible_credit_links_to_its_detail(session, broker_api, client):
    credit = await create_signed_credit(session, client=client)

    [item] = (await get_page(broker_api))["items"]

    assert (item["creditId"], item["clientName"]) == (str(credit.id), "Ángela Núñez Ríos")


@pytest.mark.parametrize("figure", ["gross", "share", "receivable"])
async def test_pending_rate_is_listed_without_an_amount(session, broker_api, client, figure):
    await create_signed_credit(session, client=client, rate_pct=None)

    [item] = (await get_page(broker_api, figure=figure))["items"]

    assert item["amountCents"] is None


@pytest.mark.usefixtures("march_signings")
@pytest.mark.parametrize(("figure", "expected_count"), [("signed", 0), ("gross", 1), ("share", 1)])
async def test_total_counts_the_pending_rates_that_it_leaves_out(
    broker_api, figure, expected_count
):
    page = await get_page(broker_api, figure=figure)

    assert page["total"]["pendingRateCount"] == expected_count


@pytest.mark.parametrize("figure", ["signed", "share"])
async def test_pages_of_one_signing_date_skip_and_repeat_nothing(
    session, broker_api, client, figure
):
    signed_credits = [await create_signed_credit(session, client=client) for _ in range(52)]

    first_page = await get_page(broker_api, figure=figure)
    last_page = await get_page(broker_api, figure=figure, cursor=first_page["nextCursor"])

    listed_ids = [item["creditId"] for item in first_page["items"] + last_page["items"]]
    assert listed_ids == [str(credit.id) for credit in reversed(signed_credits)]


async def test_broker_cannot_list_the_shares_of_a_label(broker_api):
    error = await get_page(broker_api, figure="share", partyLabel="Agencia")

    assert error["code"] == "admin_required"


async def test_malformed_cursor_is_rejected(broker_api):
    assert (await get_page(broker_api, cursor="página"))["code"] == "invalid_cursor"
