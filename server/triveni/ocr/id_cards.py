"""Extracts a PAN or Aadhaar card's fields. A full Aadhaar number never leaves this module."""

import re
from collections.abc import Sequence

from triveni.ocr.dates import find_dates
from triveni.ocr.layout import Layout, Phrase, Word
from triveni.ocr.mentions import find_best_mention, find_mentions
from triveni.ocr.names import find_names, format_name
from triveni.ocr.schemas import IdCardScan, IdDocumentType

PAN_PATTERN = re.compile(r"\b([A-Z0-9]{5}) ?([0-9OISBZ]{4}) ?([A-Z0-9])\b")
# A 16-digit virtual ID is not the Aadhaar number.
AADHAAR_PATTERN = re.compile(r"(?<![\d/])(?<!\d{4} )[\dXx]{4}\s?[\dXx]{4}\s?(\d{4})(?! ?\d)")
DIGITS_TO_LETTERS = str.maketrans("015827", "OISBZZ")
LETTERS_TO_DIGITS = str.maketrans("OISBZ", "01582")
CARD_TEXT_PATTERN = re.compile(r"government|govt|india|income|department|authority|unique|card", re.IGNORECASE)
RELATIVE_LABEL = r"father|mother|husband|\b[sdwc] o$"


def find_pan(text: str) -> str | None:
    """A PAN's layout tells letters from digits, so look-alike characters are corrected."""
    for prefix, digits, suffix in PAN_PATTERN.findall(text):
        pan: str = (
            prefix.translate(DIGITS_TO_LETTERS)
            + digits.translate(LETTERS_TO_DIGITS)
            + suffix.translate(DIGITS_TO_LETTERS)
        )
        if re.fullmatch(r"[A-Z]{5}\d{4}[A-Z]", pan) and not prefix.isdigit() and not digits.isalpha():
            return pan
    return None


def read_holder_name(layout: Layout, birth_phrase: Phrase | None, *, is_pan: bool) -> str | None:
    names = [
        mention
        for mention in find_mentions(layout, find_names)
        if not CARD_TEXT_PATTERN.search(mention.phrase.text) and not mention.has_label(RELATIVE_LABEL)
    ]
    whole_names = [mention for mention in names if mention.words[-1] == mention.phrase.words[-1]]
    if labelled_name := find_best_mention(whole_names, lambda mention: mention.score_labels({r"\bname$": 1})):
        return format_name(labelled_name.value)
    # Without labels, a PAN card lists the holder before the father, and Aadhaar has the name just above the birth date.
    names_above = [
        mention
        for mention in whole_names
        if mention.is_legible and birth_phrase and mention.phrase.middle < birth_phrase.middle
    ]
    return format_name(names_above[0 if is_pan else -1].value) if names_above else None


def extract_id_card(words: Sequence[Word]) -> IdCardScan:
    layout = Layout(words)
    document_type, id_number = None, find_pan(layout.text)
    if id_number:
        document_type = IdDocumentType.PAN
    elif aadhaar := AADHAAR_PATTERN.search(layout.text):
        document_type, id_number = IdDocumentType.AADHAAR, f"XXXXXXXX{aadhaar[1]}"
    dates = [mention for mention in find_mentions(layout, find_dates) if not mention.has_label("issue|download|print")]
    birth = find_best_mention(dates, lambda mention: 1 + mention.has_label(r"birth|\bdob\b"))
    birth_year_phrase = next((phrase for phrase in layout.phrases if "birth" in phrase.text.lower()), None)
    return IdCardScan(
        document_type=document_type,
        name=read_holder_name(
            layout, birth.phrase if birth else birth_year_phrase, is_pan=document_type == IdDocumentType.PAN
        ),
        dob=birth.value if birth else None,
        id_number=id_number,
    )
