from tests import factories
from tests.support.pages import fetch_all_pages
from zaguan.core.clock import get_now
from zaguan.models.credits import Stage
from zaguan.models.history import CreditEvent, EventKind, StageEvent


async def list_events(api, credit):
    return (await api.get(f"/credits/{credit.id}/history")).json()["items"]


async def test_timeline_merges_moves_and_notes_newest_first(broker_api, admin_api, credit):
    await broker_api.post(f"/credits/{credit.id}/notes", json={"note": "Llamó"})
    await admin_api.post(
        f"/credits/{credit.id}/stage", json={"fromStage": "prospecto", "toStage": "integracion"}
    )

    events = await list_events(broker_api, credit)

    assert [(event["summary"], event["note"], event["byUserName"]) for event in events] == [
        ("Pasó de Prospecto a Integración", None, "Laura Méndez"),
        ("Nota", "Llamó", "Mariana Solís"),
    ]


async def test_signed_credit_takes_a_note(session, broker_api, client):
    credit = await factories.create_credit(session, client=client, stage=Stage.FIRMADO)

    response = await broker_api.post(f"/credits/{credit.id}/notes", json={"note": "Entregó llaves"})

    assert response.status_code == 204


async def test_retried_note_is_saved_once(broker_api, credit):
    for _ in range(2):
        await broker_api.post(
            f"/credits/{credit.id}/notes", json={"note": "Llamó"}, headers={"Idempotency-Key": "1"}
        )

    assert len(await list_events(broker_api, credit)) == 1


async def test_events_of_one_instant_are_paged_without_gaps(session, broker_api, broker, credit):
    common = {"credit_id": credit.id, "by_user_id": broker.id, "at": get_now()}
    for _ in range(55):
        session.add(CreditEvent(kind=EventKind.NOTE, summary="Nota", **common))
        session.add(StageEvent(from_stage=Stage.PROSPECTO, to_stage=Stage.RECHAZADO, **common))
    await session.commit()

    pages = await fetch_all_pages(broker_api, f"/credits/{credit.id}/history")

    assert [len(page) for page in pages] == [50, 50, 10]
    assert len({event["id"] for page in pages for event in page}) == 110
