"""An account's credentials: checking and replacing the password, with the lockout."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from zaguan.core.throttling import RateLimit, clear_attempts, record_attempt
from zaguan.features.auth.passwords import hash_password, verify_password
from zaguan.models.one_time_codes import PasswordReset
from zaguan.models.users import Account, AuthSession, User

LOCKOUT = RateLimit(
    name="lockout",
    max_attempts=5,
    window=timedelta(days=1),
    block_duration=timedelta(minutes=15),
    code="account_locked",
    user_message="Bloqueamos el acceso tras 5 intentos fallidos.",
)


async def lock_account(session: AsyncSession, *, email: str) -> Account | None:
    """Lock the account's row, which precedes locks on its reset code and its lockout counter."""
    account: Account | None = await session.scalar(
        select(Account)
        .where(Account.email == email)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    return account


async def authenticate_account(
    session: AsyncSession, *, email: str, password: str
) -> Account | None:
    """Return the locked account, or commit a failed attempt and return None.

    An unknown `email` takes the same work and is locked out in the same way. The lockout is
    checked after the password, under the counter's row lock, so parallel guesses get five
    answers in total.
    """
    password_hash = await session.scalar(
        select(Account.password_hash).where(Account.email == email)
    )
    # Return the connection to the pool while the hash is computed.
    await session.commit()
    is_correct = await verify_password(password, password_hash)

    account = await lock_account(session, email=email) if is_correct else None
    await record_attempt(session, LOCKOUT, email)
    # The password may have been replaced while it was being verified.
    if account is None or account.password_hash != password_hash:
        await session.commit()
        return None
    await clear_attempts(session, LOCKOUT, email)
    return account


async def replace_password(
    session: AsyncSession,
    *,
    account: Account,
    password: str,
    kept_auth_session_id: UUID | None = None,
) -> None:
    """Set the password, and end the account's other sessions, reset code and lockout."""
    account.password_hash = await hash_password(password)
    await session.execute(
        delete(AuthSession).where(
            AuthSession.user_id.in_(select(User.id).where(User.account_id == account.id)),
            AuthSession.id.is_distinct_from(kept_auth_session_id),
        )
    )
    await session.execute(delete(PasswordReset).where(PasswordReset.account_id == account.id))
    await clear_attempts(session, LOCKOUT, account.email)
