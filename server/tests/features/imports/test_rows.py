from datetime import date
from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tests.support.import_rows import validate_file, validate_row, validate_workbook
from tests.support.spreadsheets import (
    OPEN_CREDIT_ROW,
    SIGNING_ROW,
    create_csv,
)
from zaguan.core.fields import MAX_AMOUNT_CENTS
from zaguan.core.formatting import format_cents
from zaguan.features.imports.cells import parse_cents
from zaguan.features.imports.columns import FIELD_LABELS, match_columns
from zaguan.features.imports.rows import SkippedRow, ValidRow, validate_rows
from zaguan.features.imports.sheets import Sheet, SheetRow
from zaguan.models.credits import Product, Stage


@pytest.mark.parametrize(
    "phone",
    ["55 5550 0142", "(55) 5550-0142", "+52 1 55 5550 0142", "5555500142.0", "5,555,500,142.00"],
)
def test_phone_is_normalized(phone):
    assert validate_row({"Nombre": "Ana", "Celular": phone}).client.phone == "5555500142"


@pytest.mark.parametrize(
    ("text", "expected_cents"),
    [
        ("$2,600,000.00", 2_600_000_00),
        ("2,600,000.5", 2_600_000_50),
        ("$ 2 600 000 MXN", 2_600_000_00),
        ("2'600,000 M.N.", 2_600_000_00),
        ("2.600.000,50", 2_600_000_50),
        ("850,000", 850_000_00),
    ],
)
def test_amount_is_read_as_people_write_it(text, expected_cents):
    assert validate_row(SIGNING_ROW | {"Monto firmado": text}).credit.signed_cents == expected_cents


@given(st.integers(1, MAX_AMOUNT_CENTS))
def test_displayed_amount_is_read_back_exactly(cents):
    assert parse_cents(format_cents(cents)) == cents


@pytest.mark.parametrize(
    "text",
    [
        "03/04/2025",
        "3/4/25",
        "03-04-2025",
        "03.04.2025",
        "2025-04-03",
        "2025-04-03T19:30:00",
        "03/04/2025 07:30 p. m.",
        "3-abr-25",
        "3-Apr-25",
        "jueves, 3 de abril de 2025",
        "45750",
    ],
)
def test_date_is_read_day_first(text):
    assert validate_row(SIGNING_ROW | {"Fecha de firma": text}).credit.signed_at == date(2025, 4, 3)


def test_one_month_first_date_makes_the_ambiguous_ones_invalid():
    rows = validate_file(
        create_csv(
            *(
                SIGNING_ROW | {"Fecha de firma": text}
                for text in ["03/25/2025", "03/04/2025", "04/04/2025"]
            )
        )
    )

    assert [type(row) for row in rows] == [SkippedRow, SkippedRow, ValidRow]
    assert "mes/día/año" in rows[1].message


@pytest.mark.parametrize(
    ("excel_date", "text_date", "expected_type"),
    [
        (date(2025, 3, 4), "25/04/2025", SkippedRow),
        (date(2025, 3, 4), "04/25/2025", SkippedRow),
        (date(2025, 3, 4), "05/04/2025", ValidRow),
        (date(2025, 3, 14), "25/04/2025", ValidRow),
    ],
)
def test_date_that_excel_may_have_swapped_is_invalid(excel_date, text_date, expected_type):
    rows = validate_workbook(
        *(SIGNING_ROW | {"Fecha de firma": cell} for cell in (excel_date, text_date))
    )

    assert type(rows[0]) is expected_type


def test_merged_cell_applies_to_each_of_its_rows():
    rows = validate_workbook(OPEN_CREDIT_ROW, OPEN_CREDIT_ROW, merged_ranges=["C2:C3", "I2:I3"])

    assert (rows[1].client.broker, rows[1].credit.stage) == ("Mariana Solís", Stage.INTEGRACION)


def test_amount_merged_over_two_clients_is_one_credit():
    spouse_row = OPEN_CREDIT_ROW | {"Nombre": "Eva Paz Ruiz"}

    rows = validate_workbook(OPEN_CREDIT_ROW, spouse_row, merged_ranges=["F2:F3"])

    assert [row.credit is not None for row in rows] == [True, False]


@pytest.mark.parametrize("text", ["1.15%", "1.15", "1,15 %"])
def test_rate_is_read_as_a_percentage(text):
    credit = validate_row(SIGNING_ROW | {"Tasa de comisión": text}).credit

    assert credit.commission_rate_pct == Decimal("1.15")


@pytest.mark.parametrize("text", ["20", "20 años", "20.0", "240 meses", "240"])
def test_term_is_read_in_years(text):
    assert validate_row(OPEN_CREDIT_ROW | {"Plazo": text}).credit.term_years == 20


def test_choices_match_in_any_case_and_accents():
    changes = {"Producto": "CONSTRUCCION", "Etapa": "enviado a banco"}

    credit = validate_row(OPEN_CREDIT_ROW | changes).credit

    assert (credit.product, credit.stage) == (Product.CONSTRUCCION, Stage.ENVIADO_BANCO)


@pytest.mark.parametrize("placeholder", ["-", "N/A", "s/d"])
def test_placeholder_counts_as_empty(placeholder):
    assert validate_row(OPEN_CREDIT_ROW | {"Correo": placeholder}).client.email is None


def test_zero_signed_amount_counts_as_empty():
    assert validate_row(OPEN_CREDIT_ROW | {"Monto firmado": "$0.00"}).credit.signed_cents is None


