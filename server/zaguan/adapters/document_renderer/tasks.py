"""Entry points of the child processes.

The API process imports this module to name a task. Each function imports its implementation when
it runs, which keeps Pillow, PDFium, pypdf and ReportLab out of the API process.
"""

from pathlib import Path

from zaguan.adapters.document_renderer.messages import (
    PDF_MIME,
    FileInspection,
    PackageCover,
    PackageSection,
    SourceFile,
)

_VIEWER_PAGE_EDGE_PIXELS = 2400
_VIEWER_JPEG_QUALITY = 80


def inspect_file(path: Path, password: str | None) -> FileInspection:
    from zaguan.adapters.document_renderer import inspection

    return inspection.inspect_file(path, password)


def render_page(source: SourceFile, page_index: int) -> bytes:
    from zaguan.adapters.document_renderer import images, pdfs

    if source.mime == PDF_MIME:
        image = pdfs.rasterize_page(source.path, page_index, _VIEWER_PAGE_EDGE_PIXELS)
    else:
        image = images.load_upright_image(source.path, _VIEWER_PAGE_EDGE_PIXELS)
    image = images.rotate_clockwise(image, source.rotation_degrees)
    return images.encode_jpeg(image, quality=_VIEWER_JPEG_QUALITY)


def convert_to_pdf(source: SourceFile, caption: str, output_path: Path) -> None:
    from zaguan.adapters.document_renderer import pdfs, photo_page

    if source.mime == PDF_MIME:
        pdfs.write_flattened_copy(source, output_path)
    else:
        photo_page.write_photo_page(source, caption, output_path)


def assemble_package(
    cover: PackageCover, sections: list[PackageSection], output_path: Path
) -> None:
    from zaguan.adapters.document_renderer import package

    package.assemble_package(cover, sections, output_path)
