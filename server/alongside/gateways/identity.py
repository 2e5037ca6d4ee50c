from dataclasses import dataclass
from typing import Protocol

from alongside.models.sign_in import Provider
from alongside.settings import Settings


@dataclass(frozen=True)
class VerifiedIdentity:
    subject: str
    verified_email: str | None


class IdentityProvider(Protocol):
    async def verify_id_token(self, id_token: str, nonce: str) -> VerifiedIdentity: ...


def create_identity_providers(settings: Settings) -> dict[Provider, IdentityProvider]:
    return {}
