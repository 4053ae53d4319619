"""Loads one visible row by identifier, or raises `NotFoundError`.

Writers take row locks in one order, to avoid deadlocks: agency, user, client, credit. The
credit's lock also guards the rows under it. Changing a client's owner needs the agency's lock.
"""

from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import Row, Select
from sqlalchemy.ext.asyncio import AsyncSession

from zaguan.access import scopes
from zaguan.access.current_user import CurrentUser
from zaguan.core.errors import ConflictError, NotFoundError
from zaguan.core.tables import Base
from zaguan.models.agencies import Bank
from zaguan.models.clients import Client
from zaguan.models.credits import FINAL_STAGES, STAGE_LABELS, Credit
from zaguan.models.users import User

ModelT = TypeVar("ModelT", bound=Base)

UNAVAILABLE_MESSAGE = (
    "Ya no está disponible. Puede que se haya eliminado o que ahora lo lleve otro asesor."
)


async def get_one(
    session: AsyncSession, statement: Select[ModelT], *, for_update: bool = False
) -> ModelT:
    """Return the single entity that `statement` selects, with its row locked if `for_update`."""
    model = statement.column_descriptions[0]["entity"]
    if for_update:
        # FOR NO KEY UPDATE, which does not block inserts that reference the row.
        statement = statement.with_for_update(of=model, key_share=True).execution_options(
            populate_existing=True
        )
    entity = await session.scalar(statement)
    if entity is None:
        detail = f"no visible {model.__name__} matches the request"
        if model in (Client, Credit):
            raise NotFoundError(detail, user_message=UNAVAILABLE_MESSAGE)
        raise NotFoundError(detail)
    return entity


async def get_one_row(
    session: AsyncSession,
    statement: Select[*tuple[Any, ...]],
    parameters: dict[str, object] | None = None,
) -> Row[*tuple[Any, ...]]:
    """Return the single row of columns that `statement` selects."""
    row = (await session.execute(statement, parameters)).one_or_none()
    if row is None:
        raise NotFoundError("no visible row matches the request", user_message=UNAVAILABLE_MESSAGE)
    return row


async def get_visible_user(session: AsyncSession, user: CurrentUser, user_id: UUID) -> User:
    return await get_one(session, scopes.select_visible_users(user).where(User.id == user_id))


async def lock_assignee(session: AsyncSession, user: CurrentUser, user_id: UUID) -> User:
    """Return a user who is about to receive work. Their deactivation or demotion waits for it."""
    statement = scopes.select_visible_users(user).where(User.id == user_id)
    return await get_one(session, statement.with_for_update(read=True))


async def get_visible_bank(session: AsyncSession, user: CurrentUser, bank_id: UUID) -> Bank:
    """FOR KEY SHARE keeps the bank from being deleted before the caller's row references it."""
    statement = scopes.select_visible_banks(user).where(Bank.id == bank_id)
    return await get_one(session, statement.with_for_update(read=True, key_share=True))


async def get_visible_client(
    session: AsyncSession, user: CurrentUser, client_id: UUID, *, for_update: bool = False
) -> Client:
    statement = scopes.select_visible_clients(user).where(Client.id == client_id)
    return await get_one(session, statement, for_update=for_update)


async def get_visible_credit(
    session: AsyncSession, user: CurrentUser, credit_id: UUID, *, for_update: bool = False
) -> Credit:
    statement = scopes.select_visible_credits(user).where(Credit.id == credit_id)
    credit = await get_one(session, statement, for_update=for_update)
    if for_update and not user.is_admin and credit.broker_user_id != user.id:
        # After waiting for a lock, PostgreSQL rereads only the locked row, so a reassignment
        # that committed meanwhile shows in the credit's broker but not in the joined client.
        return await get_one(session, statement)
    return credit


async def lock_client_and_credit(
    session: AsyncSession, user: CurrentUser, credit_id: UUID
) -> tuple[Client, Credit]:
    """For changes to a credit that depend on its client's owner or archived state."""
    statement = (
        scopes.select_visible_credits(user).with_only_columns(Client).where(Credit.id == credit_id)
    )
    client = await get_one(session, statement, for_update=True)
    return client, await get_visible_credit(session, user, credit_id, for_update=True)


def require_editable_credit(credit: Credit) -> None:
    """Refuse form edits, uploads and new portal links on a signed or cancelled credit."""
    if credit.stage in FINAL_STAGES:
        raise ConflictError(
            f"credit_id={credit.id} is in the final stage {credit.stage}",
            code="credit_closed",
            user_message=(
                f"Este crédito está {STAGE_LABELS[credit.stage].lower()} y ya no admite cambios."
            ),
        )
