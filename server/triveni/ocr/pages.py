"""Prepares an image and recognizes its words, whichever way up it is."""

from collections.abc import Callable
from statistics import mean
from typing import NamedTuple

from PIL import Image, ImageOps

from triveni.ocr.cleaning import clean_card, clean_page
from triveni.ocr.deskewing import deskew_image, is_sideways
from triveni.ocr.layout import Word
from triveni.ocr.tesseract import Recognizer, Segmentation

MIN_UPRIGHT_CONFIDENCE = 60


class PageFormat(NamedTuple):
    long_side: int
    clean_image: Callable[[Image.Image], Image.Image]


class RecognizedPage(NamedTuple):
    """`words` has the coordinates of `image`, which is upright and cleaned."""

    image: Image.Image
    words: list[Word]

    @property
    def confidence(self) -> float:
        return mean(word.confidence for word in self.words) if self.words else 0


POLICY_FORMAT = PageFormat(2900, clean_page)
CARD_FORMAT = PageFormat(1400, clean_card)


def convert_to_grayscale(image: Image.Image, long_side: int) -> Image.Image:
    if image.has_transparency_data:
        image = Image.alpha_composite(Image.new("RGBA", image.size, "white"), image.convert("RGBA"))
    scale = long_side / max(image.size)
    size = (max(1, round(image.width * scale)), max(1, round(image.height * scale)))
    return ImageOps.grayscale(image).resize(size, Image.Resampling.BICUBIC)


def recognize_page(recognizer: Recognizer, image: Image.Image, page_format: PageFormat) -> RecognizedPage:
    grayscale = convert_to_grayscale(image, page_format.long_side)

    def recognize_rotated(clockwise_degrees: int) -> RecognizedPage:
        cleaned = page_format.clean_image(deskew_image(grayscale.rotate(-clockwise_degrees, expand=True)))
        return RecognizedPage(cleaned, recognizer.recognize_words(cleaned, Segmentation.SPARSE))

    # Orientation detection is slow, so it runs only for a page that is sideways or reads badly.
    rotation = recognizer.detect_rotation(clean_card(grayscale)) if is_sideways(grayscale) else 0
    page = recognize_rotated(rotation)
    if page.confidence >= MIN_UPRIGHT_CONFIDENCE or not page.words:
        return page
    rotated_page = recognize_rotated(rotation + (recognizer.detect_rotation(page.image) or 180))
    return max(page, rotated_page, key=lambda candidate: candidate.confidence)
