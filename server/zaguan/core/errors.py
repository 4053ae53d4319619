"""Errors that reach the caller as `{code, message, fieldErrors?}`."""

from typing import Any, ClassVar


class ApiError(Exception):
    """A refusal with two texts: `detail` in English for developers, `user_message` in Spanish.

    `detail` is logged, so it names identifiers and limits but never user input or secrets.
    """

    status_code: ClassVar[int] = 400

    def __init__(
        self,
        detail: str,
        *,
        code: str,
        user_message: str,
        field_errors: dict[str, str] | None = None,
        headers: dict[str, str] | None = None,
    ) -> None:
        super().__init__(detail)
        self.code = code
        self.user_message = user_message
        self.field_errors = field_errors
        self.headers = headers

    def __reduce__(self) -> tuple[Any, ...]:
        """Pickle without calling `__init__`, so that a child process can raise any subclass."""
        return Exception.__new__, (type(self), *self.args), self.__dict__


class UnauthorizedError(ApiError):
    status_code = 401


class ForbiddenError(ApiError):
    status_code = 403


class AdminRequiredError(ForbiddenError):
    def __init__(self, detail: str) -> None:
        super().__init__(
            detail, code="admin_required", user_message="Solo un administrador puede hacer esto."
        )


class NotFoundError(ApiError):
    """A row that is missing or not visible to the caller. Both get the same reply."""

    status_code = 404

    def __init__(self, detail: str, *, user_message: str = "No encontramos lo que buscas.") -> None:
        super().__init__(detail, code="not_found", user_message=user_message)


class ConflictError(ApiError):
    status_code = 409


class GoneError(ApiError):
    status_code = 410


class PayloadTooLargeError(ApiError):
    status_code = 413


class UnsupportedMediaTypeError(ApiError):
    status_code = 415


class InvalidInputError(ApiError):
    status_code = 422


class InvalidFieldError(InvalidInputError):
    """Invalid input that a form shows beside `field`, the camelCase name in the request."""

    def __init__(self, detail: str, *, field: str, user_message: str) -> None:
        super().__init__(
            detail,
            code="invalid_input",
            user_message=user_message,
            field_errors={field: user_message},
        )


class TooManyRequestsError(ApiError):
    status_code = 429


class ServiceUnavailableError(ApiError):
    status_code = 503
