"""The admin's breakdowns of a period: by broker against their goal, and by participant."""

from typing import Any
from uuid import UUID

from sqlalchemy import Select, case, func, literal, or_, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from zaguan.core.database import cache_statement
from zaguan.features.reports.goals import build_goal_progress, is_goal_in_period
from zaguan.features.reports.periods import Period
from zaguan.features.reports.schemas import BrokerTotal, ParticipantTotal, TeamReport
from zaguan.features.reports.scope import is_signed_in_period, sum_cents, sum_uncollected_cents
from zaguan.models.commissions import CommissionShare
from zaguan.models.credits import Credit
from zaguan.models.users import MonthlyGoal, User


async def get_team_report(session: AsyncSession, *, agency_id: UUID, period: Period) -> TeamReport:
    broker_rows = await session.execute(_select_broker_totals(agency_id, period))
    participant_rows = await session.execute(_select_participant_totals(agency_id, period))
    return TeamReport(
        has_whole_months=period.has_whole_months,
        brokers=[
            BrokerTotal(
                user_id=row.id,
                name=row.name,
                signed_count=row.signed_count,
                **dict(build_goal_progress(row.signed_cents, row.goal_cents)),
            )
            for row in broker_rows
        ],
        participants=[ParticipantTotal.model_validate(row) for row in participant_rows],
    )


@cache_statement
def _select_broker_totals(agency_id: UUID, period: Period) -> Select[*tuple[Any, ...]]:
    """Select every active user, and each deactivated one who signed in the period."""
    signings = (
        select(
            Credit.broker_user_id,
            sum_cents(Credit.signed_cents).label("signed_cents"),
            func.count().label("signed_count"),
        )
        .where(is_signed_in_period(agency_id, period))
        .group_by(Credit.broker_user_id)
        .subquery()
    )
    goal = select(sum_cents(MonthlyGoal.goal_cents)).where(
        MonthlyGoal.user_id == User.id, is_goal_in_period(period)
    )
    signed_cents = func.coalesce(signings.c.signed_cents, 0).label("signed_cents")
    return (
        select(
            User.id,
            User.name,
            signed_cents,
            func.coalesce(signings.c.signed_count, 0).label("signed_count"),
            (goal if period.has_whole_months else literal(0)).label("goal_cents"),
        )
        .outerjoin(signings, signings.c.broker_user_id == User.id)
        .where(User.agency_id == agency_id, or_(User.active, signings.c.signed_count > 0))
        .order_by(signed_cents.desc(), User.name)
    )


@cache_statement
def _select_participant_totals(agency_id: UUID, period: Period) -> Select[*tuple[Any, ...]]:
    """Select one total per user, and one per label whatever its letter case."""
    # OFFSET 0 keeps this an index lookup per credit. A plain join may scan every agency's shares.
    shares = (
        select(CommissionShare.user_id, CommissionShare.party_label, CommissionShare.amount_cents)
        .where(CommissionShare.credit_id == Credit.id)
        .offset(0)
        .lateral()
    )
    label_key = case((shares.c.user_id.is_(None), func.lower(shares.c.party_label)))
    totals = (
        select(
            shares.c.user_id,
            func.min(shares.c.party_label).label("party_label"),
            sum_cents(shares.c.amount_cents).label("share_cents"),
            sum_uncollected_cents(shares.c.amount_cents).label("receivable_cents"),
            func.bool_or(shares.c.amount_cents.is_(None)).label("has_pending_rate"),
        )
        .join_from(Credit, shares, true())
        .where(is_signed_in_period(agency_id, period))
        .group_by(shares.c.user_id, label_key)
        .subquery()
    )
    name = func.coalesce(User.name, totals.c.party_label).label("name")
    return (
        select(totals, name)
        .outerjoin_from(totals, User, User.id == totals.c.user_id)
        .order_by(totals.c.share_cents.desc(), name)
    )
