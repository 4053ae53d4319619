"""The OpenAPI description of every route, those left out of openapi.json included."""

from copy import copy

from fastapi.openapi.utils import get_openapi
from fastapi.routing import APIRoute, iter_route_contexts

from tests.routes.table import PLACEHOLDER_PATTERN
from zaguan.routers import ROUTERS


def build_operation_key(method, path):
    """Leave out the parameters' names, which differ from the route table's placeholders."""
    return f"{method.upper()} {PLACEHOLDER_PATTERN.sub('{}', path)}"


def _build_schema():
    routes = [
        copy(context.route) for router in ROUTERS for context in iter_route_contexts(router.routes)
    ]
    for route in routes:
        route.include_in_schema = isinstance(route, APIRoute)
    return get_openapi(title="Zaguán", version="1", routes=routes)


SCHEMA = _build_schema()
OPERATIONS = {
    build_operation_key(method, path): operation | {"path": path}
    for path, operations in SCHEMA["paths"].items()
    for method, operation in operations.items()
}
