"""Creates an agency with signed-in users and no clients, and prints it as JSON for a test."""

import asyncio
import json

import typer
from sqlalchemy.ext.asyncio import AsyncSession

from dev.server.seed.staff import TEST_LOGINS, add_user
from dev.server.settings import DevSettings
from zaguan.core.database import create_database_engine, create_session_factory
from zaguan.features.agency.provisioning import create_agency
from zaguan.features.auth.service import create_session_token
from zaguan.models.users import Role, User

STAFF = (
    ("Laura Méndez", "laura", "5555500101", Role.ADMIN),
    ("Mariana Solís", "mariana", "5555500102", Role.BROKER),
    ("Diego Herrera", "diego", "5555500103", Role.BROKER),
)


async def sign_in_user(session: AsyncSession, user: User, settings: DevSettings) -> dict[str, str]:
    return {
        "id": str(user.id),
        "name": user.name,
        "email": user.email,
        "password": TEST_LOGINS["password"],
        "token": await create_session_token(session, user_id=user.id, settings=settings),
    }


async def create_empty_agency(*, seat_limit: int, user_count: int) -> dict[str, object]:
    settings = DevSettings()
    engine = create_database_engine(settings.database_url)
    async with create_session_factory(engine).begin() as session:
        agency = await create_agency(session, name="Hipotecas del Valle", seat_limit=seat_limit)
        users = []
        for name, login, phone, role in STAFF[:user_count]:
            email = f"{login}.{agency.id.hex[-8:]}@example.com"
            user = await add_user(
                session, agency=agency, name=name, email=email, phone=phone, role=role
            )
            users.append(await sign_in_user(session, user, settings))
    await engine.dispose()
    return {"id": str(agency.id), "users": users}


def main(seat_limit: int = 3, user_count: int = 3) -> None:
    agency = asyncio.run(create_empty_agency(seat_limit=seat_limit, user_count=user_count))
    print(json.dumps(agency))


if __name__ == "__main__":
    typer.run(main)
