import asyncio
from unittest.mock import AsyncMock, patch

import pytest

from zaguan.core.body_pacing import MAX_BYTES_PER_SECOND, BodyPacingMiddleware


async def read_one_chunk(_scope, receive, _send):
    await receive()


def create_receive(*, size_bytes=1, more_body=True):
    return AsyncMock(return_value={"body": bytes(size_bytes), "more_body": more_body})


@pytest.fixture
def middleware():
    return BodyPacingMiddleware(read_one_chunk)


async def test_chunk_waits_in_proportion_to_its_size(middleware):
    with patch("asyncio.sleep") as sleep:
        await middleware({}, create_receive(size_bytes=MAX_BYTES_PER_SECOND // 100), None)

    sleep.assert_awaited_once_with(pytest.approx(0.01))


async def test_body_of_one_chunk_does_not_wait(middleware):
    with patch("asyncio.sleep") as sleep:
        await middleware({}, create_receive(more_body=False), None)

    sleep.assert_not_called()


async def test_stalled_sender_does_not_block_another(middleware):
    stalled_request = asyncio.create_task(middleware({}, asyncio.Event().wait, None))
    await asyncio.sleep(0)

    await asyncio.wait_for(middleware({}, create_receive(), None), timeout=5)

    assert not stalled_request.done()
    stalled_request.cancel()
