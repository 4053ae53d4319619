from uuid import UUID

from zaguan.core.fields import Name, OptionalName, OptionalNote
from zaguan.core.schemas import PatchModel, ResponseModel


class AgencyResponse(ResponseModel):
    id: UUID
    name: str
    seat_limit: int
    address: str | None
    privacy_contact: str | None


class UpdateAgencyRequest(PatchModel):
    clearable_fields = frozenset({"address", "privacy_contact"})

    name: Name | None = None
    address: OptionalNote = None
    privacy_contact: OptionalName = None


class SetupProgress(ResponseModel):
    has_bank_rates: bool
    has_goal: bool
    has_team: bool
    has_privacy_details: bool
    has_client: bool
