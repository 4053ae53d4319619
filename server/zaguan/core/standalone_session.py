import asyncio
from collections.abc import Awaitable, Callable
from typing import TypeVar

from sqlalchemy.ext.asyncio import AsyncSession

from zaguan.core.database import create_database_engine, create_session_factory

ResultT = TypeVar("ResultT")


def run_in_session(
    database_url: str, operation: Callable[[AsyncSession], Awaitable[ResultT]]
) -> ResultT:
    """Run `operation` from synchronous code, such as a job or a command, and commit its work."""

    async def run_operation() -> ResultT:
        engine = create_database_engine(database_url)
        try:
            async with create_session_factory(engine)() as session:
                result = await operation(session)
                await session.commit()
                return result
        finally:
            await engine.dispose()

    return asyncio.run(run_operation())
