from zaguan.core.fields import Name, OptionalPhone
from zaguan.core.schemas import PatchModel, RequestModel
from zaguan.features.auth.schemas import CurrentPassword, NewPassword


class UpdateProfileRequest(PatchModel):
    clearable_fields = frozenset({"phone"})

    name: Name | None = None
    phone: OptionalPhone = None
    upload_mail_enabled: bool | None = None


class ChangePasswordRequest(RequestModel):
    current_password: CurrentPassword
    new_password: NewPassword
