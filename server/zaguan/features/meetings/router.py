from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from zaguan.access.dependencies import SignedInUser
from zaguan.adapters.container import AppAdapters
from zaguan.core.dependencies import DatabaseSession, IdempotencyKeyHeader
from zaguan.features.meetings import queries, service
from zaguan.features.meetings.schemas import (
    MeetingOverlapQuery,
    MeetingPage,
    MeetingRequest,
    MeetingResponse,
)

router = APIRouter(tags=["meetings"])


@router.get("/clients/{client_id}/meetings")
async def list_client_meetings(
    client_id: UUID, user: SignedInUser, session: DatabaseSession, cursor: str | None = None
) -> MeetingPage:
    return await queries.list_client_meetings(
        session, user=user, client_id=client_id, cursor=cursor
    )


@router.get("/clients/{client_id}/meeting-overlaps")
async def list_overlapping_meetings(
    client_id: UUID,
    query: Annotated[MeetingOverlapQuery, Query()],
    user: SignedInUser,
    session: DatabaseSession,
) -> list[MeetingResponse]:
    return await queries.list_overlapping_meetings(
        session, user=user, client_id=client_id, query=query
    )


@router.post("/clients/{client_id}/meetings", status_code=HTTPStatus.CREATED)
async def create_meeting(
    client_id: UUID,
    request: MeetingRequest,
    user: SignedInUser,
    session: DatabaseSession,
    adapters: AppAdapters,
    idempotency_key: IdempotencyKeyHeader = None,
) -> MeetingResponse:
    meeting_id = await service.create_meeting(
        session,
        provider=adapters.meeting_provider,
        user=user,
        client_id=client_id,
        request=request,
        idempotency_key=idempotency_key,
    )
    return await queries.get_meeting(session, user=user, meeting_id=meeting_id)


@router.get("/meetings/{meeting_id}")
async def get_meeting(
    meeting_id: UUID, user: SignedInUser, session: DatabaseSession
) -> MeetingResponse:
    return await queries.get_meeting(session, user=user, meeting_id=meeting_id)


@router.put("/meetings/{meeting_id}")
async def reschedule_meeting(
    meeting_id: UUID, request: MeetingRequest, user: SignedInUser, session: DatabaseSession
) -> MeetingResponse:
    await service.reschedule_meeting(session, user=user, meeting_id=meeting_id, request=request)
    return await queries.get_meeting(session, user=user, meeting_id=meeting_id)


@router.post("/meetings/{meeting_id}/cancel")
async def cancel_meeting(
    meeting_id: UUID, user: SignedInUser, session: DatabaseSession
) -> MeetingResponse:
    await service.cancel_meeting(session, user=user, meeting_id=meeting_id)
    return await queries.get_meeting(session, user=user, meeting_id=meeting_id)
