from alembic import command
from alembic.config import Config


def upgrade_database(database_url: str) -> None:
    """Apply every pending migration to the database at `database_url`."""
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "zaguan:migrations")
    command.upgrade(config, "head")
