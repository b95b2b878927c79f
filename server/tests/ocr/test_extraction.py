import re

import pytest

from triveni.ocr.id_cards import extract_id_card
from triveni.ocr.layout import Word
from triveni.ocr.policy_fields import extract_policy_fields


def build_words(*lines):
    """Lay the lines out in a fixed-width font, as Tesseract would report them."""
    return [
        Word(match[0], match.start() * 10, index * 30, match.end() * 10, index * 30 + 14, confidence=90)
        for index, line in enumerate(lines)
        for match in re.finditer(r"\S+", line)
    ]


def read_field(name, *lines):
    reading = extract_policy_fields(build_words(*lines))[name]
    return str(reading.value), reading.is_reliable


@pytest.mark.parametrize(
    "lines",
    [
        pytest.param(["Previous Policy No: 111111", "Policy No: 0022/222"], id="inline"),
        pytest.param(["Previous Policy No    111111    Policy No    0022/222"], id="right"),
        pytest.param(["Previous Policy No    Policy No", "111111                0022/222"], id="beneath"),
    ],
)
def test_number_is_read_by_its_own_label(lines):
    assert read_field("policy_no", *lines) == ("0022/222", True)


@pytest.mark.parametrize("text", ["18/01/2026", "18-JAN-2026", "18.01.26", "Jan 18, 2026", "18th January, 2026"])
def test_date_formats(text):
    assert read_field("start_date", f"Policy Period: {text} to 17/01/2027") == ("2026-01-18", True)


def test_term_that_is_not_whole_years_is_marked():
    assert read_field("end_date", "Policy Period: 18/01/2026 to 11/01/2027") == ("2027-01-11", False)


def test_arithmetic_overrules_the_premium_label():
    assert read_field("premium", "Total Premium   10,000", "GST   1,800", "Net Payable   11,800") == ("10000.00", True)


def test_rupee_sign_read_as_a_digit_is_dropped():
    assert read_field("premium", "Net Premium   210,000", "GST   1,800", "Total   11,800") == ("10000.00", True)


def test_premium_that_does_not_add_up_is_marked():
    assert read_field("premium", "Net Premium   16,000", "GST   1,800", "Total   11,800") == ("10000.00", False)


def test_nominee_is_not_the_policyholder():
    assert read_field("name", "Nominee Name: Meera Iyer", "Insured Name: MR. ANAND IYER") == ("Anand Iyer", True)


def test_virtual_id_is_not_the_aadhaar_number():
    assert extract_id_card(build_words("VID: 9111 2222 3333 4444", "9999 6491 5311")).id_number == "XXXXXXXX5311"
