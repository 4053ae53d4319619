"""The API for development and browser tests: dev settings, and CORS for the browser preview."""

from fastapi import APIRouter
from starlette.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp

from dev.server.settings import DevSettings
from zaguan.adapters.container import create_adapters
from zaguan.core.request_logging import configure_logging
from zaguan.main import create_app

PREVIEW_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1):\d+"


def create_dev_app(*extra_routers: APIRouter) -> ASGIApp:
    configure_logging()
    settings = DevSettings()
    app = create_app(settings, create_adapters(settings))
    for router in extra_routers:
        app.include_router(router)
    # Wrapping the app, instead of adding a middleware to it, puts the headers on 500 replies too.
    return CORSMiddleware(
        app,
        allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
