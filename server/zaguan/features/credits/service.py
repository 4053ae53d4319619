from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from zaguan.access.current_user import CurrentUser
from zaguan.access.lookups import (
    get_visible_bank,
    get_visible_client,
    get_visible_user,
    lock_client_and_credit,
    require_editable_credit,
)
from zaguan.core.errors import InvalidFieldError
from zaguan.core.formatting import format_cents
from zaguan.core.idempotency import reserve_resource_id
from zaguan.features.agency.seats import lock_agency
from zaguan.features.commissions.service import copy_default_shares
from zaguan.features.credits.rules import validate_requested_amount
from zaguan.features.credits.schemas import (
    BrokerAssignment,
    CreditCreateRequest,
    CreditUpdateRequest,
)
from zaguan.features.documents.checklist import create_checklist, switch_product
from zaguan.features.history.events import record_event
from zaguan.features.offers.service import clear_chosen_offer
from zaguan.features.reassignment.service import reassign_client
from zaguan.models.agencies import Bank
from zaguan.models.clients import Client
from zaguan.models.credits import PRODUCT_LABELS, Credit
from zaguan.models.history import EventKind


async def create_credit(
    session: AsyncSession,
    *,
    user: CurrentUser,
    request: CreditCreateRequest,
    idempotency_key: str | None,
) -> UUID:
    reservation = await reserve_resource_id(
        session, caller_id=user.id, operation="create_credit", key=idempotency_key, request=request
    )
    if reservation.is_replay:
        return reservation.resource_id

    validate_requested_amount(
        requested_cents=request.requested_cents, property_value_cents=request.property_value_cents
    )
    await lock_agency_for_assignment(session, user=user, assignment=request)
    client = await get_visible_client(session, user, request.client_id, for_update=True)
    bank = await get_active_bank(session, user=user, bank_id=request.bank_id)
    await assign_broker(session, user=user, client=client, assignment=request)
    client.archived_at = None

    credit = Credit(
        id=reservation.resource_id,
        agency_id=user.agency_id,
        client_id=client.id,
        bank_id=bank.id,
        broker_user_id=request.broker_user_id or client.owner_user_id,
        product=request.product,
        requested_cents=request.requested_cents,
        property_value_cents=request.property_value_cents,
        term_years=request.term_years,
    )
    session.add(credit)
    await session.flush()
    await create_checklist(session, credit=credit)
    await copy_default_shares(session, credit=credit)
    record_event(
        session,
        credit_id=credit.id,
        kind=EventKind.CREATED,
        summary=f"Solicitud creada con {bank.name} por {format_cents(credit.requested_cents)}",
        by_user_id=user.id,
    )
    return credit.id


async def update_credit(
    session: AsyncSession, *, user: CurrentUser, credit_id: UUID, request: CreditUpdateRequest
) -> None:
    await lock_agency_for_assignment(session, user=user, assignment=request)
    client, credit = await lock_client_and_credit(session, user, credit_id)
    require_editable_credit(credit)
    validate_requested_amount(
        requested_cents=request.requested_cents or credit.requested_cents,
        property_value_cents=request.property_value_cents or credit.property_value_cents,
    )

    descriptions = []
    if request.bank_id and request.bank_id != credit.bank_id:
        bank = await get_active_bank(session, user=user, bank_id=request.bank_id)
        credit.bank_id = bank.id
        await clear_chosen_offer(session, credit_id=credit.id)
        descriptions.append(f"banco {bank.name}")
    if request.product and request.product != credit.product:
        previous_product, credit.product = credit.product, request.product
        await switch_product(session, credit=credit, previous_product=previous_product)
        descriptions.append(f"producto {PRODUCT_LABELS[credit.product]}")
    if request.requested_cents and request.requested_cents != credit.requested_cents:
        credit.requested_cents = request.requested_cents
        descriptions.append(f"monto {format_cents(credit.requested_cents)}")
    if request.property_value_cents and request.property_value_cents != credit.property_value_cents:
        credit.property_value_cents = request.property_value_cents
        descriptions.append(f"inmueble {format_cents(credit.property_value_cents)}")
    if request.term_years and request.term_years != credit.term_years:
        credit.term_years = request.term_years
        descriptions.append(f"plazo de {credit.term_years} años")

    if descriptions:
        record_event(
            session,
            credit_id=credit.id,
            kind=EventKind.EDITED,
            summary=f"Solicitud editada: {'; '.join(descriptions)}",
            by_user_id=user.id,
        )
    await assign_broker(session, user=user, client=client, assignment=request)


async def get_active_bank(session: AsyncSession, *, user: CurrentUser, bank_id: UUID) -> Bank:
    bank = await get_visible_bank(session, user, bank_id)
    if not bank.active:
        raise InvalidFieldError(
            f"bank_id={bank_id} is deactivated",
            field="bankId",
            user_message="Tu agencia desactivó ese banco. Elige otro.",
        )
    return bank


async def lock_agency_for_assignment(
    session: AsyncSession, *, user: CurrentUser, assignment: BrokerAssignment
) -> None:
    """`assign_broker` may need the agency's lock, which has to precede the client's."""
    if assignment.broker_user_id is not None:
        await lock_agency(session, agency_id=user.agency_id)


async def assign_broker(
    session: AsyncSession, *, user: CurrentUser, client: Client, assignment: BrokerAssignment
) -> None:
    if assignment.broker_user_id is None or assignment.broker_user_id == client.owner_user_id:
        return
    broker = await get_visible_user(session, user, assignment.broker_user_id)
    await reassign_client(
        session,
        user=user,
        client_id=client.id,
        new_owner_user_id=broker.id,
        revoke_portal_links=assignment.revoke_portal_links,
    )
