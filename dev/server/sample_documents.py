"""Draws invented documents, each marked as a sample, for the seed and the benchmark."""

from io import BytesIO

import pypdfium2 as pdfium
from PIL import Image, ImageFilter
from reportlab.lib.colors import HexColor, white
from reportlab.lib.pagesizes import letter
from reportlab.pdfgen.canvas import Canvas

INK_COLOR = HexColor("#1F2937")
MUTED_COLOR = HexColor("#6B7280")
RULE_COLOR = HexColor("#D1D5DB")
ACCENT_COLOR = HexColor("#1E3A5F")
CARD_SIZE = (340, 214)
TABLE_COLOR = "#7A6652"
SAMPLE_NOTICE = "MUESTRA SIN VALIDEZ OFICIAL"
ADDRESS = "Calle Magnolia 214, Col. Del Valle, 03100, Ciudad de México"
CONCEPTS = ("Depósito de nómina", "Pago de servicios", "Transferencia", "Compra con tarjeta")
CLAUSE = (
    "La persona titular declara que los datos asentados en este documento son ciertos "
    "y autoriza su verificación."
)


def draw_text(
    canvas: Canvas, x: float, y: float, text: str, *, size: int, bold: bool = False
) -> None:
    canvas.setFont("Helvetica-Bold" if bold else "Helvetica", size)
    canvas.drawString(x, y, text)


def draw_field(canvas: Canvas, x: float, y: float, name: str, value: str) -> None:
    canvas.setFillColor(MUTED_COLOR)
    draw_text(canvas, x, y, name.upper(), size=7)
    canvas.setFillColor(INK_COLOR)
    draw_text(canvas, x, y - 13, value, size=11, bold=True)


def draw_band(canvas: Canvas, title: str, *, page_size: tuple[float, float], height: int) -> None:
    canvas.setFillColor(ACCENT_COLOR)
    canvas.rect(0, page_size[1] - height, page_size[0], height, stroke=0, fill=1)
    canvas.setFillColor(white)
    draw_text(canvas, height * 0.6, page_size[1] - height * 0.6, title, size=height // 4, bold=True)


def draw_transactions(canvas: Canvas) -> None:
    for row_index in range(22):
        y = 570 - row_index * 22
        draw_text(canvas, 48, y, f"{row_index + 1:02}", size=9)
        draw_text(canvas, 100, y, CONCEPTS[row_index % len(CONCEPTS)], size=9)
        canvas.drawRightString(564, y, f"${(row_index * 7919) % 18000 + 240:,}.00")
        canvas.line(48, y - 7, 564, y - 7)


def draw_clauses(canvas: Canvas) -> None:
    for clause_index in range(12):
        y = 570 - clause_index * 36
        draw_text(canvas, 48, y, f"Apartado {clause_index + 1}", size=9, bold=True)
        draw_text(canvas, 48, y - 13, CLAUSE, size=9)


def create_paper_pdf(title: str, holder_name: str, *, page_count: int = 1) -> bytes:
    output = BytesIO()
    canvas = Canvas(output, pagesize=letter)
    is_statement = title.startswith(("Estado", "Comprobante", "Recibo", "Predial"))
    for page_number in range(1, page_count + 1):
        draw_band(canvas, title, page_size=letter, height=80)
        draw_field(canvas, 48, 675, "Titular", holder_name)
        draw_field(canvas, 470, 675, "Página", f"{page_number} de {page_count}")
        draw_field(canvas, 48, 635, "Domicilio", ADDRESS)
        canvas.setStrokeColor(RULE_COLOR)
        (draw_transactions if is_statement else draw_clauses)(canvas)
        draw_text(canvas, 48, 48, SAMPLE_NOTICE, size=8, bold=True)
        canvas.showPage()
    canvas.save()
    return output.getvalue()


def create_card_pdf(holder_name: str, *, is_front: bool) -> bytes:
    output = BytesIO()
    canvas = Canvas(output, pagesize=CARD_SIZE)
    draw_band(canvas, "IDENTIFICACIÓN", page_size=CARD_SIZE, height=40)
    if is_front:
        canvas.setFillColor(RULE_COLOR)
        canvas.roundRect(24, 44, 84, 110, 6, stroke=0, fill=1)
        canvas.setFillColor(MUTED_COLOR)
        canvas.circle(66, 112, 21, stroke=0, fill=1)
        canvas.roundRect(34, 44, 64, 42, 16, stroke=0, fill=1)
        draw_field(canvas, 124, 146, "Nombre", holder_name)
        draw_field(canvas, 124, 110, "Domicilio", ADDRESS.partition(",")[0])
        draw_field(canvas, 124, 74, "Folio", "0000 0000 0000")
    else:
        canvas.setFillColor(INK_COLOR)
        for bar_index in range(48):
            canvas.rect(24 + bar_index * 6, 104, 1 + bar_index * 7 % 4, 50, stroke=0, fill=1)
        draw_field(canvas, 24, 74, "Firma", holder_name)
    draw_text(canvas, 24, 18, SAMPLE_NOTICE, size=8, bold=True)
    canvas.save()
    return output.getvalue()


def photograph_page(pdf_content: bytes, *, size: tuple[int, int]) -> Image.Image:
    """Return the first page as a phone would see it: on a table, tilted and slightly soft."""
    with pdfium.PdfDocument(pdf_content) as document:
        page = document[0]
        scale = 0.88 * min(size[0] / page.get_width(), size[1] / page.get_height())
        paper = page.render(scale=scale).to_pil()
    photo = Image.new("RGB", size, TABLE_COLOR)
    photo.paste(paper, ((size[0] - paper.width) // 2, (size[1] - paper.height) // 2))
    tilted_photo = photo.rotate(1.5, Image.Resampling.BILINEAR, fillcolor=TABLE_COLOR)
    return tilted_photo.filter(ImageFilter.BoxBlur(0.3))


def encode_photo(photo: Image.Image, *, quality: int = 80) -> bytes:
    output = BytesIO()
    photo.save(output, "JPEG", quality=quality)
    return output.getvalue()
