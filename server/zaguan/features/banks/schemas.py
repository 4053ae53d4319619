from decimal import Decimal
from uuid import UUID

from zaguan.core.fields import CommissionRatePct, Name
from zaguan.core.pagination import Page
from zaguan.core.schemas import PatchModel, RequestModel, ResponseModel


class CreateBankRequest(RequestModel):
    name: Name
    commission_rate_pct: CommissionRatePct | None = None


class UpdateBankRequest(PatchModel):
    clearable_fields = frozenset({"commission_rate_pct"})

    name: Name | None = None
    commission_rate_pct: CommissionRatePct | None = None
    active: bool | None = None


class BankResponse(ResponseModel):
    id: UUID
    name: str
    commission_rate_pct: Decimal | None
    active: bool
    can_delete: bool


class BankPage(Page[BankResponse]):
    pass
