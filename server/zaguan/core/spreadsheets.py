"""CSV output that Excel opens with accents intact and without evaluating users' text."""

import codecs
import csv
import io
from collections.abc import Iterable, Sequence
from datetime import date
from decimal import Decimal

CSV_MEDIA_TYPE = "text/csv; charset=utf-8"

CsvCell = str | int | Decimal | date | None

_FORMULA_PREFIXES = ("=", "+", "-", "@")


def encode_csv_header(column_names: Sequence[str]) -> bytes:
    """Return the first line of a file. Without the BOM, Excel decodes it as Windows-1252."""
    return codecs.BOM_UTF8 + encode_csv_rows([column_names])


def encode_csv_rows(rows: Iterable[Sequence[CsvCell]]) -> bytes:
    """Return `rows` as CSV lines. Pass amounts as `Decimal`, since a `str` is always text."""
    buffer = io.StringIO()
    # An importer that also splits on semicolons would evaluate the end of an unquoted "Ana;=2+3".
    csv.writer(buffer, quoting=csv.QUOTE_NONNUMERIC).writerows(
        [_escape_formula(cell) if isinstance(cell, str) else cell for cell in row] for row in rows
    )
    return buffer.getvalue().encode()


def _escape_formula(text: str) -> str:
    return f"'{text}" if text.lstrip().startswith(_FORMULA_PREFIXES) else text
