from typing import Any
from uuid import UUID

from sqlalchemy import Select, bindparam
from sqlalchemy.ext.asyncio import AsyncSession

from zaguan.access.current_user import CurrentUser
from zaguan.access.lookups import get_one_row
from zaguan.access.scopes import select_visible_credits
from zaguan.access.search import build_search_conditions
from zaguan.core.database import cache_statement
from zaguan.core.pagination import ID_KEY, PAGE_QUERY_LIMIT, decode_cursor, split_page
from zaguan.features.commissions.service import get_commission
from zaguan.features.credits.schemas import CreditDetail, CreditPage, ListFilters
from zaguan.features.credits.summaries import build_credit_conditions, select_summaries
from zaguan.features.documents.queries import list_requirements
from zaguan.features.portal_links.service import get_portal_link_status
from zaguan.features.stages.queries import REVERT_STAGE
from zaguan.models.agencies import Bank
from zaguan.models.clients import Client
from zaguan.models.credits import FINAL_STAGES, Credit
from zaguan.models.users import User

CLIENT_NAME = Client.full_name.label("client_name")


async def list_credits(
    session: AsyncSession, *, user: CurrentUser, filters: ListFilters
) -> CreditPage:
    """Return one page of credits, newest first."""
    statement = (
        select_summaries(select_visible_credits(user))
        .add_columns(Credit.client_id, CLIENT_NAME)
        .where(*build_credit_conditions(filters), *build_search_conditions(filters.q))
    )
    if filters.broker:
        statement = statement.where(Credit.broker_user_id == filters.broker)
    if filters.cursor:
        statement = statement.where(Credit.id < decode_cursor(filters.cursor, ID_KEY))

    result = await session.execute(statement.order_by(Credit.id.desc()).limit(PAGE_QUERY_LIMIT))
    rows, next_cursor = split_page(result.all(), lambda row: row.id)
    return CreditPage(items=rows, next_cursor=next_cursor)


@cache_statement
def select_detail_row(user: CurrentUser) -> Select[*tuple[Any, ...]]:
    return (
        select_visible_credits(user)
        .join_from(Credit, Bank)
        .join_from(Credit, User)
        .add_columns(
            CLIENT_NAME,
            Client.phone,
            Client.owner_user_id,
            Bank.name.label("bank_name"),
            Bank.commission_rate_pct.label("bank_rate_pct"),
            User.name.label("broker_name"),
            REVERT_STAGE,
        )
        .where(Credit.id == bindparam("credit_id"))
    )


async def get_credit_detail(
    session: AsyncSession, *, user: CurrentUser, credit_id: UUID
) -> CreditDetail:
    row = await get_one_row(session, select_detail_row(user), {"credit_id": credit_id})
    credit: Credit = row.Credit
    can_revert = user.is_admin and credit.commission_collected_at is None
    return CreditDetail(
        id=credit.id,
        client_id=credit.client_id,
        client_name=row.client_name,
        client_phone=row.phone,
        owner_user_id=row.owner_user_id,
        bank_id=credit.bank_id,
        bank_name=row.bank_name,
        broker_user_id=credit.broker_user_id,
        broker_name=row.broker_name,
        product=credit.product,
        requested_cents=credit.requested_cents,
        property_value_cents=credit.property_value_cents,
        term_years=credit.term_years,
        co_borrower_name=credit.co_borrower_name,
        created_at=credit.created_at,
        stage=credit.stage,
        stage_changed_at=credit.stage_changed_at,
        signed_at=credit.signed_at,
        signed_cents=credit.signed_cents,
        is_editable=credit.stage not in FINAL_STAGES,
        revert_stage=row.revert_stage if can_revert else None,
        documents=await list_requirements(session, credit_id=credit.id),
        commission=await get_commission(
            session, credit=credit, bank_rate_pct=row.bank_rate_pct, user=user
        ),
        portal_link=await get_portal_link_status(session, credit_id=credit.id),
    )
