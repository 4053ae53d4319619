from tests.support.spreadsheets import (
    build_table,
    build_workbook,
    create_csv,
    encode_workbook,
)
from zaguan.features.imports.columns import match_columns
from zaguan.features.imports.reading import read_sheet
from zaguan.features.imports.rows import validate_rows


def validate_file(content):
    sheet = read_sheet(content)
    return validate_rows(sheet, match_columns(sheet.headers))


def validate_workbook(*rows, merged_ranges=()):
    workbook = build_workbook(build_table(*rows))
    for merged_range in merged_ranges:
        workbook.active.merge_cells(merged_range)
    return validate_file(encode_workbook(workbook))


def validate_row(row):
    return validate_file(create_csv(row))[0]
