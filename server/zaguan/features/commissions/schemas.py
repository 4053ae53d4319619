from datetime import date
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from zaguan.core.fields import CommissionRatePct, Name, PastOrPresentDate
from zaguan.core.schemas import RequestModel, ResponseModel
from zaguan.core.validation import build_validation_error
from zaguan.features.commissions.rules import is_split_complete

MAX_SHARE_COUNT = 10


class ShareRequest(RequestModel):
    party_label: Name
    pct: Annotated[Decimal, Field(gt=0, le=100, decimal_places=2)]
    user_id: UUID | None = None
    # Takes precedence over `user_id`.
    is_credit_broker: bool = False


def validate_split_total(shares: list[ShareRequest]) -> list[ShareRequest]:
    if not is_split_complete([share.pct for share in shares]):
        raise build_validation_error("El reparto debe sumar 100%")
    return shares


class SplitRequest(RequestModel):
    shares: Annotated[
        list[ShareRequest], Field(max_length=MAX_SHARE_COUNT), AfterValidator(validate_split_total)
    ]


class CommissionRateRequest(RequestModel):
    rate_pct: CommissionRatePct


class CommissionCollectionRequest(RequestModel):
    collected_at: PastOrPresentDate


class ShareResponse(ResponseModel):
    party_label: str
    # The user's current name, or `party_label` when the share names no user.
    participant_name: str
    pct: Decimal
    user_id: UUID | None
    is_credit_broker: bool


class DefaultSplitResponse(ResponseModel):
    shares: list[ShareResponse]


class CreditShareResponse(ShareResponse):
    amount_cents: int | None


class CommissionResponse(ResponseModel):
    # True until signing: the amounts then follow the requested amount and the bank's rate.
    is_estimate: bool
    base_cents: int
    # Null while the rate is pending, as are the gross and each share's amount.
    rate_pct: Decimal | None
    gross_cents: int | None
    bank_rate_pct: Decimal | None
    collected_at: date | None
    can_edit_split: bool
    shares: list[CreditShareResponse]


class ParticipantResponse(ResponseModel):
    id: UUID
    name: str
    active: bool
