"""Merges the front matter and the converted files into one bookmarked PDF."""

from collections.abc import Sequence
from itertools import groupby
from pathlib import Path

from pypdf import PageObject, PdfReader, PdfWriter
from reportlab.lib.pagesizes import TABLOID, letter

from zaguan.adapters.document_renderer.front_matter import IndexEntry, write_front_matter
from zaguan.adapters.document_renderer.messages import PackageCover, PackageSection

_MAX_SHORT_EDGE_POINTS = min(TABLOID)


def assemble_package(
    cover: PackageCover, sections: Sequence[PackageSection], output_path: Path
) -> None:
    """Write the package to `output_path`. Every file of `sections` is an unencrypted PDF."""
    writer = PdfWriter()
    entries = [_append_section(writer, section) for section in sections]
    for page in writer.pages:
        _fit_oversized_page(page)
    front_matter = _create_front_matter(cover, entries)
    writer.merge(0, front_matter)
    _add_bookmarks(writer, entries, first_page_index=len(front_matter.pages))
    writer.pdf_header = "%PDF-1.7"
    writer.page_mode = "/UseOutlines"
    writer.add_metadata({"/Title": f"{cover.title}: {cover.client_name}", "/Producer": "Zaguán"})
    writer.write(output_path)


def _append_section(writer: PdfWriter, section: PackageSection) -> IndexEntry:
    first_page_index = len(writer.pages)
    for source in section.files:
        # After flattening, the only annotations left are links and scripts.
        writer.append(source.path, import_outline=False, excluded_fields=["/Annots", "/AA"])
    return IndexEntry(section.group_title, section.label, len(writer.pages) - first_page_index)


def _fit_oversized_page(page: PageObject) -> None:
    """Scanner apps give a page one point per pixel, which dwarfs the other pages in a reader."""
    short_edge = min(abs(page.cropbox.width), abs(page.cropbox.height))
    if short_edge > _MAX_SHORT_EDGE_POINTS:
        page.scale_by(letter[0] / short_edge)
        page.compress_content_streams()


def _create_front_matter(cover: PackageCover, entries: Sequence[IndexEntry]) -> PdfReader:
    # The index's page numbers depend on its own length, which a first pass measures.
    draft = PdfReader(write_front_matter(cover, entries, first_page_number=1))
    return PdfReader(write_front_matter(cover, entries, first_page_number=len(draft.pages) + 1))


def _add_bookmarks(
    writer: PdfWriter, entries: Sequence[IndexEntry], *, first_page_index: int
) -> None:
    writer.add_outline_item(title="Portada e índice", page_number=0)
    page_index = first_page_index
    for group_title, group_entries in groupby(entries, lambda entry: entry.group_title):
        group_bookmark = writer.add_outline_item(title=group_title, page_number=page_index)
        for entry in group_entries:
            writer.add_outline_item(
                title=entry.label, page_number=page_index, parent=group_bookmark
            )
            page_index += entry.page_count
