"""The SQL behind `CreditSummary`, shared by the client list, client detail and credit list."""

from typing import Any

from sqlalchemy import ColumnElement, Select, func, select, true

from zaguan.features.credits.schemas import ListFilters
from zaguan.models.agencies import Bank
from zaguan.models.credits import Credit
from zaguan.models.documents import MISSING_STATUSES, DocumentRequirement, RequirementStatus

DOCUMENT_COUNTS = (
    select(
        func.count().label("document_count"),
        func.count()
        .filter(DocumentRequirement.status.in_(MISSING_STATUSES))
        .label("missing_document_count"),
        func.count()
        .filter(DocumentRequirement.status == RequirementStatus.UPLOADED)
        .label("unreviewed_document_count"),
    )
    .where(DocumentRequirement.credit_id == Credit.id)
    .lateral("document_counts")
)


def select_summaries(credit_statement: Select[Credit]) -> Select[*tuple[Any, ...]]:
    """Turn a statement that selects credits into one that selects their summaries."""
    return (
        credit_statement.join_from(Credit, Bank)
        .join_from(Credit, DOCUMENT_COUNTS, true())
        .with_only_columns(
            Credit.id,
            Bank.name.label("bank_name"),
            Credit.product,
            Credit.stage,
            Credit.stage_changed_at,
            Credit.requested_cents,
            Credit.signed_cents,
            Credit.signed_at,
            Credit.created_at,
            *DOCUMENT_COUNTS.columns,
        )
    )


# Unscoped: for the credits of clients that the caller has already limited to visible ones.
SELECT_SUMMARIES = select_summaries(select(Credit))


def build_credit_conditions(filters: ListFilters) -> list[ColumnElement[bool]]:
    conditions = []
    if filters.stage:
        conditions.append(Credit.stage == filters.stage)
    if filters.bank:
        conditions.append(Credit.bank_id == filters.bank)
    return conditions
