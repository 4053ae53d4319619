from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from zaguan.models.history import CreditEvent, EventKind
from zaguan.models.users import User


def describe_reassignment(*, from_user: User, to_user: User) -> str:
    return f"Cambio de asesor: de {from_user.name} a {to_user.name}"


def record_event(
    session: AsyncSession,
    *,
    credit_id: UUID,
    kind: EventKind,
    summary: str,
    by_user_id: UUID | None,
    note: str | None = None,
) -> None:
    """Append to a credit's timeline.

    `summary` is Spanish text without the actor's name, such as "INE: documento aprobado".
    `by_user_id` is None when the client acted.
    """
    session.add(
        CreditEvent(
            credit_id=credit_id, kind=kind, summary=summary, by_user_id=by_user_id, note=note
        )
    )
