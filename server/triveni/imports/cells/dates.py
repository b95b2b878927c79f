"""Reads dates strictly: a part that is missing is never filled in, and the order never changes within a column."""

import datetime as dt
import re
from collections.abc import Sequence

import dateutil.parser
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
TIME_PATTERN = re.compile(r"[ T](\d{1,2}:\d{2}(?::\d{2}(?:\.\d+)?)? ?(?:[AP]M)? ?(?:Z|IST|UTC|[+-]\d{2}:?\d{2})?)$")
ZONE_OFFSET_SECONDS = {"IST": 19_800}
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
    if day_first_count == month_first_count == 0 and any(first != second for first, second in pairs):
        return DateOrder.AMBIGUOUS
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


def parse_instant(text: str, order: DateOrder, max_year: int, time_zone: dt.tzinfo) -> dt.datetime:
    """Return the time in `time_zone`. A year of two digits is the latest such year up to `max_year`."""
    date_text, *time_parts = TIME_PATTERN.split(text.upper())
    try:
        date = check_year(build_date(FILLER_PATTERN.sub("", date_text.lower()), order, max_year))
        time = dateutil.parser.parse(time_parts[0], tzinfos=ZONE_OFFSET_SECONDS).timetz() if time_parts else dt.time.min
        # Midnight is how a date without a time is written, so its offset means nothing.
        written_zone = time.tzinfo if time.hour or time.minute else None
        return dt.datetime.combine(date, time, written_zone or time_zone).astimezone(time_zone)
    except (ValueError, OverflowError):
        raise CellError(FieldErrorCode.DATE_INVALID) from None
