from fastapi import APIRouter, Request, Response
from sqlalchemy.ext.asyncio import AsyncSession

from zaguan.access.dependencies import SignedInAdmin
from zaguan.adapters.container import AppAdapters
from zaguan.core.body_limit import BodyTooLargeError
from zaguan.core.dependencies import DatabaseSession
from zaguan.features.documents.upload_form import describe_upload_body, read_upload_form
from zaguan.features.imports import errors, service
from zaguan.features.imports.schemas import ImportOptions, ImportPreview, ImportSummary
from zaguan.features.imports.sheets import MAX_FILE_BYTES

XLSX_MEDIA_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"

router = APIRouter(tags=["imports"])


async def receive_spreadsheet(
    request: Request, session: AsyncSession
) -> tuple[bytes, ImportOptions]:
    """Commits first, so that neither a slow body nor its parsing holds a connection."""
    await session.commit()
    try:
        async with read_upload_form(request, ImportOptions) as (options, file):
            return await file.read(), options
    except BodyTooLargeError as error:
        # That error states the limit of documents, which is higher.
        raise errors.build_size_error(MAX_FILE_BYTES) from error


@router.post("/imports/preview", openapi_extra=describe_upload_body(ImportOptions))
async def preview_import(
    request: Request, user: SignedInAdmin, session: DatabaseSession, adapters: AppAdapters
) -> ImportPreview:
    content, options = await receive_spreadsheet(request, session)
    return await service.preview_import(
        session, renderer=adapters.document_renderer, user=user, content=content, options=options
    )


@router.post("/imports", status_code=201, openapi_extra=describe_upload_body(ImportOptions))
async def run_import(
    request: Request, user: SignedInAdmin, session: DatabaseSession, adapters: AppAdapters
) -> ImportSummary:
    content, options = await receive_spreadsheet(request, session)
    return await service.run_import(
        session, renderer=adapters.document_renderer, user=user, content=content, options=options
    )


@router.get(
    "/imports/template.xlsx",
    response_class=Response,
    responses={200: {"content": {XLSX_MEDIA_TYPE: {}}}},
)
async def download_import_template(
    user: SignedInAdmin, session: DatabaseSession, adapters: AppAdapters
) -> Response:
    return Response(
        await service.create_template(session, renderer=adapters.document_renderer, user=user),
        media_type=XLSX_MEDIA_TYPE,
        headers={"Content-Disposition": 'attachment; filename="plantilla-clientes.xlsx"'},
    )
