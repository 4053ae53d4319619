"""What the admin is shown about a plan: the preview, the summary and the skipped rows."""

from collections.abc import Sequence

from zaguan.core.formatting import format_cents, format_long_date, format_pct
from zaguan.core.spreadsheets import encode_csv_header, encode_csv_rows
from zaguan.features.imports import schemas
from zaguan.features.imports.cells import format_cell
from zaguan.features.imports.columns import (
    FIELD_LABELS,
    REQUIRED_FIELDS,
    ColumnMapping,
    ImportField,
)
from zaguan.features.imports.planning import AcceptedRow, ImportPlan, NewCredit
from zaguan.features.imports.rows import SkippedRow
from zaguan.features.imports.sheets import Sheet
from zaguan.models.credits import STAGE_LABELS

MAX_REPORTED_ROW_COUNT = 1000
MAX_UNKNOWN_BROKER_COUNT = 100
MAX_DISPLAY_LENGTH = 80


def build_preview(sheet: Sheet, mapping: ColumnMapping, plan: ImportPlan) -> schemas.ImportPreview:
    return schemas.ImportPreview(
        sheet_name=sheet.name,
        sheet_names=list(sheet.available_names),
        columns=_describe_columns(sheet),
        field_matches=[
            schemas.FieldMatch(
                field=field,
                label=FIELD_LABELS[field],
                is_required=field in REQUIRED_FIELDS,
                column_index=mapping.get(field),
            )
            for field in ImportField
        ],
        unknown_brokers=[
            schemas.UnknownBroker(name=name, row_count=row_count)
            for name, row_count in plan.unknown_broker_counts.most_common(MAX_UNKNOWN_BROKER_COUNT)
        ],
        undecided_collection_count=count_undecided_collections(mapping, plan),
        summary=build_summary(sheet, plan),
    )


def count_undecided_collections(mapping: ColumnMapping, plan: ImportPlan) -> int:
    """In a file with a column of collection dates, an empty cell means not collected."""
    if ImportField.COLLECTED_AT in mapping:
        return 0
    return sum(credit.rate_pct is not None for credit in plan.credits)


def build_summary(sheet: Sheet, plan: ImportPlan) -> schemas.ImportSummary:
    signings = [credit for credit in plan.credits if credit.is_signed]
    pending_bank_names = [credit.bank.name for credit in signings if credit.rate_pct is None]
    return schemas.ImportSummary(
        client_count=sum(row.is_new_client for row in plan.accepted_rows),
        credit_count=len(plan.credits),
        signed_count=len(signings),
        pending_rate_count=len(pending_bank_names),
        pending_rate_bank_names=sorted(set(pending_bank_names)),
        accepted_rows=schemas.RowReports(
            total_count=len(plan.accepted_rows),
            items=list(map(_report_accepted_row, plan.accepted_rows[:MAX_REPORTED_ROW_COUNT])),
        ),
        duplicate_rows=_report_skipped_rows(plan.duplicate_rows),
        invalid_rows=_report_skipped_rows(plan.invalid_rows),
        skipped_rows_csv=_build_skipped_rows_csv(sheet, plan.invalid_rows + plan.duplicate_rows),
    )


def _describe_columns(sheet: Sheet) -> list[schemas.SheetColumn]:
    columns = []
    for index, header in enumerate(sheet.headers):
        cells = (row.get_cell(index) for row in sheet.rows)
        sample_value = next((format_cell(cell) for cell in cells if cell != ""), "")
        if header or sample_value:
            columns.append(
                schemas.SheetColumn(
                    index=index,
                    header=_label_column(sheet.headers, index),
                    sample_value=sample_value[:MAX_DISPLAY_LENGTH],
                )
            )
    return columns


def _label_column(headers: Sequence[str], index: int) -> str:
    label = headers[index][:MAX_DISPLAY_LENGTH]
    if not label:
        return f"Columna {index + 1}"
    return label if headers.count(headers[index]) == 1 else f"{label} (columna {index + 1})"


def _describe_credit(credit: NewCredit) -> list[str]:
    values = credit.values
    details = [credit.bank.name, format_cents(values.signed_cents or values.requested_cents)]
    if values.signed_at is None:
        return [*details, STAGE_LABELS[values.stage]]
    rate = (
        "Tasa pendiente" if credit.rate_pct is None else f"Comisión {format_pct(credit.rate_pct)}"
    )
    return [*details, f"Firmado el {format_long_date(values.signed_at)}", rate]


def _report_accepted_row(row: AcceptedRow) -> schemas.RowReport:
    details = _describe_credit(row.credit) if row.credit else ["Cliente sin crédito"]
    if not row.is_new_client:
        details.append("Otro crédito del mismo cliente")
    return schemas.RowReport(
        row_number=row.row_number,
        client_name=row.client_values.full_name,
        detail=" · ".join(details),
    )


def _report_skipped_rows(rows: Sequence[SkippedRow]) -> schemas.RowReports:
    return schemas.RowReports(
        total_count=len(rows),
        items=[
            schemas.RowReport(
                row_number=row.source.number,
                client_name=row.client_name[:MAX_DISPLAY_LENGTH],
                detail=row.message,
            )
            for row in rows[:MAX_REPORTED_ROW_COUNT]
        ],
    )


def _build_skipped_rows_csv(sheet: Sheet, rows: Sequence[SkippedRow]) -> str | None:
    """Keep the sheet's own columns, so that the corrected file can be imported as it is."""
    if not rows:
        return None
    header = encode_csv_header(["Fila", "Motivo", *sheet.headers])
    body = encode_csv_rows(
        [row.source.number, row.message.replace("\n", " "), *row.source.cells] for row in rows
    )
    return (header + body).decode()
