import pytest
from PIL import Image

from tests import sample_files
from tests.support.documents import add_file, upload_file
from zaguan.models.documents import DocumentGroup, DocumentRequirement, FileStatus

MEGABYTE = 1024 * 1024


async def test_file_of_exactly_15_megabytes_is_accepted(broker_api, requirement):
    file = await add_file(broker_api, requirement, sample_files.create_jpeg_of_size(15 * MEGABYTE))

    assert file["sizeBytes"] == 15 * MEGABYTE


@pytest.mark.parametrize("size_bytes", [15 * MEGABYTE + 1, 20 * MEGABYTE])
async def test_larger_file_is_refused(broker_api, requirement, size_bytes):
    content = sample_files.create_jpeg_of_size(size_bytes)

    response = await upload_file(broker_api, requirement, content)

    assert response.status_code == 413
    assert "15 MB" in response.json()["message"]


async def test_jpeg_of_120_megapixels_is_accepted(broker_api, requirement):
    content = sample_files.encode_image(Image.new("L", (12_000, 10_000)), "JPEG")

    assert (await upload_file(broker_api, requirement, content)).status_code == 201


async def test_png_of_50_megapixels_is_accepted(broker_api, requirement):
    content = sample_files.encode_image(Image.new("L", (10_000, 5_000)), "PNG")

    assert (await upload_file(broker_api, requirement, content)).status_code == 201


@pytest.mark.parametrize(
    ("content", "expected_text"),
    [
        pytest.param(sample_files.create_jpeg_declaring(12_000, 10_001), "120 megap", id="jpeg"),
        pytest.param(sample_files.create_png_declaring(10_000, 5_001), "50 megap", id="png"),
    ],
)
async def test_image_past_the_pixel_limit_is_refused_from_its_header(
    broker_api, requirement, content, expected_text
):
    response = await upload_file(broker_api, requirement, content)

    assert response.status_code == 413
    assert expected_text in response.json()["message"]


async def test_pdf_of_500_pages_is_accepted(broker_api, requirement):
    file = await add_file(broker_api, requirement, sample_files.create_pdf(page_count=500))

    assert file["pageCount"] == 500


async def test_pdf_of_501_pages_is_refused(broker_api, requirement):
    response = await upload_file(broker_api, requirement, sample_files.create_pdf(page_count=501))

    assert response.status_code == 413
    assert "500 páginas" in response.json()["message"]


async def test_item_takes_40_files_and_no_more(broker_api, requirement, insert_file_rows):
    await insert_file_rows(requirement, 39)
    await add_file(broker_api, requirement)

    response = await upload_file(broker_api, requirement)

    assert response.status_code == 409
    assert "40 archivos" in response.json()["message"]


@pytest.mark.parametrize("status", [FileStatus.REJECTED, FileStatus.SUPERSEDED])
async def test_discarded_files_do_not_count_towards_the_limit(
    broker_api, requirement, insert_file_rows, status
):
    await insert_file_rows(requirement, 40, status=status)

    assert (await upload_file(broker_api, requirement)).status_code == 201


async def test_file_cannot_be_moved_into_a_full_item(
    broker_api, credit, requirement, other_requirement, insert_file_rows
):
    await insert_file_rows(other_requirement, 40)
    file = await add_file(broker_api, requirement)

    response = await broker_api.post(
        f"/credits/{credit.id}/files/{file['id']}/move",
        json={"requirementId": str(other_requirement.id)},
    )

    assert response.json()["code"] == "too_many_files"


async def test_credit_stores_1_gigabyte_and_no_more(
    broker_api, requirement, other_requirement, insert_file_rows
):
    content = sample_files.create_pdf()
    await insert_file_rows(other_requirement, 1, size_bytes=1024 * MEGABYTE - len(content))
    await add_file(broker_api, requirement, content)

    response = await upload_file(broker_api, requirement, content)

    assert response.status_code == 413
    assert "1 GB" in response.json()["message"]


@pytest.fixture
async def credit_with_99_items(session, credit):
    columns = {"agency_id": credit.agency_id, "credit_id": credit.id, "label": "Anexo"}
    session.add_all(
        DocumentRequirement(position=position, group=DocumentGroup.PROPERTY, **columns)
        for position in range(99)
    )
    await session.commit()
    return credit


async def test_credit_takes_100_items_and_no_more(broker_api, credit_with_99_items):
    path = f"/credits/{credit_with_99_items.id}/documents"

    responses = [await broker_api.post(path, json={"label": "Planos"}) for _ in range(2)]

    assert [response.status_code for response in responses] == [201, 409]
    assert "100 documentos" in responses[1].json()["message"]


async def test_co_borrower_items_count_towards_the_item_limit(broker_api, credit_with_99_items):
    response = await broker_api.put(
        f"/credits/{credit_with_99_items.id}/co-borrower", json={"name": "Luis Ortega"}
    )

    assert response.json()["code"] == "too_many_requirements"
