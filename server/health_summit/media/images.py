"""Validates and re-encodes uploaded images."""

from io import BytesIO

from PIL import Image, ImageOps
from pillow_heif import register_heif_opener

from health_summit.errors import InvalidInputError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "HEIF")
MAX_INPUT_PIXELS = 50_000_000
JPEG_QUALITY = 85

register_heif_opener()


def encode_image(content: bytes, max_edge: int) -> bytes:
    """Return `content` as an upright JPEG without metadata, at most `max_edge` pixels a side."""
    try:
        with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as source:
            if source.width * source.height > MAX_INPUT_PIXELS:
                raise Image.DecompressionBombError
            source.thumbnail((max_edge, max_edge))
            upright = ImageOps.exif_transpose(source).convert("RGBA")
    except Image.DecompressionBombError:
        message = f"The image exceeds {MAX_INPUT_PIXELS} pixels."
        raise InvalidInputError({"file": [message]}, code="image_too_large") from None
    except (OSError, ValueError, SyntaxError, EOFError):
        message = f"The file is not a readable image ({', '.join(ACCEPTED_FORMATS)})."
        raise InvalidInputError({"file": [message]}, code="image_unreadable") from None

    # A new image carries none of the source's metadata.
    flattened = Image.new("RGB", upright.size, "white")
    flattened.paste(upright, mask=upright)
    output = BytesIO()
    flattened.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
