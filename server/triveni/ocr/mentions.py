"""Finds the values on a page, each with the labels before it, left of it and above it."""

import re
from collections.abc import Callable, Iterator, Mapping
from dataclasses import dataclass
from typing import Generic, TypeVar

from triveni.ocr.layout import SAME_LINE_DISTANCE, WRAPPED_LINE_DISTANCE, Layout, Phrase, Word
from triveni.ocr.vocabulary import normalize_label

ValueT = TypeVar("ValueT")
# Yields each value in a text with its start and end index.
ValueFinder = Callable[[str], Iterator[tuple[ValueT, int, int]]]
# Maps a pattern over a normalized label to the score that it gives the value.
LabelScores = Mapping[str, float]

MIN_WORD_CONFIDENCE = 75
MIN_PARAGRAPH_WORD_COUNT = 9
MAX_INLINE_LABEL_WORD_COUNT = 7
MAX_WRAPPED_LINE_COUNT = 2
MAX_HEADING_DISTANCE = 10
COLUMN_HEADER_WEIGHT = 0.9

VALUE_PATTERN = re.compile(r"\d{3}|\d[/.-]\d+[/.-]\d")
LABELLED_TEXT_PATTERN = re.compile(r"[A-Za-z.)] ?: ?\w")
# Words that can stand before a value without being its label.
FILLER_PATTERN = re.compile(r"\b(rs|inr|usd|from|to|till|hrs|hours|midnight|noon|of|on|at|am|pm|mrs?|ms|\w)\b")
UNFINISHED_LABEL_PATTERN = re.compile(r"(\b(of|the|and|for|previous|expiring)|[&/])$", re.IGNORECASE)
HEADING_PATTERN = re.compile(r"^\D{0,40}\b(details|particulars|information)\b[^\d:]{0,40}:?$", re.IGNORECASE)


@dataclass(frozen=True)
class Reading(Generic[ValueT]):
    """A field's value. It is reliable if it was read clearly under a known label, or passed a cross-check."""

    value: ValueT
    is_reliable: bool
    words: tuple[Word, ...] = ()


@dataclass(frozen=True)
class Mention(Generic[ValueT]):
    value: ValueT
    phrase: Phrase
    words: tuple[Word, ...]
    row_label: str
    column_label: str
    heading: str

    @property
    def is_legible(self) -> bool:
        return all(word.confidence >= MIN_WORD_CONFIDENCE for word in self.words)

    def has_label(self, pattern: str) -> bool:
        return any(re.search(pattern, label) for label in (self.row_label, self.column_label))

    def score_labels(self, scores: LabelScores, excluded_pattern: str | None = None) -> float:
        """Return the best score of a label that does not match `excluded_pattern`, or 0."""
        matching_scores = [
            score * weight
            for label, weight in ((self.row_label, 1), (self.column_label, COLUMN_HEADER_WEIGHT))
            if not (excluded_pattern and re.search(excluded_pattern, label))
            for pattern, score in scores.items()
            if re.search(pattern, label)
        ]
        return max(matching_scores, default=0)


def is_label(phrase: Phrase) -> bool:
    has_value = VALUE_PATTERN.search(phrase.text) or LABELLED_TEXT_PATTERN.search(phrase.text)
    return not has_value and len(phrase.words) <= MIN_PARAGRAPH_WORD_COUNT + 2


def has_only_filler(text: str) -> bool:
    return not FILLER_PATTERN.sub("", normalize_label(text)).strip()


def has_own_value(layout: Layout, label: Phrase, value: Phrase) -> bool:
    """Return whether the line of `label` has another phrase in the column of `value`."""
    return any(
        other is not value and other.shares_column(value) for other in layout.list_row(label, SAME_LINE_DISTANCE)
    )


def join_wrapped_label(layout: Layout, label: Phrase, value: Phrase) -> str:
    """Return the text of the cell that `label` is a line of."""

    def is_same_cell(line: Phrase, upper_line: Phrase) -> bool:
        is_unfinished = UNFINISHED_LABEL_PATTERN.search(upper_line.text) is not None
        return line is not value and is_label(line) and (is_unfinished or not has_own_value(layout, line, value))

    lines = [label]
    for _ in range(MAX_WRAPPED_LINE_COUNT):
        above = layout.find_above(lines[0], WRAPPED_LINE_DISTANCE)
        if above and is_same_cell(above, above) and not HEADING_PATTERN.match(above.text):
            lines.insert(0, above)
        below = layout.find_below(lines[-1], WRAPPED_LINE_DISTANCE)
        if below and is_same_cell(below, lines[-1]):
            lines.append(below)
    return " ".join(line.text for line in lines)


def find_row_label(layout: Layout, phrase: Phrase) -> str:
    filler = ""
    for other in layout.list_left(phrase):
        if not is_label(other):
            break
        label = join_wrapped_label(layout, other, phrase)
        if not has_only_filler(label):
            return f"{label} {filler}"
        filler = f"{other.text} {filler}"
    return filler


def find_column_label(layout: Layout, phrase: Phrase) -> str:
    above = layout.find_above(phrase)
    return join_wrapped_label(layout, above, phrase) if above and is_label(above) else ""


def find_inline_label(layout: Layout, phrase: Phrase, start_index: int) -> str:
    """Return the words between the previous value and `start_index`, following a paragraph over its line break."""
    text = phrase.text[:start_index]
    above = layout.find_above(phrase, WRAPPED_LINE_DISTANCE + 1)
    if (
        above
        and len(above.words) >= MIN_PARAGRAPH_WORD_COUNT
        and ":" not in text
        and above.right >= phrase.right - 10 * layout.text_height
    ):
        text = f"{above.text} {text}"
    clause = re.split(r"\d{3}\S*|(?<=[a-z]{5})\. ", text)[-1]
    return " ".join(normalize_label(clause).split()[-MAX_INLINE_LABEL_WORD_COUNT:])


def find_heading(layout: Layout, phrase: Phrase) -> str:
    for other in reversed(layout.phrases):
        is_near = SAME_LINE_DISTANCE < layout.measure_distance(other, phrase) <= MAX_HEADING_DISTANCE
        if is_near and other.left < phrase.right and HEADING_PATTERN.match(other.text):
            return normalize_label(other.text)
    return ""


def find_mentions(layout: Layout, find_values: ValueFinder[ValueT]) -> list[Mention[ValueT]]:
    """Return the mentions in reading order."""
    mentions = []
    for phrase in layout.phrases:
        for value, start_index, end_index in find_values(phrase.text):
            row_label, column_label = find_inline_label(layout, phrase, start_index), ""
            prefix = phrase.text[:start_index]
            if has_only_filler(prefix):
                if cell_label := find_row_label(layout, phrase):
                    row_label = normalize_label(f"{cell_label} {prefix}")
                column_label = normalize_label(find_column_label(layout, phrase))
            words = tuple(phrase.list_words_between(start_index, end_index))
            mentions.append(Mention(value, phrase, words, row_label, column_label, find_heading(layout, phrase)))
    return mentions


def find_best_mention(
    mentions: list[Mention[ValueT]], calculate_score: Callable[[Mention[ValueT]], float]
) -> Mention[ValueT] | None:
    """Return the first mention with the highest score, if that score is positive."""
    best_mention = max(mentions, key=calculate_score, default=None)
    return best_mention if best_mention and calculate_score(best_mention) > 0 else None
