"""JWTs signed with SECRET_KEY. `audience` keeps one kind of token from passing as another."""

from typing import Any

import jwt

from alongside.settings import Settings

JWT_ALGORITHM = "HS256"


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.secret_key.get_secret_value(), JWT_ALGORITHM)


def encode_token(settings: Settings, audience: str, claims: dict[str, Any]) -> str:
    return jwt.encode({**claims, "aud": audience}, load_signing_key(settings), JWT_ALGORITHM)


def decode_token(settings: Settings, audience: str, token: str) -> dict[str, Any]:
    """Return the claims, or raise `jwt.InvalidTokenError`."""
    return jwt.decode(token, load_signing_key(settings), [JWT_ALGORITHM], audience=audience)
