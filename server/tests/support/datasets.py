from tests.rental.builders import create_challan, generate_invoice
from tests.support.insurance import create_life_policy, create_policy, post_claim
from tests.support.member import read_json
from tests.support.records import create_draft, create_expense, create_lead, issue_invoice, post_payment
from tests.support.work import create_task, create_ticket


def create_records_of_every_type(admin):
    create_lead(admin, value="500")
    read_json(post_claim(admin, create_policy(admin)))
    create_policy(admin, policyNo="ENDED-1", startDate="2025-06-11", endDate="2026-06-10")
    create_life_policy(admin, policyNo="LIFE-1")
    generate_invoice(admin, create_challan(admin))
    read_json(post_payment(admin, issue_invoice(admin), "100"))
    create_draft(admin)
    issue_invoice(admin, kind="quote")
    create_expense(admin)
    create_task(admin)
    create_ticket(admin)
