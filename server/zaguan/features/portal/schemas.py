from uuid import UUID

from zaguan.core.schemas import ResponseModel
from zaguan.features.documents.schemas import UploadFields


class PortalUploadFields(UploadFields):
    requirement_id: UUID


class PortalUploadResponse(ResponseModel):
    file_id: UUID
