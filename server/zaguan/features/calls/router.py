"""The meeting page and its signalling. The token in the path is the only credential."""

from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Depends, Response
from fastapi.responses import HTMLResponse

from zaguan.core.address_throttle import AddressThrottle
from zaguan.core.clock import get_now
from zaguan.core.dependencies import AppSettings, DatabaseSession
from zaguan.features.calls import service
from zaguan.features.calls.invitation import (
    Invitation,
    build_calendar_file,
    build_page_context,
    find_invitation,
)
from zaguan.features.calls.schemas import JoinRequest, JoinResponse, ParticipantState, PeerResponse
from zaguan.features.meetings.rules import CallPhase, get_call_phase
from zaguan.web.pages import PAGE_HEADERS, render_page

# A page polls up to 150 times a minute while it connects, and an office shares one address.
MAX_REQUESTS_PER_MINUTE = 900

# The app calls none of these routes, so they stay out of its generated client.
router = APIRouter(
    prefix="/meet/{token}",
    include_in_schema=False,
    dependencies=[Depends(AddressThrottle("meet", MAX_REQUESTS_PER_MINUTE))],
)

UNKNOWN_LINK_NOTICE = {
    "icon_name": "unlink-outline",
    "heading": "No encontramos esta sesión",
    "hint": "Revisa que la liga esté completa, o pide una nueva a tu asesor.",
}
NOTICE_BY_PHASE = {
    CallPhase.ENDED: {
        "icon_name": "checkmark-circle-outline",
        "heading": "Esta sesión ya terminó",
        "hint": "Si quieres volver a hablar con tu asesor, pídele una nueva fecha.",
    },
    CallPhase.CANCELLED: {
        "icon_name": "calendar-outline",
        "heading": "Esta sesión se canceló",
        "hint": "Escríbele a tu asesor para agendar otra.",
    },
}
TEMPLATE_BY_PHASE = {CallPhase.EARLY: "meeting/early.html", CallPhase.OPEN: "meeting/call.html"}


def render_meeting_page(invitation: Invitation | None) -> HTMLResponse:
    if invitation is None:
        return render_page("notice.html", UNKNOWN_LINK_NOTICE, status_code=HTTPStatus.NOT_FOUND)
    now = get_now()
    phase = get_call_phase(invitation.meeting, now)
    if phase in NOTICE_BY_PHASE:
        return render_page("notice.html", NOTICE_BY_PHASE[phase], status_code=HTTPStatus.GONE)
    return render_page(TEMPLATE_BY_PHASE[phase], build_page_context(invitation, now))


@router.get("")
async def get_meeting_page(token: str, session: DatabaseSession) -> HTMLResponse:
    return render_meeting_page(await find_invitation(session, token=token))


@router.get("/event.ics")
async def download_calendar_event(token: str, session: DatabaseSession) -> Response:
    invitation = await find_invitation(session, token=token)
    if invitation is None or get_call_phase(invitation.meeting, get_now()) in NOTICE_BY_PHASE:
        return render_meeting_page(invitation)
    return Response(
        build_calendar_file(invitation),
        media_type="text/calendar",
        headers={**PAGE_HEADERS, "Content-Disposition": 'attachment; filename="sesion.ics"'},
    )


@router.post("/participants", status_code=HTTPStatus.CREATED, response_model_exclude_none=True)
async def join_call(
    token: str, request: JoinRequest, session: DatabaseSession, settings: AppSettings
) -> JoinResponse:
    return await service.join_call(session, settings=settings, token=token, request=request)


@router.put("/participants/{participant_id}")
async def exchange_state(
    token: str, participant_id: UUID, state: ParticipantState, session: DatabaseSession
) -> PeerResponse:
    peer = await service.exchange_state(
        session, token=token, participant_id=participant_id, state=state
    )
    return PeerResponse(peer=peer)


# POST, because a closing page can only send a beacon.
@router.post("/participants/{participant_id}/leave", status_code=HTTPStatus.NO_CONTENT)
async def leave_call(token: str, participant_id: UUID, session: DatabaseSession) -> None:
    await service.leave_call(session, token=token, participant_id=participant_id)
