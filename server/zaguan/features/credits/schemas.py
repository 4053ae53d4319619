from datetime import date, datetime
from uuid import UUID

from zaguan.core.fields import AmountCents, SearchText, TermYears
from zaguan.core.pagination import Page
from zaguan.core.schemas import RequestModel, ResponseModel
from zaguan.features.commissions.schemas import CommissionResponse
from zaguan.features.documents.schemas import DocumentRequirementResponse
from zaguan.features.portal_links.schemas import PortalLinkStatus
from zaguan.features.stages.schemas import StageStatus
from zaguan.models.credits import Product, Stage


class BrokerAssignment(RequestModel):
    """A `brokerUserId` other than the client's owner reassigns the client. Admins only."""

    broker_user_id: UUID | None = None
    revoke_portal_links: bool = False


class CreditCreateRequest(BrokerAssignment):
    client_id: UUID
    bank_id: UUID
    product: Product
    requested_cents: AmountCents
    property_value_cents: AmountCents
    term_years: TermYears


class CreditUpdateRequest(BrokerAssignment):
    bank_id: UUID | None = None
    product: Product | None = None
    requested_cents: AmountCents | None = None
    property_value_cents: AmountCents | None = None
    term_years: TermYears | None = None


class ListFilters(RequestModel, frozen=True):
    q: SearchText = ""
    stage: Stage | None = None
    bank: UUID | None = None
    broker: UUID | None = None
    cursor: str | None = None


class CreditSummary(ResponseModel):
    id: UUID
    bank_name: str
    product: Product
    stage: Stage
    stage_changed_at: datetime
    requested_cents: int
    signed_cents: int | None
    signed_at: date | None
    created_at: datetime
    document_count: int
    missing_document_count: int
    unreviewed_document_count: int


class CreditListItem(CreditSummary):
    client_id: UUID
    client_name: str


class CreditPage(Page[CreditListItem]):
    pass


class CreditDetail(StageStatus):
    """`revertStage` is where reverting the last move leads, when this user may revert it."""

    client_id: UUID
    client_name: str
    client_phone: str
    owner_user_id: UUID
    bank_id: UUID
    bank_name: str
    broker_user_id: UUID
    broker_name: str
    product: Product
    requested_cents: int
    property_value_cents: int | None
    term_years: int | None
    co_borrower_name: str | None
    created_at: datetime
    is_editable: bool
    revert_stage: Stage | None
    documents: list[DocumentRequirementResponse]
    commission: CommissionResponse
    portal_link: PortalLinkStatus | None
