"""Reads the period of cover from the labels of two dates and the term between them."""

import datetime as dt
import itertools
import re
from collections.abc import Iterator
from contextlib import suppress
from typing import NamedTuple

from dateutil.relativedelta import relativedelta

from triveni.core.schemas import MAX_YEAR, MIN_YEAR
from triveni.ocr.layout import Layout
from triveni.ocr.mentions import Mention, Reading, find_best_mention, find_mentions, has_only_filler, is_label
from triveni.ocr.vocabulary import normalize_label

MONTH_NAMES = ["jan", "feb", "mar", "apr", "may", "jun", "jul", "aug", "sep", "oct", "nov", "dec"]
MONTH = rf"(?P<month>{'|'.join(MONTH_NAMES)})[a-z]*"
DAY = r"(?P<day>[\dO]?\d)(?: ?(?:st|nd|rd|th))?"
YEAR = r"(?P<year>(?:19|20|21)\d\d|\d\d(?![:.]\d))(?!\d)"
DATE_PATTERNS = [
    re.compile(pattern, re.IGNORECASE)
    for pattern in (
        rf"(?<![\d/]){DAY} ?[/.-] ?(?P<month>\d\d?) ?[/.-] ?{YEAR}(?!/)",
        rf"(?<!\d){DAY}(?: day)?(?: of)?[ /.-]{{0,3}}{MONTH}[ /.,'-]{{0,3}}{YEAR}",
        rf"\b{MONTH}\.? ?{DAY}[,. ] ?(?P<year>\d{{4}})",
        r"(?<![\d/-])(?P<year>(?:19|20)\d\d)[/-](?P<month>\d\d)[/-](?P<day>\d\d)(?![\d/-])",
    )
]
PERIOD_LABEL = r"period|validity|duration|tenure|policy term|travel date|own damage"
START_LABELS = {
    r"start|commence|inception|effective|effect from|valid from|begin|departure|risk date": 3.0,
    rf"\bfrom\b|{PERIOD_LABEL}": 2.5,
}
END_LABELS = {
    r"\bend(s|ing)?\b|expir|matur|till|until|up ?to|valid to|return|ceas": 3.0,
    rf"\bto\b|midnight|{PERIOD_LABEL}": 2.5,
}
OTHER_COVER_LABEL = (
    r"\bprev|expiring policy|\bprior|existing|\bold\b|third party|\btp\b|liability"
    r"|\bc?pa\b|first policy|first inception"
)
OTHER_DATE_LABEL = (
    r"birth|\bdob\b|issue|proposal|receipt|collection|payment|\bdue\b|last premium|print|invoice|dated$|registration"
)
OTHER_LABEL_PENALTY = 3
MAX_DATE_COUNT = 60
MIN_CHECKED_SCORE = 6

DateReading = Reading[dt.date] | None


class ScoredDate(NamedTuple):
    mention: Mention[dt.date]
    start_score: float
    end_score: float


def parse_date(match: re.Match[str]) -> dt.date:
    month_text, year = match["month"].lower(), int(match["year"])
    month = int(month_text) if month_text.isdigit() else MONTH_NAMES.index(month_text) + 1
    return dt.date(year + 2000 if year < 100 else year, month, int(match["day"].upper().replace("O", "0")))


def find_dates(text: str) -> Iterator[tuple[dt.date, int, int]]:
    end_index = 0
    for match in sorted((match for pattern in DATE_PATTERNS for match in pattern.finditer(text)), key=re.Match.start):
        with suppress(ValueError):
            if match.start() >= end_index and MIN_YEAR <= (date := parse_date(match)).year <= MAX_YEAR:
                end_index = match.end()
                yield date, match.start(), end_index


def score_term(start_date: dt.date, end_date: dt.date) -> float:
    """General cover ends on the eve of an anniversary, and life cover matures on one."""
    for day_count, score in ((1, 3.0), (0, 2.0)):
        term = relativedelta(end_date + dt.timedelta(days=day_count), start_date)
        if term.years > 0 and term.months == term.days == 0:
            return score
    return 0


def is_other_date(layout: Layout, mention: Mention[dt.date]) -> bool:
    """Return whether the date belongs to another cover or event, such as the previous policy or a birth."""
    row_headers = [normalize_label(phrase.text) for phrase in layout.list_left(mention.phrase) if is_label(phrase)]
    context = [mention.heading, *row_headers[:1]] if has_only_filler(mention.row_label) else [mention.heading]
    return mention.has_label(f"{OTHER_COVER_LABEL}|{OTHER_DATE_LABEL}") or any(
        re.search(OTHER_COVER_LABEL, text) for text in context
    )


def score_dates(layout: Layout) -> list[ScoredDate]:
    dates = []
    for mention in find_mentions(layout, find_dates)[:MAX_DATE_COUNT]:
        penalty = OTHER_LABEL_PENALTY * is_other_date(layout, mention)
        dates.append(
            ScoredDate(
                mention, mention.score_labels(START_LABELS) - penalty, mention.score_labels(END_LABELS) - penalty
            )
        )
    return dates


def score_period(start: ScoredDate, end: ScoredDate) -> float:
    is_one_range = start.mention.phrase is end.mention.phrase
    return start.start_score + end.end_score + score_term(start.mention.value, end.mention.value) + is_one_range


def read_partial_period(layout: Layout, dates: list[ScoredDate]) -> tuple[DateReading, DateReading]:
    """Read a page that has no pair of dates. A stated term in years gives the end."""
    start = find_best_mention(
        [date.mention for date in dates if date.start_score > 0], lambda mention: mention.score_labels(START_LABELS)
    )
    if start is None:
        end = next((date.mention for date in dates if date.end_score > 0), None)
        return None, Reading(end.value, is_reliable=False) if end else None
    term = re.search(r"policy term\W{0,5}(?:is |of )?(\d\d?) ?(?:years|yrs)", layout.text, re.IGNORECASE)
    end_reading = Reading(start.value + relativedelta(years=int(term[1])), is_reliable=False) if term else None
    return Reading(start.value, is_reliable=False), end_reading


def read_period(layout: Layout, *, is_short_term: bool) -> tuple[DateReading, DateReading]:
    """`is_short_term` is for travel cover, whose term cannot be checked against a whole number of years."""
    dates = score_dates(layout)
    periods = [
        (start, end)
        for start, end in itertools.permutations(dates, 2)
        if start.mention.value < end.mention.value
        and score_period(start, end) > max(start.start_score, end.end_score, 0)
    ]
    if not periods:
        return read_partial_period(layout, dates)
    # Of equal periods, the latest is the current one, and the shortest is a motor policy's own-damage cover.
    start, end = max(
        periods,
        key=lambda period: (score_period(*period), period[0].mention.value, -period[1].mention.value.toordinal()),
    )
    if score_term(start.mention.value, end.mention.value):
        is_reliable = score_period(start, end) >= MIN_CHECKED_SCORE
    else:
        is_legible = layout.is_exact or (is_short_term and start.mention.is_legible and end.mention.is_legible)
        is_reliable = is_legible and start.start_score > 0 and end.end_score > 0
    return Reading(start.mention.value, is_reliable), Reading(end.mention.value, is_reliable)
