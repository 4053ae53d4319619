from zaguan.core.fields import Email
from zaguan.core.schemas import RequestModel


class PasswordResetRequest(RequestModel):
    email: Email
