"""The two sample agencies, with their users, bank rates and goals."""

import json
from dataclasses import dataclass
from datetime import timedelta
from decimal import Decimal
from pathlib import Path

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from zaguan.core.clock import get_today
from zaguan.features.agency.provisioning import create_agency
from zaguan.features.auth.passwords import hash_password
from zaguan.models.agencies import Agency, Bank
from zaguan.models.commissions import DefaultCommissionShare
from zaguan.models.users import Account, MonthlyGoal, Role, User

TEST_LOGINS: dict[str, str] = json.loads(
    (Path(__file__).parents[2] / "testLogins.json").read_text()
)

RATE_PCT_BY_BANK = {
    "Afirme": "1.25",
    "Banamex": "1",
    "Banorte": "1.2",
    "Banregio": "1.1",
    "BBVA": "0.9",
    "BX+": "1.3",
    "HSBC": "1.15",
    "Santander": "1",
    "Scotiabank": "1.1",
}


@dataclass(frozen=True)
class SampleStaff:
    agency: Agency
    admin: User
    broker: User
    other_broker: User
    other_agency_admin: User
    banks_by_name: dict[str, Bank]


async def add_user(
    session: AsyncSession, *, agency: Agency, name: str, email: str, phone: str, role: Role
) -> User:
    account = Account(email=email, password_hash=await hash_password(TEST_LOGINS["password"]))
    session.add(account)
    await session.flush()
    user = User(
        agency_id=agency.id, account_id=account.id, name=name, email=email, phone=phone, role=role
    )
    session.add(user)
    await session.flush()
    return user


def add_goals(session: AsyncSession, *, user: User, goal_cents: int) -> None:
    """Give `user` the same goal for this month and the eleven before it."""
    day = get_today()
    for _ in range(12):
        session.add(MonthlyGoal(user_id=user.id, month=f"{day:%Y-%m}", goal_cents=goal_cents))
        day = day.replace(day=1) - timedelta(days=1)


async def set_default_split(session: AsyncSession, agency: Agency) -> None:
    """Replace the starter split with 60% for the broker and 40% for the agency."""
    await session.execute(
        update(DefaultCommissionShare)
        .where(DefaultCommissionShare.agency_id == agency.id)
        .values(pct=60)
    )
    session.add(
        DefaultCommissionShare(agency_id=agency.id, position=1, party_label="Agencia", pct=40)
    )


async def seed_staff(session: AsyncSession) -> SampleStaff:
    agency = await create_agency(session, name="Hipotecas del Valle", seat_limit=3)
    agency.address = "Av. Coyoacán 1435, Del Valle, 03100, Ciudad de México"
    agency.privacy_contact = "privacidad@example.com"
    other_agency = await create_agency(session, name="Crédito Norte", seat_limit=2)

    admin, broker, other_broker, other_agency_admin = [
        await add_user(
            session, agency=employer, name=name, email=TEST_LOGINS[login], phone=phone, role=role
        )
        for employer, name, login, phone, role in (
            (agency, "Laura Méndez", "admin", "5555500101", Role.ADMIN),
            (agency, "Mariana Solís", "broker", "5555500102", Role.BROKER),
            (agency, "Diego Herrera", "otherBroker", "5555500103", Role.BROKER),
            (other_agency, "Óscar Leal", "otherAgencyAdmin", "8155500104", Role.ADMIN),
        )
    ]
    add_goals(session, user=broker, goal_cents=5_000_000_00)
    add_goals(session, user=other_broker, goal_cents=4_000_000_00)

    banks = await session.scalars(select(Bank).where(Bank.agency_id == agency.id))
    banks_by_name = {bank.name: bank for bank in banks}
    for name, rate_pct in RATE_PCT_BY_BANK.items():
        banks_by_name[name].commission_rate_pct = Decimal(rate_pct)
    await set_default_split(session, agency)
    return SampleStaff(agency, admin, broker, other_broker, other_agency_admin, banks_by_name)
