"""Builds splits and signed credits whose commission is frozen by the product's own code."""

from decimal import Decimal

from sqlalchemy import delete, select

from tests import factories
from zaguan.features.commissions import service
from zaguan.features.commissions.schemas import SplitRequest
from zaguan.models.commissions import CommissionShare
from zaguan.models.credits import Stage
from zaguan.models.history import CreditEvent


def build_broker_share(pct):
    return {"partyLabel": "Asesor", "pct": pct, "isCreditBroker": True}


def build_user_share(user, pct):
    return {"partyLabel": user.name, "pct": pct, "userId": str(user.id)}


def build_label_share(party_label, pct):
    return {"partyLabel": party_label, "pct": pct}


SPLIT_60_40 = [build_broker_share(60), build_label_share("Agencia", 40)]


async def set_bank_rate(session, *, agency_id, rate_pct):
    bank = await factories.get_bank(session, agency_id=agency_id)
    bank.commission_rate_pct = Decimal(rate_pct)
    await session.commit()


async def create_signed_credit(
    session, *, client, signed_cents=2_000_000_00, rate_pct="1", shares=SPLIT_60_40, **columns
):
    credit = await factories.create_credit(
        session,
        client=client,
        stage=Stage.FIRMADO,
        signed_cents=signed_cents,
        commission_rate_pct=None if rate_pct is None else Decimal(rate_pct),
        **columns,
    )
    await session.execute(delete(CommissionShare).where(CommissionShare.credit_id == credit.id))
    session.add_all(service.build_credit_shares(credit, SplitRequest(shares=shares).shares))
    await service.recalculate_commission(session, credit=credit)
    await session.commit()
    return credit


async def list_event_summaries(session, *, credit):
    summaries = await session.scalars(
        select(CreditEvent.summary)
        .where(CreditEvent.credit_id == credit.id)
        .order_by(CreditEvent.id)
    )
    return summaries.all()
