"""Sample data, dated relative to today."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.server.seed.documents import seed_documents
from dev.server.seed.meetings import seed_meetings
from dev.server.seed.offers import seed_offers
from dev.server.seed.pipeline import seed_pipeline
from dev.server.seed.staff import seed_staff
from dev.server.seed.tasks import seed_tasks
from zaguan.adapters.file_storage import FileStorage
from zaguan.adapters.meeting_provider import MeetingPageProvider
from zaguan.core.database import create_database_engine, create_session_factory
from zaguan.core.settings import Settings
from zaguan.models.agencies import Agency


async def seed_samples(session: AsyncSession, settings: Settings) -> None:
    staff = await seed_staff(session)
    data = await seed_pipeline(session, staff)
    seed_tasks(session, data)
    await seed_offers(session, data)
    await seed_meetings(session, data, MeetingPageProvider(settings.public_url))
    file_storage = FileStorage(settings.storage_directory)
    await seed_documents(session, file_storage=file_storage, agency_id=staff.agency.id)


async def seed_if_empty(settings: Settings) -> None:
    engine = create_database_engine(settings.database_url)
    async with create_session_factory(engine).begin() as session:
        if await session.scalar(select(Agency.id).limit(1)) is None:
            await seed_samples(session, settings)
    await engine.dispose()
