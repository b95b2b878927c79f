from datetime import date
from decimal import Decimal

import pytest
from hypothesis import given, seed, strategies

from triveni.insurance.models import PremiumFrequency
from triveni.insurance.rules import (
    allocate_amount,
    calculate_commission,
    find_reminder_stage,
    iterate_instalment_dates,
    list_greeted_days,
)


@pytest.mark.parametrize(
    ("due_day", "expected"), [(1, 1), (2, 1), (3, 7), (8, 7), (9, 15), (16, 15), (17, 30), (31, 30)]
)
def test_stage_is_the_smallest_that_covers_the_days_left(due_day, expected):
    assert find_reminder_stage(date(2026, 7, due_day), today=date(2026, 7, 1)) == expected


def test_commission_rounds_half_up():
    assert calculate_commission(Decimal("100.10"), Decimal(15)) == Decimal("15.02")


def test_third_party_part_earns_its_own_rate():
    assert calculate_commission(Decimal(10000), Decimal(15), Decimal(4000), Decimal("2.5")) == Decimal("1000.00")


def test_instalments_keep_the_month_end_and_stop_before_maturity():
    due_dates = iterate_instalment_dates(date(2026, 1, 31), date(2026, 4, 30), PremiumFrequency.MONTHLY)

    assert list(due_dates) == [date(2026, 2, 28), date(2026, 3, 31)]


@pytest.mark.parametrize(
    ("from_month", "expected"),
    [
        (date(2025, 6, 1), date(2026, 4, 30)),
        (date(2026, 7, 31), date(2026, 7, 31)),
        (date(2026, 8, 1), date(2026, 10, 31)),
    ],
)
def test_instalments_can_start_from_a_later_month(from_month, expected):
    term = (date(2026, 1, 31), date(2046, 1, 31))

    assert next(iterate_instalment_dates(*term, PremiumFrequency.QUARTERLY, from_month=from_month)) == expected


def test_instalments_stop_at_the_last_premium_date():
    due_dates = iterate_instalment_dates(date(2026, 1, 1), date(2046, 1, 1), PremiumFrequency.YEARLY, date(2027, 1, 1))

    assert list(due_dates) == [date(2027, 1, 1)]


@pytest.mark.parametrize(("year", "expected"), [(2027, [28, 29]), (2028, [28])])
def test_leap_day_birthday_moves_to_28_february_in_other_years(year, expected):
    assert list_greeted_days(date(year, 2, 28)) == expected


AMOUNTS = strategies.decimals(min_value=0, max_value=10**7, places=2)


@seed(1)
@given(AMOUNTS, strategies.lists(AMOUNTS, min_size=1, max_size=20))
def test_allocated_parts_add_up_and_none_is_negative(total, weights):
    parts = allocate_amount(total, weights)

    assert sum(parts) == total
    assert min(parts) >= 0
