import csv
import io
from datetime import date
from decimal import Decimal

import pytest

from zaguan.core.spreadsheets import encode_csv_header, encode_csv_rows


def parse_csv(content):
    return list(csv.reader(io.StringIO(content.decode(), newline="")))


def test_file_is_utf8_with_one_byte_order_mark():
    content = encode_csv_header(["Cliente"]) + encode_csv_rows([["Íñigo Peña"]])

    assert content == '\ufeff"Cliente"\r\n"Íñigo Peña"\r\n'.encode()


@pytest.mark.parametrize("text", ["=2+3", "+52 55", "-Ana", "@SUM(A1)", " =2+3", "\t=2", "\r=2"])
def test_text_that_looks_like_a_formula_stays_text(text):
    assert parse_csv(encode_csv_rows([[text]])) == [[f"'{text}"]]


@pytest.mark.parametrize("text", ['<b>Ana</b> & "Luis"', "Peña, Íñigo", "Ana\nLuis", "Ana-Luis"])
def test_other_text_is_kept_as_typed(text):
    assert parse_csv(encode_csv_rows([[text]])) == [[text]]


@pytest.mark.parametrize("text", ["Ana;=2+3", "Ana\t=2+3"])
def test_text_with_another_delimiter_is_quoted(text):
    assert encode_csv_rows([[text]]) == f'"{text}"\r\n'.encode()


@pytest.mark.parametrize("amount", ["2600000.50", "0.05", "0.00", "-1.50"])
def test_amount_is_a_plain_number(amount):
    assert encode_csv_rows([[Decimal(amount)]]) == f"{amount}\r\n".encode()


def test_missing_amount_is_an_empty_cell():
    assert parse_csv(encode_csv_rows([["Ana", None]])) == [["Ana", ""]]


def test_date_is_written_in_iso_order():
    assert parse_csv(encode_csv_rows([[date(2027, 3, 1)]])) == [["2027-03-01"]]
