"""Argon2id password hashing, off the event loop."""

import asyncio
import secrets
import unicodedata
from concurrent.futures import ThreadPoolExecutor

from passlib.context import CryptContext

MAX_CONCURRENT_HASHES = 2

# OWASP's recommended parameters: 19 MiB, two passes, one lane.
_context = CryptContext(
    schemes=["argon2"], argon2__memory_cost=19_456, argon2__rounds=2, argon2__parallelism=1
)
# A dedicated pool bounds the memory and CPU that a flood of sign-ins can take.
_executor = ThreadPoolExecutor(max_workers=MAX_CONCURRENT_HASHES, thread_name_prefix="argon2")


async def hash_password(password: str) -> str:
    return await asyncio.get_running_loop().run_in_executor(
        _executor, _context.hash, _normalize_password(password)
    )


async def verify_password(password: str, password_hash: str | None) -> bool:
    """Check `password`. A `password_hash` of None (no account) fails after the same work."""
    if password_hash is None:
        await hash_password(secrets.token_hex())
        return False
    return await asyncio.get_running_loop().run_in_executor(
        _executor, _context.verify, _normalize_password(password), password_hash
    )


def _normalize_password(password: str) -> str:
    """Keyboards encode "ñ" as one code point or as two; both must give the same hash."""
    return unicodedata.normalize("NFKC", password)
