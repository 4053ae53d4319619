import pytest

from tests import factories
from tests.support.commissions import create_signed_credit
from zaguan.access.current_user import CurrentUser
from zaguan.core.clock import get_now
from zaguan.features.reports.goals import get_goal_progress
from zaguan.models.credits import Stage
from zaguan.models.users import MonthlyGoal


async def set_goal(session, user, goal_cents, month="2027-03"):
    goal = MonthlyGoal(user_id=user.id, month=month, goal_cents=goal_cents)
    await factories.save_row(session, goal)


async def get_progress(session, user, *, whole_agency=False):
    current_user = CurrentUser(user.id, user.agency_id, user.name, user.role, user.id)
    return await get_goal_progress(session, user=current_user, whole_agency=whole_agency)


async def get_broker_totals(api, **params):
    team = (await api.get("/reports/summary", params=params)).json()["team"]
    return {broker["name"]: broker for broker in team["brokers"]}


async def list_portfolio_cells(api):
    cells = (await api.get("/reports/portfolio")).json()["cells"]
    return [
        (cell["bankName"], cell["stage"], cell["creditCount"], cell["requestedCents"])
        for cell in cells
    ]


@pytest.mark.parametrize(("goal_cents", "expected_pct"), [(2_000_000_01, 99), (800_000_00, 250)])
async def test_progress_rounds_down_and_may_pass_100(
    session, broker, client, goal_cents, expected_pct
):
    await create_signed_credit(session, client=client)
    await set_goal(session, broker, goal_cents)

    assert (await get_progress(session, broker)).progress_pct == expected_pct


async def test_goal_of_another_month_gives_no_progress(session, broker):
    await set_goal(session, broker, 5_000_000_00, month="2027-04")

    assert (await get_progress(session, broker)).progress_pct is None


async def test_agency_goal_sums_the_goals_of_its_users(
    session, admin, broker, other_broker, other_agency_admin
):
    for user in (broker, other_broker, other_agency_admin):
        await set_goal(session, user, 5_000_000_00)

    assert (await get_progress(session, admin, whole_agency=True)).goal_cents == 10_000_000_00


@pytest.mark.usefixtures("march_signings")
async def test_broker_never_gets_the_agency_progress(session, broker):
    assert (await get_progress(session, broker, whole_agency=True)).signed_cents == 3_734_567_89


@pytest.mark.usefixtures("march_signings")
async def test_broker_is_compared_with_the_goals_of_the_periods_months(session, admin_api, broker):
    for month in ("2027-01", "2027-02", "2027-03"):
        await set_goal(session, broker, 5_000_000_00, month)

    totals = await get_broker_totals(admin_api, startDate="2027-02-01", endDate="2027-03-31")

    assert totals["Mariana Solís"]["progressPct"] == 57


async def test_period_that_cuts_a_month_has_no_goal(session, admin_api, broker):
    await set_goal(session, broker, 5_000_000_00)

    totals = await get_broker_totals(admin_api, startDate="2027-03-01", endDate="2027-03-15")

    assert totals["Mariana Solís"]["goalCents"] is None


async def test_deactivated_user_is_listed_only_with_signings(session, admin_api, agency, client):
    await factories.create_user(session, agency=agency, name="Sin Firmas", active=False)
    signer = await factories.create_user(session, agency=agency, name="Con Firmas", active=False)
    await create_signed_credit(session, client=client, broker_user_id=signer.id)

    assert list(await get_broker_totals(admin_api)) == [
        "Con Firmas",
        "Laura Méndez",
        "Mariana Solís",
    ]


@pytest.mark.usefixtures("march_signings")
async def test_participant_total_flags_the_pending_rates_that_it_leaves_out(admin_api):
    participants = (await admin_api.get("/reports/summary")).json()["team"]["participants"]

    assert [(item["shareCents"], item["hasPendingRate"]) for item in participants] == [
        (240_000_00, False),
        (51_464_08, True),
        (38_000_00, True),
        (4_733_45, False),
    ]


async def test_broker_gets_no_team_totals(broker_api):
    assert (await broker_api.get("/reports/summary")).json()["team"] is None


@pytest.mark.usefixtures("admin")
async def test_broker_gets_no_colleagues_to_filter_by(broker_api):
    assert (await broker_api.get("/reports/portfolio")).json()["brokers"] == []


async def test_admins_portfolio_has_a_cell_for_each_broker(session, admin_api, admin, credit):
    admin_client = await factories.create_client(session, owner=admin)
    await factories.create_credit(session, client=admin_client)

    cells = (await admin_api.get("/reports/portfolio")).json()["cells"]

    assert {cell["brokerUserId"] for cell in cells} == {str(admin.id), str(credit.broker_user_id)}


async def test_portfolio_groups_by_stage_and_bank(session, broker_api, client):
    bbva = await factories.get_bank(session, agency_id=client.agency_id, name="BBVA")
    for columns in ({}, {}, {"stage": Stage.AVALUO}, {"bank_id": bbva.id}):
        await factories.create_credit(session, client=client, **columns)

    assert sorted(await list_portfolio_cells(broker_api)) == [
        ("BBVA", "prospecto", 1, 2_600_000_00),
        ("Banorte", "avaluo", 1, 2_600_000_00),
        ("Banorte", "prospecto", 2, 5_200_000_00),
    ]


@pytest.mark.parametrize("stage", [Stage.FIRMADO, Stage.RECHAZADO, Stage.CANCELADO])
async def test_portfolio_leaves_out_closed_credits(session, broker_api, client, stage):
    await factories.create_credit(session, client=client, stage=stage)

    assert await list_portfolio_cells(broker_api) == []


async def test_portfolio_leaves_out_deleted_credits(session, broker_api, client):
    await factories.create_credit(session, client=client, deleted_at=get_now())

    assert await list_portfolio_cells(broker_api) == []


@pytest.mark.usefixtures("credit")
async def test_portfolio_leaves_out_the_credits_of_others(other_broker_api, other_agency_api):
    assert await list_portfolio_cells(other_broker_api) == []
    assert await list_portfolio_cells(other_agency_api) == []
