import io
import zipfile
from datetime import date, datetime
from decimal import Decimal

import pytest

from tests import sample_files
from tests.support.spreadsheets import (
    OPEN_CREDIT_ROW,
    SIGNING_ROW,
    build_table,
    build_workbook,
    encode_csv,
    encode_workbook,
)
from zaguan.core.errors import ApiError
from zaguan.features.imports.columns import ImportField, match_columns
from zaguan.features.imports.reading import read_sheet
from zaguan.features.imports.sheets import MAX_COLUMN_COUNT, MAX_FILE_BYTES, MAX_ROW_COUNT
from zaguan.features.imports.workbook_reader import MAX_UNZIPPED_BYTES

TABLE = build_table(OPEN_CREDIT_ROW | {"Monto solicitado": "$2,600,000.00"}, SIGNING_ROW)
HEADERS, *ROWS = TABLE


def read_table(content, **options):
    sheet = read_sheet(content, **options)
    return [sheet.headers, *(row.cells for row in sheet.rows)]


def create_oversized_archive():
    output = io.BytesIO()
    with zipfile.ZipFile(output, "w", zipfile.ZIP_DEFLATED) as archive:
        archive.writestr("xl/worksheets/sheet1.xml", bytes(MAX_UNZIPPED_BYTES + 1))
    return output.getvalue()


def create_workbook_with_enormous_row():
    output = io.BytesIO()
    with zipfile.ZipFile(output, "w", zipfile.ZIP_DEFLATED) as archive:
        xml = b"<sheetData><row>" + b"<c/>" * 1_000_000 + b"</row></sheetData>"
        archive.writestr("xl/worksheets/sheet1.xml", xml)
    return output.getvalue()


def get_refusal(content):
    with pytest.raises(ApiError) as raised:
        read_sheet(content)
    return raised.value.user_message


@pytest.mark.parametrize("delimiter", [",", ";", "\t"])
@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "cp1252", "utf-16"])
def test_csv_is_read_in_each_delimiter_and_encoding(delimiter, encoding):
    assert read_table(encode_csv(TABLE, delimiter=delimiter, encoding=encoding)) == TABLE


@pytest.mark.parametrize("line_ending", ["\n", "\r", "\r\n"])
def test_csv_is_read_with_each_line_ending(line_ending):
    assert read_table(encode_csv(TABLE, lineterminator=line_ending)) == TABLE


@pytest.mark.parametrize(
    "table",
    [
        pytest.param([["Clientes, cartera 2026"], ["Asesor:", "Todos"], [], *TABLE], id="title"),
        pytest.param([HEADERS, [], ROWS[0], [""] * 12, ROWS[1], []], id="empty rows"),
        pytest.param([HEADERS, ROWS[0], HEADERS, ROWS[1]], id="repeated header"),
        pytest.param(
            [HEADERS, ROWS[0], [header.upper() for header in HEADERS], ROWS[1]], id="retyped header"
        ),
        pytest.param([*TABLE, ["", "TOTAL:", "4600000"]], id="total"),
        pytest.param([[f" {cell}\u00a0" for cell in row] for row in TABLE], id="padded cells"),
    ],
)
@pytest.mark.parametrize(
    "encode", [encode_csv, lambda table: encode_workbook(build_workbook(table))]
)
def test_layout_around_the_data_is_ignored(table, encode):
    assert read_table(encode(table)) == TABLE


@pytest.mark.parametrize(
    ("table", "expected_row_number"),
    [
        ([["Asesor", "", "Cliente"], ["Nombre", "Tel"] * 2, ["Eva", "5555500100"] * 2], 3),
        ([["Persona", "Contacto", "Avance"], ["Ana", "5555500142", "Prospecto"]], 2),
    ],
)
def test_header_is_not_confused_with_a_neighboring_row(table, expected_row_number):
    assert [row.number for row in read_sheet(encode_csv(table)).rows] == [expected_row_number]


def test_row_numbers_are_those_of_the_spreadsheet():
    sheet = read_sheet(encode_csv([["Clientes"], [], HEADERS, ROWS[0], [], ROWS[1]]))

    assert [row.number for row in sheet.rows] == [4, 6]


@pytest.mark.parametrize(
    ("value", "number_format", "expected"),
    [
        (5555500142, "General", Decimal(5555500142)),
        (0.1 + 0.2, "General", Decimal("0.3")),
        (0.0115, "0.00%", "1.15%"),
        (1.15, '0.00"%"', Decimal("1.15")),
        (datetime(2025, 4, 3, 19, 30), "mm-dd-yy", date(2025, 4, 3)),  # noqa: DTZ001
    ],
)
def test_excel_cell_is_read_by_its_type(value, number_format, expected):
    workbook = build_workbook([["Nombre", "Dato"], ["Ana", value]])
    workbook.active["B2"].number_format = number_format

    assert read_table(encode_workbook(workbook))[1] == ["Ana", expected]


