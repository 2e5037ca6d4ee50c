import asyncio
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from pathlib import Path
from typing import BinaryIO

from alongside.errors import ErrorCode, InvalidInputError
from alongside.media.photos import PHOTO_FORMATS, decode_photo, write_image_variants
from alongside.media.storage import MediaVariant, count_variant_bytes, flush_variants
from alongside.media.videos import convert_video
from alongside.models.media import MediaPurpose, MediaType

# Bounds the memory and CPU that decoding takes in one process. Further uploads wait in order.
CONVERSION_EXECUTOR = ThreadPoolExecutor(max_workers=2, thread_name_prefix="media_conversion")


@dataclass(frozen=True)
class ConversionResult:
    media_type: MediaType
    byte_count: int


async def convert_upload(
    file_descriptor: int, purpose: MediaPurpose, output_directory: Path
) -> ConversionResult:
    """Identify the upload by decoding it, and write its variants to `output_directory`."""

    def run_conversion() -> ConversionResult:
        output_directory.mkdir()
        with open(file_descriptor, "rb", closefd=False) as file:
            media_type = write_variants(file, purpose, output_directory)
        flush_variants(output_directory)
        return ConversionResult(media_type, count_variant_bytes(output_directory))

    return await asyncio.get_running_loop().run_in_executor(CONVERSION_EXECUTOR, run_conversion)


def write_variants(file: BinaryIO, purpose: MediaPurpose, output_directory: Path) -> MediaType:
    if photo := decode_photo(file):
        write_image_variants(photo, output_directory)
        return MediaType.PHOTO
    if purpose is MediaPurpose.AVATAR:
        raise InvalidInputError(
            ErrorCode.MEDIA_UNSUPPORTED, f"purpose=avatar requires one of {PHOTO_FORMATS=}"
        )
    file.seek(0)
    poster = convert_video(file, output_directory / MediaVariant.VIDEO)
    write_image_variants(poster, output_directory)
    return MediaType.VIDEO
