import io
import re
import zipfile
import zlib
from collections.abc import Iterator
from itertools import islice

from openpyxl.cell import Cell, MergedCell
from openpyxl.reader.excel import ExcelReader
from openpyxl.worksheet.worksheet import Worksheet

from zaguan.core.body_limit import MEGABYTE
from zaguan.features.imports import errors
from zaguan.features.imports.columns import count_named_fields
from zaguan.features.imports.sheets import (
    HEADER_SEARCH_ROW_COUNT,
    MAX_COLUMN_COUNT,
    Sheet,
    collect_rows,
    split_header,
)
from zaguan.features.imports.worksheet_xml import fill_merged_cells, require_row_width_limit

# A full sheet of 20,000 rows and 40 columns unzips to about 35 MB.
MAX_UNZIPPED_BYTES = 60 * MEGABYTE
# A quoted or escaped percent sign is only decoration, and does not scale the number.
PERCENT_FORMAT_PATTERN = re.compile(r'("[^"]*"|\\.|[^"\\%])*%')
# What openpyxl lets through from a damaged file. XML parse errors are SyntaxErrors.
DAMAGED_WORKBOOK_ERRORS = (
    zipfile.BadZipFile,
    zlib.error,
    EOFError,
    LookupError,
    OSError,
    RuntimeError,
    SyntaxError,
    TypeError,
    ValueError,
)


def read_workbook(content: bytes, sheet_name: str | None) -> Sheet:
    """Read the worksheet `sheet_name`, or else the one with the most recognized headers."""
    try:
        return _load_sheet(content, sheet_name)
    except DAMAGED_WORKBOOK_ERRORS as error:
        raise errors.build_format_error(f"unreadable workbook: {type(error).__name__}") from error


def _require_archive_limits(archive: zipfile.ZipFile) -> None:
    if sum(member.file_size for member in archive.infolist()) > MAX_UNZIPPED_BYTES:
        raise errors.build_unzipped_size_error(MAX_UNZIPPED_BYTES)
    for path in archive.namelist():
        require_row_width_limit(archive.read(path))


def _load_sheet(content: bytes, sheet_name: str | None) -> Sheet:
    # Unlike `load_workbook`, the reader also tells which member of the archive holds each sheet.
    reader = ExcelReader(io.BytesIO(content), read_only=True, data_only=True, keep_links=False)
    with reader.archive as archive:
        _require_archive_limits(archive)
        reader.read()
        paths = {sheet.name: link.target for sheet, link in reader.parser.find_sheets()}
        worksheets = {
            worksheet.title: worksheet
            for worksheet in reader.wb.worksheets
            if worksheet.sheet_state == "visible"
        }
        if sheet_name not in worksheets:
            sheet_name = max(worksheets, key=lambda name: _score_worksheet(worksheets[name]))
        rows = collect_rows(_iterate_worksheet(worksheets[sheet_name]))
        rows = fill_merged_cells(rows, archive.read(paths[sheet_name]))

    # A CSV row wider than its header is misaligned, but a worksheet's is only a column of notes.
    column_count = max((len(row.cells) for row in rows), default=0)
    headers, data_rows = split_header(rows)
    headers += [""] * (column_count - len(headers))
    return Sheet(headers, data_rows, sheet_name, tuple(worksheets))


def _score_worksheet(worksheet: Worksheet) -> int:
    """Count the recognized headers of a row that has data below it."""
    records = islice(_iterate_worksheet(worksheet), HEADER_SEARCH_ROW_COUNT + 1)
    candidates = list(filter(any, records))[:-1]
    return max(map(count_named_fields, candidates), default=0)


def _iterate_worksheet(worksheet: Worksheet) -> Iterator[list[object]]:
    # Some programs store a wrong range, which would hide rows and columns.
    worksheet.reset_dimensions()  # type: ignore[attr-defined]  # Only read-only sheets have it.
    for row in worksheet.iter_rows():
        yield [_get_value(cell) for cell in row[: MAX_COLUMN_COUNT + 1]]


def _get_value(cell: Cell | MergedCell) -> object:
    """Return a percentage as its text, since Excel stores 1.15% as 0.0115."""
    if isinstance(cell.value, int | float) and PERCENT_FORMAT_PATTERN.match(cell.number_format):
        return f"{cell.value * 100:.10g}%"
    return cell.value
