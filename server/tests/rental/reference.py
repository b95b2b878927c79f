"""A day-by-day calculation of rent in exact fractions. It shares no code with the server."""

import calendar
import datetime as dt
import math
from collections import Counter
from dataclasses import dataclass, field
from fractions import Fraction


@dataclass
class ReferenceLine:
    basis: str
    rate: Fraction
    start_date: dt.date
    end_date: dt.date = dt.date.max
    # Maps each day of a contract term to its month's first day and the day's price.
    contract_days: dict = field(default_factory=dict)


def round_paise(amount):
    return Fraction(math.floor(amount * 100 + Fraction(1, 2)), 100)


def list_days(first_day, last_day):
    return [first_day + dt.timedelta(offset) for offset in range((last_day - first_day).days + 1)]


def count_month_days(day):
    return calendar.monthrange(day.year, day.month)[1]


def divide_amount(amount, weights):
    parts = [round_paise(amount * weight / sum(weights)) for weight in weights[:-1]]
    return [*parts, amount - sum(parts)]


def price_contract_days(first_day, last_day, amount, rates):
    """Return the `contract_days` of each of `rates`."""
    months = []
    for day in list_days(first_day, last_day):
        if day.day == min(first_day.day, count_month_days(day)):
            months.append([])
        months[-1].append(day)
    prices = [{} for _ in rates]
    for days, month_amount in zip(months, divide_amount(amount, [1] * len(months)), strict=True):
        for line_prices, share in zip(prices, divide_amount(month_amount, rates), strict=True):
            line_prices.update(dict.fromkeys(days, (days[0], share / len(days))))
    return prices


def calculate_owed_amount(line, period_end):
    amounts = Counter()
    # Monthly days before a term and after it are rounded separately.
    contract_day_count = 0
    for day in list_days(line.start_date, min(line.end_date - dt.timedelta(1), period_end + dt.timedelta(31))):
        if day in line.contract_days:
            month_start, price = line.contract_days[day]
            contract_day_count += 1
            if month_start <= period_end:
                amounts[month_start] += price
        elif day <= period_end:
            price = line.rate if line.basis == "daily" else line.rate / count_month_days(day)
            amounts[day.year, day.month, contract_day_count] += price
    return sum(map(round_paise, amounts.values()))
