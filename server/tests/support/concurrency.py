"""Makes requests overlap in a fixed order. For tests marked `commits`."""

import asyncio

from sqlalchemy import text

from tests.support.database import TIMEOUT_SECONDS

SELECT_BLOCKED_COUNT = text(
    "SELECT count(*) FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def count_blocked_connections(session_factory):
    # A transaction reads pg_stat_activity once, so each count needs a new session.
    async with session_factory() as session:
        return await session.scalar(SELECT_BLOCKED_COUNT)


async def send_behind_lock(session_factory, locked_rows, *requests):
    """Lock the rows that `locked_rows` selects, and return the responses after unlocking them.

    Each of `requests` starts once all earlier ones have finished or are waiting for a lock.
    """
    tasks = []
    async with session_factory() as session, asyncio.timeout(TIMEOUT_SECONDS):
        await session.execute(locked_rows.with_for_update())
        for request in requests:
            tasks.append(asyncio.create_task(request))
            while await count_blocked_connections(session_factory) < count_pending(tasks):
                await asyncio.wait(tasks, timeout=0.02)
    return await asyncio.gather(*tasks)


def count_pending(tasks):
    return sum(not task.done() for task in tasks)
