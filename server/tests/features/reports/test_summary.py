from datetime import date

import pytest

from tests import factories
from tests.support.commissions import build_user_share, create_signed_credit
from zaguan.core.clock import get_now

BROKER_FIGURES = {
    "signedCents": 3_734_567_89,
    "signedCount": 3,
    "grossCents": 34_197_53,
    "userShareCents": 51_464_08,
    "receivableCents": 14_197_53,
    "pendingRateCount": 1,
}


async def get_summary(api, **params):
    return (await api.get("/reports/summary", params=params)).json()


async def get_figures(api, **params):
    summary = await get_summary(api, **params)
    return {name: summary[name] for name in BROKER_FIGURES}


@pytest.mark.usefixtures("march_signings")
async def test_broker_gets_their_own_figures_for_the_current_month(broker_api):
    assert await get_figures(broker_api) == BROKER_FIGURES


@pytest.mark.usefixtures("march_signings")
async def test_admin_gets_the_agency_figures_and_their_own_share(admin_api):
    assert await get_figures(admin_api) == {
        "signedCents": 33_734_567_89,
        "signedCount": 4,
        "grossCents": 334_197_53,
        "userShareCents": 4_733_45,
        "receivableCents": 314_197_53,
        "pendingRateCount": 1,
    }


@pytest.mark.usefixtures("march_signings")
async def test_broker_filter_gives_the_admin_what_the_broker_sees(admin_api, broker):
    assert await get_figures(admin_api, broker=str(broker.id)) == BROKER_FIGURES


@pytest.mark.usefixtures("march_signings")
async def test_period_includes_both_of_its_ends(broker_api):
    summary = await get_summary(broker_api, startDate="2027-02-28", endDate="2027-03-01")

    assert summary["signedCount"] == 2


async def test_agency_without_signings_has_figures_of_zero(admin_api):
    assert set((await get_figures(admin_api)).values()) == {0}


async def test_pending_rate_on_a_colleagues_credit_is_reported(
    session, other_broker_api, other_broker, client
):
    shares = [build_user_share(other_broker, 100)]
    await create_signed_credit(session, client=client, rate_pct=None, shares=shares)

    assert (await get_summary(other_broker_api))["pendingRateCount"] == 1


async def test_signed_credit_stays_with_its_broker_after_reassignment(
    session, broker_api, other_broker_api, broker, other_broker
):
    client = await factories.create_client(session, owner=other_broker)
    await create_signed_credit(session, client=client, broker_user_id=broker.id)

    assert (await get_summary(broker_api))["signedCount"] == 1
    assert (await get_summary(other_broker_api))["signedCount"] == 0


async def test_archived_client_still_counts(session, broker_api, broker):
    client = await factories.create_client(session, owner=broker, archived_at=get_now())
    await create_signed_credit(session, client=client)

    assert (await get_summary(broker_api))["signedCount"] == 1


@pytest.mark.usefixtures("march_signings")
async def test_chart_has_twelve_months_including_the_empty_ones(broker_api):
    months = (await get_summary(broker_api))["months"]

    assert (months[0]["month"], months[-1]["month"]) == ("2026-04", "2027-03")
    assert [month["signedCents"] for month in months] == [*[0] * 10, 2_000_000_00, 3_734_567_89]


async def test_chart_follows_a_period_older_than_twelve_months(session, broker_api, client):
    await create_signed_credit(session, client=client, signed_at=date(2024, 2, 29))

    summary = await get_summary(broker_api, startDate="2024-01-01", endDate="2024-02-10")

    expected_month = {"month": "2024-02", "signedCents": 2_000_000_00, "signedCount": 1}
    assert summary["months"][-1] == expected_month


@pytest.mark.parametrize(
    ("end_date", "expected_last_month"), [("2026-12-31", "2026-12"), ("2027-12-31", "2027-03")]
)
async def test_chart_ends_with_a_long_period_but_never_in_the_future(
    broker_api, end_date, expected_last_month
):
    summary = await get_summary(broker_api, startDate="2026-01-01", endDate=end_date)

    assert summary["months"][-1]["month"] == expected_last_month


async def test_reversed_period_is_rejected(broker_api):
    error = await get_summary(broker_api, startDate="2027-03-02", endDate="2027-03-01")

    assert error["message"] == "La fecha final no puede ser anterior a la inicial."


@pytest.mark.parametrize("end_date", ["2027-02-30", "9999-12-31"])
async def test_impossible_date_is_rejected(broker_api, end_date):
    response = await broker_api.get("/reports/summary", params={"endDate": end_date})

    assert response.status_code == 422


@pytest.mark.parametrize("path", ["summary", "credits", "export.csv"])
async def test_broker_cannot_filter_by_a_colleague(broker_api, other_broker, path):
    response = await broker_api.get(f"/reports/{path}", params={"broker": str(other_broker.id)})

    assert response.status_code == 403


@pytest.mark.parametrize("path", ["summary", "credits", "export.csv"])
async def test_broker_of_another_agency_is_not_found(other_agency_api, broker, path):
    response = await other_agency_api.get(f"/reports/{path}", params={"broker": str(broker.id)})

    assert response.status_code == 404
