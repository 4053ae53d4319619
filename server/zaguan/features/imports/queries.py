"""Loads what an agency already has, to resolve names and find duplicates."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import date
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ARRAY, Text, any_, literal
from sqlalchemy.ext.asyncio import AsyncSession

from zaguan.access import scopes
from zaguan.access.current_user import CurrentUser
from zaguan.core.text import fold_text
from zaguan.models.agencies import Bank
from zaguan.models.clients import Client
from zaguan.models.credits import Credit, Product
from zaguan.models.users import User


class ClientKey(NamedTuple):
    """What makes two clients the same."""

    folded_name: str
    phone: str


class CreditKey(NamedTuple):
    """What makes two credits the same."""

    client_id: UUID
    bank_id: UUID
    product: Product
    requested_cents: int
    signed_at: date | None


class ClientReference(NamedTuple):
    id: UUID
    owner_user_id: UUID


@dataclass(frozen=True)
class ExistingRecords:
    banks: list[Bank]
    active_users: list[User]
    clients: dict[ClientKey, ClientReference]
    credit_keys: set[CreditKey]


def build_client_key(full_name: str, phone: str) -> ClientKey:
    return ClientKey(fold_text(full_name), phone)


async def load_existing_records(
    session: AsyncSession, *, user: CurrentUser, phones: Collection[str], for_update: bool
) -> ExistingRecords:
    """Load the clients with one of `phones`, locking them if `for_update`, and their credits."""
    has_phone = Client.phone == any_(literal(list(phones), ARRAY(Text)))
    select_clients = (
        scopes.select_visible_clients(user)
        .with_only_columns(Client.full_name, Client.phone, Client.id, Client.owner_user_id)
        .where(has_phone)
        .order_by(Client.id)
    )
    if for_update:
        select_clients = select_clients.with_for_update(key_share=True)
    client_rows = await session.execute(select_clients)
    credit_rows = await session.execute(
        scopes.select_visible_credits(user)
        .with_only_columns(
            Credit.client_id,
            Credit.bank_id,
            Credit.product,
            Credit.requested_cents,
            Credit.signed_at,
        )
        .where(has_phone)
    )
    return ExistingRecords(
        banks=list(await session.scalars(scopes.select_visible_banks(user))),
        active_users=list(
            await session.scalars(scopes.select_visible_users(user).where(User.active))
        ),
        clients={
            build_client_key(full_name, phone): ClientReference(client_id, owner_user_id)
            for full_name, phone, client_id, owner_user_id in client_rows
        },
        credit_keys={CreditKey(*row) for row in credit_rows},
    )
