import logging
from dataclasses import replace

import pytest

from zaguan.core.body_limit import MEGABYTE
from zaguan.core.database import create_database_engine, create_session_factory


class FailingMeetingProvider:
    async def create(self, starts_at, duration_min):
        raise RuntimeError(" ".join(["personal", "data"]))


@pytest.fixture
async def failed_response(app, adapters, broker_api, client):
    app.state.adapters = replace(adapters, meeting_provider=FailingMeetingProvider())
    body = {"startsAt": "2099-01-01T12:00:00Z", "durationMin": 30}
    return await broker_api.post(f"/clients/{client.id}/meetings", json=body)


@pytest.fixture
def unreachable_database(app, tmp_path):
    engine = create_database_engine(f"postgresql:///zaguan?host={tmp_path}")
    app.state.session_factory = create_session_factory(engine)


async def test_health_answers_ok(anonymous_api):
    response = await anonymous_api.get("/health")

    assert response.json() == {"status": "ok"}


@pytest.mark.parametrize("path", ["/unknown", "/clients/not-an-identifier"])
async def test_unknown_path_gets_the_spanish_error_body(broker_api, path):
    response = await broker_api.get(path)

    assert response.status_code == 404
    assert response.json() == {"code": "not_found", "message": "No encontramos lo que buscas."}


async def test_malformed_json_gets_a_spanish_message(broker_api):
    response = await broker_api.post(
        "/clients", content="{", headers={"Content-Type": "application/json"}
    )

    assert response.json()["message"] == "No pudimos leer los datos enviados."


async def test_json_body_over_the_limit_is_rejected(broker_api):
    response = await broker_api.post("/clients", json={"fullName": "a" * MEGABYTE})

    assert response.status_code == 413
    assert response.json()["message"] == "Los datos enviados pasan del límite de 1 MB."


async def test_multipart_content_type_does_not_raise_the_json_limit(anonymous_api):
    response = await anonymous_api.post("/auth/login", files={"file": b" " * MEGABYTE})

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")


async def test_chunked_body_is_rejected_once_it_passes_the_limit(broker_api):
    async def generate_endless_body():
        while True:
            yield b" " * 65_536

    response = await broker_api.post("/clients", content=generate_endless_body())

    assert response.status_code == 413


@pytest.mark.usefixtures("unreachable_database")
@pytest.mark.parametrize("path", ["/portal/token", "/meet/token"])
async def test_browser_gets_a_page_while_the_database_is_unreachable(anonymous_api, path):
    response = await anonymous_api.get(path, headers={"Accept": "text/html,*/*"})

    assert response.status_code == 503
    assert "No pudimos abrir la página por ahora</h1>" in response.text


@pytest.mark.usefixtures("unreachable_database")
async def test_unreachable_database_is_a_retryable_error(anonymous_api):
    response = await anonymous_api.get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


async def test_unhandled_error_gets_a_spanish_500(failed_response):
    assert failed_response.status_code == 500
    assert failed_response.json()["message"] == "Algo salió mal. Intenta de nuevo en un momento."


async def test_unhandled_error_is_logged_without_its_message(failed_response, caplog):
    log_text = "".join(record.getMessage() for record in caplog.get_records("setup"))

    assert "RuntimeError" in log_text
    assert "personal data" not in log_text


@pytest.mark.parametrize(
    ("path", "template"),
    [("/portal/secret", "/portal/{token}"), ("/clients?q=secret", "/clients")],
)
async def test_log_names_the_route_template_only(broker_api, caplog, path, template):
    with caplog.at_level(logging.INFO, logger="zaguan"):
        await broker_api.get(path)

    assert f"GET {template} " in caplog.text
    assert "secret" not in caplog.text


async def test_each_reply_has_its_own_request_id(anonymous_api):
    responses = [await anonymous_api.get("/health") for _ in range(2)]

    assert len({response.headers["X-Request-Id"] for response in responses}) == 2
