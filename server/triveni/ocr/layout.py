"""Groups positioned words into phrases and finds a phrase's neighbours."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from statistics import median

# A gap of this many character widths separates two table cells or columns.
COLUMN_GAP_WIDTH = 1.7
# Vertical distances between line centres, in text heights.
SAME_LINE_DISTANCE = 0.5
SAME_ROW_DISTANCE = 1.1
WRAPPED_LINE_DISTANCE = 2.0
NEXT_ROW_DISTANCE = 4.5
# Neighbour searches are quadratic, so these bound the time that a very dense document takes.
MAX_WORD_COUNT = 3000
MAX_PHRASE_COUNT = 700


@dataclass(frozen=True)
class Word:
    """Coordinates grow rightwards and downwards. `confidence` is from 0 to 100."""

    text: str
    left: float
    top: float
    right: float
    bottom: float
    confidence: float = 100

    @property
    def middle(self) -> float:
        return (self.top + self.bottom) / 2

    @property
    def height(self) -> float:
        return self.bottom - self.top


class Phrase:
    """Adjacent words of one line: a table cell's line, or a line of a paragraph."""

    def __init__(self, words: Sequence[Word]) -> None:
        self.words = words
        self.text = " ".join(word.text for word in words)
        self.left = words[0].left
        self.right = words[-1].right
        self.middle = median(word.middle for word in words)

    def list_words_between(self, start_index: int, end_index: int) -> list[Word]:
        """Return the words that overlap `text[start_index:end_index]`."""
        first_word_index = self.text.count(" ", 0, start_index)
        return list(self.words[first_word_index : self.text.count(" ", 0, end_index) + 1])

    def shares_column(self, other: "Phrase") -> bool:
        return self.left < other.right and other.left < self.right


def measure_gap(words: Sequence[Word], next_word: Word) -> float:
    """Return the gap before `next_word`, in character widths."""
    nearby_words = [*words[-4:], next_word]
    total_width = sum(word.right - word.left for word in nearby_words)
    character_width = total_width / sum(len(word.text) for word in nearby_words)
    return (next_word.left - words[-1].right) / max(character_width, 0.1)


def group_phrases(words: Iterable[Word], text_height: float) -> list[Phrase]:
    """Chain each word to its left neighbour, which also follows a line that slopes or curves."""
    groups: list[list[Word]] = []
    for word in sorted(words, key=lambda word: word.left):
        max_distance = SAME_LINE_DISTANCE * max(text_height, min(word.height, 1.5 * text_height))
        candidates = [
            group
            for group in groups
            if any(abs(other.middle - word.middle) <= max_distance for other in group[-2:])
            and -1.5 < measure_gap(group, word) < COLUMN_GAP_WIDTH
        ]
        if candidates:
            min(candidates, key=lambda group: abs(group[-1].middle - word.middle)).append(word)
        else:
            groups.append([word])
    return [Phrase(group) for group in groups]


def sort_in_reading_order(phrases: Iterable[Phrase], text_height: float) -> list[Phrase]:
    lines: list[list[Phrase]] = []
    for phrase in sorted(phrases, key=lambda phrase: phrase.middle):
        if lines and phrase.middle - lines[-1][0].middle <= SAME_LINE_DISTANCE * text_height:
            lines[-1].append(phrase)
        else:
            lines.append([phrase])
    return [phrase for line in lines for phrase in sorted(line, key=lambda phrase: phrase.left)]


class Layout:
    def __init__(self, words: Sequence[Word]) -> None:
        self.text_height = median(word.height for word in words) if words else 1.0
        self.is_exact = all(word.confidence == 100 for word in words)
        phrases = [
            phrase
            for phrase in group_phrases(words[:MAX_WORD_COUNT], self.text_height)
            if any(map(str.isalnum, phrase.text))
        ]
        self.phrases = sort_in_reading_order(phrases, self.text_height)[:MAX_PHRASE_COUNT]
        self.text = "\n".join(phrase.text for phrase in self.phrases)

    def measure_distance(self, upper: Phrase, lower: Phrase) -> float:
        """Return how far `lower` is beneath `upper`, in text heights."""
        return (lower.middle - upper.middle) / max(self.text_height, 0.1)

    def list_row(self, phrase: Phrase, max_distance: float = SAME_ROW_DISTANCE) -> list[Phrase]:
        return [
            other
            for other in self.phrases
            if abs(self.measure_distance(other, phrase)) <= max_distance and not other.shares_column(phrase)
        ]

    def list_left(self, phrase: Phrase) -> list[Phrase]:
        """Return one phrase per column to the left of `phrase`, nearest first."""
        row = [other for other in self.list_row(phrase) if other.left < phrase.left]
        columns: list[Phrase] = []
        for other in sorted(row, key=lambda other: abs(other.middle - phrase.middle)):
            if not any(other.shares_column(column) for column in columns):
                columns.append(other)
        return sorted(columns, key=lambda other: -other.right)

    def find_above(self, phrase: Phrase, max_distance: float = NEXT_ROW_DISTANCE) -> Phrase | None:
        for other in reversed(self.phrases):
            if (
                other.shares_column(phrase)
                and SAME_LINE_DISTANCE < self.measure_distance(other, phrase) <= max_distance
            ):
                return other
        return None

    def find_below(self, phrase: Phrase, max_distance: float = NEXT_ROW_DISTANCE) -> Phrase | None:
        for other in self.phrases:
            if (
                other.shares_column(phrase)
                and SAME_LINE_DISTANCE < self.measure_distance(phrase, other) <= max_distance
            ):
                return other
        return None
