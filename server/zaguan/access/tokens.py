"""Session tokens: JWTs that name an `AuthSession` row."""

from uuid import UUID

import jwt

from zaguan.core.settings import Settings
from zaguan.models.users import AuthSession

JWT_ALGORITHM = "HS256"


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.secret_key.get_secret_value(), JWT_ALGORITHM)


def encode_session_token(auth_session: AuthSession, settings: Settings) -> str:
    claims = {"sid": str(auth_session.id), "exp": auth_session.expires_at}
    return jwt.encode(claims, load_signing_key(settings), JWT_ALGORITHM)


def decode_session_token(token: str, settings: Settings) -> UUID | None:
    """Return the session identifier, or None when `token` is malformed, forged or expired."""
    try:
        claims = jwt.decode(
            token,
            load_signing_key(settings),
            algorithms=[JWT_ALGORITHM],
            options={"require": ["sid", "exp"]},
        )
    except jwt.InvalidTokenError:
        return None
    return UUID(claims["sid"])
