from zaguan.core.fields import Email, Name
from zaguan.core.schemas import RequestModel, ResponseModel
from zaguan.models.users import Role


class InviteUserRequest(RequestModel):
    name: Name
    email: Email
    role: Role


class InvitationPreviewResponse(ResponseModel):
    name: str
    agency_name: str
