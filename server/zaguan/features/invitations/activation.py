"""Accepting an invitation."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from zaguan.core.settings import Settings
from zaguan.features.auth.codes import match_code
from zaguan.features.invitations.schemas import InvitationPreviewResponse
from zaguan.features.users.memberships import add_member, require_no_membership
from zaguan.models.agencies import Agency
from zaguan.models.one_time_codes import Invitation


async def verify_invitation_code(
    session: AsyncSession, *, email: str, code: str, settings: Settings
) -> InvitationPreviewResponse:
    """Check the code without using it up."""
    invitation = await _match_invitation(session, email, code, settings)
    await require_no_membership(session, email=email)
    agency = await session.get_one(Agency, invitation.agency_id)
    return InvitationPreviewResponse(name=invitation.name, agency_name=agency.name)


async def accept_invitation(
    session: AsyncSession, *, email: str, code: str, password: str, settings: Settings
) -> None:
    invitation = await _match_invitation(session, email, code, settings)
    await add_member(
        session,
        agency_id=invitation.agency_id,
        name=invitation.name,
        email=email,
        role=invitation.role,
        password=password,
        user_id=invitation.id,
    )


async def _match_invitation(
    session: AsyncSession, email: str, code: str, settings: Settings
) -> Invitation:
    # Several agencies may invite one address. Their rows are locked before their invitations,
    # in the order that inviting and resending use.
    await session.execute(
        select(Agency.id)
        .join_from(Agency, Invitation)
        .where(Invitation.email == email)
        .order_by(Agency.id)
        .with_for_update(of=Agency, key_share=True)
    )
    return await match_code(
        session,
        select(Invitation).where(Invitation.email == email),
        code=code,
        settings=settings,
        user_message=(
            "El código no es correcto o ya venció. Revísalo, o pide a tu agencia que reenvíe "
            "la invitación."
        ),
    )
