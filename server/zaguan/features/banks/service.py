from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from zaguan.access.current_user import CurrentUser
from zaguan.access.lookups import get_visible_bank
from zaguan.access.scopes import select_visible_banks
from zaguan.core.errors import ConflictError, InvalidFieldError
from zaguan.core.pagination import PAGE_SIZE
from zaguan.core.text import fold_text
from zaguan.features.agency.seats import lock_agency
from zaguan.features.banks.schemas import BankResponse, CreateBankRequest, UpdateBankRequest
from zaguan.models.agencies import Bank
from zaguan.models.credits import Credit
from zaguan.models.offers import BankOffer

# The list always fits in one page.
MAX_BANK_COUNT = PAGE_SIZE


async def list_banks(session: AsyncSession, *, user: CurrentUser) -> list[BankResponse]:
    """Return every bank, deactivated ones too, by name."""
    can_delete = and_(
        _has_no_rows(Credit.bank_id, Credit.client_id),
        _has_no_rows(BankOffer.bank_id, BankOffer.credit_id),
    )
    rows = await session.execute(
        select_visible_banks(user).with_only_columns(
            Bank.id,
            Bank.name,
            Bank.commission_rate_pct,
            Bank.active,
            can_delete.label("can_delete"),
        )
    )
    banks = [BankResponse.model_validate(row) for row in rows]
    return sorted(banks, key=lambda bank: fold_text(bank.name))


async def create_bank(
    session: AsyncSession, *, user: CurrentUser, request: CreateBankRequest
) -> BankResponse:
    await lock_agency(session, agency_id=user.agency_id)
    banks = await list_banks(session, user=user)
    if len(banks) >= MAX_BANK_COUNT:
        raise ConflictError(
            f"agency_id={user.agency_id} already has {MAX_BANK_COUNT} banks",
            code="bank_limit_reached",
            user_message=f"Puedes tener hasta {MAX_BANK_COUNT} bancos.",
        )
    _require_unused_name(request.name, banks)

    bank = Bank(agency_id=user.agency_id, **request.model_dump())
    session.add(bank)
    return await _describe_bank(session, user, bank)


async def update_bank(
    session: AsyncSession, *, user: CurrentUser, bank_id: UUID, changes: UpdateBankRequest
) -> BankResponse:
    await lock_agency(session, agency_id=user.agency_id)
    bank = await get_visible_bank(session, user, bank_id)
    if changes.name:
        banks = await list_banks(session, user=user)
        _require_unused_name(changes.name, [other for other in banks if other.id != bank_id])
    bank.apply_changes(changes.get_changes())
    return await _describe_bank(session, user, bank)


async def delete_bank(session: AsyncSession, *, user: CurrentUser, bank_id: UUID) -> None:
    await lock_agency(session, agency_id=user.agency_id)
    await session.delete(await get_visible_bank(session, user, bank_id))
    try:
        await session.flush()
    except IntegrityError as error:
        raise ConflictError(
            f"bank_id={bank_id} is referenced by a credit or an offer",
            code="bank_in_use",
            user_message="Este banco ya tiene créditos. Desactívalo en lugar de eliminarlo.",
        ) from error


def _has_no_rows(
    bank_id: SQLColumnExpression[UUID], next_index_column: SQLColumnExpression[UUID]
) -> ColumnElement[bool]:
    """Order by the index's next column, since NOT EXISTS scans the table for an unused bank."""
    first_row = select(bank_id).where(bank_id == Bank.id).order_by(next_index_column).limit(1)
    return first_row.scalar_subquery().is_(None)


def _require_unused_name(name: str, other_banks: list[BankResponse]) -> None:
    if any(fold_text(bank.name) == fold_text(name) for bank in other_banks):
        raise InvalidFieldError(
            "name repeats that of another bank",
            field="name",
            user_message="Ya tienes un banco con ese nombre.",
        )


async def _describe_bank(session: AsyncSession, user: CurrentUser, bank: Bank) -> BankResponse:
    banks = await list_banks(session, user=user)
    return next(listed_bank for listed_bank in banks if listed_bank.id == bank.id)
