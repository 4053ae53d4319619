"""The figures of a period, the chart's months and, for the whole agency, the team's totals."""

from typing import Any

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from zaguan.core.clock import get_today
from zaguan.core.database import cache_statement
from zaguan.features.reports.periods import (
    Period,
    format_month_key,
    get_month_period,
    list_chart_months,
)
from zaguan.features.reports.schemas import MonthTotal, ReportSummary
from zaguan.features.reports.scope import (
    ReportScope,
    is_rate_pending,
    is_signed_in_period,
    sum_cents,
    sum_uncollected_cents,
)
from zaguan.features.reports.team import get_team_report
from zaguan.models.commissions import CommissionShare
from zaguan.models.credits import Credit


async def get_summary(
    session: AsyncSession, *, scope: ReportScope, period: Period
) -> ReportSummary:
    figures = await session.execute(_select_figures(scope, period))
    team = None
    if scope.broker_id is None:
        team = await get_team_report(session, agency_id=scope.user.agency_id, period=period)
    return ReportSummary(
        start_date=period.start_date,
        end_date=period.end_date,
        months=await _list_month_totals(session, scope, period),
        team=team,
        **figures.mappings().one(),
    )


@cache_statement
def _select_figures(scope: ReportScope, period: Period) -> Select[*tuple[int, ...]]:
    is_in_period = is_signed_in_period(scope.user.agency_id, period)
    user_share = (
        select(sum_cents(CommissionShare.amount_cents))
        .join_from(CommissionShare, Credit)
        .where(is_in_period, CommissionShare.user_id == scope.participant_id)
    )
    pending_rate = select(func.count(Credit.id)).where(is_in_period, is_rate_pending(scope))
    return select(
        sum_cents(Credit.signed_cents).label("signed_cents"),
        func.count().label("signed_count"),
        sum_cents(Credit.commission_gross_cents).label("gross_cents"),
        sum_uncollected_cents(Credit.commission_gross_cents).label("receivable_cents"),
        user_share.correlate(None).label("user_share_cents"),
        pending_rate.correlate(None).label("pending_rate_count"),
    ).where(is_in_period, scope.includes_broker())


async def _list_month_totals(
    session: AsyncSession, scope: ReportScope, period: Period
) -> list[MonthTotal]:
    months = list_chart_months(period, get_today())
    chart_period = Period(months[0], get_month_period(months[-1]).end_date)
    totals = {
        month: MonthTotal(month=format_month_key(month), signed_cents=0, signed_count=0)
        for month in months
    }
    for row in await session.execute(_select_day_totals(scope, chart_period)):
        total = totals[row.signed_at.replace(day=1)]
        total.signed_cents += row.signed_cents
        total.signed_count += row.signed_count
    return list(totals.values())


@cache_statement
def _select_day_totals(scope: ReportScope, period: Period) -> Select[Any, int, int]:
    """Grouping by day follows the index, where grouping by month would sort every credit."""
    return (
        select(
            Credit.signed_at,
            sum_cents(Credit.signed_cents).label("signed_cents"),
            func.count().label("signed_count"),
        )
        .where(is_signed_in_period(scope.user.agency_id, period), scope.includes_broker())
        .group_by(Credit.signed_at)
    )
