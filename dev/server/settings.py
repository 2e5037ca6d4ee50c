from pathlib import Path
from typing import Literal

from pydantic import SecretStr

from alongside.settings import Origin, Settings
from dev.server.databases import DATABASE_URL, REDIS_URL


class DevSettings(Settings):
    """Gives every required setting a default. Environment variables still take precedence."""

    database_url: str = DATABASE_URL
    redis_url: str = REDIS_URL
    redis_key_prefix: str = "alongside_dev"
    secret_key: SecretStr = SecretStr("development-key-that-is-not-a-secret")
    public_url: Origin = "http://localhost:8000"
    support_email: str = "support@alongside.example"
    media_directory: Path = Path("build/dev/media")
    smtp_host: str = "127.0.0.1"
    smtp_port: int = 8025
    smtp_security: Literal["starttls", "tls", "none"] = "none"
    mail_from: str = "Alongside <no-reply@alongside.example>"
