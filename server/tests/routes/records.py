"""Creates one row of every kind, and returns the values of the route table's placeholders."""

import secrets
from datetime import timedelta
from decimal import Decimal
from uuid import uuid4

from tests import factories
from tests.routes.table import PDF
from tests.support.accounts import EMAIL
from tests.support.meetings import create_meeting
from tests.support.stored_files import create_stored_file
from zaguan.core.clock import get_now, get_today
from zaguan.features.portal_links.service import hash_token
from zaguan.models.calls import CallParticipant
from zaguan.models.credits import Stage
from zaguan.models.documents import FileStatus, RequirementStatus
from zaguan.models.history import StageEvent
from zaguan.models.offers import BankOffer, OfferStatus
from zaguan.models.one_time_codes import Invitation
from zaguan.models.users import Role

# Placeholders of rows that every user of the agency may see.
AGENCY_PLACEHOLDERS = {"admin_id", "broker_id", "bank_id", "invitation_id"}
# Placeholders of rows that only the client's owner and the admins may see.
CLIENT_PLACEHOLDERS = {
    "client_id",
    "unused_client_id",
    "credit_id",
    "signed_credit_id",
    "task_id",
    "meeting_id",
    "requirement_id",
    "empty_requirement_id",
    "approved_requirement_id",
    "file_id",
    "storage_key",
}


def build_missing_identifier(placeholder):
    return uuid4().hex if placeholder == "storage_key" else str(uuid4())


async def create_records(session, file_storage, *, admin, owner, client_name):
    client = await factories.create_client(
        session, owner=owner, full_name=client_name, privacy_accepted_at=get_now()
    )
    unused_client = await factories.create_client(session, owner=owner, full_name=client_name)
    credit = await factories.create_credit(session, client=client, stage=Stage.FORMALIZACION)
    task = await factories.create_task(session, credit=credit, due_at=get_now())
    portal_token = secrets.token_urlsafe(32)
    await factories.create_portal_link(session, credit=credit, token_hash=hash_token(portal_token))
    offer = BankOffer(
        credit_id=credit.id,
        bank_id=credit.bank_id,
        status=OfferStatus.AUTHORIZED,
        authorized_cents=100,
    )
    await factories.save_row(session, offer)
    meeting = await create_meeting(
        session, client=client, starts_at=get_now() + timedelta(minutes=5)
    )
    participant = CallParticipant(meeting_id=meeting.id, id=uuid4(), last_seen_at=get_now())

    values = {
        "admin_id": admin.id,
        "broker_id": owner.id,
        "bank_id": credit.bank_id,
        "client_id": client.id,
        "unused_client_id": unused_client.id,
        "credit_id": credit.id,
        "signed_credit_id": (await _create_signed_credit(session, client)).id,
        "task_id": task.id,
        "meeting_id": meeting.id,
        "meeting_token": meeting.external_event_id,
        "participant_id": (await factories.save_row(session, participant)).id,
        "portal_token": portal_token,
        "today": get_today(),
        "tomorrow": (get_now() + timedelta(days=1)).isoformat(),
        "month": f"{get_today():%Y-%m}",
        "product": credit.product,
        "page_number": 1,
        **await _create_documents(session, file_storage, credit),
    }
    return {placeholder: str(value) for placeholder, value in values.items()}


async def create_invitation(session, *, agency_id):
    invitation = Invitation(
        agency_id=agency_id,
        name="Ana Ruiz",
        email=EMAIL,
        role=Role.BROKER,
        code_hash="",
        failed_attempt_count=0,
        expires_at=get_now(),
    )
    return {"invitation_id": str((await factories.save_row(session, invitation)).id)}


async def _create_signed_credit(session, client):
    credit = await factories.create_credit(
        session,
        client=client,
        stage=Stage.FIRMADO,
        commission_rate_pct=Decimal(1),
        commission_gross_cents=25_000_00,
    )
    signing = StageEvent(
        credit_id=credit.id,
        from_stage=Stage.FORMALIZACION,
        to_stage=Stage.FIRMADO,
        by_user_id=client.owner_user_id,
    )
    await factories.save_row(session, signing)
    return credit


async def _create_documents(session, file_storage, credit):
    empty, uploaded, approved = [
        await factories.create_requirement(session, credit=credit, label=status, status=status)
        for status in (
            RequirementStatus.MISSING,
            RequirementStatus.UPLOADED,
            RequirementStatus.APPROVED,
        )
    ]
    file = await create_stored_file(session, file_storage, requirement=uploaded, content=PDF)
    await create_stored_file(
        session, file_storage, requirement=approved, content=PDF, status=FileStatus.APPROVED
    )
    return {
        "empty_requirement_id": empty.id,
        "requirement_id": uploaded.id,
        "approved_requirement_id": approved.id,
        "file_id": file.id,
        "storage_key": file.storage_key,
    }
