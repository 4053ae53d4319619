"""Writes the files that the browser tests upload: `python -m dev.server.sample_uploads DIR`."""

import sys
from io import BytesIO
from pathlib import Path

from pillow_heif import from_pillow
from pypdf import PdfWriter

from dev.server import sample_documents

HOLDER_NAME = "Ángela Núñez Ríos"
PDF_PASSWORD = "NURA900101"
PHOTO_SIZE = (1200, 900)


def write_sample_uploads(output_directory: Path) -> None:
    output_directory.mkdir(parents=True, exist_ok=True)
    front, back = (
        sample_documents.photograph_page(
            sample_documents.create_card_pdf(HOLDER_NAME, is_front=is_front), size=PHOTO_SIZE
        )
        for is_front in (True, False)
    )
    front.save(output_directory / "ine-frente.jpg")
    from_pillow(back).save(
        output_directory / "ine-reverso.heic", enc_params={"preset": "ultrafast"}
    )

    statement = sample_documents.create_paper_pdf("Estado de cuenta", HOLDER_NAME, page_count=3)
    (output_directory / "estado-de-cuenta.pdf").write_bytes(statement)
    writer = PdfWriter(clone_from=BytesIO(statement))
    writer.encrypt(user_password=PDF_PASSWORD, algorithm="AES-256")
    writer.write(output_directory / "estado-protegido.pdf")


if __name__ == "__main__":
    write_sample_uploads(Path(sys.argv[1]))
