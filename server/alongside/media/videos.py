import errno
from pathlib import Path
from typing import BinaryIO

import av
from av.container import InputContainer
from PIL import Image

from alongside.errors import ErrorCode, InvalidInputError
from alongside.limits import MAX_VIDEO_DURATION_SECONDS
from alongside.media.remux import ALLOWED_CODECS, remux_video, select_video_stream

MAX_FRAME_PIXEL_COUNT = 4096 * 4096
DECODER_OPTIONS = {"max_pixels": str(MAX_FRAME_PIXEL_COUNT)}
DEMUXER_OPTIONS = {
    "codec_whitelist": ",".join(ALLOWED_CODECS),
    # FFmpeg may open no file or URL that the upload refers to.
    "protocol_whitelist": "none",
    "enable_drefs": "0",
}
DURATION_TOLERANCE_SECONDS = 0.5
DISK_WRITE_ERRNOS = (errno.ENOSPC, errno.EDQUOT, errno.EFBIG, errno.EROFS)


def convert_video(file: BinaryIO, output_path: Path) -> Image.Image:
    """Write `file` to `output_path` as an MP4 without metadata, and return its poster frame."""
    try:
        with open_video(file) as source:
            declared_seconds = require_allowed_duration(source)
            remux_video(source, output_path)
        with output_path.open("rb") as output_file, open_video(output_file) as output:
            # The source's header can declare a longer or shorter duration than its packets have.
            if require_allowed_duration(output) < declared_seconds - DURATION_TOLERANCE_SECONDS:
                raise InvalidInputError(ErrorCode.MEDIA_UNSUPPORTED, "video is truncated")
            return decode_poster(output)
    except (av.FFmpegError, OSError) as error:
        # Corrupt data can also raise OSError, by making FFmpeg seek to an invalid offset.
        if error.errno in DISK_WRITE_ERRNOS:
            raise
        raise InvalidInputError(
            ErrorCode.MEDIA_UNSUPPORTED, "file is not a supported photo or a decodable MP4 or MOV"
        ) from error


def open_video(file: BinaryIO) -> InputContainer:
    # Naming the MP4 and MOV demuxer skips format detection, which would also accept playlists.
    return av.open(
        file,
        "r",
        format="mov",
        options=DECODER_OPTIONS,
        container_options=DEMUXER_OPTIONS,
    )


def require_allowed_duration(container: InputContainer) -> float:
    duration_seconds = (container.duration or 0) / av.time_base
    # Whole seconds, because iOS truncates the duration that the app checks.
    if int(duration_seconds) > MAX_VIDEO_DURATION_SECONDS:
        raise InvalidInputError(
            ErrorCode.VIDEO_TOO_LONG,
            f"duration_seconds={int(duration_seconds)} exceeds {MAX_VIDEO_DURATION_SECONDS=}",
        )
    return duration_seconds


def decode_poster(container: InputContainer) -> Image.Image:
    stream = select_video_stream(container)
    stream.codec_context.options = dict(DECODER_OPTIONS)
    frame = next(container.decode(stream), None)
    if frame is None:
        raise InvalidInputError(ErrorCode.MEDIA_UNSUPPORTED, "video has no decodable frame")
    poster: Image.Image = frame.to_image()
    return poster.rotate(frame.rotation, expand=True)
