"""Fills the sample credits' checklists with generated files, as far as each stage implies."""

import asyncio
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from io import BytesIO
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.server import sample_documents
from zaguan.adapters.document_renderer.messages import JPEG_MIME, PDF_MIME
from zaguan.adapters.file_storage import FileStorage
from zaguan.core.clock import get_now
from zaguan.features.documents.rules import apply_status
from zaguan.models.clients import Client
from zaguan.models.credits import Credit, Stage
from zaguan.models.documents import DocumentFile, DocumentRequirement, FileStatus, Uploader


@dataclass(frozen=True)
class Delivery:
    """What happened to an item's files. `age` defaults to a day after the credit's creation."""

    status: FileStatus
    age: timedelta | None = None
    reject_reason: str | None = None


# The items of a credit that are not simply approved, by label. None is one that is still missing.
Scenario = dict[str, Delivery | None]

APPROVED = Delivery(FileStatus.APPROVED)
SHOWCASE_SCENARIO = {
    "INE": Delivery(FileStatus.PENDING, timedelta(minutes=12)),
    "Comprobante de domicilio": Delivery(FileStatus.REJECTED, None, "Tiene más de 3 meses"),
    "Comprobantes de ingresos": Delivery(FileStatus.PENDING, timedelta(minutes=15)),
    "Estados de cuenta": None,
    "Predial": Delivery(FileStatus.PENDING, timedelta(minutes=18)),
}
FEATURED_SCENARIOS: dict[str, Scenario] = {
    "Ángela Núñez Ríos": SHOWCASE_SCENARIO,
    "Sofía Treviño Garza": {},
}
OTHER_SCENARIOS: Sequence[Scenario] = (
    {"Estados de cuenta": None, "Solicitud firmada": None, "Escritura": None},
    {},
    {"Comprobante de domicilio": Delivery(FileStatus.APPROVED, timedelta(days=86))},
    {
        "Acta de nacimiento": Delivery(FileStatus.REJECTED, None, "No se lee bien"),
        "Estados de cuenta": Delivery(FileStatus.PENDING, timedelta(hours=3)),
    },
    {"Constancia de situación fiscal": None},
    {"Estados de cuenta": Delivery(FileStatus.APPROVED, timedelta(days=93))},
)


@dataclass(frozen=True)
class SampleFile:
    content: bytes
    mime: str = PDF_MIME
    page_count: int = 1


async def seed_documents(
    session: AsyncSession, *, file_storage: FileStorage, agency_id: UUID
) -> None:
    rows = await session.execute(
        select(Credit, Client.full_name)
        .join(Client)
        .where(Credit.agency_id == agency_id)
        .where(Credit.stage.not_in([Stage.PROSPECTO, Stage.CANCELADO]))
        .order_by(Credit.id)
    )
    for index, (credit, client_name) in enumerate(rows):
        scenario = choose_scenario(credit, client_name, index)
        requirements = await session.scalars(
            select(DocumentRequirement).where(DocumentRequirement.credit_id == credit.id)
        )
        file_groups = await asyncio.gather(
            *(
                deliver_files(file_storage, credit, client_name, requirement, delivery)
                for requirement in requirements
                if (delivery := scenario.get(requirement.label, APPROVED))
            )
        )
        session.add_all(file for files in file_groups for file in files)
    await session.flush()


def choose_scenario(credit: Credit, client_name: str, index: int) -> Scenario:
    if credit.stage is not Stage.INTEGRACION:
        return {}
    return FEATURED_SCENARIOS.get(client_name, OTHER_SCENARIOS[index % len(OTHER_SCENARIOS)])


async def deliver_files(
    file_storage: FileStorage,
    credit: Credit,
    client_name: str,
    requirement: DocumentRequirement,
    delivery: Delivery,
) -> list[DocumentFile]:
    uploaded_at = get_upload_time(credit, delivery)
    is_pending = delivery.status is FileStatus.PENDING
    is_photographed = credit.stage is Stage.INTEGRACION
    files = [
        DocumentFile(
            requirement_id=requirement.id,
            storage_key=await file_storage.save_file(BytesIO(sample.content)),
            mime=sample.mime,
            size_bytes=len(sample.content),
            page_count=sample.page_count,
            status=delivery.status,
            reject_reason=delivery.reject_reason,
            uploaded_by=Uploader.CLIENT,
            uploaded_at=uploaded_at,
            reviewed_at=None if is_pending else uploaded_at,
        )
        for sample in create_samples(requirement.label, client_name, is_photographed)
    ]
    apply_status(requirement, files, is_applicable=True)
    requirement.updated_at = uploaded_at
    return files


def get_upload_time(credit: Credit, delivery: Delivery) -> datetime:
    if delivery.age:
        return get_now() - delivery.age
    uploaded_at = min(credit.created_at + timedelta(days=1), get_now())
    # Only the scenarios make an open credit's documents expire.
    return uploaded_at if credit.signed_at else max(uploaded_at, get_now() - timedelta(days=60))


def create_samples(label: str, holder_name: str, is_photographed: bool) -> list[SampleFile]:
    """Photos take far longer to draw than PDFs, so only credits under review get them."""
    if is_photographed and label == "INE":
        sides = [
            sample_documents.create_card_pdf(holder_name, is_front=side) for side in (True, False)
        ]
        return [create_photo(side, size=(1200, 900)) for side in sides]
    if is_photographed and label == "Comprobante de domicilio":
        return [
            create_photo(sample_documents.create_paper_pdf(label, holder_name), size=(900, 1200))
        ]
    page_count = 3 if label.startswith(("Estados", "Comprobantes", "Escritura")) else 1
    content = sample_documents.create_paper_pdf(label, holder_name, page_count=page_count)
    return [SampleFile(content, page_count=page_count)]


def create_photo(pdf_content: bytes, *, size: tuple[int, int]) -> SampleFile:
    photo = sample_documents.photograph_page(pdf_content, size=size)
    return SampleFile(sample_documents.encode_photo(photo), JPEG_MIME)
