"""For tests in which another process uses the database."""

import asyncio
from contextlib import contextmanager

import psycopg
from sqlalchemy import make_url

TIMEOUT_SECONDS = 120


@contextmanager
def refuse_database_connections(database_url):
    """Drop every connection to the test's own database, and accept none during the block."""
    name = make_url(database_url).database
    with psycopg.connect(database_url, dbname="postgres", autocommit=True) as connection:
        connection.execute(f"ALTER DATABASE {name} ALLOW_CONNECTIONS false")
        try:
            connection.execute(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = %s", [name]
            )
            yield
        finally:
            connection.execute(f"ALTER DATABASE {name} ALLOW_CONNECTIONS true")


async def wait_until(session, condition):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while not await session.scalar(condition):  # noqa: ASYNC110 (another process writes)
            await asyncio.sleep(0.1)
