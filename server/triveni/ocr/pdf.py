"""Reads a PDF's text layer, or renders its pages if it has none."""

import itertools
import threading
from collections.abc import Iterator
from contextlib import closing, contextmanager

import pypdfium2 as pdfium
from PIL import Image

from triveni.core.errors import FieldErrorCode, InvalidInputError
from triveni.ocr.layout import Word

MAX_TEXT_PAGE_COUNT = 4
MAX_RENDERED_PAGE_COUNT = 2
MAX_CHARACTERS_PER_PAGE = 10_000
# A scanner app adds a few words of its own to an image-only page.
MIN_TEXT_WORD_COUNT = 15
RENDERED_LONG_SIDE = 2800

# PDFium is not thread-safe, even across documents.
pdfium_lock = threading.Lock()


def is_pdf(content: bytes) -> bool:
    return b"%PDF-" in content[:1024]


def join_characters(characters: list[Word]) -> Word:
    top, bottom = min(character.top for character in characters), max(character.bottom for character in characters)
    # A font's box includes its line spacing. The inset makes it as high as the ink, as Tesseract's boxes are.
    inset = (bottom - top) * 0.14
    text = "".join(character.text for character in characters)
    return Word(text, characters[0].left, top + inset, characters[-1].right, bottom - inset)


def is_adjacent(previous: Word, character: Word) -> bool:
    tolerance = character.height / 3
    return (
        abs(character.middle - previous.middle) <= tolerance
        and previous.left - tolerance <= character.left <= previous.right + tolerance
    )


def read_page_words(page: pdfium.PdfPage, page_bottom: float) -> list[Word]:
    text_page = page.get_textpage()
    groups: list[list[Word]] = [[]]
    for index in range(min(text_page.count_chars(), MAX_CHARACTERS_PER_PAGE)):
        text = chr(pdfium.raw.FPDFText_GetUnicode(text_page, index))
        if text.isspace() or not text.isprintable():
            groups.append([])
            continue
        left, bottom, right, top = text_page.get_charbox(index, loose=True)
        character = Word(text, left, page_bottom - top, right, page_bottom - bottom)
        if groups[-1] and not is_adjacent(groups[-1][-1], character):
            groups.append([])
        groups[-1].append(character)
    return [join_characters(group) for group in groups if group]


@contextmanager
def open_pdf(content: bytes) -> Iterator[pdfium.PdfDocument]:
    try:
        with pdfium_lock, closing(pdfium.PdfDocument(content)) as document:
            yield document
    except pdfium.PdfiumError as error:
        if error.err_code in (pdfium.raw.FPDF_ERR_PASSWORD, pdfium.raw.FPDF_ERR_SECURITY):
            raise InvalidInputError(
                {"file": FieldErrorCode.PDF_ENCRYPTED}, "file is a password-protected PDF"
            ) from None
        raise InvalidInputError({"file": FieldErrorCode.PDF_INVALID}, "file is not a readable PDF") from None


def read_text_layer(content: bytes) -> list[Word]:
    """Return the words of the first pages, stacked as one long page, or none for a scanned PDF."""
    words: list[Word] = []
    page_bottom = 0.0
    with open_pdf(content) as document:
        for page in itertools.islice(document, MAX_TEXT_PAGE_COUNT):
            page_bottom += page.get_height()
            words += read_page_words(page, page_bottom)
    return words if len(words) >= MIN_TEXT_WORD_COUNT else []


def render_pages(content: bytes) -> list[Image.Image]:
    with open_pdf(content) as document:
        return [
            page.render(scale=RENDERED_LONG_SIDE / max(page.get_size()), grayscale=True).to_pil().copy()
            for page in itertools.islice(document, MAX_RENDERED_PAGE_COUNT)
        ]
