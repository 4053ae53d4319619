"""Who may call each route. A test sends all of its routes, and lists the ones that fail."""

from dataclasses import replace

import pytest

from tests import factories
from tests.routes.operations import OPERATIONS, build_operation_key
from tests.routes.records import (
    AGENCY_PLACEHOLDERS,
    CLIENT_PLACEHOLDERS,
    build_missing_identifier,
    create_invitation,
    create_records,
)
from tests.routes.requests import build_request
from tests.routes.table import ADMIN, PUBLIC, ROUTES, STAFF
from zaguan.models.agencies import Agency

ROW_PLACEHOLDERS = AGENCY_PLACEHOLDERS | CLIENT_PLACEHOLDERS


def select_routes(*accesses):
    return [route for route in ROUTES if route.access in accesses]


def get_error_code(response):
    return None if response.is_success else response.json()["code"]


@pytest.fixture
async def other_agency_records(session, adapters, other_agency_admin):
    agency = await session.get_one(Agency, other_agency_admin.agency_id)
    owner = await factories.create_user(session, agency=agency, name="Rosa Lara")
    client_records = await create_records(
        session, adapters.file_storage, admin=other_agency_admin, owner=owner, client_name="Eva Gil"
    )
    return client_records | await create_invitation(session, agency_id=agency.id)


@pytest.fixture
async def other_broker_records(session, adapters, admin, other_broker):
    return await create_records(
        session, adapters.file_storage, admin=admin, owner=other_broker, client_name="Eva Gil"
    )


@pytest.fixture
def find_unexpected_statuses(send, records):
    async def send_routes(api, routes, expected_status):
        responses = {str(route): await send(api, build_request(route, records)) for route in routes}
        return {
            operation: response.status_code
            for operation, response in responses.items()
            if response.status_code != expected_status
        }

    return send_routes


@pytest.fixture
def find_revealed_rows(send, records):
    """Put one of `records` at a time into the caller's own valid request.

    The reply must be a refusal (a filter may match nothing instead) that equals the reply to an
    identifier which names no row.
    """

    async def send_foreign_identifiers(api, routes, own_records, placeholders):
        failures = {}
        for route in routes:
            for placeholder in sorted(route.placeholders & placeholders):
                foreign, missing = [
                    await send(api, build_request(route, own_records | {placeholder: identifier}))
                    for identifier in (records[placeholder], build_missing_identifier(placeholder))
                ]
                is_filter = f"{{{placeholder}}}" in route.query.values()
                is_refused = foreign.is_client_error or is_filter
                if not is_refused or foreign.content != missing.content:
                    failures[f"{route}, {placeholder}"] = (foreign.text, missing.text)
        return failures

    return send_foreign_identifiers


@pytest.fixture
def find_leaking_lists(send, records):
    """Read every route that names no row, and look for the broker's client in the reply."""

    async def read_lists(api, routes, placeholders):
        private_texts = ["Ángela", *(records[placeholder] for placeholder in placeholders)]
        leaking_operations = []
        for route in routes:
            query = {name: value for name, value in route.query.items() if "_id}" not in str(value)}
            unfiltered_route = replace(route, query=query)
            if route.method == "GET" and not unfiltered_route.placeholders & ROW_PLACEHOLDERS:
                response = await send(api, build_request(unfiltered_route, records))
                if any(text in response.raise_for_status().text for text in private_texts):
                    leaking_operations.append(str(route))
        return leaking_operations

    return read_lists


def test_every_route_has_one_entry():
    assert sorted(build_operation_key(route.method, route.path) for route in ROUTES) == sorted(
        OPERATIONS
    )


@pytest.mark.parametrize("route", ROUTES, ids=str)
async def test_permitted_caller_is_served(
    send, records, route, anonymous_api, broker_api, admin_api
):
    api = {PUBLIC: anonymous_api, STAFF: broker_api, ADMIN: admin_api}[route.access]

    response = await send(api, build_request(route, records))

    assert get_error_code(response) == route.expected_code, response.text


async def test_anonymous_caller_gets_401(find_unexpected_statuses, anonymous_api):
    assert await find_unexpected_statuses(anonymous_api, select_routes(STAFF, ADMIN), 401) == {}


async def test_broker_on_admin_routes_gets_403(find_unexpected_statuses, broker_api):
    assert await find_unexpected_statuses(broker_api, select_routes(ADMIN), 403) == {}


async def test_another_agencys_admin_gets_404(find_unexpected_statuses, other_agency_api):
    routes = [
        route
        for route in select_routes(STAFF, ADMIN)
        if replace(route, query={}).placeholders & ROW_PLACEHOLDERS
    ]

    assert await find_unexpected_statuses(other_agency_api, routes, 404) == {}


async def test_another_broker_gets_404(find_unexpected_statuses, other_broker_api):
    routes = [route for route in select_routes(STAFF) if route.placeholders & CLIENT_PLACEHOLDERS]

    assert await find_unexpected_statuses(other_broker_api, routes, 404) == {}


async def test_another_agencys_identifier_is_like_a_missing_one(
    find_revealed_rows, other_agency_api, other_agency_records
):
    failures = await find_revealed_rows(
        other_agency_api, ROUTES, other_agency_records, ROW_PLACEHOLDERS
    )

    assert failures == {}


async def test_another_brokers_identifier_is_like_a_missing_one(
    find_revealed_rows, other_broker_api, other_broker_records
):
    failures = await find_revealed_rows(
        other_broker_api, select_routes(STAFF), other_broker_records, CLIENT_PLACEHOLDERS
    )

    assert failures == {}


async def test_lists_hold_nothing_of_another_agency(find_leaking_lists, other_agency_api):
    routes = select_routes(STAFF, ADMIN)

    assert await find_leaking_lists(other_agency_api, routes, ROW_PLACEHOLDERS) == []


async def test_lists_hold_nothing_of_another_broker(find_leaking_lists, other_broker_api):
    routes = select_routes(STAFF)

    assert await find_leaking_lists(other_broker_api, routes, CLIENT_PLACEHOLDERS) == []
