from typing import Annotated
from uuid import UUID

from pydantic import Field, Json, WithJsonSchema

from zaguan.core.schemas import RequestModel, ResponseModel
from zaguan.features.imports.columns import ImportField
from zaguan.features.imports.sheets import MAX_COLUMN_COUNT

ColumnIndex = Annotated[int, Field(ge=0, lt=MAX_COLUMN_COUNT)]
JsonText = WithJsonSchema({"type": "string", "contentMediaType": "application/json"})


class ImportOptions(RequestModel):
    """The multipart fields beside the file. Mappings are JSON text."""

    # Replaces the match by headers.
    column_mapping: Annotated[Json[dict[ImportField, ColumnIndex]], JsonText] | None = None
    sheet_name: str | None = None
    # The user who takes the rows of each `UnknownBroker.name`.
    broker_assignments: Annotated[Json[dict[str, UUID]], JsonText] | None = None
    are_signings_collected: bool | None = None


class SheetColumn(ResponseModel):
    index: int
    header: str
    sample_value: str


class FieldMatch(ResponseModel):
    field: ImportField
    label: str
    is_required: bool
    column_index: int | None


class UnknownBroker(ResponseModel):
    # Empty for the rows that name no broker, which go to the importing admin by default.
    name: str
    row_count: int


class RowReport(ResponseModel):
    row_number: int
    client_name: str
    detail: str


class RowReports(ResponseModel):
    total_count: int
    # The first rows only. `ImportSummary.skipped_rows_csv` has every skipped one.
    items: list[RowReport]


class ImportSummary(ResponseModel):
    client_count: int
    credit_count: int
    signed_count: int
    # Signings with no commission rate in the file or on their bank.
    pending_rate_count: int
    pending_rate_bank_names: list[str]
    accepted_rows: RowReports
    duplicate_rows: RowReports
    invalid_rows: RowReports
    skipped_rows_csv: str | None


class ImportPreview(ResponseModel):
    sheet_name: str | None
    sheet_names: list[str]
    columns: list[SheetColumn]
    field_matches: list[FieldMatch]
    unknown_brokers: list[UnknownBroker]
    # Signings with a rate, when the file has no column to say whether they were collected.
    undecided_collection_count: int
    summary: ImportSummary
