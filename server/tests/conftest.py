"""Fixtures. Each run migrates a database of its own on the server named by DATABASE_URL."""

import os
from contextlib import contextmanager
from uuid import uuid4

import psycopg
import pytest
from httpx2 import ASGITransport, AsyncClient
from hypothesis import settings as hypothesis_settings
from sqlalchemy import event, make_url, text
from sqlalchemy.ext.asyncio import async_sessionmaker

from tests import factories
from tests.fakes.meeting_provider import FakeMeetingProvider
from zaguan.adapters.container import Adapters
from zaguan.adapters.document_renderer import DocumentRenderer
from zaguan.adapters.file_storage import FileStorage
from zaguan.core.database import create_database_engine, create_session_factory
from zaguan.core.settings import Settings
from zaguan.core.tables import Base
from zaguan.main import build_api
from zaguan.migrations import upgrade_database
from zaguan.models.users import Role

SERVER_URL = make_url(os.environ.get("DATABASE_URL", "postgresql://postgres@127.0.0.1:5432"))

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


def build_database_url(database_name):
    url = SERVER_URL.set(drivername="postgresql", database=database_name)
    return url.render_as_string(hide_password=False)


def connect_to_server():
    try:
        return psycopg.connect(build_database_url("postgres"), autocommit=True, connect_timeout=30)
    except psycopg.OperationalError:
        pytest.exit(f"Cannot connect to PostgreSQL at {SERVER_URL}. Start it, or set DATABASE_URL.")


@pytest.fixture(scope="session")
def database_url():
    database_name = f"zaguan_test_{uuid4().hex}"
    with connect_to_server() as connection:
        connection.execute(f"CREATE DATABASE {database_name}")
        try:
            upgrade_database(build_database_url(database_name))
            yield build_database_url(database_name)
        finally:
            connection.execute(f"DROP DATABASE {database_name} WITH (FORCE)")


@pytest.fixture(scope="session")
async def engine(database_url):
    engine = create_database_engine(database_url)
    yield engine
    await engine.dispose()


@pytest.fixture
async def session_factory(request, engine):
    """Sessions inside one transaction that is rolled back, unless the test is marked `commits`."""
    if request.node.get_closest_marker("commits"):
        yield create_session_factory(engine)
        async with engine.begin() as connection:
            await connection.execute(text(f"TRUNCATE {', '.join(Base.metadata.tables)}"))
    else:
        async with engine.connect() as connection, connection.begin() as transaction:
            yield async_sessionmaker(
                connection, expire_on_commit=False, join_transaction_mode="create_savepoint"
            )
            await transaction.rollback()


@pytest.fixture
async def session(session_factory):
    async with session_factory() as session:
        yield session


@pytest.fixture
def settings(database_url, tmp_path):
    return Settings(
        database_url=database_url,
        secret_key="test-secret-key-of-at-least-32-characters",
        public_url="https://zaguan.test",
        storage_directory=tmp_path / "storage",
        smtp_url="smtp://127.0.0.1:1",
        mail_from="Zaguán <avisos@zaguan.test>",
    )


@pytest.fixture(scope="session")
def document_renderer():
    renderer = DocumentRenderer()
    yield renderer
    renderer.close()


@pytest.fixture
def adapters(settings, document_renderer):
    return Adapters(
        file_storage=FileStorage(settings.storage_directory),
        document_renderer=document_renderer,
        meeting_provider=FakeMeetingProvider(),
    )


@pytest.fixture(scope="session")
def unbound_app():
    return build_api()


@pytest.fixture
def app(unbound_app, settings, adapters, session_factory):
    unbound_app.state.settings = settings
    unbound_app.state.adapters = adapters
    unbound_app.state.session_factory = session_factory
    return unbound_app


@pytest.fixture
def anonymous_api(app, settings):
    return AsyncClient(transport=ASGITransport(app), base_url=settings.public_url)


@pytest.fixture
def sign_in(app, session, settings):
    """`await sign_in(user)` returns an HTTP client with that user's token."""

    async def create_api_client(user):
        token = await factories.create_session_token(session, settings, user=user)
        return AsyncClient(
            transport=ASGITransport(app),
            base_url=settings.public_url,
            headers={"Authorization": f"Bearer {token}"},
        )

    return create_api_client


@pytest.fixture
async def agency(session):
    return await factories.create_agency(session)


@pytest.fixture
async def admin(session, agency):
    return await factories.create_user(session, agency=agency, name="Laura Méndez", role=Role.ADMIN)


@pytest.fixture
async def broker(session, agency):
    return await factories.create_user(session, agency=agency, name="Mariana Solís")


@pytest.fixture
async def other_broker(session, agency):
    return await factories.create_user(session, agency=agency, name="Diego Herrera")


@pytest.fixture
async def other_agency_admin(session):
    other_agency = await factories.create_agency(session, name="Crédito Norte")
    return await factories.create_user(
        session, agency=other_agency, name="Óscar Leal", role=Role.ADMIN
    )


@pytest.fixture
async def admin_api(sign_in, admin):
    return await sign_in(admin)


@pytest.fixture
async def broker_api(sign_in, broker):
    return await sign_in(broker)


@pytest.fixture
async def other_broker_api(sign_in, other_broker):
    return await sign_in(other_broker)


@pytest.fixture
async def other_agency_api(sign_in, other_agency_admin):
    return await sign_in(other_agency_admin)


@pytest.fixture
async def client(session, broker):
    """The broker's client, Ángela Núñez Ríos."""
    return await factories.create_client(session, owner=broker)


@pytest.fixture
async def credit(session, client):
    return await factories.create_credit(session, client=client)


@pytest.fixture
def record_statements(engine):
    """`with record_statements() as statements:` collects the SQL run in the block."""

    @contextmanager
    def record():
        statements = []

        def append_statement(connection, cursor, statement, *arguments):
            if "SAVEPOINT" not in statement:
                statements.append(statement)

        event.listen(engine.sync_engine, "before_cursor_execute", append_statement)
        try:
            yield statements
        finally:
            event.remove(engine.sync_engine, "before_cursor_execute", append_statement)

    return record
