"""Turns the sample cases into clients, credits and their history."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from itertools import pairwise
from random import Random

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dev.server.seed.cases import SampleCase, list_featured_cases, list_random_cases
from dev.server.seed.staff import SampleStaff
from zaguan.core.clock import get_local_date, get_now
from zaguan.core.formatting import format_cents
from zaguan.core.text import fold_text
from zaguan.features.commissions.service import copy_default_shares, freeze_commission
from zaguan.features.documents.checklist import create_checklist
from zaguan.models.agencies import Bank
from zaguan.models.clients import Client, build_search_text
from zaguan.models.credits import PIPELINE_STAGES, Credit, Stage
from zaguan.models.documents import DocumentRequirement
from zaguan.models.history import CreditEvent, EventKind, StageEvent

RANDOM_SEED = 7
DAYS_UNTIL_COLLECTED = 45
PROPERTY_VALUE_STEP_PESOS = 100_000


@dataclass(frozen=True)
class SampleData:
    staff: SampleStaff
    # Every sample client has one credit. The key is the client's full name.
    credits_by_client_name: dict[str, Credit]


async def seed_pipeline(session: AsyncSession, staff: SampleStaff) -> SampleData:
    cases = [*list_featured_cases(staff.broker), *list_random_cases(staff, Random(RANDOM_SEED))]
    # Identifiers are time-ordered, so the oldest case goes in first.
    cases.sort(key=lambda case: case.age_days, reverse=True)

    credits_by_client_name = {}
    for index, case in enumerate(cases):
        client = await add_client(session, case, phone=f"555550{110 + index:04}")
        credits_by_client_name[case.full_name] = await add_credit(session, case, client)
    return SampleData(staff, credits_by_client_name)


def get_past_time(days_ago: int) -> datetime:
    return get_now() - timedelta(days=days_ago)


async def add_client(session: AsyncSession, case: SampleCase, *, phone: str) -> Client:
    given_name, surname, _ = fold_text(case.full_name).split()
    client = Client(
        agency_id=case.owner.agency_id,
        owner_user_id=case.owner.id,
        full_name=case.full_name,
        phone=phone,
        email=f"{given_name}.{surname}@example.com",
        search_text=build_search_text(full_name=case.full_name, phone=phone, curp=None),
        created_at=get_past_time(case.age_days),
    )
    session.add(client)
    await session.flush()
    return client


async def add_credit(session: AsyncSession, case: SampleCase, client: Client) -> Credit:
    banks = await session.scalars(
        select(Bank).where(Bank.agency_id == client.agency_id, Bank.name == case.bank_name)
    )
    property_value_steps = round(case.requested_pesos * 1.16 / PROPERTY_VALUE_STEP_PESOS)
    credit = Credit(
        agency_id=client.agency_id,
        client_id=client.id,
        bank_id=banks.one().id,
        broker_user_id=client.owner_user_id,
        product=case.product,
        requested_cents=case.requested_pesos * 100,
        property_value_cents=property_value_steps * PROPERTY_VALUE_STEP_PESOS * 100,
        term_years=20,
        stage=case.stage,
        stage_changed_at=get_past_time(case.days_in_stage),
        created_at=client.created_at,
    )
    if case.stage is Stage.FIRMADO:
        credit.signed_at = get_local_date(credit.stage_changed_at)
        credit.signed_cents = credit.requested_cents
    session.add(credit)
    await session.flush()

    await create_checklist(session, credit=credit)
    await session.execute(
        update(DocumentRequirement)
        .where(DocumentRequirement.credit_id == credit.id)
        .values(requested_at=credit.created_at, updated_at=credit.created_at)
    )
    await copy_default_shares(session, credit=credit)
    if credit.signed_at:
        await freeze_commission(session, credit=credit)
        if case.days_in_stage > DAYS_UNTIL_COLLECTED:
            credit.commission_collected_at = credit.signed_at + timedelta(days=DAYS_UNTIL_COLLECTED)
    add_history(session, case, credit)
    return credit


def add_history(session: AsyncSession, case: SampleCase, credit: Credit) -> None:
    """Record the creation, and the moves to the current stage at even intervals."""
    amount = format_cents(credit.requested_cents)
    session.add(
        CreditEvent(
            credit_id=credit.id,
            kind=EventKind.CREATED,
            summary=f"Solicitud creada con {case.bank_name} por {amount}",
            by_user_id=credit.broker_user_id,
            at=credit.created_at,
        )
    )
    if credit.stage in PIPELINE_STAGES:
        stages = PIPELINE_STAGES[: PIPELINE_STAGES.index(credit.stage) + 1]
    else:
        stages = (*PIPELINE_STAGES[:3], credit.stage)

    duration = credit.stage_changed_at - credit.created_at
    session.add_all(
        StageEvent(
            credit_id=credit.id,
            from_stage=from_stage,
            to_stage=to_stage,
            by_user_id=credit.broker_user_id,
            at=credit.created_at + duration * move_number / (len(stages) - 1),
        )
        for move_number, (from_stage, to_stage) in enumerate(pairwise(stages), start=1)
    )
