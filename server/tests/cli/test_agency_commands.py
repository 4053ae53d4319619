from uuid import uuid4

import pytest

from tests import factories
from tests.support.accounts import (
    EMAIL,
    PASSWORD,
    create_user_with_password,
    post_login,
    read_mailed_code,
)
from tests.support.smtp_server import HOST, find_free_port

pytestmark = pytest.mark.commits


def build_create_user_command(agency_id, options="--password-stdin"):
    return f"create-user --agency-id {agency_id} --name Ana --email {EMAIL} --role admin {options}"


async def test_first_admin_needs_only_the_database_url(run_command, settings, anonymous_api):
    environment = {"DATABASE_URL": settings.database_url}
    await run_command("migrate", environment=environment)
    agency = await run_command("create-agency --name Sur --seat-limit 2", environment=environment)

    result = await run_command(
        build_create_user_command(agency.stdout), stdin=f"{PASSWORD}\n", environment=environment
    )

    user = (await post_login(anonymous_api)).json()["user"]
    assert (user["id"], user["agencyName"]) == (result.stdout.strip(), "Sur")


async def test_user_without_password_is_invited(run_command, session, agency, anonymous_api):
    await run_command(build_create_user_command(agency.id, options=""))

    body = {"email": EMAIL, "code": await read_mailed_code(session), "password": PASSWORD}
    assert (await anonymous_api.post("/auth/invitation/accept", json=body)).status_code == 204


async def test_created_user_takes_the_seat_of_their_invitation(run_command, agency):
    await run_command(build_create_user_command(agency.id, options=""))
    await run_command(build_create_user_command(agency.id), stdin=PASSWORD)

    assert "\t1/3\t" in (await run_command("list-agencies")).stdout


async def test_short_password_is_refused(run_command, agency):
    result = await run_command(build_create_user_command(agency.id), stdin="corta\n")

    assert (result.exit_code, "at least 10" in result.stderr) == (2, True)


@pytest.mark.usefixtures("admin", "broker", "other_broker")
async def test_user_past_the_seat_limit_is_refused(run_command, agency):
    result = await run_command(build_create_user_command(agency.id), stdin=PASSWORD)

    assert (result.exit_code, "above seat_limit=3" in result.output) == (1, True)


async def test_unknown_agency_is_refused(run_command):
    result = await run_command(f"set-seat-limit --agency-id {uuid4()} --seat-limit 2")

    assert (result.exit_code, "Agency" in result.output) == (1, True)


@pytest.mark.usefixtures("admin", "broker")
@pytest.mark.parametrize(("seat_limit", "expected_usage"), [(2, "2/2"), (1, "2/3"), (4, "2/3")])
async def test_seat_limit_stays_between_the_used_seats_and_three(
    run_command, agency, seat_limit, expected_usage
):
    await run_command(f"set-seat-limit --agency-id {agency.id} --seat-limit {seat_limit}")

    result = await run_command("list-agencies")

    assert result.stdout == f"{agency.id}\t{expected_usage}\tHipotecas del Valle\n"


async def test_missing_setting_is_named(run_command):
    result = await run_command("list-agencies", environment={"DATABASE_URL": None})

    assert (result.exit_code, "DATABASE_URL: Field required" in result.output) == (1, True)


async def test_unreachable_database_is_named(run_command):
    environment = {"DATABASE_URL": f"postgresql://postgres@{HOST}:{find_free_port()}/zaguan"}

    result = await run_command("migrate", environment=environment)

    assert (result.exit_code, "the database at DATABASE_URL" in result.output) == (1, True)


@pytest.mark.usefixtures("admin")
async def test_removed_membership_has_no_agency(run_command, session, agency, anonymous_api):
    await create_user_with_password(session, agency=agency)

    await run_command(f"remove-membership --email {EMAIL}")

    assert (await post_login(anonymous_api)).json()["code"] == "no_agency"


async def test_removed_membership_frees_the_address(run_command, session, agency, anonymous_api):
    await create_user_with_password(session, agency=agency)
    other_agency = await factories.create_agency(session, name="Crédito Norte")

    await run_command(f"remove-membership --email {EMAIL}")
    await run_command(build_create_user_command(other_agency.id), stdin=PASSWORD)

    assert (await post_login(anonymous_api)).json()["user"]["agencyName"] == "Crédito Norte"


async def test_removal_hands_clients_to_the_successor(run_command, session, admin, broker, client):
    await run_command(f"remove-membership --email {broker.email} --successor-email {admin.email}")

    await session.refresh(client)
    assert client.owner_user_id == admin.id


async def test_next_user_takes_the_only_users_clients(run_command, session, agency, broker, client):
    await run_command(f"remove-membership --email {broker.email}")

    result = await run_command(build_create_user_command(agency.id), stdin=PASSWORD)

    await session.refresh(client)
    assert str(client.owner_user_id) == result.stdout.strip()


async def test_unknown_successor_is_named(run_command, broker):
    result = await run_command(
        f"remove-membership --email {broker.email} --successor-email {EMAIL}"
    )

    assert (result.exit_code, "successor_email belongs to no agency" in result.output) == (1, True)
