"""The API that browser tests run against: the development API, plus routes that arrange data."""

from starlette.types import ASGIApp

from dev.server.api import create_dev_app
from dev.server.e2e import agencies, mailbox


def create_e2e_app() -> ASGIApp:
    return create_dev_app(agencies.router, mailbox.router)
