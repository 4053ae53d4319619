"""Signalling. All state is in PostgreSQL, so any API process can answer any request."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, delete, func, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from zaguan.core.clock import get_now
from zaguan.core.errors import ConflictError, GoneError
from zaguan.core.settings import Settings
from zaguan.features.calls.ice_servers import build_ice_servers
from zaguan.features.calls.schemas import JoinRequest, JoinResponse, ParticipantState, Peer
from zaguan.features.meetings.rules import CallPhase, get_call_phase, get_closing_time
from zaguan.models.calls import CallParticipant
from zaguan.models.meetings import Meeting

MAX_PARTICIPANT_COUNT = 2
# A participant that has not polled for this long is absent, and another page can replace it.
PRESENCE_TIMEOUT = timedelta(seconds=20)
PARTICIPANT_RETENTION = timedelta(minutes=10)


def select_meeting_by_token(token: str) -> Select[Meeting]:
    # No token holds NUL, which PostgreSQL would refuse to compare.
    return select(Meeting).where(Meeting.external_event_id == token.replace("\x00", " "))


def require_open_call(meeting: Meeting | None) -> Meeting:
    if meeting is None or get_call_phase(meeting, get_now()) is not CallPhase.OPEN:
        raise GoneError(
            "token matches no meeting with an open call",
            code="call_closed",
            user_message="Esta sesión no está abierta.",
        )
    return meeting


async def join_call(
    session: AsyncSession, *, settings: Settings, token: str, request: JoinRequest
) -> JoinResponse:
    # The meeting's lock serializes joins, so that concurrent ones cannot exceed the limit.
    statement = select_meeting_by_token(token).with_for_update(key_share=True)
    meeting = require_open_call(await session.scalar(statement))
    now = get_now()
    is_in_call = CallParticipant.meeting_id == meeting.id
    is_replaceable = or_(
        CallParticipant.id.in_([request.participant_id, request.previous_participant_id]),
        CallParticipant.last_seen_at < now - PRESENCE_TIMEOUT,
    )
    await session.execute(delete(CallParticipant).where(is_in_call, is_replaceable))
    participant_count = (await session.scalars(select(func.count()).where(is_in_call))).one()
    if participant_count >= MAX_PARTICIPANT_COUNT:
        raise ConflictError(
            f"meeting_id={meeting.id} already has {participant_count} participants",
            code="call_full",
            user_message="Ya hay dos personas en la sesión.",
        )

    session.add(CallParticipant(meeting_id=meeting.id, id=request.participant_id, last_seen_at=now))
    closes_at = get_closing_time(meeting.starts_at, meeting.duration_min)
    return JoinResponse(
        ice_servers=build_ice_servers(settings, meeting_id=meeting.id, expires_at=closes_at)
    )


async def exchange_state(
    session: AsyncSession, *, token: str, participant_id: UUID, state: ParticipantState
) -> Peer | None:
    """Replace the participant's state, and return the other participant's."""
    meeting = require_open_call(await session.scalar(select_meeting_by_token(token)))
    now = get_now()
    is_in_call = CallParticipant.meeting_id == meeting.id
    updated_id = await session.scalar(
        update(CallParticipant)
        .where(is_in_call, CallParticipant.id == participant_id)
        .values(state=state.model_dump(mode="json"), last_seen_at=now)
        .returning(CallParticipant.id)
    )
    if updated_id is None:
        raise GoneError(
            f"the participant is no longer in the call of meeting_id={meeting.id}",
            code="participant_expired",
            user_message="Saliste de la sesión. Vuelve a entrar.",
        )

    peer = await session.scalar(
        select(CallParticipant).where(is_in_call, CallParticipant.id != participant_id)
    )
    if peer is None or peer.state is None:
        return None
    return Peer(
        state=ParticipantState.model_validate(peer.state),
        is_present=peer.last_seen_at >= now - PRESENCE_TIMEOUT,
    )


async def leave_call(session: AsyncSession, *, token: str, participant_id: UUID) -> None:
    meeting_ids = select_meeting_by_token(token).with_only_columns(Meeting.id)
    await session.execute(
        delete(CallParticipant).where(
            CallParticipant.id == participant_id, CallParticipant.meeting_id.in_(meeting_ids)
        )
    )


async def purge_call_participants(session: AsyncSession) -> None:
    """Delete the participants, and so the signals, of pages that closed without leaving."""
    cutoff = get_now() - PARTICIPANT_RETENTION
    await session.execute(delete(CallParticipant).where(CallParticipant.last_seen_at < cutoff))
