"""The changes that users make to one credit's commission. Each goes into the history."""

from collections.abc import Sequence
from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from zaguan.access.current_user import CurrentUser
from zaguan.access.lookups import get_visible_credit
from zaguan.core.errors import AdminRequiredError, ConflictError, InvalidFieldError
from zaguan.core.formatting import format_long_date, format_pct
from zaguan.features.commissions import service
from zaguan.features.commissions.schemas import CommissionResponse, ShareRequest, ShareResponse
from zaguan.features.commissions.splits import validate_participants
from zaguan.features.history.events import record_event
from zaguan.models.agencies import Bank
from zaguan.models.commissions import CommissionShare
from zaguan.models.credits import Credit, Stage
from zaguan.models.history import EventKind


async def replace_shares(
    session: AsyncSession, *, user: CurrentUser, credit_id: UUID, shares: Sequence[ShareRequest]
) -> CommissionResponse:
    credit = await get_visible_credit(session, user, credit_id, for_update=True)
    service.require_uncollected(credit)
    if not service.can_edit_split(credit, user):
        raise AdminRequiredError(f"credit_id={credit_id} is in the final stage {credit.stage}")
    await validate_participants(
        session, user=user, shares=shares, allow_inactive=credit.stage is Stage.FIRMADO
    )

    previous_split = _describe_split(await service.list_credit_shares(session, credit=credit))
    await session.execute(delete(CommissionShare).where(CommissionShare.credit_id == credit_id))
    new_shares = service.build_credit_shares(credit, shares)
    service.assign_frozen_amounts(credit, new_shares)
    session.add_all(new_shares)

    commission = await _get_commission(session, user, credit)
    new_split = _describe_split(commission.shares)
    if new_split != previous_split:
        summary = f"Nuevo reparto: {new_split}"
        _record_change(session, user, credit, summary, note=f"Antes: {previous_split}")
    return commission


async def set_rate(
    session: AsyncSession, *, user: CurrentUser, credit_id: UUID, rate_pct: Decimal
) -> CommissionResponse:
    credit = await _lock_signed_credit(session, user, credit_id)
    service.require_uncollected(credit)

    previous_rate_pct = credit.commission_rate_pct
    if rate_pct != previous_rate_pct:
        credit.commission_rate_pct = rate_pct
        await service.recalculate_commission(session, credit=credit)
        summary = f"Tasa de comisión fijada en {format_pct(rate_pct)}"
        note = None if previous_rate_pct is None else f"Antes: {format_pct(previous_rate_pct)}"
        _record_change(session, user, credit, summary, note=note)
    return await _get_commission(session, user, credit)


async def mark_collected(
    session: AsyncSession, *, user: CurrentUser, credit_id: UUID, collected_at: date
) -> CommissionResponse:
    credit = await _lock_signed_credit(session, user, credit_id)
    if credit.commission_rate_pct is None:
        raise ConflictError(
            f"credit_id={credit_id} has no commission rate",
            code="commission_rate_pending",
            user_message="Fija la tasa de esta comisión antes de marcarla como cobrada.",
        )
    if credit.signed_at is not None and collected_at < credit.signed_at:
        raise InvalidFieldError(
            f"collected_at precedes the signed_at of credit_id={credit_id}",
            field="collectedAt",
            user_message="El cobro no puede ser anterior a la firma, "
            f"que fue el {format_long_date(credit.signed_at)}.",
        )

    if collected_at != credit.commission_collected_at:
        credit.commission_collected_at = collected_at
        summary = f"Comisión cobrada el {format_long_date(collected_at)}"
        _record_change(session, user, credit, summary)
    return await _get_commission(session, user, credit)


async def undo_collection(
    session: AsyncSession, *, user: CurrentUser, credit_id: UUID
) -> CommissionResponse:
    credit = await _lock_signed_credit(session, user, credit_id)
    if credit.commission_collected_at is not None:
        credit.commission_collected_at = None
        _record_change(session, user, credit, "Se deshizo el cobro de la comisión")
    return await _get_commission(session, user, credit)


async def _lock_signed_credit(session: AsyncSession, user: CurrentUser, credit_id: UUID) -> Credit:
    credit = await get_visible_credit(session, user, credit_id, for_update=True)
    if credit.stage is not Stage.FIRMADO:
        raise ConflictError(
            f"credit_id={credit_id} has stage={credit.stage}, expected firmado",
            code="credit_not_signed",
            user_message="Este crédito no está firmado, así que su comisión es solo un estimado.",
        )
    return credit


async def _get_commission(
    session: AsyncSession, user: CurrentUser, credit: Credit
) -> CommissionResponse:
    bank_rate_pct = await session.scalar(
        select(Bank.commission_rate_pct).where(Bank.id == credit.bank_id)
    )
    return await service.get_commission(
        session, credit=credit, bank_rate_pct=bank_rate_pct, user=user
    )


def _describe_split(shares: Sequence[ShareResponse]) -> str:
    return ", ".join(
        f"{share.participant_name}{' (asesor)' if share.is_credit_broker else ''} "
        f"{format_pct(share.pct)}"
        for share in shares
    )


def _record_change(
    session: AsyncSession, user: CurrentUser, credit: Credit, summary: str, note: str | None = None
) -> None:
    record_event(
        session,
        credit_id=credit.id,
        kind=EventKind.COMMISSION,
        summary=summary,
        by_user_id=user.id,
        note=note,
    )
