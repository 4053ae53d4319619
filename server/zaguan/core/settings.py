"""Settings, read from environment variables of the same name in upper case."""

import sys
from pathlib import Path
from typing import Annotated

from pydantic import AfterValidator, Field, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_KEY_LENGTH = 32
# With any other exit status, uvicorn's supervisor restarts a failed worker without end.
STARTUP_FAILURE_STATUS = 3

DatabaseUrl = Annotated[str, Field(pattern=r"^postgres(ql)?(\+psycopg)?://")]
BaseUrl = Annotated[str, Field(pattern=r"^https?://\S+$"), AfterValidator(lambda v: v.rstrip("/"))]


class DatabaseSettings(BaseSettings):
    """The subset that migrations and most CLI commands need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: DatabaseUrl


class Settings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=MIN_SECRET_KEY_LENGTH)
    public_url: BaseUrl
    storage_directory: Path
    smtp_url: str
    mail_from: str
    celery_broker_url: str | None = None
    # ICE servers of the meeting page. `ice_server_urls` is a comma-separated list of stun: and
    # turn: URLs, and `turn_secret` is coturn's static-auth-secret.
    ice_server_urls: str = ""
    turn_secret: SecretStr | None = None


def describe_settings_error(error: ValidationError) -> str:
    """Name each faulty variable on one line, without its value."""
    problems = (f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors())
    return f"Error: invalid environment. {'; '.join(problems)}"


def load_settings_or_exit(settings_class: type[Settings] = Settings) -> Settings:
    try:
        return settings_class()
    except ValidationError as error:
        print(describe_settings_error(error), file=sys.stderr)
        sys.exit(STARTUP_FAILURE_STATUS)
