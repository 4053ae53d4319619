"""Saves a plan with one statement per table, inside the caller's transaction."""

from collections.abc import Sequence
from uuid import UUID

from anyio import to_thread
from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from zaguan.access.current_user import CurrentUser
from zaguan.core.bulk_insert import insert_rows, reuse_foreign_key_plans
from zaguan.core.clock import get_day_start, get_now
from zaguan.core.tables import Base, generate_id
from zaguan.features.commissions.rules import calculate_share_cents
from zaguan.features.commissions.schemas import ShareResponse
from zaguan.features.commissions.splits import build_share_values, list_default_shares
from zaguan.features.documents.checklist import create_checklists
from zaguan.features.imports.planning import AcceptedRow, ImportPlan, NewCredit
from zaguan.models.clients import Client, build_search_text
from zaguan.models.commissions import CommissionShare
from zaguan.models.credits import OPEN_STAGES, STAGE_LABELS, Credit, Stage
from zaguan.models.history import CreditEvent, EventKind

# Later credits already gave their documents to the bank, and would only flood Hoy.
CHECKLIST_STAGES = (Stage.PROSPECTO, Stage.INTEGRACION)

ColumnValues = dict[str, object]


async def save_plan(
    session: AsyncSession, *, user: CurrentUser, plan: ImportPlan, are_signings_collected: bool
) -> None:
    default_shares = await list_default_shares(session, agency_id=user.agency_id)
    rows_by_model = await to_thread.run_sync(
        _build_rows, user, plan, default_shares, are_signings_collected
    )
    await reuse_foreign_key_plans(session)
    for model, rows in rows_by_model.items():
        await insert_rows(session, model, rows)

    await create_checklists(
        session,
        credit_ids=[
            credit.id for credit in plan.credits if credit.values.stage in CHECKLIST_STAGES
        ],
    )
    await _restore_archived_clients(session, plan)


def _build_rows(
    user: CurrentUser,
    plan: ImportPlan,
    default_shares: Sequence[ShareResponse],
    are_signings_collected: bool,
) -> dict[type[Base], list[ColumnValues]]:
    """Return the rows of each table, in the order that their foreign keys need."""
    return {
        Client: [
            _build_client(row, user.agency_id) for row in plan.accepted_rows if row.is_new_client
        ],
        Credit: [
            _build_credit(credit, user.agency_id, are_signings_collected) for credit in plan.credits
        ],
        CommissionShare: [
            share for credit in plan.credits for share in _build_shares(credit, default_shares)
        ],
        CreditEvent: [_build_event(credit, user.id) for credit in plan.credits],
    }


def _build_client(row: AcceptedRow, agency_id: UUID) -> ColumnValues:
    values = row.client_values
    return {
        "id": row.client.id,
        "agency_id": agency_id,
        "owner_user_id": row.client.owner_user_id,
        "full_name": values.full_name,
        "phone": values.phone,
        "email": values.email,
        "curp": values.curp,
        "search_text": build_search_text(
            full_name=values.full_name, phone=values.phone, curp=values.curp
        ),
    }


def _build_credit(credit: NewCredit, agency_id: UUID, is_collected: bool) -> ColumnValues:
    """With `is_collected`, a signing that has a rate counts as collected on its signing date."""
    values = credit.values
    has_rate = credit.rate_pct is not None
    return {
        "id": credit.id,
        "agency_id": agency_id,
        "client_id": credit.client_id,
        "bank_id": credit.bank.id,
        "broker_user_id": credit.broker_user_id,
        "product": values.product,
        "requested_cents": values.requested_cents,
        "property_value_cents": values.property_value_cents,
        "term_years": values.term_years,
        "stage": values.stage,
        "stage_changed_at": get_day_start(values.signed_at) if values.signed_at else get_now(),
        "signed_at": values.signed_at,
        "signed_cents": values.signed_cents,
        "commission_rate_pct": credit.rate_pct,
        "commission_gross_cents": credit.gross_cents,
        "commission_collected_at": (
            values.signed_at if is_collected and has_rate else values.collected_at
        ),
    }


def _build_shares(credit: NewCredit, shares: Sequence[ShareResponse]) -> list[ColumnValues]:
    """Copy `shares`. A signing freezes their amounts and resolves the broker's share."""
    gross_cents = credit.gross_cents
    share_cents = (
        None
        if gross_cents is None
        else calculate_share_cents(gross_cents, [share.pct for share in shares])
    )
    rows = []
    for position, share in enumerate(shares):
        row = build_share_values(share, position) | {
            "id": generate_id(),
            "credit_id": credit.id,
            "amount_cents": share_cents[position] if share_cents else None,
        }
        if share.is_credit_broker and credit.is_signed:
            row["user_id"] = credit.broker_user_id
        rows.append(row)
    return rows


def _build_event(credit: NewCredit, user_id: UUID) -> ColumnValues:
    return {
        "id": generate_id(),
        "credit_id": credit.id,
        "kind": EventKind.CREATED,
        "summary": f"Crédito importado en la etapa {STAGE_LABELS[credit.values.stage]}",
        "by_user_id": user_id,
    }


async def _restore_archived_clients(session: AsyncSession, plan: ImportPlan) -> None:
    """A client who gets an open credit cannot stay archived."""
    client_ids = [
        row.client.id
        for row in plan.accepted_rows
        if not row.is_new_client and row.credit and row.credit.values.stage in OPEN_STAGES
    ]
    await session.execute(
        update(Client)
        .where(Client.id.in_(client_ids), Client.archived_at.is_not(None))
        .values(archived_at=None)
    )
