"""Suggests the field of each column from its header."""

import re
from collections.abc import Sequence
from typing import NamedTuple

from rapidfuzz import fuzz, process

from triveni.imports.cells.choices import find_choice
from triveni.imports.cells.numbers import parse_money
from triveni.imports.cells.text import split_words
from triveni.imports.fields import ImportField
from triveni.imports.problems import CellError
from triveni.imports.schemas import CellKind, DateOrder, ImportColumn, ImportOptions

# Allows one wrong letter in a header of about eight.
MIN_SIMILARITY = 87
FULL_WORDS = {
    **dict.fromkeys(["number", "num", "nos", "nbr", "नंबर", "नं", "संख्या"], "no"),
    **dict.fromkeys(["dt", "तारीख", "तारीख़", "तिथि", "दिनांक"], "date"),
    **dict.fromkeys(["percent", "percentage"], "pct"),
    "amt": "amount",
    "co": "company",
    "comm": "commission",
    "cust": "customer",
    "inv": "invoice",
    "mob": "mobile",
    "ph": "phone",
    "prem": "premium",
    "regn": "reg",
    "veh": "vehicle",
}
IGNORED_WORDS = {"of", "the", "in", "rs", "inr", "dd", "mm", "yy", "yyyy", "का", "की"}
# A header may add this word to any spelling of the field: "Mobile No.", "Expiry Dt".
SUFFIX_BY_KIND = {
    CellKind.PERCENTAGE: "pct",
    CellKind.PHONE: "no",
    CellKind.IDENTIFIER: "no",
    CellKind.DATE: "date",
    CellKind.MONEY: "amount",
}
GROSS_WORDS = {"gross", "total", "final", "with", "incl", "including", "inclusive"}


class Spelling(NamedTuple):
    key: str
    field: ImportField
    # The index among the field's headers.
    rank: int


def build_header_keys(header: str) -> set[str]:
    """Return the header's words joined in their own order and in sorted order, which equates `Date of Birth`."""
    spaced_header = re.sub(r"(?<=[a-z])(?=[A-Z])", " ", header).replace("%", " pct ").replace("#", " no ")
    words = [FULL_WORDS.get(word, word) for word in split_words(spaced_header) if word not in IGNORED_WORDS]
    return {"".join(words), "".join(sorted(words))} - {""}


def exceeds_percentage(text: str) -> bool:
    try:
        return parse_money(text) > 100
    except CellError:
        return False


def is_plausible(field: ImportField, column: ImportColumn) -> bool:
    """Tell apart by their values the columns whose header has two meanings, such as Commission or Mode."""
    if not column.samples:
        return True
    if field.key in ("serial", "number") and column.is_row_counter:
        return bool({"invoice", "inv", "bill"}.intersection(split_words(column.header)))
    if field.kind == CellKind.PERCENTAGE and "%" not in column.header:
        return not any(map(exceeds_percentage, column.samples))
    if field.kind == CellKind.MONEY:
        return "%" not in column.header + column.samples[0]
    if field.kind == CellKind.PHONE:
        return any(character.isdigit() for character in "".join(column.samples))
    if field.key == "premiumFrequency" and field.choices:
        return any(find_choice(sample, field.choices) for sample in column.samples)
    return True


class HeaderMatcher:
    def __init__(self, fields: Sequence[ImportField]) -> None:
        self.spellings = [
            Spelling(key, field, rank)
            for field in fields
            for rank, header in enumerate(field.headers.split(","))
            for key in build_header_keys(header) | build_header_keys(f"{header} {SUFFIX_BY_KIND.get(field.kind, '')}")
        ]
        self.keys = [spelling.key for spelling in self.spellings]

    def match_header(self, header: str) -> list[tuple[float, Spelling]]:
        """Return the similar spellings, each with its similarity from 0 to 100."""
        return [
            (similarity, self.spellings[index])
            for key in sorted(build_header_keys(header[:100]))
            for _, similarity, index in process.extract(
                key, self.keys, scorer=fuzz.ratio, score_cutoff=MIN_SIMILARITY, limit=None
            )
            # Two more letters are another word, as in "OD Premium", and not a typing error.
            if abs(len(key) - len(self.keys[index])) <= 1
        ]

    def count_matched_fields(self, headers: Sequence[str]) -> int:
        return len({matches[0][1].field.key for header in headers if (matches := self.match_header(header))})


def suggest_mapping(fields: Sequence[ImportField], columns: Sequence[ImportColumn]) -> dict[str, int]:
    """Pair fields with columns: filled columns before empty ones, then by similarity, custom fields first."""
    matcher = HeaderMatcher(fields)
    candidates = sorted(
        (not column.samples, -similarity, field.custom_field is None, rank, column_index, field.key)
        for column_index, column in enumerate(columns)
        for similarity, (_, field, rank) in matcher.match_header(column.header)
        if is_plausible(field, column)
    )
    mapping: dict[str, int] = {}
    for *_, column_index, key in candidates:
        if key not in mapping and column_index not in mapping.values():
            mapping[key] = column_index
    return mapping


def suggest_options(mapping: dict[str, int], columns: Sequence[ImportColumn]) -> ImportOptions:
    premium_header = columns[mapping["premium"]].header if "premium" in mapping else ""
    return ImportOptions(
        premium_includes_gst=bool(GROSS_WORDS.intersection(split_words(premium_header))),
        reads_month_first=any(column.date_order == DateOrder.MONTH_FIRST for column in columns),
    )
