"""Copies a video's picture and sound, and nothing else, into a new MP4 without re-encoding."""

from pathlib import Path

import av
from av.bitstream import BitStreamFilterContext
from av.container import InputContainer, OutputContainer
from av.stream import Stream

from alongside.errors import ErrorCode, InvalidInputError

# The allowed video codecs, with the NAL unit types of their slices and parameter sets.
NAL_UNIT_TYPES_BY_CODEC = {"h264": "1-5|7-8", "hevc": "0-34"}
AUDIO_CODEC = "aac"
ALLOWED_CODECS = (*NAL_UNIT_TYPES_BY_CODEC, AUDIO_CODEC)


def remux_video(source: InputContainer, output_path: Path) -> None:
    video_stream = select_video_stream(source)
    nal_unit_filter = create_nal_unit_filter(video_stream)
    with av.open(output_path, "w", format="mp4", options={"movflags": "+faststart"}) as output:
        output_streams: dict[int, Stream] = {
            video_stream.index: add_video_stream(output, video_stream)
        }
        if source.streams.audio:
            audio_stream = select_audio_stream(source)
            output_streams[audio_stream.index] = output.add_stream_from_template(audio_stream)

        for source_packet in source.demux(*output_streams):
            # The demuxer ends each stream with an empty packet.
            if source_packet.size == 0:
                continue
            is_video = source_packet.stream_index == video_stream.index
            output_stream = output_streams[source_packet.stream_index]
            for packet in nal_unit_filter.filter(source_packet) if is_video else [source_packet]:
                packet.stream = output_stream
                output.mux(packet)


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


def create_nal_unit_filter(stream: av.VideoStream) -> BitStreamFilterContext:
    """Pass only slices and parameter sets, because some cameras write coordinates in SEI units."""
    codec_name = stream.codec_context.name
    return BitStreamFilterContext(
        f"{codec_name}_mp4toannexb,filter_units=pass_types={NAL_UNIT_TYPES_BY_CODEC[codec_name]}",
        stream,
    )


def add_video_stream(output: OutputContainer, template: av.VideoStream) -> av.VideoStream:
    stream = output.add_stream_from_template(template)
    # The codec header can hold SEI units too. The muxer rebuilds it from the filtered packets.
    stream.codec_context.extradata = None
    if template.codec_context.name == "hevc":
        # iOS does not play FFmpeg's default tag, `hev1`.
        stream.codec_context.codec_tag = "hvc1"
    return stream
