from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests import sample_files
from zaguan.adapters.document_renderer import tasks
from zaguan.adapters.document_renderer.messages import SourceFile


@pytest.fixture
def render_content(tmp_path):
    def render(content):
        path = tmp_path / "file"
        path.write_bytes(content)
        inspection = tasks.inspect_file(path, None)
        return Image.open(BytesIO(tasks.render_page(SourceFile(path, inspection.mime), 0)))

    return render


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "HEIF"])
def test_sideways_photo_is_rendered_upright(render_content, image_format):
    page = render_content(sample_files.create_sideways_photo(image_format))

    assert page.size == (300, 400)
    assert sample_files.find_marked_corners(page) == ["top left"]


def test_tiled_heic_is_rendered_whole(render_content):
    page = render_content(sample_files.create_heic((600, 800)))

    assert page.size == (600, 800)
    assert sample_files.find_marked_corners(page) == ["top left"]


@pytest.mark.parametrize(
    ("mode", "image_format"),
    [("CMYK", "JPEG"), ("L", "JPEG"), ("P", "PNG"), ("RGBA", "PNG"), ("LA", "PNG")],
)
def test_every_color_mode_keeps_its_content(render_content, mode, image_format):
    content = sample_files.encode_image(sample_files.create_image().convert(mode), image_format)

    assert sample_files.find_marked_corners(render_content(content)) == ["top left"]


def test_transparent_background_becomes_white(render_content):
    content = sample_files.encode_image(Image.new("RGBA", (20, 20), (0, 0, 0, 0)), "PNG")

    assert render_content(content).getpixel((10, 10)) == (255, 255, 255)


def test_sixteen_bit_gray_keeps_its_level(render_content):
    content = sample_files.encode_image(Image.new("I;16", (20, 20), 0x8000), "PNG")

    assert render_content(content).getpixel((10, 10)) == (128, 128, 128)


def test_jpeg_with_an_embedded_second_picture_shows_the_first(render_content):
    depth_map = Image.new("RGB", (30, 40))
    content = sample_files.encode_image(
        sample_files.create_image(), "MPO", save_all=True, append_images=[depth_map]
    )

    assert sample_files.find_marked_corners(render_content(content)) == ["top left"]


@pytest.mark.filterwarnings("ignore:Corrupt EXIF data")
def test_photo_with_malformed_exif_is_rendered(render_content):
    content = sample_files.encode_image(
        sample_files.create_image(), "JPEG", exif=b"Exif\0\0not a TIFF header"
    )

    assert render_content(content).size == (300, 400)


def test_rendered_page_has_no_camera_metadata(render_content):
    exif = Image.Exif()
    exif[ExifTags.Base.Model] = "Phone"
    content = sample_files.encode_image(sample_files.create_image(), "JPEG", exif=exif)

    assert dict(render_content(content).getexif()) == {}


def test_large_photo_is_reduced(render_content):
    assert render_content(sample_files.create_jpeg((3000, 4000))).size == (1800, 2400)


def test_filled_form_shows_its_fields(render_content):
    assert (
        render_content(sample_files.create_filled_form("Angela")).convert("L").getextrema()[0] < 100
    )


def test_pdf_page_rotation_is_applied(render_content):
    page = render_content(sample_files.rotate_pdf(sample_files.create_pdf()))

    assert page.width > page.height


def test_pdf_with_stray_bytes_before_its_signature_is_rendered(render_content):
    page = render_content(b"\xef\xbb\xbf\r\n\r\n" + sample_files.create_pdf())

    assert page.convert("L").getextrema()[0] < 100
