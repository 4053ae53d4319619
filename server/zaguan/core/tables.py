"""The declarative base and the column types that tables share."""

from collections.abc import Mapping
from datetime import datetime
from enum import StrEnum
from typing import Annotated, Any, ClassVar
from uuid import UUID

from sqlalchemy import BigInteger, DateTime, Enum, MetaData, Text
from sqlalchemy.orm import DeclarativeBase, mapped_column
from uuid_utils.compat import uuid7

from zaguan.core.clock import get_now


def generate_id() -> UUID:
    """Return a time-ordered UUID, so that ordering by identifier is ordering by creation."""
    return uuid7()


PrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=generate_id, sort_order=-1)]
Timestamp = Annotated[datetime, mapped_column(default=get_now)]
Cents = Annotated[int, mapped_column(BigInteger)]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        # Text rather than a PostgreSQL enum type, which migrations cannot shrink or reorder.
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }

    def apply_changes(self, changes: Mapping[str, object]) -> None:
        for column_name, value in changes.items():
            setattr(self, column_name, value)


def build_enum_check(column_name: str, enum_class: type[StrEnum]) -> str:
    """Return the SQL condition that limits `column_name` to the values of `enum_class`."""
    values = ", ".join(f"'{member.value}'" for member in enum_class)
    return f"{column_name} IN ({values})"
