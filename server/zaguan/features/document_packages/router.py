import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import BinaryIO
from urllib.parse import quote
from uuid import UUID

from fastapi import APIRouter, Response
from fastapi.responses import StreamingResponse

from zaguan.access.dependencies import SignedInUser
from zaguan.adapters.container import AppAdapters
from zaguan.adapters.document_renderer.messages import PDF_MIME
from zaguan.adapters.file_storage import translate_write_errors
from zaguan.core.dependencies import DatabaseSession
from zaguan.features.document_packages import service
from zaguan.features.documents.downloads import (
    PRIVATE_FILE_HEADERS,
    describe_binary_reply,
    sanitize_file_name,
)

router = APIRouter(prefix="/credits/{credit_id}", tags=["document packages"])

ZIP_MIME = "application/zip"
CHUNK_BYTES = 256 * 1024


@router.get("/package.pdf", response_class=Response, responses=describe_binary_reply(PDF_MIME))
async def download_package_pdf(
    credit_id: UUID, session: DatabaseSession, user: SignedInUser, adapters: AppAdapters
) -> StreamingResponse:
    content = await service.load_content(
        session, file_storage=adapters.file_storage, user=user, credit_id=credit_id
    )
    with _create_output_directory() as output_directory:
        path = await service.write_pdf(adapters.document_renderer, content, output_directory)
        return _stream_package(path, PDF_MIME, content.cover.client_name)


@router.get("/package.zip", response_class=Response, responses=describe_binary_reply(ZIP_MIME))
async def download_package_zip(
    credit_id: UUID, session: DatabaseSession, user: SignedInUser, adapters: AppAdapters
) -> StreamingResponse:
    content = await service.load_content(
        session, file_storage=adapters.file_storage, user=user, credit_id=credit_id
    )
    with _create_output_directory() as output_directory:
        path = await service.write_zip(content, output_directory)
        return _stream_package(path, ZIP_MIME, content.cover.client_name)


@contextmanager
def _create_output_directory() -> Iterator[Path]:
    """Work outside the storage volume, so that packages still build when it is full."""
    with (
        translate_write_errors(),
        TemporaryDirectory(prefix="zaguan-package-", ignore_cleanup_errors=True) as directory,
    ):
        yield Path(directory)


def _stream_package(path: Path, mime: str, client_name: str) -> StreamingResponse:
    # The open descriptor outlives the directory, so a dropped download leaves nothing on disk.
    file = path.open("rb")
    file_name = f"Expediente {sanitize_file_name(client_name)}{path.suffix}"
    headers = {
        "Content-Disposition": f"attachment; filename*=utf-8''{quote(file_name)}",
        "Content-Length": str(os.fstat(file.fileno()).st_size),
    }
    return StreamingResponse(
        _read_chunks(file), media_type=mime, headers=PRIVATE_FILE_HEADERS | headers
    )


def _read_chunks(file: BinaryIO) -> Iterator[bytes]:
    with file:
        while chunk := file.read(CHUNK_BYTES):
            yield chunk
