"""Reads a workbook from standard input and writes its sheets to standard output as JSON lines.

It runs as a process of its own because calamine allocates the whole rectangle between a sheet's outermost cells
and aborts the process when that fails: a file of 5 KB can ask for 3 GB.
"""

import datetime as dt
import io
import itertools
import json
import resource
import sys
from collections import defaultdict
from collections.abc import Iterator, Sequence
from enum import IntEnum

from python_calamine import (
    CalamineError,
    CalamineSheet,
    CalamineWorkbook,
    CellError,
    PasswordError,
    SheetTypeEnum,
    SheetVisibleEnum,
)

from triveni.imports.files.limits import MAX_CELL_COUNT, MAX_CHARACTER_COUNT, MAX_READ_ROW_COUNT, PARSER_MEMORY_BYTES

MIN_PHONE_NUMBER = 10**9


class ExitCode(IntEnum):
    INVALID = 10
    ENCRYPTED = 11
    TOO_LARGE = 12


def format_cell(value: object) -> str:
    if isinstance(value, str):
        return value.strip()
    if isinstance(value, bool):
        return str(value).upper()
    if isinstance(value, int | float):
        # Excel keeps 15 digits. A longer number gets an exponent here, which marks it as destroyed.
        return f"{value:.15G}"
    if isinstance(value, dt.datetime):
        return value.isoformat(" ", "minutes")
    return value.value if isinstance(value, CellError) else str(value)


def is_amount(value: object) -> bool:
    return isinstance(value, int | float) and value < MIN_PHONE_NUMBER


def iterate_rows(sheet: CalamineSheet) -> Iterator[tuple[int, list[str]]]:
    """Yield the non-empty rows. A cell merged over several rows is repeated in each, unless it is an amount."""
    if sheet.start is None:
        return
    first_column_index = sheet.start[1]
    merges_by_row = defaultdict(list)
    for (top_index, column_index), (bottom_index, _) in sheet.merged_cell_ranges:
        if bottom_index > top_index and 0 <= column_index - first_column_index < sheet.width:
            merges_by_row[top_index].append((column_index - first_column_index, bottom_index))
    open_merges: dict[int, tuple[int, str]] = {}
    rows: Iterator[Sequence[object]] = sheet.iter_rows(preserve_errors=True)
    for row_index, values in enumerate(rows):
        if values.count("") == len(values):
            continue
        cells = [format_cell(value) for value in values]
        for column_index, bottom_index in merges_by_row.get(row_index, ()):
            if not is_amount(values[column_index]):
                open_merges[column_index] = (bottom_index, cells[column_index])
        for column_index, (bottom_index, text) in open_merges.items():
            if row_index <= bottom_index:
                cells[column_index] = text
        while cells and not cells[-1]:
            cells.pop()
        if cells:
            yield row_index + 1, cells


def write_sheets(content: bytes) -> None:
    """A sheet is a line with its name, followed by one line per row."""
    workbook = CalamineWorkbook.from_filelike(io.BytesIO(content))
    cell_count = character_count = 0
    for metadata in workbook.sheets_metadata:
        if metadata.typ != SheetTypeEnum.WorkSheet or metadata.visible != SheetVisibleEnum.Visible:
            continue
        print(json.dumps(metadata.name))
        sheet = workbook.get_sheet_by_name(metadata.name, load_merged_cells=True)
        for row_number, cells in itertools.islice(iterate_rows(sheet), MAX_READ_ROW_COUNT):
            cell_count += len(cells)
            character_count += sum(map(len, cells))
            if cell_count > MAX_CELL_COUNT or character_count > MAX_CHARACTER_COUNT:
                sys.exit(ExitCode.TOO_LARGE)
            print(json.dumps([row_number, cells], ensure_ascii=False))


def main() -> None:
    # macOS refuses to set this limit.
    if sys.platform == "linux":
        resource.setrlimit(resource.RLIMIT_AS, (PARSER_MEMORY_BYTES, PARSER_MEMORY_BYTES))
    resource.setrlimit(resource.RLIMIT_CORE, (0, 0))
    try:
        write_sheets(sys.stdin.buffer.read())
    except PasswordError:
        sys.exit(ExitCode.ENCRYPTED)
    except CalamineError as error:
        sys.exit(ExitCode.TOO_LARGE if "limit exceeded" in str(error) else ExitCode.INVALID)
    except MemoryError:
        sys.exit(ExitCode.TOO_LARGE)


if __name__ == "__main__":
    main()
