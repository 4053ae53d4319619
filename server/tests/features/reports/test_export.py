import codecs
import csv

import pytest

from tests import factories
from tests.support.commissions import create_signed_credit
from zaguan.features.reports import export


async def get_rows(api, **params):
    """Return each row as its cells joined by "|"."""
    content = (await api.get("/reports/export.csv", params=params)).content
    return ["|".join(row) for row in csv.reader(content.decode("utf-8-sig").splitlines())]


@pytest.mark.usefixtures("march_signings")
async def test_file_has_one_row_per_credit_and_hides_a_colleagues_client(broker_api):
    assert await get_rows(broker_api) == [
        "Fecha de firma|Cliente|Asesor|Banco|Producto|Monto firmado|Tasa de comisión (%)|"
        "Comisión bruta|Por cobrar|Reparto|Parte de Mariana Solís|Estado de la comisión|"
        "Fecha de cobro",
        "2027-03-01|Ángela Núñez Ríos|Mariana Solís|Banorte|Adquisición|2000000.00|1.000|"
        "20000.00|0.00|Mariana Solís 60%, Agencia 40%|12000.00|Cobrada|2027-03-09",
        "2027-03-15||Diego Herrera|Banorte|||||||30000.00|Por cobrar|",
        "2027-03-20|Ángela Núñez Ríos|Mariana Solís|Banorte|Adquisición|500000.00||"
        "||Mariana Solís 60%, Agencia 40%||Tasa pendiente|",
        "2027-03-31|Ángela Núñez Ríos|Mariana Solís|Banorte|Adquisición|1234567.89|1.150|"
        "14197.53|14197.53|Mariana Solís 33.33%, Mariana Solís 33.33%, Laura Méndez 33.34%|"
        "9464.08|Por cobrar|",
    ]


@pytest.mark.usefixtures("march_signings")
async def test_file_follows_the_broker_filter(admin_api, other_broker):
    _, row = await get_rows(admin_api, broker=str(other_broker.id))

    assert row.startswith("2027-03-15|Íñigo Peña|Diego Herrera|")


async def test_client_named_like_a_formula_stays_text(session, broker_api, broker):
    client = await factories.create_client(session, owner=broker, full_name="=2+3")
    await create_signed_credit(session, client=client)

    _, row = await get_rows(broker_api)

    assert row.startswith("2027-03-31|'=2+3|")


@pytest.mark.usefixtures("march_signings")
async def test_batches_keep_every_row(admin_api, monkeypatch):
    expected_rows = await get_rows(admin_api)
    monkeypatch.setattr(export, "BATCH_ROW_COUNT", 3)

    assert await get_rows(admin_api) == expected_rows


async def test_file_starts_with_a_byte_order_mark(broker_api):
    assert (await broker_api.get("/reports/export.csv")).content.startswith(codecs.BOM_UTF8)


async def test_file_name_holds_the_period(broker_api):
    response = await broker_api.get("/reports/export.csv")

    expected_name = "zaguan-firmados-2027-03-01-a-2027-03-31.csv"
    assert response.headers["Content-Disposition"] == f'attachment; filename="{expected_name}"'
