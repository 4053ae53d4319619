from typing import TypeVar
from uuid import UUID

from sqlalchemy import select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from zaguan.access.current_user import CurrentUser
from zaguan.access.lookups import get_visible_credit
from zaguan.core.idempotency import reserve_resource_id
from zaguan.core.pagination import INSTANT_AND_ID_KEY, PAGE_QUERY_LIMIT, decode_cursor, split_page
from zaguan.features.history.schemas import HistoryEvent, HistoryPage, NoteRequest
from zaguan.models.credits import STAGE_LABELS, Stage
from zaguan.models.history import CreditEvent, EventKind, StageEvent
from zaguan.models.users import User

EventT = TypeVar("EventT", CreditEvent, StageEvent)


async def list_history(
    session: AsyncSession, *, user: CurrentUser, credit_id: UUID, cursor: str | None
) -> HistoryPage:
    """Return one page of the stage moves and the other events, merged, newest first."""
    await get_visible_credit(session, user, credit_id)
    events = [
        *await fetch_events(session, StageEvent, credit_id=credit_id, cursor=cursor),
        *await fetch_events(session, CreditEvent, credit_id=credit_id, cursor=cursor),
    ]
    events.sort(key=lambda event: (event.at, event.id), reverse=True)
    items, next_cursor = split_page(events, lambda event: (event.at, event.id))
    return HistoryPage(items=list(items), next_cursor=next_cursor)


async def add_note(
    session: AsyncSession,
    *,
    user: CurrentUser,
    credit_id: UUID,
    request: NoteRequest,
    idempotency_key: str | None,
) -> None:
    await get_visible_credit(session, user, credit_id)
    reservation = await reserve_resource_id(
        session,
        caller_id=user.id,
        operation=f"add_note:{credit_id}",
        key=idempotency_key,
        request=request,
    )
    if not reservation.is_replay:
        session.add(
            CreditEvent(
                id=reservation.resource_id,
                credit_id=credit_id,
                kind=EventKind.NOTE,
                summary="Nota",
                by_user_id=user.id,
                note=request.note,
            )
        )


async def fetch_events(
    session: AsyncSession, model: type[EventT], *, credit_id: UUID, cursor: str | None
) -> list[HistoryEvent]:
    statement = (
        select(model, User.name)
        .outerjoin(User, User.id == model.by_user_id)
        .where(model.credit_id == credit_id)
        .order_by(model.at.desc(), model.id.desc())
        .limit(PAGE_QUERY_LIMIT)
    )
    if cursor:
        statement = statement.where(
            tuple_(model.at, model.id) < decode_cursor(cursor, INSTANT_AND_ID_KEY)
        )
    return [build_history_event(event, name) for event, name in await session.execute(statement)]


def build_history_event(event: CreditEvent | StageEvent, by_user_name: str | None) -> HistoryEvent:
    common = {"id": event.id, "note": event.note, "at": event.at, "by_user_name": by_user_name}
    if isinstance(event, CreditEvent):
        return HistoryEvent(kind=event.kind, summary=event.summary, **common)
    return HistoryEvent(
        kind=EventKind.STAGE,
        summary=describe_move(event),
        from_stage=event.from_stage,
        to_stage=event.to_stage,
        **common,
    )


def describe_move(event: StageEvent) -> str:
    from_label, to_label = STAGE_LABELS[event.from_stage], STAGE_LABELS[event.to_stage]
    if event.is_revert:
        return f"Cambio deshecho: regresó de {from_label} a {to_label}"
    if event.from_stage is Stage.RECHAZADO and event.to_stage is Stage.INTEGRACION:
        return f"Se reabrió en {to_label}"
    return f"Pasó de {from_label} a {to_label}"
