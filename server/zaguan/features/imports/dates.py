"""Reads date cells. Text dates are day-first, as in Mexico."""

import calendar
import re
from collections.abc import Collection
from datetime import date, timedelta

from zaguan.core.formatting import MONTH_NAMES
from zaguan.core.text import fold_text
from zaguan.core.validation import build_validation_error
from zaguan.features.imports.cells import Cell, format_cell

MONTH_COUNT = 12
EXCEL_EPOCH = date(1899, 12, 30)
# Excel reads a two-digit year from this value up as 19xx.
FIRST_TWO_DIGIT_YEAR_OF_1900S = 30

# The patterns apply to folded text, in which hyphens, periods and commas have become spaces.
TIME_SUFFIX = r"(?:[ t][0-9]{1,2}:[0-9]{2}.*)?"
YEAR_FIRST_PATTERN = re.compile(r"([0-9]{4})[/ ]([0-9]{1,2})[/ ]([0-9]{1,2})" + TIME_SUFFIX)
DAY_FIRST_PATTERN = re.compile(
    r"(?:(?:lun|mar|mie|jue|vie|sab|dom)[a-z]* )?"
    r"([0-9]{1,2})(?: de |[/ ])([0-9]{1,2}|[a-z]{3,10})(?: del? |[/ ])"
    r"([0-9]{4}|[0-9]{2})" + TIME_SUFFIX
)
# Excel's day numbers from 1982 to 2064, which show when a date cell loses its format.
SERIAL_DATE_PATTERN = re.compile(r"([3-5][0-9]{4})(?: [0-9]+)?")

MONTH_FIRST_MESSAGE = "Este archivo tiene fechas en mes/día/año. Escríbelas como día/mes/año."
SWAPPED_MESSAGE = (
    "Excel pudo invertir el día y el mes, porque otras fechas quedaron como texto. "
    "Revísalas y guárdalas todas como fecha."
)


def parse_date(cell: Cell) -> date:
    if isinstance(cell, date):
        return cell
    text = fold_text(format_cell(cell))
    try:
        if match := SERIAL_DATE_PATTERN.fullmatch(text):
            return EXCEL_EPOCH + timedelta(days=int(match[1]))
        if match := YEAR_FIRST_PATTERN.fullmatch(text):
            return date(int(match[1]), int(match[2]), int(match[3]))
        if match := DAY_FIRST_PATTERN.fullmatch(text):
            return date(_parse_year(match[3]), _parse_month(match[2]), int(match[1]))
    except ValueError as error:
        raise build_validation_error("Esa fecha no existe. Escríbela como día/mes/año.") from error
    raise build_validation_error("Escribe la fecha como día/mes/año, por ejemplo 25/03/2026.")


def find_ambiguous_dates(cells: Collection[Cell]) -> dict[Cell, str]:
    """Return a message for each date whose day and month the other `cells` put in doubt."""
    text_dates = {cell: numbers for cell in cells if (numbers := _find_leading_numbers(cell))}
    excel_dates = [cell for cell in cells if isinstance(cell, date)]
    messages: dict[Cell, str] = {}

    # With 03/25/2026 in the file, 03/04/2026 may be either day.
    if any(first <= MONTH_COUNT < second for first, second in text_dates.values()):
        messages |= {
            cell: MONTH_FIRST_MESSAGE
            for cell, (first, second) in text_dates.items()
            if first != second and first <= MONTH_COUNT
        }
    # An Excel set to the other order stores 03/04 swapped, and leaves only 25/04 as text.
    if (
        text_dates
        and all(max(numbers) > MONTH_COUNT for numbers in text_dates.values())
        and all(cell.day <= MONTH_COUNT for cell in excel_dates)
    ):
        messages |= {cell: SWAPPED_MESSAGE for cell in excel_dates if cell.day != cell.month}
    return messages


def _find_leading_numbers(cell: Cell) -> tuple[int, int] | None:
    match = DAY_FIRST_PATTERN.fullmatch(fold_text(cell)) if isinstance(cell, str) else None
    return (int(match[1]), int(match[2])) if match and match[2].isdigit() else None


def _parse_year(text: str) -> int:
    year = int(text)
    if len(text) == 4:
        return year
    return year + (1900 if year >= FIRST_TWO_DIGIT_YEAR_OF_1900S else 2000)


def _parse_month(text: str) -> int:
    """Return the month of a number, a name or its abbreviation. Excel in English writes "Apr"."""
    for number, name in enumerate(MONTH_NAMES, start=1):
        if name.startswith(text) or calendar.month_name[number].lower().startswith(text):
            return number
    return int(text)
