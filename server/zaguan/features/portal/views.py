"""Everything that the portal's templates can show: no amount, CURP, note, file name or file."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from zaguan.core.clock import BUSINESS_TIME_ZONE
from zaguan.core.formatting import MONTH_NAMES, get_first_name
from zaguan.features.documents.queries import list_requirements
from zaguan.features.documents.rules import CURRENT_FILE_STATUSES, format_label
from zaguan.features.documents.schemas import DocumentFileResponse, DocumentRequirementResponse
from zaguan.features.portal.service import PortalAccess
from zaguan.features.portal.stage_texts import STAGE_TEXTS, StageText
from zaguan.models.agencies import Agency
from zaguan.models.clients import Client
from zaguan.models.credits import PIPELINE_STAGES, Credit
from zaguan.models.documents import FileStatus, RequirementStatus, Uploader
from zaguan.models.users import User

WHATSAPP_URL_PREFIX = "https://wa.me/52"


@dataclass(frozen=True)
class FileView:
    id: UUID
    is_pdf: bool
    description: str


@dataclass(frozen=True)
class ItemView:
    id: UUID
    label: str
    hint: str | None
    reject_reason: str | None
    is_approved: bool
    file_count: int
    removable_files: list[FileView]


@dataclass(frozen=True)
class PortalView:
    agency_name: str
    client_first_name: str
    broker_first_name: str
    broker_whatsapp_url: str | None
    has_consent: bool
    stage_text: StageText
    # From 1. None for a rejected credit, which is off the path to a signing.
    step_number: int | None
    step_count: int
    missing_items: list[ItemView]
    received_items: list[ItemView]

    @property
    def has_items_in_review(self) -> bool:
        return any(not item.is_approved for item in self.received_items)


@dataclass(frozen=True)
class PrivacyNoticeView:
    agency_name: str
    agency_address: str | None
    contact: str


async def load_portal_view(session: AsyncSession, *, access: PortalAccess) -> PortalView:
    result = await session.execute(
        select(Agency.name, Client.full_name, User.name, User.phone, Credit.stage)
        .join_from(Credit, Client)
        .join_from(Credit, Agency)
        .join(User, User.id == Client.owner_user_id)
        .where(Credit.id == access.credit_id)
    )
    agency_name, client_name, broker_name, broker_phone, stage = result.one()
    requirements = await list_requirements(session, credit_id=access.credit_id)

    def build_items(status: RequirementStatus) -> list[ItemView]:
        return [_build_item(item) for item in requirements if item.status is status]

    return PortalView(
        agency_name=agency_name,
        client_first_name=get_first_name(client_name),
        broker_first_name=get_first_name(broker_name),
        broker_whatsapp_url=WHATSAPP_URL_PREFIX + broker_phone if broker_phone else None,
        has_consent=access.has_consent,
        stage_text=STAGE_TEXTS[stage],
        step_number=PIPELINE_STAGES.index(stage) + 1 if stage in PIPELINE_STAGES else None,
        step_count=len(PIPELINE_STAGES),
        # A rejection comes first, or the client would miss it in a long list.
        missing_items=build_items(RequirementStatus.REJECTED)
        + build_items(RequirementStatus.MISSING),
        received_items=build_items(RequirementStatus.UPLOADED)
        + build_items(RequirementStatus.APPROVED),
    )


async def load_privacy_notice(session: AsyncSession, *, access: PortalAccess) -> PrivacyNoticeView:
    """Until the agency names a contact, privacy requests go to the client's broker."""
    result = await session.execute(
        select(Agency.name, Agency.address, Agency.privacy_contact, User.email)
        .join_from(Client, Agency)
        .join(User, User.id == Client.owner_user_id)
        .where(Client.id == access.client_id)
    )
    agency_name, address, privacy_contact, broker_email = result.one()
    return PrivacyNoticeView(agency_name, address, privacy_contact or broker_email)


def _build_item(requirement: DocumentRequirementResponse) -> ItemView:
    files = [
        file
        for file in requirement.files
        if file.status in CURRENT_FILE_STATUSES or file.is_incomplete
    ]
    return ItemView(
        id=requirement.id,
        label=format_label(requirement.label, requirement.group),
        hint=requirement.hint,
        reject_reason=requirement.reject_reason,
        is_approved=requirement.status is RequirementStatus.APPROVED,
        file_count=len(files),
        removable_files=[
            _build_file(file, number)
            for number, file in enumerate(files, start=1)
            if file.uploaded_by is Uploader.CLIENT and file.status is FileStatus.PENDING
        ],
    )


def _build_file(file: DocumentFileResponse, number: int) -> FileView:
    is_pdf = file.mime == "application/pdf"
    uploaded_at = file.uploaded_at.astimezone(BUSINESS_TIME_ZONE)
    day = f"{uploaded_at.day} de {MONTH_NAMES[uploaded_at.month - 1]}"
    description = f"{'PDF' if is_pdf else 'Foto'} {number} · {day}, {uploaded_at:%H:%M}"
    return FileView(file.id, is_pdf, description)
