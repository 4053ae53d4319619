"""Scans a worksheet's XML for what openpyxl's read-only mode reports too late or not at all."""

import re
from dataclasses import replace

from openpyxl.utils import column_index_from_string

from zaguan.features.imports import errors
from zaguan.features.imports.sheets import MAX_COLUMN_COUNT, SheetRow

# Excel's 16,384 columns, at six tags for a cell with a formula and a value.
MAX_TAG_COUNT_PER_ROW = 100_000
ROW_TAG_PATTERN = re.compile(rb"<(?:\w+:)?row\b")
MERGED_RANGE_PATTERN = re.compile(rb'mergeCell ref="([A-Z]{1,3})([0-9]+):[A-Z]{1,3}([0-9]+)"')


def require_row_width_limit(xml: bytes) -> None:
    """openpyxl builds a whole row in memory before it yields any of its cells."""
    rows_xml = xml.rpartition(b"sheetData>")[0]
    for row_xml in ROW_TAG_PATTERN.split(rows_xml):
        if row_xml.count(b"<") > MAX_TAG_COUNT_PER_ROW:
            raise errors.build_column_count_error(MAX_COLUMN_COUNT)


def fill_merged_cells(rows: list[SheetRow], xml: bytes) -> list[SheetRow]:
    """Copy each merged cell's value down the rows that it spans. Only the first one stores it."""
    rows_by_number = {row.number: row for row in rows}
    for column_letters, first_text, last_text in MERGED_RANGE_PATTERN.findall(xml):
        column_index = column_index_from_string(column_letters.decode()) - 1
        first_row = rows_by_number.get(int(first_text))
        if first_row is None or (value := first_row.get_cell(column_index)) == "":
            continue
        for number in range(first_row.number + 1, min(int(last_text), rows[-1].number) + 1):
            if row := rows_by_number.get(number):
                cells = row.cells + [""] * (column_index + 1 - len(row.cells))
                cells[column_index] = value
                indexes = (*row.merged_column_indexes, column_index)
                rows_by_number[number] = replace(row, cells=cells, merged_column_indexes=indexes)
    return list(rows_by_number.values())
