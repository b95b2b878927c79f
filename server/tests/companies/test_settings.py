import base64
import io

import pytest
from PIL import Image

from tests.support.member import read_error, read_field_errors, read_json
from tests.support.records import (
    KARNATAKA_GSTIN,
    build_line,
    create_customer,
    create_draft,
    get_balances,
    issue_invoice,
)


def add_company(member):
    workspace_id = member.get_json("")["workspaceId"]
    return member.post(f"/workspaces/{workspace_id}/companies", name="Branch", stateCode="30", modes=["sales"])


def upload_logo(member, content):
    return member.request("PUT", "logo", files={"file": ("logo.png", content)})


def encode_png(size):
    png_buffer = io.BytesIO()
    Image.new("1", size).save(png_buffer, "PNG")
    return png_buffer.getvalue()


def test_second_company_starts_without_the_first_companys_records(admin):
    create_customer(admin)

    admin.company_id = read_json(add_company(admin))["id"]

    assert admin.list_values("customers", "id") == []


def test_only_an_admin_of_the_workspace_adds_a_company(server, admin):
    assert add_company(server.add_member(admin, "manager")).status_code == 403


def test_prefix_and_next_number_apply_to_the_next_invoice(admin):
    admin.patch("", invoicePrefix="ka", nextInvoiceNo=42)

    assert issue_invoice(admin)["number"] == "KA/26-27/0042"


def test_next_number_cannot_be_lowered(admin):
    issue_invoice(admin)

    assert read_field_errors(admin.patch("", nextInvoiceNo=1)) == {"nextInvoiceNo": "number_too_low"}


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({"invoicePrefix": "IN V"}, {"invoicePrefix": "invalid"}),
        ({"invoicePrefix": "ABCDEF"}, {"invoicePrefix": "too_long"}),
        ({"invoicePrefix": "ABCDE", "nextInvoiceNo": 10000}, {"invoicePrefix": "too_long"}),
        ({"gstRates": ["18", "15"]}, {"gstRates": "gst_rate_not_allowed"}),
        ({"gstin": KARNATAKA_GSTIN}, {"gstin": "gstin_state_mismatch"}),
        ({"upiId": "no-handle"}, {"upiId": "invalid"}),
        ({"bankIfsc": "HDFC123"}, {"bankIfsc": "invalid"}),
        ({"modes": []}, {"modes": "too_short"}),
    ],
)
def test_invalid_setting_is_refused(admin, fields, expected_errors):
    assert read_field_errors(admin.patch("", **fields)) == expected_errors


def test_enabled_statutory_rate_can_be_billed(admin):
    admin.patch("", gstRates=["18", "40"])

    assert create_draft(admin, lines=[build_line(gstPct="40")])["total"] == "1400.00"


def test_round_off_is_posted_as_its_own_amount(admin):
    admin.patch("", roundsTotal=True)

    issue_invoice(admin, lines=[build_line(rate="100.50")])

    assert (get_balances(admin)["receivables"], get_balances(admin)["round_off"]) == ("119.00", "-0.40")


def test_default_terms_fill_a_new_draft(admin):
    admin.patch("", defaultTerms="Pay within 15 days.")

    assert create_draft(admin)["terms"] == "Pay within 15 days."


def test_logo_is_stored_as_a_small_png(admin):
    upload_logo(admin, encode_png((2000, 1000)))

    data_uri = admin.get_json("logo")["dataUri"]

    assert Image.open(io.BytesIO(base64.b64decode(data_uri.removeprefix("data:image/png;base64,")))).size == (400, 200)


def test_logo_that_is_not_an_image_is_refused(admin):
    assert read_field_errors(upload_logo(admin, b"<svg/>")) == {"file": "image_invalid"}


def test_image_over_50_megapixels_is_refused(admin):
    assert read_error(upload_logo(admin, encode_png((10_000, 5001)))) == (413, "body_too_large")
