"""Names and headers of the replies that carry a client's documents."""

import re

from zaguan.adapters.document_renderer.messages import HEIC_MIME, JPEG_MIME, PDF_MIME, PNG_MIME

EXTENSION_BY_MIME = {PDF_MIME: "pdf", JPEG_MIME: "jpg", PNG_MIME: "png", HEIC_MIME: "heic"}
PRIVATE_FILE_HEADERS = {"Cache-Control": "private, no-store", "X-Content-Type-Options": "nosniff"}

# What Windows, macOS or an unzip tool would refuse in a name, or read as a directory.
UNSAFE_CHARACTER_PATTERN = re.compile(r'[<>:"/\\|?*\x00-\x1f\x7f]')
MAX_NAME_BYTES = 120


def sanitize_file_name(text: str) -> str:
    name = " ".join(UNSAFE_CHARACTER_PATTERN.sub(" ", text).split())
    return name.encode()[:MAX_NAME_BYTES].decode(errors="ignore").strip(". ") or "Documento"


def describe_binary_reply(*mimes: str) -> dict[int | str, dict[str, object]]:
    """Return the `responses` of a route that answers with a file of one of `mimes`."""
    schema = {"schema": {"type": "string", "format": "binary"}}
    return {200: {"content": dict.fromkeys(mimes, schema)}}
