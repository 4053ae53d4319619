from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, literal, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from zaguan.access.current_user import CurrentUser
from zaguan.access.lookups import get_visible_client
from zaguan.access.scopes import select_visible_meetings
from zaguan.core.clock import get_day_end, get_now, get_today
from zaguan.core.database import cache_statement
from zaguan.core.errors import NotFoundError
from zaguan.core.pagination import (
    INSTANT_AND_ID_KEY,
    PAGE_QUERY_LIMIT,
    PAGE_SIZE,
    decode_cursor,
    split_page,
)
from zaguan.features.meetings import rules
from zaguan.features.meetings.schemas import MeetingOverlapQuery, MeetingPage, MeetingResponse
from zaguan.models.agencies import Bank
from zaguan.models.clients import Client
from zaguan.models.credits import Credit
from zaguan.models.meetings import Meeting
from zaguan.models.users import User


def is_scheduled_between(start: datetime, end: datetime) -> ColumnElement[bool]:
    """Match the meetings that are not cancelled and take up part of the interval."""
    return and_(
        Meeting.cancelled_at.is_(None),
        # The lower bound limits the index scan, since the end time is not indexed.
        Meeting.starts_at > start - timedelta(minutes=rules.MAX_DURATION_MIN),
        Meeting.starts_at < end,
        Meeting.starts_at + Meeting.duration_min * literal(timedelta(minutes=1)) > start,
    )


@cache_statement
def select_meeting_rows(user: CurrentUser) -> Select[*tuple[Any, ...]]:
    return (
        select_visible_meetings(user)
        .join(User, User.id == Client.owner_user_id)
        .outerjoin(Credit, Credit.id == Meeting.credit_id)
        .outerjoin(Bank, Bank.id == Credit.bank_id)
        .with_only_columns(
            Meeting.id,
            Meeting.client_id,
            Client.full_name.label("client_name"),
            Client.phone.label("client_phone"),
            User.id.label("host_user_id"),
            User.name.label("host_name"),
            Meeting.credit_id,
            Credit.product.label("credit_product"),
            Bank.name.label("credit_bank_name"),
            Meeting.starts_at,
            Meeting.duration_min,
            Meeting.join_url,
            Meeting.external_event_id,
            Meeting.cancelled_at,
        )
    )


async def fetch_meetings(
    session: AsyncSession, statement: Select[*tuple[Any, ...]]
) -> list[MeetingResponse]:
    return [MeetingResponse.model_validate(row) for row in await session.execute(statement)]


async def get_meeting(
    session: AsyncSession, *, user: CurrentUser, meeting_id: UUID
) -> MeetingResponse:
    statement = select_meeting_rows(user).where(Meeting.id == meeting_id)
    meetings = await fetch_meetings(session, statement)
    if not meetings:
        raise NotFoundError(f"meeting_id={meeting_id} is missing or not visible")
    return meetings[0]


async def list_client_meetings(
    session: AsyncSession, *, user: CurrentUser, client_id: UUID, cursor: str | None
) -> MeetingPage:
    """Return the client's meetings, latest start first."""
    await get_visible_client(session, user, client_id)
    statement = (
        select_meeting_rows(user)
        .where(Meeting.client_id == client_id)
        .order_by(Meeting.starts_at.desc(), Meeting.id.desc())
        .limit(PAGE_QUERY_LIMIT)
    )
    if cursor is not None:
        sort_key = decode_cursor(cursor, INSTANT_AND_ID_KEY)
        statement = statement.where(tuple_(Meeting.starts_at, Meeting.id) < sort_key)
    meetings, next_cursor = split_page(
        await fetch_meetings(session, statement), lambda meeting: (meeting.starts_at, meeting.id)
    )
    return MeetingPage(items=list(meetings), next_cursor=next_cursor)


def select_schedule(user: CurrentUser, start: datetime, end: datetime) -> Select[*tuple[Any, ...]]:
    return (
        select_meeting_rows(user)
        .where(is_scheduled_between(start, end))
        .order_by(Meeting.starts_at, Meeting.id)
        .limit(PAGE_SIZE)
    )


async def list_today_meetings(
    session: AsyncSession, *, user: CurrentUser, whole_agency: bool
) -> list[MeetingResponse]:
    """Return the meetings that start by the end of today and whose call has not closed."""
    statement = select_schedule(user, get_now() - rules.OPEN_AFTER_END, get_day_end(get_today()))
    if not whole_agency:
        statement = statement.where(Client.owner_user_id == user.id)
    return await fetch_meetings(session, statement)


async def list_overlapping_meetings(
    session: AsyncSession, *, user: CurrentUser, client_id: UUID, query: MeetingOverlapQuery
) -> list[MeetingResponse]:
    """Return the meetings of the client's owner that overlap the proposed time."""
    client = await get_visible_client(session, user, client_id)
    ends_at = rules.get_end_time(query.starts_at, query.duration_min)
    statement = select_schedule(user, query.starts_at, ends_at).where(
        Client.owner_user_id == client.owner_user_id, Meeting.id.is_distinct_from(query.meeting_id)
    )
    return await fetch_meetings(session, statement)
