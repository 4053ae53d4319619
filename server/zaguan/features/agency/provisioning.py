from dataclasses import asdict
from decimal import Decimal

from sqlalchemy.ext.asyncio import AsyncSession

from zaguan.features.agency.starter_data import BANK_NAMES, ITEMS_BY_PRODUCT
from zaguan.models.agencies import Agency, Bank
from zaguan.models.commissions import DefaultCommissionShare
from zaguan.models.documents import DocumentTemplateItem


async def create_agency(session: AsyncSession, *, name: str, seat_limit: int) -> Agency:
    """Create an agency with the starter banks and checklists, and a split of 100% to the broker."""
    agency = Agency(name=name, seat_limit=seat_limit)
    session.add(agency)
    await session.flush()

    session.add_all(Bank(agency_id=agency.id, name=bank_name) for bank_name in BANK_NAMES)
    session.add_all(
        DocumentTemplateItem(agency_id=agency.id, product=product, position=index, **asdict(item))
        for product, items in ITEMS_BY_PRODUCT.items()
        for index, item in enumerate(items)
    )
    session.add(
        DefaultCommissionShare(
            agency_id=agency.id,
            position=0,
            party_label="Asesor",
            is_credit_broker=True,
            pct=Decimal(100),
        )
    )
    await session.flush()
    return agency
