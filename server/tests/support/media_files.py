"""Builds photos and videos in memory."""

import random
from fractions import Fraction
from io import BytesIO
from pathlib import Path
from tempfile import TemporaryDirectory

import av
from PIL import Image
from pillow_heif import register_heif_opener

register_heif_opener()

AUDIO_SAMPLE_RATE = 8000
AUDIO_FRAME_SAMPLE_COUNT = 1024
ENCODER_OPTIONS = {"hevc": {"x265-params": "log-level=none:pools=none"}}


def encode_image(image, image_format="JPEG", **save_options):
    buffer = BytesIO()
    image.save(buffer, image_format, **save_options)
    return buffer.getvalue()


def build_photo(size=(64, 48), image_format="JPEG", **save_options):
    return encode_image(Image.new("RGB", size, "teal"), image_format, **save_options)


def add_video_stream(container, codec="h264", size=(64, 48), frame_rate=10):
    stream = container.add_stream(codec, rate=frame_rate, options=ENCODER_OPTIONS.get(codec))
    stream.codec_context.width, stream.codec_context.height = size
    return stream


def encode_noise_frames(stream, duration_seconds):
    generator = random.Random(0)
    size = (stream.codec_context.width, stream.codec_context.height)
    for _ in range(round(duration_seconds * stream.average_rate)):
        image = Image.frombytes("RGB", size, generator.randbytes(size[0] * size[1] * 3))
        yield from stream.encode(av.VideoFrame.from_image(image))
    yield from stream.encode()


def encode_silence(stream, duration_seconds):
    for pts in range(0, int(duration_seconds * AUDIO_SAMPLE_RATE), AUDIO_FRAME_SAMPLE_COUNT):
        frame = av.AudioFrame("s16", "mono", AUDIO_FRAME_SAMPLE_COUNT)
        frame.planes[0].update(bytes(frame.planes[0].buffer_size))
        frame.sample_rate, frame.pts = AUDIO_SAMPLE_RATE, pts
        yield from stream.encode(frame)
    yield from stream.encode()


def build_container(write_streams, container_format="mp4", **options):
    """Return the bytes of a container after `write_streams(container)` has filled it."""
    with TemporaryDirectory() as directory:
        path = Path(directory) / "video"
        with av.open(path, "w", container_format, options=options) as container:
            write_streams(container)
        return path.read_bytes()


def build_video(duration_seconds=1, codec="h264", audio_codec=None, rotation=0, **options):
    def write_streams(container):
        video_stream = add_video_stream(container, codec)
        video_stream.set_display_rotation(rotation)
        packets = list(encode_noise_frames(video_stream, duration_seconds))
        if audio_codec:
            audio_stream = container.add_stream(audio_codec, rate=AUDIO_SAMPLE_RATE)
            packets += encode_silence(audio_stream, duration_seconds)
        container.mux(packets)

    return build_container(write_streams, **options)


def build_packet(stream, content, start_second=0):
    """Return a keyframe packet that lasts one second."""
    packet = av.Packet(content)
    packet.stream = stream
    packet.time_base = Fraction(1)
    packet.pts = packet.dts = start_second
    packet.duration = 1
    packet.is_keyframe = True
    return packet


def build_large_video(byte_count):
    """Return a valid 1080p video of at least `byte_count` bytes, which repeats one keyframe."""

    def write_streams(container):
        stream = add_video_stream(container, size=(1920, 1080), frame_rate=1)
        stream.codec_context.options = {"preset": "ultrafast", "qp": "10"}
        [keyframe] = encode_noise_frames(stream, duration_seconds=1)
        for second in range(byte_count // keyframe.size + 1):
            container.mux(build_packet(stream, bytes(keyframe), second))

    return build_container(write_streams)
