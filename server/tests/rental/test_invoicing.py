import re
from uuid import uuid4

from tests.rental.builders import (
    apply_action,
    create_asset,
    create_challan,
    generate_invoice,
    list_pending_amounts,
    list_pending_charges,
    post_billing,
)
from tests.support.records import get_balances, pick_fields
from tests.support.server import run_concurrently


def test_daily_basis_counts_the_start_day_and_not_the_return_day(admin):
    apply_action(admin, create_challan(admin, basis="daily"), "return", "2026-06-04")

    assert list_pending_amounts(admin) == ["450.00"]


def test_charge_shows_its_arithmetic_in_a_leap_february(admin):
    create_challan(admin, date="2024-02-20")

    [charge] = list_pending_charges(admin, "2024-02-29")

    assert pick_fields(charge, "rate", "dayCount", "rateDayCount", "amount") == ("3000.00", 10, 29, "1034.48")


def test_invoice_lists_serials_and_periods(admin):
    challan = create_challan(admin, [create_asset(admin, serial=serial) for serial in ("A1", "A2")], date="2026-06-16")

    [line] = generate_invoice(admin, challan)["lines"]

    assert line["desc"] == (
        "Rent: ThinkPad E14\n16 Jun 2026 to 30 Jun 2026, 15 of 30 days at ₹3,000 a month\nSerial: A1, A2"
    )
    assert pick_fields(line, "hsnSac", "qty", "amount") == ("997315", "2.000", "3000.00")


def test_invoice_cites_its_challans(admin, challan):
    create_challan(admin, customerId=challan["customerId"])

    assert generate_invoice(admin, challan)["notes"] == "Delivery challan: DC/26-27/0001, DC/26-27/0002"


def test_every_long_serial_reaches_the_invoice(admin):
    serials = [f"{index:060d}" for index in range(20)]
    challan = create_challan(admin, [create_asset(admin, serial=serial, model="M" * 200) for serial in serials])

    descriptions = " ".join(line["desc"] for line in generate_invoice(admin, challan)["lines"])

    assert re.findall(r"\d{60}", descriptions) == serials


def test_printer_is_billed_as_an_office_machine(admin):
    challan = create_challan(admin, [create_asset(admin, category="Printer")])

    assert generate_invoice(admin, challan)["lines"][0]["hsnSac"] == "997314"


def test_invoice_posts_rental_income_and_gst(admin, challan):
    generate_invoice(admin, challan)

    assert get_balances(admin) == {
        "receivables": "3540.00",
        "rental_income": "-3000.00",
        "output_cgst": "-270.00",
        "output_sgst": "-270.00",
    }


def test_company_without_a_gstin_charges_no_gst(server):
    admin = server.create_company()

    assert generate_invoice(admin, create_challan(admin))["total"] == "3000.00"


def test_invoice_sets_billed_up_to(admin, challan):
    generate_invoice(admin, challan)

    assert admin.get_json(f"challans/{challan['id']}")["lines"][0]["billedUpTo"] == "2026-06-30"


def test_concurrent_generate_requests_leave_one_invoice(admin, challan):
    statuses = run_concurrently(lambda _: post_billing(admin, challan).status_code, range(6))

    assert sorted(statuses) == [201] + [409] * 5
    assert admin.list_values("invoices", "taxable") == ["3000.00"]


def test_repeated_generate_request_returns_its_invoice(admin, challan):
    invoice_id = str(uuid4())

    assert [post_billing(admin, challan, id=invoice_id).status_code for _ in range(2)] == [201, 200]


def test_cancelling_an_invoice_reopens_only_its_days(admin, challan):
    invoices = [generate_invoice(admin, challan, day) for day in ("2026-06-10", "2026-06-20", "2026-07-31")]

    admin.post(f"invoices/{invoices[1]['id']}/cancel")

    [charge] = list_pending_charges(admin, "2026-06-01")
    assert pick_fields(charge, "firstDay", "lastDay", "amount") == ("2026-06-11", "2026-06-20", "1000.00")


def test_days_billed_before_triveni_stay_billed_after_a_replacement(admin):
    line = {"assetId": create_asset(admin)["id"], "startDate": "2025-01-01", "billedUpTo": "2026-06-20"}

    apply_action(admin, create_challan(admin, lines=[line]), "replace", "2026-06-10")

    assert list_pending_amounts(admin) == ["1000.00"]


def test_challan_lists_only_its_own_invoices(admin, challan):
    generate_invoice(admin, challan)
    july_challan = create_challan(admin, customerId=challan["customerId"], date="2026-07-01")
    july_invoice = generate_invoice(admin, challan, "2026-07-31")

    assert admin.list_values(f"challans/{july_challan['id']}/invoices", "id") == [july_invoice["id"]]


def test_challan_does_not_list_a_cancelled_invoice(admin, challan):
    admin.post(f"invoices/{generate_invoice(admin, challan)['id']}/cancel")

    assert admin.list_values(f"challans/{challan['id']}/invoices", "id") == []


def test_challans_are_filtered_by_invoice(admin, challan):
    invoice = generate_invoice(admin, challan)
    generate_invoice(admin, create_challan(admin, customerId=challan["customerId"]))

    assert admin.list_values("challans", "id", invoiceId=invoice["id"]) == [challan["id"]]


def test_rent_is_not_suggested_as_an_invoice_item(admin, challan):
    generate_invoice(admin, challan)

    assert admin.list_values("billed-items", "desc") == []
