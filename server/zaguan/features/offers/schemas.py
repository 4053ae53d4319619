from datetime import date
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator

from zaguan.core.fields import AmountCents, CalendarDate
from zaguan.core.schemas import RequestModel, ResponseModel
from zaguan.models.offers import OfferStatus

AnnualPct = Annotated[Decimal, Field(ge=0, le=100, decimal_places=2)]


class OfferRequest(RequestModel):
    """The terms apply to an authorized offer, and are discarded for any other status."""

    status: OfferStatus
    authorized_cents: AmountCents | None = None
    annual_rate_pct: AnnualPct | None = None
    cat_pct: AnnualPct | None = None
    expires_on: CalendarDate | None = None

    @field_validator("authorized_cents", "annual_rate_pct", "cat_pct", "expires_on")
    @classmethod
    def discard_unless_authorized(cls, value: object, info: ValidationInfo) -> object:
        return value if info.data.get("status") is OfferStatus.AUTHORIZED else None


class OfferResponse(ResponseModel):
    bank_id: UUID
    bank_name: str
    status: OfferStatus
    authorized_cents: int | None
    annual_rate_pct: Decimal | None
    cat_pct: Decimal | None
    expires_on: date | None
    is_chosen: bool
