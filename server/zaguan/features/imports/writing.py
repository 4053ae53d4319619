"""Saves a plan in batches, inside the caller's transaction."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from zaguan.access.current_user import CurrentUser
from zaguan.core.clock import get_day_start, get_now
from zaguan.features.commissions.schemas import ShareResponse
from zaguan.features.commissions.service import assign_frozen_amounts, build_credit_shares
from zaguan.features.commissions.splits import list_default_shares
from zaguan.features.documents.checklist import create_checklists
from zaguan.features.history.events import record_event
from zaguan.features.imports.planning import AcceptedRow, ImportPlan, NewCredit
from zaguan.models.clients import Client, build_search_text
from zaguan.models.credits import OPEN_STAGES, STAGE_LABELS, Credit, Stage
from zaguan.models.history import EventKind

# Small enough that building one batch does not hold up the event loop.
BATCH_SIZE = 500
# Later credits already gave their documents to the bank, and would only flood Hoy.
CHECKLIST_STAGES = (Stage.PROSPECTO, Stage.INTEGRACION)


async def save_plan(
    session: AsyncSession, *, user: CurrentUser, plan: ImportPlan, are_signings_collected: bool
) -> None:
    client_rows = [row for row in plan.accepted_rows if row.is_new_client]
    for start in range(0, len(client_rows), BATCH_SIZE):
        rows = client_rows[start : start + BATCH_SIZE]
        session.add_all(_build_client(row, user.agency_id) for row in rows)
        await session.flush()

    default_shares = await list_default_shares(session, agency_id=user.agency_id)
    new_credits = plan.credits
    for start in range(0, len(new_credits), BATCH_SIZE):
        credit_batch = [
            _build_credit(new_credit, user.agency_id, are_signings_collected)
            for new_credit in new_credits[start : start + BATCH_SIZE]
        ]
        await _save_credits(session, user, credit_batch, default_shares)


def _build_client(row: AcceptedRow, agency_id: UUID) -> Client:
    values = row.client_values
    return Client(
        id=row.client.id,
        agency_id=agency_id,
        owner_user_id=row.client.owner_user_id,
        full_name=values.full_name,
        phone=values.phone,
        email=values.email,
        curp=values.curp,
        search_text=build_search_text(
            full_name=values.full_name, phone=values.phone, curp=values.curp
        ),
    )


def _build_credit(new_credit: NewCredit, agency_id: UUID, is_collected: bool) -> Credit:
    """With `is_collected`, a signing that has a rate counts as collected on its signing date."""
    values = new_credit.values
    has_rate = new_credit.rate_pct is not None
    return Credit(
        id=new_credit.id,
        agency_id=agency_id,
        client_id=new_credit.client_id,
        bank_id=new_credit.bank.id,
        broker_user_id=new_credit.broker_user_id,
        product=values.product,
        requested_cents=values.requested_cents,
        property_value_cents=values.property_value_cents,
        term_years=values.term_years,
        stage=values.stage,
        stage_changed_at=get_day_start(values.signed_at) if values.signed_at else get_now(),
        signed_at=values.signed_at,
        signed_cents=values.signed_cents,
        commission_rate_pct=new_credit.rate_pct,
        commission_collected_at=(
            values.signed_at if is_collected and has_rate else values.collected_at
        ),
    )


async def _save_credits(
    session: AsyncSession,
    user: CurrentUser,
    credit_batch: Sequence[Credit],
    default_shares: Sequence[ShareResponse],
) -> None:
    shares = []
    for credit in credit_batch:
        credit_shares = build_credit_shares(credit, default_shares)
        assign_frozen_amounts(credit, credit_shares)
        shares += credit_shares
    session.add_all(credit_batch)
    await session.flush()

    session.add_all(shares)
    for credit in credit_batch:
        record_event(
            session,
            credit_id=credit.id,
            kind=EventKind.CREATED,
            summary=f"Crédito importado en la etapa {STAGE_LABELS[credit.stage]}",
            by_user_id=user.id,
        )
    await session.flush()

    await create_checklists(
        session,
        credit_ids=[credit.id for credit in credit_batch if credit.stage in CHECKLIST_STAGES],
    )
    # An archived client has no open credit.
    active_client_ids = [credit.client_id for credit in credit_batch if credit.stage in OPEN_STAGES]
    await session.execute(
        update(Client)
        .where(Client.id.in_(active_client_ids), Client.archived_at.is_not(None))
        .values(archived_at=None)
        .execution_options(synchronize_session=False)
    )
