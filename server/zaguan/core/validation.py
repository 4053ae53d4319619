"""Spanish messages for pydantic's validation errors."""

from collections.abc import Iterable

from pydantic_core import ErrorDetails, PydanticCustomError

CUSTOM_ERROR_TYPE = "user_message"
REQUIRED_MESSAGE = "Este dato es obligatorio."
FALLBACK_MESSAGE = "Este dato no es válido."

# Templates are formatted with the error's context.
MESSAGE_BY_ERROR_TYPE = {
    CUSTOM_ERROR_TYPE: "{message}",
    "missing": REQUIRED_MESSAGE,
    "string_too_short": "Escribe al menos {min_length} caracteres.",
    "string_too_long": "Escribe máximo {max_length:,} caracteres.",
    "too_short": "Agrega al menos {min_length}.",
    "too_long": "El máximo es {max_length:,}.",
    "greater_than": "Debe ser mayor que {gt}.",
    "greater_than_equal": "Debe ser al menos {ge}.",
    "less_than": "Debe ser menor que {lt}.",
    "less_than_equal": "No puede ser mayor que {le}.",
    "decimal_max_places": "Usa máximo {decimal_places} decimales.",
    "enum": "Elige una de las opciones.",
    "literal_error": "Elige una de las opciones.",
    "date_from_datetime_parsing": "Esa fecha no es válida.",
    "datetime_from_date_parsing": "Esa fecha no es válida.",
    "json_invalid": "No pudimos leer los datos enviados.",
}


def build_validation_error(user_message: str) -> PydanticCustomError:
    """Return the exception that a validator raises to show `user_message` beside its field."""
    return PydanticCustomError(CUSTOM_ERROR_TYPE, "{message}", {"message": user_message})


def translate_error(error: ErrorDetails) -> str:
    context = error.get("ctx", {})
    is_blank = error["type"] == "string_too_short" and context["min_length"] == 1
    if is_blank or (error["input"] is None and error["type"] != CUSTOM_ERROR_TYPE):
        return REQUIRED_MESSAGE
    return MESSAGE_BY_ERROR_TYPE.get(error["type"], FALLBACK_MESSAGE).format(**context)


def translate_errors(errors: Iterable[ErrorDetails]) -> dict[str, str]:
    """Map each invalid field's dotted path, such as `shares.0.pct`, to its first message."""
    field_errors: dict[str, str] = {}
    for error in errors:
        field_errors.setdefault(".".join(map(str, error["loc"])), translate_error(error))
    return field_errors
