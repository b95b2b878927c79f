import pytest

from tests.billing.builders import (
    create_credit_note,
    get_gstr1_rows,
    post_opening_invoice,
)
from tests.support.member import read_json
from tests.support.records import (
    KARNATAKA_GSTIN,
    MAHARASHTRA_GSTIN,
    build_line,
    create_customer,
    create_draft,
    issue_invoice,
)


@pytest.fixture
def admin(server):
    return server.create_company(gstin=MAHARASHTRA_GSTIN)


@pytest.fixture
def b2b_invoice(admin):
    customer = create_customer(admin, name="Nimbus", gstin=KARNATAKA_GSTIN)
    return issue_invoice(
        admin, customerId=customer["id"], lines=[build_line(hsnSac="0902", qty="4", rate="250", unit="kg")]
    )


def test_registered_buyers_invoice_is_a_b2b_row(admin, b2b_invoice):
    assert get_gstr1_rows(admin)["b2b,sez,de"] == [
        [
            KARNATAKA_GSTIN,
            "Nimbus",
            "INV/26-27/0001",
            "2026-06-15",
            "1180.00",
            "29-Karnataka",
            "N",
            None,
            "Regular B2B",
            None,
            "18.00",
            "1000.00",
            "0.00",
        ]
    ]


def test_registered_buyers_credit_note_is_a_cdnr_row(admin, b2b_invoice):
    create_credit_note(admin, b2b_invoice, "100")

    assert get_gstr1_rows(admin)["cdnr"] == [
        [
            KARNATAKA_GSTIN,
            "Nimbus",
            "CN/26-27/0001",
            "2026-06-15",
            "C",
            "29-Karnataka",
            "N",
            "Regular B2B",
            "118.00",
            None,
            "18.00",
            "100.00",
            "0.00",
        ]
    ]


def test_hsn_summary_is_net_of_returns(admin, b2b_invoice):
    create_credit_note(admin, b2b_invoice, None, lines=[{"lineIndex": 0, "amount": "250", "qty": "1"}])

    assert get_gstr1_rows(admin)["hsn(b2b)"] == [
        ["0902", "Service", "KGS-KILOGRAMS", "3.000", "885.00", "18.00", "750.00", "135.00", "0.00", "0.00", "0.00"]
    ]


@pytest.mark.parametrize(
    ("rate", "state_code", "expected_sheets"),
    [("78125", "29", ["b2cs"]), ("78125.01", "29", ["b2cl", "cdnur"]), ("78125.01", "27", ["b2cs"])],
)
def test_b2cl_is_inter_state_and_above_one_lakh(admin, rate, state_code, expected_sheets):
    create_credit_note(
        admin, issue_invoice(admin, placeOfSupply=state_code, lines=[build_line(rate=rate, gstPct="28")]), "1"
    )

    rows = get_gstr1_rows(admin)

    assert [name for name in ("b2cs", "b2cl", "cdnur") if rows[name]] == expected_sheets


def test_b2cs_is_summed_net_of_credit_notes(admin):
    issue_invoice(admin)
    create_credit_note(admin, issue_invoice(admin), "300")

    assert get_gstr1_rows(admin)["b2cs"] == [["OE", "27-Maharashtra", None, "18.00", "1700.00", "0.00", None]]


def test_line_without_tax_is_nil_rated(admin):
    issue_invoice(admin, lines=[build_line(gstPct="0")])

    assert get_gstr1_rows(admin)["exemp"][3][:2] == ["Intra-State supplies to unregistered persons", "1000.00"]


def test_cancelled_invoice_is_counted_in_its_series(admin, b2b_invoice):
    admin.post(f"invoices/{issue_invoice(admin)['id']}/cancel")

    assert get_gstr1_rows(admin)["docs"] == [
        ["Invoices for outward supply", "INV/26-27/0001", "INV/26-27/0002", "2", "1"]
    ]


def test_quotations_drafts_and_opening_invoices_are_left_out(admin):
    issue_invoice(admin, kind="quote")
    create_draft(admin)
    read_json(post_opening_invoice(admin))

    assert get_gstr1_rows(admin)["docs"] == []
