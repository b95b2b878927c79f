from decimal import Decimal

import pytest

from tests.rental.builders import (
    CONTRACT_FIELDS,
    apply_action,
    create_asset,
    create_challan,
    generate_invoice,
    list_pending_amounts,
    post_extension,
)
from tests.support.member import read_error
from triveni.rental.rules.contracts import divide_by_rates


@pytest.fixture
def contract(admin):
    """Six months of 2,000 from 15 January 2026, for an asset whose monthly rate is 3,000."""
    return create_challan(admin, **CONTRACT_FIELDS)


def test_last_month_takes_the_rounding_remainder(admin):
    create_challan(admin, **CONTRACT_FIELDS | {"contractAmount": "10000"})

    assert list_pending_amounts(admin) == ["1666.67"] * 5 + ["1666.65"]


def test_partial_last_month_counts_as_one(admin):
    create_challan(admin, **CONTRACT_FIELDS | {"contractEnd": "2026-02-20"})

    assert list_pending_amounts(admin, "2026-02-20") == ["6000.00", "6000.00"]


@pytest.mark.parametrize(("period_end", "month_count"), [("2026-01-14", 0), ("2026-02-14", 1), ("2026-02-15", 2)])
def test_month_is_billable_from_its_first_day(admin, contract, period_end, month_count):
    assert list_pending_amounts(admin, period_end) == ["2000.00"] * month_count


def test_lines_share_a_month_in_proportion_to_their_rates(admin):
    create_challan(admin, [create_asset(admin, monthlyRate=rate) for rate in ("1000", "2000")], **CONTRACT_FIELDS)

    assert list_pending_amounts(admin, "2026-01-31") == ["666.67", "1333.33"]


def test_no_share_of_a_tiny_amount_is_negative():
    assert divide_by_rates(Decimal("0.02"), [Decimal(1)] * 4) == [Decimal("0.01"), Decimal("0.01"), 0, 0]


def test_early_return_prorates_the_share_and_stops_it(admin, contract):
    apply_action(admin, contract, "return", "2026-03-01")

    assert list_pending_amounts(admin) == ["2000.00", "1000.00"]


def test_return_on_the_last_day_bills_the_whole_contract(admin, contract):
    apply_action(admin, contract, "return", "2026-07-14")

    assert list_pending_amounts(admin, "2026-12-31") == ["2000.00"] * 6


def test_replacement_keeps_the_share(admin, contract):
    apply_action(admin, contract, "replace", "2026-03-01")

    assert list_pending_amounts(admin, "2026-03-15") == ["2000.00", "1000.00", "1000.00", "2000.00"]


def test_upgrade_bills_the_new_monthly_rate(admin, contract):
    apply_action(admin, contract, "upgrade", "2026-03-01")

    assert list_pending_amounts(admin, "2026-03-31") == ["2000.00", "1000.00", "6000.00"]


def test_days_after_the_end_bill_at_the_monthly_rate(admin, contract):
    generate_invoice(admin, contract)

    assert list_pending_amounts(admin, "2026-07-31") == ["1645.16"]


def test_extension_is_priced_separately(admin, contract):
    generate_invoice(admin, contract)

    post_extension(admin, contract, "2026-09-14", "5000")

    assert list_pending_amounts(admin, "2026-09-14") == ["2500.00", "2500.00"]


def test_extension_credits_days_already_billed_at_the_monthly_rate(admin, contract):
    generate_invoice(admin, contract, "2026-07-31")

    post_extension(admin, contract, "2026-09-14", "5000")

    assert list_pending_amounts(admin, "2026-07-31") == ["2500.00", "-1645.16"]


def test_only_a_contract_can_be_extended(admin, challan):
    assert read_error(post_extension(admin, challan, "2026-09-14", "5000")) == (409, "contract_not_open")


def test_contracts_are_flagged_from_30_days_before_their_end(admin):
    for contract_end in ("2026-06-01", "2026-07-15", "2026-07-16"):
        create_challan(admin, **CONTRACT_FIELDS | {"contractEnd": contract_end})

    assert admin.list_values("challans", "contractEnd", isEnding=True) == ["2026-07-15", "2026-06-01"]
