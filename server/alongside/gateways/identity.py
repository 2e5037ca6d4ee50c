"""Apple's and Google's ID token verification."""

import asyncio
import hashlib
from dataclasses import dataclass
from datetime import timedelta
from typing import Any

import jwt

from alongside.errors import ErrorCode, InvalidInputError, UnavailableError
from alongside.gateways.identity_tokens import PROVIDER_TIMEOUT_SECONDS, AppleTokenClient
from alongside.models.sign_in import Provider
from alongside.settings import Settings

APPLE_ORIGIN = "https://appleid.apple.com"
APPLE_KEYS_URL = f"{APPLE_ORIGIN}/auth/keys"
GOOGLE_KEYS_URL = "https://www.googleapis.com/oauth2/v3/certs"
ISSUERS_BY_PROVIDER = {
    Provider.APPLE: [APPLE_ORIGIN],
    Provider.GOOGLE: ["https://accounts.google.com", "accounts.google.com"],
}
ID_TOKEN_ALGORITHM = "RS256"
MAX_CLOCK_SKEW = timedelta(minutes=1)


@dataclass(frozen=True)
class VerifiedIdentity:
    provider: Provider
    subject: str
    verified_email: str | None


def hash_nonce(nonce: str) -> str:
    return hashlib.sha256(nonce.encode()).hexdigest()


def get_verified_email(claims: dict[str, Any]) -> str | None:
    email: str | None = claims.get("email")
    # Apple sends `email_verified` as a boolean or as a string.
    is_verified = claims.get("email_verified") in (True, "true")
    # Lowercasing maps some non-ASCII letters to ASCII, which would match another person's address.
    return email.lower() if email and is_verified and email.isascii() else None


@dataclass(frozen=True)
class IdentityProvider:
    provider: Provider
    client_id: str
    key_client: jwt.PyJWKClient
    # Only Apple requires a token to be revoked when the account is deleted.
    token_client: AppleTokenClient | None = None

    async def verify_id_token(self, id_token: str, nonce: str) -> VerifiedIdentity:
        """Verify signature, issuer, audience, expiry and the digest of the raw `nonce`."""
        try:
            claims = jwt.decode(
                id_token,
                await asyncio.to_thread(self._fetch_signing_key, id_token),
                [ID_TOKEN_ALGORITHM],
                audience=self.client_id,
                issuer=ISSUERS_BY_PROVIDER[self.provider],
                leeway=MAX_CLOCK_SKEW,
                options={"require": ["exp", "sub", "nonce"]},
            )
        except (jwt.InvalidTokenError, jwt.PyJWKClientError) as error:
            raise InvalidInputError(
                ErrorCode.ID_TOKEN_INVALID, f"idToken verification raised {type(error).__name__}"
            ) from error
        if claims["nonce"] != hash_nonce(nonce):
            raise InvalidInputError(
                ErrorCode.ID_TOKEN_INVALID, "idToken does not hold the SHA-256 of nonce"
            )
        return VerifiedIdentity(self.provider, claims["sub"], get_verified_email(claims))

    def _fetch_signing_key(self, id_token: str) -> jwt.PyJWK:
        try:
            return self.key_client.get_signing_key_from_jwt(id_token)
        # PyJWT passes on OSError for a reset connection and ValueError for a body that is not JSON.
        except (jwt.PyJWKClientConnectionError, jwt.PyJWKSetError, OSError, ValueError) as error:
            raise UnavailableError(
                ErrorCode.SERVICE_UNAVAILABLE,
                f"signing keys of provider={self.provider} are unavailable",
            ) from error


def create_identity_providers(settings: Settings) -> dict[Provider, IdentityProvider]:
    """Return the providers whose client id is set."""
    providers = {}
    if settings.apple_client_id:
        providers[Provider.APPLE] = IdentityProvider(
            Provider.APPLE,
            settings.apple_client_id,
            jwt.PyJWKClient(APPLE_KEYS_URL, timeout=PROVIDER_TIMEOUT_SECONDS),
            AppleTokenClient.from_settings(settings, APPLE_ORIGIN),
        )
    if settings.google_client_id:
        providers[Provider.GOOGLE] = IdentityProvider(
            Provider.GOOGLE,
            settings.google_client_id,
            jwt.PyJWKClient(GOOGLE_KEYS_URL, timeout=PROVIDER_TIMEOUT_SECONDS),
        )
    return providers
