import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select

from tests.support.accounts import (
    EMAIL,
    NEW_PASSWORD,
    build_wrong_code,
    create_user_with_password,
    fail_logins,
    list_queued_mail,
    list_status_codes,
    post_login,
    read_mailed_code,
)
from zaguan.core.clock import get_now
from zaguan.models.one_time_codes import PasswordReset

UNKNOWN_EMAIL = "nadie@example.com"


@pytest.fixture
async def user(session, agency):
    return await create_user_with_password(session, agency=agency)


@pytest.fixture
async def code(anonymous_api, session, user):
    await request_code(anonymous_api)
    return await read_mailed_code(session)


def request_code(api, email=EMAIL):
    return api.post("/auth/reset", json={"email": email})


def verify_code(api, code):
    return api.post("/auth/reset/verify", json={"email": EMAIL, "code": code})


def confirm_reset(api, code, *, password=NEW_PASSWORD, email=EMAIL):
    body = {"email": email, "code": code, "password": password}
    return api.post("/auth/reset/confirm", json=body)


async def test_reset_replaces_the_password(anonymous_api, code):
    await confirm_reset(anonymous_api, code)

    assert (await post_login(anonymous_api)).status_code == 401
    assert (await post_login(anonymous_api, password=NEW_PASSWORD)).status_code == 200


async def test_reset_ends_every_session(anonymous_api, sign_in, user, code):
    api = await sign_in(user)

    await confirm_reset(anonymous_api, code)

    assert (await api.get("/me")).status_code == 401


async def test_reset_ends_the_lockout(anonymous_api, code):
    await fail_logins(anonymous_api, 5)

    await confirm_reset(anonymous_api, code)

    assert (await post_login(anonymous_api, password=NEW_PASSWORD)).status_code == 200


async def test_verifying_does_not_use_the_code_up(anonymous_api, code):
    responses = [await verify_code(anonymous_api, code), await confirm_reset(anonymous_api, code)]

    assert list_status_codes(responses) == [204, 204]


async def test_code_may_be_pasted_with_spaces(anonymous_api, code):
    assert (await verify_code(anonymous_api, f" {code[:4]} {code[4:]}\n")).status_code == 204


async def test_code_works_once(anonymous_api, code):
    await confirm_reset(anonymous_api, code)

    assert (await confirm_reset(anonymous_api, code)).status_code == 422


@pytest.mark.commits
async def test_code_used_twice_at_once_works_once(anonymous_api, code):
    responses = await asyncio.gather(*(confirm_reset(anonymous_api, code) for _ in range(2)))

    assert list_status_codes(responses) == [204, 422]


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(14, 204), (15, 422)])
async def test_code_lasts_fifteen_minutes(
    anonymous_api, code, time_machine, elapsed_minutes, expected_status
):
    time_machine.move_to(get_now() + timedelta(minutes=elapsed_minutes))

    assert (await confirm_reset(anonymous_api, code)).status_code == expected_status


@pytest.mark.commits
@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 204), (5, 422)])
async def test_code_allows_five_attempts(anonymous_api, code, failure_count, expected_status):
    await asyncio.gather(
        *(verify_code(anonymous_api, build_wrong_code(code)) for _ in range(failure_count))
    )

    assert (await confirm_reset(anonymous_api, code)).status_code == expected_status


async def test_new_code_replaces_the_earlier_one(anonymous_api, session, code):
    await request_code(anonymous_api)

    assert (await verify_code(anonymous_api, code)).status_code == 422
    assert (await verify_code(anonymous_api, await read_mailed_code(session))).status_code == 204


async def test_new_code_replaces_the_undelivered_mail(anonymous_api, session, code):
    await request_code(anonymous_api)

    [mail] = await list_queued_mail(session)
    assert code not in mail.text_body


async def test_code_does_not_reset_another_account(anonymous_api, code, broker):
    await request_code(anonymous_api, broker.email)

    assert (await confirm_reset(anonymous_api, code, email=broker.email)).status_code == 422


async def test_code_is_not_stored_in_the_clear(session, code):
    assert code not in await session.scalar(select(PasswordReset.code_hash))


async def test_short_password_is_refused_and_keeps_the_code(anonymous_api, code):
    response = await confirm_reset(anonymous_api, code, password="123456789")

    assert response.json()["fieldErrors"] == {"password": "Escribe al menos 10 caracteres."}
    assert (await verify_code(anonymous_api, code)).status_code == 204


async def test_unknown_email_gets_no_mail(anonymous_api, session):
    await request_code(anonymous_api, UNKNOWN_EMAIL)

    assert await list_queued_mail(session, UNKNOWN_EMAIL) == []


@pytest.mark.usefixtures("user")
@pytest.mark.parametrize("email", [EMAIL, UNKNOWN_EMAIL])
async def test_fourth_request_in_an_hour_is_refused(anonymous_api, email):
    responses = [await request_code(anonymous_api, email) for _ in range(4)]

    assert list_status_codes(responses) == [204, 204, 204, 429]
    assert responses[-1].json()["message"].startswith("Puedes pedir hasta 3 códigos por hora.")
