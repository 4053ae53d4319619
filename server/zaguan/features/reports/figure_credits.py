"""The paged list of the credits behind one figure."""

from dataclasses import dataclass
from typing import Any

from sqlalchemy import ColumnElement, Select, and_, case, func, select, true, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from zaguan.access.current_user import require_admin
from zaguan.access.scopes import is_client_visible
from zaguan.core.database import cache_statement
from zaguan.core.pagination import DATE_AND_ID_KEY, PAGE_QUERY_LIMIT, decode_cursor, split_page
from zaguan.features.reports.periods import Period
from zaguan.features.reports.schemas import (
    ReportCredit,
    ReportCreditPage,
    ReportCreditTotal,
    ReportFigure,
)
from zaguan.features.reports.scope import (
    ReportScope,
    is_rate_pending,
    is_signed_in_period,
    sum_cents,
)
from zaguan.models.agencies import Bank
from zaguan.models.clients import Client
from zaguan.models.commissions import CommissionShare
from zaguan.models.credits import Credit
from zaguan.models.users import User


@dataclass(frozen=True)
class FigureFilter:
    figure: ReportFigure
    scope: ReportScope
    period: Period
    # Replaces the scope's participant in the share figure. Only an admin may set it.
    party_label: str | None


async def list_figure_credits(
    session: AsyncSession, *, figure_filter: FigureFilter, cursor: str | None
) -> ReportCreditPage:
    """List newest first."""
    if figure_filter.party_label is not None:
        require_admin(figure_filter.scope.user)
    total = None
    if cursor is None:
        result = await session.execute(_select_total(figure_filter))
        total = ReportCreditTotal.model_validate(result.one())

    result = await session.execute(_select_page(figure_filter, cursor))
    rows, next_cursor = split_page(result.all(), lambda row: (row.signed_at, row.id))
    return ReportCreditPage(
        items=[ReportCredit.model_validate(row) for row in rows],
        next_cursor=next_cursor,
        total=total,
    )


@cache_statement
def _select_total(figure_filter: FigureFilter) -> Select[int, int, int]:
    amount_cents = _select_amounts(figure_filter).subquery().c.amount_cents
    return select(
        sum_cents(amount_cents).label("amount_cents"),
        func.count().label("credit_count"),
        func.count().filter(amount_cents.is_(None)).label("pending_rate_count"),
    )


@cache_statement
def _select_page(figure_filter: FigureFilter, cursor: str | None) -> Select[*tuple[Any, ...]]:
    user = figure_filter.scope.user
    amounts = _select_amounts(figure_filter)
    if cursor is not None:
        sort_key = decode_cursor(cursor, DATE_AND_ID_KEY)
        amounts = amounts.where(tuple_(Credit.signed_at, Credit.id) < sort_key)
    newest_first = (Credit.signed_at.desc(), Credit.id.desc())
    page = amounts.order_by(*newest_first).limit(PAGE_QUERY_LIMIT).subquery()
    return (
        select(
            Credit.id,
            case((Client.id.is_not(None), Credit.id)).label("credit_id"),
            Client.full_name.label("client_name"),
            Bank.name.label("bank_name"),
            User.name.label("broker_name"),
            Credit.signed_at,
            Credit.commission_collected_at.is_not(None).label("is_collected"),
            page.c.amount_cents,
        )
        .join_from(page, Credit, Credit.id == page.c.id)
        .join(Bank, Bank.id == Credit.bank_id)
        .join(User, User.id == Credit.broker_user_id)
        .outerjoin(Client, and_(Client.id == Credit.client_id, is_client_visible(user)))
        .order_by(*newest_first)
    )


def _select_amounts(figure_filter: FigureFilter) -> Select[*tuple[Any, ...]]:
    """Select `id` and `amount_cents`, with one row for each credit that counts for the figure."""
    scope = figure_filter.scope
    credit_ids = select(Credit.id).where(
        is_signed_in_period(scope.user.agency_id, figure_filter.period)
    )
    gross = credit_ids.add_columns(Credit.commission_gross_cents.label("amount_cents"))
    match figure_filter.figure:
        case ReportFigure.SIGNED:
            signed = credit_ids.add_columns(Credit.signed_cents.label("amount_cents"))
            return signed.where(scope.includes_broker())
        case ReportFigure.GROSS:
            return gross.where(scope.includes_broker())
        case ReportFigure.RECEIVABLE:
            return gross.where(scope.includes_broker(), Credit.commission_collected_at.is_(None))
        case ReportFigure.PENDING_RATE:
            return gross.where(is_rate_pending(scope))
        case ReportFigure.SHARE:
            # A user may hold two shares of one credit: as its broker, and by name.
            shares = (
                select(func.sum(CommissionShare.amount_cents).label("amount_cents"))
                .where(
                    CommissionShare.credit_id == Credit.id,
                    _is_participant_share(scope, figure_filter.party_label),
                )
                .having(func.count() > 0)
                .lateral()
            )
            return credit_ids.add_columns(shares.c.amount_cents).join_from(Credit, shares, true())


def _is_participant_share(scope: ReportScope, party_label: str | None) -> ColumnElement[bool]:
    if party_label is None:
        return CommissionShare.user_id == scope.participant_id
    return and_(
        CommissionShare.user_id.is_(None),
        func.lower(CommissionShare.party_label) == func.lower(party_label),
        scope.includes_broker(),
    )
