"""Turns each kind of exception into the Spanish error body."""

import logging
from collections.abc import Mapping

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc as sqlalchemy_errors
from starlette.exceptions import HTTPException

from zaguan.core.body_limit import BodyTooLargeError
from zaguan.core.errors import ApiError, NotFoundError
from zaguan.core.schemas import ErrorResponse
from zaguan.core.validation import translate_errors

# OperationalError covers lost connections and deadlocks; TimeoutError, an exhausted pool.
DATABASE_OUTAGE_ERRORS = (sqlalchemy_errors.OperationalError, sqlalchemy_errors.TimeoutError)

logger = logging.getLogger(__name__)


def build_error_response(
    status_code: int,
    code: str,
    message: str,
    field_errors: dict[str, str] | None = None,
    headers: Mapping[str, str] | None = None,
) -> JSONResponse:
    body = ErrorResponse(code=code, message=message, field_errors=field_errors)
    return JSONResponse(body.model_dump(by_alias=True, exclude_none=True), status_code, headers)


async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
    logger.info("refused code=%s detail=%s", error.code, error)
    return build_error_response(
        error.status_code, error.code, error.user_message, error.field_errors, error.headers
    )


async def handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
    errors = error.errors()
    if any(item["loc"][0] == "path" for item in errors):
        return await handle_api_error(request, NotFoundError("a path parameter is malformed"))

    # The first part of a location is its source, such as "body" or "query".
    for item in errors:
        item["loc"] = item["loc"][1:]
    field_errors = translate_errors(errors)
    first_message = next(iter(field_errors.values()))
    return build_error_response(422, "invalid_input", first_message, field_errors)


async def handle_http_exception(request: Request, error: HTTPException) -> JSONResponse:
    if error.status_code == NotFoundError.status_code:
        return await handle_api_error(request, NotFoundError("no route matches the path"))
    return build_error_response(
        error.status_code, "bad_request", "No pudimos leer los datos.", headers=error.headers
    )


async def handle_body_too_large(request: Request, error: BodyTooLargeError) -> JSONResponse:
    return build_error_response(error.status_code, error.code, error.detail)


async def handle_database_unavailable(request: Request, error: Exception) -> JSONResponse:
    log_database_outage(error)
    return build_error_response(
        503,
        "service_unavailable",
        "El servicio no está disponible por ahora. Intenta de nuevo en un momento.",
        headers={"Retry-After": "5"},
    )


def log_database_outage(error: Exception) -> None:
    logger.warning("database unavailable: %s", type(getattr(error, "orig", error)).__name__)


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(handle_api_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(HTTPException)(handle_http_exception)
    app.exception_handler(BodyTooLargeError)(handle_body_too_large)
    for error_class in DATABASE_OUTAGE_ERRORS:
        app.exception_handler(error_class)(handle_database_unavailable)
