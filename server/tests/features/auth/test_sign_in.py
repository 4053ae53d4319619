import asyncio
from datetime import timedelta

import pytest

from tests.support.accounts import (
    create_user_with_password,
    fail_logins,
    list_status_codes,
    post_login,
)
from zaguan.core.clock import get_now

pytestmark = pytest.mark.usefixtures("user")

UNKNOWN_EMAIL = "nadie@example.com"


@pytest.fixture
async def user(session, agency):
    return await create_user_with_password(session, agency=agency)


async def get_authorization(api):
    return {"Authorization": f"Bearer {(await post_login(api)).json()['token']}"}


async def test_sign_in_returns_the_profile(anonymous_api, user, agency):
    response = await post_login(anonymous_api)

    assert response.json()["user"] == {
        "id": str(user.id),
        "name": "Ana Ruiz",
        "email": "ana@example.com",
        "phone": None,
        "role": "broker",
        "uploadMailEnabled": True,
        "agencyId": str(agency.id),
        "agencyName": "Hipotecas del Valle",
    }


async def test_email_ignores_case_and_spaces(anonymous_api):
    assert (await post_login(anonymous_api, email=" Ana@Example.com ")).status_code == 200


async def test_wrong_password_is_refused(anonymous_api):
    [response] = await fail_logins(anonymous_api, 1)

    assert response.status_code == 401
    assert response.json()["message"] == "Correo o contraseña incorrectos"


async def test_unknown_email_gets_the_replies_of_a_wrong_password(anonymous_api):
    known_responses = await fail_logins(anonymous_api, 6)
    unknown_responses = await fail_logins(anonymous_api, 6, email=UNKNOWN_EMAIL)

    assert [(r.status_code, r.json()) for r in unknown_responses] == [
        (r.status_code, r.json()) for r in known_responses
    ]


@pytest.mark.parametrize(
    ("has_membership", "expected_message"),
    [(True, "Cuenta desactivada por tu agencia"), (False, "Tu cuenta te la da tu agencia")],
)
async def test_user_without_access_is_told_why(
    anonymous_api, session, user, has_membership, expected_message
):
    user.active = False
    user.account_id = user.account_id if has_membership else None
    await session.commit()

    response = await post_login(anonymous_api)

    assert (response.status_code, response.json()["message"]) == (403, expected_message)


async def test_deactivation_is_hidden_from_a_wrong_password(anonymous_api, session, user):
    user.active = False
    await session.commit()

    [response] = await fail_logins(anonymous_api, 1)

    assert response.json()["code"] == "invalid_credentials"


async def test_five_failures_lock_out_the_right_password(anonymous_api):
    failures = await fail_logins(anonymous_api, 5)

    response = await post_login(anonymous_api)

    assert list_status_codes([*failures, response]) == [401] * 5 + [429]


async def test_lockout_says_when_to_retry(anonymous_api, time_machine):
    time_machine.move_to(get_now(), tick=False)
    await fail_logins(anonymous_api, 5)
    time_machine.shift(timedelta(minutes=3))

    response = await post_login(anonymous_api)

    assert response.headers["Retry-After"] == "720"
    assert response.json()["message"].endswith("Intenta de nuevo en 12 minutos.")


async def test_attempts_during_the_lockout_do_not_extend_it(anonymous_api, time_machine):
    time_machine.move_to(get_now(), tick=False)
    await fail_logins(anonymous_api, 5)
    time_machine.shift(timedelta(minutes=14))
    await fail_logins(anonymous_api, 1)
    time_machine.shift(timedelta(minutes=1))

    assert (await post_login(anonymous_api)).status_code == 200


async def test_slow_failures_also_lock_out(anonymous_api, time_machine):
    time_machine.move_to(get_now())
    for _ in range(5):
        time_machine.shift(timedelta(minutes=20))
        await fail_logins(anonymous_api, 1)

    assert (await post_login(anonymous_api)).status_code == 429


async def test_success_resets_the_failure_count(anonymous_api):
    await fail_logins(anonymous_api, 4)
    await post_login(anonymous_api)
    await fail_logins(anonymous_api, 4)

    assert (await post_login(anonymous_api)).status_code == 200


@pytest.mark.commits
async def test_parallel_wrong_passwords_get_five_answers(anonymous_api):
    responses = await asyncio.gather(
        *(post_login(anonymous_api, password="equivocada") for _ in range(12))
    )

    assert list_status_codes(responses) == [401] * 5 + [429] * 7


@pytest.mark.commits
async def test_parallel_right_passwords_all_succeed(anonymous_api):
    responses = await asyncio.gather(*(post_login(anonymous_api) for _ in range(8)))

    assert list_status_codes(responses) == [200] * 8


@pytest.mark.parametrize(("elapsed_days", "expected_status"), [(29, 200), (30, 401)])
async def test_session_lasts_thirty_days(
    anonymous_api, time_machine, elapsed_days, expected_status
):
    headers = await get_authorization(anonymous_api)
    time_machine.move_to(get_now() + timedelta(days=elapsed_days))

    assert (await anonymous_api.get("/me", headers=headers)).status_code == expected_status


async def test_sign_out_ends_only_its_own_session(anonymous_api):
    phone_headers = await get_authorization(anonymous_api)
    tablet_headers = await get_authorization(anonymous_api)

    await anonymous_api.post("/auth/logout", headers=phone_headers)

    assert (await anonymous_api.get("/me", headers=phone_headers)).status_code == 401
    assert (await anonymous_api.get("/me", headers=tablet_headers)).status_code == 200
