from datetime import date
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from zaguan.access.current_user import CurrentUser
from zaguan.access.lookups import get_visible_credit, lock_client_and_credit
from zaguan.core.clock import get_now
from zaguan.core.errors import ConflictError, InvalidFieldError, InvalidInputError
from zaguan.core.formatting import format_cents, format_long_date
from zaguan.features.commissions import service as commissions
from zaguan.features.history.events import describe_reassignment, record_event
from zaguan.features.portal_links.service import revoke_portal_links
from zaguan.features.stages.queries import REVERT_STAGE
from zaguan.features.stages.rules import list_allowed_stages
from zaguan.features.stages.schemas import (
    SigningCorrectionRequest,
    StageChangeRequest,
    StageRevertRequest,
)
from zaguan.models.clients import Client
from zaguan.models.credits import FINAL_STAGES, OPEN_STAGES, STAGE_LABELS, Credit, Stage
from zaguan.models.history import EventKind, StageEvent
from zaguan.models.users import User


async def change_stage(
    session: AsyncSession, *, user: CurrentUser, credit_id: UUID, request: StageChangeRequest
) -> Credit:
    client, credit = await lock_client_and_credit(session, user, credit_id)
    require_stage(credit, expected_stage=request.from_stage)
    require_allowed_move(request)

    await apply_move(
        session, user=user, client=client, credit=credit, stage=request.to_stage, note=request.note
    )
    if credit.stage is Stage.FIRMADO:
        credit.signed_at = request.signed_at
        credit.signed_cents = request.signed_cents
        await commissions.freeze_commission(session, credit=credit)
    if credit.stage in FINAL_STAGES:
        await revoke_portal_links(session, credit_ids=[credit.id])
    return credit


async def revert_stage(
    session: AsyncSession, *, user: CurrentUser, credit_id: UUID, request: StageRevertRequest
) -> Credit:
    """Undo the last move. Revoked portal links stay revoked."""
    client, credit = await lock_client_and_credit(session, user, credit_id)
    require_stage(credit, expected_stage=request.from_stage)
    commissions.require_uncollected(credit)
    stage = await session.scalar(select(REVERT_STAGE).where(Credit.id == credit.id))
    if stage is None:
        raise ConflictError(
            f"credit_id={credit.id} has no move to revert",
            code="nothing_to_revert",
            user_message="Este crédito no tiene un cambio de etapa que se pueda deshacer.",
        )

    await apply_move(
        session,
        user=user,
        client=client,
        credit=credit,
        stage=stage,
        note=request.note,
        is_revert=True,
    )
    if credit.signed_at is not None and credit.signed_cents is not None:
        record_event(
            session,
            credit_id=credit.id,
            kind=EventKind.EDITED,
            summary=f"Firma anulada: {format_signing(credit.signed_cents, credit.signed_at)}",
            by_user_id=user.id,
        )
        credit.signed_at = credit.signed_cents = None
        await commissions.unfreeze_commission(session, credit=credit)
    return credit


async def correct_signing(
    session: AsyncSession, *, user: CurrentUser, credit_id: UUID, request: SigningCorrectionRequest
) -> Credit:
    credit = await get_visible_credit(session, user, credit_id, for_update=True)
    if credit.signed_at is None or credit.signed_cents is None:
        raise ConflictError(
            f"credit_id={credit.id} is in stage={credit.stage}, expected firmado",
            code="not_signed",
            user_message="Este crédito no está firmado.",
        )
    commissions.require_uncollected(credit)

    previous = format_signing(credit.signed_cents, credit.signed_at)
    corrected = format_signing(request.signed_cents, request.signed_at)
    credit.signed_at = request.signed_at
    credit.signed_cents = request.signed_cents
    await commissions.recalculate_commission(session, credit=credit)
    record_event(
        session,
        credit_id=credit.id,
        kind=EventKind.EDITED,
        summary=f"Firma corregida: {corrected} (antes {previous})",
        by_user_id=user.id,
        note=request.note,
    )
    return credit


def format_signing(signed_cents: int, signed_at: date) -> str:
    return f"{format_cents(signed_cents)} el {format_long_date(signed_at)}"


def require_stage(credit: Credit, *, expected_stage: Stage) -> None:
    if credit.stage is not expected_stage:
        raise ConflictError(
            f"credit_id={credit.id} is in stage={credit.stage}, expected {expected_stage}",
            code="stage_changed",
            user_message=f"Este crédito ya cambió de etapa: está en {STAGE_LABELS[credit.stage]}.",
        )


def require_allowed_move(request: StageChangeRequest) -> None:
    if request.to_stage not in list_allowed_stages(request.from_stage):
        raise InvalidInputError(
            f"to_stage={request.to_stage} cannot follow from_stage={request.from_stage}",
            code="stage_not_allowed",
            user_message=(
                f"Un crédito no puede pasar de {STAGE_LABELS[request.from_stage]} "
                f"a {STAGE_LABELS[request.to_stage]}."
            ),
        )
    if request.to_stage is Stage.FIRMADO and request.signed_cents is None:
        raise InvalidFieldError(
            "signed_cents is required for to_stage=firmado",
            field="signedCents",
            user_message="Escribe el monto firmado.",
        )
    if request.to_stage is Stage.FIRMADO and request.signed_at is None:
        raise InvalidFieldError(
            "signed_at is required for to_stage=firmado",
            field="signedAt",
            user_message="Elige la fecha de firma.",
        )


async def apply_move(
    session: AsyncSession,
    *,
    user: CurrentUser,
    client: Client,
    credit: Credit,
    stage: Stage,
    note: str | None,
    is_revert: bool = False,
) -> None:
    session.add(
        StageEvent(
            credit_id=credit.id,
            from_stage=credit.stage,
            to_stage=stage,
            is_revert=is_revert,
            by_user_id=user.id,
            note=note,
        )
    )
    if stage in OPEN_STAGES:
        # While the credit was closed, its client may have been reassigned or archived.
        client.archived_at = None
        if credit.broker_user_id != client.owner_user_id:
            await transfer_credit(session, user=user, credit=credit, client=client)
    credit.stage = stage
    credit.stage_changed_at = get_now()


async def transfer_credit(
    session: AsyncSession, *, user: CurrentUser, credit: Credit, client: Client
) -> None:
    """Make the client's owner the credit's broker."""
    summary = describe_reassignment(
        from_user=await session.get_one(User, credit.broker_user_id),
        to_user=await session.get_one(User, client.owner_user_id),
    )
    credit.broker_user_id = client.owner_user_id
    record_event(
        session, credit_id=credit.id, kind=EventKind.REASSIGNED, summary=summary, by_user_id=user.id
    )
