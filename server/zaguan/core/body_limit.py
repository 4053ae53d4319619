"""Bounds request bodies. Starlette's own limiter replies in English plain text."""

from dataclasses import dataclass

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MEGABYTE = 1024 * 1024
MAX_UPLOAD_BYTES = 15 * MEGABYTE
MULTIPART_OVERHEAD_BYTES = 64 * 1024


@dataclass(frozen=True)
class BodyLimit:
    max_bytes: int
    code: str
    user_message: str


JSON_LIMIT = BodyLimit(MEGABYTE, "body_too_large", "Los datos enviados pasan del límite de 1 MB.")
UPLOAD_LIMIT = BodyLimit(
    MAX_UPLOAD_BYTES + MULTIPART_OVERHEAD_BYTES, "file_too_large", "El archivo pesa más de 15 MB."
)


class BodyTooLargeError(HTTPException):
    """An HTTPException, because FastAPI turns any other error while reading a body into a 400."""

    def __init__(self, limit: BodyLimit) -> None:
        super().__init__(413, limit.user_message)
        self.code = limit.code


def get_body_limit(scope: Scope) -> BodyLimit:
    # The sender can declare any Content-Type, and FastAPI buffers a route's body parameter in
    # memory. Upload routes have no such parameter.
    has_body_parameter = getattr(scope.get("route"), "body_field", None) is not None
    content_type = Headers(scope=scope).get("content-type", "").lower()
    is_upload = content_type.startswith("multipart/form-data") and not has_body_parameter
    return UPLOAD_LIMIT if is_upload else JSON_LIMIT


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        declared_bytes = int(Headers(scope=scope).get("content-length", "0"))
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            limit = get_body_limit(scope)
            if declared_bytes > limit.max_bytes:
                raise BodyTooLargeError(limit)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > limit.max_bytes:
                raise BodyTooLargeError(limit)
            return message

        await self.app(scope, receive_within_limit, send)
