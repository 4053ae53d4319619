import json
from dataclasses import dataclass, field

from tests.routes.table import PLACEHOLDER_PATTERN


@dataclass
class RouteRequest:
    method: str
    path: str
    query: dict
    body: object
    file: bytes | None
    headers: dict = field(default_factory=dict)


def fill_placeholders(value, records):
    return json.loads(PLACEHOLDER_PATTERN.sub(lambda match: records[match[1]], json.dumps(value)))


def build_request(route, records):
    path, query, body = fill_placeholders([route.path, route.query, route.body], records)
    return RouteRequest(route.method, path, query, body, route.file)


def send_request(api, request):
    """Send `request`. A body of bytes goes as it is, labelled as JSON."""
    headers = request.headers
    if request.file is not None:
        payload = {"data": request.body, "files": {"file": ("archivo", request.file)}}
    elif request.body is None:
        payload = {}
    else:
        headers = {"Content-Type": "application/json", **headers}
        is_raw = isinstance(request.body, bytes)
        payload = {"content": request.body if is_raw else json.dumps(request.body)}
    return api.request(
        request.method, request.path, params=request.query, headers=headers, **payload
    )
