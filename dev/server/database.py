"""Creates the development database if it is missing, migrates it, and seeds it once."""

import asyncio
import sys

import psycopg
import typer
from psycopg import sql
from sqlalchemy import make_url

from dev.server.seed import seed_if_empty
from dev.server.seed.staff import TEST_LOGINS
from dev.server.settings import DevSettings
from zaguan.core.settings import load_settings_or_exit
from zaguan.migrations import upgrade_database


def prepare_database(database_url: str, *, reset: bool) -> None:
    url = make_url(database_url)
    if not url.database:
        sys.exit("DATABASE_URL names no database. End it with one, such as /zaguan_dev.")
    server_url = url.set(drivername="postgresql", database="postgres")
    try:
        connection = psycopg.connect(
            server_url.render_as_string(hide_password=False), autocommit=True, connect_timeout=5
        )
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0].rpartition(": ")[2].strip()
        sys.exit(
            f"Cannot connect to PostgreSQL at {url} ({reason}). Start it, or set DATABASE_URL to "
            "postgresql://user:password@host:port/zaguan_dev."
        )

    with connection:
        name = sql.Identifier(url.database)
        if reset:
            connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))
        matches = connection.execute("SELECT FROM pg_database WHERE datname = %s", [url.database])
        if matches.rowcount == 0:
            try:
                connection.execute(sql.SQL("CREATE DATABASE {}").format(name))
            except psycopg.errors.InsufficientPrivilege:
                sys.exit(f"Cannot create {url}. Run: ALTER ROLE {connection.info.user} CREATEDB")
    upgrade_database(database_url)


def main(reset: bool = False, seed: bool = True) -> None:
    settings = load_settings_or_exit(DevSettings)
    prepare_database(settings.database_url, reset=reset)
    if seed:
        asyncio.run(seed_if_empty(settings))
        print(f"Test logins, with the password {TEST_LOGINS['password']}:")
        print(f"  admin         {TEST_LOGINS['admin']}")
        print(f"  brokers       {TEST_LOGINS['broker']}, {TEST_LOGINS['otherBroker']}")
        print(f"  other agency  {TEST_LOGINS['otherAgencyAdmin']}")


if __name__ == "__main__":
    typer.run(main)
