"""How a checklist item follows from its files."""

from collections.abc import Iterable, Sequence
from datetime import date, timedelta

from zaguan.core.clock import get_local_date, get_now
from zaguan.models.documents import (
    MISSING_STATUSES,
    DocumentFile,
    DocumentGroup,
    DocumentRequirement,
    FileStatus,
    RequirementStatus,
)

MAX_FILES_PER_REQUIREMENT = 40
MAX_REQUIREMENTS_PER_CREDIT = 100
MAX_STORED_BYTES_PER_CREDIT = 1024**3

# Rejected and superseded files are kept as a record, and count towards no limit on files.
CURRENT_FILE_STATUSES = (FileStatus.PENDING, FileStatus.APPROVED)


def derive_status(file_statuses: Iterable[FileStatus]) -> RequirementStatus:
    statuses = set(file_statuses)
    if FileStatus.PENDING in statuses:
        return RequirementStatus.UPLOADED
    if FileStatus.REJECTED in statuses:
        return RequirementStatus.REJECTED
    if FileStatus.APPROVED in statuses:
        return RequirementStatus.APPROVED
    return RequirementStatus.MISSING


def filter_files(files: Iterable[DocumentFile], *statuses: FileStatus) -> list[DocumentFile]:
    return [file for file in files if file.status in statuses]


def filter_last_rejected_files(files: Iterable[DocumentFile]) -> list[DocumentFile]:
    """Return the files of the most recent rejection."""
    rejected_files = filter_files(files, FileStatus.REJECTED)
    last_reviewed_at = max(
        (file.reviewed_at for file in rejected_files if file.reviewed_at), default=None
    )
    return [file for file in rejected_files if file.reviewed_at == last_reviewed_at]


def set_file_status(
    files: Iterable[DocumentFile],
    status: FileStatus,
    *,
    reject_reason: str | None = None,
    is_incomplete: bool = False,
) -> None:
    """Replace the outcome of any earlier review of `files`."""
    reviewed_at = None if status is FileStatus.PENDING else get_now()
    for file in files:
        file.status = status
        file.reject_reason = reject_reason
        file.is_incomplete = is_incomplete
        file.reviewed_at = reviewed_at


def compute_expiry_date(files: Iterable[DocumentFile], validity_days: int | None) -> date | None:
    """Count the validity from the oldest approved upload, since a late review does not renew it."""
    if validity_days is None:
        return None
    first_uploaded_at = min(file.uploaded_at for file in filter_files(files, FileStatus.APPROVED))
    return get_local_date(first_uploaded_at) + timedelta(days=validity_days)


def apply_status(
    requirement: DocumentRequirement, files: Sequence[DocumentFile], *, is_applicable: bool
) -> None:
    """Set every column of `requirement` that depends on `files`."""
    status = (
        derive_status(file.status for file in files)
        if is_applicable
        else RequirementStatus.NOT_APPLICABLE
    )
    if status in MISSING_STATUSES and requirement.status not in MISSING_STATUSES:
        requirement.requested_at = get_now()
    requirement.status = status
    requirement.reject_reason = (
        filter_last_rejected_files(files)[0].reject_reason
        if status is RequirementStatus.REJECTED
        else None
    )
    requirement.expires_on = (
        compute_expiry_date(files, requirement.validity_days)
        if status is RequirementStatus.APPROVED
        else None
    )
    requirement.updated_at = get_now()


def format_label(label: str, group: DocumentGroup) -> str:
    """Name an item outside its group, where the co-borrower's INE must differ from the client's."""
    return f"{label} (coacreditado)" if group is DocumentGroup.CO_BORROWER else label
