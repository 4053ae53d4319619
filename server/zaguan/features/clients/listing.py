"""The client list: search, filters and each row's credit, in one statement."""

from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, bindparam, func, select, true
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.ext.asyncio import AsyncSession

from zaguan.access.current_user import CurrentUser
from zaguan.access.scopes import select_visible_clients, select_visible_credits
from zaguan.access.search import build_search_conditions
from zaguan.core.database import cache_statement
from zaguan.core.pagination import ID_KEY, PAGE_QUERY_LIMIT, decode_cursor, split_page
from zaguan.features.clients.schemas import ClientFilters, ClientListItem, ClientPage
from zaguan.features.credits.schemas import CreditSummary
from zaguan.features.credits.summaries import SELECT_SUMMARIES, build_credit_conditions
from zaguan.models.clients import Client
from zaguan.models.credits import Credit

# The first page starts below this identifier, so every page runs the same statement.
MAX_ID = UUID(int=2**128 - 1)


async def list_clients(
    session: AsyncSession, *, user: CurrentUser, filters: ClientFilters
) -> ClientPage:
    """Return one page of clients, newest first."""
    statement = select_list_rows(user, filters.model_copy(update={"cursor": None}))
    before_id = decode_cursor(filters.cursor, ID_KEY) if filters.cursor else MAX_ID
    result = await session.execute(statement, {"before_id": before_id})
    rows, next_cursor = split_page(result.all(), lambda row: row.client_id)
    return ClientPage(items=[build_list_item(row) for row in rows], next_cursor=next_cursor)


@cache_statement
def select_list_rows(user: CurrentUser, filters: ClientFilters) -> Select[*tuple[Any, ...]]:
    page = select_client_page(user, filters).subquery("page")
    credit = (
        SELECT_SUMMARIES.where(
            Credit.client_id == page.c.client_id, *build_credit_conditions(filters)
        )
        .order_by(Credit.id.desc())
        .limit(1)
        .lateral("credit")
    )
    credit_count = select(func.count()).where(Credit.client_id == page.c.client_id)
    return (
        select(page, credit, credit_count.scalar_subquery().label("credit_count"))
        .outerjoin_from(page, credit, true())
        .order_by(page.c.client_id.desc())
    )


def select_client_page(user: CurrentUser, filters: ClientFilters) -> Select[*tuple[Any, ...]]:
    statement: Select[Any]
    if credit_conditions := build_credit_conditions(filters):
        # Paging from the credits' side walks an index that holds only the matching clients.
        client_id = Credit.client_id
        statement = (
            select_visible_credits(user).where(*credit_conditions).ext(distinct_on(client_id))
        )
    else:
        client_id = Client.id
        statement = select_visible_clients(user)

    statement = statement.where(
        Client.archived_at.is_not(None) if filters.archived else Client.archived_at.is_(None),
        *build_search_conditions(filters.q),
        client_id < bindparam("before_id"),
    )
    if filters.broker:
        statement = statement.where(Client.owner_user_id == filters.broker)
    return (
        statement.with_only_columns(
            client_id.label("client_id"),
            Client.full_name,
            Client.phone,
            Client.created_at.label("client_created_at"),
        )
        .order_by(client_id.desc())
        .limit(PAGE_QUERY_LIMIT)
    )


def build_list_item(row: Row[*tuple[Any, ...]]) -> ClientListItem:
    return ClientListItem(
        id=row.client_id,
        full_name=row.full_name,
        phone=row.phone,
        created_at=row.client_created_at,
        credit_count=row.credit_count,
        credit=CreditSummary.model_validate(row) if row.id else None,
    )
