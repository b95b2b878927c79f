"""The words that labels are made of. They repair misread labels and tell a label from a name."""

import re
from functools import lru_cache

from rapidfuzz import fuzz, process

LABEL_WORD_TEXT = """
    aadhaar account address advisor age agency agent amount appointee assured assurance base basic beneficiary birth
    branch broker certificate chassis client code commencement commences contact cover coverage customer date dated dear
    declared details dob effective email employer end engine expires expiring expiry father female final floater from
    gender gross gst gstin holder id idv inception installment instalment insurance insured insurer intermediary issue
    issued liability male maturity matures member mobile name net no nominee number occupation of owner package pan
    payable period permanent person phone plan policy policyholder premium previous product proposal proposer receipt
    registration relation relationship renewal risk schedule self signature spouse start sum tax term the till to
    total traveler traveller type valid validity value vehicle
"""
LABEL_WORDS = frozenset(LABEL_WORD_TEXT.split())
SORTED_LABEL_WORDS = sorted(LABEL_WORDS)
MIN_REPAIRABLE_LENGTH = 5
MIN_SIMILARITY = 80


@lru_cache(maxsize=4096)
def repair_word(word: str) -> str:
    if len(word) < MIN_REPAIRABLE_LENGTH or word in LABEL_WORDS:
        return word
    match = process.extractOne(word, SORTED_LABEL_WORDS, scorer=fuzz.ratio, score_cutoff=MIN_SIMILARITY)
    return match[0] if match else word


def split_words(text: str) -> list[str]:
    """Return the lower-case words of `text`, without possessive endings, digits or punctuation."""
    return re.findall(r"[a-z]+", re.sub(r"['\u2019]s\b", "", text.lower()).replace("#", " no "))


def normalize_label(text: str) -> str:
    return " ".join(repair_word(word) for word in split_words(text))


def has_label_word(text: str) -> bool:
    return not LABEL_WORDS.isdisjoint(split_words(text))
