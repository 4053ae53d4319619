from pydantic import Field

from zaguan.core.fields import Name, OptionalPhone
from zaguan.core.schemas import RequestModel
from zaguan.features.auth.schemas import CurrentPassword, NewPassword


class UpdateProfileRequest(RequestModel):
    """An omitted field keeps its value."""

    name: Name = Field(default_factory=str)
    phone: OptionalPhone = None
    upload_mail_enabled: bool = Field(default_factory=bool)


class ChangePasswordRequest(RequestModel):
    current_password: CurrentPassword
    new_password: NewPassword
