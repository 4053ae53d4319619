from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from zaguan.access.dependencies import SignedInUser
from zaguan.core.dependencies import DatabaseSession, IdempotencyKeyHeader
from zaguan.features.clients import listing, queries, service
from zaguan.features.clients.schemas import (
    ClientCreateRequest,
    ClientDetail,
    ClientFilters,
    ClientPage,
    ClientUpdateRequest,
    DuplicateClientPage,
    DuplicateFilters,
)

router = APIRouter(tags=["clients"])


@router.get("/clients")
async def list_clients(
    session: DatabaseSession, user: SignedInUser, filters: Annotated[ClientFilters, Query()]
) -> ClientPage:
    return await listing.list_clients(session, user=user, filters=filters)


@router.post("/clients", status_code=201)
async def create_client(
    session: DatabaseSession,
    user: SignedInUser,
    body: ClientCreateRequest,
    idempotency_key: IdempotencyKeyHeader = None,
) -> ClientDetail:
    client_id = await service.create_client(
        session, user=user, request=body, idempotency_key=idempotency_key
    )
    return await queries.get_client_detail(session, user=user, client_id=client_id)


@router.get("/clients/duplicates")
async def list_duplicate_clients(
    session: DatabaseSession, user: SignedInUser, filters: Annotated[DuplicateFilters, Query()]
) -> DuplicateClientPage:
    return await queries.list_duplicates(session, user=user, filters=filters)


@router.get("/clients/{client_id}")
async def get_client(session: DatabaseSession, user: SignedInUser, client_id: UUID) -> ClientDetail:
    return await queries.get_client_detail(session, user=user, client_id=client_id)


@router.patch("/clients/{client_id}")
async def update_client(
    session: DatabaseSession, user: SignedInUser, client_id: UUID, body: ClientUpdateRequest
) -> ClientDetail:
    await service.update_client(session, user=user, client_id=client_id, request=body)
    return await queries.get_client_detail(session, user=user, client_id=client_id)


@router.delete("/clients/{client_id}", status_code=204)
async def delete_client(session: DatabaseSession, user: SignedInUser, client_id: UUID) -> None:
    await service.delete_client(session, user=user, client_id=client_id)


@router.post("/clients/{client_id}/archive", status_code=204)
async def archive_client(session: DatabaseSession, user: SignedInUser, client_id: UUID) -> None:
    await service.archive_client(session, user=user, client_id=client_id)


@router.post("/clients/{client_id}/restore", status_code=204)
async def restore_client(session: DatabaseSession, user: SignedInUser, client_id: UUID) -> None:
    await service.restore_client(session, user=user, client_id=client_id)
