from io import BytesIO

import pytest
from PIL import Image
from pypdf import PdfReader

from tests import sample_files
from tests.support.documents import add_file, fetch_requirement, list_stored_paths, upload_file

ACCEPTED_FILES = {
    "application/pdf": sample_files.create_pdf,
    "image/jpeg": sample_files.create_jpeg,
    "image/png": sample_files.create_png,
    "image/heic": sample_files.create_heic,
}
REFUSED_FILES = {
    "empty": (b"", 422, "vacío"),
    "html": (b"<!DOCTYPE html><html><body>Error</body></html>", 415, "página web"),
    "word": (sample_files.create_word_document(), 415, "Word"),
    "zip": (sample_files.create_zip({"ine.pdf": sample_files.create_pdf()}), 415, "comprimido"),
    "video": (b"\0\0\0\x14ftypqt  \0\0\0\0qt  ", 415, "video"),
    "gif": (sample_files.encode_image(sample_files.create_image(), "GIF"), 415, "JPG, PNG o HEIC"),
    "one byte": (b"x", 415, "JPG, PNG o HEIC"),
    "truncated jpeg": (sample_files.create_jpeg()[:-1000], 422, "incompleto"),
    "truncated png": (sample_files.create_png()[:500], 422, "incompleto"),
    "truncated heic": (sample_files.create_heic()[:-200], 422, "incompleto"),
    "truncated pdf": (sample_files.create_pdf()[:300], 422, "incompleto"),
}


@pytest.mark.parametrize("expected_mime", ACCEPTED_FILES)
@pytest.mark.parametrize(("name", "declared_mime"), [("ine.jpg", "image/jpeg"), ("ine", "")])
async def test_type_comes_from_the_content(
    broker_api, requirement, expected_mime, name, declared_mime
):
    content = ACCEPTED_FILES[expected_mime]()

    file = await add_file(broker_api, requirement, content, name=name, mime=declared_mime)

    assert file["mime"] == expected_mime


@pytest.mark.parametrize("mime", ACCEPTED_FILES)
async def test_file_is_served_byte_for_byte(broker_api, requirement, mime):
    content = ACCEPTED_FILES[mime]()
    file = await add_file(broker_api, requirement, content)

    response = await broker_api.get(f"/files/{file['storageKey']}")

    assert (response.content, response.headers["content-type"]) == (content, mime)


@pytest.mark.parametrize("mime", ACCEPTED_FILES)
async def test_every_type_has_a_jpeg_page(broker_api, requirement, mime):
    file = await add_file(broker_api, requirement, ACCEPTED_FILES[mime]())

    response = await broker_api.get(f"/files/{file['storageKey']}/pages/1")

    assert Image.open(BytesIO(response.content)).format == "JPEG"


@pytest.mark.parametrize("kind", REFUSED_FILES)
async def test_refusal_names_the_cause(broker_api, requirement, kind):
    content, expected_status, expected_text = REFUSED_FILES[kind]

    response = await upload_file(broker_api, requirement, content, mime="application/pdf")

    assert response.status_code == expected_status
    assert expected_text in response.json()["message"]


async def test_refused_file_leaves_no_trace(broker_api, requirement, settings):
    item_before = await fetch_requirement(broker_api, requirement)

    await upload_file(broker_api, requirement, sample_files.create_word_document())

    assert await fetch_requirement(broker_api, requirement) == item_before
    assert list_stored_paths(settings) == []


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [({}, "pdf_password_required"), ({"password": "otra"}, "pdf_password_incorrect")],
)
async def test_protected_pdf_needs_its_password(broker_api, requirement, fields, expected_code):
    content = sample_files.create_encrypted_pdf("NURA900101")

    response = await upload_file(broker_api, requirement, content, **fields)

    assert (response.status_code, response.json()["code"]) == (422, expected_code)


@pytest.mark.parametrize("algorithm", ["RC4-128", "AES-128", "AES-256"])
@pytest.mark.parametrize("password", ["NURA900101", "Núñez 90"])
async def test_protected_pdf_is_stored_decrypted(broker_api, requirement, algorithm, password):
    content = sample_files.create_encrypted_pdf(password, text="Saldo", algorithm=algorithm)
    file = await add_file(broker_api, requirement, content, password=password)

    stored_content = (await broker_api.get(f"/files/{file['storageKey']}")).content

    assert not PdfReader(BytesIO(stored_content)).is_encrypted
    assert sample_files.extract_page_texts(stored_content) == ["Saldo 1"]
    assert file["sizeBytes"] == len(stored_content)


@pytest.mark.parametrize("fields", [{}, {"password": "unneeded"}])
async def test_pdf_that_only_restricts_copying_is_stored_unchanged(broker_api, requirement, fields):
    content = sample_files.create_encrypted_pdf("")
    file = await add_file(broker_api, requirement, content, **fields)

    assert (await broker_api.get(f"/files/{file['storageKey']}")).content == content
