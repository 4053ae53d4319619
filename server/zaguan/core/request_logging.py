"""One log line per request. Paths, queries and exception messages can hold tokens or personal
data, so only the route template and the exception's type and stack are logged."""

import logging
import secrets
import time
import traceback
from contextvars import ContextVar

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from zaguan.core.error_handlers import build_error_response

logger = logging.getLogger(__name__)
request_id: ContextVar[str] = ContextVar("request_id", default="-")


def add_request_id(record: logging.LogRecord) -> bool:
    record.request_id = request_id.get()
    return True


def configure_logging(level: int = logging.INFO) -> None:
    handler = logging.StreamHandler()
    handler.addFilter(add_request_id)
    logging.basicConfig(
        format="%(asctime)s %(levelname)s request_id=%(request_id)s %(message)s",
        handlers=[handler],
    )
    logging.getLogger("zaguan").setLevel(level)
    # The access log prints full paths, which include portal and meeting tokens.
    logging.getLogger("uvicorn.access").disabled = True


def log_unhandled_error(error: Exception) -> None:
    stack = "".join(traceback.format_tb(error.__traceback__))
    logger.error("unhandled %s\n%s", type(error).__name__, stack)


class RequestLoggingMiddleware:
    """Logs each request, sets the headers of every reply, and answers unhandled errors."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id.set(secrets.token_hex(8))
        start_time = time.perf_counter()
        status_code: int | None = None

        async def send_with_headers(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                headers = MutableHeaders(scope=message)
                headers["X-Request-Id"] = request_id.get()
                headers["X-Content-Type-Options"] = "nosniff"
                headers.setdefault("Cache-Control", "no-store")
            await send(message)

        try:
            await self.app(scope, receive, send_with_headers)
        except Exception as error:
            log_unhandled_error(error)
            # A reply that already started is left incomplete, so the server drops the connection.
            if status_code is None:
                response = build_error_response(
                    500, "internal_error", "Algo salió mal. Intenta de nuevo en un momento."
                )
                await response(scope, receive, send_with_headers)

        logger.info(
            "%s %s status=%s duration_ms=%.1f",
            scope["method"],
            getattr(scope.get("route"), "path", "-"),
            status_code,
            (time.perf_counter() - start_time) * 1000,
        )
