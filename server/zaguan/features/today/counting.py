from collections.abc import Sequence
from typing import Any

from sqlalchemy import Row, Select, func, select

from zaguan.core.pagination import PAGE_QUERY_LIMIT

# Counting stops here, so that a section costs the same however long its backlog is.
MAX_SECTION_COUNT = PAGE_QUERY_LIMIT

RowStatement = Select[*tuple[Any, ...]]


def select_counted_page(
    statement: RowStatement, *, sort_columns: Sequence[str], page_size: int
) -> RowStatement:
    """Select one page of `statement` and the row after it, each with the capped row count."""
    rows = statement.order_by(*sort_columns).limit(MAX_SECTION_COUNT).subquery()
    return (
        select(rows, func.count().over().label("row_count"))
        .order_by(*(rows.c[name] for name in sort_columns))
        .limit(page_size + 1)
    )


def get_row_count(rows: Sequence[Row[*tuple[Any, ...]]]) -> int:
    return rows[0].row_count if rows else 0
