"""Thumbnail validation and re-encoding."""

from io import BytesIO

from PIL import Image, ImageOps

THUMBNAIL_SIZE = (512, 512)
MAX_SOURCE_SIDE_PIXELS = 4096


class InvalidThumbnailError(ValueError):
    """The file is not a decodable PNG of an acceptable size."""


def normalize_thumbnail(content: bytes) -> bytes:
    """Re-encode a PNG as 512x512 RGBA without metadata, padding a non-square with transparency."""
    try:
        with Image.open(BytesIO(content), formats=["PNG"]) as source:
            # Image.open has read only the header so far.
            if max(source.size) > MAX_SOURCE_SIDE_PIXELS:
                raise ValueError(
                    f"width and height must be at most {MAX_SOURCE_SIDE_PIXELS}, got {source.size}"
                )
            thumbnail = ImageOps.pad(source.convert("RGBA"), THUMBNAIL_SIZE, color=(0, 0, 0, 0))
    except (OSError, ValueError, SyntaxError, Image.DecompressionBombError) as error:
        raise InvalidThumbnailError(str(error)) from error

    thumbnail.info.clear()
    output = BytesIO()
    thumbnail.save(output, format="PNG")
    return output.getvalue()
