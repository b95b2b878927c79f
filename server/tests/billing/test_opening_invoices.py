from uuid import UUID

from tests.billing.builders import (
    get_amount_due,
    post_opening_invoice,
)
from tests.support.member import read_field_errors, read_json
from tests.support.records import (
    create_customer,
    get_balances,
    issue_invoice,
    post_payment,
)
from triveni.billing.opening_invoices import create_opening_invoices
from triveni.billing.schemas import OpeningInvoiceCreate
from triveni.companies.system_context import find_system_context


def test_opening_invoice_credits_opening_equity(admin):
    post_opening_invoice(admin)

    assert get_balances(admin) == {"receivables": "900.00", "opening_equity": "-900.00"}


def test_opening_invoice_takes_payments(admin):
    invoice = read_json(post_opening_invoice(admin))

    post_payment(admin, invoice, "400")

    assert get_amount_due(admin, invoice) == "500.00"


def test_repeated_number_is_refused(admin):
    post_opening_invoice(admin)

    assert read_field_errors(post_opening_invoice(admin)) == {"number": "duplicate"}


def test_cancelled_opening_invoice_frees_its_number(admin):
    admin.post(f"invoices/{read_json(post_opening_invoice(admin))['id']}/cancel")

    assert post_opening_invoice(admin).status_code == 201


def test_series_continues_after_an_opening_number_of_the_same_format(admin):
    post_opening_invoice(admin, number="INV/26-27/0007")

    assert issue_invoice(admin)["number"] == "INV/26-27/0008"


def test_bulk_creation_posts_more_entries_than_one_statement_holds(server, admin):
    fields = {"customer_id": create_customer(admin)["id"], "date": "2026-05-02", "amount": 10}
    payloads = [OpeningInvoiceCreate(number=f"OLD-{index}", **fields) for index in range(600)]

    with server.runtime.begin_transaction() as context:
        create_opening_invoices(find_system_context(context, UUID(admin.company_id)), payloads)

    assert get_balances(admin)["receivables"] == "6000.00"
