"""Streams one table to an xlsx file in constant memory."""

import datetime as dt
import tempfile
from collections.abc import Iterable, Sequence
from decimal import Decimal
from typing import IO, Any

from xlsxwriter import Workbook

# Excel's limits. The header takes one of a sheet's 1,048,576 rows.
MAX_SHEET_ROW_COUNT = 1_048_575
# A cell holds 32,767 UTF-16 code units, and a character takes at most two.
MAX_CELL_LENGTH = 16_383
COLUMN_WIDTH = 20

Row = Sequence[Any]


class TableWriter:
    def __init__(self, workbook: Workbook, titles: Sequence[str]) -> None:
        self.workbook = workbook
        self.titles = titles
        self.title_format = workbook.add_format({"bold": True})
        self.text_format = workbook.add_format({"num_format": "@"})
        self.money_format = workbook.add_format({"num_format": "#,##0.00"})
        self.date_format = workbook.add_format({"num_format": "dd-mmm-yyyy"})
        self.time_format = workbook.add_format({"num_format": "dd-mmm-yyyy hh:mm"})
        self.start_sheet()

    def start_sheet(self) -> None:
        self.sheet = self.workbook.add_worksheet()
        self.sheet.set_column(0, len(self.titles) - 1, COLUMN_WIDTH)
        self.sheet.freeze_panes(1, 0)
        self.row_index = 0
        for column_index, title in enumerate(self.titles):
            self.write_text(column_index, title, self.title_format)

    def write_text(self, column_index: int, text: str, cell_format: object) -> None:
        if text.startswith("<r>"):
            # XlsxWriter would take the whole string for its own rich text markup, and write it unescaped.
            self.sheet.write_rich_string(self.row_index, column_index, text[:1], cell_format, text[1:], cell_format)
        else:
            self.sheet.write_string(self.row_index, column_index, text, cell_format)

    def write_cell(self, column_index: int, value: object) -> None:
        match value:
            case str():
                self.write_text(column_index, value[:MAX_CELL_LENGTH], self.text_format)
            case Decimal() if value.as_tuple().exponent == -2:
                self.sheet.write_number(self.row_index, column_index, value, self.money_format)
            case dt.datetime():
                self.sheet.write_datetime(self.row_index, column_index, value, self.time_format)
            case dt.date():
                self.sheet.write_datetime(self.row_index, column_index, value, self.date_format)
            case _:
                self.sheet.write(self.row_index, column_index, value)

    def write_row(self, row: Row) -> None:
        """Text that is too long for its cell continues in cells after the last column."""
        if self.row_index == MAX_SHEET_ROW_COUNT:
            self.start_sheet()
        self.row_index += 1
        continuations = [
            value[offset:]
            for value in row
            if isinstance(value, str)
            for offset in range(MAX_CELL_LENGTH, len(value), MAX_CELL_LENGTH)
        ]
        for column_index, value in enumerate([*row, *continuations]):
            if value is not None:
                self.write_cell(column_index, value)


def write_workbook(file: IO[bytes], titles: Sequence[str], rows: Iterable[Row]) -> int:
    """Return the row count. Rows past a sheet's limit continue on further sheets. Times must be naive."""
    row_count = 0
    with tempfile.TemporaryDirectory() as work_directory:
        options = {"constant_memory": True, "tmpdir": work_directory, "use_zip64": True}
        with Workbook(file, options) as workbook:
            writer = TableWriter(workbook, titles)
            for row in rows:
                writer.write_row(row)
                row_count += 1
    return row_count
