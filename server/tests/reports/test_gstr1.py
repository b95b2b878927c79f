import pytest

from tests.billing.builders import (
    create_credit_note,
    get_gstr1_rows,
    post_opening_invoice,
)
from tests.rental.builders import create_challan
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


def test_gap_in_a_series_starts_a_new_range(admin):
    issue_invoice(admin)
    read_json(admin.patch("", nextInvoiceNo=9999))
    issue_invoice(admin)
    issue_invoice(admin)

    assert [row[1:4] for row in get_gstr1_rows(admin)["docs"]] == [
        ["INV/26-27/0001", "INV/26-27/0001", "1"],
        ["INV/26-27/9999", "INV/26-27/10000", "2"],
    ]


def test_challans_are_counted_as_documents_issued(admin):
    create_challan(admin)

    assert [row[1:] for row in get_gstr1_rows(admin)["docs"]] == [["DC/26-27/0001", "DC/26-27/0001", "1", "0"]]


def test_credit_note_of_an_opening_invoice_appears_only_in_its_series(admin):
    create_credit_note(admin, read_json(post_opening_invoice(admin)), "100")

    rows = get_gstr1_rows(admin)

    assert (rows["docs"], rows["hsn(b2c)"]) == ([["Credit Note", "CN/26-27/0001", "CN/26-27/0001", "1", "0"]], [])


def test_invoice_has_one_row_per_rate(admin):
    lines = [build_line(hsnSac="8471"), build_line(hsnSac="8443"), build_line(gstPct="5")]
    issue_invoice(admin, customerId=create_customer(admin, gstin=KARNATAKA_GSTIN)["id"], lines=lines)

    assert [row[-3:-1] for row in get_gstr1_rows(admin)["b2b,sez,de"]] == [["5.00", "1000.00"], ["18.00", "2000.00"]]


def test_hsn_rows_share_the_tax_that_the_invoice_rounded(admin):
    issue_invoice(admin, lines=[build_line(hsnSac=code, rate="7.60", gstPct="12") for code in ("8443", "8471")])

    assert [row[8] for row in get_gstr1_rows(admin)["hsn(b2c)"]] == ["0.46", "0.45"]


def test_hsn_description_is_one_line(admin):
    issue_invoice(admin, lines=[build_line(desc="Rent: ThinkPad\n1 Jun to 30 Jun")])

    assert get_gstr1_rows(admin)["hsn(b2c)"][0][1] == "Rent: ThinkPad"


def test_place_of_supply_has_the_templates_spelling(admin):
    issue_invoice(admin, placeOfSupply="01")

    assert get_gstr1_rows(admin)["b2cs"][0][1] == "01-Jammu & Kashmir"
