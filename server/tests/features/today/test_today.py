from datetime import UTC, date, datetime, timedelta

import pytest
import time_machine

from tests import factories
from tests.support.pages import fetch_all_pages
from zaguan.core.clock import get_day_end
from zaguan.models.credits import Stage
from zaguan.models.documents import RequirementStatus
from zaguan.models.offers import BankOffer, OfferStatus

# 21 January at 19:00 in Mexico City, when it is already the 22nd in UTC.
NOW = datetime(2027, 1, 22, 1, 0, tzinfo=UTC)
TODAY = date(2027, 1, 21)


@pytest.fixture(autouse=True)
def fixed_time():
    with time_machine.travel(NOW):
        yield


async def get_section(api, name, **params):
    return (await api.get("/today", params=params)).json()[name]


async def get_count(api, name, **params):
    return (await get_section(api, name, **params))["count"]


@pytest.mark.parametrize(
    ("due_at", "expected_counts"),
    [
        (NOW - timedelta(days=1), (1, 0)),
        (NOW - timedelta(minutes=1), (1, 0)),
        (NOW + timedelta(hours=1), (0, 1)),
        (get_day_end(TODAY), (0, 1)),
        (NOW + timedelta(hours=5), (0, 0)),
    ],
    ids=["yesterday", "earlier today", "later today", "all day", "tomorrow at midnight"],
)
async def test_due_time_decides_the_section(session, broker_api, credit, due_at, expected_counts):
    await factories.create_task(session, credit=credit, due_at=due_at)

    today = (await broker_api.get("/today")).json()

    assert (today["overdueTasks"]["count"], today["todayTasks"]["count"]) == expected_counts


async def test_done_task_is_not_overdue(session, broker_api, credit):
    await factories.create_task(session, credit=credit, due_at=NOW - timedelta(days=1), done_at=NOW)

    assert await get_count(broker_api, "overdueTasks") == 0


@pytest.mark.parametrize(("scope", "expected_count"), [("mine", 0), ("agency", 1)])
async def test_admin_sees_a_brokers_task_in_the_agency_scope(
    session, admin_api, credit, scope, expected_count
):
    await factories.create_task(session, credit=credit, due_at=NOW - timedelta(days=1))

    assert await get_count(admin_api, "overdueTasks", scope=scope) == expected_count


async def test_agency_scope_shows_a_broker_nothing_of_colleagues(session, other_broker_api, credit):
    await factories.create_task(session, credit=credit, due_at=NOW - timedelta(days=1))

    assert await get_count(other_broker_api, "overdueTasks", scope="agency") == 0


async def test_long_section_shows_five_rows_and_a_capped_count(session, broker_api, credit):
    for _ in range(60):
        await factories.create_task(session, credit=credit, due_at=NOW - timedelta(days=1))

    section = await get_section(broker_api, "overdueTasks")

    assert (len(section["items"]), section["count"]) == (5, 51)


async def test_task_section_pages_past_the_count_cap(session, broker_api, credit):
    for _ in range(101):
        await factories.create_task(session, credit=credit, due_at=NOW - timedelta(days=1))

    pages = await fetch_all_pages(broker_api, "/today/tasks", section="overdue")

    assert len({task["id"] for page in pages for task in page}) == 101


async def test_alert_section_is_paged(session, broker_api, client):
    for _ in range(51):
        credit = await factories.create_credit(session, client=client)
        await factories.create_requirement(
            session, credit=credit, status=RequirementStatus.UPLOADED
        )

    pages = await fetch_all_pages(broker_api, "/today/alerts", section="unreviewed_documents")

    assert [len(page) for page in pages] == [50, 1]


async def test_uploads_of_one_credit_make_one_row(session, broker_api, credit):
    for label in ("INE", "CURP", "Predial"):
        await factories.create_requirement(
            session, credit=credit, label=label, status=RequirementStatus.UPLOADED
        )

    items = (await get_section(broker_api, "unreviewedDocuments"))["items"]

    assert [(item["itemLabel"], item["itemCount"]) for item in items] == [("INE", 3)]


@pytest.mark.parametrize(
    ("status", "age_days", "expected_count"),
    [
        (RequirementStatus.MISSING, 8, 1),
        (RequirementStatus.REJECTED, 8, 1),
        (RequirementStatus.MISSING, 6, 0),
        (RequirementStatus.NOT_APPLICABLE, 8, 0),
    ],
)
async def test_document_missing_for_over_seven_days_is_listed(
    session, broker_api, credit, status, age_days, expected_count
):
    requested_at = NOW - timedelta(days=age_days)
    await factories.create_requirement(
        session, credit=credit, status=status, requested_at=requested_at
    )

    assert await get_count(broker_api, "missingDocuments") == expected_count


@pytest.mark.parametrize("stage", [Stage.FIRMADO, Stage.RECHAZADO, Stage.CANCELADO])
async def test_closed_credit_has_no_missing_documents(session, broker_api, client, stage):
    credit = await factories.create_credit(session, client=client, stage=stage)
    await factories.create_requirement(session, credit=credit, requested_at=NOW - timedelta(days=8))

    assert await get_count(broker_api, "missingDocuments") == 0


@pytest.mark.parametrize(("days_left", "expected_count"), [(-1, 1), (7, 1), (8, 0)])
async def test_document_expiry_is_announced_a_week_ahead(
    session, broker_api, credit, days_left, expected_count
):
    await factories.create_requirement(
        session,
        credit=credit,
        status=RequirementStatus.APPROVED,
        expires_on=TODAY + timedelta(days=days_left),
    )

    assert await get_count(broker_api, "expiringDocuments") == expected_count


@pytest.mark.parametrize(
    ("status", "expected_count"), [(RequirementStatus.MISSING, 1), (RequirementStatus.APPROVED, 0)]
)
async def test_expired_link_is_listed_while_documents_are_missing(
    session, broker_api, credit, status, expected_count
):
    await factories.create_requirement(session, credit=credit, status=status)
    await factories.create_portal_link(session, credit=credit, expires_at=NOW - timedelta(hours=1))

    assert await get_count(broker_api, "expiredLinks") == expected_count


@pytest.mark.parametrize(
    ("days_left", "is_chosen", "expected_count"), [(15, True, 1), (16, True, 0), (15, False, 0)]
)
async def test_chosen_offer_expiry_is_announced_15_days_ahead(
    session, broker_api, credit, days_left, is_chosen, expected_count
):
    offer = BankOffer(
        credit_id=credit.id,
        bank_id=credit.bank_id,
        status=OfferStatus.AUTHORIZED,
        authorized_cents=2_600_000_00,
        annual_rate_pct=10,
        expires_on=TODAY + timedelta(days=days_left),
        is_chosen=is_chosen,
    )
    await factories.save_row(session, offer)

    assert await get_count(broker_api, "expiringOffers") == expected_count
