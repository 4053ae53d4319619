from dataclasses import asdict
from decimal import Decimal
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from zaguan.access.current_user import CurrentUser
from zaguan.core.updates import apply_changes
from zaguan.features.agency import starting_data
from zaguan.features.agency.schemas import UpdateAgencyRequest
from zaguan.models.agencies import Agency, Bank
from zaguan.models.commissions import DefaultCommissionShare
from zaguan.models.credits import Product
from zaguan.models.documents import DocumentGroup, DocumentTemplateItem


async def create_agency(session: AsyncSession, *, name: str, seat_limit: int) -> Agency:
    """Create an agency with the starting banks, checklists and commission split."""
    agency = Agency(name=name, seat_limit=seat_limit)
    session.add(agency)
    await session.flush()

    session.add_all(Bank(agency_id=agency.id, name=bank) for bank in starting_data.BANK_NAMES)
    for product in Product:
        session.add_all(_build_template_items(agency.id, product))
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


async def get_agency(session: AsyncSession, *, user: CurrentUser) -> Agency:
    return await session.get_one(Agency, user.agency_id)


async def update_agency(
    session: AsyncSession, *, user: CurrentUser, changes: UpdateAgencyRequest
) -> Agency:
    agency = await get_agency(session, user=user)
    apply_changes(agency, changes)
    return agency


def _build_template_items(agency_id: UUID, product: Product) -> list[DocumentTemplateItem]:
    client_documents = (
        *starting_data.CLIENT_DOCUMENTS,
        *starting_data.EXTRA_CLIENT_DOCUMENTS.get(product, ()),
    )
    property_documents = starting_data.PROPERTY_DOCUMENTS[product]
    grouped_documents = [
        *((DocumentGroup.CLIENT, document) for document in client_documents),
        *((DocumentGroup.PROPERTY, document) for document in property_documents),
    ]
    return [
        DocumentTemplateItem(
            agency_id=agency_id, product=product, position=position, group=group, **asdict(document)
        )
        for position, (group, document) in enumerate(grouped_documents)
    ]
