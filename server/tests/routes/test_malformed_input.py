import re

import pytest

from tests.routes.mutations import list_mutations
from tests.routes.table import ROUTES

ENGLISH_WORD_PATTERN = re.compile(
    r"\b(the|should|must|is|not|invalid|input|value|field|found|body)\b", re.IGNORECASE
)


def is_spanish_refusal(response):
    if not response.is_client_error:
        return False
    if response.headers["Content-Type"].startswith("text/html"):
        return 'lang="es' in response.text
    return not ENGLISH_WORD_PATTERN.search(response.json()["message"])


@pytest.mark.parametrize("route", ROUTES, ids=str)
async def test_malformed_input_gets_a_spanish_4xx(send, records, admin_api, route):
    failures = {}
    for mutation in list_mutations(route, records):
        response = await send(admin_api, mutation.request)
        is_accepted = response.is_success and not mutation.is_invalid
        if not is_accepted and not is_spanish_refusal(response):
            failures[mutation.description] = response.status_code

    assert failures == {}
