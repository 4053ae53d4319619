"""Serves the pages' static files, and compresses them and the pages for slow connections."""

from starlette.applications import Starlette
from starlette.middleware.gzip import GZipMiddleware
from starlette.responses import Response
from starlette.staticfiles import StaticFiles
from starlette.types import ASGIApp, Receive, Scope, Send

from zaguan.web.pages import STATIC_DIRECTORY

WEB_PATH_PREFIXES = ("/static/", "/portal/", "/meet/")


class RevalidatedStaticFiles(StaticFiles):
    """File names carry no version, so a browser must not reuse a script from an older release."""

    async def get_response(self, path: str, scope: Scope) -> Response:
        response = await super().get_response(path, scope)
        response.headers["Cache-Control"] = "no-cache"
        response.headers["X-Content-Type-Options"] = "nosniff"
        return response


class WebCompressionMiddleware:
    """Leaves the API's replies alone: they are small, or files that are compressed already."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app
        self.compressing_app = GZipMiddleware(app)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_web_path = scope.get("path", "").startswith(WEB_PATH_PREFIXES)
        await (self.compressing_app if is_web_path else self.app)(scope, receive, send)


def register_web_delivery(app: Starlette) -> None:
    app.mount("/static", RevalidatedStaticFiles(directory=STATIC_DIRECTORY), name="static")
    app.add_middleware(WebCompressionMiddleware)
