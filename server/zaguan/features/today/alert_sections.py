"""The sections of Hoy that list credits. Each has one row per credit, oldest credit first."""

from datetime import datetime, timedelta
from typing import Any

from sqlalchemy import Select, func
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.ext.asyncio import AsyncSession

from zaguan.access.current_user import CurrentUser
from zaguan.access.scopes import select_visible_offers, select_visible_requirements
from zaguan.core.clock import get_local_date
from zaguan.core.pagination import ID_KEY, decode_cursor, split_page
from zaguan.features.today.schemas import (
    MAX_SECTION_COUNT,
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
DOCUMENT_EXPIRY_WARNING = timedelta(days=7)
OFFER_EXPIRY_WARNING = timedelta(days=15)

# Selects the item columns of `CreditAlert`, ordered by credit and then most urgent item first.
ItemStatement = Select[*tuple[Any, ...]]

IS_OPEN = Credit.stage.in_(OPEN_STAGES)
IS_MISSING = DocumentRequirement.status.in_(MISSING_STATUSES)


def select_documents(user: CurrentUser) -> ItemStatement:
    return (
        select_visible_requirements(user)
        .with_only_columns(
            DocumentRequirement.id.label("item_id"), DocumentRequirement.label.label("item_label")
        )
        .order_by(Credit.id)
    )


def select_unreviewed_documents(user: CurrentUser, now: datetime) -> ItemStatement:
    return (
        select_documents(user)
        .add_columns(DocumentRequirement.updated_at.label("since"))
        .where(
            DocumentRequirement.agency_id == user.agency_id,
            DocumentRequirement.status == RequirementStatus.UPLOADED,
            Credit.stage.not_in(FINAL_STAGES),
        )
        .order_by(DocumentRequirement.updated_at, DocumentRequirement.position)
    )


def select_missing_documents(user: CurrentUser, now: datetime) -> ItemStatement:
    return (
        select_documents(user)
        .add_columns(DocumentRequirement.requested_at.label("since"))
        .where(
            IS_OPEN, IS_MISSING, DocumentRequirement.requested_at < now - MISSING_DOCUMENT_THRESHOLD
        )
        .order_by(DocumentRequirement.requested_at, DocumentRequirement.position)
    )


def select_expiring_documents(user: CurrentUser, now: datetime) -> ItemStatement:
    return (
        select_documents(user)
        .add_columns(DocumentRequirement.expires_on)
        .where(
            IS_OPEN,
            DocumentRequirement.agency_id == user.agency_id,
            DocumentRequirement.expires_on <= get_local_date(now) + DOCUMENT_EXPIRY_WARNING,
        )
        .order_by(DocumentRequirement.expires_on, DocumentRequirement.position)
    )


def select_expired_links(user: CurrentUser, now: datetime) -> ItemStatement:
    """The items are the documents that the client still owes."""
    return (
        select_documents(user)
        .join_from(Credit, PortalLink)
        .add_columns(PortalLink.expires_at.label("since"))
        .where(IS_OPEN, IS_MISSING, ~PortalLink.revoked, PortalLink.expires_at <= now)
        .order_by(DocumentRequirement.position)
    )


def select_expiring_offers(user: CurrentUser, now: datetime) -> ItemStatement:
    return (
        select_visible_offers(user)
        .join_from(BankOffer, Bank)
        .with_only_columns(
            BankOffer.id.label("item_id"), Bank.name.label("item_label"), BankOffer.expires_on
        )
        .where(
            IS_OPEN,
            BankOffer.is_chosen,
            BankOffer.expires_on <= get_local_date(now) + OFFER_EXPIRY_WARNING,
        )
        .order_by(Credit.id)
    )


SELECT_ITEMS_BY_SECTION = {
    AlertSectionName.UNREVIEWED_DOCUMENTS: select_unreviewed_documents,
    AlertSectionName.MISSING_DOCUMENTS: select_missing_documents,
    AlertSectionName.EXPIRING_DOCUMENTS: select_expiring_documents,
    AlertSectionName.EXPIRED_LINKS: select_expired_links,
    AlertSectionName.EXPIRING_OFFERS: select_expiring_offers,
}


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
    statement = (
        SELECT_ITEMS_BY_SECTION[name](user, now)
        .add_columns(
            Credit.id.label("credit_id"),
            Client.full_name.label("client_name"),
            func.count().over(partition_by=Credit.id).label("item_count"),
        )
        .ext(distinct_on(Credit.id))
    )
    if scope is TodayScope.MINE:
        statement = statement.where(Credit.broker_user_id == user.id)
    if cursor:
        statement = statement.where(Credit.id > decode_cursor(cursor, ID_KEY))

    rows = (await session.execute(statement.limit(MAX_SECTION_COUNT))).all()
    items, next_cursor = split_page(rows, lambda row: row.credit_id, page_size)
    return AlertSection(items=items, next_cursor=next_cursor, count=len(rows))
