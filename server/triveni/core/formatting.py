"""Amounts and dates as customers read them."""

import datetime as dt
from decimal import Decimal

from babel.dates import format_date as format_localized_date
from babel.numbers import format_currency


def format_rupees(amount: Decimal) -> str:
    """Return `amount` with Indian grouping and without zero paise, such as ₹1,18,000."""
    return format_currency(amount, "INR", locale="en_IN").removesuffix(".00")


def format_date(date: dt.date, language: str = "en") -> str:
    return format_localized_date(date, "d MMM y", locale=language)
