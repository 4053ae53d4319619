from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from zaguan.features.reports.schemas import PortfolioCell
from zaguan.features.reports.scope import ReportScope, sum_cents
from zaguan.models.agencies import Bank
from zaguan.models.credits import OPEN_STAGES, Credit


async def list_portfolio_cells(session: AsyncSession, *, scope: ReportScope) -> list[PortfolioCell]:
    """Return the open credits' count and requested amount for each stage and bank that has any."""
    cells = (
        select(
            Credit.stage,
            Credit.bank_id,
            func.count().label("credit_count"),
            sum_cents(Credit.requested_cents).label("requested_cents"),
        )
        .where(
            Credit.agency_id == scope.user.agency_id,
            Credit.deleted_at.is_(None),
            Credit.stage.in_(OPEN_STAGES),
            scope.includes_broker(),
        )
        .group_by(Credit.stage, Credit.bank_id)
        .subquery()
    )
    rows = await session.execute(
        select(cells, Bank.name.label("bank_name"))
        .join(Bank, Bank.id == cells.c.bank_id)
        .order_by(Bank.name, cells.c.stage)
    )
    return [PortfolioCell.model_validate(row) for row in rows]
