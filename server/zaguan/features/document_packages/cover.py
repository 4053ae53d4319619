"""The text of a document package's cover and index."""

from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from zaguan.adapters.document_renderer.messages import PackageCover
from zaguan.core.clock import get_today
from zaguan.core.formatting import format_cents, format_long_date
from zaguan.features.documents.rules import format_label
from zaguan.features.documents.schemas import DocumentRequirementResponse
from zaguan.models.agencies import Agency, Bank
from zaguan.models.clients import Client
from zaguan.models.credits import PRODUCT_LABELS, Credit
from zaguan.models.documents import DocumentGroup, FileStatus, RequirementStatus
from zaguan.models.users import User

GROUP_TITLES = {
    DocumentGroup.CLIENT: "Solicitante",
    DocumentGroup.CO_BORROWER: "Coacreditado",
    DocumentGroup.PROPERTY: "Inmueble",
}


async def build_cover(
    session: AsyncSession, *, credit: Credit, requirements: Sequence[DocumentRequirementResponse]
) -> PackageCover:
    statement = (
        select(Client.full_name, Agency.name, Bank.name, User.name, User.email)
        .join_from(Credit, Client)
        .join(Agency, Agency.id == Credit.agency_id)
        .join(Bank, Bank.id == Credit.bank_id)
        .join(User, User.id == Credit.broker_user_id)
        .where(Credit.id == credit.id)
    )
    result = await session.execute(statement)
    client_name, agency_name, bank_name, broker_name, broker_email = result.one()
    property_value_cents = credit.property_value_cents
    details = {
        "Coacreditado": credit.co_borrower_name,
        "Banco": bank_name,
        "Producto": PRODUCT_LABELS[credit.product],
        "Monto solicitado": format_cents(credit.requested_cents),
        "Valor del inmueble": format_cents(property_value_cents) if property_value_cents else None,
        "Plazo": f"{credit.term_years} años" if credit.term_years else None,
        "Asesor": f"{broker_name} · {broker_email}",
        "Fecha": format_long_date(get_today()),
    }
    return PackageCover(
        title="Expediente de crédito hipotecario",
        client_name=client_name,
        agency_name=agency_name,
        details=tuple((name, value) for name, value in details.items() if value),
        omitted_items=tuple(
            (format_label(requirement.label, requirement.group), _describe_omission(requirement))
            for requirement in requirements
            if requirement.status is not RequirementStatus.APPROVED
        ),
    )


def _describe_omission(requirement: DocumentRequirementResponse) -> str:
    """Word the gap for the bank, which is not told of rejections."""
    if any(file.status is FileStatus.APPROVED for file in requirement.files):
        return "Incompleto"
    return "En revisión" if requirement.status is RequirementStatus.UPLOADED else "Pendiente"
