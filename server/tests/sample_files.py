"""Generates files in the formats that people upload."""

import struct
import zipfile
import zlib
from io import BytesIO

import pypdfium2 as pdfium
from PIL import ExifTags, Image
from pillow_heif import register_heif_opener
from pypdf import PdfWriter
from pypdf.constants import UserAccessPermissions
from reportlab.pdfgen.canvas import Canvas

register_heif_opener()

MARKER_COLOR = (255, 0, 0)


def create_image(size=(300, 400)):
    """Return a white image whose top left quarter has `MARKER_COLOR`."""
    image = Image.new("RGB", size, "white")
    image.paste(MARKER_COLOR, (0, 0, size[0] // 2, size[1] // 2))
    return image


def find_marked_corners(image):
    """Name the corners of `image` that have `MARKER_COLOR`."""
    quarters = {
        "top left": (1, 1),
        "top right": (3, 1),
        "bottom left": (1, 3),
        "bottom right": (3, 3),
    }
    rgb_image = image.convert("RGB")
    return [
        name
        for name, (column, row) in quarters.items()
        if rgb_image.getpixel((image.width * column // 4, image.height * row // 4))[1] < 100
    ]


def encode_image(image, image_format, **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def create_jpeg(size=(300, 400)):
    return encode_image(create_image(size), "JPEG")


def create_png(size=(300, 400)):
    return encode_image(create_image(size), "PNG")


def create_heic(size=(600, 800)):
    """Return a HEIC stored as a grid of tiles, as iPhones write it."""
    return encode_image(
        create_image(size), "HEIF", tile_size=256, enc_params={"preset": "ultrafast"}
    )


def create_sideways_photo(image_format="JPEG", size=(300, 400)):
    """Return `create_image(size)` stored sideways, with the EXIF orientation 6 that corrects it."""
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    sideways_image = create_image(size).transpose(Image.Transpose.ROTATE_90)
    return encode_image(sideways_image, image_format, exif=exif.tobytes())


def create_jpeg_of_size(size_bytes):
    """Return a valid JPEG padded after its end marker, as motion photos are."""
    return create_jpeg().ljust(size_bytes, b"\0")


def create_jpeg_declaring(width, height):
    """Return a small JPEG whose header declares the given dimensions."""
    content = bytearray(create_jpeg())
    struct.pack_into(">HH", content, content.index(b"\xff\xc0") + 5, height, width)
    return bytes(content)


def create_png_declaring(width, height):
    """Return a small PNG whose header declares the given dimensions."""
    content = bytearray(create_png())
    struct.pack_into(">II", content, 16, width, height)
    struct.pack_into(">I", content, 29, zlib.crc32(content[12:29]))
    return bytes(content)


def create_pdf(text="Documento", page_count=1):
    output = BytesIO()
    canvas = Canvas(output)
    for page_number in range(1, page_count + 1):
        canvas.drawString(72, 720, f"{text} {page_number}")
        canvas.showPage()
    canvas.save()
    return output.getvalue()


def create_scanned_pdf(size=(300, 400)):
    """Return `create_image(size)` on a page of one point per pixel, as scanner apps write it."""
    return encode_image(create_image(size), "PDF")


def create_filled_form(value):
    output = BytesIO()
    canvas = Canvas(output)
    canvas.acroForm.textfield(name="applicant", value=value, x=72, y=700, width=300)
    canvas.showPage()
    canvas.save()
    return output.getvalue()


def rotate_pdf(pdf_content):
    writer = PdfWriter(clone_from=BytesIO(pdf_content))
    writer.pages[0].rotate(90)
    output = BytesIO()
    writer.write(output)
    return output.getvalue()


def create_encrypted_pdf(password, *, text="Documento", algorithm="AES-256"):
    """Return a PDF that forbids copying. With an empty `password` it opens without asking."""
    writer = PdfWriter(clone_from=BytesIO(create_pdf(text)))
    writer.encrypt(
        user_password=password,
        owner_password="owner password",
        permissions_flag=UserAccessPermissions.PRINT,
        algorithm=algorithm,
    )
    output = BytesIO()
    writer.write(output)
    return output.getvalue()


def create_zip(entries):
    output = BytesIO()
    with zipfile.ZipFile(output, "w") as archive:
        for name, content in entries.items():
            archive.writestr(name, content)
    return output.getvalue()


def create_word_document():
    return create_zip(
        {"[Content_Types].xml": "<Types/>", "_rels/.rels": "<a/>", "word/document.xml": "<a/>"}
    )


def extract_page_texts(pdf_content):
    with pdfium.PdfDocument(pdf_content) as document:
        return [page.get_textpage().get_text_bounded().replace("\r\n", "\n") for page in document]
