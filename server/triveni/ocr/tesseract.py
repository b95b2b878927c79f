"""Runs Tesseract within one request's time limit."""

import os
import time
from collections.abc import Iterator
from contextlib import contextmanager
from enum import IntEnum

import pytesseract
from PIL import Image

from triveni.core.errors import ApiError, ErrorCode
from triveni.ocr.layout import Word

TIMEOUT_SECONDS = 25
# Tesseract reports at most this. Only a PDF's text layer has a confidence of 100.
MAX_CONFIDENCE = 99

# pytesseract passes this process's environment on. Tesseract's own threads make concurrent scans much slower.
os.environ.setdefault("OMP_THREAD_LIMIT", "1")


class Segmentation(IntEnum):
    """Tesseract's page segmentation modes."""

    BLOCK = 6
    LINE = 7
    SPARSE = 11


def copy_uncompressed(image: Image.Image) -> Image.Image:
    """pytesseract writes its input in `image.format`, and by default as PNG, which is slow to encode."""
    copy = image.copy()
    copy.format = "BMP"
    return copy


class Recognizer:
    def __init__(self) -> None:
        self.deadline = time.monotonic() + TIMEOUT_SECONDS

    @contextmanager
    def limit_time(self) -> Iterator[float]:
        """Yield the seconds that are left, and report a timeout or a missing Tesseract as a 503."""
        try:
            yield max(self.deadline - time.monotonic(), 0.001)
        except (RuntimeError, pytesseract.TesseractNotFoundError) as error:
            raise ApiError(503, ErrorCode.OCR_UNAVAILABLE, f"Tesseract failed: {error}") from error

    def recognize_words(self, image: Image.Image, segmentation: Segmentation) -> list[Word]:
        config = f"--psm {segmentation.value} --dpi 250 -c tessedit_do_invert=0"
        with self.limit_time() as timeout:
            table = pytesseract.image_to_data(
                copy_uncompressed(image), "eng", config, output_type=pytesseract.Output.DICT, timeout=timeout
            )
        columns = (table.get(name, []) for name in ("text", "left", "top", "width", "height", "conf"))
        return [
            Word(stripped_text, left, top, left + width, top + height, min(confidence, MAX_CONFIDENCE))
            for text, left, top, width, height, confidence in zip(*columns, strict=True)
            # What is left of a table rule is read as one of these characters.
            if (stripped_text := text.replace(" ", "").strip("|_[]{}~\u2018\u201c\u2014"))
        ]

    def detect_rotation(self, image: Image.Image) -> int:
        """Return the clockwise rotation in degrees that makes the text upright, or 0 if there is too little text."""
        with self.limit_time() as timeout:
            try:
                result = pytesseract.image_to_osd(
                    copy_uncompressed(image),
                    config="--dpi 250 -c min_characters_to_try=20",
                    output_type=pytesseract.Output.DICT,
                    timeout=timeout,
                )
            except pytesseract.TesseractError:
                return 0
        return int(result["rotate"])
