import csv
import io
import json

import pytest
from openpyxl import load_workbook
from sqlalchemy import select

from tests import factories
from tests.support.spreadsheets import OPEN_CREDIT_ROW, SIGNING_ROW, create_csv, encode_workbook
from zaguan.core.clock import get_now
from zaguan.features.imports.columns import ImportField
from zaguan.models.clients import Client

EXISTING_CLIENT_ROW = {"Nombre": "ANGELA  NUNEZ RIOS", "Celular": "+52 55 5550 0142"}


def list_row_numbers(preview, report_name):
    return [row["rowNumber"] for row in preview["summary"][report_name]["items"]]


async def test_preview_writes_nothing(preview_rows, session):
    await preview_rows(OPEN_CREDIT_ROW)

    assert await session.scalar(select(Client)) is None


async def test_preview_sorts_rows_into_accepted_duplicate_and_invalid(preview_rows, client):
    preview = await preview_rows(OPEN_CREDIT_ROW, EXISTING_CLIENT_ROW, {"Nombre": "Sin Celular"})

    assert list_row_numbers(preview, "acceptedRows") == [2]
    assert list_row_numbers(preview, "duplicateRows") == [3]
    assert list_row_numbers(preview, "invalidRows") == [4]


async def test_row_repeated_in_the_file_is_a_duplicate(preview_rows):
    assert list_row_numbers(await preview_rows(SIGNING_ROW, SIGNING_ROW), "duplicateRows") == [3]


@pytest.mark.parametrize(
    "changes",
    [
        {"Banco": "BBVA"},
        {"Producto": "Terreno"},
        {"Monto firmado": "2000001"},
        {"Fecha de firma": "04/04/2025"},
    ],
)
async def test_credit_that_differs_belongs_to_the_same_client(preview_rows, changes):
    summary = (await preview_rows(SIGNING_ROW, SIGNING_ROW | changes))["summary"]

    assert (summary["clientCount"], summary["creditCount"]) == (1, 2)


async def test_relative_with_the_same_phone_is_a_new_client(preview_rows, client):
    preview = await preview_rows(EXISTING_CLIENT_ROW | {"Nombre": "Luis Núñez Ríos"})

    assert preview["summary"]["clientCount"] == 1


async def test_deleted_client_is_no_duplicate(preview_rows, session, broker):
    await factories.create_client(session, owner=broker, deleted_at=get_now())

    assert (await preview_rows(EXISTING_CLIENT_ROW))["summary"]["clientCount"] == 1


async def test_client_of_another_agency_is_no_duplicate(preview_rows, session, other_agency_admin):
    await factories.create_client(session, owner=other_agency_admin)

    assert (await preview_rows(EXISTING_CLIENT_ROW))["summary"]["clientCount"] == 1


@pytest.mark.parametrize("name", ["bbva", "BBVA México", "Bancomer", "BBVA Bancomer"])
async def test_bank_matches_by_its_usual_names(preview_rows, name):
    preview = await preview_rows(OPEN_CREDIT_ROW | {"Banco": name})

    assert preview["summary"]["acceptedRows"]["items"][0]["detail"].startswith("BBVA · $2,600,000")


@pytest.mark.parametrize("name", ["Banco Azteca", "BBVA o HSBC"])
async def test_unknown_bank_makes_the_row_invalid(preview_rows, name):
    preview = await preview_rows(OPEN_CREDIT_ROW | {"Banco": name})

    assert "No está en tu lista" in preview["summary"]["invalidRows"]["items"][0]["detail"]


async def test_inactive_bank_takes_only_past_credits(preview_rows, session, agency):
    (await factories.get_bank(session, agency_id=agency.id)).active = False
    await session.commit()

    preview = await preview_rows(OPEN_CREDIT_ROW, SIGNING_ROW | {"Banco": "Banorte"})

    assert list_row_numbers(preview, "acceptedRows") == [3]


async def test_preview_asks_once_for_each_unknown_broker(preview_rows):
    rows = [OPEN_CREDIT_ROW | {"Asesor": "Pepe"}, SIGNING_ROW | {"Asesor": "PEPE"}]

    assert (await preview_rows(*rows))["unknownBrokers"] == [{"name": "Pepe", "rowCount": 2}]


