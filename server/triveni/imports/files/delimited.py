"""Reads CSV and its semicolon, tab and pipe variants."""

import csv
import io
import re
from collections import Counter

from bs4 import UnicodeDammit

from triveni.core.errors import FieldErrorCode
from triveni.imports.files.limits import MAX_CELL_COUNT, MAX_READ_ROW_COUNT
from triveni.imports.files.sheets import Sheet, SheetRow, build_file_error, build_row

DELIMITERS = ("\t", ";", ",", "|")
# The encodings of a file without a byte order mark. Excel's plain "CSV" is Windows-1252 in India.
ENCODINGS = ["utf-8", "windows-1252", "latin-1"]
# A web page, which some portals export under the name of a workbook; a PDF; a binary file such as a photo.
OTHER_FORMAT_PATTERN = re.compile(r"\s*<|%PDF|.{0,12}\x00", re.DOTALL)
SAMPLE_LENGTH = 20_000
MAX_LINE_COUNT = 1_048_576


def score_delimiter(sample: str, delimiter: str) -> tuple[int, int]:
    """Return the size and the cell count of the largest group of rows that `delimiter` splits equally."""
    widths = Counter(len(cells) for cells in csv.reader(io.StringIO(sample, newline=""), delimiter=delimiter))
    return max(((row_count, width) for width, row_count in widths.items() if width > 1), default=(0, 0))


def read_delimited_text(content: bytes) -> Sheet:
    text = UnicodeDammit(content, user_encodings=ENCODINGS).unicode_markup
    if not text or OTHER_FORMAT_PATTERN.match(text):
        raise build_file_error(FieldErrorCode.SHEET_INVALID, "file is not an xlsx, xls or CSV file")
    # `csv.Sniffer` fails on the lines that exports put above the table.
    delimiter = max(DELIMITERS, key=lambda delimiter: score_delimiter(text[:SAMPLE_LENGTH], delimiter))
    # Without `strict`, an unclosed quote would join all later rows into one cell.
    reader = csv.reader(io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=True)
    rows: list[SheetRow] = []
    row_number = cell_count = 0
    try:
        for row_number, cells in enumerate(reader, start=1):
            cell_count += len(cells) if any(cells) else 0
            if cell_count > MAX_CELL_COUNT or row_number > MAX_LINE_COUNT:
                raise build_file_error(
                    FieldErrorCode.SHEET_TOO_LARGE,
                    f"file exceeds max_cell_count={MAX_CELL_COUNT} or max_line_count={MAX_LINE_COUNT}",
                )
            if any(cells) and any((row := build_row(row_number, cells)).cells):
                rows.append(row)
            if len(rows) == MAX_READ_ROW_COUNT:
                break
    except csv.Error as error:
        raise build_file_error(FieldErrorCode.SHEET_QUOTE_INVALID, f"row_number={row_number + 1}: {error}") from None
    return Sheet("", rows, is_delimited_text=True)
