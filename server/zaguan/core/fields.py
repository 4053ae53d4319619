"""Input field types. Forms and the importer share them, so each rule is declared once."""

import re
from datetime import date, datetime
from decimal import Decimal
from typing import Annotated

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, AwareDatetime, BeforeValidator, Field, StringConstraints

from zaguan.core.clock import get_today
from zaguan.core.formatting import format_cents
from zaguan.core.validation import build_validation_error

MAX_AMOUNT_CENTS = 999_999_999_999
MIN_TERM_YEARS = 5
MAX_TERM_YEARS = 30
MIN_YEAR = 1990
MAX_YEAR = 2100

PHONE_SEPARATOR_PATTERN = re.compile(r"[\s().\-\u2010-\u2015\u200e\u200f\u202a-\u202e]")
# The country code and the former mobile prefixes may precede the ten digits.
PHONE_PATTERN = re.compile(r"(?:\+?521?|04[45])?([0-9]{10})")
CURP_PATTERN = re.compile(
    r"[A-Z][AEIOUX][A-Z]{2}[0-9]{2}(0[1-9]|1[0-2])(0[1-9]|[12][0-9]|3[01])[HMX][A-Z]{5}[A-Z0-9][0-9]"
)


def collapse_whitespace(value: object) -> object:
    return " ".join(value.split()) if isinstance(value, str) else value


def convert_blank_to_none(value: object) -> object:
    return None if isinstance(value, str) and not value.strip() else value


def normalize_phone(value: str) -> str:
    match = PHONE_PATTERN.fullmatch(PHONE_SEPARATOR_PATTERN.sub("", value))
    if match is None:
        raise build_validation_error("El teléfono debe tener 10 dígitos.")
    return match[1]


def normalize_curp(value: str) -> str:
    curp = "".join(value.split()).upper()
    if not CURP_PATTERN.fullmatch(curp):
        raise build_validation_error("La CURP no es válida. Revisa sus 18 caracteres.")
    return curp


def normalize_email(value: str) -> str:
    try:
        address = validate_email(value.strip(), check_deliverability=False, test_environment=True)
    except EmailNotValidError as error:
        raise build_validation_error("Escribe un correo válido.") from error
    return address.normalized.lower()


def validate_amount(cents: int) -> int:
    if cents <= 0:
        raise build_validation_error("El monto debe ser mayor que $0.")
    if cents > MAX_AMOUNT_CENTS:
        raise build_validation_error(f"El monto máximo es {format_cents(MAX_AMOUNT_CENTS)}.")
    return cents


def validate_term(years: int) -> int:
    if not MIN_TERM_YEARS <= years <= MAX_TERM_YEARS:
        raise build_validation_error(
            f"El plazo debe ser de {MIN_TERM_YEARS} a {MAX_TERM_YEARS} años."
        )
    return years


def validate_year(value: date | datetime) -> date | datetime:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise build_validation_error(f"Usa una fecha entre {MIN_YEAR} y {MAX_YEAR}.")
    return value


def validate_not_future(day: date) -> date:
    if day > get_today():
        raise build_validation_error("La fecha no puede ser posterior a hoy.")
    return day


BlankAsNone = BeforeValidator(convert_blank_to_none)

# A name, label or title: one line.
Name = Annotated[
    str, StringConstraints(min_length=1, max_length=200), BeforeValidator(collapse_whitespace)
]
# A note or reason: line breaks are kept.
Note = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=2000)]
SearchText = Annotated[str, StringConstraints(max_length=100)]
Phone = Annotated[str, AfterValidator(normalize_phone)]
Curp = Annotated[str, AfterValidator(normalize_curp)]
Email = Annotated[str, StringConstraints(max_length=254), AfterValidator(normalize_email)]
AmountCents = Annotated[int, Field(strict=True), AfterValidator(validate_amount)]
TermYears = Annotated[int, Field(strict=True), AfterValidator(validate_term)]
CommissionRatePct = Annotated[Decimal, Field(ge=0, le=5, decimal_places=3)]
CalendarDate = Annotated[date, AfterValidator(validate_year)]
PastOrPresentDate = Annotated[CalendarDate, AfterValidator(validate_not_future)]
Instant = Annotated[AwareDatetime, AfterValidator(validate_year)]

OptionalName = Annotated[Name | None, BlankAsNone]
OptionalNote = Annotated[Note | None, BlankAsNone]
OptionalPhone = Annotated[Phone | None, BlankAsNone]
OptionalCurp = Annotated[Curp | None, BlankAsNone]
OptionalEmail = Annotated[Email | None, BlankAsNone]
