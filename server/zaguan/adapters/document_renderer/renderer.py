"""The API process's handle on the rendering processes."""

import asyncio
from collections.abc import Callable, Sequence
from concurrent.futures.process import BrokenProcessPool
from dataclasses import replace
from functools import partial
from pathlib import Path
from typing import TypeVar

from zaguan.adapters.document_renderer import tasks
from zaguan.adapters.document_renderer.messages import (
    PDF_MIME,
    FileInspection,
    FileProblem,
    InvalidFileError,
    PackageCover,
    PackageSection,
    PackageSectionError,
    SourceFile,
)
from zaguan.adapters.document_renderer.process_pool import ProcessPool

# Per API worker. More processes compete with requests for the cores during a burst of uploads.
_PROCESS_COUNT = 2
_TASK_TIMEOUT_SECONDS = 60

ResultT = TypeVar("ResultT")


class DocumentRenderer:
    def __init__(self) -> None:
        self._pool = ProcessPool(size=_PROCESS_COUNT, timeout_seconds=_TASK_TIMEOUT_SECONDS)

    async def run_task(self, task: Callable[[], ResultT]) -> ResultT:
        """Call `task` in a child. Raises `InvalidFileError` past the time or memory limit."""
        try:
            return await self._pool.run_task(task)
        except (BrokenProcessPool, MemoryError) as error:
            raise InvalidFileError(FileProblem.TOO_COMPLEX) from error

    async def inspect_file(self, path: Path, *, password: str | None = None) -> FileInspection:
        """Identify and validate the file, and decrypt it in place if it needs `password`."""
        return await self.run_task(partial(tasks.inspect_file, path, password))

    async def render_page(self, source: SourceFile, *, page_index: int) -> bytes:
        """Return one page as an upright JPEG without metadata."""
        return await self.run_task(partial(tasks.render_page, source, page_index))

    async def build_package(
        self, *, cover: PackageCover, sections: Sequence[PackageSection], output_directory: Path
    ) -> Path:
        """Write the package and its intermediate files to `output_directory`; return its path."""
        # One package queues no more tasks than there are processes, so uploads interleave with it.
        semaphore = asyncio.Semaphore(_PROCESS_COUNT)

        async def convert_file(section: PackageSection, source: SourceFile) -> None:
            output_path = output_directory / source.path.name
            task = partial(tasks.convert_to_pdf, source, section.full_label, output_path)
            try:
                async with semaphore:
                    await self.run_task(task)
            except (InvalidFileError, FileNotFoundError) as error:
                raise PackageSectionError(section.full_label) from error

        try:
            async with asyncio.TaskGroup() as task_group:
                for section in sections:
                    for source in section.files:
                        task_group.create_task(convert_file(section, source))
        except ExceptionGroup as error_group:
            raise error_group.exceptions[0] from None

        package_path = output_directory / "package.pdf"
        converted_sections = [_relocate_files(section, output_directory) for section in sections]
        await self.run_task(
            partial(tasks.assemble_package, cover, converted_sections, package_path)
        )
        return package_path

    def close(self) -> None:
        self._pool.close()


def _relocate_files(section: PackageSection, directory: Path) -> PackageSection:
    files = tuple(SourceFile(directory / source.path.name, PDF_MIME) for source in section.files)
    return replace(section, files=files)
