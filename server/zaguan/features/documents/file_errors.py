"""The Spanish refusal for each problem that a file can have."""

from zaguan.adapters.document_renderer.messages import (
    MAX_JPEG_MEGAPIXELS,
    MAX_OTHER_IMAGE_MEGAPIXELS,
    MAX_PDF_PAGE_COUNT,
    FileProblem,
)
from zaguan.core.errors import (
    ApiError,
    InvalidInputError,
    PayloadTooLargeError,
    UnsupportedMediaTypeError,
)

REFUSAL_BY_PROBLEM: dict[FileProblem, tuple[type[ApiError], str, str]] = {
    FileProblem.EMPTY: (
        InvalidInputError,
        "empty_file",
        "El archivo está vacío. Descárgalo de nuevo o elige otro.",
    ),
    FileProblem.UNSUPPORTED_TYPE: (
        UnsupportedMediaTypeError,
        "unsupported_file_type",
        "Ese tipo de archivo no se acepta. Sube un PDF o una foto JPG, PNG o HEIC.",
    ),
    FileProblem.OFFICE_DOCUMENT: (
        UnsupportedMediaTypeError,
        "unsupported_file_type",
        "Es un archivo de Word, Excel o similar. Guárdalo como PDF y súbelo de nuevo.",
    ),
    FileProblem.WEB_PAGE: (
        UnsupportedMediaTypeError,
        "unsupported_file_type",
        "Es una página web (HTML), no un PDF ni una foto. Descarga el documento de nuevo.",
    ),
    FileProblem.ARCHIVE: (
        UnsupportedMediaTypeError,
        "unsupported_file_type",
        "Es un archivo comprimido. Ábrelo y sube los PDF o las fotos que contiene.",
    ),
    FileProblem.VIDEO: (
        UnsupportedMediaTypeError,
        "unsupported_file_type",
        "Es un video. Sube un PDF o una foto JPG, PNG o HEIC.",
    ),
    FileProblem.CORRUPT: (
        InvalidInputError,
        "corrupt_file",
        "El archivo está dañado o incompleto. Descárgalo de nuevo o toma otra foto.",
    ),
    FileProblem.TOO_COMPLEX: (
        InvalidInputError,
        "file_too_complex",
        "No pudimos procesar el archivo. Guárdalo de nuevo como PDF o tómale una foto.",
    ),
    FileProblem.JPEG_TOO_LARGE: (
        PayloadTooLargeError,
        "too_many_pixels",
        f"La foto pasa de {MAX_JPEG_MEGAPIXELS} megapíxeles. Tómala con menor resolución.",
    ),
    FileProblem.IMAGE_TOO_LARGE: (
        PayloadTooLargeError,
        "too_many_pixels",
        f"La imagen pasa de {MAX_OTHER_IMAGE_MEGAPIXELS} megapíxeles. Usa una menor resolución.",
    ),
    FileProblem.TOO_MANY_PAGES: (
        PayloadTooLargeError,
        "too_many_pages",
        f"El PDF pasa de {MAX_PDF_PAGE_COUNT} páginas. Divídelo en varios archivos.",
    ),
    FileProblem.PASSWORD_REQUIRED: (
        InvalidInputError,
        "pdf_password_required",
        "Este PDF tiene contraseña. Escríbela para poder abrirlo.",
    ),
    FileProblem.WRONG_PASSWORD: (
        InvalidInputError,
        "pdf_password_incorrect",
        "Esa contraseña no abre el PDF. Revísala e intenta de nuevo.",
    ),
}


def build_file_error(problem: FileProblem) -> ApiError:
    error_class, code, user_message = REFUSAL_BY_PROBLEM[problem]
    return error_class(f"the file has problem={problem}", code=code, user_message=user_message)
