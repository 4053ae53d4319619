import csv
import io
from datetime import date

import pytest

from zaguan.core.spreadsheets import convert_cents_to_pesos, encode_csv_header, encode_csv_rows


def parse_csv(content):
    return list(csv.reader(io.StringIO(content.decode(), newline="")))


def test_file_is_utf8_with_one_byte_order_mark():
    content = encode_csv_header(["Cliente"]) + encode_csv_rows([["Íñigo Peña"]])

    assert content == "\ufeffCliente\r\nÍñigo Peña\r\n".encode()


@pytest.mark.parametrize("text", ["=2+3", "+52 55", "-Ana", "@SUM(A1)", " =2+3", "\t=2", "\r=2"])
def test_text_that_looks_like_a_formula_stays_text(text):
    assert parse_csv(encode_csv_rows([[text]])) == [[f"'{text}"]]


@pytest.mark.parametrize("text", ['<b>Ana</b> & "Luis"', "Peña, Íñigo", "Ana\nLuis", "Ana-Luis"])
def test_other_text_is_kept_as_typed(text):
    assert parse_csv(encode_csv_rows([[text]])) == [[text]]


@pytest.mark.parametrize(
    ("cents", "expected"),
    [(260_000_050, b"2600000.50"), (5, b"0.05"), (0, b"0.00"), (-150, b"-1.50")],
)
def test_amount_is_a_plain_number(cents, expected):
    assert encode_csv_rows([[convert_cents_to_pesos(cents)]]) == expected + b"\r\n"


def test_missing_amount_is_an_empty_cell():
    assert encode_csv_rows([["Ana", convert_cents_to_pesos(None)]]) == b"Ana,\r\n"


def test_date_is_written_in_iso_order():
    assert encode_csv_rows([[date(2027, 3, 1)]]) == b"2027-03-01\r\n"