def test_zero_property_value_counts_as_empty():
    credit = validate_row(SIGNING_ROW | {"Valor del inmueble": "0"}).credit

    assert credit.property_value_cents is None


def test_row_without_credit_values_is_only_a_client():
    assert validate_row({"Nombre": "Ana", "Tel": "5555500142", "Etapa": "Prospecto"}).credit is None


def test_past_signing_needs_no_stage_property_value_or_term():
    credit = validate_row(SIGNING_ROW).credit

    assert (credit.stage, credit.requested_cents) == (Stage.FIRMADO, 2_000_000_00)


def test_single_amount_column_gives_the_signed_amount():
    row = {name: cell for name, cell in SIGNING_ROW.items() if name != "Monto firmado"}

    assert validate_row(row | {"Monto": "900000"}).credit.signed_cents == 900_000_00


@pytest.mark.parametrize(
    ("base_row", "changes", "expected_text"),
    [
        (OPEN_CREDIT_ROW, {"Nombre": ""}, "Nombre: Este dato es obligatorio."),
        (OPEN_CREDIT_ROW, {"Nombre": "#REF!"}, "No parece un nombre"),
        (OPEN_CREDIT_ROW, {"Nombre": "1042"}, "No parece un nombre"),
        (OPEN_CREDIT_ROW, {"Celular": "555550014"}, "«555550014»: El teléfono debe tener 10"),
        (OPEN_CREDIT_ROW, {"Celular": "5.5555E+09"}, "Excel abrevió el número"),
        (OPEN_CREDIT_ROW, {"Correo": "ana@"}, "correo válido"),
        (OPEN_CREDIT_ROW, {"CURP": "ABC"}, "La CURP no es válida"),
        (OPEN_CREDIT_ROW, {"Banco": ""}, "Banco: Este dato es obligatorio."),
        (OPEN_CREDIT_ROW, {"Producto": "Auto"}, "Usa una de estas opciones: Adquisición"),
        (OPEN_CREDIT_ROW, {"Monto solicitado": "2.6M"}, "Escribe el monto completo"),
        (OPEN_CREDIT_ROW, {"Monto solicitado": "850.000"}, "Escribe el monto completo"),
        (OPEN_CREDIT_ROW, {"Monto solicitado": "2.6"}, "en miles o en millones"),
        (OPEN_CREDIT_ROW, {"Monto solicitado": "2,600"}, "en miles o en millones"),
        (OPEN_CREDIT_ROW, {"Monto solicitado": "0"}, "mayor que $0"),
        (OPEN_CREDIT_ROW, {"Monto solicitado": "3100000"}, "mayor que el valor del inmueble"),
        (OPEN_CREDIT_ROW, {"Plazo": "35"}, "de 5 a 30 años"),
        (OPEN_CREDIT_ROW, {"Plazo": "20.5"}, "años enteros"),
        (OPEN_CREDIT_ROW, {"Plazo": ""}, "necesita valor del inmueble y plazo"),
        (OPEN_CREDIT_ROW, {"Etapa": "Firmado"}, "necesita fecha y monto de firma"),
        (SIGNING_ROW, {"Etapa": "Avalúo"}, "no está en Firmado"),
        (SIGNING_ROW, {"Fecha de firma": "31/02/2025"}, "Esa fecha no existe"),
        (SIGNING_ROW, {"Fecha de firma": "abril 2025"}, "como día/mes/año"),
        (SIGNING_ROW, {"Fecha de firma": "tentativa 3/4/25"}, "como día/mes/año"),
        (SIGNING_ROW, {"Fecha de firma": "01/01/2099"}, "posterior a hoy"),
        (SIGNING_ROW, {"Fecha de cobro": "02/04/2025"}, "anterior a la firma"),
        (SIGNING_ROW, {"Tasa de comisión": "0.0115"}, "porcentaje o una fracción"),
        (SIGNING_ROW, {"Tasa de comisión": "6%"}, "mayor que 5"),
    ],
)
def test_invalid_row_names_its_cause(base_row, changes, expected_text):
    assert expected_text in validate_row(base_row | changes).message


def test_row_reports_all_its_invalid_cells():
    row = validate_row(OPEN_CREDIT_ROW | {"Celular": "1", "Plazo": "2"})

    assert [line.partition(" ")[0] for line in row.message.splitlines()] == ["Celular", "Plazo"]


def test_single_amount_column_reports_its_error_once():
    row = validate_row(SIGNING_ROW | {"Monto firmado": "2.6M"})

    assert [line.partition(" «")[0] for line in row.message.splitlines()] == ["Monto firmado"]


def test_unquoted_comma_does_not_shift_values_silently():
    [row] = validate_file(b"Nombre,Celular,Monto\nAna,5555500142,2,600,000\n")

    assert "más columnas que el encabezado" in row.message


@given(
    st.sampled_from(list(FIELD_LABELS.values())),
    st.text(min_size=1) | st.dates() | st.floats(allow_nan=False).map(lambda x: Decimal(str(x))),
)
def test_any_cell_gives_a_valid_or_a_skipped_row(header, cell):
    values = SIGNING_ROW | {header: cell}
    sheet = Sheet(list(values), [SheetRow(2, list(values.values()))])

    [row] = validate_rows(sheet, match_columns(sheet.headers))

    assert isinstance(row, ValidRow) or row.message
