"""Each factory saves one row with fixed defaults. Keyword arguments override its columns."""

from datetime import timedelta
from decimal import Decimal
from uuid import uuid4

from sqlalchemy import select

from zaguan.access.tokens import encode_session_token
from zaguan.core.clock import get_now, get_today
from zaguan.features.agency import provisioning
from zaguan.models.agencies import Bank
from zaguan.models.clients import Client, build_search_text
from zaguan.models.commissions import CommissionShare
from zaguan.models.credits import Credit, Product, Stage
from zaguan.models.documents import DocumentGroup, DocumentRequirement
from zaguan.models.portal_links import PortalLink
from zaguan.models.tasks import Task
from zaguan.models.users import Account, AuthSession, Role, User


async def save_row(session, row):
    session.add(row)
    await session.commit()
    return row


async def create_agency(session, *, name="Hipotecas del Valle", seat_limit=3):
    agency = await provisioning.create_agency(session, name=name, seat_limit=seat_limit)
    await session.commit()
    return agency


async def create_user(
    session, *, agency, name="Mariana Solís", email=None, password_hash="!", **columns
):
    email = email or f"{uuid4().hex}@example.com"
    account = await save_row(session, Account(email=email, password_hash=password_hash))
    defaults = {"agency_id": agency.id, "account_id": account.id, "role": Role.BROKER}
    return await save_row(session, User(name=name, email=email, **defaults | columns))


async def create_session_token(session, settings, *, user):
    auth_session = AuthSession(user_id=user.id, expires_at=get_now() + timedelta(days=30))
    return encode_session_token(await save_row(session, auth_session), settings)


async def get_bank(session, *, agency_id, name="Banorte"):
    return await session.scalar(select(Bank).where(Bank.agency_id == agency_id, Bank.name == name))


async def create_client(
    session, *, owner, full_name="Ángela Núñez Ríos", phone="5555500142", curp=None, **columns
):
    identity = {"full_name": full_name, "phone": phone, "curp": curp}
    client = Client(
        agency_id=owner.agency_id,
        owner_user_id=owner.id,
        search_text=build_search_text(**identity),
        **identity,
        **columns,
    )
    return await save_row(session, client)


async def create_credit(session, *, client, **columns):
    """Save a Banorte credit with an empty checklist and one share of 100% for its broker."""
    defaults = {
        "agency_id": client.agency_id,
        "client_id": client.id,
        "broker_user_id": client.owner_user_id,
        "bank_id": (await get_bank(session, agency_id=client.agency_id)).id,
        "product": Product.ADQUISICION,
        "requested_cents": 2_600_000_00,
        "property_value_cents": 3_000_000_00,
        "term_years": 20,
    }
    is_signed = columns.get("stage") == Stage.FIRMADO
    if is_signed:
        defaults |= {"signed_at": get_today(), "signed_cents": 2_500_000_00}
    credit = await save_row(session, Credit(**defaults | columns))
    share = CommissionShare(
        credit_id=credit.id,
        position=0,
        party_label="Asesor",
        is_credit_broker=True,
        user_id=credit.broker_user_id if is_signed else None,
        pct=Decimal(100),
        amount_cents=credit.commission_gross_cents,
    )
    await save_row(session, share)
    return credit


async def create_requirement(session, *, credit, **columns):
    defaults = {"label": "INE", "position": 0, "group": DocumentGroup.CLIENT}
    requirement = DocumentRequirement(
        agency_id=credit.agency_id, credit_id=credit.id, **defaults | columns
    )
    return await save_row(session, requirement)


async def create_portal_link(session, *, credit, **columns):
    defaults = {"token_hash": uuid4().hex, "expires_at": get_now() + timedelta(days=30)}
    return await save_row(session, PortalLink(credit_id=credit.id, **defaults | columns))


async def create_task(session, *, credit, **columns):
    defaults = {
        "assignee_user_id": credit.broker_user_id,
        "title": "Pedir fecha de avalúo",
        "due_at": get_now() + timedelta(days=3),
    }
    task = Task(agency_id=credit.agency_id, credit_id=credit.id, **defaults | columns)
    return await save_row(session, task)
