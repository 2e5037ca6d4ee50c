"""The layout on disk: MEDIA_DIRECTORY/<key>/<variant>."""

import os
import shutil
from contextlib import suppress
from datetime import datetime
from enum import StrEnum
from pathlib import Path
from uuid import UUID

from alongside.settings import Settings


class MediaVariant(StrEnum):
    """A stored file. The JPEG variants of a video hold its poster frame."""

    FULL = "full.jpg"
    CARD = "card.jpg"
    VIDEO = "video.mp4"


def get_variant_directory(settings: Settings, key: UUID) -> Path:
    return settings.media_directory / str(key)


def flush_variants(variant_directory: Path) -> None:
    for path in variant_directory.iterdir():
        with path.open("rb+") as file:
            os.fsync(file)


def count_variant_bytes(variant_directory: Path) -> int:
    return sum(path.stat().st_size for path in variant_directory.iterdir())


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
