from io import BytesIO
from typing import IO

from PIL import Image, ImageOps

from verandah.errors import InvalidInputError

# A small file can decode to gigabytes, on the server and on every phone that opens it.
MAX_PIXEL_COUNT = 25_000_000
# The limit of the JPEG format. Each row of a PNG costs memory, however narrow it is.
MAX_EDGE_PX = 65_535
THUMBNAIL_EDGE_PX = 480
THUMBNAIL_QUALITY = 70


def create_thumbnail(content: IO[bytes]) -> BytesIO:
    """Return a small upright JPEG. Decoding also proves that the image is complete."""
    thumbnail = BytesIO()
    try:
        with Image.open(content, formats=["JPEG", "PNG"]) as image:
            if image.width * image.height > MAX_PIXEL_COUNT or max(image.size) > MAX_EDGE_PX:
                raise Image.DecompressionBombError
            image.thumbnail((THUMBNAIL_EDGE_PX, THUMBNAIL_EDGE_PX))
            image.load()
            upright_image = _apply_orientation(image)
            _remove_transparency(upright_image).save(thumbnail, "JPEG", quality=THUMBNAIL_QUALITY)
    except Image.DecompressionBombError as error:
        raise InvalidInputError(
            f"image exceeds the limit of {MAX_PIXEL_COUNT} pixels, or {MAX_EDGE_PX} on an edge",
            code="image_too_large",
        ) from error
    # Pillow reports a damaged file with any of these.
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidInputError("image cannot be decoded", code="damaged_file") from error
    content.seek(0)
    thumbnail.seek(0)
    return thumbnail


def _apply_orientation(image: Image.Image) -> Image.Image:
    try:
        return ImageOps.exif_transpose(image)
    # Damaged EXIF data raises almost any type of error, and is no reason to refuse the pixels.
    except Exception:
        return image


def _remove_transparency(image: Image.Image) -> Image.Image:
    """Composite on white: JPEG has no alpha channel, and a transparent pixel is often black."""
    background = Image.new("RGBA", image.size, "white")
    return Image.alpha_composite(background, image.convert("RGBA")).convert("RGB")
