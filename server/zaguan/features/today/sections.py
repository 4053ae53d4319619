from typing import Any

from sqlalchemy import Select, Subquery, func, select

# Counting stops here, so that a section costs the same however long its backlog is.
MAX_COUNT = 100


def select_counted_page(
    statement: Select[*tuple[Any, ...]], *, sort_column_names: list[str], page_size: int
) -> Subquery:
    """Return the first `page_size` rows of `statement`, each with the capped `row_count`."""
    rows = statement.order_by(*sort_column_names).limit(MAX_COUNT).subquery()
    return (
        select(rows, func.count().over().label("row_count"))
        .order_by(*(rows.c[name] for name in sort_column_names))
        .limit(page_size)
        .subquery()
    )
