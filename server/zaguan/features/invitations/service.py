"""Sending, resending and cancelling invitations."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from zaguan.access.current_user import CurrentUser
from zaguan.access.lookups import get_one
from zaguan.core.errors import InvalidFieldError
from zaguan.core.formatting import get_first_name
from zaguan.core.settings import Settings
from zaguan.core.throttling import RateLimit, record_attempt
from zaguan.features.agency.seats import enforce_seat_limit, lock_agency, lock_agency_as_admin
from zaguan.features.auth.codes import issue_code
from zaguan.features.invitations.schemas import InviteUserRequest
from zaguan.features.outbox.content import MailContent
from zaguan.features.outbox.service import enqueue_mail
from zaguan.models.agencies import Agency
from zaguan.models.one_time_codes import Invitation
from zaguan.models.users import User

INVITATION_LIFETIME = timedelta(days=7)
# Every new code allows five more guesses and sends one more e-mail.
INVITATION_MAIL_LIMIT = RateLimit(
    name="invitation_mail",
    max_attempts=10,
    window=timedelta(hours=1),
    block_duration=timedelta(hours=1),
    user_message="Puedes enviar hasta 10 invitaciones por hora.",
)


async def invite_user(
    session: AsyncSession,
    *,
    agency_id: UUID,
    request: InviteUserRequest,
    settings: Settings,
    by_user: CurrentUser | None = None,
) -> Invitation:
    """Invite an address, replacing the agency's earlier invitation to it.

    The reply does not reveal whether another agency uses the address. The operator has no
    `by_user`.
    """
    if by_user:
        agency = await lock_agency_as_admin(session, user=by_user)
    else:
        agency = await lock_agency(session, agency_id=agency_id)
    await _require_not_colleague(session, agency_id, request.email)
    invitation = await session.scalar(
        select(Invitation).filter_by(agency_id=agency_id, email=request.email)
    ) or Invitation(agency_id=agency_id, email=request.email)
    invitation.name = request.name
    invitation.role = request.role
    invitation.invited_by_user_id = by_user.id if by_user else None
    await _send_invitation(session, agency, invitation, settings)
    return invitation


async def resend_invitation(
    session: AsyncSession, *, user: CurrentUser, invitation_id: UUID, settings: Settings
) -> Invitation:
    agency = await lock_agency_as_admin(session, user=user)
    invitation = await _get_invitation(session, user, invitation_id)
    invitation.invited_by_user_id = user.id
    await _send_invitation(session, agency, invitation, settings)
    return invitation


async def cancel_invitation(
    session: AsyncSession, *, user: CurrentUser, invitation_id: UUID
) -> None:
    await session.delete(await _get_invitation(session, user, invitation_id))


async def _get_invitation(
    session: AsyncSession, user: CurrentUser, invitation_id: UUID
) -> Invitation:
    statement = select(Invitation).filter_by(agency_id=user.agency_id, id=invitation_id)
    return await get_one(session, statement, for_update=True)


async def _require_not_colleague(session: AsyncSession, agency_id: UUID, email: str) -> None:
    colleague = exists().where(
        User.agency_id == agency_id, User.email == email, User.account_id.is_not(None)
    )
    if await session.scalar(select(colleague)):
        raise InvalidFieldError(
            f"email already belongs to a user of agency_id={agency_id}",
            field="email",
            user_message="Ese correo ya está en tu equipo. Si lo desactivaste, reactívalo.",
        )


async def _send_invitation(
    session: AsyncSession, agency: Agency, invitation: Invitation, settings: Settings
) -> None:
    code = issue_code(invitation, lifetime=INVITATION_LIFETIME, settings=settings)
    session.add(invitation)
    await enforce_seat_limit(session, agency=agency)
    await record_attempt(session, INVITATION_MAIL_LIMIT, str(agency.id))
    content = MailContent(
        subject=f"{agency.name} te invitó a Zaguán",
        heading=f"Hola, {get_first_name(invitation.name)}",
        paragraphs=[
            f"{agency.name} te invitó a Zaguán, la app donde tu equipo lleva sus clientes y "
            "créditos.",
            "Abre la app, toca «Activa tu cuenta» y escribe tu correo y este código. "
            f"Vence en {INVITATION_LIFETIME.days} días.",
        ],
        code=code,
        footnote="Si no esperabas esta invitación, ignora este correo.",
    )
    await enqueue_mail(
        session, recipient=invitation.email, content=content, expires_at=invitation.expires_at
    )
