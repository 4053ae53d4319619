import asyncio
import logging
import os
import signal
import subprocess
import sys
import time
import warnings
from concurrent.futures.process import BrokenProcessPool

import pytest

from zaguan.adapters.document_renderer.process_pool import ProcessPool


@pytest.fixture
def pool():
    process_pool = ProcessPool(size=2, timeout_seconds=30)
    yield process_pool
    process_pool.close()


async def test_sequential_tasks_share_one_process(pool):
    assert await pool.run_task(os.getpid) == await pool.run_task(os.getpid)


async def test_concurrent_tasks_use_no_more_processes_than_the_size(pool):
    process_ids = await asyncio.gather(*(pool.run_task(os.getpid) for _ in range(6)))

    assert len(set(process_ids)) == 2


async def test_child_killed_while_idle_is_replaced(pool):
    killed_process_id = await pool.run_task(os.getpid)
    os.kill(killed_process_id, signal.SIGKILL)

    assert await pool.run_task(os.getpid) != killed_process_id


async def test_crash_fails_only_the_task_that_caused_it(pool):
    crash_result, other_result = await asyncio.gather(
        pool.run_task(os._exit, 1), pool.run_task(abs, -1), return_exceptions=True
    )

    assert isinstance(crash_result, BrokenProcessPool)
    assert other_result == 1


async def test_task_that_exceeds_the_timeout_is_stopped():
    pool = ProcessPool(size=1, timeout_seconds=0.05)

    with pytest.raises(BrokenProcessPool):
        await pool.run_task(time.sleep, 600)


async def test_child_prints_no_diagnostics(pool, capfd):
    await pool.run_task(warnings.warn, "cell value")
    await pool.run_task(logging.warning, "cell value")

    assert capfd.readouterr().err == ""


def test_api_process_loads_no_file_parser():
    script = "import sys, zaguan.main; print(*sys.modules)"

    module_names = subprocess.check_output([sys.executable, "-c", script], text=True).split()

    parser_names = {"PIL", "openpyxl", "pillow_heif", "pypdf", "pypdfium2", "reportlab"}
    assert parser_names.isdisjoint(module_names)
