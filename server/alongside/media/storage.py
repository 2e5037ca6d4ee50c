"""The layout on disk: MEDIA_DIRECTORY/<key>/<variant>."""

import shutil
from contextlib import suppress
from datetime import datetime
from pathlib import Path
from uuid import UUID

from alongside.media.variants import MediaVariant
from alongside.settings import Settings


def get_variant_directory(settings: Settings, key: UUID) -> Path:
    return settings.media_directory / str(key)


def get_variant_path(settings: Settings, key: UUID, variant: MediaVariant) -> Path:
    return get_variant_directory(settings, key) / variant


def delete_variants(settings: Settings, key: UUID) -> None:
    with suppress(FileNotFoundError):
        shutil.rmtree(get_variant_directory(settings, key))


def list_stored_keys(settings: Settings, modified_before: datetime) -> set[UUID]:
    keys = set()
    for path in settings.media_directory.glob("*"):
        # Skips an entry that was deleted meanwhile, or whose name is not a key (`lost+found`).
        with suppress(FileNotFoundError, ValueError):
            if path.stat().st_mtime < modified_before.timestamp():
                keys.add(UUID(path.name))
    return keys