@pytest.mark.parametrize("cell", ["'+525555500142", '="+525555500142"'])
def test_text_marker_of_a_spreadsheet_is_removed(cell):
    assert read_table(encode_csv([["Celular"], [cell]]))[1] == ["+525555500142"]


@pytest.fixture
def workbook_with_cover():
    workbook = build_workbook([["Resumen", "Total"], ["2026", "12"]])
    workbook.active.title = "Resumen"
    worksheet = workbook.create_sheet("Cartera")
    for row in TABLE:
        worksheet.append(row)
    return encode_workbook(workbook)


def test_sheet_with_known_headers_is_the_default(workbook_with_cover):
    assert read_sheet(workbook_with_cover).name == "Cartera"


def test_sheet_without_data_is_not_the_default():
    workbook = build_workbook([HEADERS])
    worksheet = workbook.create_sheet("Febrero")
    worksheet.append(HEADERS[:2])
    worksheet.append(ROWS[0][:2])

    assert read_sheet(encode_workbook(workbook)).name == "Febrero"


def test_header_of_two_rows_is_read_as_one():
    workbook = build_workbook(
        [["Nombre", "Celular", "Monto"], ["", "", "Solicitado", "Firmado"], ROWS[0][:2]]
    )
    for merged_range in ("A1:A2", "B1:B2", "C1:D1"):
        workbook.active.merge_cells(merged_range)

    sheet = read_sheet(encode_workbook(workbook))

    assert sheet.headers == ["Nombre", "Celular", "Solicitado", "Firmado"]


def test_another_sheet_can_be_chosen(workbook_with_cover):
    assert read_sheet(workbook_with_cover, sheet_name="Resumen").headers == ["Resumen", "Total"]


@pytest.mark.parametrize(
    ("header", "expected_field"),
    [
        ("TELEFONO", ImportField.PHONE),
        ("e-mail", ImportField.EMAIL),
        ("nombre_completo", ImportField.FULL_NAME),
        ("Valor inmueble (MXN)", ImportField.PROPERTY_VALUE_CENTS),
        ("Plazo (años)", ImportField.TERM_YEARS),
        ("% Comisión", ImportField.COMMISSION_RATE_PCT),
    ],
)
def test_header_matches_in_any_case_accents_and_punctuation(header, expected_field):
    assert match_columns([header]) == {expected_field: 0}


def test_interest_rate_is_not_taken_for_the_commission_rate():
    assert match_columns(["Tasa", "Tasa de interés"]) == {}


def test_commission_in_pesos_does_not_hide_the_rate():
    assert match_columns(["Comisión", "% Comisión"]) == {ImportField.COMMISSION_RATE_PCT: 1}


def test_collected_amount_is_not_taken_for_the_collection_date():
    assert match_columns(["Cobro"]) == {}


def test_header_that_two_columns_share_is_left_unmatched():
    assert match_columns(["Nombre", "Celular", "NOMBRE"]) == {ImportField.PHONE: 1}


def test_mobile_number_is_preferred_to_a_landline():
    assert match_columns(["Teléfono", "Celular"]) == {ImportField.PHONE: 1}


def test_largest_allowed_sheet_is_read():
    content = encode_csv([["Título"], ["Nombre"], *[["Ana"]] * MAX_ROW_COUNT])

    assert len(read_sheet(content).rows) == MAX_ROW_COUNT


@pytest.mark.parametrize(
    ("create_content", "expected_text"),
    [
        (lambda: b"", "no tiene clientes"),
        (lambda: encode_csv([HEADERS]), "no tiene clientes"),
        (lambda: encode_csv(ROWS), "No encontramos los encabezados"),
        (lambda: b'Nombre,Celular\nAna,1\n"Luis,2\nEva,3\n', "La fila 3 tiene unas comillas"),
        (lambda: b"\xd0\xcf\x11\xe0" + bytes(600), "Excel antiguo"),
        (sample_files.create_pdf, "No pudimos leer"),
        (sample_files.create_word_document, "No pudimos leer"),
        (lambda: encode_workbook(build_workbook(TABLE))[:-200], "No pudimos leer"),
        (lambda: b"a" * (MAX_FILE_BYTES + 1), "más de 10 MB"),
        (lambda: encode_csv([["Nombre"], *[["Ana"]] * (MAX_ROW_COUNT + 1)]), "más de 20,000 filas"),
        (lambda: encode_csv([["a"] * (MAX_COLUMN_COUNT + 1)] * 2), "más de 100 columnas"),
        (lambda: encode_csv([HEADERS[:2], ROWS[0][:2], *TABLE]), "fila 3 empieza otra tabla"),
        (lambda: encode_csv([*TABLE, HEADERS[::-1], ROWS[0][::-1]]), "fila 4 empieza otra tabla"),
        (create_workbook_with_enormous_row, "más de 100 columnas"),
        (create_oversized_archive, "al abrirlo"),
    ],
)
def test_unusable_file_is_refused_with_its_cause(create_content, expected_text):
    assert expected_text in get_refusal(create_content())
