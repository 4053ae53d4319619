"""Derives faulty requests from a well-formed one, one OpenAPI parameter or property at a time."""

import json
from base64 import urlsafe_b64encode
from copy import deepcopy
from dataclasses import dataclass, replace
from urllib.parse import quote
from uuid import UUID

from tests.routes.operations import OPERATIONS, SCHEMA, build_operation_key
from tests.routes.requests import RouteRequest, build_request
from tests.routes.table import PLACEHOLDER_PATTERN

NUL_TEXT = "a\x00bcdefghijk"
LONE_SURROGATE_TEXT = "a\ud800bcdefghijk"


def encode_cursor(sort_key):
    return urlsafe_b64encode(json.dumps(sort_key).encode()).decode()


# Values that every field of the kind must refuse.
INVALID_VALUES = {
    "string": [NUL_TEXT, LONE_SURROGATE_TEXT, {"a": 1}],
    "uuid": [NUL_TEXT, "1"],
    "integer": [2**63, -(2**63) - 1, float("inf"), "uno"],
    "number": [10**30, "1e999999", "NaN", float("inf"), NUL_TEXT],
    "boolean": ["tal vez"],
    "date": ["2027-02-30", "0001-01-01", "9999-12-31", 2**63],
    "date-time": ["2027-02-30T10:00:00Z", "0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59"],
    "array": ["texto", [None]],
    "object": ["texto"],
    "cursor": [
        NUL_TEXT,
        "ñ",
        encode_cursor(None),
        encode_cursor([2**63, 2**63]),
        encode_cursor(["0001-01-01T00:00:00+23:59", str(UUID(int=0))]),
    ],
}
# Values that a field may accept or refuse.
BOUNDARY_VALUES = {
    "string": ["", "%_\\'\"<\u202e😀", "x" * 3000],
    "integer": [0, 2**31],
    "number": ["-0", "1e-999999", "0e999999"],
    "date": ["1990-01-01", "2100-12-31"],
    "date-time": ["2100-12-31T23:59:59-23:59", "2027-01-01T10:00:00"],
    "array": [[]],
}
INVALID_BODIES = [b"{", b"[]", b"\xff\xfe{", b"[" * 100_000, b'{"a":' + b"9" * 5000 + b"}"]


@dataclass(frozen=True)
class Mutation:
    description: str
    request: RouteRequest
    is_invalid: bool


def list_mutations(route, records):
    operation = OPERATIONS[build_operation_key(route.method, route.path)]
    return [
        *_mutate_parameters(route, records, operation),
        *_mutate_body(build_request(route, records), operation.get("requestBody")),
    ]


def _resolve_schema(schema):
    """Follow references, and take the first alternative of an optional type."""
    if "$ref" in schema:
        return _resolve_schema(SCHEMA["components"]["schemas"][schema["$ref"].split("/")[-1]])
    return _resolve_schema(schema["anyOf"][0]) if "anyOf" in schema else schema


def _list_values(name, schema):
    schema = _resolve_schema(schema)
    kind = "cursor" if name == "cursor" else schema.get("format", schema["type"])
    yield from ((value, True) for value in INVALID_VALUES[kind])
    yield from ((value, False) for value in BOUNDARY_VALUES.get(kind, []))


def _list_text_values(name, schema):
    """Return the values that a URL or a form can carry."""
    for value, is_invalid in _list_values(name, schema):
        if value != LONE_SURROGATE_TEXT and not isinstance(value, dict | list):
            yield str(value), is_invalid


def _describe_mutation(location, value):
    return f"{location}={value!a:.60}"


def _mutate_parameters(route, records, operation):
    request = build_request(route, records)
    placeholders = dict(
        zip(*map(PLACEHOLDER_PATTERN.findall, (operation["path"], route.path)), strict=True)
    )
    for parameter in operation.get("parameters", []):
        name = parameter["name"]
        for text, is_invalid in _list_text_values(name, parameter["schema"]):
            if parameter["in"] == "query":
                mutated = replace(request, query=request.query | {name: text})
            elif parameter["in"] == "header":
                mutated = replace(request, headers={name: text.encode()})
            else:
                path = build_request(route, records | {placeholders[name]: quote(text or " ")}).path
                mutated = replace(request, path=path)
                is_invalid = is_invalid and not (name == "token" and route.accepts_any_token)
            yield Mutation(_describe_mutation(name, text), mutated, is_invalid)


def _mutate_body(request, request_body):
    if request_body is None:
        return
    [media_type] = request_body["content"].values()
    if request.file is not None:
        yield from _mutate_form(request, media_type["schema"])
        return

    for body in INVALID_BODIES:
        yield Mutation(
            _describe_mutation("body", body), replace(request, body=body), is_invalid=True
        )
    for location, schema in _list_properties(media_type["schema"], request.body):
        for value, is_invalid in [*_list_values(location[-1], schema), (None, False)]:
            body = _replace_value(request.body, location, value)
            yield Mutation(
                _describe_mutation(location, value), replace(request, body=body), is_invalid
            )


def _mutate_form(request, schema):
    for content in (b"", b"\x00" * 100):
        yield Mutation(
            _describe_mutation("file", content), replace(request, file=content), is_invalid=True
        )
    for name, property_schema in schema["properties"].items():
        if name != "file":
            for text, is_invalid in _list_text_values(name, property_schema):
                mutated = replace(request, body=request.body | {name: text})
                yield Mutation(_describe_mutation(name, text), mutated, is_invalid)


def _list_properties(schema, value, location=()):
    """Yield the location and schema of each property, down through the containers in `value`."""
    schema = _resolve_schema(schema)
    if isinstance(value, dict):
        children = [(name, child, value.get(name)) for name, child in schema["properties"].items()]
    else:
        children = [(0, schema["items"], value[0])] if isinstance(value, list) else []
    for key, child_schema, child_value in children:
        yield (*location, key), child_schema
        yield from _list_properties(child_schema, child_value, (*location, key))


def _replace_value(body, location, value):
    container = mutated_body = deepcopy(body)
    for key in location[:-1]:
        container = container[key]
    container[location[-1]] = value
    return mutated_body
