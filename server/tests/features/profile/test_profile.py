import pytest

from tests.support.accounts import NEW_PASSWORD, PASSWORD, create_user_with_password, post_login


@pytest.fixture
async def user(session, agency):
    return await create_user_with_password(session, agency=agency, phone="5555500100")


@pytest.fixture
async def api(sign_in, user):
    return await sign_in(user)


def change_password(api, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return api.post("/me/password", json=body)


async def test_update_keeps_the_omitted_fields(api):
    profile = (await api.get("/me")).json()

    await api.patch("/me", json={"uploadMailEnabled": False})

    assert (await api.get("/me")).json() == profile | {"uploadMailEnabled": False}


@pytest.mark.parametrize(("phone", "expected"), [("+52 55 5550 0142", "5555500142"), ("", None)])
async def test_phone_is_normalized(api, phone, expected):
    assert (await api.patch("/me", json={"phone": phone})).json()["phone"] == expected


async def test_blank_name_is_refused(api):
    response = await api.patch("/me", json={"name": "  "})

    assert response.json()["fieldErrors"] == {"name": "Este dato es obligatorio."}


async def test_update_cannot_change_the_role(api):
    assert (await api.patch("/me", json={"role": "admin"})).json()["role"] == "broker"


async def test_changed_password_signs_in(api):
    await change_password(api)

    assert (await post_login(api, password=NEW_PASSWORD)).status_code == 200


async def test_password_change_ends_only_the_other_sessions(api, sign_in, user):
    other_api = await sign_in(user)

    await change_password(api)

    assert (await api.get("/me")).status_code == 200
    assert (await other_api.get("/me")).status_code == 401


async def test_wrong_current_password_is_a_field_error(api):
    response = await change_password(api, "equivocada")

    assert response.status_code == 422
    assert list(response.json()["fieldErrors"]) == ["currentPassword"]


async def test_wrong_current_passwords_lock_out(api):
    for _ in range(5):
        await change_password(api, "equivocada")

    assert (await change_password(api)).status_code == 429
