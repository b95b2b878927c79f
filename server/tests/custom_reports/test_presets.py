from tests.billing.builders import create_credit_note, post_opening_invoice
from tests.custom_reports.builders import get_preset, get_values_by_key, list_groups
from tests.rental.builders import apply_action, create_asset, create_challan, generate_invoice
from tests.support.insurance import create_policy, post_renewal
from tests.support.member import read_json
from tests.support.records import create_draft, create_lead, issue_invoice, post_payment

ENDED_TERM = {"startDate": "2025-06-01", "endDate": "2026-05-31"}


def create_won_lead(member, **fields):
    read_json(member.post(f"leads/{create_lead(member, **fields)['id']}/convert"))


def test_conversion_by_source(admin):
    create_won_lead(admin, source="facebook")
    for source in ["facebook", "facebook", "manual"]:
        create_lead(admin, source=source)

    assert list_groups(admin, **get_preset(admin, "conversion_by_source")) == [
        ("facebook", "33.33"),
        ("manual", "0.00"),
    ]


def test_conversion_by_agent(server, admin):
    create_won_lead(server.add_member(admin, "agent"))
    create_lead(admin, assigneeId=admin.user_id)

    assert list_groups(admin, **get_preset(admin, "conversion_by_agent")) == [
        ("Vikram Joshi", "100.00"),
        ("Asha Kulkarni", "0.00"),
    ]


def test_sales_leave_out_gst_drafts_cancelled_and_opening_invoices(admin):
    issue_invoice(admin, date="2026-05-31")
    issue_invoice(admin)
    create_draft(admin)
    read_json(admin.post(f"invoices/{issue_invoice(admin)['id']}/cancel"))
    read_json(post_opening_invoice(admin, date="2026-04-02"))

    assert get_values_by_key(admin, **get_preset(admin, "sales_by_month")) == {
        "2026-05": "1000.00",
        "2026-06": "1000.00",
    }


def test_credit_notes_reduce_the_sales_of_unpaid_and_paid_invoices(admin):
    unpaid_invoice, paid_invoice = issue_invoice(admin), issue_invoice(admin)
    read_json(post_payment(admin, paid_invoice, "1180"))
    create_credit_note(admin, unpaid_invoice, "100")
    create_credit_note(admin, paid_invoice, "300")

    assert get_values_by_key(admin, **get_preset(admin, "sales_by_month")) == {"2026-06": "1600.00"}


def test_credit_note_reduces_the_sales_of_its_own_month(admin):
    create_credit_note(admin, issue_invoice(admin, date="2026-05-31"), "100")

    assert get_values_by_key(admin, **get_preset(admin, "sales_by_month")) == {
        "2026-05": "1000.00",
        "2026-06": "-100.00",
    }


def test_renewal_rate_counts_only_policies_with_a_known_outcome(admin):
    read_json(post_renewal(admin, create_policy(admin, **ENDED_TERM)))
    create_policy(admin, **ENDED_TERM)
    create_policy(admin, endDate="2026-06-25")

    assert list_groups(admin, **get_preset(admin, "renewal_rate_by_insurer")) == [("Go Digit", "50.00")]


def test_renewal_rate_leaves_out_single_trips(admin):
    create_policy(admin, type="travel", notRenewingReason="Single trip", **ENDED_TERM)

    assert list_groups(admin, **get_preset(admin, "renewal_rate_by_insurer")) == []


def test_rent_by_category(admin):
    assets = [create_asset(admin), create_asset(admin), create_asset(admin, category="printer", monthlyRate="900")]
    generate_invoice(admin, create_challan(admin, assets))

    assert list_groups(admin, **get_preset(admin, "rent_by_category")) == [("laptop", "6000.00"), ("printer", "900.00")]


def test_rent_leaves_out_cancelled_invoices(admin):
    generate_invoice(admin, create_challan(admin))
    read_json(admin.post(f"invoices/{admin.list_values('invoices', 'id')[0]}/cancel"))

    assert list_groups(admin, **get_preset(admin, "rent_by_category")) == []


def test_manual_credit_note_reduces_the_rent_of_its_line_exactly(admin):
    assets = [*(create_asset(admin) for _ in range(3)), create_asset(admin, category="printer", monthlyRate="900")]

    create_credit_note(admin, generate_invoice(admin, create_challan(admin, assets)), "100")

    assert list_groups(admin, **get_preset(admin, "rent_by_category")) == [("laptop", "8900.00"), ("printer", "900.00")]


def test_credit_for_a_return_is_deducted_from_rent_once(admin):
    challan = create_challan(admin)
    create_credit_note(admin, generate_invoice(admin, challan), "100")

    apply_action(admin, challan, "return", "2026-06-11")
    generate_invoice(admin, challan)

    assert list_groups(admin, **get_preset(admin, "rent_by_category")) == [("laptop", "900.00")]


def test_cancelled_credit_note_does_not_reduce_rent(admin):
    note = create_credit_note(admin, generate_invoice(admin, create_challan(admin)), "100")

    read_json(admin.post(f"credit-notes/{note['id']}/cancel"))

    assert list_groups(admin, **get_preset(admin, "rent_by_category")) == [("laptop", "3000.00")]
