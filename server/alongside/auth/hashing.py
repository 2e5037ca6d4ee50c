import hmac
from uuid import UUID

from alongside.settings import Settings


def compute_keyed_hash(settings: Settings, value: str) -> str:
    """HMAC with SECRET_KEY, so that a copy of the database is not enough to test guesses."""
    # The prefix separates this use of the key from JWT signatures.
    message = f"sign-in:{value}".encode()
    return hmac.digest(settings.secret_key.get_secret_value().encode(), message, "sha256").hex()


def hash_sign_in_code(settings: Settings, sign_in_email_id: UUID, code: str) -> str:
    """Salted with the row's id, so that equal codes have different hashes."""
    return compute_keyed_hash(settings, f"{sign_in_email_id}:{code}")
