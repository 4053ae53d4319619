import csv
import io
from collections.abc import Iterator
from itertools import islice

import charset_normalizer

from zaguan.features.imports import errors
from zaguan.features.imports.sheets import (
    HEADER_SEARCH_ROW_COUNT,
    Sheet,
    collect_rows,
    score_header,
    split_header,
)

DELIMITER_SAMPLE_LENGTH = 20_000
DELIMITERS = (",", ";", "\t", "|")
TEXT_ENCODINGS = ["utf_8", "utf_16", "cp1252"]


def read_csv(content: bytes) -> Sheet:
    decoded = charset_normalizer.from_bytes(
        content, cp_isolation=TEXT_ENCODINGS, threshold=1.0
    ).best()
    if decoded is None:
        raise errors.build_format_error(f"the file is in none of {TEXT_ENCODINGS}")
    text = str(decoded)
    delimiter = max(DELIMITERS, key=lambda candidate: _score_delimiter(text, candidate))
    return Sheet(*split_header(collect_rows(_iterate_csv(text, delimiter))))


def _score_delimiter(text: str, delimiter: str) -> tuple[int, int]:
    lines = text[:DELIMITER_SAMPLE_LENGTH].splitlines()
    records = islice(filter(any, csv.reader(lines, delimiter=delimiter)), HEADER_SEARCH_ROW_COUNT)
    return max(map(score_header, records), default=(0, 0))


def _iterate_csv(text: str, delimiter: str) -> Iterator[list[str]]:
    # Without `strict`, an unclosed quote would silently swallow the following rows.
    reader = csv.reader(
        io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=True
    )
    row_count = 0
    try:
        for record in reader:
            row_count += 1
            yield record
    except csv.Error as error:
        raise errors.build_quoting_error(row_number=row_count + 1) from error
