from datetime import date
from enum import StrEnum
from uuid import UUID

from zaguan.core.pagination import Page
from zaguan.core.schemas import ResponseModel
from zaguan.features.commissions.schemas import ParticipantResponse
from zaguan.models.credits import Stage


class ReportFigure(StrEnum):
    SIGNED = "signed"
    GROSS = "gross"
    SHARE = "share"
    RECEIVABLE = "receivable"
    PENDING_RATE = "pending_rate"


class GoalProgress(ResponseModel):
    signed_cents: int
    goal_cents: int | None
    # Rounded down, and may exceed 100. Null without a goal.
    progress_pct: int | None


class MonthTotal(ResponseModel):
    month: str
    signed_cents: int
    signed_count: int


class BrokerTotal(GoalProgress):
    user_id: UUID
    name: str
    signed_count: int


class ParticipantTotal(ResponseModel):
    # Null for a participant that is only a label.
    user_id: UUID | None
    name: str
    share_cents: int
    receivable_cents: int
    # True when both amounts leave out a credit that has no rate yet.
    has_pending_rate: bool


class TeamReport(ResponseModel):
    # Goals are monthly, so a period that cuts a month is compared with none.
    has_whole_months: bool
    brokers: list[BrokerTotal]
    participants: list[ParticipantTotal]


class ReportSummary(ResponseModel):
    start_date: date
    end_date: date
    signed_cents: int
    signed_count: int
    gross_cents: int
    user_share_cents: int
    receivable_cents: int
    # Credits that the three commission figures leave out, because they have no rate yet.
    pending_rate_count: int
    months: list[MonthTotal]
    # Present only when the report covers the whole agency.
    team: TeamReport | None


class ReportCredit(ResponseModel):
    # Both are null when the credit counts for the user but its client is not theirs.
    credit_id: UUID | None
    client_name: str | None
    bank_name: str
    broker_name: str
    signed_at: date
    is_collected: bool
    # What the credit adds to the figure. Null while its rate is pending.
    amount_cents: int | None


class ReportCreditTotal(ResponseModel):
    amount_cents: int
    credit_count: int
    # The listed credits that `amount_cents` leaves out.
    pending_rate_count: int


class ReportCreditPage(Page[ReportCredit]):
    # Covers every page, and comes with the first one only.
    total: ReportCreditTotal | None


class PortfolioCell(ResponseModel):
    stage: Stage
    bank_id: UUID
    bank_name: str
    broker_user_id: UUID
    credit_count: int
    requested_cents: int


class Portfolio(ResponseModel):
    cells: list[PortfolioCell]
    # The users that an admin can filter by, deactivated ones included. Empty for a broker.
    brokers: list[ParticipantResponse]
