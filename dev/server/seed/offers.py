from datetime import timedelta
from decimal import Decimal

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.server.seed.pipeline import SampleData
from zaguan.core.clock import get_today
from zaguan.models.agencies import Bank
from zaguan.models.offers import BankOffer, OfferStatus

CLIENT_NAME = "Paulina Ibáñez Cano"
# Annual rate, CAT and days until expiry. The first is the offer of the credit's own bank.
AUTHORIZED_TERMS = (("10.10", "12.40", 12), ("10.45", "12.10", 75), ("10.90", "13.20", 50))


async def seed_offers(session: AsyncSession, data: SampleData) -> None:
    """Give one authorized credit a chosen offer, two more to compare, and two without terms."""
    credit = data.credits_by_client_name[CLIENT_NAME]
    bank_ids = await session.scalars(
        select(Bank.id)
        .where(Bank.agency_id == credit.agency_id)
        .order_by(Bank.id != credit.bank_id, Bank.name.desc())
    )
    for annual_rate_pct, cat_pct, days_until_expiry in AUTHORIZED_TERMS:
        bank_id = next(bank_ids)
        session.add(
            BankOffer(
                credit_id=credit.id,
                bank_id=bank_id,
                status=OfferStatus.AUTHORIZED,
                authorized_cents=credit.requested_cents,
                annual_rate_pct=Decimal(annual_rate_pct),
                cat_pct=Decimal(cat_pct),
                expires_on=get_today() + timedelta(days=days_until_expiry),
                is_chosen=bank_id == credit.bank_id,
            )
        )
    for status in (OfferStatus.SENT, OfferStatus.DECLINED):
        session.add(BankOffer(credit_id=credit.id, bank_id=next(bank_ids), status=status))
