import datetime as dt
from contextlib import suppress
from decimal import Decimal
from zoneinfo import ZoneInfo

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from triveni.imports.cells.choices import POLICY_TYPES, find_choice, parse_state
from triveni.imports.cells.dates import detect_date_order, parse_instant
from triveni.imports.cells.numbers import parse_identifier, parse_money, parse_percentage, parse_phone
from triveni.imports.files.tables import describe_column
from triveni.imports.problems import CellError
from triveni.imports.rows import PARSERS_BY_KIND, parse_cell


def read_cell(parser, text):
    """Return the value, or the code of the refusal."""
    try:
        return parse_cell(parser, text)
    except CellError as error:
        return error.code


def parse_date(text, order, max_year):
    return parse_instant(text, order, max_year, ZoneInfo("Asia/Kolkata")).date()


def read_dates(*texts, max_year=2036):
    order = detect_date_order(texts)
    return [str(read_cell(lambda text: parse_date(text, order, max_year), text)) for text in texts]


def read_percentages(*texts, reads_fractions=True):
    column = describe_column("Rate", texts)
    return [str(read_cell(lambda text: parse_percentage(text, column, reads_fractions), text)) for text in texts]


@pytest.mark.parametrize(
    "text",
    [
        *("31/03/2027", "31-3-27", "31.03.2027", "31-Mar-27", "31st March, 2027", "March 31, 2027", "31MAR2027"),
        *("2027-03-31", "20270331", "46477", "31/03/2027 11:59 PM", "31 मार्च 2027", "३१/०३/२०२७"),
    ],
)
def test_spellings_of_one_date(text):
    assert read_dates(text) == ["2027-03-31"]


@pytest.mark.parametrize("text", ["31/02/2027", "Mar-27", "31/03", "2027", "next week", "31/03/202"])
def test_incomplete_or_impossible_date_is_refused(text):
    assert read_dates(text) == ["date_invalid"]


@pytest.mark.parametrize("text", ["2027-03-30T18:30:00.000Z", "2027-03-31T00:00:00+08:00", "31/03/2027 23:00 IST"])
def test_timestamp_with_a_zone_gives_the_companys_date(text):
    assert read_dates(text) == ["2027-03-31"]


def test_dates_are_day_first_without_proof():
    assert read_dates("01/02/2027", "03/04/2027") == ["2027-02-01", "2027-04-03"]


def test_one_date_proves_a_column_month_first():
    assert read_dates("01/02/2027", "03/31/2027") == ["2027-01-02", "2027-03-31"]


def test_column_with_both_orders_refuses_only_its_ambiguous_dates():
    assert read_dates("31/03/2027", "03/30/2027", "01/02/2027") == ["2027-03-31", "2027-03-30", "date_ambiguous"]


def test_one_typing_error_does_not_change_the_order_of_a_column():
    day_first_dates = [f"{day}/03/2027" for day in range(13, 24)]

    assert read_dates("03/13/2027", "01/02/2027", *day_first_dates)[:2] == ["date_invalid", "2027-02-01"]


def test_dates_that_excel_read_as_month_first_are_refused():
    converted_dates = [f"2027-0{month}-03" for month in range(4, 9)]

    assert read_dates("31/03/2027", *converted_dates)[:2] == ["2027-03-31", "date_swapped"]


def test_two_digit_year_is_the_latest_allowed():
    assert read_dates("01-Jan-26", "01-Jan-27", max_year=2026) == ["2026-01-01", "1927-01-01"]


@pytest.mark.parametrize(
    "text", ["₹1,25,000/-", "Rs. 125,000.00", "INR 125000", "1.25 Lakh", "1.25L", "?1,25,000", "१.२५ लाख", "124999.996"]
)
def test_spellings_of_one_amount(text):
    assert parse_money(text) == Decimal("125000.00")


@pytest.mark.parametrize("text", ["-500", "(500)", "500+GST", "$500", "15%", "9" * 14])
def test_unclear_amount_is_refused(text):
    assert read_cell(parse_money, text) == "amount_invalid"


@pytest.mark.parametrize("text", ["125.000", "12,50", "1.250,50"])
def test_european_separators_are_refused_as_ambiguous(text):
    assert read_cell(parse_money, text) == "amount_ambiguous"


def test_credit_balance_is_not_read_as_crores():
    assert [read_cell(parse_money, text) for text in ("5,000.00 Cr", "1.5 Cr")] == ["amount_invalid", 15_000_000]


@pytest.mark.parametrize(
    "text", ["9876543210", "9876543210.0", "098765 43210", "919876543210", "9876543210/9000000001"]
)
def test_spellings_of_one_phone(text):
    assert parse_phone(text) == "+919876543210"


@pytest.mark.parametrize("parser", [parse_phone, parse_identifier, parse_money])
def test_number_with_an_exponent_is_refused_as_destroyed(parser):
    assert read_cell(parser, "9.87654E+09") == "number_destroyed"


@pytest.mark.parametrize("text", ["0012345", "12E345", "3001/12.50"])
def test_identifier_keeps_its_characters(text):
    assert parse_identifier(text) == text


@pytest.mark.parametrize(
    ("text", "code"), [("#REF!", "cell_error"), ("#####", "cell_error"), ("???? ???", "text_destroyed")]
)
def test_destroyed_text_is_refused_with_its_cause(text, code):
    assert read_cell(str, text) == code


@pytest.mark.parametrize("text", ["सुनीता", "રાજ", "D\u2019Souza", "₹500"])
def test_utf_8_that_excel_opened_as_windows_1252_is_refused(text):
    assert read_cell(str, text.encode().decode("cp1252", errors="ignore")) == "text_destroyed"


def test_column_of_fractions_holds_percent_formatted_cells():
    assert read_percentages("0.15", "0.075", "0.5%") == ["15.00", "7.50", "0.50"]


def test_fractions_can_be_read_as_they_are():
    assert read_percentages("0.5", reads_fractions=False) == ["0.50"]


def test_fraction_among_whole_percentages_is_refused():
    assert read_percentages("15", "0.15") == ["15.00", "percentage_ambiguous"]


@pytest.mark.parametrize("text", ["Delhi", "NEW DELHI", "DL", "7", "07-Delhi", "दिल्ली"])
def test_spellings_of_one_state(text):
    assert parse_state(text) == "07"


@pytest.mark.parametrize(("text", "expected"), [("Two Wheeler", "motor"), ("MEDICLAIM", "health"), ("Non-Life", None)])
def test_policy_type_is_found_from_its_words(text, expected):
    assert find_choice(text, POLICY_TYPES) == expected


@settings(derandomize=True, deadline=None, max_examples=300)
@given(st.text("0123456789/-.,: %₹E+९²Marl@", min_size=1, max_size=24))
def test_any_text_gives_a_value_or_a_cell_error(text):
    for parser in PARSERS_BY_KIND.values():
        read_cell(parser, text)
    read_percentages(text)
    with suppress(CellError):
        assert dt.date(1900, 1, 1) <= parse_date(text, detect_date_order([text]), 2036) <= dt.date(2199, 12, 31)
