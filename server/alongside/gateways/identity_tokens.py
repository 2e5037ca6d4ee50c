"""Apple's REST API for obtaining and revoking a refresh token."""

from dataclasses import dataclass
from datetime import timedelta
from typing import Self

import httpx
import jwt

from alongside.clock import get_current_time
from alongside.settings import Settings

# A key fetch and a code exchange together must end before the app's 15-second timeout.
PROVIDER_TIMEOUT_SECONDS = 5
CLIENT_SECRET_ALGORITHM = "ES256"
CLIENT_SECRET_LIFETIME = timedelta(minutes=5)


@dataclass(frozen=True)
class AppleTokenClient:
    """Each request raises `httpx.HTTPError` if Apple is unreachable or refuses it."""

    origin: str
    client_id: str
    team_id: str
    key_id: str
    private_key: jwt.Key

    @classmethod
    def from_settings(cls, settings: Settings, origin: str) -> Self:
        if not (
            settings.apple_client_id
            and settings.apple_team_id
            and settings.apple_key_id
            and settings.apple_private_key
        ):
            raise ValueError(
                "APPLE_CLIENT_ID requires APPLE_TEAM_ID, APPLE_KEY_ID and APPLE_PRIVATE_KEY"
            )
        # Environment files often hold a PEM on one line, with escaped line breaks.
        private_key_pem = settings.apple_private_key.get_secret_value().replace("\\n", "\n")
        return cls(
            origin=origin,
            client_id=settings.apple_client_id,
            team_id=settings.apple_team_id,
            key_id=settings.apple_key_id,
            private_key=jwt.Key.load(private_key_pem, CLIENT_SECRET_ALGORITHM),
        )

    async def fetch_refresh_token(self, authorization_code: str, redirect_uri: str) -> str:
        response = await self._post_form(
            "/auth/token",
            grant_type="authorization_code",
            code=authorization_code,
            redirect_uri=redirect_uri,
        )
        return str(response.json()["refresh_token"])

    async def revoke_refresh_token(self, refresh_token: str) -> None:
        await self._post_form("/auth/revoke", token=refresh_token, token_type_hint="refresh_token")

    async def _post_form(self, path: str, **fields: str) -> httpx.Response:
        credentials = {"client_id": self.client_id, "client_secret": self._create_client_secret()}
        async with httpx.AsyncClient(timeout=PROVIDER_TIMEOUT_SECONDS) as client:
            response = await client.post(f"{self.origin}{path}", data=credentials | fields)
        return response.raise_for_status()

    def _create_client_secret(self) -> str:
        now = get_current_time()
        claims = {
            "iss": self.team_id,
            "sub": self.client_id,
            "aud": self.origin,
            "iat": now,
            "exp": now + CLIENT_SECRET_LIFETIME,
        }
        return jwt.encode(claims, self.private_key, headers={"kid": self.key_id})
