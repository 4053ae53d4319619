from fastapi import APIRouter

from zaguan.access.dependencies import SignedInUser
from zaguan.core.dependencies import DatabaseSession
from zaguan.features.reminders import queries
from zaguan.features.reminders.schemas import ReminderList

router = APIRouter(tags=["reminders"])


@router.get("/reminders")
async def list_reminders(user: SignedInUser, session: DatabaseSession) -> ReminderList:
    return await queries.list_reminders(session, user=user)
