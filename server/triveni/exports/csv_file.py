"""Streams one table to a CSV file that Excel opens safely."""

import csv
import io
from collections.abc import Iterable, Sequence
from typing import IO, Any

FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r", "\n")


def escape_formula(value: object) -> object:
    return f"'{value}" if isinstance(value, str) and value.startswith(FORMULA_PREFIXES) else value


def write_csv(file: IO[bytes], titles: Sequence[str], rows: Iterable[Sequence[Any]]) -> int:
    """Return the row count. `file` is flushed and stays open."""
    # Without a byte order mark, Excel reads UTF-8 in the system's code page.
    text_file = io.TextIOWrapper(file, encoding="utf-8-sig", newline="")
    writer = csv.writer(text_file)
    writer.writerow(titles)
    row_count = 0
    for row in rows:
        writer.writerow(map(escape_formula, row))
        row_count += 1
    text_file.detach()
    return row_count
