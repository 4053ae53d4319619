"""The banks that a credit was sent to. A credit has at most one offer per bank."""

from uuid import UUID

from sqlalchemy import Select, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from zaguan.access.current_user import CurrentUser
from zaguan.access.lookups import (
    get_one,
    get_visible_bank,
    get_visible_credit,
    require_editable_credit,
)
from zaguan.core.clock import get_today
from zaguan.core.errors import ConflictError, InvalidFieldError
from zaguan.core.formatting import format_cents, format_long_date, format_pct
from zaguan.core.validation import REQUIRED_MESSAGE
from zaguan.features.history.events import record_event
from zaguan.features.offers.schemas import OfferRequest, OfferResponse
from zaguan.models.agencies import Bank
from zaguan.models.credits import Credit
from zaguan.models.history import EventKind
from zaguan.models.offers import BankOffer, OfferStatus


async def list_offers(
    session: AsyncSession, *, user: CurrentUser, credit_id: UUID
) -> list[OfferResponse]:
    await get_visible_credit(session, user, credit_id)
    rows = await session.execute(
        select(*BankOffer.__table__.columns, Bank.name.label("bank_name"))
        .join(Bank)
        .where(BankOffer.credit_id == credit_id)
        .order_by(BankOffer.id)
    )
    return [OfferResponse.model_validate(row) for row in rows]


async def save_offer(
    session: AsyncSession, *, user: CurrentUser, credit_id: UUID, bank_id: UUID, body: OfferRequest
) -> None:
    credit, bank = await _lock_credit_and_get_bank(session, user, credit_id, bank_id)
    if body.status is OfferStatus.AUTHORIZED:
        _validate_terms(credit, body)
    offer = await session.scalar(_select_offer(credit_id, bank_id))
    if offer is None:
        _require_usable_bank(credit, bank)
        offer = BankOffer(credit_id=credit_id, bank_id=bank_id, is_chosen=False)
        session.add(offer)

    for field_name, value in body:
        setattr(offer, field_name, value)
    offer.is_chosen = offer.is_chosen and body.status is OfferStatus.AUTHORIZED
    if session.is_modified(offer):
        _record_change(session, user, credit, _describe_status(offer, bank), _describe_terms(offer))


async def delete_offer(
    session: AsyncSession, *, user: CurrentUser, credit_id: UUID, bank_id: UUID
) -> None:
    credit, bank = await _lock_credit_and_get_bank(session, user, credit_id, bank_id)
    await session.delete(await get_one(session, _select_offer(credit_id, bank_id)))
    _record_change(session, user, credit, f"{bank.name}: oferta eliminada")


async def choose_offer(
    session: AsyncSession, *, user: CurrentUser, credit_id: UUID, bank_id: UUID
) -> None:
    credit, bank = await _lock_credit_and_get_bank(session, user, credit_id, bank_id)
    offer = await get_one(session, _select_offer(credit_id, bank_id))
    if offer.is_chosen:
        return
    _require_valid_authorization(offer)
    _require_usable_bank(credit, bank)

    await clear_chosen_offer(session, credit_id=credit_id)
    offer.is_chosen = True
    credit.bank_id = bank_id
    summary = f"{bank.name}: oferta elegida"
    _record_change(session, user, credit, summary, _describe_terms(offer))


async def clear_chosen_offer(session: AsyncSession, *, credit_id: UUID) -> None:
    """Call it when the credit's bank changes, since the chosen offer is always of that bank."""
    await session.execute(
        update(BankOffer)
        .where(BankOffer.credit_id == credit_id, BankOffer.is_chosen)
        .values(is_chosen=False)
    )


def _select_offer(credit_id: UUID, bank_id: UUID) -> Select[BankOffer]:
    return select(BankOffer).where(BankOffer.credit_id == credit_id, BankOffer.bank_id == bank_id)


async def _lock_credit_and_get_bank(
    session: AsyncSession, user: CurrentUser, credit_id: UUID, bank_id: UUID
) -> tuple[Credit, Bank]:
    credit = await get_visible_credit(session, user, credit_id, for_update=True)
    bank = await get_visible_bank(session, user, bank_id)
    require_editable_credit(credit)
    return credit, bank


def _validate_terms(credit: Credit, body: OfferRequest) -> None:
    if body.authorized_cents is None:
        raise InvalidFieldError(
            "authorized_cents is required", field="authorizedCents", user_message=REQUIRED_MESSAGE
        )
    if body.annual_rate_pct is None:
        raise InvalidFieldError(
            "annual_rate_pct is required", field="annualRatePct", user_message=REQUIRED_MESSAGE
        )
    if credit.property_value_cents and body.authorized_cents > credit.property_value_cents:
        raise InvalidFieldError(
            f"authorized_cents exceeds the property_value_cents of credit_id={credit.id}",
            field="authorizedCents",
            user_message="No puede ser mayor que el valor del inmueble.",
        )


def _require_usable_bank(credit: Credit, bank: Bank) -> None:
    if not bank.active and bank.id != credit.bank_id:
        raise ConflictError(
            f"bank_id={bank.id} is deactivated",
            code="bank_inactive",
            user_message=f"{bank.name} está desactivado en tu agencia.",
        )


def _require_valid_authorization(offer: BankOffer) -> None:
    if offer.status is not OfferStatus.AUTHORIZED:
        raise ConflictError(
            f"offer_id={offer.id} has status={offer.status}, expected authorized",
            code="offer_not_authorized",
            user_message="Solo puedes elegir una oferta autorizada.",
        )
    if offer.expires_on is not None and offer.expires_on < get_today():
        raise ConflictError(
            f"offer_id={offer.id} has expires_on={offer.expires_on}",
            code="offer_expired",
            user_message=f"Esta autorización venció el {format_long_date(offer.expires_on)}. "
            "Si el banco la renovó, actualiza su vigencia.",
        )


def _describe_status(offer: BankOffer, bank: Bank) -> str:
    return {
        OfferStatus.SENT: f"{bank.name}: expediente enviado",
        OfferStatus.AUTHORIZED: f"{bank.name}: oferta autorizada",
        OfferStatus.DECLINED: f"{bank.name}: solicitud declinada",
    }[offer.status]


def _describe_terms(offer: BankOffer) -> str | None:
    if offer.authorized_cents is None or offer.annual_rate_pct is None:
        return None
    terms = [f"{format_cents(offer.authorized_cents)} al {format_pct(offer.annual_rate_pct)} anual"]
    if offer.cat_pct is not None:
        terms.append(f"CAT {format_pct(offer.cat_pct)}")
    if offer.expires_on is not None:
        terms.append(f"vence el {format_long_date(offer.expires_on)}")
    return ", ".join(terms)


def _record_change(
    session: AsyncSession, user: CurrentUser, credit: Credit, summary: str, note: str | None = None
) -> None:
    record_event(
        session,
        credit_id=credit.id,
        kind=EventKind.OFFER,
        summary=summary,
        by_user_id=user.id,
        note=note,
    )
