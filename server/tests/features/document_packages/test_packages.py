import errno
from io import BytesIO
from unittest.mock import patch
from zipfile import ZipFile

import pypdfium2 as pdfium
import pytest
from PIL import ImageOps
from pypdf import PdfReader

from tests import factories, sample_files
from tests.sample_files import create_pdf, extract_page_texts
from tests.support.documents import (
    add_approved_files,
    add_file,
    list_stored_paths,
    reject_files,
    rotate_file,
)
from zaguan.models.documents import DocumentGroup, RequirementStatus

FRONT_MATTER_PAGE_COUNT = 2


@pytest.fixture
def add_item(session, credit, broker_api):
    """Append a checklist item, with `contents` as its approved files."""

    async def add(label, *contents, **columns):
        requirement = await factories.create_requirement(
            session, credit=credit, label=label, **columns
        )
        if contents:
            await add_approved_files(broker_api, requirement, *contents)
        return requirement

    return add


@pytest.fixture
def download_package(broker_api, credit):
    async def download(extension="pdf"):
        return await broker_api.get(f"/credits/{credit.id}/package.{extension}")

    return download


def extract_document_texts(response):
    return extract_page_texts(response.content)[FRONT_MATTER_PAGE_COUNT:]


def find_ink_bounds(pdf_content, page_index):
    with pdfium.PdfDocument(pdf_content) as document:
        document.init_forms()
        return ImageOps.invert(document[page_index].render().to_pil().convert("L")).getbbox()


def list_bookmarks(response):
    with pdfium.PdfDocument(response.content) as document:
        return [
            (bookmark.level, bookmark.get_title(), bookmark.get_dest().get_index() + 1)
            for bookmark in document.get_toc()
        ]


async def test_cover_describes_the_credit(add_item, download_package):
    await add_item("INE", create_pdf())

    cover_text = extract_page_texts((await download_package()).content)[0]

    for expected_text in ("Hipotecas del Valle", "Ángela Núñez Ríos", "Banorte", "$2,600,000"):
        assert expected_text in cover_text


@pytest.mark.parametrize(
    "name",
    [
        '<b>Ana</b> & "Luis"',
        "Nguyễn Łukasz Şahin",
        "K\u02bcinich Tsɨkɨ",
        "Иван Петров",
        "王芳",
        "김민준",
    ],
)
async def test_name_is_shown_as_typed(add_item, download_package, session, client, name):
    client.full_name = name
    await session.commit()
    await add_item("INE", create_pdf())

    assert name in extract_page_texts((await download_package()).content)[0]


async def test_files_follow_the_checklist_order(add_item, download_package):
    await add_item("Predial", create_pdf("Predial"), group=DocumentGroup.PROPERTY)
    await add_item("CURP", create_pdf("CURP"), position=1)
    await add_item("INE", create_pdf("Frente"), create_pdf("Reverso"), position=0)

    texts = extract_document_texts(await download_package())

    assert texts == ["Frente 1", "Reverso 1", "CURP 1", "Predial 1"]


async def test_index_gives_each_items_pages(add_item, download_package):
    await add_item("Estados de cuenta", create_pdf(page_count=3))
    await add_item("INE", sample_files.create_jpeg())

    index_text = extract_page_texts((await download_package()).content)[1]

    assert "Estados de cuenta Páginas 3 a 5\nINE Página 6" in index_text


async def test_index_of_several_pages_counts_itself(add_item, download_package):
    await add_item("INE", create_pdf("Frente"))
    for position in range(1, 40):
        await add_item("Anexo", position=position)

    texts = extract_page_texts((await download_package()).content)

    assert len(texts) > FRONT_MATTER_PAGE_COUNT + 1
    assert f"INE Página {len(texts)}" in texts[1]


async def test_bookmarks_lead_to_each_group_and_item(add_item, download_package):
    await add_item("INE", create_pdf(page_count=2))
    await add_item("Predial", create_pdf(), group=DocumentGroup.PROPERTY)

    assert list_bookmarks(await download_package()) == [
        (0, "Portada e índice", 1),
        (0, "Solicitante", 3),
        (1, "INE", 3),
        (0, "Inmueble", 5),
        (1, "Predial", 5),
    ]


async def test_only_approved_files_are_included(broker_api, add_item, download_package):
    requirement = await add_item("INE")
    rejected_file = await add_file(broker_api, requirement, create_pdf("Rechazado"))
    await reject_files(broker_api, requirement, [rejected_file])
    await add_approved_files(broker_api, requirement, create_pdf("Aprobado"))
    await add_file(broker_api, requirement, create_pdf("Sin revisar"))

    assert extract_document_texts(await download_package()) == ["Aprobado 1"]


