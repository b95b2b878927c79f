"""The rows of text that every file format is read into."""

import re
from typing import NamedTuple

from triveni.core.errors import FieldErrorCode, InvalidInputError

# Controls, direction marks, the zero-width space and the byte order mark. Devanagari needs its two joiners.
INVISIBLE_PATTERN = re.compile("[\x00-\x08\x0e-\x1b\x7f\xad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]")
# Exporters write `="0012"` or `'0012` to stop Excel from reading text as a number.
TEXT_GUARD_PATTERN = re.compile(r"""="(.*)"|'([+\d][^']*)""")


class SheetRow(NamedTuple):
    # The number that a spreadsheet program shows beside the row.
    number: int
    cells: list[str]

    def get_cell(self, column_index: int) -> str:
        return self.cells[column_index] if column_index < len(self.cells) else ""


class Sheet(NamedTuple):
    name: str
    rows: list[SheetRow]
    is_delimited_text: bool = False


def build_file_error(code: FieldErrorCode, message: str) -> InvalidInputError:
    return InvalidInputError({"file": code}, message)


def clean_cell(text: str) -> str:
    text = " ".join((text if text.isprintable() else INVISIBLE_PATTERN.sub("", text)).split())
    if match := TEXT_GUARD_PATTERN.fullmatch(text):
        return match[1] or match[2] or ""
    return text


def build_row(number: int, cells: list[str]) -> SheetRow:
    return SheetRow(number, [cell and clean_cell(cell) for cell in cells])
