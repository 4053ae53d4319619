from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Request, Response
from fastapi.responses import FileResponse

from zaguan.access.dependencies import SignedInUser
from zaguan.access.lookups import get_visible_credit, require_editable_credit
from zaguan.adapters.container import AppAdapters
from zaguan.adapters.document_renderer.messages import JPEG_MIME, InvalidFileError, SourceFile
from zaguan.adapters.file_storage import STORAGE_KEY_PATTERN
from zaguan.core.dependencies import DatabaseSession, IdempotencyKeyHeader
from zaguan.core.errors import NotFoundError
from zaguan.features.documents import files, uploads
from zaguan.features.documents.downloads import (
    EXTENSION_BY_MIME,
    PRIVATE_FILE_HEADERS,
    describe_binary_reply,
    sanitize_file_name,
)
from zaguan.features.documents.file_errors import build_file_error
from zaguan.features.documents.queries import get_requirement_response
from zaguan.features.documents.requirements import get_requirement
from zaguan.features.documents.schemas import (
    DocumentRequirementResponse,
    MoveFileRequest,
    RotateFileRequest,
    UploadFields,
)
from zaguan.features.documents.upload_form import describe_upload_body
from zaguan.models.documents import Uploader

router = APIRouter()

StorageKey = Annotated[str, Path(pattern=STORAGE_KEY_PATTERN)]


@router.post(
    "/credits/{credit_id}/documents/{requirement_id}/file",
    status_code=201,
    openapi_extra=describe_upload_body(UploadFields),
)
async def upload_document_file(
    credit_id: UUID,
    requirement_id: UUID,
    request: Request,
    session: DatabaseSession,
    user: SignedInUser,
    adapters: AppAdapters,
    idempotency_key: IdempotencyKeyHeader = None,
) -> DocumentRequirementResponse:
    # Checked before the body is read, and again under the lock, since the body may take minutes.
    credit = await get_visible_credit(session, user, credit_id)
    await get_requirement(session, credit=credit, requirement_id=requirement_id)
    require_editable_credit(credit)

    async with uploads.receive_upload(
        session, request=request, adapters=adapters, fields_model=UploadFields
    ) as upload:
        await uploads.attach_upload(
            session,
            file_storage=adapters.file_storage,
            credit=await get_visible_credit(session, user, credit_id, for_update=True),
            requirement_id=requirement_id,
            upload=upload,
            uploader=Uploader.STAFF,
            caller_id=user.id,
            idempotency_key=idempotency_key,
        )
    return await get_requirement_response(session, requirement_id=requirement_id)


@router.post("/credits/{credit_id}/files/{file_id}/move", status_code=204)
async def move_document_file(
    credit_id: UUID,
    file_id: UUID,
    body: MoveFileRequest,
    session: DatabaseSession,
    user: SignedInUser,
) -> None:
    await files.move_file(
        session,
        user=user,
        credit_id=credit_id,
        file_id=file_id,
        target_requirement_id=body.requirement_id,
    )


@router.put("/credits/{credit_id}/files/{file_id}/rotation")
async def rotate_document_file(
    credit_id: UUID,
    file_id: UUID,
    body: RotateFileRequest,
    session: DatabaseSession,
    user: SignedInUser,
) -> DocumentRequirementResponse:
    requirement_id = await files.rotate_file(
        session,
        user=user,
        credit_id=credit_id,
        file_id=file_id,
        rotation_degrees=body.rotation_degrees,
    )
    return await get_requirement_response(session, requirement_id=requirement_id)


@router.delete("/credits/{credit_id}/files/{file_id}", status_code=204)
async def remove_document_file(
    credit_id: UUID,
    file_id: UUID,
    session: DatabaseSession,
    user: SignedInUser,
    adapters: AppAdapters,
) -> None:
    await files.remove_file(
        session,
        file_storage=adapters.file_storage,
        credit=await get_visible_credit(session, user, credit_id, for_update=True),
        file_id=file_id,
        by_user_id=user.id,
    )


@router.get(
    "/files/{key}", response_class=Response, responses=describe_binary_reply(*EXTENSION_BY_MIME)
)
async def download_file(
    key: StorageKey, session: DatabaseSession, user: SignedInUser, adapters: AppAdapters
) -> FileResponse:
    file = await files.get_visible_file(
        session, file_storage=adapters.file_storage, user=user, storage_key=key
    )
    return FileResponse(
        file.path,
        media_type=file.mime,
        filename=f"{sanitize_file_name(file.label)}.{EXTENSION_BY_MIME[file.mime]}",
        headers=PRIVATE_FILE_HEADERS,
    )


@router.get(
    "/files/{key}/pages/{page_number}",
    response_class=Response,
    responses=describe_binary_reply(JPEG_MIME),
)
async def render_file_page(
    key: StorageKey,
    page_number: int,
    session: DatabaseSession,
    user: SignedInUser,
    adapters: AppAdapters,
) -> Response:
    file = await files.get_visible_file(
        session, file_storage=adapters.file_storage, user=user, storage_key=key
    )
    if not 1 <= page_number <= file.page_count:
        raise NotFoundError(f"page_number must be from 1 to {file.page_count}")
    # Returns the connection to the pool while the page renders.
    await session.commit()
    try:
        content = await adapters.document_renderer.render_page(
            SourceFile(file.path, file.mime, file.rotation_degrees), page_index=page_number - 1
        )
    except InvalidFileError as error:
        raise build_file_error(error.problem) from error
    return Response(content, media_type=JPEG_MIME, headers=PRIVATE_FILE_HEADERS)
