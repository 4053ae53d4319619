"""Validates each row of a sheet with the field types of the client and credit forms."""

from dataclasses import dataclass
from itertools import permutations
from typing import Annotated, Self

from pydantic import AfterValidator, BeforeValidator, ValidationError, model_validator

from zaguan.core import fields
from zaguan.core.errors import InvalidFieldError
from zaguan.core.schemas import RequestModel
from zaguan.core.text import fold_text
from zaguan.core.validation import build_validation_error, translate_errors
from zaguan.features.credits.rules import validate_requested_amount
from zaguan.features.imports import cells, dates
from zaguan.features.imports.cells import Cell, format_cell, is_empty_cell
from zaguan.features.imports.columns import FIELD_LABELS, ColumnMapping, ImportField
from zaguan.features.imports.sheets import Sheet, SheetRow
from zaguan.models.credits import Product, Stage

SURNAME_FIELDS = (ImportField.PATERNAL_SURNAME, ImportField.MATERNAL_SURNAME)
LOAN_AMOUNT_FIELDS = (ImportField.REQUESTED_CENTS, ImportField.SIGNED_CENTS)
DATE_FIELDS = (ImportField.SIGNED_AT, ImportField.COLLECTED_AT)
# A row has a credit when any of these has a value.
CREDIT_FIELDS = frozenset(
    {
        ImportField.BANK,
        ImportField.PRODUCT,
        ImportField.REQUESTED_CENTS,
        ImportField.SIGNED_AT,
        ImportField.SIGNED_CENTS,
    }
)
MAX_QUOTED_LENGTH = 40

MISALIGNED_MESSAGE = (
    "Tiene más columnas que el encabezado. Si un dato lleva comas, ponlo entre comillas."
)

CellValues = dict[ImportField, Cell]

FromText = BeforeValidator(format_cell)
Amount = Annotated[
    fields.AmountCents,
    BeforeValidator(cells.parse_cents),
    AfterValidator(cells.validate_amount_scale),
]
Term = Annotated[fields.TermYears, BeforeValidator(cells.parse_term_years)]
Rate = Annotated[fields.CommissionRatePct, BeforeValidator(cells.parse_rate_pct)]
PastDate = Annotated[fields.PastOrPresentDate, BeforeValidator(dates.parse_date)]


class ClientValues(RequestModel):
    full_name: Annotated[fields.Name, BeforeValidator(cells.parse_name)]
    phone: Annotated[fields.Phone, BeforeValidator(cells.parse_phone)]
    email: Annotated[fields.Email, FromText] | None = None
    curp: Annotated[fields.Curp, FromText] | None = None
    broker: Annotated[fields.Name, FromText] = ""


class CreditValues(RequestModel):
    bank: Annotated[fields.Name, FromText]
    product: Annotated[Product, BeforeValidator(cells.parse_product)]
    requested_cents: Amount
    property_value_cents: Amount | None = None
    term_years: Term | None = None
    stage: Annotated[Stage, BeforeValidator(cells.parse_stage)]
    signed_at: PastDate | None = None
    signed_cents: Amount | None = None
    commission_rate_pct: Rate | None = None
    collected_at: PastDate | None = None

    @model_validator(mode="after")
    def validate_combination(self) -> Self:
        if self.stage is Stage.FIRMADO:
            self._validate_signing()
        else:
            self._validate_unsigned_credit()
        try:
            validate_requested_amount(
                requested_cents=self.requested_cents, property_value_cents=self.property_value_cents
            )
        except InvalidFieldError as error:
            raise build_validation_error(error.user_message) from error
        return self

    def _validate_signing(self) -> None:
        if self.signed_at is None or self.signed_cents is None:
            raise build_validation_error("Un crédito firmado necesita fecha y monto de firma.")
        if self.collected_at and self.collected_at < self.signed_at:
            raise build_validation_error("La fecha de cobro no puede ser anterior a la firma.")

    def _validate_unsigned_credit(self) -> None:
        if self.signed_at or self.signed_cents or self.collected_at:
            raise build_validation_error("Tiene datos de firma o cobro, pero no está en Firmado.")
        if self.property_value_cents is None or self.term_years is None:
            raise build_validation_error(
                "Un crédito sin firmar necesita valor del inmueble y plazo."
            )


@dataclass(frozen=True, slots=True)
class ValidRow:
    source: SheetRow
    client: ClientValues
    credit: CreditValues | None


@dataclass(frozen=True, slots=True)
class SkippedRow:
    source: SheetRow
    client_name: str
    message: str


