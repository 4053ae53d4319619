"""Server settings with defaults for a development machine. The environment overrides them."""

from pathlib import Path

from pydantic import SecretStr

from zaguan.core.settings import BaseUrl, DatabaseUrl, Settings

OUTPUT_DIRECTORY = Path(__file__).parents[1] / "output"


class DevSettings(Settings):
    database_url: DatabaseUrl = "postgresql://postgres@127.0.0.1:5432/zaguan_dev"
    secret_key: SecretStr = SecretStr("development-only-secret-key-0123456789")
    public_url: BaseUrl = "http://127.0.0.1:8000"
    storage_directory: Path = OUTPUT_DIRECTORY / "storage"
    smtp_url: str = "smtp://127.0.0.1:1025"
    mail_from: str = "Zaguán <avisos@example.com>"
    mail_directory: Path = OUTPUT_DIRECTORY / "mail"
