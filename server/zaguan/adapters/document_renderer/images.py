"""Decodes JPEG, PNG and HEIC files within the pixel limits."""

from io import BytesIO
from math import ceil
from pathlib import Path

from PIL import Image, ImageOps
from PIL.JpegImagePlugin import JpegImageFile
from pillow_heif import register_heif_opener

from zaguan.adapters.document_renderer.messages import (
    MAX_JPEG_MEGAPIXELS,
    MAX_OTHER_IMAGE_MEGAPIXELS,
    FileProblem,
    InvalidFileError,
)

register_heif_opener()
# `_check_pixel_count` applies a limit per format in place of Pillow's single one.
Image.MAX_IMAGE_PIXELS = None

# The JPEG decoder halves a photo almost for free. Accepting a result this much smaller than the
# requested size usually makes resizing unnecessary.
_MIN_DRAFT_RATIO = 0.9
# What Pillow and pillow-heif raise for malformed or truncated data.
_DECODING_ERRORS = (OSError, SyntaxError, ValueError, EOFError, RuntimeError)


def load_upright_image(path: Path, max_edge_pixels: int) -> Image.Image:
    """Return the image in RGB, rotated as its EXIF says and no larger than `max_edge_pixels`."""
    with path.open("rb") as file:
        try:
            image = Image.open(file, formats=("JPEG", "PNG", "HEIF"))
            _check_pixel_count(image)
            upright_image = _decode_reduced(image, max_edge_pixels)
        except _DECODING_ERRORS as error:
            raise InvalidFileError(FileProblem.CORRUPT) from error
    return _flatten_to_rgb(upright_image)


def rotate_clockwise(image: Image.Image, degrees: int) -> Image.Image:
    return image.rotate(-degrees, expand=True)


def encode_jpeg(image: Image.Image, *, quality: int) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=quality, optimize=True)
    return output.getvalue()


def _check_pixel_count(image: Image.Image) -> None:
    megapixels = image.width * image.height / 1_000_000
    if isinstance(image, JpegImageFile):
        if megapixels > MAX_JPEG_MEGAPIXELS:
            raise InvalidFileError(FileProblem.JPEG_TOO_LARGE)
    elif megapixels > MAX_OTHER_IMAGE_MEGAPIXELS:
        raise InvalidFileError(FileProblem.IMAGE_TOO_LARGE)


def _decode_reduced(image: Image.Image, max_edge_pixels: int) -> Image.Image:
    if image.mode in ("1", "P"):
        # Pillow resizes these modes by dropping pixels, which breaks the strokes of scanned text.
        image = image.convert("RGBA" if image.has_transparency_data else "RGB")
    elif image.mode == "I;16":
        # A plain conversion clips 16-bit gray to white.
        image = image.point(lambda level: level / 256).convert("L")
    draft_scale = _MIN_DRAFT_RATIO * max_edge_pixels / max(image.size)
    image.draft(None, (ceil(image.width * draft_scale), ceil(image.height * draft_scale)))
    image.thumbnail((max_edge_pixels, max_edge_pixels))
    ImageOps.exif_transpose(image, in_place=True)
    return image


def _flatten_to_rgb(image: Image.Image) -> Image.Image:
    """Paste `image` on a new white canvas, which also leaves its metadata behind."""
    canvas = Image.new("RGB", image.size, "white")
    if image.has_transparency_data:
        overlay = image.convert("RGBA")
        canvas.paste(overlay, mask=overlay)
    else:
        canvas.paste(image)
    return canvas
