"""Reads users' PDF files with PDFium, which tolerates what browsers tolerate."""

from collections.abc import Iterator
from contextlib import contextmanager
from io import BytesIO
from pathlib import Path

import pypdfium2 as pdfium
from PIL import Image

from zaguan.adapters.document_renderer.messages import (
    MAX_PDF_PAGE_COUNT,
    FileProblem,
    InvalidFileError,
    SourceFile,
)


def validate_and_decrypt(path: Path, password: str | None) -> int:
    """Return the page count. Rewrites the file, decrypted, only if it needs a password to open."""
    try:
        with _open_document(path) as document:
            return _count_pages(document)
    except InvalidFileError as error:
        if error.problem is not FileProblem.PASSWORD_REQUIRED or not password:
            raise
    decrypted_content = BytesIO()
    with _open_document(path, password) as document:
        page_count = _count_pages(document)
        document.save(decrypted_content, flags=pdfium.raw.FPDF_REMOVE_SECURITY)
    path.write_bytes(decrypted_content.getbuffer())
    return page_count


def rasterize_page(path: Path, page_index: int, edge_pixels: int) -> Image.Image:
    with _open_document(path) as document:
        document.init_forms()
        page = document[page_index]
        image: Image.Image = page.render(scale=edge_pixels / max(page.get_size())).to_pil()
        return image.convert("RGB")


def write_flattened_copy(source: SourceFile, output_path: Path) -> None:
    """Copy the pages without encryption, with form values and annotations drawn into them.

    Flattening keeps two filled copies of one bank form from sharing their fields once merged.
    """
    content = BytesIO()
    with _open_document(source.path) as document, pdfium.PdfDocument.new() as copy:
        document.init_forms()
        for page in document:
            pdfium.raw.FPDFPage_Flatten(page, pdfium.raw.FLAT_NORMALDISPLAY)
            page.set_rotation((page.get_rotation() + source.rotation_degrees) % 360)
            page.close()
        copy.import_pages(document)
        copy.save(content)
    output_path.write_bytes(content.getbuffer())


@contextmanager
def _open_document(path: Path, password: str | None = None) -> Iterator[pdfium.PdfDocument]:
    try:
        with pdfium.PdfDocument(path, password=password) as document:
            yield document
    except pdfium.PdfiumError as error:
        if error.err_code != pdfium.raw.FPDF_ERR_PASSWORD:
            raise InvalidFileError(FileProblem.CORRUPT) from error
        problem = FileProblem.WRONG_PASSWORD if password else FileProblem.PASSWORD_REQUIRED
        raise InvalidFileError(problem) from error


def _count_pages(document: pdfium.PdfDocument) -> int:
    page_count = len(document)
    if page_count > MAX_PDF_PAGE_COUNT:
        raise InvalidFileError(FileProblem.TOO_MANY_PAGES)
    for page_index in range(page_count):
        # Raises when the page tree names a page that the file does not hold.
        document.get_page_size(page_index)
    return page_count
