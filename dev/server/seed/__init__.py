"""Sample data, dated relative to today."""

from sqlalchemy import select

from dev.server.seed.staff import seed_staff
from zaguan.core.database import create_database_engine, create_session_factory
from zaguan.core.settings import Settings
from zaguan.models.agencies import Agency


async def seed_if_empty(settings: Settings) -> None:
    engine = create_database_engine(settings.database_url)
    async with create_session_factory(engine).begin() as session:
        if await session.scalar(select(Agency.id).limit(1)) is None:
            await seed_staff(session)
    await engine.dispose()
