"""Runs `converter` as a child process.

Decoding one 4K frame takes over 100 MB, and a corrupt file can crash or hang a native decoder.
In a child process, neither affects the API's other requests.
"""

import asyncio
import subprocess
import sys
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from pathlib import Path

import structlog

from alongside.errors import ApplicationError, ErrorCode, InvalidInputError, UnavailableError
from alongside.media.variants import MediaVariant
from alongside.models.media import MediaPurpose, MediaType
from alongside.schemas import ErrorResponse

logger = structlog.get_logger()

# -P keeps the working directory off the import path.
CONVERTER_COMMAND = (sys.executable, "-P", "-m", "alongside.media.converter")
CONVERSION_TIMEOUT_SECONDS = 50
# Bounds the converters of one API process. Further uploads wait in order.
CONVERSION_EXECUTOR = ThreadPoolExecutor(max_workers=2, thread_name_prefix="media_conversion")


@dataclass(frozen=True)
class ConversionResult:
    media_type: MediaType
    byte_count: int


async def convert_upload(
    file_descriptor: int, purpose: MediaPurpose, output_directory: Path
) -> ConversionResult:
    return await asyncio.get_running_loop().run_in_executor(
        CONVERSION_EXECUTOR, run_converter, file_descriptor, purpose, output_directory
    )


def run_converter(
    file_descriptor: int, purpose: MediaPurpose, output_directory: Path
) -> ConversionResult:
    options = ["--allow-video"] if purpose is MediaPurpose.STORY else []
    try:
        subprocess.run(
            [*CONVERTER_COMMAND, *options, output_directory],
            stdin=file_descriptor,
            capture_output=True,
            timeout=CONVERSION_TIMEOUT_SECONDS,
            check=True,
        )
    except (subprocess.CalledProcessError, subprocess.TimeoutExpired) as error:
        raise build_conversion_error(error) from error

    byte_counts = {path.name: path.stat().st_size for path in output_directory.iterdir()}
    media_type = MediaType.VIDEO if MediaVariant.VIDEO in byte_counts else MediaType.PHOTO
    return ConversionResult(media_type, sum(byte_counts.values()))


def build_conversion_error(
    error: subprocess.CalledProcessError | subprocess.TimeoutExpired,
) -> ApplicationError:
    failure = ErrorResponse.model_validate_json(error.stdout) if error.stdout else None
    if failure and failure.code is not ErrorCode.SERVICE_UNAVAILABLE:
        return InvalidInputError(failure.code, failure.detail)
    # stderr is not logged, because a decoder's messages can quote the file's metadata.
    logger.error("media_conversion_failed", reason=failure.detail if failure else str(error))
    return UnavailableError(ErrorCode.SERVICE_UNAVAILABLE, "media converter process failed")
