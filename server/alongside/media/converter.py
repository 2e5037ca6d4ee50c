"""The child process that identifies an upload by decoding it, and writes its variants.

It reads the upload from stdin. On an expected failure it prints a JSON `code` and `detail`.
It imports neither settings nor models, which would add seconds to each start.
"""

import json
import os
import sys
from argparse import ArgumentParser
from pathlib import Path
from typing import BinaryIO, NoReturn

from alongside.errors import ErrorCode, InvalidInputError
from alongside.media.photos import PHOTO_FORMATS, decode_photo, write_image_variants
from alongside.media.variants import MediaVariant
from alongside.media.videos import convert_video


def write_variants(file: BinaryIO, output_directory: Path, is_video_allowed: bool) -> None:
    if photo := decode_photo(file):
        write_image_variants(photo, output_directory)
    elif is_video_allowed:
        file.seek(0)
        poster = convert_video(file, output_directory / MediaVariant.VIDEO)
        write_image_variants(poster, output_directory)
    else:
        raise InvalidInputError(ErrorCode.MEDIA_UNSUPPORTED, f"file is none of {PHOTO_FORMATS=}")


def flush_variants(output_directory: Path) -> None:
    for path in output_directory.iterdir():
        with path.open("rb+") as file:
            os.fsync(file)


def exit_with_error(code: ErrorCode, detail: str) -> NoReturn:
    print(json.dumps({"code": code, "detail": detail}))
    sys.exit(1)


def main() -> None:
    parser = ArgumentParser()
    parser.add_argument("output_directory", type=Path)
    parser.add_argument("--allow-video", action="store_true")
    arguments = parser.parse_args()
    try:
        arguments.output_directory.mkdir()
        write_variants(sys.stdin.buffer, arguments.output_directory, arguments.allow_video)
        flush_variants(arguments.output_directory)
    except InvalidInputError as error:
        exit_with_error(error.code, error.detail)
    except OSError as error:
        exit_with_error(ErrorCode.SERVICE_UNAVAILABLE, f"disk write set errno={error.errno}")


if __name__ == "__main__":
    main()
