from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, computed_field

from zaguan.core.fields import Instant
from zaguan.core.pagination import Page
from zaguan.core.schemas import RequestModel, ResponseModel
from zaguan.features.meetings import rules
from zaguan.models.credits import Product

DurationMin = Annotated[int, Field(ge=rules.MIN_DURATION_MIN, le=rules.MAX_DURATION_MIN)]


class MeetingRequest(RequestModel):
    starts_at: Instant
    duration_min: DurationMin
    credit_id: UUID | None = None


class MeetingOverlapQuery(RequestModel):
    starts_at: Instant
    duration_min: DurationMin
    # The meeting being rescheduled, which cannot overlap itself.
    meeting_id: UUID | None = None


class MeetingResponse(ResponseModel):
    id: UUID
    client_id: UUID
    client_name: str
    client_phone: str
    host_user_id: UUID
    host_name: str
    credit_id: UUID | None
    credit_product: Product | None
    credit_bank_name: str | None
    starts_at: datetime
    duration_min: int
    join_url: str
    external_event_id: str
    cancelled_at: datetime | None

    @computed_field
    def ends_at(self) -> datetime:
        return rules.get_end_time(self.starts_at, self.duration_min)

    @computed_field
    def opens_at(self) -> datetime:
        return rules.get_opening_time(self.starts_at)

    @computed_field
    def closes_at(self) -> datetime:
        return rules.get_closing_time(self.starts_at, self.duration_min)


class MeetingPage(Page[MeetingResponse]):
    pass
