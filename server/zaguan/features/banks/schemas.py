from decimal import Decimal
from uuid import UUID

from pydantic import Field

from zaguan.core.fields import CommissionRatePct, Name
from zaguan.core.pagination import Page
from zaguan.core.schemas import RequestModel, ResponseModel


class CreateBankRequest(RequestModel):
    name: Name
    commission_rate_pct: CommissionRatePct | None = None


class UpdateBankRequest(RequestModel):
    """An omitted field keeps its value."""

    name: Name = Field(default_factory=str)
    commission_rate_pct: CommissionRatePct | None = None
    active: bool = Field(default_factory=bool)


class BankResponse(ResponseModel):
    id: UUID
    name: str
    commission_rate_pct: Decimal | None
    active: bool
    can_delete: bool


class BankPage(Page[BankResponse]):
    pass
