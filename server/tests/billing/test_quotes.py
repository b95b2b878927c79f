import pytest

from tests.support.member import read_field_errors, read_json
from tests.support.records import (
    build_line,
    create_lead,
    get_balances,
    issue_invoice,
    pick_fields,
    post_payment,
)
from tests.support.roles import list_permitted_roles
from tests.support.server import run_concurrently


def create_lead_quote(member, lead):
    return read_json(member.post("invoices", kind="quote", leadId=lead["id"], lines=[build_line()]))


def convert_quote(member, quote):
    return read_json(member.post(f"invoices/{quote['id']}/convert"))


@pytest.fixture
def quote(admin):
    return issue_invoice(admin, kind="quote", lines=[build_line(unit="box", discount="100")])


def test_quotations_have_their_own_series(admin, quote):
    assert (quote["number"], issue_invoice(admin)["number"]) == ("QT/26-27/0001", "INV/26-27/0001")


def test_quotation_posts_nothing_and_is_not_due(admin, quote):
    assert get_balances(admin) == {}
    assert admin.get_json("dashboard")["dues"]["amount"] == "0.00"


def test_quotation_is_listed_apart_from_invoices(admin, quote):
    assert admin.list_values("invoices", "id") == []
    assert admin.list_values("invoices", "id", kind="quote") == [quote["id"]]


def test_quotation_takes_no_payment(admin, quote):
    assert post_payment(admin, quote, "1").status_code == 404


def test_quotation_does_not_block_deleting_its_customer(admin, quote):
    assert admin.delete(f"customers/{quote['customerId']}").is_success


def test_conversion_copies_the_lines_to_a_draft_invoice(admin, quote):
    assert pick_fields(convert_quote(admin, quote), "kind", "status", "lines") == ("invoice", "draft", quote["lines"])


def test_concurrent_conversions_create_one_invoice(admin, quote):
    assert len(set(run_concurrently(lambda _: convert_quote(admin, quote)["id"], range(4)))) == 1


def test_quotation_converts_again_after_its_draft_is_deleted(admin, quote):
    draft = convert_quote(admin, quote)
    admin.delete(f"invoices/{draft['id']}")

    assert convert_quote(admin, quote)["id"] != draft["id"]


def test_converting_a_leads_quotation_converts_the_lead(admin):
    lead = create_lead(admin)

    invoice = convert_quote(admin, create_lead_quote(admin, lead))

    assert pick_fields(admin.get_json(f"leads/{lead['id']}"), "stage", "customerId") == ("won", invoice["customerId"])


def test_leads_quotation_is_as_visible_as_the_lead(admin):
    quote = create_lead_quote(admin, create_lead(admin))

    assert list_permitted_roles(admin, lambda member: member.get(f"invoices/{quote['id']}")) == ["admin", "manager"]


def test_invoice_cannot_be_made_for_a_lead(admin):
    response = admin.post("invoices", leadId=create_lead(admin)["id"], lines=[build_line()])

    assert read_field_errors(response) == {"customerId": "required"}


def test_billed_item_is_suggested_once_with_its_latest_rate(admin):
    issue_invoice(admin, date="2026-06-10", lines=[build_line(rate="1200")])
    issue_invoice(admin, date="2026-06-01", lines=[build_line(desc="service")])

    assert admin.list_values("billed-items", "rate") == ["1200.00"]
