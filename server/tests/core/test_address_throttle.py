import asyncio
from datetime import timedelta

import pytest
from httpx2 import ASGITransport, AsyncClient
from sqlalchemy import event

from tests.support.accounts import post_login
from zaguan.core.address_throttle import get_subscriber_network
from zaguan.core.clock import get_now
from zaguan.features.auth.dependencies import AUTH_REQUESTS_PER_MINUTE


def post_empty_reset(api):
    return api.post("/auth/reset", json={})


@pytest.fixture
async def throttled_api(anonymous_api, time_machine):
    time_machine.move_to(get_now(), tick=False)
    for _ in range(AUTH_REQUESTS_PER_MINUTE):
        assert (await post_empty_reset(anonymous_api)).status_code == 422
    return anonymous_api


async def test_address_past_its_limit_is_refused(throttled_api):
    response = await post_login(throttled_api)

    assert response.status_code == 429
    assert response.json()["message"] == (
        "Recibimos demasiadas solicitudes. Intenta de nuevo en 1 minuto."
    )


async def test_throttled_browser_gets_a_page(throttled_api):
    response = await throttled_api.post("/auth/reset", json={}, headers={"Accept": "text/html"})

    assert response.status_code == 429
    assert "No pudimos abrir la página por ahora</h1>" in response.text


async def test_limit_ends_after_a_minute(throttled_api, time_machine):
    time_machine.shift(timedelta(minutes=1))

    assert (await post_login(throttled_api)).status_code == 401


@pytest.mark.usefixtures("throttled_api")
async def test_another_address_is_not_throttled(app, settings):
    transport = ASGITransport(app, client=("127.0.0.2", 1))

    response = await post_login(AsyncClient(transport=transport, base_url=settings.public_url))

    assert response.status_code == 401


@pytest.mark.usefixtures("throttled_api")
async def test_signed_in_user_at_the_same_address_is_not_throttled(broker_api):
    assert (await broker_api.get("/me")).status_code == 200


@pytest.mark.commits
async def test_flood_holds_one_database_connection(throttled_api, engine):
    checked_out_counts = []

    def record_checkout(*_):
        checked_out_counts.append(engine.pool.checkedout())

    event.listen(engine.sync_engine, "checkout", record_checkout)
    await asyncio.gather(*(post_login(throttled_api) for _ in range(30)))
    event.remove(engine.sync_engine, "checkout", record_checkout)

    assert max(checked_out_counts) == 1


@pytest.mark.parametrize(
    ("host", "expected_network"),
    [
        ("192.0.2.7", "192.0.2.7"),
        ("::ffff:192.0.2.7", "192.0.2.7"),
        ("2001:db8:0:1:aaaa::1", "2001:db8:0:1::/64"),
        ("::1", "::/64"),
        ("", ""),
    ],
)
def test_subscriber_network(host, expected_network):
    assert get_subscriber_network(host) == expected_network
