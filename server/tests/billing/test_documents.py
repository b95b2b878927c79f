from decimal import Decimal

import pytest

from tests.billing.builders import (
    create_credit_note,
)
from tests.support.member import read_json
from tests.support.records import (
    KARNATAKA_GSTIN,
    MAHARASHTRA_GSTIN,
    build_line,
    create_customer,
    create_draft,
    issue_invoice,
    post_payment,
)
from triveni.billing.documents.formats import build_upi_uri, spell_rupees


def get_html(member, collection, record):
    response = member.get(f"{collection}/{record['id']}/document")
    assert response.status_code == 200
    return response.text


@pytest.mark.parametrize(
    ("amount", "expected_words"),
    [
        ("0", "Rupees Zero Only"),
        ("118000.50", "Rupees One Lakh Eighteen Thousand and Fifty Paise Only"),
        ("250000000105", "Rupees Twenty-Five Thousand Crore One Hundred Five Only"),
    ],
)
def test_amount_is_spelled_in_lakh_and_crore(amount, expected_words):
    assert spell_rupees(Decimal(amount)) == expected_words


def test_upi_parameters_are_percent_encoded():
    assert (
        build_upi_uri("shop@bank", "A & B", Decimal(680), "INV/1")
        == "upi://pay?pa=shop@bank&pn=A%20%26%20B&am=680.00&cu=INR&tn=INV%2F1"
    )


def test_tax_invoice_has_the_particulars_of_rule_46(server):
    admin = server.create_company(gstin=MAHARASHTRA_GSTIN)
    customer = create_customer(admin, gstin=KARNATAKA_GSTIN, address="4 MG Road")
    invoice = issue_invoice(admin, customerId=customer["id"], lines=[build_line(hsnSac="844332", unit="dozen")])
    expected_texts = [
        "Tax Invoice",
        MAHARASHTRA_GSTIN,
        KARNATAKA_GSTIN,
        "4 MG Road",
        "INV/26-27/0001",
        "15 Jun 2026",
        "844332",
        "1 dozen",
        "IGST",
        "1,180.00",
        "29-Karnataka",
        "Reverse charge",
        "Authorised signatory",
    ]

    html = get_html(admin, "invoices", invoice)

    assert [text for text in expected_texts if text not in html] == []


def test_company_without_a_gstin_issues_no_tax_invoice(admin):
    assert "<h1>Invoice</h1>" in get_html(admin, "invoices", issue_invoice(admin))


def test_union_territory_invoice_names_utgst(server):
    admin = server.create_company(stateCode="04")

    assert "UTGST" in get_html(admin, "invoices", issue_invoice(admin))


def test_upi_link_asks_for_the_amount_due(admin):
    admin.patch("", upiId="shop@bank")
    invoice = issue_invoice(admin)
    post_payment(admin, invoice, "500")

    assert "am=680.00" in get_html(admin, "invoices", invoice)


def test_draft_has_no_upi_link(admin):
    read_json(admin.patch("", upiId="shop@bank"))

    assert "upi://" not in get_html(admin, "invoices", create_draft(admin))


@pytest.mark.parametrize("collection", ["invoices", "payments", "credit-notes"])
def test_markup_in_a_name_stays_text(admin, collection):
    invoice = issue_invoice(admin, customerId=create_customer(admin, name="<i>Asha</i>")["id"])
    records = {
        "invoices": invoice,
        "payments": read_json(post_payment(admin, invoice, "1")),
        "credit-notes": create_credit_note(admin, invoice, "1"),
    }

    html = get_html(admin, collection, records[collection])

    assert "&lt;i&gt;Asha&lt;/i&gt;" in html
    assert "<i>" not in html
