from uuid import UUID

from zaguan.core.schemas import RequestModel


class ReassignClientRequest(RequestModel):
    new_owner_user_id: UUID
    revoke_portal_links: bool = False
