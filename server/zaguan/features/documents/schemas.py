from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from zaguan.core.fields import Name, OptionalName, OptionalNote
from zaguan.core.schemas import RequestModel, ResponseModel
from zaguan.models.documents import DocumentGroup, FileStatus, RequirementStatus, Uploader

MAX_VALIDITY_DAYS = 3650

ValidityDays = Annotated[int, Field(strict=True, ge=1, le=MAX_VALIDITY_DAYS)]


class DocumentFileResponse(ResponseModel):
    id: UUID
    storage_key: str
    mime: str
    size_bytes: int
    page_count: int
    rotation_degrees: int
    status: FileStatus
    reject_reason: str | None
    is_incomplete: bool
    uploaded_by: Uploader
    uploaded_at: datetime


class DocumentRequirementResponse(ResponseModel):
    id: UUID
    group: DocumentGroup
    label: str
    hint: str | None
    validity_days: int | None
    status: RequirementStatus
    reject_reason: str | None
    requested_at: datetime
    expires_on: date | None
    updated_at: datetime
    files: list[DocumentFileResponse]


class CreateRequirementRequest(RequestModel):
    group: DocumentGroup = DocumentGroup.CLIENT
    label: Name
    hint: OptionalName = None
    validity_days: ValidityDays | None = None


class UpdateRequirementRequest(RequestModel):
    label: Name
    hint: OptionalName = None
    validity_days: ValidityDays | None = None


class ApplicabilityRequest(RequestModel):
    is_applicable: bool


class CoBorrowerRequest(RequestModel):
    name: Name


class ReviewRequest(RequestModel):
    status: Literal["approved", "rejected"]
    file_ids: list[UUID] = Field(description="The files that the reviewer saw.")
    reject_reason: OptionalNote = None
    rejected_file_ids: list[UUID] | None = Field(
        default=None,
        min_length=1,
        description="Limits a rejection to these files, and approves the other pending ones.",
    )
    is_incomplete: bool = Field(
        default=False, description="Keeps the rejected files, to be reviewed with the next upload."
    )
    overrides_rejection: bool = Field(
        default=False, description="Lets an approval apply to the files that were last rejected."
    )


class MoveFileRequest(RequestModel):
    requirement_id: UUID


class RotateFileRequest(RequestModel):
    rotation_degrees: Literal[0, 90, 180, 270] = Field(description="Clockwise, from the original.")


class UploadFields(RequestModel):
    """The text parts of an upload form."""

    password: Annotated[str, Field(max_length=200)] | None = None
