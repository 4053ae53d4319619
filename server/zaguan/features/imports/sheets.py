"""A sheet of cells, whatever file it came from, and the search for its header row."""

import re
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from itertools import islice

from zaguan.core.body_limit import MEGABYTE
from zaguan.features.imports import errors
from zaguan.features.imports.cells import Cell, format_cell
from zaguan.features.imports.columns import REQUIRED_FIELDS, count_named_fields, match_columns

MAX_FILE_BYTES = 10 * MEGABYTE
MAX_ROW_COUNT = 20_000
MAX_COLUMN_COUNT = 100
# The header is among this many first rows that are not empty.
HEADER_SEARCH_ROW_COUNT = 20

INVISIBLE_CHARACTER_PATTERN = re.compile("[\x00-\x08\x0e-\x1f\x7f\u00ad\u200b\u2060\ufeff]")
# Spreadsheets keep a value as text with a leading apostrophe, or as the formula ="value".
TEXT_MARKER_PATTERN = re.compile(r"""'(?=[=+\-@0-9])(.*)|="(.*)\"""")
TOTAL_LABEL_PATTERN = re.compile(r"(gran |sub)?total(es| general)?:?", re.IGNORECASE)
PHONE_DIGITS_PATTERN = re.compile(r"([0-9][ ().-]*){10}")


@dataclass(frozen=True, slots=True)
class SheetRow:
    # As a spreadsheet program shows it.
    number: int
    cells: list[Cell]
    # The cells that take their value from a merged cell that starts in an earlier row.
    merged_column_indexes: tuple[int, ...] = ()

    def get_cell(self, column_index: int) -> Cell:
        return self.cells[column_index] if column_index < len(self.cells) else ""


@dataclass(frozen=True)
class Sheet:
    headers: list[str]
    rows: list[SheetRow]
    # A CSV file has no sheet names.
    name: str | None = None
    available_names: tuple[str, ...] = ()


def collect_rows(records: Iterable[Sequence[object]]) -> list[SheetRow]:
    """Return the rows that are not empty, stopping as soon as there are too many."""
    rows: list[SheetRow] = []
    for number, record in enumerate(records, start=1):
        if not record:
            continue
        cells = [_convert_value(value) for value in islice(record, MAX_COLUMN_COUNT + 1)]
        if all(cell == "" for cell in cells):
            continue
        if len(cells) > MAX_COLUMN_COUNT and cells.pop() != "":
            raise errors.build_column_count_error(MAX_COLUMN_COUNT)
        if len(rows) == MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT:
            raise errors.build_row_count_error(MAX_ROW_COUNT)
        rows.append(SheetRow(number, cells))
    return rows


def score_header(cells: Iterable[object]) -> tuple[int, int]:
    """Rank a row as the header: by recognized headers, then by cells that are not empty."""
    values = [cell for cell in cells if cell != ""]
    # In a client's row, "Prospecto" is a value.
    return 0 if _has_phone(values) else count_named_fields(values), len(values)


def split_header(rows: list[SheetRow]) -> tuple[list[str], list[SheetRow]]:
    """Return the headers and the data rows, without titles, repeated headers or totals."""
    if len(rows) < 2:
        raise errors.build_no_rows_error()
    header_row = max(rows[:HEADER_SEARCH_ROW_COUNT], key=lambda row: score_header(row.cells))
    headers = [format_cell(cell) for cell in header_row.cells]
    if _has_phone(headers):
        raise errors.build_no_header_error()

    repeated_header_numbers = _find_repeated_headers(rows, header_row)
    data_rows = [
        row
        for row in rows
        if row.number > header_row.number
        and row.number not in repeated_header_numbers
        and not _is_total(row)
    ]
    if not data_rows:
        raise errors.build_no_rows_error()
    if len(data_rows) > MAX_ROW_COUNT:
        raise errors.build_row_count_error(MAX_ROW_COUNT)
    return headers, data_rows


def _find_repeated_headers(rows: list[SheetRow], header_row: SheetRow) -> set[int]:
    """Return their row numbers. Refuses a second table, whose columns would be misread."""
    header_mapping = match_columns(header_row.cells)
    row_numbers = set()
    for row in rows:
        if _has_phone(row.cells):
            continue
        mapping = match_columns(row.cells)
        is_header = all(field in mapping for field in REQUIRED_FIELDS)
        if row.cells == header_row.cells or (is_header and mapping == header_mapping):
            row_numbers.add(row.number)
        # An adjacent row is the other half of a two-row header.
        elif is_header and abs(row.number - header_row.number) > 1:
            raise errors.build_second_table_error(row_number=max(row.number, header_row.number))
    return row_numbers


def _has_phone(cells: Iterable[object]) -> bool:
    return any(PHONE_DIGITS_PATTERN.search(str(cell)) for cell in cells)


def _is_total(row: SheetRow) -> bool:
    first_cell = next(cell for cell in row.cells if cell != "")
    return isinstance(first_cell, str) and TOTAL_LABEL_PATTERN.fullmatch(first_cell) is not None


def _convert_value(value: object) -> Cell:
    if value is None:
        return ""
    if isinstance(value, date):
        return value.date() if isinstance(value, datetime) else value
    if isinstance(value, int | float) and not isinstance(value, bool):
        # Excel keeps 15 significant digits; the rest is binary noise.
        return Decimal(f"{value:.15g}")
    text = INVISIBLE_CHARACTER_PATTERN.sub("", str(value)).strip()
    match = TEXT_MARKER_PATTERN.fullmatch(text)
    return (match[1] or match[2] or "") if match else text
