import pytest

from tests.billing.builders import create_credit_note
from tests.rental.builders import create_challan
from tests.support.member import read_field_errors, read_json
from tests.support.records import issue_invoice, pick_fields


@pytest.mark.parametrize(
    ("field_name", "issue_document", "expected_number"),
    [
        ("nextChallanNo", create_challan, "DC/26-27/0042"),
        ("nextQuoteNo", lambda admin: issue_invoice(admin, kind="quote"), "QT/26-27/0042"),
        ("nextCreditNoteNo", lambda admin: create_credit_note(admin, issue_invoice(admin), "1"), "CN/26-27/0042"),
    ],
)
def test_series_continues_from_its_raised_number(admin, field_name, issue_document, expected_number):
    read_json(admin.patch("", **{field_name: 42}))

    assert issue_document(admin)["number"] == expected_number


def test_raising_one_series_leaves_the_others(admin):
    settings = read_json(admin.patch("", nextChallanNo=42))

    assert pick_fields(settings, "nextInvoiceNo", "nextQuoteNo", "nextCreditNoteNo", "nextChallanNo") == (1, 1, 1, 42)


def test_challan_series_cannot_be_lowered(admin):
    create_challan(admin)

    assert read_field_errors(admin.patch("", nextChallanNo=1)) == {"nextChallanNo": "number_too_low"}


def test_counter_that_exceeds_16_characters_is_refused(admin):
    assert admin.patch("", nextChallanNo=10_000_000).status_code == 422
