"""Writes the cover and the index of a document package."""

from collections.abc import Sequence
from dataclasses import dataclass
from io import BytesIO
from itertools import groupby

from reportlab.lib.pagesizes import letter
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import (
    BaseDocTemplate,
    Flowable,
    PageBreak,
    Paragraph,
    SimpleDocTemplate,
    Spacer,
    Table,
)

from zaguan.adapters.document_renderer import typography
from zaguan.adapters.document_renderer.messages import PackageCover
from zaguan.adapters.document_renderer.typography import create_paragraph

_MARGIN_POINTS = 60
_BAND_HEIGHT_POINTS = 18


@dataclass(frozen=True)
class IndexEntry:
    group_title: str
    label: str
    page_count: int


def write_front_matter(
    cover: PackageCover, entries: Sequence[IndexEntry], *, first_page_number: int
) -> BytesIO:
    """Return the PDF of the cover and the index, whose first entry is on `first_page_number`."""
    output = BytesIO()
    template = SimpleDocTemplate(
        output,
        pagesize=letter,
        leftMargin=_MARGIN_POINTS,
        rightMargin=_MARGIN_POINTS,
        topMargin=_MARGIN_POINTS,
        bottomMargin=_MARGIN_POINTS,
    )
    flowables = [
        *_build_cover(cover),
        PageBreak(),
        *_build_index(entries, first_page_number),
        *_build_omissions(cover.omitted_items),
    ]
    template.build(flowables, onFirstPage=_draw_band, onLaterPages=_draw_band)
    return output


def _build_cover(cover: PackageCover) -> list[Flowable]:
    rows = [
        (
            create_paragraph(name, typography.SECONDARY_STYLE),
            create_paragraph(value, typography.STRONG_STYLE),
        )
        for name, value in cover.details
    ]
    return [
        create_paragraph(cover.agency_name, typography.ACCENT_STYLE),
        Spacer(0, 90),
        create_paragraph(cover.title, typography.SECONDARY_STYLE),
        create_paragraph(cover.client_name, typography.TITLE_STYLE),
        Spacer(0, 28),
        _build_table(rows, column_widths=("32%", "68%")),
    ]


def _build_index(entries: Sequence[IndexEntry], first_page_number: int) -> list[Flowable]:
    flowables: list[Flowable] = [create_paragraph("Índice", typography.HEADING_STYLE)]
    page_number = first_page_number
    for group_title, group_entries in groupby(entries, lambda entry: entry.group_title):
        rows = []
        for entry in group_entries:
            page_range = _format_page_range(page_number, entry.page_count)
            rows.append(_build_row(entry.label, page_range))
            page_number += entry.page_count
        flowables += _build_titled_table(group_title, rows)
    return flowables


def _build_omissions(omitted_items: Sequence[tuple[str, str]]) -> list[Flowable]:
    if not omitted_items:
        return []
    rows = [_build_row(label, reason) for label, reason in omitted_items]
    return _build_titled_table("Pendientes de entregar", rows)


def _format_page_range(first_page_number: int, page_count: int) -> str:
    if page_count == 1:
        return f"Página {first_page_number}"
    return f"Páginas {first_page_number} a {first_page_number + page_count - 1}"


def _build_row(label: str, trailing_text: str) -> tuple[Paragraph, Paragraph]:
    return (
        create_paragraph(label, typography.BODY_STYLE),
        create_paragraph(trailing_text, typography.TRAILING_STYLE),
    )


def _build_titled_table(title: str, rows: Sequence[tuple[Paragraph, Paragraph]]) -> list[Flowable]:
    return [
        Spacer(0, 16),
        create_paragraph(title, typography.ACCENT_STYLE),
        _build_table(rows, column_widths=("72%", "28%")),
    ]


def _build_table(
    rows: Sequence[tuple[Paragraph, Paragraph]], *, column_widths: tuple[str, str]
) -> Table:
    first_cell, last_cell = (0, 0), (-1, -1)
    return Table(
        rows,
        colWidths=column_widths,
        style=[
            ("LINEBELOW", first_cell, last_cell, 0.75, typography.BORDER_COLOR),
            ("VALIGN", first_cell, last_cell, "TOP"),
            ("LEFTPADDING", first_cell, last_cell, 0),
            ("RIGHTPADDING", first_cell, last_cell, 0),
            ("TOPPADDING", first_cell, last_cell, 5),
            ("BOTTOMPADDING", first_cell, last_cell, 5),
        ],
    )


def _draw_band(canvas: Canvas, _template: BaseDocTemplate) -> None:
    width, height = letter
    canvas.setFillColor(typography.PRIMARY_COLOR)
    canvas.rect(0, height - _BAND_HEIGHT_POINTS, width, _BAND_HEIGHT_POINTS, stroke=0, fill=1)
