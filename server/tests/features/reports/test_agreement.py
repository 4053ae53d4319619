"""Every view of the same signings gives the same figures."""

import csv
import io
from decimal import Decimal

import pytest

from tests.support.commissions import create_signed_credit

pytestmark = pytest.mark.usefixtures("march_signings")


@pytest.fixture(params=["admin", "broker", "other broker"])
def api(request, admin_api, broker_api, other_broker_api):
    return {"admin": admin_api, "broker": broker_api, "other broker": other_broker_api}[
        request.param
    ]


async def get_json(api, path, **params):
    return (await api.get(path, params=params)).raise_for_status().json()


def sum_amounts(page):
    return sum(item["amountCents"] or 0 for item in page["items"])


async def test_each_list_adds_up_to_its_figure(api):
    summary = await get_json(api, "/reports/summary")

    for figure, field_name in [
        ("signed", "signedCents"),
        ("gross", "grossCents"),
        ("share", "userShareCents"),
        ("receivable", "receivableCents"),
    ]:
        page = await get_json(api, "/reports/credits", figure=figure)
        assert sum_amounts(page) == page["total"]["amountCents"] == summary[field_name], figure


async def test_each_list_has_as_many_rows_as_its_count(api):
    summary = await get_json(api, "/reports/summary")

    for figure, field_name in [("signed", "signedCount"), ("pending_rate", "pendingRateCount")]:
        page = await get_json(api, "/reports/credits", figure=figure)
        assert len(page["items"]) == page["total"]["creditCount"] == summary[field_name], figure


async def test_each_csv_column_adds_up_to_its_figure(api):
    summary = await get_json(api, "/reports/summary")
    user_name = (await get_json(api, "/me"))["name"]

    content = (await api.get("/reports/export.csv")).content

    rows = list(csv.DictReader(io.StringIO(content.decode("utf-8-sig"))))
    for column_name, field_name in [
        ("Monto firmado", "signedCents"),
        ("Comisión bruta", "grossCents"),
        (f"Parte de {user_name}", "userShareCents"),
        ("Por cobrar", "receivableCents"),
    ]:
        total_pesos = sum(Decimal(row[column_name] or 0) for row in rows)
        assert total_pesos * 100 == summary[field_name], column_name


async def test_goal_card_shows_the_signed_amount_of_the_summary(broker_api):
    today = await get_json(broker_api, "/today")
    summary = await get_json(broker_api, "/reports/summary")

    assert today["goal"]["signedCents"] == summary["signedCents"] == 3_734_567_89


async def test_brokers_add_up_to_the_signed_amount(admin_api):
    summary = await get_json(admin_api, "/reports/summary")
    brokers = summary["team"]["brokers"]

    assert sum(broker["signedCents"] for broker in brokers) == summary["signedCents"]


async def test_participants_add_up_to_the_gross_and_the_receivable(admin_api):
    summary = await get_json(admin_api, "/reports/summary")
    participants = summary["team"]["participants"]

    assert sum(item["shareCents"] for item in participants) == summary["grossCents"]
    assert sum(item["receivableCents"] for item in participants) == summary["receivableCents"]


async def test_each_participants_list_adds_up_to_their_total(admin_api):
    participants = (await get_json(admin_api, "/reports/summary"))["team"]["participants"]

    assert len(participants) == 4
    for item in participants:
        params = {"broker": item["userId"]} if item["userId"] else {"partyLabel": item["name"]}
        page = await get_json(admin_api, "/reports/credits", figure="share", **params)
        assert sum_amounts(page) == item["shareCents"], item["name"]


@pytest.mark.parametrize(
    ("path", "expected_count"),
    [
        ("summary", 5),
        ("credits", 3),
        ("credits?figure=share", 3),
        ("portfolio", 3),
        ("export.csv", 2),
    ],
)
async def test_statement_count_is_constant(
    session, admin_api, client, record_statements, path, expected_count
):
    async def count_statements():
        with record_statements() as statements:
            (await admin_api.get(f"/reports/{path}")).raise_for_status()
        return len(statements)

    initial_count = await count_statements()
    for _ in range(5):
        await create_signed_credit(session, client=client)

    assert await count_statements() == initial_count == expected_count
