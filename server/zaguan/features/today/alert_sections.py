"""The sections of Hoy that list credits. Each has one row per credit, oldest credit first."""

from datetime import datetime, timedelta
from typing import Any

from sqlalchemy import ColumnElement, Date, DateTime, SQLColumnExpression, bindparam, func
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession

from zaguan.access.current_user import CurrentUser
from zaguan.access.scopes import select_visible_offers, select_visible_requirements
from zaguan.core.clock import get_local_date
from zaguan.core.database import cache_statement
from zaguan.core.pagination import ID_KEY, decode_cursor, split_page
from zaguan.features.today.counting import RowStatement, get_row_count, select_counted_page
from zaguan.features.today.schemas import (
    AlertSection,
    AlertSectionName,
    TodayScope,
)
from zaguan.models.agencies import Bank
from zaguan.models.clients import Client
from zaguan.models.credits import FINAL_STAGES, OPEN_STAGES, Credit
from zaguan.models.documents import MISSING_STATUSES, DocumentRequirement, RequirementStatus
from zaguan.models.offers import BankOffer
from zaguan.models.portal_links import PortalLink

MISSING_DOCUMENT_THRESHOLD = timedelta(days=7)
DOCUMENT_EXPIRY_WARNING_DAYS = 7
OFFER_EXPIRY_WARNING_DAYS = 15

NOW = bindparam("now", type_=DateTime(timezone=True))
TODAY = bindparam("today", type_=Date)

IS_OPEN = Credit.stage.in_(OPEN_STAGES)
IS_MISSING = DocumentRequirement.status.in_(MISSING_STATUSES)


def pick_first(
    column: SQLColumnExpression[Any], *order: SQLColumnExpression[Any]
) -> ColumnElement[Any]:
    first_value: ColumnElement[Any] = func.array_agg(aggregate_order_by(column, *order))[1]
    return first_value


def select_documents(user: CurrentUser, *, urgency: SQLColumnExpression[Any]) -> RowStatement:
    order = (urgency, DocumentRequirement.position, DocumentRequirement.id)
    return select_visible_requirements(user).with_only_columns(
        pick_first(DocumentRequirement.id, *order).label("item_id"),
        pick_first(DocumentRequirement.label, *order).label("item_label"),
    )


def select_unreviewed_documents(user: CurrentUser) -> RowStatement:
    return (
        select_documents(user, urgency=DocumentRequirement.updated_at)
        .add_columns(func.min(DocumentRequirement.updated_at).label("since"))
        .where(
            DocumentRequirement.agency_id == user.agency_id,
            DocumentRequirement.status == RequirementStatus.UPLOADED,
            Credit.stage.not_in(FINAL_STAGES),
        )
    )


def select_missing_documents(user: CurrentUser) -> RowStatement:
    return (
        select_documents(user, urgency=DocumentRequirement.requested_at)
        .add_columns(func.min(DocumentRequirement.requested_at).label("since"))
        .where(
            IS_OPEN, IS_MISSING, DocumentRequirement.requested_at < NOW - MISSING_DOCUMENT_THRESHOLD
        )
    )


def select_expiring_documents(user: CurrentUser) -> RowStatement:
    return (
        select_documents(user, urgency=DocumentRequirement.expires_on)
        .add_columns(func.min(DocumentRequirement.expires_on).label("expires_on"))
        .where(
            IS_OPEN,
            DocumentRequirement.agency_id == user.agency_id,
            DocumentRequirement.expires_on <= TODAY + DOCUMENT_EXPIRY_WARNING_DAYS,
        )
    )


def select_expired_links(user: CurrentUser) -> RowStatement:
    """The items are the documents that the client still owes."""
    return (
        select_documents(user, urgency=DocumentRequirement.requested_at)
        .join_from(Credit, PortalLink)
        .add_columns(func.min(PortalLink.expires_at).label("since"))
        .where(IS_OPEN, IS_MISSING, ~PortalLink.revoked, PortalLink.expires_at <= NOW)
    )


def select_expiring_offers(user: CurrentUser) -> RowStatement:
    return (
        select_visible_offers(user)
        .join_from(BankOffer, Bank)
        .with_only_columns(
            pick_first(BankOffer.id, BankOffer.expires_on).label("item_id"),
            func.min(Bank.name).label("item_label"),
            func.min(BankOffer.expires_on).label("expires_on"),
        )
        .where(
            IS_OPEN, BankOffer.is_chosen, BankOffer.expires_on <= TODAY + OFFER_EXPIRY_WARNING_DAYS
        )
    )


# Each selects the item columns of `CreditAlert`, as aggregates over one credit's items.
SELECT_ITEMS_BY_SECTION = {
    AlertSectionName.UNREVIEWED_DOCUMENTS: select_unreviewed_documents,
    AlertSectionName.MISSING_DOCUMENTS: select_missing_documents,
    AlertSectionName.EXPIRING_DOCUMENTS: select_expiring_documents,
    AlertSectionName.EXPIRED_LINKS: select_expired_links,
    AlertSectionName.EXPIRING_OFFERS: select_expiring_offers,
}


@cache_statement
def select_alert_page(
    user: CurrentUser, name: AlertSectionName, scope: TodayScope, page_size: int, cursor: str | None
) -> RowStatement:
    statement = (
        SELECT_ITEMS_BY_SECTION[name](user)
        .add_columns(
            Credit.id.label("credit_id"),
            func.min(Client.full_name).label("client_name"),
            func.count().label("item_count"),
        )
        .group_by(Credit.id)
    )
    if scope is TodayScope.MINE:
        statement = statement.where(Credit.broker_user_id == user.id)
    if cursor:
        statement = statement.where(Credit.id > decode_cursor(cursor, ID_KEY))
    return select_counted_page(statement, sort_columns=["credit_id"], page_size=page_size)


async def get_alert_section(
    session: AsyncSession,
    *,
    user: CurrentUser,
    name: AlertSectionName,
    scope: TodayScope,
    now: datetime,
    page_size: int,
    cursor: str | None = None,
) -> AlertSection:
    statement = select_alert_page(user, name, scope, page_size, cursor)
    rows = (await session.execute(statement, {"now": now, "today": get_local_date(now)})).all()
    items, next_cursor = split_page(rows, lambda row: row.credit_id, page_size)
    return AlertSection(items=items, next_cursor=next_cursor, count=get_row_count(rows))
