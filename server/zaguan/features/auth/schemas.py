from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, StringConstraints

from zaguan.core.fields import Email
from zaguan.core.schemas import RequestModel, ResponseModel
from zaguan.features.auth.codes import normalize_code
from zaguan.models.users import Role

MIN_PASSWORD_LENGTH = 10
MAX_PASSWORD_LENGTH = 128

CurrentPassword = Annotated[str, StringConstraints(min_length=1, max_length=MAX_PASSWORD_LENGTH)]
NewPassword = Annotated[
    str, StringConstraints(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH)
]


class SignInRequest(RequestModel):
    email: Email
    password: CurrentPassword


class CodeRequest(RequestModel):
    email: Email
    code: Annotated[str, AfterValidator(normalize_code)]


class SetPasswordRequest(CodeRequest):
    password: NewPassword


class ProfileResponse(ResponseModel):
    id: UUID
    name: str
    email: str
    phone: str | None
    role: Role
    upload_mail_enabled: bool
    agency_id: UUID
    agency_name: str


class SignInResponse(ResponseModel):
    token: str
    user: ProfileResponse
