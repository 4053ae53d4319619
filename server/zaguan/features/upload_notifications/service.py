from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from zaguan.core.clock import get_now
from zaguan.models.portal_links import UploadBurst


async def extend_upload_burst(session: AsyncSession, *, credit_id: UUID) -> None:
    """Extend or start the credit's burst. Call it before saving the file that it must include."""
    uploaded_at = get_now()
    await session.execute(
        insert(UploadBurst)
        .values(credit_id=credit_id, first_uploaded_at=uploaded_at, last_uploaded_at=uploaded_at)
        .on_conflict_do_update(
            index_elements=[UploadBurst.credit_id], set_={"last_uploaded_at": uploaded_at}
        )
    )
