"""Signalling bodies. Their bounds cap what one call can store."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from zaguan.core.schemas import RequestModel, ResponseModel

MAX_SDP_LENGTH = 32_000
MAX_CANDIDATE_COUNT = 64

CandidateText = Annotated[str, Field(max_length=512)]


class SessionDescription(RequestModel):
    type: Literal["offer", "answer"]
    sdp: str = Field(max_length=MAX_SDP_LENGTH)


class IceCandidate(RequestModel):
    candidate: CandidateText
    sdp_mid: CandidateText | None


class Signal(RequestModel):
    recipient_connection_id: UUID
    description: SessionDescription
    candidates: list[IceCandidate] = Field(max_length=MAX_CANDIDATE_COUNT)


class ParticipantState(RequestModel):
    connection_id: UUID
    is_connected: bool
    is_microphone_on: bool
    is_camera_on: bool
    signal: Signal | None


class JoinRequest(RequestModel):
    participant_id: UUID
    # The participant of the same tab before a reload.
    previous_participant_id: UUID | None = None


class IceServer(ResponseModel):
    urls: list[str]
    username: str | None = None
    credential: str | None = None


class JoinResponse(ResponseModel):
    ice_servers: list[IceServer]


class Peer(ResponseModel):
    state: ParticipantState
    is_present: bool


class PeerResponse(ResponseModel):
    peer: Peer | None
