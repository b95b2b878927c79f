"""Reads the policyholder's name, and not the nominee's, the agent's or another member's."""

import itertools
import re
from collections.abc import Iterator

from triveni.ocr.layout import SAME_LINE_DISTANCE, WRAPPED_LINE_DISTANCE, Layout, Phrase
from triveni.ocr.mentions import Mention, Reading, find_best_mention, find_mentions, find_row_label
from triveni.ocr.vocabulary import has_label_word

TITLE = r"(?:mrs|mr|ms|miss|dr|shri|sri|smt|kum|m ?/ ?s|mis|messrs)"
TITLE_PATTERN = re.compile(rf"\b{TITLE}(?:[.,] ?| )", re.IGNORECASE)
NAME_WORD_PATTERN = re.compile(r"\(?[A-Z][A-Za-z.'\u2019-]*\)?|&")
COMPANY_SUFFIX_PATTERN = re.compile(r"\b(ltd|limited|llp)\.?$", re.IGNORECASE)
LABEL_END = (
    r"( name| details| person| member)?(( and| full) address|(?<=name) address)?( is)?"
    r"( mrs?| ms| m s| mis| miss| dr| shri| sri| smt| \w)?$"
)
NAME_LABELS = {
    rf"(policy ?holder|proposer|policy owner|employer){LABEL_END}": 5.0,
    rf"(insured|assured|customer|client|travell?er|applicant|owner|passenger){LABEL_END}": 4.0,
    rf"(\bdear|issued to|in favou?r of|certify that|certifies that|\bhello|\bhi){LABEL_END}": 3.0,
    rf"^(\w{{1,4}} )*name{LABEL_END}": 2.5,
    rf"^to{LABEL_END}|^(mrs?|ms|m s|shri|smt)$|member{LABEL_END}": 1.0,
}
OTHER_PERSON_LABEL = (
    r"nominee|agent|advisor|broker|intermediary|father|spouse|appointee|beneficiary|bank|relation"
    r"|sum (insured|assured)|^address of"
)
MIN_RELIABLE_SCORE = 2
MAX_NAME_WORD_COUNT = 8


def is_name_word(word: str) -> bool:
    return NAME_WORD_PATTERN.fullmatch(word) is not None and not has_label_word(word)


def find_names(text: str) -> Iterator[tuple[str, int, int]]:
    """Yield each run of capitalized words that are neither a title nor part of a label."""
    untitled_text = TITLE_PATTERN.sub(lambda match: ":" * len(match[0]), text)
    tokens = re.finditer(r"[^\s:,;]+|[:,;]", untitled_text)
    for is_name, token_group in itertools.groupby(tokens, key=lambda token: is_name_word(token[0])):
        run = list(token_group)
        name = text[run[0].start() : run[-1].end()].strip(" .&-")
        if is_name and len(run) <= MAX_NAME_WORD_COUNT and re.search(r"[A-Za-z]{3}", name):
            yield name, run[0].start(), run[-1].end()


def format_name(name: str) -> str:
    return name.title() if name.isupper() else name


def score_name(mention: Mention[str]) -> float:
    score = mention.score_labels(NAME_LABELS, OTHER_PERSON_LABEL)
    is_other_person = re.search(OTHER_PERSON_LABEL, mention.row_label) or (
        re.search(OTHER_PERSON_LABEL, mention.heading) and score < 3.5
    )
    # Text that goes on with a label word, such as "Father Name", is itself a label.
    following_words = mention.phrase.words[mention.phrase.words.index(mention.words[-1]) + 1 :]
    starts_label = mention.words[-1].text.endswith(":") or any(
        word.text[0] == ":" or (word.text[0].isupper() and has_label_word(word.text)) for word in following_words[:1]
    )
    return 0 if is_other_person else score * (0.45 if " " not in mention.value else 1) * (0.4 if starts_label else 1)


def find_continuation(layout: Layout, mention: Mention[str]) -> Phrase | None:
    """Return the second line of a name that wraps in its cell."""
    below = layout.find_below(mention.phrase, WRAPPED_LINE_DISTANCE)
    if below is None or mention.words[-1] != mention.phrase.words[-1] or COMPANY_SUFFIX_PATTERN.search(mention.value):
        return None
    has_same_label = find_row_label(layout, below) in ("", find_row_label(layout, mention.phrase))
    is_next_label = mention.words[0] != mention.phrase.words[0] and any(
        other.shares_column(mention.phrase) for other in layout.list_row(below, SAME_LINE_DISTANCE)
    )
    is_name = all(is_name_word(word.text) for word in below.words)
    return below if is_name and has_same_label and not is_next_label else None


def read_policyholder(layout: Layout) -> Reading[str] | None:
    mention = find_best_mention(find_mentions(layout, find_names), score_name)
    if mention is None:
        return None
    if continuation := find_continuation(layout, mention):
        return Reading(format_name(f"{mention.value} {continuation.text.rstrip('.')}"), is_reliable=False)
    return Reading(
        format_name(mention.value), mention.is_legible and score_name(mention) >= MIN_RELIABLE_SCORE, mention.words
    )
