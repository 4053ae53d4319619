"""Moves clients between users. Meetings and portal links follow the client by themselves."""

from uuid import UUID

from sqlalchemy import ColumnElement, func, insert, literal, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from zaguan.access.current_user import CurrentUser
from zaguan.access.lookups import get_one, get_visible_client
from zaguan.core.errors import ConflictError
from zaguan.features.agency.seats import lock_agency_as_admin
from zaguan.features.commissions.service import hand_over_shares
from zaguan.features.history.events import describe_reassignment
from zaguan.features.portal_links import service as portal_links_service
from zaguan.models.clients import Client
from zaguan.models.credits import Credit, Stage
from zaguan.models.history import CreditEvent, EventKind
from zaguan.models.tasks import Task
from zaguan.models.users import User


async def reassign_client(
    session: AsyncSession,
    *,
    user: CurrentUser,
    client_id: UUID,
    new_owner_user_id: UUID,
    revoke_portal_links: bool,
) -> None:
    await lock_agency_as_admin(session, user=user)
    client = await get_visible_client(session, user, client_id, for_update=True)
    if client.owner_user_id == new_owner_user_id:
        return

    await _move_clients(
        session,
        Client.id == client_id,
        from_user=await session.get_one(User, client.owner_user_id),
        to_user=await get_new_owner(session, agency_id=user.agency_id, user_id=new_owner_user_id),
        by_user_id=user.id,
    )
    if revoke_portal_links:
        credit_ids = await session.scalars(select(Credit.id).filter_by(client_id=client_id))
        await portal_links_service.revoke_portal_links(session, credit_ids=credit_ids)


async def hand_over_portfolio(
    session: AsyncSession, *, from_user: User, to_user: User, by_user_id: UUID
) -> None:
    """Move every client of `from_user`, and their default and unsigned commission shares."""
    await _move_clients(
        session,
        Client.owner_user_id == from_user.id,
        from_user=from_user,
        to_user=to_user,
        by_user_id=by_user_id,
    )
    await hand_over_shares(session, from_user=from_user, to_user=to_user, by_user_id=by_user_id)


async def return_tasks_to_owners(session: AsyncSession, *, user_id: UUID) -> None:
    """Assign the user's pending tasks on other users' clients to those clients' owners."""
    await session.execute(
        update(Task)
        .where(
            Task.assignee_user_id == user_id,
            Task.done_at.is_(None),
            Task.credit_id == Credit.id,
            Credit.client_id == Client.id,
            Client.owner_user_id != user_id,
        )
        .values(assignee_user_id=Client.owner_user_id)
    )


async def get_new_owner(session: AsyncSession, *, agency_id: UUID, user_id: UUID) -> User:
    """Return the active user. The caller holds the agency's lock, which keeps them active."""
    statement = select(User).where(User.agency_id == agency_id, User.id == user_id)
    new_owner = await get_one(session, statement)
    if not new_owner.active:
        raise ConflictError(
            f"user_id={user_id} is deactivated and cannot receive clients",
            code="user_inactive",
            user_message="Ese usuario está desactivado. Elige a alguien más.",
        )
    return new_owner


async def _move_clients(
    session: AsyncSession,
    is_moved: ColumnElement[bool],
    *,
    from_user: User,
    to_user: User,
    by_user_id: UUID,
) -> None:
    """Move the clients that match `is_moved`, with their unsigned credits and pending tasks."""
    await session.execute(
        select(Client.id).where(is_moved).order_by(Client.id).with_for_update(key_share=True)
    )
    is_credit_of_client = Credit.client_id.in_(select(Client.id).where(is_moved))
    is_moved_credit = is_credit_of_client & (Credit.stage != Stage.FIRMADO)
    await session.execute(update(Credit).where(is_moved_credit).values(broker_user_id=to_user.id))
    event_values = {
        "id": func.gen_random_uuid(),
        "credit_id": Credit.id,
        "kind": literal(EventKind.REASSIGNED.value),
        "summary": literal(describe_reassignment(from_user=from_user, to_user=to_user)),
        "by_user_id": literal(by_user_id),
    }
    await session.execute(
        insert(CreditEvent).from_select(
            list(event_values), select(*event_values.values()).where(is_moved_credit)
        )
    )
    await session.execute(
        update(Task)
        .where(
            Task.assignee_user_id == from_user.id,
            Task.done_at.is_(None),
            Task.credit_id.in_(select(Credit.id).where(is_credit_of_client)),
        )
        .values(assignee_user_id=to_user.id)
    )
    await session.execute(update(Client).where(is_moved).values(owner_user_id=to_user.id))
