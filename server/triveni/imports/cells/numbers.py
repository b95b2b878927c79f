"""Amounts, percentages, phone numbers and identifiers as they are written in Indian spreadsheets."""

import re
import unicodedata
from decimal import Decimal

from triveni.core.addresses import normalize_phone
from triveni.core.errors import FieldErrorCode
from triveni.core.money import MAX_AMOUNT, round_money
from triveni.imports.problems import CellError, RowReason
from triveni.imports.schemas import ImportColumn

PLAIN_NUMBER_PATTERN = re.compile(r"\d{0,15}\.?\d{1,20}")
EXPONENT_PATTERN = re.compile(r"\d(?:[.,]\d+)?E\+\d+|\d\.\d+E\d+", re.IGNORECASE)
# Matches both 1,25,000 and 125,000.
GROUPED_DIGITS = r"(?!0)\d{1,3}(?:[, ]\d{2,3}){0,5}[, ]\d{3}"
NUMBER_PATTERN = re.compile(rf"[-+]?(?:(?:{GROUPED_DIGITS}|\d{{1,15}})(?:\.\d{{0,20}})?|\.\d{{1,20}})")
MULTIPLIERS = {"k": 10**3} | dict.fromkeys(["l", "lac", "lakh", "लाख"], 10**5) | {"cr": 10**7, "crore": 10**7}
CURRENCY = r"₹|rs\.?|inr|rupees|रु\.?|रू\.?|रुपये"
# Saving in a Western encoding turns the rupee sign into a question mark.
MONEY_PATTERN = re.compile(
    rf"(?:{CURRENCY}|\?)? ?(?P<number>-|\+?[\d.][\d,. ]{{0,40}}?) ?(?:(?P<unit>{'|'.join(MULTIPLIERS)})s?\.?)?"
    rf" ?(?:/[-=]?)? ?(?:{CURRENCY}|only|dr\.?)?"
)
# Accounting programs write a credit balance as `5,000.00 Cr`, which does not mean crores.
CREDIT_BALANCE_PATTERN = re.compile(r"(?:(?<![.\d])\d{2}[\d.]*|\.\d0) ?cr\b", re.IGNORECASE)
# European settings write 125000 as `125.000`, and 12.50 as `12,50`.
EUROPEAN_NUMBER_PATTERN = re.compile(r"[1-9]\d{0,2}(?:\.\d{3})+|[\d. ]+,\d{1,2}")
MIN_PHONE_DIGIT_COUNT = 10


def check_digits_intact(text: str) -> None:
    if EXPONENT_PATTERN.fullmatch(text):
        raise CellError(RowReason.NUMBER_DESTROYED)


def parse_identifier(text: str) -> str:
    """Undo a number format: `12,345.00` is `12345`."""
    check_digits_intact(text)
    match = re.fullmatch(r"(\d+|\d{1,3}(?:,\d{2,3})*,\d{3})(?:\.00?)?", text)
    return match[1].replace(",", "") if match else text


def parse_number(text: str, error_code: RowReason | FieldErrorCode = RowReason.NUMBER_INVALID) -> Decimal:
    check_digits_intact(text)
    if not NUMBER_PATTERN.fullmatch(text):
        raise CellError(error_code)
    return Decimal(text.replace(",", "").replace(" ", ""))


def parse_money(text: str) -> Decimal:
    """The result of a formula is rounded to the paisa."""
    check_digits_intact(text)
    match = MONEY_PATTERN.fullmatch(unicodedata.normalize("NFKC", text).lower())
    if match is None or CREDIT_BALANCE_PATTERN.search(text):
        raise CellError(FieldErrorCode.AMOUNT_INVALID)
    if EUROPEAN_NUMBER_PATTERN.fullmatch(match["number"]) and not match["unit"]:
        raise CellError(RowReason.AMOUNT_AMBIGUOUS)
    # Excel's accounting format writes zero as `₹ -`.
    number = parse_number(match["number"].replace("-", "0"), FieldErrorCode.AMOUNT_INVALID)
    amount = number * MULTIPLIERS.get(match["unit"], 1)
    if amount > MAX_AMOUNT:
        raise CellError(FieldErrorCode.AMOUNT_INVALID)
    return round_money(amount)


def parse_percentage(text: str, column: ImportColumn, reads_fractions: bool) -> Decimal:
    """A workbook stores a cell that shows 15% as 0.15."""
    percentage = parse_number(text.removesuffix("%").strip(), RowReason.PERCENTAGE_INVALID)
    if reads_fractions and column.has_fractions and not text.endswith("%"):
        if not column.has_numbers_above_one:
            percentage *= 100
        elif 0 < percentage < 1:
            raise CellError(RowReason.PERCENTAGE_AMBIGUOUS)
    if not 0 <= percentage <= 100:
        raise CellError(RowReason.PERCENTAGE_INVALID)
    return round_money(percentage)


def split_phones(text: str) -> list[str]:
    """Split `9876543210 / 9123456789`, but not `022/24567890`."""
    if text.isdigit():
        return [text]
    parts = re.split(r" ?(?:[,;/|&]|\bor\b) ?|(?<=\d{10}) ", text)
    return parts if sum(map(str.isdigit, parts[0])) >= MIN_PHONE_DIGIT_COUNT else [text]


def parse_phone(text: str) -> str:
    """Return the first number of the cell."""
    return normalize_phone(parse_identifier(split_phones(text)[0]))
