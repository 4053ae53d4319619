"""Reads an uploaded .xlsx or .csv file. The format comes from the content, not from the name."""

import filetype

from zaguan.features.imports import errors
from zaguan.features.imports.csv_reader import read_csv
from zaguan.features.imports.sheets import MAX_FILE_BYTES, Sheet
from zaguan.features.imports.workbook_reader import read_workbook

ZIP_SIGNATURE = b"PK\x03\x04"
# Both .xls files and password-protected .xlsx files are OLE containers.
OLE_SIGNATURE = b"\xd0\xcf\x11\xe0"


def read_sheet(content: bytes, *, sheet_name: str | None = None) -> Sheet:
    if len(content) > MAX_FILE_BYTES:
        raise errors.build_size_error(MAX_FILE_BYTES)
    if content.startswith(OLE_SIGNATURE):
        raise errors.build_legacy_workbook_error()
    if content.startswith(ZIP_SIGNATURE):
        return read_workbook(content, sheet_name)
    if filetype.guess_extension(content) in ("pdf", "jpg", "png", "heic"):
        raise errors.build_format_error("the file is an image or a PDF")
    return read_csv(content)
