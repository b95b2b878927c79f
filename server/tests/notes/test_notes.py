from uuid import UUID

from sqlalchemy import select

from tests.support.insurance import create_policy, run_scheduled_job
from tests.support.member import read_field_errors, read_json
from tests.support.records import create_lead, issue_invoice
from tests.support.roles import list_permitted_roles
from tests.support.work import create_note, create_task, link_to
from triveni.notes.models import Note


def test_note_without_text_or_outcome_is_refused(admin):
    response = admin.post("notes", **link_to("lead", create_lead(admin)), body=" ")

    assert read_field_errors(response) == {"body": "required"}


def test_only_roles_that_see_a_lead_add_notes_to_it(admin):
    link = link_to("lead", create_lead(admin))

    assert list_permitted_roles(admin, lambda member: member.post("notes", **link, body="Hi")) == ["admin", "manager"]


def test_call_about_an_invoice_is_on_the_customers_timeline(admin):
    invoice = issue_invoice(admin)

    create_note(admin, "invoice", invoice, callOutcome="will_pay")

    latest = admin.get_json("activities", recordType="customer", recordId=invoice["customerId"])["items"][0]
    assert (latest["action"], latest["changes"][0]["newValue"]) == ("called", "will_pay")


def test_call_completes_the_records_follow_up_but_no_other_task(admin):
    policy = create_policy(admin)
    create_task(admin, title="Call", isFollowUp=True, **link_to("policy", policy))
    create_task(admin, title="Post the card", **link_to("policy", policy))

    create_note(admin, "policy", policy, callOutcome="will_renew")

    assert admin.list_values("tasks", "title") == ["Post the card"]


def test_converted_leads_notes_and_tasks_are_the_customers(admin):
    lead = create_lead(admin)
    create_note(admin, "lead", lead, body="Wants four laptops")
    create_task(admin, **link_to("lead", lead))

    customer_id = read_json(admin.post(f"leads/{lead['id']}/convert"))["customerId"]

    assert admin.list_values("notes", "body", recordType="customer", recordId=customer_id) == ["Wants four laptops"]
    assert admin.list_values("tasks", "title", customerId=customer_id) == ["Send the contract"]


def test_notes_are_purged_with_their_record(server, admin):
    lead = create_lead(admin)
    note = create_note(admin, "lead", lead, body="Private")
    admin.delete(f"leads/{lead['id']}")
    server.clock.advance_time(days=31)

    run_scheduled_job(server, "purge_deleted_records")

    assert server.execute_statement(select(Note.id).filter_by(id=UUID(note["id"]))) == []
