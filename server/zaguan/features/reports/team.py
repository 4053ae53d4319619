"""The admin's breakdowns of a period: by broker against their goal, and by participant."""

from uuid import UUID

from sqlalchemy import case, func, literal, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from zaguan.features.reports.goals import build_goal_progress, is_goal_in_period
from zaguan.features.reports.periods import Period
from zaguan.features.reports.schemas import BrokerTotal, ParticipantTotal, TeamReport
from zaguan.features.reports.scope import is_signed_in_period, sum_cents, sum_uncollected_cents
from zaguan.models.commissions import CommissionShare
from zaguan.models.credits import Credit
from zaguan.models.users import MonthlyGoal, User


async def get_team_report(session: AsyncSession, *, agency_id: UUID, period: Period) -> TeamReport:
    return TeamReport(
        has_whole_months=period.has_whole_months,
        brokers=await _list_broker_totals(session, agency_id, period),
        participants=await _list_participant_totals(session, agency_id, period),
    )


async def _list_broker_totals(
    session: AsyncSession, agency_id: UUID, period: Period
) -> list[BrokerTotal]:
    """Return every active user, and each deactivated one who signed in the period."""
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
    rows = await session.execute(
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
    return [
        BrokerTotal(
            user_id=row.id,
            name=row.name,
            signed_count=row.signed_count,
            **dict(build_goal_progress(row.signed_cents, row.goal_cents)),
        )
        for row in rows
    ]


async def _list_participant_totals(
    session: AsyncSession, agency_id: UUID, period: Period
) -> list[ParticipantTotal]:
    """Return one total per user, and one per label whatever its letter case."""
    label_key = case((CommissionShare.user_id.is_(None), func.lower(CommissionShare.party_label)))
    totals = (
        select(
            CommissionShare.user_id,
            func.min(CommissionShare.party_label).label("party_label"),
            sum_cents(CommissionShare.amount_cents).label("share_cents"),
            sum_uncollected_cents(CommissionShare.amount_cents).label("receivable_cents"),
            func.bool_or(CommissionShare.amount_cents.is_(None)).label("has_pending_rate"),
        )
        .join_from(CommissionShare, Credit)
        .where(is_signed_in_period(agency_id, period))
        .group_by(CommissionShare.user_id, label_key)
        .subquery()
    )
    name = func.coalesce(User.name, totals.c.party_label).label("name")
    rows = await session.execute(
        select(totals, name)
        .outerjoin_from(totals, User, User.id == totals.c.user_id)
        .order_by(totals.c.share_cents.desc(), name)
    )
    return [ParticipantTotal.model_validate(row) for row in rows]
