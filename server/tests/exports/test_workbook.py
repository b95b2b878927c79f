import datetime as dt
import io
import tracemalloc
from decimal import Decimal

import pytest
from openpyxl import load_workbook
from python_calamine import CalamineWorkbook

from triveni.exports import workbook


def build_file(rows):
    file = io.BytesIO()
    workbook.write_workbook(file, ["Value"], rows)
    file.seek(0)
    return file


@pytest.mark.parametrize("text", ["=1+1", "+919000000001", "-5", "@SUM(A1)", "007", "1E5"])
def test_text_is_never_a_formula_or_a_number(text):
    cell = load_workbook(build_file([[text]])).active["A2"]

    assert (cell.value, cell.data_type, cell.number_format) == (text, "s", "@")


@pytest.mark.parametrize("text", ["</t> & <b>", "<r><f>1+1</f></r>", " आशा 🙂 ", "a\r\nb\tc", "a\x07b", "_x0041_"])
def test_text_survives_a_round_trip(text):
    sheet = CalamineWorkbook.from_filelike(build_file([[text]])).get_sheet_by_index(0, load_merged_cells=False)

    assert sheet.to_python()[1] == [text]


@pytest.mark.parametrize(
    ("value", "expected"),
    [
        (Decimal("125000.50"), 125000.5),
        (7, 7),
        (True, True),
        (dt.date(2027, 3, 31), dt.datetime.fromisoformat("2027-03-31")),
        (dt.datetime.fromisoformat("2027-03-31T23:59"), dt.datetime.fromisoformat("2027-03-31T23:59")),
    ],
)
def test_values_keep_their_type(value, expected):
    assert load_workbook(build_file([[value]])).active["A2"].value == expected


def test_long_text_continues_after_the_last_column(monkeypatch):
    monkeypatch.setattr(workbook, "MAX_CELL_LENGTH", 3)

    assert list(load_workbook(build_file([["abcdefg", None, 1]])).active.values)[1] == ("abc", None, 1, "def", "g")


@pytest.mark.parametrize(
    ("row_count", "expected_sheets"), [(0, [["Value"]]), (2, [["Value", 0, 1]]), (3, [["Value", 0, 1], ["Value", 2]])]
)
def test_rows_past_the_sheet_limit_continue_on_another_sheet(monkeypatch, row_count, expected_sheets):
    monkeypatch.setattr(workbook, "MAX_SHEET_ROW_COUNT", 2)

    sheets = load_workbook(build_file([index] for index in range(row_count)))

    assert [[value for (value,) in sheet.values] for sheet in sheets] == expected_sheets


def test_20_megabytes_of_rows_are_written_in_under_5(tmp_path):
    with (tmp_path / "rows.xlsx").open("wb") as file:
        tracemalloc.start()
        workbook.write_workbook(file, ["Value"], ([f"{index:1000}"] for index in range(20_000)))
        _, peak_byte_count = tracemalloc.get_traced_memory()
        tracemalloc.stop()

    assert peak_byte_count < 5_000_000
