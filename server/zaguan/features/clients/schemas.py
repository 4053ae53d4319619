from datetime import datetime
from uuid import UUID

from zaguan.core.fields import Name, OptionalCurp, OptionalEmail, OptionalPhone, Phone
from zaguan.core.pagination import Page
from zaguan.core.schemas import PatchModel, RequestModel, ResponseModel
from zaguan.features.credits.schemas import CreditSummary, ListFilters


class ClientCreateRequest(RequestModel):
    full_name: Name
    phone: Phone
    email: OptionalEmail = None
    curp: OptionalCurp = None


class ClientUpdateRequest(PatchModel):
    clearable_fields = frozenset({"email", "curp"})

    full_name: Name | None = None
    phone: Phone | None = None
    email: OptionalEmail = None
    curp: OptionalCurp = None


class ClientFilters(ListFilters, frozen=True):
    archived: bool = False


class DuplicateFilters(RequestModel):
    phone: OptionalPhone = None
    curp: OptionalCurp = None
    exclude_client_id: UUID | None = None


class ClientListItem(ResponseModel):
    """`credit` is the newest credit that matches the filters, or null when the client has none."""

    id: UUID
    full_name: str
    phone: str
    created_at: datetime
    credit_count: int
    credit: CreditSummary | None


class ClientPage(Page[ClientListItem]):
    pass


class ClientDetail(ResponseModel):
    id: UUID
    full_name: str
    phone: str
    email: str | None
    curp: str | None
    owner_user_id: UUID
    owner_name: str
    created_at: datetime
    archived_at: datetime | None
    can_delete: bool
    can_archive: bool
    credits: list[CreditSummary]


class DuplicateClient(ResponseModel):
    id: UUID
    full_name: str
    has_same_phone: bool
    has_same_curp: bool


class DuplicateClientPage(Page[DuplicateClient]):
    pass
