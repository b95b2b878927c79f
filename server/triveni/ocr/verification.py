"""Reads a value again by itself. A number or a name has no arithmetic check, so agreement is the only evidence."""

from collections import Counter

from PIL import Image, ImageOps
from rapidfuzz import fuzz

from triveni.ocr.layout import Layout, Word
from triveni.ocr.mentions import Reading, ValueFinder
from triveni.ocr.tesseract import Recognizer, Segmentation

CROP_MARGIN = 6
LINE_GAP = 30
# Tesseract scales every line to one height, so only a change of aspect ratio gives an independent reading.
WIDTH_SCALES = (0.85, 1.2, 1.45)
MIN_SIMILARITY = 70


def build_variants_image(page: Image.Image, words: tuple[Word, ...]) -> Image.Image:
    """Return an image with one line of `words` per width scale."""
    top, bottom = min(word.top for word in words), max(word.bottom for word in words)
    crop = page.crop(
        (words[0].left - CROP_MARGIN, top - CROP_MARGIN, words[-1].right + CROP_MARGIN, bottom + CROP_MARGIN)
    )
    line_height = crop.height + LINE_GAP
    image = Image.new("L", (round(crop.width * max(WIDTH_SCALES)), line_height * len(WIDTH_SCALES)), "white")
    for index, scale in enumerate(WIDTH_SCALES):
        image.paste(crop.resize((round(crop.width * scale), crop.height)), (0, index * line_height))
    return ImageOps.expand(ImageOps.scale(image, 1.5), LINE_GAP, "white")


def get_comparison_key(value: str) -> str:
    return value.replace(" ", "").casefold()


def verify_reading(
    recognizer: Recognizer, page: Image.Image, reading: Reading[str], find_values: ValueFinder[str]
) -> Reading[str]:
    """Return the most frequent of four readings. It stays reliable only if none of them differs."""
    if not reading.words:
        return reading
    layout = Layout(recognizer.recognize_words(build_variants_image(page, reading.words), Segmentation.BLOCK))
    values = [reading.value] + [
        value
        for phrase in layout.phrases
        for value, _, _ in find_values(phrase.text)
        if fuzz.ratio(value, reading.value, processor=get_comparison_key) >= MIN_SIMILARITY
    ]
    counts = Counter(map(get_comparison_key, values))
    best_value = max(values, key=lambda value: counts[get_comparison_key(value)])
    return Reading(best_value, reading.is_reliable and len(counts) == 1)
