"""Decides from a file's content what it is and whether it can be accepted."""

import struct
from pathlib import Path

import filetype
import pillow_heif

from zaguan.adapters.document_renderer import images, pdfs
from zaguan.adapters.document_renderer.messages import (
    HEIC_MIME,
    JPEG_MIME,
    PDF_MIME,
    PNG_MIME,
    FileInspection,
    FileProblem,
    InvalidFileError,
)

_HEADER_BYTES = 8192
_BOX_HEADER = struct.Struct(">I4sQ")
# PDF readers accept this many stray bytes before the signature, and some banks' files have them.
_PDF_SIGNATURE_RANGE_BYTES = 1024
# Larger than the thumbnail inside a HEIC, which would otherwise be decoded in place of the photo.
_PROBE_EDGE_PIXELS = 1024


def inspect_file(path: Path, password: str | None) -> FileInspection:
    with path.open("rb") as file:
        mime = _detect_mime(file.read(_HEADER_BYTES))
    if mime == PDF_MIME:
        return FileInspection(mime, page_count=pdfs.validate_and_decrypt(path, password))
    if mime == HEIC_MIME:
        _require_complete_heic(path)
    # Decoding is the only proof that the image is readable.
    images.load_upright_image(path, _PROBE_EDGE_PIXELS)
    return FileInspection(mime, page_count=1)


def _require_complete_heic(path: Path) -> None:
    """Refuse a HEIC whose image data is cut short, which libheif would decode with blank tiles."""
    content = path.read_bytes()
    offset = 0
    while offset + _BOX_HEADER.size <= len(content):
        box_size, box_type, large_box_size = _BOX_HEADER.unpack_from(content, offset)
        # A size of 1 defers to the 64-bit size, and 0 means that the box runs to the file's end.
        offset += (large_box_size if box_size == 1 else box_size) or len(content) - offset
        if box_type == b"mdat" and offset > len(content):
            raise InvalidFileError(FileProblem.CORRUPT)


def _detect_mime(header: bytes) -> str:
    if not header:
        raise InvalidFileError(FileProblem.EMPTY)
    if pillow_heif.get_file_mimetype(header).startswith(("image/heic", "image/heif")):
        return HEIC_MIME
    mime: str | None = filetype.guess_mime(header)
    if mime in (JPEG_MIME, PNG_MIME, PDF_MIME):
        return mime
    if mime is None and b"%PDF-" in header[:_PDF_SIGNATURE_RANGE_BYTES]:
        return PDF_MIME
    raise InvalidFileError(_classify_unsupported_file(header, mime))


def _classify_unsupported_file(header: bytes, mime: str | None) -> FileProblem:
    if filetype.is_document(header):
        return FileProblem.OFFICE_DOCUMENT
    if filetype.is_video(header):
        return FileProblem.VIDEO
    if mime in ("application/zip", "application/x-rar-compressed", "application/x-7z-compressed"):
        return FileProblem.ARCHIVE
    if any(tag in header.lower() for tag in (b"<html", b"<!doctype html")):
        return FileProblem.WEB_PAGE
    return FileProblem.UNSUPPORTED_TYPE
