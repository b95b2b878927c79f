import re
from collections.abc import Mapping, Sequence
from uuid import UUID

from sqlalchemy import (
    BindParameter,
    ColumnElement,
    CompoundSelect,
    Computed,
    Index,
    Select,
    SQLColumnExpression,
    Text,
    and_,
    func,
    or_,
    select,
)
from sqlalchemy.orm import MappedColumn, Session, mapped_column

from triveni.core.bulk_sql import match_ids
from triveni.core.records import has_row

PHONE_FRAGMENT_PATTERN = re.compile(r"[0-9+()\s-]+")
MIN_PHONE_DIGIT_COUNT = 3
TRIGRAM_LENGTH = 3
MAX_RARE_MATCH_COUNT = 1000


def build_search_index() -> Index:
    # Without fastupdate, a search never has to scan a list of not yet indexed rows.
    return Index(
        None,
        "search_text",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"fastupdate": "off"},
    )


def build_compact_name_column() -> MappedColumn[str]:
    """The row's `name` in lower case with no spaces. The C collation lets a B-tree index match its prefix."""
    return mapped_column(Text(collation="C"), Computed("lower(replace(name, ' ', ''))", persisted=True), deferred=True)


def escape_wildcards(text: str) -> str:
    return re.sub(r"([\\%_])", r"\\\1", text)


def match_compact_name(column: SQLColumnExpression[str], search_text: str) -> ColumnElement[bool]:
    """`rajkumar` matches Raj Kumar. A prefix, because as a substring `asha` would match Pooja Shah."""
    return column.like(f"{escape_wildcards(search_text.lower().replace(' ', ''))}%")


def build_search_patterns(search_text: str) -> dict[str, str]:
    """Return a pattern for each word of `search_text`, and one for the phone number that it spells, by name."""
    patterns = {}
    for index, word in enumerate(search_text.lower().split()):
        # One or two letters match the start of a word, which the trigram index can find.
        if len(word) < TRIGRAM_LENGTH and word.isalpha():
            patterns[f"regex_{index}"] = rf"(^|[ .]){word}"
        else:
            patterns[f"substring_{index}"] = f"%{escape_wildcards(word)}%"
    digits = re.sub(r"[^0-9]", "", search_text).removeprefix("0")
    is_formatted_phone = PHONE_FRAGMENT_PATTERN.fullmatch(search_text) and digits != search_text
    if is_formatted_phone and len(digits) >= MIN_PHONE_DIGIT_COUNT:
        # A leading 0 is the trunk prefix, which the stored form has as +91.
        patterns["phone_number"] = f"%+91{digits}%" if search_text.startswith("0") else f"%{digits}%"
    return patterns


def match_search_patterns(
    lowercase_column: SQLColumnExpression[str], patterns: Mapping[str, str | BindParameter[str]]
) -> ColumnElement[bool]:
    """`patterns` has the names of `build_search_patterns`."""
    word_conditions = [
        lowercase_column.regexp_match(pattern) if name.startswith("regex") else lowercase_column.like(pattern)
        for name, pattern in patterns.items()
        if name != "phone_number"
    ]
    if "phone_number" in patterns:
        return or_(and_(*word_conditions), lowercase_column.like(patterns["phone_number"]))
    return and_(*word_conditions)


def match_search_text(lowercase_column: SQLColumnExpression[str], search_text: str) -> ColumnElement[bool]:
    """Match rows that contain every word of `search_text`, or the phone number that it spells."""
    return match_search_patterns(lowercase_column, build_search_patterns(search_text))


def match_words_or_identifier(lowercase_column: SQLColumnExpression[str], search_text: str) -> ColumnElement[bool]:
    """`mh 12-ab` also matches `mh12ab`, the form in which search columns hold their numbers."""
    has_words = match_search_text(lowercase_column, search_text)
    identifier = re.sub(r"[^a-z0-9]", "", search_text.lower()) if search_text.isascii() else ""
    if len(identifier) < TRIGRAM_LENGTH or identifier == search_text.lower():
        return has_words
    return or_(has_words, lowercase_column.like(f"%{identifier}%"))


def find_rare_matches(session: Session, matching_ids: Select[UUID] | CompoundSelect[UUID]) -> Sequence[UUID] | None:
    """Return the ids, or None if there are more than `MAX_RARE_MATCH_COUNT`."""
    first_matches = matching_ids.limit(MAX_RARE_MATCH_COUNT + 1).subquery()
    id_array = select(func.array_agg(first_matches.c.id)).having(func.count() <= MAX_RARE_MATCH_COUNT)
    row = session.execute(id_array).first()
    return None if row is None else row[0] or []


def match_search_results(
    session: Session, id_column: SQLColumnExpression[UUID | None], matching_ids: Select[UUID] | CompoundSelect[UUID]
) -> ColumnElement[bool]:
    """Return `id_column IN matching_ids`, in the form that fills a sorted page soonest.

    A rare term's rows are fetched by id. A common term is tested on each row in turn, until the page is full.
    """
    rare_ids = find_rare_matches(session, matching_ids)
    if rare_ids is not None:
        return match_ids(id_column, rare_ids)
    matches = matching_ids.subquery()
    return has_row(select(matches.c.id).where(matches.c.id == id_column))
