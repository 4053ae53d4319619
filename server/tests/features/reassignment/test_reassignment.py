import pytest
from sqlalchemy import select

from tests import factories
from zaguan.core.clock import get_now
from zaguan.models.credits import Stage
from zaguan.models.history import CreditEvent


@pytest.fixture
def reassign(admin_api, client, other_broker):
    def post_reassignment(new_owner=other_broker, **options):
        body = {"newOwnerUserId": str(new_owner.id), **options}
        return admin_api.post(f"/clients/{client.id}/reassign", json=body)

    return post_reassignment


async def test_only_that_client_moves(session, reassign, client, broker, other_broker):
    other_client = await factories.create_client(session, owner=broker)

    await reassign()

    await session.refresh(client)
    await session.refresh(other_client)
    assert (client.owner_user_id, other_client.owner_user_id) == (other_broker.id, broker.id)


@pytest.mark.parametrize("stage", [Stage.INTEGRACION, Stage.RECHAZADO, Stage.CANCELADO])
async def test_unsigned_credit_moves(session, reassign, client, other_broker, stage):
    credit = await factories.create_credit(session, client=client, stage=stage)

    await reassign()

    await session.refresh(credit)
    assert credit.broker_user_id == other_broker.id


async def test_signed_credit_keeps_its_broker(session, reassign, client, broker):
    credit = await factories.create_credit(session, client=client, stage=Stage.FIRMADO)

    await reassign()

    await session.refresh(credit)
    assert credit.broker_user_id == broker.id


async def test_only_the_owners_pending_tasks_move(
    session, reassign, credit, admin, broker, other_broker
):
    tasks = [
        await factories.create_task(session, credit=credit),
        await factories.create_task(session, credit=credit, done_at=get_now()),
        await factories.create_task(session, credit=credit, assignee_user_id=admin.id),
    ]

    await reassign()

    for task in tasks:
        await session.refresh(task)
    assert [task.assignee_user_id for task in tasks] == [other_broker.id, broker.id, admin.id]


@pytest.mark.parametrize(
    ("options", "is_revoked"), [({}, False), ({"revokePortalLinks": True}, True)]
)
async def test_links_are_revoked_only_on_request(session, reassign, credit, options, is_revoked):
    link = await factories.create_portal_link(session, credit=credit)

    await reassign(**options)

    await session.refresh(link)
    assert link.revoked is is_revoked


async def test_history_records_the_move_once(session, reassign, credit):
    await reassign()
    await reassign()

    summaries = await session.scalars(select(CreditEvent.summary).filter_by(credit_id=credit.id))
    assert list(summaries) == ["Cambio de asesor: de Mariana Solís a Diego Herrera"]


async def test_owner_from_another_agency_is_not_found(reassign, other_agency_admin):
    assert (await reassign(other_agency_admin)).status_code == 404
