"""Decides what goes into a credit's document package, and builds it as a PDF or a ZIP."""

import asyncio
from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import Path
from uuid import UUID
from zipfile import ZipFile

from sqlalchemy.ext.asyncio import AsyncSession

from zaguan.access.current_user import CurrentUser
from zaguan.access.lookups import get_visible_credit
from zaguan.adapters.document_renderer import DocumentRenderer
from zaguan.adapters.document_renderer.messages import (
    InvalidFileError,
    PackageCover,
    PackageSection,
    PackageSectionError,
    SourceFile,
)
from zaguan.adapters.file_storage import FileStorage
from zaguan.core.errors import ConflictError
from zaguan.features.document_packages.cover import GROUP_TITLES, build_cover
from zaguan.features.documents.downloads import EXTENSION_BY_MIME, sanitize_file_name
from zaguan.features.documents.files import get_content_path
from zaguan.features.documents.queries import list_requirements
from zaguan.features.documents.rules import format_label
from zaguan.models.documents import FileStatus, RequirementStatus


@dataclass(frozen=True)
class PackageContent:
    cover: PackageCover
    sections: Sequence[PackageSection]


async def load_content(
    session: AsyncSession, *, file_storage: FileStorage, user: CurrentUser, credit_id: UUID
) -> PackageContent:
    """Collect the approved files in checklist order. Commits, to free the connection."""
    credit = await get_visible_credit(session, user, credit_id)
    requirements = [
        requirement
        for requirement in await list_requirements(session, credit_id=credit.id)
        if requirement.status is not RequirementStatus.NOT_APPLICABLE
    ]
    cover = await build_cover(session, credit=credit, requirements=requirements)
    await session.commit()

    sections = []
    for requirement in requirements:
        full_label = format_label(requirement.label, requirement.group)
        source_files = tuple(
            SourceFile(
                get_content_path(file_storage, file.storage_key, full_label),
                file.mime,
                file.rotation_degrees,
            )
            for file in requirement.files
            if file.status is FileStatus.APPROVED
        )
        if source_files:
            group_title = GROUP_TITLES[requirement.group]
            sections.append(
                PackageSection(group_title, requirement.label, full_label, source_files)
            )
    if not sections:
        raise ConflictError(
            f"credit_id={credit.id} has no approved file",
            code="nothing_approved",
            user_message="Aprueba al menos un documento para armar el expediente.",
        )
    return PackageContent(cover, sections)


async def write_pdf(
    renderer: DocumentRenderer, content: PackageContent, output_directory: Path
) -> Path:
    try:
        return await renderer.build_package(
            cover=content.cover, sections=content.sections, output_directory=output_directory
        )
    except PackageSectionError as error:
        raise ConflictError(
            str(error),
            code="package_file_failed",
            user_message=(
                f"No pudimos incluir un archivo de «{error.label}». "
                "Reemplázalo o comparte los originales en ZIP."
            ),
        ) from error
    except InvalidFileError as error:
        raise ConflictError(
            f"assembling the package failed with problem={error.problem}",
            code="package_too_large",
            user_message="El expediente no cabe en un solo PDF. Comparte los originales en ZIP.",
        ) from error


async def write_zip(content: PackageContent, output_directory: Path) -> Path:
    output_path = output_directory / "package.zip"
    await asyncio.to_thread(_write_archive, content.sections, output_path)
    return output_path


def _write_archive(sections: Sequence[PackageSection], output_path: Path) -> None:
    # Stored without compression, since every accepted format is already compressed.
    with ZipFile(output_path, "w", strict_timestamps=False) as archive:
        for section_number, section in enumerate(sections, start=1):
            name = f"{section.group_title}/{section_number:02} {sanitize_file_name(section.label)}"
            file_count = len(section.files)
            for file_number, source in enumerate(section.files, start=1):
                suffix = f" ({file_number} de {file_count})" if file_count > 1 else ""
                archive.write(source.path, f"{name}{suffix}.{EXTENSION_BY_MIME[source.mime]}")