async def test_preview_shows_how_a_signing_was_read(preview_rows):
    [row] = (await preview_rows(SIGNING_ROW))["summary"]["acceptedRows"]["items"]

    assert row["detail"] == "HSBC · $2,000,000 · Firmado el 3 de abril de 2025 · Comisión 1%"


async def test_columns_with_one_header_get_distinct_labels(post_file):
    response = await post_file("/imports/preview", b"Nombre,Nombre\nCasas MX,Ana Ruiz")

    labels = [column["header"] for column in response.json()["columns"]]
    assert labels == ["Nombre (columna 1)", "Nombre (columna 2)"]


async def test_preview_names_the_banks_with_a_pending_rate(preview_rows):
    summary = (await preview_rows(SIGNING_ROW | {"Tasa de comisión": ""}))["summary"]

    assert (summary["pendingRateCount"], summary["pendingRateBankNames"]) == (1, ["HSBC"])


@pytest.mark.parametrize(("changes", "expected_count"), [({}, 1), ({"Fecha de cobro": ""}, 0)])
async def test_collection_is_asked_only_without_its_column(preview_rows, changes, expected_count):
    assert (await preview_rows(SIGNING_ROW | changes))["undecidedCollectionCount"] == expected_count


async def test_collection_date_without_a_rate_makes_the_row_invalid(preview_rows):
    changes = {"Tasa de comisión": "", "Fecha de cobro": "01/05/2025"}

    assert list_row_numbers(await preview_rows(SIGNING_ROW | changes), "invalidRows") == [2]


async def test_column_mapping_replaces_the_match_by_headers(preview_rows):
    preview = await preview_rows(
        {"Contacto": "5555500142", "Persona": "Ana Ruiz"},
        columnMapping=json.dumps({"fullName": 1, "phone": 0}),
    )

    assert preview["summary"]["acceptedRows"]["items"][0]["clientName"] == "Ana Ruiz"


@pytest.mark.parametrize("mapping", ["{", '{"other": 1}', '{"phone": -1}', "[]"])
async def test_malformed_column_mapping_is_refused(post_file, mapping):
    response = await post_file("/imports/preview", create_csv(SIGNING_ROW), columnMapping=mapping)

    assert response.status_code == 422


async def test_skipped_rows_csv_keeps_formulas_as_text(preview_rows):
    preview = await preview_rows({"Nombre": "=2+3", "Celular": "123"})

    text = preview["summary"]["skippedRowsCsv"].removeprefix("\ufeff")
    assert list(csv.reader(io.StringIO(text))) == [
        ["Fila", "Motivo", "Nombre", "Celular"],
        ["2", "Celular «123»: El teléfono debe tener 10 dígitos.", "'=2+3", "123"],
    ]


async def test_corrected_skipped_rows_csv_can_be_imported(preview_rows, post_file):
    preview = await preview_rows(SIGNING_ROW | {"Celular": "+52 55 5550 014"})
    corrected_text = preview["summary"]["skippedRowsCsv"].replace("5550 014", "5550 0144")

    response = await post_file("/imports/preview", corrected_text.encode())

    assert response.json()["summary"]["signedCount"] == 1


async def test_filled_template_matches_every_column(admin_api, post_file):
    workbook = load_workbook(io.BytesIO((await admin_api.get("/imports/template.xlsx")).content))
    workbook.active.append(["Ana Ruiz", "5555500142"])

    preview = (await post_file("/imports/preview", encode_workbook(workbook))).json()

    unmatched = [
        match["field"] for match in preview["fieldMatches"] if match["columnIndex"] is None
    ]
    assert unmatched == [ImportField.PATERNAL_SURNAME, ImportField.MATERNAL_SURNAME]
    assert preview["summary"]["clientCount"] == 1


@pytest.mark.parametrize(
    ("method", "path"),
    [("POST", "/imports"), ("POST", "/imports/preview"), ("GET", "/imports/template.xlsx")],
)
async def test_broker_cannot_import(broker_api, method, path):
    assert (await broker_api.request(method, path)).status_code == 403
