"""Base classes of request and response bodies: snake_case in Python, camelCase in JSON."""

import re
from typing import Any, ClassVar

from pydantic import AliasGenerator, BaseModel, ConfigDict, field_validator
from pydantic.alias_generators import to_camel

from zaguan.core.validation import build_validation_error

# PostgreSQL cannot store NUL, and UTF-8 cannot encode a lone surrogate.
UNSTORABLE_CHARACTER_PATTERN = re.compile("[\x00\ud800-\udfff]")


class RequestModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True)

    @field_validator("*")
    @classmethod
    def reject_unstorable_characters(cls, value: object) -> object:
        if isinstance(value, str) and UNSTORABLE_CHARACTER_PATTERN.search(value):
            raise build_validation_error("El texto tiene caracteres que no se pueden guardar.")
        return value


class PatchModel(RequestModel):
    """A partial update. Absent fields stay unchanged, and null clears only `clearable_fields`."""

    clearable_fields: ClassVar[frozenset[str]] = frozenset()

    def get_changes(self) -> dict[str, Any]:
        return {
            name: value
            for name, value in self.model_dump(exclude_unset=True).items()
            if value is not None or name in self.clearable_fields
        }


class ResponseModel(BaseModel):
    model_config = ConfigDict(
        # A validation alias too would make each field of each row try a missing attribute first.
        alias_generator=AliasGenerator(serialization_alias=to_camel),
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class ErrorResponse(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True)

    code: str
    message: str
    field_errors: dict[str, str] | None = None
