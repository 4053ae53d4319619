"""Bounds the share of the event loop that parsing large request bodies can take."""

import asyncio

from starlette.types import ASGIApp, Message, Receive, Scope, Send

from zaguan.core.body_limit import MEGABYTE

# For all of a worker's requests together.
MAX_BYTES_PER_SECOND = 50 * MEGABYTE


class BodyPacingMiddleware:
    """Delivers the chunks of concurrent bodies in turn, at `MAX_BYTES_PER_SECOND`."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app
        self._lock = asyncio.Lock()

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def receive_paced() -> Message:
            # Outside the lock, so that a slow sender delays nobody.
            message = await receive()
            # A body that fits in one chunk never waits.
            if message.get("more_body"):
                async with self._lock:
                    await asyncio.sleep(len(message["body"]) / MAX_BYTES_PER_SECOND)
            return message

        await self.app(scope, receive_paced, send)
