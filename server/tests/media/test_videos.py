from io import BytesIO

import av
import pytest
from PIL import Image

from tests.support.media_files import (
    add_video_stream,
    build_container,
    build_packet,
    build_video,
    encode_noise_frames,
    encode_silence,
)
from tests.support.responses import get_error

LATITUDE = b"48.8577"
LOCATION = "+48.8577+002.2950/"
# MP4 stores the location tag as fixed-point numbers in this box.
LOCATION_BOX_TYPE = b"loci"

pytestmark = pytest.mark.usefixtures("team")


def write_container_tags(container):
    container.metadata.update({"location": LOCATION, "comment": LOCATION})
    container.mux(encode_noise_frames(add_video_stream(container), 1))


def write_stream_tags(container):
    stream = add_video_stream(container)
    stream.metadata.update({"handler_name": LOCATION, "title": LOCATION, "encoder": LOCATION})
    container.mux(encode_noise_frames(stream, 1))


def write_data_track(container):
    video_stream = add_video_stream(container)
    data_stream = container.add_data_stream("bin_data")
    container.mux(encode_noise_frames(video_stream, 1))
    container.mux(build_packet(data_stream, LOCATION.encode()))


def write_sei_user_data(container):
    stream = add_video_stream(container, frame_rate=1)
    [keyframe] = encode_noise_frames(stream, 1)
    user_data = b"u" * 16 + LOCATION.encode()
    sei_unit = b"\x00\x00\x00\x01\x06\x05" + bytes([len(user_data)]) + user_data + b"\x80"
    container.mux(build_packet(stream, sei_unit + bytes(keyframe)))


def write_audio_only(container):
    container.mux(encode_silence(container.add_stream("aac", rate=8000), 1))


def write_oversized_frame(container):
    stream = add_video_stream(container, size=(4112, 4096), frame_rate=1)
    stream.codec_context.options = {"preset": "ultrafast"}
    container.mux(stream.encode(av.VideoFrame.from_image(Image.new("RGB", (16, 16)))))
    container.mux(stream.encode())


def open_video(content):
    return av.open(BytesIO(content))


@pytest.mark.parametrize("container_format", ["mp4", "mov"])
@pytest.mark.parametrize("codec", ["h264", "hevc"])
async def test_served_video_decodes_to_the_uploaded_frames(convert_file, codec, container_format):
    video = build_video(codec=codec, container_format=container_format)
    expected_images = [frame.to_image() for frame in open_video(video).decode(video=0)]

    content = await convert_file(video, "video.mp4")

    assert [frame.to_image() for frame in open_video(content).decode(video=0)] == expected_images


async def test_audio_is_retained(convert_file):
    content = await convert_file(build_video(audio_codec="aac"), "video.mp4")

    assert sum(frame.samples for frame in open_video(content).decode(audio=0)) >= 8000


@pytest.mark.parametrize(
    ("write_streams", "container_format"),
    [
        (write_container_tags, "mp4"),
        (write_container_tags, "mov"),
        (write_stream_tags, "mp4"),
        (write_stream_tags, "mov"),
        (write_data_track, "mp4"),
        (write_sei_user_data, "mp4"),
    ],
)
async def test_coordinates_are_not_served(convert_file, write_streams, container_format):
    video = build_container(write_streams, container_format)
    assert LATITUDE in video

    assert LATITUDE not in await convert_file(video, "video.mp4")


async def test_binary_location_box_is_not_served(convert_file):
    video = build_container(write_container_tags)
    assert LOCATION_BOX_TYPE in video

    assert LOCATION_BOX_TYPE not in await convert_file(video, "video.mp4")


async def test_sei_user_data_in_the_hevc_header_is_not_served(convert_file):
    encoder_signature = b"x265 (build"
    video = build_video(codec="hevc")
    assert encoder_signature in video

    assert encoder_signature not in await convert_file(video, "video.mp4")


@pytest.mark.parametrize("container_format", ["mp4", "mov"])
async def test_rotation_is_retained(convert_file, container_format):
    video = build_video(rotation=-90, container_format=container_format)

    content = await convert_file(video, "video.mp4")

    assert next(open_video(content).decode(video=0)).rotation == -90


@pytest.mark.parametrize("variant", ["full.jpg", "card.jpg"])
async def test_poster_of_a_rotated_video_is_upright(convert_file, variant):
    content = await convert_file(build_video(rotation=-90), variant)

    assert Image.open(BytesIO(content)).size == (48, 64)


async def test_index_precedes_the_media_data(convert_file):
    content = await convert_file(build_video(), "video.mp4")

    assert content.index(b"moov") < content.index(b"mdat")


async def test_hevc_has_the_codec_tag_that_ios_plays(convert_file):
    content = await convert_file(build_video(codec="hevc"), "video.mp4")

    assert open_video(content).streams.video[0].codec_context.codec_tag == "hvc1"


async def test_video_under_61_seconds_is_accepted(upload_file, goer):
    response = await upload_file(goer, build_video(duration_seconds=60.9))

    assert response.json()["mediaType"] == "video"


@pytest.mark.parametrize("duration_seconds", [61, 90])
async def test_longer_video_is_refused(upload_file, goer, duration_seconds):
    response = await upload_file(goer, build_video(duration_seconds))

    assert get_error(response) == (422, "video_too_long")


@pytest.mark.parametrize(
    "build_content",
    [
        pytest.param(lambda: build_video(container_format="matroska"), id="matroska"),
        pytest.param(lambda: build_video(codec="mpeg4"), id="mpeg4_video"),
        pytest.param(lambda: build_video(audio_codec="flac"), id="flac_audio"),
        pytest.param(lambda: build_container(write_audio_only), id="audio_only"),
        pytest.param(lambda: build_container(write_oversized_frame), id="oversized_frame"),
        pytest.param(lambda: build_video(5)[:20_000], id="missing_index"),
        pytest.param(lambda: build_video(5, movflags="+faststart")[:20_000], id="truncated"),
    ],
)
async def test_unsupported_video_is_refused_and_not_stored(
    upload_file, goer, list_media_paths, build_content
):
    response = await upload_file(goer, build_content())

    assert get_error(response) == (422, "media_unsupported")
    assert list_media_paths() == []


@pytest.mark.parametrize(
    "playlist",
    [
        pytest.param(b"ffconcat version 1.0\nfile segment.mp4\n", id="concat"),
        pytest.param(
            b"#EXTM3U\n#EXT-X-TARGETDURATION:1\n#EXTINF:1,\nsegment.mp4\n#EXT-X-ENDLIST\n", id="hls"
        ),
    ],
)
async def test_playlist_of_a_local_video_is_refused(
    upload_file, goer, tmp_path, monkeypatch, playlist
):
    (tmp_path / "segment.mp4").write_bytes(build_video())
    monkeypatch.chdir(tmp_path)

    response = await upload_file(goer, playlist)

    assert response.json()["code"] == "media_unsupported"


async def test_video_is_refused_as_an_avatar(upload_file, goer):
    response = await upload_file(goer, build_video(), purpose="avatar")

    assert response.json()["code"] == "media_unsupported"
