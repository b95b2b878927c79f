"""The formats that printed documents use."""

from decimal import Decimal
from urllib.parse import quote, urlencode

import segno
from babel.numbers import format_decimal
from num2words import num2words

CRORE = 10_000_000


def format_amount(amount: Decimal | str) -> str:
    """Return `amount` with Indian grouping and paise, such as 1,18,000.00."""
    return format_decimal(amount, "#,##,##0.00", locale="en_IN")


def format_quantity(value: Decimal | str) -> str:
    return f"{Decimal(value).normalize():f}"


def spell_number(number: int) -> str:
    # num2words stops below 1,000 crore, so the crores are spelled as a number of their own.
    crore_count, remainder = divmod(number, CRORE)
    if crore_count:
        return f"{spell_number(crore_count)} Crore" + (f" {spell_number(remainder)}" if remainder else "")
    words: str = num2words(number, lang="en_IN")
    return words.replace(",", "").replace(" and ", " ").title()


def spell_rupees(amount: Decimal) -> str:
    rupees, paise = divmod(int(amount * 100), 100)
    paise_words = f" and {spell_number(paise)} Paise" if paise else ""
    return f"Rupees {spell_number(rupees)}{paise_words} Only"


def build_upi_uri(upi_id: str, payee_name: str, amount: Decimal, note: str) -> str:
    parameters = {"pa": upi_id, "pn": payee_name, "am": f"{amount:.2f}", "cu": "INR", "tn": note}
    return f"upi://pay?{urlencode(parameters, safe='@', quote_via=quote)}"


def build_qr_data_uri(text: str) -> str:
    return segno.make_qr(text, error="m").png_data_uri(scale=8)
