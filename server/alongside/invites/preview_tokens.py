"""A preview token proves that one user's attempt at one code was already counted."""

from datetime import datetime, timedelta
from uuid import UUID

import jwt

from alongside.clock import get_current_time
from alongside.invites.schemas import InviteRedemption
from alongside.settings import Settings
from alongside.signed_tokens import decode_token, encode_token

PREVIEW_AUDIENCE = "invite_preview"
PREVIEW_TOKEN_LIFETIME = timedelta(minutes=15)


def create_preview_token(settings: Settings, user_id: UUID, code: str) -> str:
    now = get_current_time()
    claims = {
        "sub": str(user_id),
        "code": code,
        "previewed_at": now.isoformat(),
        "exp": now + PREVIEW_TOKEN_LIFETIME,
    }
    return encode_token(settings, PREVIEW_AUDIENCE, claims)


def read_preview_time(
    settings: Settings, user_id: UUID, request: InviteRedemption
) -> datetime | None:
    """Return None unless `request` has an unexpired token for `user_id` and its own code."""
    if request.preview_token is None:
        return None
    try:
        claims = decode_token(settings, PREVIEW_AUDIENCE, request.preview_token)
    except jwt.InvalidTokenError:
        return None
    if claims["sub"] != str(user_id) or claims["code"] != request.code:
        return None
    return datetime.fromisoformat(claims["previewed_at"])
