"""FastAPI dependencies for what `create_app` stores on the application."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Header, Request
from sqlalchemy.ext.asyncio import AsyncSession

from zaguan.core.database import SessionFactory
from zaguan.core.settings import Settings


async def get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


async def get_session_factory(request: Request) -> SessionFactory:
    session_factory: SessionFactory = request.app.state.session_factory
    return session_factory


async def open_session(request: Request) -> AsyncIterator[AsyncSession]:
    """Yield the request's session, and commit it unless the route raises.

    A route may commit earlier, to keep a write despite an error reply or to return the
    connection to the pool before slow work.
    """
    async with request.app.state.session_factory() as session:
        yield session
        await session.commit()


AppSettings = Annotated[Settings, Depends(get_settings)]
# For streamed responses, which outlive the request's session.
AppSessionFactory = Annotated[SessionFactory, Depends(get_session_factory)]
# scope="function" commits before the response is sent, so a failed commit is an error reply.
DatabaseSession = Annotated[AsyncSession, Depends(open_session, scope="function")]
IdempotencyKeyHeader = Annotated[
    str | None, Header(alias="Idempotency-Key", pattern=r"^[\x20-\x7e]{1,200}$")
]
