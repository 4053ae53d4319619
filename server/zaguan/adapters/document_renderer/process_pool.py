"""A bounded pool of child processes in which a crash fails only the task that caused it."""

import asyncio
import faulthandler
import logging
import multiprocessing
import os
import resource
import signal
import sys
import threading
import warnings
from collections.abc import Callable
from concurrent.futures import ProcessPoolExecutor
from concurrent.futures.process import BrokenProcessPool
from functools import partial
from typing import ParamSpec, TypeVar

_MEMORY_LIMIT_BYTES = 1536 * 1024 * 1024
_NICENESS = 5

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")


class _Worker:
    """One child process, started by its first task."""

    def __init__(self) -> None:
        self._executor: ProcessPoolExecutor | None = None

    async def run_task(self, task: Callable[[], Result]) -> Result:
        if self._executor is None:
            self._executor = ProcessPoolExecutor(
                max_workers=1,
                mp_context=multiprocessing.get_context("spawn"),
                initializer=_initialize_child,
            )
        try:
            return await asyncio.wrap_future(self._executor.submit(task))
        except BrokenProcessPool:
            self.close()
            raise

    def close(self) -> None:
        if self._executor is not None:
            self._executor.shutdown(cancel_futures=True)
            self._executor = None


class ProcessPool:
    """Runs at most `size` tasks at a time. The rest wait in arrival order."""

    def __init__(self, *, size: int, timeout_seconds: float) -> None:
        self._timeout_seconds = timeout_seconds
        self._semaphore = asyncio.Semaphore(size)
        self._workers = [_Worker() for _ in range(size)]
        # A stack, so that sequential tasks reuse one process and the others never start.
        self._idle_workers = list(self._workers)

    async def run_task(
        self,
        function: Callable[Parameters, Result],
        *args: Parameters.args,
        **kwargs: Parameters.kwargs,
    ) -> Result:
        """Call `function` in a child. Raises `BrokenProcessPool` if it kills two of them."""
        task = partial(_run_with_timeout, partial(function, *args, **kwargs), self._timeout_seconds)
        async with self._semaphore:
            worker = self._idle_workers.pop()
            try:
                return await worker.run_task(task)
            except BrokenProcessPool:
                # The child may have died while idle, so the task gets one new process.
                return await worker.run_task(task)
            finally:
                self._idle_workers.append(worker)

    def close(self) -> None:
        for worker in self._workers:
            worker.close()


def _initialize_child() -> None:
    # Ctrl-C reaches the whole process group; the parent stops its children in `close`.
    signal.signal(signal.SIGINT, signal.SIG_IGN)
    # The parsers' diagnostics quote the content of users' files.
    logging.disable()
    warnings.simplefilter("ignore")
    os.nice(_NICENESS)
    if sys.platform == "linux":
        _, hard_limit = resource.getrlimit(resource.RLIMIT_DATA)
        if hard_limit == resource.RLIM_INFINITY:
            resource.setrlimit(resource.RLIMIT_DATA, (_MEMORY_LIMIT_BYTES, hard_limit))
    threading.Thread(target=_exit_with_parent, daemon=True).start()


def _exit_with_parent() -> None:
    parent_process = multiprocessing.parent_process()
    if parent_process is not None:
        parent_process.join()
        os._exit(1)


def _run_with_timeout(task: Callable[[], Result], timeout_seconds: float) -> Result:
    # Unlike a signal handler, faulthandler's timer also ends a process stuck in native code.
    faulthandler.dump_traceback_later(timeout_seconds, exit=True)
    try:
        return task()
    finally:
        faulthandler.cancel_dump_traceback_later()
