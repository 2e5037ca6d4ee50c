from pathlib import Path
from typing import Annotated, Literal

from pydantic import AfterValidator, Field, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

Origin = Annotated[
    str, Field(pattern=r"^https?://[^/]+/?$"), AfterValidator(lambda url: url.rstrip("/"))
]


class Settings(BaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: str
    database_pool_size: int = Field(default=10, ge=1)
    # Limits each statement of a request, and its wait for a connection. The app waits 15 seconds.
    database_timeout_seconds: float = Field(default=10, gt=0)
    redis_url: str
    # Separates deployments that share a Redis server; pub/sub ignores the database index.
    redis_key_prefix: str = "alongside"
    secret_key: SecretStr = Field(min_length=32)
    public_url: Origin
    support_email: str

    media_directory: Path
    team_storage_limit_bytes: int = 5_000_000_000

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_from: str

    ios_bundle_id: str = "app.alongside.mobile"
    android_package: str = "app.alongside.mobile"
    android_certificate_sha256: str | None = None
    app_store_url: str | None = None
    play_store_url: str | None = None

    google_client_id: str | None = None
    apple_client_id: str | None = None
    apple_team_id: str | None = None
    apple_key_id: str | None = None
    apple_private_key: SecretStr | None = None


def load_settings() -> Settings:
    """Read the environment, or exit with one line that names each missing or invalid variable."""
    try:
        return Settings()
    except ValidationError as error:
        problems = [f"{str(item['loc'][0]).upper()} ({item['msg']})" for item in error.errors()]
        raise SystemExit(f"Invalid environment variables: {', '.join(problems)}") from None
