import re
from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import select

from tests import factories
from tests.support.documents import add_file, reject_files
from tests.support.portal import INVALID_LINK_MESSAGE, create_portal_url, upload_file
from zaguan.core.clock import get_now
from zaguan.features.portal.router import REQUESTS_PER_MINUTE
from zaguan.models.credits import OPEN_STAGES, Stage
from zaguan.models.documents import DocumentFile, DocumentGroup, RequirementStatus
from zaguan.models.portal_links import PortalLink


@pytest.fixture
def fetch_page(anonymous_api, portal_url):
    async def fetch(subpath=""):
        return (await anonymous_api.get(portal_url + subpath)).raise_for_status().text

    return fetch


async def test_page_greets_the_client_by_first_name(fetch_page):
    assert "Hola, Ángela<" in await fetch_page()


@pytest.mark.parametrize(("step_number", "stage"), list(enumerate(OPEN_STAGES, start=1)))
async def test_page_numbers_each_open_stage(fetch_page, session, credit, stage, step_number):
    credit.stage = stage
    await session.commit()

    assert f"paso {step_number} de 7" in await fetch_page()


async def test_rejected_credit_is_worded_neutrally(fetch_page, session, credit):
    credit.stage = Stage.RECHAZADO
    await session.commit()

    page = await fetch_page()

    assert "Tu asesor está revisando otras opciones" in page
    assert "rechaz" not in page.lower()


async def test_rejected_item_comes_first_with_its_reason(fetch_page, session, credit, requirement):
    await factories.create_requirement(
        session,
        credit=credit,
        label="Predial",
        position=5,
        status=RequirementStatus.REJECTED,
        reject_reason="Tiene más de 3 meses",
    )

    page = await fetch_page()

    assert "Te faltan 2 documentos" in page
    assert page.index("Tiene más de 3 meses") < page.index("INE")


@pytest.mark.parametrize("is_incomplete", [True, False])
async def test_rejected_item_asks_only_for_the_rest_when_its_files_are_kept(
    fetch_page, broker_api, requirement, is_incomplete
):
    file = await add_file(broker_api, requirement)
    await reject_files(broker_api, requirement, [file], isIncomplete=is_incomplete)

    page = await fetch_page()

    assert ("Ya tenemos 1 archivo. Sube solo lo que falta." in page) is is_incomplete


async def test_item_that_does_not_apply_is_hidden(fetch_page, session, credit):
    await factories.create_requirement(
        session, credit=credit, label="Predial", status=RequirementStatus.NOT_APPLICABLE
    )

    assert "Predial" not in await fetch_page()


async def test_co_borrower_item_says_whose_it_is(fetch_page, session, credit):
    await factories.create_requirement(session, credit=credit, group=DocumentGroup.CO_BORROWER)

    assert "INE (coacreditado)" in await fetch_page()


async def test_page_says_when_nothing_is_missing(fetch_page, session, credit):
    await factories.create_requirement(session, credit=credit, status=RequirementStatus.APPROVED)

    assert "No te falta ningún documento" in await fetch_page()


async def test_page_links_to_the_brokers_whatsapp(fetch_page, session, broker):
    broker.phone = "5555500199"
    await session.commit()

    assert 'href="https://wa.me/525555500199"' in await fetch_page()


async def test_user_text_is_escaped(fetch_page, session, credit):
    await factories.create_requirement(session, credit=credit, label='<b>Ana</b> & "Luis"')

    page = await fetch_page()

    assert "&lt;b&gt;Ana&lt;/b&gt; &amp; &#34;Luis&#34;" in page
    assert "<b>" not in page


async def test_page_shows_no_private_data(
    anonymous_api, fetch_page, consented_url, session, client, requirement
):
    client.curp = "NURA900101MDFXSN09"
    await session.commit()
    await upload_file(anonymous_api, consented_url, requirement)
    storage_key = await session.scalar(select(DocumentFile.storage_key))

    page = await fetch_page()

    private_texts = [client.curp, client.phone, "Núñez", "$", storage_key, "ine.pdf"]
    assert [text for text in private_texts if text in page] == []


async def test_link_preview_holds_no_client_data(fetch_page):
    head = (await fetch_page()).partition("</head>")[0]

    assert "Ángela" not in head


async def test_fetching_the_page_does_not_count_as_opening(fetch_page, session):
    await fetch_page()

    assert await session.scalar(select(PortalLink.last_opened_at)) is None


async def test_script_request_counts_as_opening(anonymous_api, portal_url, session):
    await anonymous_api.post(f"{portal_url}/opened")

    assert await session.scalar(select(PortalLink.last_opened_at)) is not None


@pytest.mark.parametrize("subpath", ["", "/privacy", "-invalid"])
async def test_pages_send_the_security_headers(anonymous_api, portal_url, subpath):
    headers = (await anonymous_api.get(portal_url + subpath)).headers

    assert headers["Referrer-Policy"] == "no-referrer"
    assert headers["Cache-Control"] == "no-store"
    assert headers["X-Content-Type-Options"] == "nosniff"
    assert headers["Content-Security-Policy"].startswith("default-src 'none'; script-src 'self';")


async def test_static_files_of_the_page_exist(anonymous_api, fetch_page):
    paths = re.findall(r'"(/static/[^"]+)"', await fetch_page())

    assert {(await anonymous_api.get(path)).status_code for path in paths} == {200}


@pytest.mark.parametrize("token", ["0" * 64, "x", "%00", "%F0%9F%8F%A0"])
async def test_unknown_token_is_gone(anonymous_api, token):
    response = await anonymous_api.get(f"/portal/{token}")

    assert response.status_code == 410
    assert INVALID_LINK_MESSAGE in response.text


async def test_link_expires_after_30_days(anonymous_api, portal_url):
    with time_machine.travel(get_now() + timedelta(days=30)):
        assert (await anonymous_api.get(portal_url)).status_code == 410


async def test_link_of_a_deleted_client_is_gone(anonymous_api, portal_url, session, client):
    client.deleted_at = get_now()
    await session.commit()

    assert (await anonymous_api.get(portal_url)).status_code == 410


async def test_privacy_notice_names_the_agency_and_its_contact(fetch_page, session, agency):
    agency.address, agency.privacy_contact = "Av. Reforma 10", "privacidad@example.com"
    await session.commit()

    page = await fetch_page("/privacy")

    assert "Hipotecas del Valle, con domicilio en Av. Reforma 10," in page
    assert "privacidad@example.com" in page


async def test_privacy_contact_defaults_to_the_broker(fetch_page, broker):
    assert broker.email in await fetch_page("/privacy")


async def test_statement_count_does_not_grow_with_the_checklist(
    anonymous_api, broker_api, session, credit, record_statements
):
    portal_url = await create_portal_url(broker_api, credit)
    with record_statements() as baseline_statements:
        await anonymous_api.get(portal_url)
    for position in range(5):
        await factories.create_requirement(session, credit=credit, position=position)

    with record_statements() as statements:
        await anonymous_api.get(portal_url)

    assert len(statements) == len(baseline_statements)


async def test_flood_from_one_address_is_throttled(anonymous_api):
    with time_machine.travel(get_now(), tick=False):
        for _ in range(REQUESTS_PER_MINUTE):
            await anonymous_api.post("/portal/unknown/opened")

        assert (await anonymous_api.get("/portal/unknown")).status_code == 429
