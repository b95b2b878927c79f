"""Reads dates strictly: a part that is missing is never filled in, and the order never changes within a column."""

import datetime as dt
import re
from collections.abc import Sequence

from babel.dates import get_month_names

from triveni.core.errors import FieldErrorCode
from triveni.core.schemas import check_year
from triveni.imports.problems import CellError, RowReason
from triveni.imports.schemas import DateOrder

EXCEL_EPOCH = dt.date(1899, 12, 30)
SERIAL_PATTERN = re.compile(r"(\d{5})(?:\.\d+)?")
NUMERIC_DATE_PATTERN = re.compile(r"(\d{1,2})[-/. ]+(\d{1,2})[-/. ]+(?:\d{4}|\d{2})(?!\d)")
ISO_DATE_PATTERN = re.compile(r"\d{4}-(\d{2})-(\d{2})")
COMPACT_DATE_PATTERN = re.compile(r"((?:19|20)\d{2})([01]\d)(\d{2})")
TIME_PATTERN = re.compile(
    r"[ t](\d{1,2}):(\d{2})(?::\d{2}(?:\.\d+)?)? ?([ap]m)? ?(?:z|ist|utc|[+-]\d{2}:?\d{2})?$", re.IGNORECASE
)
FILLER_PATTERN = re.compile(r"(?<=\d)(?:st|nd|rd|th)\b|^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*|\bof\b")
PART_PATTERN = re.compile(r"\d+|[^\d\s/.,'\u2013-]+")
MONTHS_BY_NAME = {"sept": 9, "फरवरी": 2, "अक्टूबर": 10, "सितम्बर": 9, "नवम्बर": 11, "दिसम्बर": 12} | {
    name.lower(): month
    for names in (
        get_month_names("wide", locale="en"),
        get_month_names("abbreviated", locale="en"),
        get_month_names("wide", locale="hi"),
    )
    for month, name in names.items()
}
# Dates in the other order count as typing errors while they are outnumbered by this factor.
MAJORITY_FACTOR = 10
MIN_SWAPPED_DATE_COUNT = 5


def is_swapped_by_excel(values: Sequence[str], text_days: Sequence[int]) -> bool:
    """Excel with US settings converts 05/03/2027 to 3 May, and leaves 31/03/2027 as text."""
    converted_days = [int(match[2]) for value in values if (match := ISO_DATE_PATTERN.match(value))]
    return len(converted_days) >= MIN_SWAPPED_DATE_COUNT and max(converted_days) <= 12 < min(text_days, default=0)


def detect_date_order(values: Sequence[str]) -> DateOrder:
    pairs = [(int(match[1]), int(match[2])) for value in values if (match := NUMERIC_DATE_PATTERN.match(value))]
    day_first_count = sum(second <= 12 < first <= 31 for first, second in pairs)
    month_first_count = sum(first <= 12 < second <= 31 for first, second in pairs)
    if pairs and is_swapped_by_excel(values, [first for first, _ in pairs]):
        return DateOrder.SWAPPED
    if day_first_count >= month_first_count * MAJORITY_FACTOR:
        return DateOrder.DAY_FIRST
    return DateOrder.MONTH_FIRST if month_first_count >= day_first_count * MAJORITY_FACTOR else DateOrder.MIXED


def resolve_month_and_day(first: str, second: str, order: DateOrder) -> tuple[int, int]:
    if first in MONTHS_BY_NAME:
        return MONTHS_BY_NAME[first], int(second)
    if second in MONTHS_BY_NAME:
        return MONTHS_BY_NAME[second], int(first)
    if order == DateOrder.MIXED:
        month, day = sorted([int(first), int(second)])
        if month < day <= 12:
            raise CellError(RowReason.DATE_AMBIGUOUS)
        return month, day
    return (int(first), int(second)) if order == DateOrder.MONTH_FIRST else (int(second), int(first))


def build_date(text: str, order: DateOrder, max_year: int) -> dt.date:
    if match := SERIAL_PATTERN.fullmatch(text):
        return EXCEL_EPOCH + dt.timedelta(days=int(match[1]))
    match = COMPACT_DATE_PATTERN.fullmatch(text)
    first, second, third = match.groups() if match else PART_PATTERN.findall(text)
    if len(first) == 4 and first.isdigit():
        date = dt.date(int(first), MONTHS_BY_NAME.get(second) or int(second), int(third))
        if order == DateOrder.SWAPPED and date.day != date.month:
            raise CellError(RowReason.DATE_SWAPPED)
        return date
    year = max_year - (max_year - int(third)) % 100 if len(third) == 2 else int(third)
    return dt.date(year, *resolve_month_and_day(first, second, order))


def parse_date(text: str, order: DateOrder, max_year: int) -> dt.date:
    """A year of two digits is the latest such year up to `max_year`."""
    try:
        return check_year(build_date(FILLER_PATTERN.sub("", TIME_PATTERN.sub("", text.lower())), order, max_year))
    except (ValueError, OverflowError):
        raise CellError(FieldErrorCode.DATE_INVALID) from None


def find_time(text: str) -> dt.time | None:
    """Return the time of day that follows a date. Midnight is how a date without a time is written."""
    match = TIME_PATTERN.search(text.lower())
    if match is None:
        return None
    hour, minute = int(match[1]), int(match[2])
    if match[3]:
        hour = hour % 12 + (12 if match[3] == "pm" else 0)
    return dt.time(hour, minute) if (hour or minute) and hour < 24 and minute < 60 else None
