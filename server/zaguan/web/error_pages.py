"""Answers a browser's navigation with a page, where a script or the app gets the JSON error."""

from collections.abc import Awaitable, Callable
from functools import partial
from typing import Any

from fastapi import FastAPI, Request, Response

from zaguan.core.error_handlers import (
    DATABASE_OUTAGE_ERRORS,
    handle_api_error,
    handle_database_unavailable,
)
from zaguan.core.errors import TooManyRequestsError
from zaguan.web.pages import render_page

ErrorHandler = Callable[[Request, Any], Awaitable[Response]]

RETRY_NOTICE = {
    "icon_name": "cloud-offline-outline",
    "heading": "No pudimos abrir la página por ahora",
    "hint": "Espera un minuto y vuelve a cargarla.",
}


async def handle_temporary_error(
    json_handler: ErrorHandler, request: Request, error: Exception
) -> Response:
    response = await json_handler(request, error)
    if not request.headers.get("Accept", "").startswith("text/html"):
        return response
    return render_page("notice.html", RETRY_NOTICE, status_code=response.status_code)


def register_error_pages(app: FastAPI) -> None:
    """Call after `register_error_handlers`, whose handlers for these errors it replaces."""
    app.exception_handler(TooManyRequestsError)(partial(handle_temporary_error, handle_api_error))
    for error_class in DATABASE_OUTAGE_ERRORS:
        app.exception_handler(error_class)(
            partial(handle_temporary_error, handle_database_unavailable)
        )
