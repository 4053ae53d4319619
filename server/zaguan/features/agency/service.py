from sqlalchemy.ext.asyncio import AsyncSession

from zaguan.access.current_user import CurrentUser
from zaguan.features.agency.schemas import UpdateAgencyRequest
from zaguan.models.agencies import Agency


async def get_agency(session: AsyncSession, *, user: CurrentUser) -> Agency:
    return await session.get_one(Agency, user.agency_id)


async def update_agency(
    session: AsyncSession, *, user: CurrentUser, changes: UpdateAgencyRequest
) -> Agency:
    agency = await get_agency(session, user=user)
    agency.apply_changes(changes.get_changes())
    return agency
