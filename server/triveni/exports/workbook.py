"""Streams one table to an xlsx file in constant memory. openpyxl's write-only mode is over ten times slower."""

import datetime as dt
import re
from collections.abc import Iterable, Sequence
from decimal import Decimal
from itertools import chain, islice
from typing import IO, Any
from zipfile import ZIP_DEFLATED, ZipFile

from jinja2 import Environment, PackageLoader

# Excel's limits. The header takes one of a sheet's 1,048,576 rows.
MAX_SHEET_ROW_COUNT = 1_048_575
# A cell holds 32,767 UTF-16 code units, and a character takes at most two.
MAX_CELL_LENGTH = 16_383
WRITE_BATCH_SIZE = 500
EXCEL_EPOCH_ORDINAL = dt.date(1899, 12, 30).toordinal()
SECONDS_PER_DAY = 86_400
# Indexes into `cellXfs` of templates/styles.xml.
TEXT_STYLE, MONEY_STYLE, DATE_STYLE, TIME_STYLE, HEADER_STYLE = range(1, 6)

XML_ENTITIES = {"&": "&amp;", "<": "&lt;", ">": "&gt;", "\r": "&#13;"}
# XML cannot hold control characters. xlsx spells them `_xHHHH_`, so text of that form is itself escaped.
ESCAPED_CHARACTER_PATTERN = re.compile(r"[&<>\x00-\x08\x0b-\x1f\ufffe\uffff]|_(?=x[0-9A-Fa-f]{4}_)")

TEMPLATES = Environment(loader=PackageLoader("triveni.exports"), autoescape=True)
TEMPLATE_NAMES_BY_PART = {
    "[Content_Types].xml": "content_types.xml",
    "_rels/.rels": "package_relationships.xml",
    "xl/workbook.xml": "workbook.xml",
    "xl/_rels/workbook.xml.rels": "workbook_relationships.xml",
    "xl/styles.xml": "styles.xml",
}

Row = Sequence[Any]


def escape_character(match: re.Match[str]) -> str:
    return XML_ENTITIES.get(match[0]) or f"_x{ord(match[0]):04X}_"


def format_text_cell(text: str, style: int = TEXT_STYLE) -> str:
    """An inline string is never evaluated, even if it starts with `=`."""
    escaped_text = ESCAPED_CHARACTER_PATTERN.sub(escape_character, text)
    return f'<c s="{style}" t="inlineStr"><is><t xml:space="preserve">{escaped_text}</t></is></c>'


def format_value_cell(value: object) -> str:
    match value:
        case Decimal() if value.as_tuple().exponent == -2:
            return f'<c s="{MONEY_STYLE}"><v>{value}</v></c>'
        case dt.datetime():
            day_fraction = (value.hour * 3600 + value.minute * 60 + value.second) / SECONDS_PER_DAY
            return f'<c s="{TIME_STYLE}"><v>{value.toordinal() - EXCEL_EPOCH_ORDINAL + day_fraction}</v></c>'
        case dt.date():
            return f'<c s="{DATE_STYLE}"><v>{value.toordinal() - EXCEL_EPOCH_ORDINAL}</v></c>'
        case bool():
            return f'<c t="b"><v>{value:d}</v></c>'
        case int() | float() | Decimal():
            return f"<c><v>{value}</v></c>"
        case _:
            raise TypeError(f"a cell cannot hold type={type(value).__name__}")


def format_row(row: Row) -> str:
    """Text that is too long for its cell continues in cells after the last column."""
    cells: list[str] = []
    continuation_cells: list[str] = []
    for value in row:
        if value is None:
            cells.append("<c/>")
        elif isinstance(value, str):
            cells.append(format_text_cell(value[:MAX_CELL_LENGTH]))
            while value := value[MAX_CELL_LENGTH:]:
                continuation_cells.append(format_text_cell(value[:MAX_CELL_LENGTH]))
        else:
            cells.append(format_value_cell(value))
    return f"<row>{''.join(cells + continuation_cells)}</row>"


def write_sheet(sheet: IO[bytes], titles: Sequence[str], rows: Iterable[Row]) -> int:
    header_cells = "".join(format_text_cell(title, HEADER_STYLE) for title in titles)
    sheet.write(TEMPLATES.get_template("sheet_start.xml").render(column_count=len(titles)).encode())
    sheet.write(f"<sheetData><row>{header_cells}</row>".encode())
    row_count = 0
    formatted_rows = map(format_row, rows)
    while batch := list(islice(formatted_rows, WRITE_BATCH_SIZE)):
        sheet.write("".join(batch).encode())
        row_count += len(batch)
    sheet.write(b"</sheetData></worksheet>")
    return row_count


def write_workbook(file: IO[bytes], titles: Sequence[str], rows: Iterable[Row]) -> int:
    """Return the row count. Rows past a sheet's limit continue on further sheets. Times must be naive."""
    remaining_rows = iter(rows)
    row_count = sheet_count = 0
    with ZipFile(file, "w", ZIP_DEFLATED, compresslevel=3) as package:
        while (first_rows := list(islice(remaining_rows, 1))) or sheet_count == 0:
            sheet_count += 1
            with package.open(f"xl/worksheets/sheet{sheet_count}.xml", "w") as sheet:
                row_count += write_sheet(sheet, titles, islice(chain(first_rows, remaining_rows), MAX_SHEET_ROW_COUNT))
        for part_name, template_name in TEMPLATE_NAMES_BY_PART.items():
            package.writestr(
                part_name, TEMPLATES.get_template(template_name).render(sheet_numbers=range(1, sheet_count + 1))
            )
    return row_count
