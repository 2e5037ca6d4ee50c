from contextlib import suppress
from io import BytesIO
from pathlib import Path
from typing import BinaryIO

from PIL import Image, ImageCms, ImageOps, UnidentifiedImageError
from pillow_heif import register_heif_opener

from alongside.errors import ErrorCode, InvalidInputError
from alongside.media.variants import MediaVariant

register_heif_opener()

PHOTO_FORMATS = ("JPEG", "PNG", "WEBP", "GIF", "HEIF")
# Admits the full resolution of a 50-megapixel phone camera.
MAX_PHOTO_PIXEL_COUNT = 52_000_000
MAX_SIZES_BY_VARIANT = {MediaVariant.FULL: (2048, 2048), MediaVariant.CARD: (1024, 1024)}
JPEG_QUALITY = 82


def decode_photo(file: BinaryIO) -> Image.Image | None:
    """Return the upright sRGB pixels, or None if `file` is in none of `PHOTO_FORMATS`."""
    try:
        with Image.open(file, formats=PHOTO_FORMATS) as photo:
            if photo.width * photo.height > MAX_PHOTO_PIXEL_COUNT:
                raise Image.DecompressionBombError
            return normalize_photo(photo)
    except UnidentifiedImageError:
        return None
    except Image.DecompressionBombError as error:
        raise InvalidInputError(
            ErrorCode.PHOTO_TOO_LARGE, f"photo exceeds {MAX_PHOTO_PIXEL_COUNT=}"
        ) from error
    except Exception as error:
        # The decoders share no exception type for corrupt data.
        raise InvalidInputError(
            ErrorCode.MEDIA_UNSUPPORTED, f"decoding the photo raised {type(error).__name__}"
        ) from error


def normalize_photo(photo: Image.Image) -> Image.Image:
    # Resizing first lets the JPEG decoder work at a reduced scale.
    photo.thumbnail(MAX_SIZES_BY_VARIANT[MediaVariant.FULL])
    upright_photo = ImageOps.exif_transpose(photo).convert("RGBA")
    # A new image has no EXIF, XMP, comment or ICC profile for the encoder to copy.
    image = Image.new("RGB", upright_photo.size, "white")
    image.paste(upright_photo, mask=upright_photo)
    if icc_profile := photo.info.get("icc_profile"):
        # A corrupt or non-RGB profile leaves the pixels as they are.
        with suppress(ImageCms.PyCMSError):
            srgb_profile = ImageCms.createProfile("sRGB")
            ImageCms.profileToProfile(image, BytesIO(icc_profile), srgb_profile, inPlace=True)
    return image


def write_image_variants(image: Image.Image, output_directory: Path) -> None:
    for variant, max_size in MAX_SIZES_BY_VARIANT.items():
        resized_image = image.copy()
        resized_image.thumbnail(max_size)
        # Saving straight to a file on a nearly full disk truncates it without an error.
        buffer = BytesIO()
        resized_image.save(buffer, "JPEG", quality=JPEG_QUALITY, optimize=True)
        (output_directory / variant).write_bytes(buffer.getvalue())
