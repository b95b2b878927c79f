import io

from PIL import Image, ImageOps

from triveni.core.errors import ApiError, ErrorCode, FieldErrorCode, InvalidInputError

MAX_PIXEL_COUNT = 50_000_000
IMAGE_FORMATS = ["JPEG", "PNG", "WEBP"]


def decode_image(content: bytes) -> Image.Image:
    """Return the image upright. Its size is checked from the header, before any pixel is decoded."""
    size_error = ApiError(413, ErrorCode.BODY_TOO_LARGE, f"image exceeds max_pixel_count={MAX_PIXEL_COUNT}")
    try:
        image = Image.open(io.BytesIO(content), formats=IMAGE_FORMATS)
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise size_error
        return ImageOps.exif_transpose(image)
    except Image.DecompressionBombError:
        raise size_error from None
    except (OSError, SyntaxError, ValueError):
        raise InvalidInputError(
            {"file": FieldErrorCode.IMAGE_INVALID}, "file is not a readable JPEG, PNG or WebP image"
        ) from None
