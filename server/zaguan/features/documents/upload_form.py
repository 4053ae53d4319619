"""Reads a multipart form with one file.

An `UploadFile` route parameter would read the whole body before authentication.
"""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Any, TypeVar

from fastapi import Request
from fastapi.exceptions import RequestValidationError
from pydantic import BaseModel, ValidationError
from starlette.datastructures import FormData, UploadFile
from starlette.requests import ClientDisconnect

from zaguan.adapters.file_storage import translate_write_errors
from zaguan.core.body_limit import MAX_UPLOAD_BYTES, UPLOAD_LIMIT, BodyTooLargeError
from zaguan.core.errors import ApiError, InvalidFieldError

MAX_FORM_FIELD_COUNT = 10

FieldsT = TypeVar("FieldsT", bound=BaseModel)


def describe_upload_body(fields_model: type[BaseModel]) -> dict[str, Any]:
    """Return the `openapi_extra` of a route that reads its form with `read_upload_form`."""
    schema = fields_model.model_json_schema()
    schema["properties"]["file"] = {"type": "string", "format": "binary"}
    schema["required"] = [*schema.get("required", []), "file"]
    return {
        "requestBody": {"required": True, "content": {"multipart/form-data": {"schema": schema}}}
    }


@asynccontextmanager
async def read_upload_form(
    request: Request, fields_model: type[FieldsT]
) -> AsyncIterator[tuple[FieldsT, UploadFile]]:
    """Yield the validated text parts and the part named `file`, which is closed on exit."""
    form = await _read_form(request)
    try:
        yield _parse_fields(form, fields_model), _get_file_part(form)
    finally:
        await form.close()


async def _read_form(request: Request) -> FormData:
    try:
        # The parser spools the file to the system's temporary directory, which can be full too.
        with translate_write_errors():
            return await request.form(max_files=1, max_fields=MAX_FORM_FIELD_COUNT)
    except ClientDisconnect as error:
        raise ApiError(
            "the connection closed before the body ended",
            code="upload_interrupted",
            user_message="Se cortó la conexión. Intenta de nuevo.",
        ) from error


def _parse_fields(form: FormData, fields_model: type[FieldsT]) -> FieldsT:
    try:
        return fields_model.model_validate(dict(form))
    except ValidationError as error:
        errors = [{**item, "loc": ("body", *item["loc"])} for item in error.errors()]
        raise RequestValidationError(errors) from error


def _get_file_part(form: FormData) -> UploadFile:
    file = form.get("file")
    if not isinstance(file, UploadFile):
        raise InvalidFieldError(
            "the form has no file part", field="file", user_message="Elige un archivo para subir."
        )
    if (file.size or 0) > MAX_UPLOAD_BYTES:
        raise BodyTooLargeError(UPLOAD_LIMIT)
    return file
