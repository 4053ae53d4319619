from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from zaguan.access.current_user import CurrentUser
from zaguan.features.commissions.splits import list_participants
from zaguan.features.reports.schemas import Portfolio, PortfolioCell
from zaguan.features.reports.scope import ReportScope, build_own_scope, sum_cents
from zaguan.models.agencies import Bank
from zaguan.models.credits import OPEN_STAGES, Credit


async def get_portfolio(session: AsyncSession, *, user: CurrentUser) -> Portfolio:
    return Portfolio(
        cells=await _list_cells(session, build_own_scope(user, whole_agency=True)),
        brokers=await list_participants(session, user=user) if user.is_admin else [],
    )


async def _list_cells(session: AsyncSession, scope: ReportScope) -> list[PortfolioCell]:
    """Return the open credits' count and requested amount by stage, bank and broker."""
    cells = (
        select(
            Credit.stage,
            Credit.bank_id,
            Credit.broker_user_id,
            func.count().label("credit_count"),
            sum_cents(Credit.requested_cents).label("requested_cents"),
        )
        .where(
            Credit.agency_id == scope.user.agency_id,
            Credit.deleted_at.is_(None),
            Credit.stage.in_(OPEN_STAGES),
            scope.includes_broker(),
        )
        .group_by(Credit.stage, Credit.bank_id, Credit.broker_user_id)
        .subquery()
    )
    rows = await session.execute(
        select(cells, Bank.name.label("bank_name"))
        .join(Bank, Bank.id == cells.c.bank_id)
        .order_by(Bank.name, cells.c.stage)
    )
    return [PortfolioCell.model_validate(row) for row in rows]
