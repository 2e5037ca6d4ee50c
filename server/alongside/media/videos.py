import errno
from pathlib import Path
from typing import BinaryIO

import av
from av.bitstream import BitStreamFilterContext
from av.container import InputContainer
from PIL import Image

from alongside.errors import ErrorCode, InvalidInputError
from alongside.limits import MAX_VIDEO_DURATION_SECONDS

# The allowed video codecs, with the NAL unit types of their slices and parameter sets. The other
# types are dropped, because some cameras write coordinates into SEI units.
NAL_UNIT_TYPES_BY_CODEC = {"h264": "1-5|7-8", "hevc": "0-34"}
AUDIO_CODEC = "aac"
MAX_FRAME_PIXEL_COUNT = 4096 * 4096
DECODER_OPTIONS = {"max_pixels": str(MAX_FRAME_PIXEL_COUNT)}
DEMUXER_OPTIONS = {
    "codec_whitelist": ",".join([*NAL_UNIT_TYPES_BY_CODEC, AUDIO_CODEC]),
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
    except av.FFmpegError as error:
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


def get_codec_name(stream: av.VideoStream | av.AudioStream) -> str | None:
    """Return None for a codec that FFmpeg cannot decode."""
    return stream.codec_context.name if stream.codec_context else None


def select_video_stream(container: InputContainer) -> av.VideoStream:
    for stream in container.streams.video:
        if get_codec_name(stream) in NAL_UNIT_TYPES_BY_CODEC:
            return stream
    raise InvalidInputError(ErrorCode.MEDIA_UNSUPPORTED, "file has no H.264 or HEVC video stream")


def select_audio_stream(container: InputContainer) -> av.AudioStream:
    for stream in container.streams.audio:
        if get_codec_name(stream) == AUDIO_CODEC:
            return stream
    raise InvalidInputError(ErrorCode.MEDIA_UNSUPPORTED, "video has audio but no AAC stream")


def remux_video(source: InputContainer, output_path: Path) -> None:
    """Copy the packets of one video and one audio stream, and so no tag, chapter or data track."""
    video_stream = select_video_stream(source)
    audio_streams = [select_audio_stream(source)] if source.streams.audio else []
    codec_name = video_stream.codec_context.name
    with av.open(output_path, "w", format="mp4", options={"movflags": "+faststart"}) as output:
        output_streams = {
            stream.index: output.add_stream_from_template(stream)
            for stream in [video_stream, *audio_streams]
        }
        output_video_stream = output.streams.video[0]
        nal_unit_filter = BitStreamFilterContext(
            f"filter_units=pass_types={NAL_UNIT_TYPES_BY_CODEC[codec_name]}",
            video_stream,
            output_video_stream,
        )
        if codec_name == "hevc":
            # iOS does not play FFmpeg's default tag, `hev1`.
            output_video_stream.codec_context.codec_tag = "hvc1"

        for source_packet in source.demux(video_stream, *audio_streams):
            # The demuxer ends each stream with an empty packet.
            if source_packet.size == 0:
                continue
            is_video = source_packet.stream_index == video_stream.index
            output_stream = output_streams[source_packet.stream_index]
            for packet in nal_unit_filter.filter(source_packet) if is_video else [source_packet]:
                packet.stream = output_stream
                output.mux(packet)


def decode_poster(container: InputContainer) -> Image.Image:
    stream = select_video_stream(container)
    stream.codec_context.options = dict(DECODER_OPTIONS)
    frame = next(container.decode(stream), None)
    if frame is None:
        raise InvalidInputError(ErrorCode.MEDIA_UNSUPPORTED, "video has no decodable frame")
    poster: Image.Image = frame.to_image()
    return poster.rotate(frame.rotation, expand=True)
