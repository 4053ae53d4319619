from datetime import datetime
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from zaguan.access.current_user import CurrentUser
from zaguan.access.lookups import get_one, get_visible_client
from zaguan.access.scopes import select_visible_credits, select_visible_meetings
from zaguan.adapters.meeting_provider import MeetingProvider
from zaguan.core.clock import get_now
from zaguan.core.errors import ConflictError, InvalidFieldError
from zaguan.core.idempotency import reserve_resource_id
from zaguan.features.meetings.schemas import MeetingRequest
from zaguan.models.credits import Credit
from zaguan.models.meetings import Meeting


def require_future_start(starts_at: datetime) -> None:
    # The form picks whole minutes, so the current minute stands for "now".
    if starts_at < get_now().replace(second=0, microsecond=0):
        raise InvalidFieldError(
            "starts_at is before the current minute",
            field="startsAt",
            user_message="Esa hora ya pasó. Elige una más adelante.",
        )


async def require_client_credit(
    session: AsyncSession, *, user: CurrentUser, client_id: UUID, credit_id: UUID | None
) -> None:
    if credit_id is not None:
        credits_of_client = select_visible_credits(user).where(Credit.client_id == client_id)
        await get_one(session, credits_of_client.where(Credit.id == credit_id))


async def lock_meeting(session: AsyncSession, *, user: CurrentUser, meeting_id: UUID) -> Meeting:
    statement = select_visible_meetings(user).where(Meeting.id == meeting_id)
    return await get_one(session, statement, for_update=True)


async def create_meeting(
    session: AsyncSession,
    *,
    provider: MeetingProvider,
    user: CurrentUser,
    client_id: UUID,
    request: MeetingRequest,
    idempotency_key: str | None,
) -> UUID:
    # The lock keeps a concurrent deletion of the client from missing this meeting.
    await get_visible_client(session, user, client_id, for_update=True)
    reservation = await reserve_resource_id(
        session,
        caller_id=user.id,
        operation=f"create_meeting:{client_id}",
        key=idempotency_key,
        request=request,
    )
    if reservation.is_replay:
        return reservation.resource_id

    require_future_start(request.starts_at)
    await require_client_credit(
        session, user=user, client_id=client_id, credit_id=request.credit_id
    )
    room = await provider.create(request.starts_at, request.duration_min)
    session.add(
        Meeting(
            id=reservation.resource_id,
            agency_id=user.agency_id,
            client_id=client_id,
            credit_id=request.credit_id,
            starts_at=request.starts_at,
            duration_min=request.duration_min,
            join_url=room.join_url,
            external_event_id=room.external_event_id,
        )
    )
    return reservation.resource_id


async def reschedule_meeting(
    session: AsyncSession, *, user: CurrentUser, meeting_id: UUID, request: MeetingRequest
) -> None:
    """Change the schedule and keep the join URL. An ended meeting can be rescheduled too."""
    meeting = await lock_meeting(session, user=user, meeting_id=meeting_id)
    if meeting.cancelled_at is not None:
        raise ConflictError(
            f"meeting_id={meeting_id} is cancelled",
            code="meeting_cancelled",
            user_message="Esta sesión está cancelada. Agenda una nueva.",
        )
    if request.starts_at != meeting.starts_at:
        require_future_start(request.starts_at)
    await require_client_credit(
        session, user=user, client_id=meeting.client_id, credit_id=request.credit_id
    )
    meeting.starts_at = request.starts_at
    meeting.duration_min = request.duration_min
    meeting.credit_id = request.credit_id


async def cancel_meeting(session: AsyncSession, *, user: CurrentUser, meeting_id: UUID) -> None:
    meeting = await lock_meeting(session, user=user, meeting_id=meeting_id)
    meeting.cancelled_at = meeting.cancelled_at or get_now()


async def cancel_client_meetings(session: AsyncSession, *, client_id: UUID) -> None:
    await session.execute(
        update(Meeting)
        .where(Meeting.client_id == client_id, Meeting.cancelled_at.is_(None))
        .values(cancelled_at=get_now())
    )