async def test_index_lists_what_is_left_out(broker_api, add_item, download_package):
    await add_file(broker_api, await add_item("INE", create_pdf()))
    await add_file(broker_api, await add_item("CURP"))
    await add_item("Predial")
    await add_item("Planos", status=RequirementStatus.NOT_APPLICABLE)

    index_text = extract_page_texts((await download_package()).content)[1]

    assert index_text.endswith("INE Incompleto\nCURP En revisión\nPredial Pendiente")


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "HEIF"])
async def test_photo_is_upright_on_a_letter_page(add_item, download_package, image_format):
    await add_item("INE", sample_files.create_sideways_photo(image_format))

    with pdfium.PdfDocument((await download_package()).content) as document:
        page = document[FRONT_MATTER_PAGE_COUNT]

        assert page.get_size() == (612, 792)
        assert sample_files.find_marked_corners(page.render().to_pil()) == ["top left"]


@pytest.mark.parametrize("create", [sample_files.create_jpeg, sample_files.create_scanned_pdf])
async def test_file_keeps_the_rotation_that_staff_gave_it(
    broker_api, add_item, download_package, create
):
    requirement = await add_item("INE")
    [file] = await add_approved_files(broker_api, requirement, create())
    await rotate_file(broker_api, requirement, file, 90)

    with pdfium.PdfDocument((await download_package()).content) as document:
        image = document[FRONT_MATTER_PAGE_COUNT].render().to_pil()

    assert sample_files.find_marked_corners(image) == ["top right"]


async def test_oversized_scan_is_scaled_to_letter_width(add_item, download_package):
    await add_item("Escritura", sample_files.create_scanned_pdf((1500, 2000)))

    with pdfium.PdfDocument((await download_package()).content) as document:
        page = document[FRONT_MATTER_PAGE_COUNT]

        assert page.get_size() == (612, 816)
        assert sample_files.find_marked_corners(page.render().to_pil()) == ["top left"]


async def test_photo_of_the_co_borrower_is_captioned_so(add_item, download_package):
    await add_item("INE", sample_files.create_jpeg(), group=DocumentGroup.CO_BORROWER)

    assert extract_document_texts(await download_package()) == ["INE (coacreditado)"]


async def test_rotated_form_looks_as_it_does_in_the_original(add_item, download_package):
    form = sample_files.rotate_pdf(sample_files.create_filled_form("Angela"))
    await add_item("Solicitud firmada", form)

    package = (await download_package()).content

    assert find_ink_bounds(package, FRONT_MATTER_PAGE_COUNT) == pytest.approx(
        find_ink_bounds(form, 0), abs=2
    )


async def test_pdf_that_restricts_copying_is_merged(add_item, download_package):
    await add_item("Estados de cuenta", sample_files.create_encrypted_pdf("", text="Saldo"))

    response = await download_package()

    assert not PdfReader(BytesIO(response.content)).is_encrypted
    assert extract_document_texts(response) == ["Saldo 1"]


async def test_two_copies_of_a_form_keep_their_own_values(add_item, download_package):
    forms = [sample_files.create_filled_form(name) for name in ("Angela", "Luis")]
    await add_item("Solicitud firmada", *forms)

    assert extract_document_texts(await download_package()) == ["Angela", "Luis"]


@pytest.mark.parametrize("extension", ["pdf", "zip"])
async def test_package_needs_an_approved_file(add_item, download_package, extension):
    await add_item("INE")

    assert (await download_package(extension)).json()["code"] == "nothing_approved"


@pytest.mark.parametrize("extension", ["pdf", "zip"])
async def test_file_absent_from_the_volume_fails_the_package(
    add_item, download_package, settings, extension
):
    await add_item("Predial", create_pdf())
    list_stored_paths(settings)[0].unlink()

    assert "«Predial»" in (await download_package(extension)).json()["message"]


async def test_damaged_file_fails_the_package(add_item, download_package, settings):
    await add_item("Predial", create_pdf())
    list_stored_paths(settings)[0].write_bytes(b"damaged")
    await add_item("INE", create_pdf())

    assert "«Predial»" in (await download_package()).json()["message"]


async def test_full_temporary_directory_is_a_retryable_error(add_item, download_package):
    await add_item("INE", create_pdf())

    with patch("shutil.copyfileobj", side_effect=OSError(errno.ENOSPC, "full")):
        assert (await download_package("zip")).status_code == 503


async def test_zip_holds_the_originals_under_clear_names(add_item, download_package):
    front, back, receipt = sample_files.create_jpeg(), sample_files.create_heic(), create_pdf()
    await add_item("INE", front, back)
    await add_item("../Predial: año 2026/2027", receipt, group=DocumentGroup.PROPERTY)

    archive = ZipFile(BytesIO((await download_package("zip")).content))

    assert {name: archive.read(name) for name in archive.namelist()} == {
        "Solicitante/01 INE (1 de 2).jpg": front,
        "Solicitante/01 INE (2 de 2).heic": back,
        "Inmueble/02 Predial año 2026 2027.pdf": receipt,
    }
