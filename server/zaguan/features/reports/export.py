"""The CSV export: one row per signed credit. Each amount column sums to a figure of the summary."""

from collections.abc import AsyncIterator
from decimal import Decimal
from typing import Any

from sqlalchemy import (
    FromClause,
    Select,
    SQLColumnExpression,
    and_,
    case,
    func,
    literal,
    or_,
    select,
    true,
)
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.orm import aliased

from zaguan.access.scopes import is_client_visible
from zaguan.core.database import SessionFactory
from zaguan.core.spreadsheets import encode_csv_header, encode_csv_rows
from zaguan.features.reports.periods import Period
from zaguan.features.reports.scope import ReportScope, has_share, is_signed_in_period
from zaguan.models.agencies import Bank
from zaguan.models.clients import Client
from zaguan.models.commissions import CommissionShare
from zaguan.models.credits import PRODUCT_LABELS, Credit
from zaguan.models.users import User

BATCH_ROW_COUNT = 1000
PESOS_PER_CENT = Decimal("0.01")


def build_file_name(period: Period) -> str:
    return f"zaguan-firmados-{period.start_date}-a-{period.end_date}.csv"


async def stream_csv(
    session_factory: SessionFactory, *, scope: ReportScope, period: Period
) -> AsyncIterator[bytes]:
    """Yield the file in batches from one cursor, so that every row is of the same snapshot."""
    shares = _select_share_totals(scope).lateral()
    columns = _build_columns(scope, shares)
    statement = (
        select(*columns.values())
        .join_from(Credit, Bank)
        .join(User, User.id == Credit.broker_user_id)
        .outerjoin(Client, and_(Client.id == Credit.client_id, is_client_visible(scope.user)))
        .join(shares, true())
        .where(
            is_signed_in_period(scope.user.agency_id, period),
            or_(scope.includes_broker(), has_share(scope)),
        )
        .order_by(Credit.signed_at, Credit.id)
    )

    yield encode_csv_header(list(columns))
    async with session_factory() as session:
        result = await session.stream(statement)
        async for rows in result.partitions(BATCH_ROW_COUNT):
            yield encode_csv_rows(rows)


def _build_columns(scope: ReportScope, shares: FromClause) -> dict[str, SQLColumnExpression[Any]]:
    """Map each header to its cell's expression."""
    gross_cents = Credit.commission_gross_cents
    is_collected = Credit.commission_collected_at.is_not(None)
    credit_columns: dict[str, SQLColumnExpression[Any]] = {
        "Producto": case(PRODUCT_LABELS, value=Credit.product),
        "Monto firmado": _convert_to_pesos(Credit.signed_cents),
        "Tasa de comisión (%)": Credit.commission_rate_pct,
        "Comisión bruta": _convert_to_pesos(gross_cents),
        "Por cobrar": _convert_to_pesos(case((is_collected, 0), else_=gross_cents)),
        "Reparto": shares.c.split,
    }
    return {
        "Fecha de firma": Credit.signed_at,
        "Cliente": Client.full_name,
        "Asesor": User.name,
        "Banco": Bank.name,
        # A colleague's credit counts only for the participant's share, so these stay empty.
        **{
            header: case((scope.includes_broker(), cell)) for header, cell in credit_columns.items()
        },
        f"Parte de {scope.participant_name}": _convert_to_pesos(shares.c.share_cents),
        "Estado de la comisión": case(
            (gross_cents.is_(None), "Tasa pendiente"), (is_collected, "Cobrada"), else_="Por cobrar"
        ),
        "Fecha de cobro": Credit.commission_collected_at,
    }


def _convert_to_pesos(cents: SQLColumnExpression[Any]) -> SQLColumnExpression[Decimal]:
    return literal(PESOS_PER_CENT) * cents


def _select_share_totals(scope: ReportScope) -> Select[Any, Any]:
    """Select the participant's `share_cents` and the `split` as text, for the enclosing credit."""
    participant = aliased(User)
    share_text = func.concat(
        func.coalesce(participant.name, CommissionShare.party_label),
        " ",
        func.trim_scale(CommissionShare.pct),
        "%",
    )
    return (
        select(
            func.sum(CommissionShare.amount_cents)
            .filter(CommissionShare.user_id == scope.participant_id)
            .label("share_cents"),
            func.string_agg(
                share_text, aggregate_order_by(literal(", "), CommissionShare.position)
            ).label("split"),
        )
        .outerjoin_from(CommissionShare, participant)
        .where(CommissionShare.credit_id == Credit.id)
    )
