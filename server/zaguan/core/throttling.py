"""Rate limits. The counters are PostgreSQL rows, so every API process enforces the same limit."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta
from hashlib import sha256

from sqlalchemy import case, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from zaguan.core.clock import get_now
from zaguan.core.errors import TooManyRequestsError
from zaguan.core.formatting import format_count
from zaguan.core.tables import Base


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    # A hash, so that the table holds no e-mail or network address.
    key: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


@dataclass(frozen=True, kw_only=True)
class RateLimit:
    """Allows `max_attempts` within `window`, and then none for `block_duration`."""

    name: str
    max_attempts: int
    window: timedelta
    block_duration: timedelta
    code: str = "too_many_requests"
    # The time to wait is appended.
    user_message: str = "Recibimos demasiadas solicitudes."


async def record_attempt(session: AsyncSession, limit: RateLimit, subject: str) -> None:
    """Count one attempt by `subject`, or raise `TooManyRequestsError` when it is past `limit`.

    The counter stays locked until the transaction ends, and a rollback discards the attempt.
    """
    now = get_now()
    is_expired = RateLimitCounter.expires_at <= now
    reaches_limit = RateLimitCounter.attempt_count + 1 == limit.max_attempts
    result = await session.execute(
        insert(RateLimitCounter)
        .values(key=_build_key(limit, subject), attempt_count=1, expires_at=now + limit.window)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key],
            set_={
                "attempt_count": case((is_expired, 1), else_=RateLimitCounter.attempt_count + 1),
                "expires_at": case(
                    (is_expired, now + limit.window),
                    (reaches_limit, now + limit.block_duration),
                    else_=RateLimitCounter.expires_at,
                ),
            },
        )
        .returning(RateLimitCounter.attempt_count, RateLimitCounter.expires_at)
    )
    attempt_count, expires_at = result.one()
    if attempt_count > limit.max_attempts:
        raise _build_limit_error(limit, min(expires_at - now, limit.block_duration))


async def clear_attempts(session: AsyncSession, limit: RateLimit, subject: str) -> None:
    key = _build_key(limit, subject)
    await session.execute(delete(RateLimitCounter).where(RateLimitCounter.key == key))


def _build_key(limit: RateLimit, subject: str) -> str:
    return sha256(f"{limit.name}:{subject}".encode()).hexdigest()


def _build_limit_error(limit: RateLimit, retry_after: timedelta) -> TooManyRequestsError:
    seconds = math.ceil(retry_after.total_seconds())
    minutes_text = format_count(math.ceil(seconds / 60), "minuto", "minutos")
    return TooManyRequestsError(
        f"rate limit {limit.name} allows {limit.max_attempts} attempts",
        code=limit.code,
        user_message=f"{limit.user_message} Intenta de nuevo en {minutes_text}.",
        headers={"Retry-After": str(seconds)},
    )
