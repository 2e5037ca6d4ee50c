import re
import secrets
import unicodedata

from alongside.models.team import InviteCode

# A-Z and 2-9 without the look-alikes I, O, S, 5, Z, 2, B and 8.
CODE_ALPHABET = "ACDEFGHJKLMNPQRTUVWXY34679"
CODE_LENGTH = 8

# Every team has exactly one live code. It may be used up.
IS_LIVE_CODE = InviteCode.revoked_at.is_(None)


def generate_code() -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))


def normalize_code(text: str) -> str:
    """Fold case and full-width forms, and drop separators and invisible characters."""
    return re.sub(r"[^A-Z0-9]", "", unicodedata.normalize("NFKC", text).upper())
