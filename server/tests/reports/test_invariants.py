"""Runs seeded random operations through the API, then compares the books with the records."""

from collections import defaultdict
from decimal import Decimal
from random import Random

import pytest

from tests.billing.builders import (
    get_gstr1_rows,
    post_advance,
    post_application,
    post_credit_note,
    post_refund,
)
from tests.reports.builders import get_figures
from tests.support.member import read_json
from tests.support.records import (
    KARNATAKA_GSTIN,
    MAHARASHTRA_GSTIN,
    build_line,
    create_customer,
    create_expense,
    get_balances,
    issue_invoice,
    post_payment,
)

OPERATION_COUNT = 150


class RandomBusiness:
    def __init__(self, admin, seed):
        self.admin = admin
        self.random = Random(seed)
        self.customers = [
            create_customer(admin, **fields) for fields in ({}, {"stateCode": "29"}, {"gstin": KARNATAKA_GSTIN})
        ]
        self.invoices = []
        self.undo_paths = []

    def pick_amount(self, max_amount):
        return str(Decimal(self.random.randint(1, max(int(Decimal(max_amount) * 100), 1))) / 100)

    def pick_date(self):
        return f"2026-0{self.random.randint(4, 6)}-{self.random.randint(1, 15):02d}"

    def record_result(self, response, undo_path):
        """A business rule may refuse a random operation, but nothing else may."""
        if response.status_code != 409:
            self.undo_paths.append(undo_path.format(**read_json(response)))

    def add_invoice(self):
        lines = [
            build_line(
                qty=self.pick_amount(5),
                rate=self.pick_amount(40_000),
                gstPct=self.random.choice([0, 5, 12, 18, 28]),
                hsnSac=self.random.choice(["8471", "9983"]),
            )
            for _ in range(self.random.randint(1, 4))
        ]
        invoice = issue_invoice(
            self.admin, customerId=self.random.choice(self.customers)["id"], date=self.pick_date(), lines=lines
        )
        self.invoices.append(invoice)
        self.undo_paths.append(f"invoices/{invoice['id']}/cancel")

    def add_payment(self):
        invoice = self.random.choice(self.invoices)
        response = post_payment(self.admin, invoice, self.pick_amount(invoice["total"]), tdsAmount=self.pick_amount(50))
        self.record_result(response, "payments/{id}/reverse")

    def add_credit_note(self):
        invoice = self.random.choice(self.invoices)
        lines = [
            {
                "lineIndex": line["lineIndex"],
                "amount": self.random.choice([line["amount"], self.pick_amount(line["amount"])]),
            }
            for line in self.admin.get_json(f"invoices/{invoice['id']}/uncredited-lines")["items"]
            if Decimal(line["amount"])
        ]
        if lines:
            self.record_result(post_credit_note(self.admin, invoice, None, lines=lines), "credit-notes/{id}/cancel")

    def add_advance(self):
        kind = self.random.choice(["advance", "deposit"])
        response = post_advance(
            self.admin, self.random.choice(self.customers)["id"], kind=kind, amount=self.pick_amount(20_000)
        )
        self.record_result(response, "advances/{id}/reverse")

    def allocate_advances(self):
        invoice = self.random.choice(self.invoices)
        for advance in self.admin.get_json("advances", customerId=invoice["customerId"], isHeld=True)["items"]:
            amount = str(max(round(Decimal(advance["balance"]) / 3, 2), Decimal("0.01")))
            self.record_result(
                post_application(self.admin, advance, invoice, amount),
                "advance-allocations/{allocations[0][id]}/reverse",
            )
            assert post_refund(self.admin, advance, amount).status_code in (200, 409)

    def add_expense(self):
        gstin = self.random.choice([MAHARASHTRA_GSTIN, KARNATAKA_GSTIN, None])
        create_expense(
            self.admin, date=self.pick_date(), gstAmount=self.pick_amount(180), supplierGstin=gstin, billNo="7"
        )

    def undo_operation(self):
        assert self.admin.post(self.random.choice(self.undo_paths[-8:])).status_code in (200, 409)

    def run_operations(self):
        self.add_invoice()
        operations = [
            self.add_invoice,
            self.add_payment,
            self.add_credit_note,
            self.add_advance,
            self.allocate_advances,
            self.add_expense,
            self.undo_operation,
        ]
        for index, operation in enumerate(
            self.random.choices(operations, weights=[4, 4, 3, 1, 1, 1, 4], k=OPERATION_COUNT)
        ):
            # Distinct creation times keep the lists' order independent of the random ids.
            self.admin.server.clock.set_time(f"2026-06-15T10:00:01.{index:03d}+05:30")
            operation()


def sum_column(rows, column_index):
    return sum(Decimal(row[column_index]) for row in rows)


def get_figure(admin, report_name, term):
    return Decimal(get_figures(admin, report_name).get(term, 0))


@pytest.mark.parametrize("seed", range(4))
def test_books_agree_with_the_records_after_random_operations(server, seed):
    admin = server.create_company(gstin=MAHARASHTRA_GSTIN)
    read_json(admin.patch("", roundsTotal=seed % 2 == 1))

    RandomBusiness(admin, seed).run_operations()

    for as_of in ("2026-04-30", "2026-05-31", "2026-06-15"):
        sheet = admin.get_json("reports/balance-sheet", asOf=as_of)
        assert Decimal(sheet["totalAssets"]) == Decimal(sheet["totalLiabilities"]) + Decimal(sheet["totalEquity"])

    balances = defaultdict(Decimal, {account: Decimal(balance) for account, balance in get_balances(admin).items()})
    assert balances["receivables"] == sum(map(Decimal, admin.list_values("invoices", "amountDue", limit=200)))
    assert balances["receivables"] == get_figure(admin, "dues", "to_collect")
    held_amount = sum(map(Decimal, admin.list_values("advances", "balance", limit=200)))
    assert balances["customer_advances"] + balances["deposits"] == -held_amount
    money_in = get_figure(admin, "payments", "received") + get_figure(admin, "payments", "net_deposits")
    assert balances["cash"] + balances["bank"] == money_in - get_figure(admin, "expenses", "spent")

    rows = get_gstr1_rows(admin)
    hsn_totals = [sum_column(rows["hsn(b2b)"] + rows["hsn(b2c)"], column_index) for column_index in (6, 7, 8, 9)]
    assert hsn_totals == [-balances[account] for account in ("sales", "output_igst", "output_cgst", "output_sgst")]
    invoiced = (
        sum_column(rows["b2b,sez,de"], -2) + sum_column(rows["b2cl"] + rows["b2cs"], -3) + sum_column(rows["exemp"], 1)
    )
    assert invoiced - sum_column(rows["cdnr"] + rows["cdnur"], -2) == -balances["sales"]
