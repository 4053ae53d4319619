from sqlalchemy import ColumnElement

from zaguan.core.fields import PHONE_PATTERN
from zaguan.core.text import fold_text
from zaguan.models.clients import Client


def build_search_conditions(search_text: str) -> list[ColumnElement[bool]]:
    """Match clients by name, phone or CURP, ignoring accents, case and word order.

    A word matches the start of a word. Digits match anywhere, so the end of a phone finds it.
    """
    words = fold_text(search_text).split()
    digits = "".join(word for word in words if word.isdecimal())
    fragments = [f" {word}" for word in words if not word.isdecimal()]
    if digits:
        full_phone = PHONE_PATTERN.fullmatch(digits)
        fragments.append(full_phone[1] if full_phone else digits)
    return [Client.search_text.contains(fragment, autoescape=True) for fragment in fragments]
