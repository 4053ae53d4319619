"""A credit's commission through its life: copied, estimated, frozen at signing, unfrozen.

Functions that change a commission expect the caller to hold the credit's row lock.
"""

from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID

from sqlalchemy import Uuid, bindparam, case, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from zaguan.access.current_user import CurrentUser
from zaguan.core.errors import ConflictError
from zaguan.features.commissions.rules import calculate_gross_cents, calculate_share_cents
from zaguan.features.commissions.schemas import (
    CommissionResponse,
    CreditShareResponse,
    ShareRequest,
    ShareResponse,
)
from zaguan.features.commissions.splits import build_share_values, list_default_shares
from zaguan.features.history.events import record_event
from zaguan.models.agencies import Bank
from zaguan.models.commissions import CommissionShare, DefaultCommissionShare
from zaguan.models.credits import FINAL_STAGES, Credit, Stage
from zaguan.models.history import EventKind
from zaguan.models.users import User

PARTICIPANT_ID = case(
    (CommissionShare.is_credit_broker, bindparam("broker_user_id", type_=Uuid)),
    else_=CommissionShare.user_id,
)
SELECT_CREDIT_SHARES = (
    select(
        CommissionShare.party_label,
        func.coalesce(User.name, CommissionShare.party_label).label("participant_name"),
        CommissionShare.pct,
        CommissionShare.user_id,
        CommissionShare.is_credit_broker,
        CommissionShare.amount_cents,
    )
    .outerjoin(User, User.id == PARTICIPANT_ID)
    .where(CommissionShare.credit_id == bindparam("credit_id"))
    .order_by(CommissionShare.position)
)


def build_credit_shares(
    credit: Credit, shares: Sequence[ShareRequest | ShareResponse]
) -> list[CommissionShare]:
    return [
        CommissionShare(credit_id=credit.id, **build_share_values(share, position))
        for position, share in enumerate(shares)
    ]


def assign_frozen_amounts(credit: Credit, shares: Sequence[CommissionShare]) -> None:
    """Derive the stored gross, share amounts and broker from the credit's signing and its rate."""
    credit.commission_gross_cents, share_cents = _calculate_amounts(
        credit.signed_cents, credit.commission_rate_pct, [share.pct for share in shares]
    )
    for share, amount_cents in zip(shares, share_cents, strict=True):
        share.amount_cents = amount_cents
        if share.is_credit_broker:
            share.user_id = credit.broker_user_id if credit.stage is Stage.FIRMADO else None


async def copy_default_shares(session: AsyncSession, *, credit: Credit) -> None:
    default_shares = await list_default_shares(session, agency_id=credit.agency_id)
    session.add_all(build_credit_shares(credit, default_shares))


async def recalculate_commission(session: AsyncSession, *, credit: Credit) -> None:
    """Refresh the stored amounts after the signed amount, the rate or the split changed."""
    shares = await session.scalars(
        select(CommissionShare)
        .where(CommissionShare.credit_id == credit.id)
        .order_by(CommissionShare.position)
    )
    assign_frozen_amounts(credit, shares.all())


async def freeze_commission(session: AsyncSession, *, credit: Credit) -> None:
    """Store the bank's current rate and the amounts. Call it once `credit` holds its signing."""
    credit.commission_rate_pct = await session.scalar(
        select(Bank.commission_rate_pct).where(Bank.id == credit.bank_id)
    )
    await recalculate_commission(session, credit=credit)


async def unfreeze_commission(session: AsyncSession, *, credit: Credit) -> None:
    """Clear the stored rate and amounts. Call it once `credit` has left `firmado`."""
    credit.commission_rate_pct = None
    await recalculate_commission(session, credit=credit)


def require_uncollected(credit: Credit) -> None:
    if credit.commission_collected_at is not None:
        raise ConflictError(
            f"the commission of credit_id={credit.id} is collected",
            code="commission_collected",
            user_message="Esta comisión ya se cobró. Para hacer cambios, primero deshaz el cobro.",
        )


def can_edit_split(credit: Credit, user: CurrentUser) -> bool:
    is_allowed = user.is_admin or credit.stage not in FINAL_STAGES
    return is_allowed and credit.commission_collected_at is None


async def list_credit_shares(session: AsyncSession, *, credit: Credit) -> list[CreditShareResponse]:
    rows = await session.execute(
        SELECT_CREDIT_SHARES, {"credit_id": credit.id, "broker_user_id": credit.broker_user_id}
    )
    return [CreditShareResponse.model_validate(row) for row in rows]


async def get_commission(
    session: AsyncSession, *, credit: Credit, bank_rate_pct: Decimal | None, user: CurrentUser
) -> CommissionResponse:
    """Return the frozen amounts of a signed credit, or else an estimate. Runs one statement."""
    shares = await list_credit_shares(session, credit=credit)
    is_estimate = credit.stage is not Stage.FIRMADO
    rate_pct, gross_cents = credit.commission_rate_pct, credit.commission_gross_cents
    if is_estimate:
        rate_pct = bank_rate_pct
        gross_cents, share_cents = _calculate_amounts(
            credit.requested_cents, rate_pct, [share.pct for share in shares]
        )
        for share, amount_cents in zip(shares, share_cents, strict=True):
            share.amount_cents = amount_cents

    return CommissionResponse(
        is_estimate=is_estimate,
        base_cents=credit.signed_cents or credit.requested_cents,
        rate_pct=rate_pct,
        gross_cents=gross_cents,
        bank_rate_pct=bank_rate_pct,
        collected_at=credit.commission_collected_at,
        can_edit_split=can_edit_split(credit, user),
        shares=shares,
    )


async def hand_over_shares(
    session: AsyncSession, *, from_user: User, to_user: User, by_user_id: UUID
) -> None:
    """Give a user's default and unsigned shares to another. Signed shares stay as they are."""
    successor_values = {"user_id": to_user.id, "party_label": to_user.name}
    await session.execute(
        update(DefaultCommissionShare)
        .where(DefaultCommissionShare.user_id == from_user.id)
        .values(successor_values)
    )
    # The lock waits for a signing in progress, and then skips that credit.
    unsigned_share_ids = (
        select(CommissionShare.id)
        .join(Credit)
        .where(CommissionShare.user_id == from_user.id, Credit.stage != Stage.FIRMADO)
        .with_for_update(of=Credit, key_share=True)
    )
    credit_ids = await session.scalars(
        update(CommissionShare)
        .where(CommissionShare.id.in_(unsigned_share_ids))
        .values(successor_values)
        .returning(CommissionShare.credit_id)
    )
    for credit_id in set(credit_ids):
        record_event(
            session,
            credit_id=credit_id,
            kind=EventKind.COMMISSION,
            summary=f"La parte de {from_user.name} en el reparto pasó a {to_user.name}",
            by_user_id=by_user_id,
        )


def _calculate_amounts(
    base_cents: int | None, rate_pct: Decimal | None, share_pcts: Sequence[Decimal]
) -> tuple[int | None, Sequence[int | None]]:
    """Return the gross and the shares' amounts, all None without a base amount or a rate."""
    if base_cents is None or rate_pct is None:
        return None, [None] * len(share_pcts)
    gross_cents = calculate_gross_cents(base_cents, rate_pct)
    return gross_cents, calculate_share_cents(gross_cents, share_pcts)
