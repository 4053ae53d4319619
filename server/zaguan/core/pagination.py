"""Keyset pagination. A cursor is the encoded sort key of the previous page's last row."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Sequence
from typing import Generic, TypeVar
from uuid import UUID

from pydantic import TypeAdapter
from pydantic_core import to_json

from zaguan.core.errors import InvalidInputError
from zaguan.core.fields import CalendarDate, Instant
from zaguan.core.schemas import ResponseModel

PAGE_SIZE = 50
# One row past the page shows whether another page follows.
PAGE_QUERY_LIMIT = PAGE_SIZE + 1

ID_KEY = TypeAdapter(UUID)
INSTANT_AND_ID_KEY: TypeAdapter[tuple[Instant, UUID]] = TypeAdapter(tuple[Instant, UUID])
DATE_AND_ID_KEY: TypeAdapter[tuple[CalendarDate, UUID]] = TypeAdapter(tuple[CalendarDate, UUID])

ItemT = TypeVar("ItemT")
KeyT = TypeVar("KeyT")


class Page(ResponseModel, Generic[ItemT]):
    """Subclass it per item type, so that the OpenAPI schema gets a readable name."""

    items: list[ItemT]
    next_cursor: str | None


def decode_cursor(cursor: str, key_adapter: TypeAdapter[KeyT]) -> KeyT:
    try:
        return key_adapter.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidInputError(
            "cursor is not an encoded sort key of this list",
            code="invalid_cursor",
            user_message="No pudimos cargar más resultados. Actualiza la lista.",
        ) from error


def split_page(
    rows: Sequence[ItemT], get_sort_key: Callable[[ItemT], object], page_size: int = PAGE_SIZE
) -> tuple[Sequence[ItemT], str | None]:
    """Split rows queried with `PAGE_QUERY_LIMIT` into one page and the next page's cursor."""
    if len(rows) <= page_size:
        return rows, None
    sort_key = get_sort_key(rows[page_size - 1])
    return rows[:page_size], urlsafe_b64encode(to_json(sort_key)).decode()
