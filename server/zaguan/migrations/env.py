from alembic import context
from sqlalchemy import NullPool, create_engine

import zaguan.core.idempotency
import zaguan.core.throttling
import zaguan.models  # noqa: F401
from zaguan.core.database import build_driver_url
from zaguan.core.settings import DatabaseSettings
from zaguan.core.tables import Base


def is_managed_name(name: str | None, type_: str, parent_names: object) -> bool:
    """Celery's PostgreSQL transport creates the kombu_* tables itself."""
    return not (type_ == "table" and name is not None and name.startswith("kombu_"))


def run_migrations() -> None:
    database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
    engine = create_engine(build_driver_url(database_url), poolclass=NullPool)
    with engine.connect() as connection:
        context.configure(
            connection=connection, target_metadata=Base.metadata, include_name=is_managed_name
        )
        with context.begin_transaction():
            context.run_migrations()


run_migrations()
