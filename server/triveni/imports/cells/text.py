"""Compares words regardless of case, spacing and punctuation, and recognizes text that Excel has destroyed."""

import re
import unicodedata
from functools import lru_cache

from triveni.imports.problems import CellError, RowReason

# `\w` alone would split a Hindi word at each vowel sign.
WORD_PATTERN = re.compile(r"(?:[^\W_]|[\u0900-\u0963\u0966-\u0dff])+")
BLANK_TEXTS = {"", "-", "--", "---", "\u2013", "\u2014", ".", "na", "n/a", "n.a.", "n.a", "nil", "null", "none"}
HONORIFIC_PATTERN = re.compile(r"^(?:mr|mrs|ms|miss|shri|smt|dr|m s|messrs|श्री|श्रीमती) ")
ERROR_VALUE_PATTERN = re.compile(r"#{3,}|#(?:N/A|NAME\?|(?:DIV/0|NULL|NUM|REF|VALUE|SPILL|CALC)!)")
# Saving in a Western encoding turns each Hindi letter into a question mark.
LOST_LETTERS_PATTERN = re.compile(r"(?:^| )\?{3}|\ufffd")
# Indian scripts, typographic quotes and the rupee sign, after Excel has opened UTF-8 as Windows-1252.
MOJIBAKE_PATTERN = re.compile("\xe0[\xa4-\xb5]|\xe2\u20ac|\xe2\u201a\xb9")


def split_words(text: str) -> list[str]:
    return WORD_PATTERN.findall(unicodedata.normalize("NFKC", text).casefold().replace("&", " and "))


def build_text_key(text: str) -> str:
    return "".join(split_words(text))


def normalize_name(name: str) -> str:
    """Return `sunita deshpande` for `Smt. SUNITA Deshpande`."""
    return HONORIFIC_PATTERN.sub("", " ".join(split_words(name)))


# Linking one row asks for its name's key several times.
@lru_cache(maxsize=1)
def build_name_key(name: str) -> str:
    return normalize_name(name).replace(" ", "")


def is_blank(text: str) -> bool:
    return text.lower() in BLANK_TEXTS


def check_text_intact(text: str) -> None:
    if ERROR_VALUE_PATTERN.fullmatch(text):
        raise CellError(RowReason.CELL_ERROR)
    if LOST_LETTERS_PATTERN.search(text) or MOJIBAKE_PATTERN.search(text):
        raise CellError(RowReason.TEXT_DESTROYED)


def split_list(text: str) -> list[str]:
    return list(dict.fromkeys(item for part in re.split(r"[,;|]", text) if (item := part.strip())))
