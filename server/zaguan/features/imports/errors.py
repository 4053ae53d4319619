"""Refusals of a whole file. Each message names the cause and what to do."""

from zaguan.core.body_limit import MEGABYTE
from zaguan.core.errors import InvalidInputError, PayloadTooLargeError, UnsupportedMediaTypeError


def build_size_error(max_bytes: int) -> PayloadTooLargeError:
    return PayloadTooLargeError(
        f"the file exceeds max_bytes={max_bytes}",
        code="file_too_large",
        user_message=f"El archivo pesa más de {max_bytes // MEGABYTE} MB. Divídelo en varios.",
    )


def build_unzipped_size_error(max_bytes: int) -> PayloadTooLargeError:
    return PayloadTooLargeError(
        f"the unzipped workbook exceeds max_bytes={max_bytes}",
        code="file_too_large",
        user_message=(
            f"El libro ocupa más de {max_bytes // MEGABYTE} MB al abrirlo. "
            "Copia solo tus clientes a un libro nuevo, o guárdalo como CSV."
        ),
    )


def build_complexity_error() -> PayloadTooLargeError:
    return PayloadTooLargeError(
        "reading the file exceeded the child process's time or memory limit",
        code="file_too_complex",
        user_message=(
            "El archivo es demasiado pesado para abrirlo. Copia solo tus clientes a un libro nuevo."
        ),
    )


def build_row_count_error(max_row_count: int) -> PayloadTooLargeError:
    return PayloadTooLargeError(
        f"the sheet exceeds max_row_count={max_row_count}",
        code="too_many_rows",
        user_message=f"El archivo tiene más de {max_row_count:,} filas. Divídelo en varios.",
    )


def build_column_count_error(max_column_count: int) -> PayloadTooLargeError:
    return PayloadTooLargeError(
        f"the sheet exceeds max_column_count={max_column_count}",
        code="too_many_columns",
        user_message=f"El archivo tiene más de {max_column_count} columnas. Quita las que sobran.",
    )


def build_format_error(detail: str) -> UnsupportedMediaTypeError:
    return UnsupportedMediaTypeError(
        detail,
        code="unsupported_spreadsheet",
        user_message="No pudimos leer el archivo. Guárdalo como Excel (.xlsx) o como CSV UTF-8.",
    )


def build_legacy_workbook_error() -> UnsupportedMediaTypeError:
    return UnsupportedMediaTypeError(
        "the file is an OLE container",
        code="unsupported_spreadsheet",
        user_message=(
            "El archivo tiene contraseña o es de un Excel antiguo (.xls). "
            "Guárdalo como .xlsx, sin contraseña."
        ),
    )


def build_quoting_error(*, row_number: int) -> InvalidInputError:
    return InvalidInputError(
        f"malformed CSV quoting at row_number={row_number}",
        code="malformed_csv",
        user_message=(
            f"La fila {row_number:,} tiene unas comillas sin cerrar o fuera de lugar. "
            "Corrígela y vuelve a guardar el archivo."
        ),
    )


def build_no_rows_error() -> InvalidInputError:
    return InvalidInputError(
        "the sheet has no data rows",
        code="no_rows",
        user_message="El archivo no tiene clientes. Escribe uno por fila, bajo los encabezados.",
    )


def build_no_header_error() -> InvalidInputError:
    return InvalidInputError(
        "the best candidate for the header row holds data",
        code="no_header",
        user_message=(
            "No encontramos los encabezados. Agrega arriba una fila con el nombre de cada "
            "columna, como Nombre y Celular."
        ),
    )


def build_second_table_error(*, row_number: int) -> InvalidInputError:
    return InvalidInputError(
        f"a header with other columns is at row_number={row_number}",
        code="several_tables",
        user_message=(
            f"En la fila {row_number:,} empieza otra tabla con columnas distintas. "
            "Pon cada tabla en su propia hoja o archivo."
        ),
    )
