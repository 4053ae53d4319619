"""Whose credits a report covers, and the SQL conditions that every report shares."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    SQLColumnExpression,
    and_,
    case,
    cast,
    exists,
    func,
    or_,
    true,
)
from sqlalchemy.ext.asyncio import AsyncSession

from zaguan.access.current_user import CurrentUser, require_admin
from zaguan.access.lookups import get_visible_user
from zaguan.features.reports.periods import Period
from zaguan.models.commissions import CommissionShare
from zaguan.models.credits import Credit


@dataclass(frozen=True)
class ReportScope:
    """A signed credit counts for its broker, even after its client moves to a colleague."""

    user: CurrentUser
    # None covers the whole agency.
    broker_id: UUID | None
    # The user whose share is reported: the chosen broker, or else the signed-in user.
    participant_id: UUID
    participant_name: str

    def includes_broker(self) -> ColumnElement[bool]:
        return true() if self.broker_id is None else Credit.broker_user_id == self.broker_id


def build_own_scope(user: CurrentUser, *, whole_agency: bool) -> ReportScope:
    broker_id = None if whole_agency and user.is_admin else user.id
    return ReportScope(user, broker_id, participant_id=user.id, participant_name=user.name)


async def resolve_scope(
    session: AsyncSession, *, user: CurrentUser, broker_id: UUID | None
) -> ReportScope:
    if broker_id in (None, user.id):
        return build_own_scope(user, whole_agency=broker_id is None)
    require_admin(user)
    broker = await get_visible_user(session, user, broker_id)
    return ReportScope(user, broker.id, participant_id=broker.id, participant_name=broker.name)


def is_signed_in_period(agency_id: UUID, period: Period) -> ColumnElement[bool]:
    """A client with a signed credit cannot be deleted, so `deleted_at` needs no check."""
    return and_(
        Credit.agency_id == agency_id, Credit.signed_at.between(period.start_date, period.end_date)
    )


def sum_cents(cents: SQLColumnExpression[int | None]) -> ColumnElement[int]:
    return cast(func.coalesce(func.sum(cents), 0), BigInteger)


def has_share(scope: ReportScope) -> ColumnElement[bool]:
    """Whether the scope's participant has a share in the credit, whoever its broker is."""
    return exists().where(
        CommissionShare.credit_id == Credit.id, CommissionShare.user_id == scope.participant_id
    )


def is_rate_pending(scope: ReportScope) -> ColumnElement[bool]:
    return and_(
        Credit.commission_gross_cents.is_(None), or_(scope.includes_broker(), has_share(scope))
    )


def sum_uncollected_cents(cents: SQLColumnExpression[int | None]) -> ColumnElement[int]:
    return sum_cents(case((Credit.commission_collected_at.is_(None), cents)))
