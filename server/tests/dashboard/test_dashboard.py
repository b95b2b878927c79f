from tests.support.records import create_customer, create_draft, create_lead, issue_invoice, pick_fields, post_payment


def test_pipeline_counts_only_open_leads_as_open(admin):
    for stage in ("new", "proposal", "won", "lost"):
        create_lead(admin, stage=stage, value="100")

    assert pick_fields(admin.get_json("dashboard")["pipeline"], "openCount", "openValue") == (2, "200.00")


def test_agent_pipeline_excludes_other_members_leads(server, admin):
    create_lead(admin)

    assert server.add_member(admin, "agent").get_json("dashboard")["pipeline"]["openCount"] == 0


def test_customer_count_excludes_other_companies(server, admin):
    create_customer(admin)
    create_customer(server.create_company())

    assert admin.get_json("dashboard")["customerCount"] == 1


def test_dues_exclude_drafts_and_cancelled_invoices(admin):
    create_draft(admin)
    admin.post(f"invoices/{issue_invoice(admin)['id']}/cancel")
    post_payment(admin, issue_invoice(admin), "500")

    assert admin.get_json("dashboard")["dues"] == {"invoiceCount": 1, "amount": "680.00", "overdueAmount": "0.00"}


def test_invoice_is_overdue_from_the_day_after_its_due_date(admin):
    issue_invoice(admin, date="2026-06-01", dueDate="2026-06-14")
    issue_invoice(admin, date="2026-06-01", dueDate="2026-06-15")

    assert admin.get_json("dashboard")["dues"]["overdueAmount"] == "1180.00"


def test_received_this_month_excludes_earlier_months(admin):
    invoice = issue_invoice(admin, date="2026-05-01")
    post_payment(admin, invoice, "100", date="2026-05-31")
    post_payment(admin, invoice, "200", date="2026-06-01")

    assert admin.get_json("dashboard")["receivedThisMonth"] == "200.00"


def test_customer_overview_sums_only_that_customers_issued_invoices(admin):
    invoice = issue_invoice(admin)
    post_payment(admin, invoice, "500")
    create_draft(admin, customerId=invoice["customerId"])
    issue_invoice(admin)

    overview = admin.get_json(f"customers/{invoice['customerId']}/overview")

    assert (overview["billedAmount"], overview["paidAmount"], overview["dues"]["amount"]) == (
        "1180.00",
        "500.00",
        "680.00",
    )
