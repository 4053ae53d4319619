from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from zaguan.access.current_user import CurrentUser, build_session_error
from zaguan.access.lookups import get_visible_client, lock_assignee
from zaguan.core.clock import get_now
from zaguan.core.errors import ConflictError
from zaguan.core.idempotency import reserve_resource_id
from zaguan.features.clients.rules import can_archive_client, can_delete_client
from zaguan.features.clients.schemas import ClientCreateRequest, ClientUpdateRequest
from zaguan.features.meetings.service import cancel_client_meetings
from zaguan.features.portal_links.service import revoke_portal_links
from zaguan.models.clients import Client, build_search_text
from zaguan.models.credits import Credit


async def create_client(
    session: AsyncSession,
    *,
    user: CurrentUser,
    request: ClientCreateRequest,
    idempotency_key: str | None,
) -> UUID:
    owner = await lock_assignee(session, user, user.id)
    if not owner.active:
        raise build_session_error(f"user_id={user.id} was deactivated during the request")

    reservation = await reserve_resource_id(
        session, caller_id=user.id, operation="create_client", key=idempotency_key, request=request
    )
    if not reservation.is_replay:
        client = Client(
            id=reservation.resource_id,
            agency_id=user.agency_id,
            owner_user_id=user.id,
            **request.model_dump(),
        )
        refresh_search_text(client)
        session.add(client)
    return reservation.resource_id


async def update_client(
    session: AsyncSession, *, user: CurrentUser, client_id: UUID, request: ClientUpdateRequest
) -> None:
    client = await get_visible_client(session, user, client_id, for_update=True)
    client.apply_changes(request.get_changes())
    refresh_search_text(client)


async def delete_client(session: AsyncSession, *, user: CurrentUser, client_id: UUID) -> None:
    """Hide the client and its credits, revoke its portal links and cancel its meetings."""
    client = await get_visible_client(session, user, client_id, for_update=True)
    client_credits = await lock_credits(session, client=client)
    if not can_delete_client([credit.stage for credit in client_credits]):
        raise ConflictError(
            f"client_id={client_id} has a signed credit",
            code="client_has_signed_credit",
            user_message="No se puede eliminar un cliente con un crédito firmado. Archívalo.",
        )

    client.deleted_at = get_now()
    for credit in client_credits:
        credit.deleted_at = client.deleted_at
    await revoke_portal_links(session, credit_ids=[credit.id for credit in client_credits])
    await cancel_client_meetings(session, client_id=client.id)


async def archive_client(session: AsyncSession, *, user: CurrentUser, client_id: UUID) -> None:
    client = await get_visible_client(session, user, client_id, for_update=True)
    client_credits = await lock_credits(session, client=client)
    if not can_archive_client([credit.stage for credit in client_credits]):
        raise ConflictError(
            f"client_id={client_id} has an open credit",
            code="client_has_open_credit",
            user_message="No se puede archivar un cliente con una solicitud en proceso.",
        )
    client.archived_at = client.archived_at or get_now()


async def restore_client(session: AsyncSession, *, user: CurrentUser, client_id: UUID) -> None:
    client = await get_visible_client(session, user, client_id, for_update=True)
    client.archived_at = None


def refresh_search_text(client: Client) -> None:
    client.search_text = build_search_text(
        full_name=client.full_name, phone=client.phone, curp=client.curp
    )


async def lock_credits(session: AsyncSession, *, client: Client) -> Sequence[Credit]:
    result = await session.scalars(
        select(Credit)
        .where(Credit.client_id == client.id)
        .order_by(Credit.id)
        .with_for_update(key_share=True)
    )
    return result.all()
