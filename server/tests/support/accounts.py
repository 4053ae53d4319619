"""Helpers for tests that sign in with a password or read a mailed code."""

import re

from sqlalchemy import select

from tests import factories
from zaguan.features.auth.passwords import hash_password
from zaguan.models.outbox import OutboxMessage

EMAIL = "ana@example.com"
PASSWORD = "una contraseña larga"
NEW_PASSWORD = "otra contraseña larga"


async def create_user_with_password(session, *, agency, **columns):
    password_hash = await hash_password(PASSWORD)
    return await factories.create_user(
        session, agency=agency, name="Ana Ruiz", email=EMAIL, password_hash=password_hash, **columns
    )


async def post_login(api, *, email=EMAIL, password=PASSWORD):
    return await api.post("/auth/login", json={"email": email, "password": password})


async def fail_logins(api, count, *, email=EMAIL):
    return [await post_login(api, email=email, password="equivocada") for _ in range(count)]


async def list_queued_mail(session, recipient=EMAIL):
    statement = select(OutboxMessage).filter_by(recipient=recipient).order_by(OutboxMessage.id)
    return list(await session.scalars(statement))


async def read_mailed_code(session, recipient=EMAIL):
    messages = await list_queued_mail(session, recipient)
    return re.search(r"Tu código: (\d+)", messages[-1].text_body)[1]


def build_wrong_code(code):
    return code[:-1] + str((int(code[-1]) + 1) % 10)


def list_status_codes(responses):
    return sorted(response.status_code for response in responses)
