"""Finds the bank or user that a cell names. A name that fits several matches none."""

from collections.abc import Sequence
from uuid import UUID

from zaguan.core.text import fold_text
from zaguan.models.agencies import Bank
from zaguan.models.users import User

# Former names that people still use.
BANK_NAME_SYNONYMS = {"bancomer": "bbva", "citibanamex": "banamex", "scotia": "scotiabank"}
GENERIC_BANK_WORDS = frozenset({"banco", "bank", "de", "mexico"})


def find_bank(name: str, banks: Sequence[Bank]) -> Bank | None:
    """Match "Banco Santander" or "BBVA Bancomer" too, unless a bank has exactly that name."""
    matches = [bank for bank in banks if fold_text(bank.name) == fold_text(name)] or [
        bank for bank in banks if _get_bank_words(bank.name) == _get_bank_words(name)
    ]
    return matches[0] if len(matches) == 1 else None


def find_user_id(name: str, users: Sequence[User]) -> UUID | None:
    """Match a user's full name or e-mail address."""
    folded_name = fold_text(name)
    matches = [
        user for user in users if folded_name in (fold_text(user.name), fold_text(user.email))
    ]
    return matches[0].id if len(matches) == 1 else None


def _get_bank_words(name: str) -> set[str]:
    words = fold_text(name).split()
    return {BANK_NAME_SYNONYMS.get(word, word) for word in words} - GENERIC_BANK_WORDS
