"""Places a photo on a letter page."""

from pathlib import Path

from reportlab import rl_config
from reportlab.lib.pagesizes import letter
from reportlab.pdfgen.canvas import Canvas

from zaguan.adapters.document_renderer import images
from zaguan.adapters.document_renderer.messages import SourceFile
from zaguan.adapters.document_renderer.typography import SECONDARY_STYLE, create_paragraph

# About 200 dots per inch on the page, which keeps 6-point print legible.
_PHOTO_EDGE_PIXELS = 2048
_JPEG_QUALITY = 65
_MARGIN_POINTS = 28
_CAPTION_GAP_POINTS = 6

# ASCII85, the default, makes each embedded photo a quarter larger.
rl_config.useA85 = 0


def write_photo_page(source: SourceFile, caption: str, output_path: Path) -> None:
    photo = images.load_upright_image(source.path, _PHOTO_EDGE_PIXELS)
    photo = images.rotate_clockwise(photo, source.rotation_degrees)
    # Given the path of a JPEG, ReportLab embeds its bytes without decoding them again.
    jpeg_path = output_path.with_suffix(".jpg")
    jpeg_path.write_bytes(images.encode_jpeg(photo, quality=_JPEG_QUALITY))

    canvas = Canvas(str(output_path), pagesize=letter)
    width, height = (edge - 2 * _MARGIN_POINTS for edge in letter)
    paragraph = create_paragraph(caption, SECONDARY_STYLE)
    _, caption_height = paragraph.wrap(width, height)
    paragraph.drawOn(canvas, _MARGIN_POINTS, _MARGIN_POINTS + height - caption_height)
    canvas.drawImage(
        str(jpeg_path),
        _MARGIN_POINTS,
        _MARGIN_POINTS,
        width,
        height - caption_height - _CAPTION_GAP_POINTS,
        preserveAspectRatio=True,
        anchor="n",
    )
    canvas.save()
