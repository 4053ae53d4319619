from datetime import datetime
from uuid import UUID

from zaguan.core.schemas import ResponseModel


class PortalLinkStatus(ResponseModel):
    """A credit's latest link, unless it was revoked. The URL is not stored, so it is absent."""

    id: UUID
    created_at: datetime
    expires_at: datetime
    is_expired: bool
    last_opened_at: datetime | None


class CreatedPortalLink(ResponseModel):
    id: UUID
    url: str
    expires_at: datetime