def validate_rows(sheet: Sheet, mapping: ColumnMapping) -> list[ValidRow | SkippedRow]:
    date_indexes = [mapping[field] for field in DATE_FIELDS if field in mapping]
    ambiguous_dates = dates.find_ambiguous_dates(
        {row.get_cell(index) for row in sheet.rows for index in date_indexes}
    )
    return [_validate_row(row, mapping, len(sheet.headers), ambiguous_dates) for row in sheet.rows]


def _validate_row(
    row: SheetRow, mapping: ColumnMapping, column_count: int, ambiguous_dates: dict[Cell, str]
) -> ValidRow | SkippedRow:
    values = _extract_values(row, mapping)
    client_name = format_cell(values.get(ImportField.FULL_NAME, ""))
    if any(cell != "" for cell in row.cells[column_count:]):
        return SkippedRow(row, client_name, MISALIGNED_MESSAGE)

    field_errors: dict[str, str] = {}
    try:
        client = ClientValues.model_validate(values)
    except ValidationError as error:
        field_errors |= translate_errors(error.errors())
    try:
        credit = None if _continues_credit(row, mapping) else _validate_credit(values, mapping)
    except ValidationError as error:
        field_errors |= translate_errors(error.errors())
    for field in DATE_FIELDS:
        if message := ambiguous_dates.get(values.get(field, "")):
            field_errors[field] = message

    if not field_errors:
        return ValidRow(row, client, credit)
    # An amount that `_validate_credit` copied from the other column repeats that column's error.
    for field, source_field in permutations(LOAN_AMOUNT_FIELDS):
        if field not in values and source_field in field_errors:
            field_errors.pop(field, None)
    messages = [_describe_error(name, message, values) for name, message in field_errors.items()]
    return SkippedRow(row, client_name, "\n".join(messages))


def _extract_values(row: SheetRow, mapping: ColumnMapping) -> CellValues:
    values = {
        field: cell
        for field, column_index in mapping.items()
        if not is_empty_cell(cell := row.get_cell(column_index))
    }
    if ImportField.FULL_NAME in values:
        values[ImportField.FULL_NAME] = _join_name(values)
    # Sheets often hold a zero for an amount that is not known.
    for field in (ImportField.SIGNED_CENTS, ImportField.PROPERTY_VALUE_CENTS):
        if cells.is_zero_amount(values.get(field, "")):
            del values[field]
    return values


def _join_name(values: CellValues) -> str:
    """Append the surname columns, unless the name column already includes them."""
    name = format_cell(values[ImportField.FULL_NAME])
    surnames = " ".join(format_cell(values[field]) for field in SURNAME_FIELDS if field in values)
    if not surnames or f" {fold_text(surnames)} " in f" {fold_text(name)} ":
        return name
    return f"{name} {surnames}"


def _continues_credit(row: SheetRow, mapping: ColumnMapping) -> bool:
    """An amount merged over several rows, such as a couple's, is one credit: the first row's."""
    return any(mapping.get(field) in row.merged_column_indexes for field in LOAN_AMOUNT_FIELDS)


def _validate_credit(values: CellValues, mapping: ColumnMapping) -> CreditValues | None:
    if CREDIT_FIELDS.isdisjoint(values):
        return None

    is_signed = ImportField.SIGNED_AT in values
    defaults: CellValues = {ImportField.STAGE: Stage.FIRMADO if is_signed else Stage.PROSPECTO}
    if ImportField.SIGNED_CENTS in values:
        defaults[ImportField.REQUESTED_CENTS] = values[ImportField.SIGNED_CENTS]
    elif (
        is_signed
        and ImportField.REQUESTED_CENTS in values
        and ImportField.SIGNED_CENTS not in mapping
    ):
        # The sheet's only amount column holds the signed amount too.
        defaults[ImportField.SIGNED_CENTS] = values[ImportField.REQUESTED_CENTS]
    return CreditValues.model_validate(defaults | values)


def _describe_error(field_name: str, message: str, values: CellValues) -> str:
    """`field_name` is empty for an error that concerns several fields."""
    if not field_name:
        return message
    field = ImportField(field_name)
    return describe_cell_error(field, values.get(field), message)


def describe_cell_error(field: ImportField, cell: Cell | None, message: str) -> str:
    if cell is None:
        return f"{FIELD_LABELS[field]}: {message}"
    return f"{FIELD_LABELS[field]} «{format_cell(cell)[:MAX_QUOTED_LENGTH]}»: {message}"
