"""The CSV export: one row per signed credit. Each amount column sums to a figure of the summary."""

from collections.abc import AsyncIterator
from typing import Any

from sqlalchemy import Row, Select, and_, func, literal, or_, select, true
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.orm import aliased

from zaguan.access.scopes import is_client_visible
from zaguan.core.database import SessionFactory
from zaguan.core.spreadsheets import (
    CsvCell,
    convert_cents_to_pesos,
    encode_csv_header,
    encode_csv_rows,
)
from zaguan.features.reports.periods import Period
from zaguan.features.reports.scope import ReportScope, has_share, is_signed_in_period
from zaguan.models.agencies import Bank
from zaguan.models.clients import Client
from zaguan.models.commissions import CommissionShare
from zaguan.models.credits import PRODUCT_LABELS, Credit
from zaguan.models.users import User

BATCH_ROW_COUNT = 1000


def build_file_name(period: Period) -> str:
    return f"zaguan-firmados-{period.start_date}-a-{period.end_date}.csv"


async def stream_csv(
    session_factory: SessionFactory, *, scope: ReportScope, period: Period
) -> AsyncIterator[bytes]:
    """Yield the file in batches from one cursor, so that every row is of the same snapshot."""
    yield encode_csv_header(_list_column_names(scope))
    async with session_factory() as session:
        result = await session.stream(_select_rows(scope, period))
        async for rows in result.partitions(BATCH_ROW_COUNT):
            yield encode_csv_rows(map(_build_cells, rows))


def _list_column_names(scope: ReportScope) -> list[str]:
    return [
        "Fecha de firma",
        "Cliente",
        "Asesor",
        "Banco",
        "Producto",
        "Monto firmado",
        "Tasa de comisión (%)",
        "Comisión bruta",
        "Por cobrar",
        "Reparto",
        f"Parte de {scope.participant_name}",
        "Estado de la comisión",
        "Fecha de cobro",
    ]


def _build_cells(row: Row[*tuple[Any, ...]]) -> list[CsvCell]:
    credit_cells: list[CsvCell] = [
        PRODUCT_LABELS[row.product],
        convert_cents_to_pesos(row.signed_cents),
        row.commission_rate_pct,
        convert_cents_to_pesos(row.commission_gross_cents),
        convert_cents_to_pesos(0 if row.commission_collected_at else row.commission_gross_cents),
        row.split,
    ]
    return [
        row.signed_at,
        row.client_name,
        row.broker_name,
        row.bank_name,
        # A colleague's credit counts only for the participant's share.
        *(credit_cells if row.is_in_scope else [None] * len(credit_cells)),
        convert_cents_to_pesos(row.share_cents),
        _describe_status(row),
        row.commission_collected_at,
    ]


def _describe_status(row: Row[*tuple[Any, ...]]) -> str:
    if row.commission_gross_cents is None:
        return "Tasa pendiente"
    return "Cobrada" if row.commission_collected_at else "Por cobrar"


def _select_rows(scope: ReportScope, period: Period) -> Select[*tuple[Any, ...]]:
    participant = aliased(User)
    share_text = func.concat(
        func.coalesce(participant.name, CommissionShare.party_label),
        " ",
        func.trim_scale(CommissionShare.pct),
        "%",
    )
    shares = (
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
        .lateral()
    )
    return (
        select(
            Credit.signed_at,
            Client.full_name.label("client_name"),
            User.name.label("broker_name"),
            Bank.name.label("bank_name"),
            Credit.product,
            Credit.signed_cents,
            Credit.commission_rate_pct,
            Credit.commission_gross_cents,
            Credit.commission_collected_at,
            scope.includes_broker().label("is_in_scope"),
            shares.c.share_cents,
            shares.c.split,
        )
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
