"""`Idempotency-Key` support: a retried creation returns the row that the first attempt made."""

from dataclasses import dataclass
from hashlib import sha256
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from zaguan.core.errors import ConflictError
from zaguan.core.tables import Base, Timestamp, generate_id


class IdempotencyRecord(Base):
    __tablename__ = "idempotency_records"

    # The user or portal link that sent the request.
    caller_id: Mapped[UUID] = mapped_column(primary_key=True)
    operation: Mapped[str] = mapped_column(primary_key=True)
    key: Mapped[str] = mapped_column(primary_key=True)
    request_hash: Mapped[str]
    resource_id: Mapped[UUID]
    created_at: Mapped[Timestamp] = mapped_column(index=True)


@dataclass(frozen=True)
class IdReservation:
    resource_id: UUID
    # True when an earlier request already created the row with `resource_id`.
    is_replay: bool


async def reserve_resource_id(
    session: AsyncSession,
    *,
    caller_id: UUID,
    operation: str,
    key: str | None,
    request: BaseModel | None = None,
) -> IdReservation:
    """Return the identifier for the row that this request creates.

    A concurrent request with the same `key` waits here until the first one commits or rolls
    back. Reusing `key` with a different `request` is refused, since replaying the first result
    would silently drop the changes.
    """
    new_id = generate_id()
    if key is None:
        return IdReservation(new_id, is_replay=False)

    request_hash = sha256(request.model_dump_json().encode()).hexdigest() if request else ""
    result = await session.execute(
        insert(IdempotencyRecord)
        .values(
            caller_id=caller_id,
            operation=operation,
            key=key,
            request_hash=request_hash,
            resource_id=new_id,
        )
        # The no-op update makes RETURNING yield the existing record.
        .on_conflict_do_update(constraint="pk_idempotency_records", set_={"key": key})
        .returning(IdempotencyRecord.resource_id, IdempotencyRecord.request_hash)
    )
    record = result.one()
    if record.request_hash != request_hash:
        raise ConflictError(
            f"Idempotency-Key of {operation} was reused with a different body",
            code="already_saved",
            user_message="Esto ya se guardó antes de tu último cambio. Ábrelo para editarlo.",
        )
    return IdReservation(record.resource_id, is_replay=record.resource_id != new_id)
