import pytest

from tests.billing.builders import create_credit_note
from tests.support.member import read_json
from tests.support.records import build_line, create_customer, create_lead, issue_invoice, post_payment


@pytest.fixture(autouse=True, params=[1000, 0], ids=["rare term", "common term"])
def max_rare_match_count(request, monkeypatch):
    monkeypatch.setattr("triveni.core.text_search.MAX_RARE_MATCH_COUNT", request.param)


def create_documents(member, customer_name):
    invoice = issue_invoice(member, customerId=create_customer(member, name=customer_name)["id"])
    return {
        "invoices": invoice,
        "payments": read_json(post_payment(member, invoice, "1")),
        "credit-notes": create_credit_note(member, invoice, "1"),
    }


@pytest.mark.parametrize("search_text", ["nimbus", "inv/26-27/0002", "INV26270002"])
@pytest.mark.parametrize("collection", ["invoices", "payments", "credit-notes"])
def test_list_is_searched_by_customer_or_invoice_number(admin, collection, search_text):
    create_documents(admin, "Sunita Deshpande")
    expected = create_documents(admin, "Nimbus Labs")[collection]

    assert admin.list_values(collection, "id", q=search_text) == [expected["id"]]


def test_credit_note_is_found_by_its_own_number(admin):
    for name in ("Sunita Deshpande", "Nimbus Labs"):
        create_documents(admin, name)

    assert admin.list_values("credit-notes", "number", q="cn/26-27/0002") == ["CN/26-27/0002"]


def test_quotation_is_found_by_its_lead(admin):
    for name in ("Rohan Mehta", "Neha Shah"):
        admin.post("invoices", kind="quote", leadId=create_lead(admin, name=name)["id"], lines=[build_line()])

    assert admin.list_values("invoices", "customerName", kind="quote", q="neha") == ["Neha Shah"]
