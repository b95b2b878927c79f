"""Finds the table in a file: its sheet, its header and what each column holds."""

import itertools
import re
from collections.abc import Sequence
from typing import NamedTuple

from triveni.core.errors import FieldErrorCode, InvalidInputError
from triveni.imports.cells.dates import detect_date_order
from triveni.imports.cells.numbers import PLAIN_NUMBER_PATTERN
from triveni.imports.cells.text import is_blank
from triveni.imports.fields import ImportField
from triveni.imports.files.delimited import read_delimited_text
from triveni.imports.files.limits import HEADER_SEARCH_ROW_COUNT, MAX_COLUMN_COUNT, MAX_ROW_COUNT
from triveni.imports.files.sheets import Sheet, SheetRow, build_file_error
from triveni.imports.files.workbooks import is_workbook, read_workbook
from triveni.imports.headers import HeaderMatcher
from triveni.imports.schemas import ImportColumn

SAMPLE_COUNT = 3
MAX_SAMPLE_LENGTH = 100
# A title such as "Customer" matches one field.
MIN_HEADER_MATCH_COUNT = 2
DATA_CELL_PATTERN = re.compile(r"\d{5}|\d[/.-]\d+[/.-]\d|\w@\w")
AADHAAR_HEADER_PATTERN = re.compile(r"a+dha+r|\buid|आधार", re.IGNORECASE)


class Table(NamedTuple):
    sheet_name: str
    other_sheet_names: list[str]
    columns: list[ImportColumn]
    rows: list[SheetRow]


def find_known_header(sheet: Sheet, matcher: HeaderMatcher) -> SheetRow | None:
    first_rows = sheet.rows[:HEADER_SEARCH_ROW_COUNT]
    match_counts = [matcher.count_matched_fields(row.cells[:MAX_COLUMN_COUNT]) for row in first_rows]
    best_count = max(match_counts)
    if best_count < MIN_HEADER_MATCH_COUNT:
        return None
    # The first good match is taken, because a better one further down may be the header of a second table.
    min_count = max(MIN_HEADER_MATCH_COUNT, best_count * 2 / 3)
    index = next(index for index, match_count in enumerate(match_counts) if match_count >= min_count)
    # Of a header with two rows, the lower one names the columns.
    while index + 1 < len(first_rows) and match_counts[index + 1] > match_counts[index]:
        index += 1
    return first_rows[index]


def find_unknown_header(sheet: Sheet) -> SheetRow | None:
    """Return the first row that fills most columns, unless it holds data."""
    first_rows = sheet.rows[:HEADER_SEARCH_ROW_COUNT]
    cell_counts = [sum(map(bool, row.cells)) for row in first_rows]
    for row, cell_count in zip(first_rows, cell_counts, strict=True):
        if cell_count > 1 and any(map(DATA_CELL_PATTERN.search, row.cells)):
            return None
        if cell_count > max(cell_counts) / 2:
            return row
    return None


def count_columns(sheet: Sheet, header: SheetRow) -> int:
    column_count = 0
    for row in sheet.rows:
        if row.number >= header.number and any(row.cells[column_count:]):
            column_count = max(index for index, cell in enumerate(row.cells) if cell) + 1
    # In delimited text, a cell beyond the header comes from an unquoted delimiter, and its row is refused.
    return min(column_count, len(header.cells)) if sheet.is_delimited_text and header.cells else column_count


def mask_aadhaar_numbers(header: SheetRow, rows: Sequence[SheetRow]) -> None:
    indexes = [index for index, text in enumerate(header.cells) if AADHAAR_HEADER_PATTERN.search(text)]
    for index, row in itertools.product(indexes, rows):
        if row.get_cell(index):
            row.cells[index] = re.sub(r"\d{4}[ -]?\d{4}[ -]?(?=\d{4})", "XXXXXXXX", row.cells[index])


def describe_column(header: str, cells: Sequence[str]) -> ImportColumn:
    distinct_cells = dict.fromkeys(cells)
    values = [cell for cell in distinct_cells if not is_blank(cell)]
    numbers = [float(value) for value in values if PLAIN_NUMBER_PATTERN.fullmatch(value)]
    return ImportColumn(
        header=header[:MAX_SAMPLE_LENGTH],
        samples=[value[:MAX_SAMPLE_LENGTH] for value in values[:SAMPLE_COUNT]],
        has_blanks=len(values) < len(distinct_cells),
        date_order=detect_date_order(values),
        has_fractions=any(0 < number < 1 for number in numbers),
        has_numbers_above_one=any(number > 1 for number in numbers),
        is_row_counter=bool(values) and all(value == str(index) for index, value in enumerate(values[:5], start=1)),
    )


def choose_sheet(sheets: Sequence[Sheet], matcher: HeaderMatcher, sheet_name: str | None) -> Sheet:
    if not sheets:
        raise build_file_error(FieldErrorCode.SHEET_EMPTY, "file has no non-empty row")
    if sheet_name is None:
        return next((sheet for sheet in sheets if find_known_header(sheet, matcher)), sheets[0])
    for sheet in sheets:
        if sheet.name == sheet_name:
            return sheet
    raise InvalidInputError({"sheetName": FieldErrorCode.INVALID}, f"sheetName={sheet_name!r} is not in the file")


def read_table(content: bytes, fields: Sequence[ImportField], sheet_name: str | None = None) -> Table:
    """Without `sheet_name`, read the first sheet whose header names some of `fields`."""
    all_sheets = read_workbook(content) if is_workbook(content) else [read_delimited_text(content)]
    sheets = [sheet for sheet in all_sheets if sheet.rows]
    matcher = HeaderMatcher(fields)
    sheet = choose_sheet(sheets, matcher, sheet_name)
    header = find_known_header(sheet, matcher) or find_unknown_header(sheet) or SheetRow(0, [])
    rows = [row for row in sheet.rows if row.number > header.number]
    column_count = count_columns(sheet, header)
    if not rows:
        raise build_file_error(FieldErrorCode.SHEET_EMPTY, "sheet has no row below its header")
    if len(rows) > MAX_ROW_COUNT:
        raise build_file_error(FieldErrorCode.TOO_MANY_ROWS, f"sheet exceeds max_row_count={MAX_ROW_COUNT}")
    if column_count > MAX_COLUMN_COUNT:
        raise build_file_error(FieldErrorCode.SHEET_TOO_LARGE, f"sheet exceeds max_column_count={MAX_COLUMN_COUNT}")
    mask_aadhaar_numbers(header, rows)
    columns = [
        describe_column(header.get_cell(index), [row.get_cell(index) for row in rows]) for index in range(column_count)
    ]
    return Table(sheet.name, [other.name for other in sheets if other is not sheet], columns, rows)
