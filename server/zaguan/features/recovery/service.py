from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from zaguan.core.settings import Settings
from zaguan.core.throttling import RateLimit, record_attempt
from zaguan.features.auth.accounts import lock_account, replace_password
from zaguan.features.auth.codes import issue_code, match_code
from zaguan.features.outbox.content import MailContent
from zaguan.features.outbox.service import enqueue_mail
from zaguan.models.one_time_codes import PasswordReset
from zaguan.models.users import Account

RESET_LIFETIME_MINUTES = 15
RESET_MAIL_LIMIT = RateLimit(
    name="reset_mail",
    max_attempts=3,
    window=timedelta(hours=1),
    block_duration=timedelta(hours=1),
    user_message="Puedes pedir hasta 3 códigos por hora.",
)


async def request_password_reset(session: AsyncSession, *, email: str, settings: Settings) -> None:
    """Mail a code. An unknown `email` gets the same reply and the same limit."""
    await record_attempt(session, RESET_MAIL_LIMIT, email)
    account = await lock_account(session, email=email)
    if account is None:
        return

    reset = await session.get(PasswordReset, account.id) or PasswordReset(account_id=account.id)
    code = issue_code(reset, lifetime=timedelta(minutes=RESET_LIFETIME_MINUTES), settings=settings)
    session.add(reset)
    await enqueue_mail(
        session, recipient=email, content=_build_reset_mail(code), expires_at=reset.expires_at
    )


async def verify_reset_code(
    session: AsyncSession, *, email: str, code: str, settings: Settings
) -> Account:
    """Return the locked account that `code` resets, without using the code up."""
    await lock_account(session, email=email)
    account_id = select(Account.id).where(Account.email == email).scalar_subquery()
    reset = await match_code(
        session,
        select(PasswordReset).where(PasswordReset.account_id == account_id),
        code=code,
        settings=settings,
        user_message="El código no es correcto o ya venció. Revísalo o pide uno nuevo.",
    )
    return await session.get_one(Account, reset.account_id)


async def reset_password(
    session: AsyncSession, *, email: str, code: str, password: str, settings: Settings
) -> None:
    account = await verify_reset_code(session, email=email, code=code, settings=settings)
    await replace_password(session, account=account, password=password)


def _build_reset_mail(code: str) -> MailContent:
    return MailContent(
        subject="Tu código para cambiar tu contraseña de Zaguán",
        heading="Cambia tu contraseña",
        paragraphs=[
            "Escribe este código en la app para elegir una contraseña nueva. "
            f"Vence en {RESET_LIFETIME_MINUTES} minutos y sirve una sola vez."
        ],
        code=code,
        footnote=(
            "Si no lo pediste, ignora este correo: tu contraseña sigue igual. "
            "No compartas el código con nadie."
        ),
    )
