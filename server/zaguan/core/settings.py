"""Settings, read from environment variables of the same name in upper case."""

from pathlib import Path
from typing import Annotated

from pydantic import AfterValidator, Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_KEY_LENGTH = 32

BaseUrl = Annotated[str, Field(pattern=r"^https?://\S+$"), AfterValidator(lambda v: v.rstrip("/"))]


class DatabaseSettings(BaseSettings):
    """The subset that migrations and most CLI commands need."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str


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
