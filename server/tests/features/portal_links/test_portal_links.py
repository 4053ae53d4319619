import asyncio
from datetime import datetime, timedelta
from hashlib import sha256

import pytest
import time_machine
from sqlalchemy import select

from tests import factories
from tests.support.portal import INVALID_LINK_MESSAGE, create_portal_url
from zaguan.core.clock import get_now
from zaguan.features.portal_links.service import get_portal_link_status
from zaguan.models.credits import Stage
from zaguan.models.history import CreditEvent
from zaguan.models.portal_links import PortalLink


async def test_url_holds_a_token_of_32_bytes(broker_api, credit):
    base_url, _, token = (await create_portal_url(broker_api, credit)).rpartition("/")

    assert base_url == "https://zaguan.test/portal"
    assert len(bytes.fromhex(token)) == 32


async def test_only_the_hash_of_the_token_is_stored(broker_api, credit, session):
    token = (await create_portal_url(broker_api, credit)).rpartition("/")[2]

    assert await session.scalar(select(PortalLink.token_hash)) == sha256(token.encode()).hexdigest()


async def test_link_lasts_30_days(broker_api, credit):
    now = get_now().replace(microsecond=0)
    with time_machine.travel(now, tick=False):
        response = await broker_api.post(f"/credits/{credit.id}/portal-link")

    assert datetime.fromisoformat(response.json()["expiresAt"]) == now + timedelta(days=30)


async def test_new_link_invalidates_the_previous_one(broker_api, anonymous_api, credit):
    previous_url = await create_portal_url(broker_api, credit)
    new_url = await create_portal_url(broker_api, credit)

    previous_page = await anonymous_api.get(previous_url)

    assert previous_page.status_code == 410
    assert INVALID_LINK_MESSAGE in previous_page.text
    assert (await anonymous_api.get(new_url)).status_code == 200


async def test_new_link_keeps_the_links_of_other_credits(
    broker_api, anonymous_api, session, client, credit
):
    other_credit = await factories.create_credit(session, client=client)
    other_url = await create_portal_url(broker_api, other_credit)

    await create_portal_url(broker_api, credit)

    assert (await anonymous_api.get(other_url)).status_code == 200


@pytest.mark.commits
async def test_concurrent_generations_leave_one_valid_link(broker_api, anonymous_api, credit):
    urls = await asyncio.gather(*(create_portal_url(broker_api, credit) for _ in range(5)))

    status_codes = [(await anonymous_api.get(url)).status_code for url in urls]

    assert sorted(status_codes) == [200, 410, 410, 410, 410]


async def test_revoked_link_stops_working(broker_api, anonymous_api, credit):
    url = await create_portal_url(broker_api, credit)

    await broker_api.delete(f"/credits/{credit.id}/portal-link")

    assert (await anonymous_api.get(url)).status_code == 410


async def test_history_records_each_change_once(broker_api, credit, session):
    await create_portal_url(broker_api, credit)
    await create_portal_url(broker_api, credit)
    await broker_api.delete(f"/credits/{credit.id}/portal-link")
    await broker_api.delete(f"/credits/{credit.id}/portal-link")

    summaries = await session.scalars(select(CreditEvent.summary).order_by(CreditEvent.id))

    assert summaries.all() == [
        "Liga del cliente generada",
        "Liga del cliente reemplazada",
        "Liga del cliente revocada",
    ]


@pytest.mark.parametrize("stage", [Stage.FIRMADO, Stage.CANCELADO])
async def test_closed_credit_takes_no_link(broker_api, session, client, stage):
    credit = await factories.create_credit(session, client=client, stage=stage)

    assert (await broker_api.post(f"/credits/{credit.id}/portal-link")).status_code == 409


@pytest.mark.parametrize("method", ["POST", "DELETE"])
async def test_link_of_another_brokers_credit_is_not_found(other_broker_api, credit, method):
    response = await other_broker_api.request(method, f"/credits/{credit.id}/portal-link")

    assert response.status_code == 404


async def test_status_reports_an_expired_link(session, credit):
    await factories.create_portal_link(session, credit=credit, expires_at=get_now())

    assert (await get_portal_link_status(session, credit_id=credit.id)).is_expired


async def test_status_omits_a_revoked_link(session, credit):
    await factories.create_portal_link(session, credit=credit, revoked=True)

    assert await get_portal_link_status(session, credit_id=credit.id) is None
