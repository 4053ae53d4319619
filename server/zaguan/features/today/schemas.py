from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from zaguan.core.pagination import Page
from zaguan.core.schemas import ResponseModel
from zaguan.features.agency.schemas import SetupProgress
from zaguan.features.meetings.schemas import MeetingResponse
from zaguan.features.reports.schemas import GoalProgress
from zaguan.features.tasks.schemas import TaskResponse


class TodayScope(StrEnum):
    """Whose work to show. `agency` covers every client that the user may see."""

    MINE = "mine"
    AGENCY = "agency"


class TaskSectionName(StrEnum):
    OVERDUE = "overdue"
    TODAY = "today"


class AlertSectionName(StrEnum):
    UNREVIEWED_DOCUMENTS = "unreviewed_documents"
    MISSING_DOCUMENTS = "missing_documents"
    EXPIRING_DOCUMENTS = "expiring_documents"
    EXPIRED_LINKS = "expired_links"
    EXPIRING_OFFERS = "expiring_offers"


class CreditAlert(ResponseModel):
    """A credit that needs attention, described by the most urgent of its `itemCount` items.

    An item is a document, or in `expiring_offers` the chosen offer, labelled with its bank.
    `since` is when the document was uploaded or requested, or when the link expired.
    """

    credit_id: UUID
    client_name: str
    item_id: UUID
    item_label: str
    item_count: int
    since: datetime | None = None
    expires_on: date | None = None


class TaskSection(Page[TaskResponse]):
    """`count` is the number of rows from this page on. It stops at 51, shown as "50+"."""

    count: int


class AlertSection(Page[CreditAlert]):
    """`count` is the number of rows from this page on. It stops at 51, shown as "50+"."""

    count: int


class TodayResponse(ResponseModel):
    goal: GoalProgress
    overdue_tasks: TaskSection
    today_tasks: TaskSection
    meetings: list[MeetingResponse]
    unreviewed_documents: AlertSection
    missing_documents: AlertSection
    expiring_documents: AlertSection
    expired_links: AlertSection
    expiring_offers: AlertSection
    setup: SetupProgress | None
