"""Values exchanged between the API process and the rendering processes."""

from dataclasses import dataclass
from enum import StrEnum, auto
from pathlib import Path

PDF_MIME = "application/pdf"
JPEG_MIME = "image/jpeg"
PNG_MIME = "image/png"
HEIC_MIME = "image/heic"

MAX_JPEG_MEGAPIXELS = 120
MAX_OTHER_IMAGE_MEGAPIXELS = 50
MAX_PDF_PAGE_COUNT = 500


class FileProblem(StrEnum):
    EMPTY = auto()
    UNSUPPORTED_TYPE = auto()
    OFFICE_DOCUMENT = auto()
    WEB_PAGE = auto()
    ARCHIVE = auto()
    VIDEO = auto()
    CORRUPT = auto()
    TOO_COMPLEX = auto()
    JPEG_TOO_LARGE = auto()
    IMAGE_TOO_LARGE = auto()
    TOO_MANY_PAGES = auto()
    PASSWORD_REQUIRED = auto()
    WRONG_PASSWORD = auto()


class InvalidFileError(Exception):
    """The file's content cannot be accepted or rendered."""

    def __init__(self, problem: FileProblem) -> None:
        super().__init__(problem)
        self.problem = problem


@dataclass(frozen=True)
class FileInspection:
    mime: str
    page_count: int


@dataclass(frozen=True)
class SourceFile:
    path: Path
    mime: str
    rotation_degrees: int = 0
    """Clockwise, after the orientation that the file itself declares."""


@dataclass(frozen=True)
class PackageSection:
    """One checklist item and its files, in page order."""

    group_title: str
    label: str
    full_label: str
    """Names the item where `group_title` is not shown."""
    files: tuple[SourceFile, ...]


@dataclass(frozen=True)
class PackageCover:
    title: str
    client_name: str
    agency_name: str
    details: tuple[tuple[str, str], ...]
    omitted_items: tuple[tuple[str, str], ...]
    """The label of each item that the package leaves out, with the reason."""


class PackageSectionError(Exception):
    """A file of the section named `label` could not be converted."""

    def __init__(self, label: str) -> None:
        super().__init__("a file of a package section could not be converted to PDF")
        self.label = label
