"""Adds and removes a credit's co-borrower, along with their checklist items."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from zaguan.access.current_user import CurrentUser
from zaguan.adapters.file_storage import FileStorage
from zaguan.features.documents.checklist import copy_co_borrower_items, require_item_limit
from zaguan.features.documents.checklist_edits import delete_requirements
from zaguan.features.documents.requirements import lock_editable_credit
from zaguan.features.history.events import record_event
from zaguan.models.credits import Credit
from zaguan.models.documents import DocumentGroup, DocumentRequirement
from zaguan.models.history import EventKind


async def set_co_borrower(
    session: AsyncSession, *, user: CurrentUser, credit_id: UUID, name: str
) -> None:
    """Name the co-borrower. A new one gets the personal items of the product's template."""
    credit = await lock_editable_credit(session, user=user, credit_id=credit_id)
    if name == credit.co_borrower_name:
        return
    if credit.co_borrower_name is None:
        await copy_co_borrower_items(session, credit=credit)
        await require_item_limit(session, credit)
    credit.co_borrower_name = name
    _record_credit_event(session, user, credit, f"Coacreditado: {name}")


async def remove_co_borrower(
    session: AsyncSession, *, file_storage: FileStorage, user: CurrentUser, credit_id: UUID
) -> None:
    """Delete the co-borrower with their items and files, and commit."""
    credit = await lock_editable_credit(session, user=user, credit_id=credit_id)
    if credit.co_borrower_name is None:
        return
    _record_credit_event(session, user, credit, f"{credit.co_borrower_name} ya no es coacreditado")
    credit.co_borrower_name = None
    await delete_requirements(
        session,
        file_storage,
        (DocumentRequirement.credit_id == credit.id)
        & (DocumentRequirement.group == DocumentGroup.CO_BORROWER),
    )


def _record_credit_event(
    session: AsyncSession, user: CurrentUser, credit: Credit, summary: str
) -> None:
    record_event(
        session, credit_id=credit.id, kind=EventKind.CHECKLIST, summary=summary, by_user_id=user.id
    )
