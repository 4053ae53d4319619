"""The one-time codes of password resets and invitations."""

import hmac
import re
import secrets
from datetime import timedelta
from typing import TypeVar

from sqlalchemy import Select
from sqlalchemy.ext.asyncio import AsyncSession

from zaguan.core.clock import get_now
from zaguan.core.errors import InvalidFieldError
from zaguan.core.settings import Settings
from zaguan.core.validation import build_validation_error
from zaguan.models.one_time_codes import OneTimeCodeColumns

CODE_LENGTH = 8
MAX_CODE_ATTEMPTS = 5

RowT = TypeVar("RowT", bound=OneTimeCodeColumns)


def normalize_code(value: str) -> str:
    code = re.sub(r"[\s-]", "", value)
    if not re.fullmatch(f"[0-9]{{{CODE_LENGTH}}}", code):
        raise build_validation_error(f"El código tiene {CODE_LENGTH} dígitos.")
    return code


def issue_code(row: OneTimeCodeColumns, *, lifetime: timedelta, settings: Settings) -> str:
    """Return a new code, and store its HMAC on `row` in place of any earlier one."""
    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    row.code_hash = _hash_code(code, settings)
    row.failed_attempt_count = 0
    row.expires_at = get_now() + lifetime
    return code


async def match_code(
    session: AsyncSession,
    candidates: Select[RowT],
    *,
    code: str,
    settings: Settings,
    user_message: str,
) -> RowT:
    """Return the unexpired row of `candidates` that holds `code`, locked.

    Otherwise commit a failed attempt on every candidate and raise `InvalidFieldError`.
    """
    locked_rows = await session.scalars(candidates.with_for_update())
    now = get_now()
    rows = [row for row in locked_rows if row.expires_at > now]
    code_hash = _hash_code(code, settings)
    for row in rows:
        if hmac.compare_digest(row.code_hash, code_hash):
            return row

    for row in rows:
        row.failed_attempt_count += 1
        if row.failed_attempt_count >= MAX_CODE_ATTEMPTS:
            row.expires_at = now
    await session.commit()
    raise InvalidFieldError(
        "code matches no unexpired row", field="code", user_message=user_message
    )


def _hash_code(code: str, settings: Settings) -> str:
    key = settings.secret_key.get_secret_value().encode()
    return hmac.new(key, f"one-time-code:{code}".encode(), "sha256").hexdigest()
