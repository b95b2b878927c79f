import re

from sqlalchemy import ColumnElement, Index, SQLColumnExpression, and_, or_

PHONE_FRAGMENT_PATTERN = re.compile(r"[0-9+()\s-]+")
MIN_PHONE_DIGIT_COUNT = 3


def build_search_index() -> Index:
    # Without fastupdate, a search never has to scan a list of not yet indexed rows.
    return Index(
        None,
        "search_text",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"fastupdate": "off"},
    )


def match_substring(column: SQLColumnExpression[str], text: str) -> ColumnElement[bool]:
    escaped_text = re.sub(r"([\\%_])", r"\\\1", text)
    return column.like(f"%{escaped_text}%")


def match_search_text(lowercase_column: SQLColumnExpression[str], search_text: str) -> ColumnElement[bool]:
    """Match rows that contain every word of `search_text`, or the phone number that it spells."""
    has_every_word = and_(*(match_substring(lowercase_column, word) for word in search_text.lower().split()))
    digits = re.sub(r"[^0-9]", "", search_text).removeprefix("0")
    is_formatted_phone = PHONE_FRAGMENT_PATTERN.fullmatch(search_text) and digits != search_text
    if is_formatted_phone and len(digits) >= MIN_PHONE_DIGIT_COUNT:
        # A leading 0 is the trunk prefix, which the stored form has as +91.
        phone_fragment = f"+91{digits}" if search_text.startswith("0") else digits
        return or_(has_every_word, match_substring(lowercase_column, phone_fragment))
    return has_every_word
