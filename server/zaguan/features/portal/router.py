"""The client's page and the requests of its script."""

from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Depends, Request
from fastapi.responses import HTMLResponse

from zaguan.adapters.container import AppAdapters
from zaguan.core.address_throttle import AddressThrottle
from zaguan.core.body_limit import MAX_UPLOAD_BYTES
from zaguan.core.dependencies import DatabaseSession, IdempotencyKeyHeader
from zaguan.features.documents import files, uploads
from zaguan.features.portal import service, views
from zaguan.features.portal.schemas import PortalUploadFields, PortalUploadResponse
from zaguan.features.upload_notifications.service import extend_upload_burst
from zaguan.models.documents import Uploader
from zaguan.web.pages import STATIC_DIRECTORY, render_page

# Mobile carriers put many clients behind one address.
REQUESTS_PER_MINUTE = 300
MODULE_PATHS = [
    path.relative_to(STATIC_DIRECTORY).as_posix()
    for pattern in ("portal/*.js", "common/*.js")
    for path in sorted(STATIC_DIRECTORY.glob(pattern))
]

# The app calls none of these routes, so they stay out of its generated client.
router = APIRouter(
    prefix="/portal/{token}",
    include_in_schema=False,
    dependencies=[Depends(AddressThrottle("portal", REQUESTS_PER_MINUTE))],
)


def render_invalid_link_page() -> HTMLResponse:
    notice = {
        "icon_name": "unlink-outline",
        "heading": service.INVALID_LINK_MESSAGE,
        "hint": "Si ya subiste documentos, no tienes que enviarlos otra vez.",
    }
    return render_page("notice.html", notice, status_code=HTTPStatus.GONE)


@router.get("")
async def get_portal_page(token: str, session: DatabaseSession) -> HTMLResponse:
    """Changes nothing, because messaging apps fetch the page to preview the link."""
    access = await service.find_access(session, token=token)
    if access is None:
        return render_invalid_link_page()
    context = {
        "portal": await views.load_portal_view(session, access=access),
        "portal_path": f"/portal/{token}",
        "max_file_bytes": MAX_UPLOAD_BYTES,
        "module_paths": MODULE_PATHS,
    }
    return render_page("portal/page.html", context)


@router.get("/privacy")
async def get_privacy_page(token: str, session: DatabaseSession) -> HTMLResponse:
    access = await service.find_access(session, token=token)
    if access is None:
        return render_invalid_link_page()
    context = {
        "notice": await views.load_privacy_notice(session, access=access),
        "notice_version": service.PRIVACY_NOTICE_VERSION,
        "portal_path": f"/portal/{token}",
    }
    return render_page("portal/privacy.html", context)


@router.post("/opened", status_code=HTTPStatus.NO_CONTENT)
async def record_portal_opening(token: str, session: DatabaseSession) -> None:
    await service.record_opening(session, access=await service.get_access(session, token=token))


@router.post("/consent", status_code=HTTPStatus.NO_CONTENT)
async def record_portal_consent(token: str, session: DatabaseSession) -> None:
    await service.record_consent(session, access=await service.get_access(session, token=token))


@router.post("/upload", status_code=HTTPStatus.CREATED)
async def upload_portal_file(
    token: str,
    request: Request,
    session: DatabaseSession,
    adapters: AppAdapters,
    idempotency_key: IdempotencyKeyHeader = None,
) -> PortalUploadResponse:
    # Checked before the body is read, and again under the lock, since the body may take minutes.
    access = await service.get_access(session, token=token)
    service.require_consent(access)

    async with uploads.receive_upload(
        session, request=request, adapters=adapters, fields_model=PortalUploadFields
    ) as upload:
        credit = await service.lock_credit(session, token=token)
        await extend_upload_burst(session, credit_id=credit.id)
        reservation = await uploads.attach_upload(
            session,
            file_storage=adapters.file_storage,
            credit=credit,
            requirement_id=upload.fields.requirement_id,
            upload=upload,
            uploader=Uploader.CLIENT,
            caller_id=access.link_id,
            idempotency_key=idempotency_key,
        )
    return PortalUploadResponse(file_id=reservation.resource_id)


@router.delete("/files/{file_id}", status_code=HTTPStatus.NO_CONTENT)
async def remove_portal_file(
    token: str, file_id: UUID, session: DatabaseSession, adapters: AppAdapters
) -> None:
    await files.remove_file(
        session,
        file_storage=adapters.file_storage,
        credit=await service.lock_credit(session, token=token),
        file_id=file_id,
        by_user_id=None,
    )
