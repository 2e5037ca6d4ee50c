from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageCms

from tests.support.media_files import build_photo, encode_image
from tests.support.responses import get_error

LOCATION = b"48.8577N 2.2950E"

pytestmark = pytest.mark.usefixtures("team")


def build_exif(orientation=1):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif[ExifTags.IFD.GPSInfo] = {
        ExifTags.GPS.GPSLatitude: (48.0, 51.0, 27.7),
        ExifTags.GPS.GPSAreaInformation: LOCATION,
    }
    return exif.tobytes()


def open_image(content):
    return Image.open(BytesIO(content))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "GIF", "HEIF"])
async def test_supported_format_is_served_as_jpeg(convert_file, image_format):
    content = await convert_file(build_photo(image_format=image_format), "full.jpg")

    assert open_image(content).format == "JPEG"


async def test_photo_with_orientation_tag_is_served_upright_without_exif(convert_file):
    photo = build_photo((2000, 1500), exif=build_exif(orientation=6))

    image = open_image(await convert_file(photo, "full.jpg"))

    assert image.size == (1500, 2000)
    assert dict(image.getexif()) == {}


async def test_heic_photo_with_orientation_tag_is_rotated_once(convert_file):
    photo = build_photo((128, 64), "HEIF", exif=build_exif(orientation=6))

    assert open_image(await convert_file(photo, "full.jpg")).size == (64, 128)


@pytest.mark.parametrize(
    ("image_format", "metadata_name"),
    [
        ("JPEG", "exif"),
        ("JPEG", "xmp"),
        ("JPEG", "comment"),
        ("JPEG", "icc_profile"),
        ("HEIF", "exif"),
        ("PNG", "exif"),
        ("WEBP", "xmp"),
        ("GIF", "comment"),
    ],
)
async def test_location_in_metadata_is_in_neither_variant(
    upload_file, goer, settings, image_format, metadata_name
):
    metadata = {metadata_name: build_exif() if metadata_name == "exif" else LOCATION}
    photo = build_photo(image_format=image_format, **metadata)
    assert LOCATION in photo

    await upload_file(goer, photo)

    variant_paths = settings.media_directory.glob("*/*")
    assert [LOCATION in path.read_bytes() for path in variant_paths] == [False, False]


async def test_motion_photo_trailer_is_not_served(convert_file):
    assert LOCATION not in await convert_file(build_photo() + LOCATION, "full.jpg")


@pytest.mark.parametrize(
    ("size", "variant", "expected_size"),
    [
        ((4096, 1024), "full.jpg", (2048, 512)),
        ((4096, 1024), "card.jpg", (1024, 256)),
        ((300, 200), "full.jpg", (300, 200)),
    ],
)
async def test_variant_is_limited_in_size_and_never_enlarged(
    convert_file, size, variant, expected_size
):
    assert open_image(await convert_file(build_photo(size), variant)).size == expected_size


async def test_transparent_pixels_become_white(convert_file):
    photo = encode_image(Image.new("RGBA", (8, 8), (0, 0, 0, 0)), "PNG")

    assert open_image(await convert_file(photo, "full.jpg")).getpixel((0, 0)) == (255, 255, 255)


async def test_color_profile_is_applied_to_the_pixels(convert_file):
    srgb_profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    red_blue_swapped_profile = (
        srgb_profile.replace(b"rXYZ", b"_XYZ").replace(b"bXYZ", b"rXYZ").replace(b"_XYZ", b"bXYZ")
    )
    photo = encode_image(Image.new("RGB", (8, 8), "red"), icc_profile=red_blue_swapped_profile)

    image = open_image(await convert_file(photo, "full.jpg"))

    assert image.getpixel((0, 0)) == pytest.approx((0, 0, 255), abs=5)


@pytest.mark.parametrize("size", [(8000, 7000), (20000, 10000)])
async def test_photo_over_the_pixel_limit_is_refused(upload_file, goer, size):
    response = await upload_file(goer, encode_image(Image.new("1", size), "PNG"))

    assert get_error(response) == (422, "photo_too_large")


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"<svg xmlns='http://www.w3.org/2000/svg'/>", id="svg"),
        pytest.param(build_photo(image_format="TIFF"), id="tiff"),
        pytest.param(build_photo(image_format="EPS"), id="eps"),
        pytest.param(build_photo((640, 480))[:2000], id="truncated_jpeg"),
    ],
)
async def test_unsupported_file_is_refused_and_not_stored(
    upload_file, goer, list_media_paths, content
):
    response = await upload_file(goer, content)

    assert get_error(response) == (422, "media_unsupported")
    assert list_media_paths() == []
