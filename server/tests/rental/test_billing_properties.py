"""Random rental histories around 29 February and 31 March 2024, compared with a day-by-day calculation."""

import datetime as dt
from dataclasses import replace
from fractions import Fraction
from random import Random

import pytest

from tests.rental.builders import (
    apply_action,
    create_asset,
    create_challan,
    get_pending_totals,
    list_pending_amounts,
    post_billing,
    post_undo,
)
from tests.rental.reference import ReferenceLine, calculate_owed_amount, price_contract_days
from tests.support.member import read_error, read_json

FIRST_DATE = dt.date(2023, 12, 25)
FINAL_PERIOD_END = dt.date(2025, 4, 30)
EVENT_COUNT = 12


class RandomRental:
    """One challan, kept in step on the server and in the reference calculation."""

    def __init__(self, admin, seed):
        self.admin = admin
        self.random = Random(seed)
        self.date = FIRST_DATE + dt.timedelta(self.random.randrange(70))
        basis = ("monthly", "contract", "monthly", "contract", "daily")[seed % 5]
        rates = [self.draw_amount(500) for _ in range(self.random.randint(2, 4))]
        self.lines = [ReferenceLine(basis, Fraction(rate), self.date) for rate in rates]
        self.previous_indexes = {}
        self.contract_end = None
        fields = self.add_term(self.date) if basis == "contract" else {}
        lines = [{"assetId": create_asset(admin)["id"], "rate": rate} for rate in rates]
        self.challan = create_challan(admin, basis=basis, date=str(self.date), lines=lines, **fields)

    def draw_amount(self, min_rupees):
        return f"{self.random.randint(min_rupees, min_rupees * 9)}.{self.random.randrange(100):02d}"

    def list_open_indexes(self):
        return [index for index, line in enumerate(self.lines) if line.end_date == dt.date.max]

    def add_term(self, first_day):
        self.contract_end = first_day + dt.timedelta(self.random.randrange(5, 70))
        amount, indexes = self.draw_amount(5000), self.list_open_indexes()
        rates = [self.lines[index].rate for index in indexes]
        all_prices = price_contract_days(first_day, self.contract_end, Fraction(amount), rates)
        for index, prices in zip(indexes, all_prices, strict=True):
            while index is not None:
                self.lines[index].contract_days = self.lines[index].contract_days | prices
                index = self.previous_indexes.get(index)
        return {"contractEnd": str(self.contract_end), "contractAmount": amount}

    def end_line(self, kind, index):
        rate = self.draw_amount(500)
        self.challan = apply_action(self.admin, self.challan, kind, str(self.date), index, rate=rate)
        line = self.lines[index]
        if kind != "return":
            changes = {"rate": Fraction(rate), "contract_days": {}} if kind == "upgrade" else {}
            self.previous_indexes[len(self.lines)] = index
            self.lines.append(replace(line, start_date=self.date, **changes))
        completes_contract = kind == "return" and line.contract_days and self.date == self.contract_end
        line.end_date = self.date + dt.timedelta(1 if completes_contract else 0)

    def apply_event(self):
        indexes = self.list_open_indexes()
        if not indexes:
            return
        self.date += dt.timedelta(self.random.choice([0, 2, 5, 9, 23]))
        kind = self.random.choice(["replace", "replace", "replace", "upgrade", "return", "extend", "undo"])
        if kind == "undo":
            undone_kind = self.random.choice(["return", "replace", "upgrade"])
            changed = apply_action(self.admin, self.challan, undone_kind, str(self.date), indexes[-1])
            self.challan = read_json(post_undo(self.admin, changed))
        elif kind != "extend":
            self.end_line(kind, self.random.choice(indexes))
        elif self.contract_end:
            term = self.add_term(self.contract_end + dt.timedelta(1))
            self.challan = read_json(self.admin.post(f"challans/{self.challan['id']}/extend", **term))

    def calculate_owed_amount(self, period_end):
        return sum(calculate_owed_amount(line, period_end) for line in self.lines)


def list_active_documents(admin, collection):
    documents = admin.get_json(collection, limit=200)["items"]
    return [item for item in documents if item.get("status") != "cancelled" and not item.get("cancelledAt")]


def sum_taxable(admin, collection):
    return sum(Fraction(document["taxable"]) for document in list_active_documents(admin, collection))


def sum_net_billed(admin):
    return sum_taxable(admin, "invoices") - sum_taxable(admin, "credit-notes")


def sum_listed_charges(admin, period_end):
    return sum(map(Fraction, list_pending_amounts(admin, str(period_end))))


def bill_through(admin, challan, period_end):
    response = post_billing(admin, challan, str(period_end))
    assert response.is_success or read_error(response) == (409, "nothing_to_bill"), response.text


def cancel_random_document(admin, random):
    collection = random.choice(["invoices", "invoices", "credit-notes"])
    if documents := sorted(list_active_documents(admin, collection), key=lambda document: document["number"]):
        response = admin.post(f"{collection}/{random.choice(documents)['id']}/cancel")
        assert response.is_success or read_error(response) == (409, "invoice_has_credit_notes")


@pytest.mark.parametrize("seed", range(10))
def test_pending_billing_matches_the_daily_calculation(admin, seed):
    rental = RandomRental(admin, seed)
    for _ in range(EVENT_COUNT):
        rental.apply_event()
        period_end = rental.date + dt.timedelta(rental.random.randint(-40, 60))

        assert sum_listed_charges(admin, period_end) == rental.calculate_owed_amount(period_end)


@pytest.mark.parametrize("seed", range(10))
def test_list_and_total_show_what_is_then_billed(admin, seed):
    rental, schedule = RandomRental(admin, seed), Random(seed)
    for _ in range(EVENT_COUNT):
        rental.apply_event()
        if schedule.random() < 0.3:
            cancel_random_document(admin, schedule)
        period_end = rental.date + dt.timedelta(schedule.randint(-40, 60))
        listed_amount = sum_listed_charges(admin, period_end)
        total_amount = Fraction(get_pending_totals(admin, str(period_end))["amount"])
        billed_before = sum_net_billed(admin)

        bill_through(admin, rental.challan, period_end)

        assert listed_amount == total_amount == sum_net_billed(admin) - billed_before


@pytest.mark.parametrize("schedule_seed", range(2))
@pytest.mark.parametrize("seed", range(10))
def test_net_billed_value_is_the_same_for_any_billing_schedule(admin, seed, schedule_seed):
    rental, schedule = RandomRental(admin, seed), Random(f"{seed}:{schedule_seed}")
    for _ in range(EVENT_COUNT):
        if schedule.random() < 0.6:
            bill_through(admin, rental.challan, rental.date + dt.timedelta(schedule.randint(-10, 60)))
        rental.apply_event()
        if schedule.random() < 0.3:
            cancel_random_document(admin, schedule)

    bill_through(admin, rental.challan, FINAL_PERIOD_END)

    assert sum_net_billed(admin) == rental.calculate_owed_amount(FINAL_PERIOD_END)
    assert list_pending_amounts(admin, str(FINAL_PERIOD_END)) == []
