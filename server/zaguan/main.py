"""The API's entry point: `uvicorn zaguan.main:create_production_app --factory`."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from zaguan.adapters.container import Adapters, create_adapters
from zaguan.core.body_limit import BodyLimitMiddleware
from zaguan.core.body_pacing import BodyPacingMiddleware
from zaguan.core.database import create_database_engine, create_session_factory
from zaguan.core.error_handlers import register_error_handlers
from zaguan.core.request_logging import RequestLoggingMiddleware, configure_logging
from zaguan.core.schemas import ErrorResponse
from zaguan.core.settings import Settings, load_settings_or_exit
from zaguan.routers import ROUTERS
from zaguan.web.delivery import register_web_delivery
from zaguan.web.error_pages import register_error_pages


@asynccontextmanager
async def release_resources_on_shutdown(app: FastAPI) -> AsyncIterator[None]:
    yield
    app.state.adapters.document_renderer.close()
    await app.state.engine.dispose()


def build_api() -> FastAPI:
    """Return the routes and middleware, not yet bound to settings or a database."""
    app = FastAPI(
        title="Zaguán",
        version="1",
        lifespan=release_resources_on_shutdown,
        # The schema is published as openapi.json in the repository, not served.
        openapi_url=None,
        generate_unique_id_function=lambda route: route.name,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
        # Traces would record paths and bodies, which hold tokens and personal data.
        telemetry={"tracing": False, "metrics": False, "logs": False},
    )
    register_error_handlers(app)
    register_error_pages(app)
    register_web_delivery(app)
    app.add_middleware(BodyPacingMiddleware)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestLoggingMiddleware)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    app = build_api()
    app.state.settings = settings
    app.state.adapters = adapters
    app.state.engine = create_database_engine(settings.database_url)
    app.state.session_factory = create_session_factory(app.state.engine)
    return app


def create_production_app() -> FastAPI:
    configure_logging()
    settings = load_settings_or_exit()
    app = create_app(settings, create_adapters(settings))
    # A full collection would otherwise scan every imported module, pausing requests for 100 ms.
    gc.freeze()
    return app
