import pytest

from zaguan.core.clock import get_today


def set_goal(api, user, month, goal_cents):
    return api.put(f"/goals/{user.id}/{month}", json={"goalCents": goal_cents})


async def get_goals_by_name(api, month):
    items = (await api.get(f"/goals/{month}")).json()["items"]
    return {item["userName"]: item["goalCents"] for item in items}


async def test_setting_a_goal_again_replaces_it(admin_api, broker):
    await set_goal(admin_api, broker, "2027-01", 5_000_000_00)
    await set_goal(admin_api, broker, "2027-01", 30_000_000_00)

    assert await get_goals_by_name(admin_api, "2027-01") == {
        "Laura Méndez": None,
        "Mariana Solís": 30_000_000_00,
    }


async def test_deleting_a_goal_leaves_other_months(admin_api, admin):
    await set_goal(admin_api, admin, "2027-01", 100)
    await set_goal(admin_api, admin, "2027-02", 200)

    await admin_api.delete(f"/goals/{admin.id}/2027-02")

    [item] = (await admin_api.get("/goals/2027-02")).json()["items"]
    assert (item["previousGoalCents"], item["goalCents"]) == (100, None)


async def test_goal_of_zero_is_refused(admin_api, broker):
    assert (await set_goal(admin_api, broker, "2027-01", 0)).status_code == 422


@pytest.mark.parametrize("month", ["2027-13", "2027-1", "0000-01"])
async def test_impossible_month_is_not_found(admin_api, month):
    assert (await admin_api.get(f"/goals/{month}")).status_code == 404


async def test_copy_fills_only_the_missing_goals(admin_api, admin, broker):
    await set_goal(admin_api, admin, "2026-12", 100)
    await set_goal(admin_api, broker, "2026-12", 200)
    await set_goal(admin_api, broker, "2027-01", 300)

    await admin_api.post("/goals/2027-01/copy-previous")

    assert await get_goals_by_name(admin_api, "2027-01") == {
        "Laura Méndez": 100,
        "Mariana Solís": 300,
    }


async def test_copy_skips_deactivated_users(admin_api, admin, broker):
    await set_goal(admin_api, admin, "2026-12", 100)
    await set_goal(admin_api, broker, "2026-12", 200)
    await admin_api.post(f"/users/{broker.id}/deactivate")

    await admin_api.post("/goals/2027-01/copy-previous")

    assert await get_goals_by_name(admin_api, "2027-01") == {"Laura Méndez": 100}


async def test_listed_goals_add_up_to_the_agency_goal_on_today(admin_api, admin, broker):
    month = f"{get_today():%Y-%m}"
    await set_goal(admin_api, admin, month, 100)
    await set_goal(admin_api, broker, month, 200)

    await admin_api.post(f"/users/{broker.id}/deactivate")

    today = (await admin_api.get("/today", params={"scope": "agency"})).json()
    assert sum((await get_goals_by_name(admin_api, month)).values()) == 100
    assert today["goal"]["goalCents"] == 100


async def test_copy_of_an_empty_month_says_so(admin_api):
    response = await admin_api.post("/goals/2027-01/copy-previous")

    assert response.json()["message"] == "El mes anterior no tiene metas que copiar."
