"""The `alongside-migrate` command, which upgrades the database at DATABASE_URL."""

from alembic import command
from alembic.config import Config

from alongside.settings import load_settings


def create_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "alongside:migrations")
    return config


def upgrade_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")


def main() -> None:
    upgrade_database(load_settings().database_url)
