from uuid import UUID

import pytest
from sqlalchemy import select

from tests.support.insurance import create_policy, post_claim
from tests.support.member import read_error, read_json
from tests.support.records import (
    create_customer,
    create_draft,
    create_expense,
    create_lead,
    get_balances,
    issue_invoice,
    post_payment,
    upload_attachment,
)
from tests.support.server import run_concurrently
from tests.support.work import create_note, create_ticket
from triveni.customers.models import Customer
from triveni.leads.models import Lead
from triveni.notes.models import Note
from triveni.soft_deletion.jobs import purge_deleted_records

parametrize_collections = pytest.mark.parametrize(
    ("collection", "create_record"),
    [("leads", create_lead), ("customers", create_customer), ("invoices", create_draft), ("expenses", create_expense)],
)


def purge_after(server, **duration):
    server.clock.advance_time(**duration)
    purge_deleted_records(server.runtime)
    server.run_outbox_jobs()


def is_stored(server, model, record_id):
    return server.execute_statement(select(model.id).filter_by(id=UUID(record_id))) != []


@parametrize_collections
def test_deleted_record_is_hidden(admin, collection, create_record):
    path = f"{collection}/{create_record(admin)['id']}"

    admin.delete(path)

    assert (admin.get(path).status_code, admin.list_values(collection, "id")) == (404, [])


@parametrize_collections
def test_restored_record_is_unchanged(admin, collection, create_record):
    record = create_record(admin)
    assert admin.delete(f"{collection}/{record['id']}").is_success

    admin.post(f"{collection}/{record['id']}/restore")

    assert admin.get_json(f"{collection}/{record['id']}") == record


def test_deleted_expense_is_reversed_in_the_ledger(admin):
    admin.delete(f"expenses/{create_expense(admin)['id']}")

    assert get_balances(admin) == {}


def test_concurrent_restores_post_an_expense_once(admin):
    path = f"expenses/{create_expense(admin)['id']}"
    admin.delete(path)

    run_concurrently(lambda _: admin.post(f"{path}/restore"), range(4))

    assert get_balances(admin)["cash"] == "-1180.00"


def test_issued_invoice_cannot_be_deleted(admin):
    assert read_error(admin.delete(f"invoices/{issue_invoice(admin)['id']}")) == (409, "invoice_not_draft")


def test_customer_with_dues_cannot_be_deleted(admin):
    assert read_error(admin.delete(f"customers/{issue_invoice(admin)['customerId']}")) == (409, "customer_has_dues")


def test_conversion_does_not_link_a_deleted_customer(admin):
    customer = create_customer(admin, phone="9000000001")
    admin.delete(f"customers/{customer['id']}")

    lead = read_json(admin.post(f"leads/{create_lead(admin, phone='9000000001')['id']}/convert"))

    assert lead["customerId"] != customer["id"]


def test_directory_reports_a_deleted_customer(server, admin):
    customer = create_customer(admin)
    server.clock.advance_time(minutes=6)
    since = admin.get_json("customers/directory")["nextSince"]

    admin.delete(f"customers/{customer['id']}")

    assert admin.get_json("customers/directory", since=since)["removedIds"] == [customer["id"]]


def test_trash_pages_merge_collections_by_deletion_time(server, admin):
    for collection, create_record in [
        ("leads", create_lead),
        ("expenses", create_expense),
        ("customers", create_customer),
    ]:
        admin.delete(f"{collection}/{create_record(admin)['id']}")
        server.clock.advance_time(minutes=1)

    first_page = admin.get_json("trash", limit=2)

    assert [item["collection"] for item in first_page["items"]] == ["customers", "expenses"]
    assert admin.list_values("trash", "collection", cursor=first_page["nextCursor"]) == ["leads"]


def test_agent_trash_has_only_their_own_records(server, admin):
    agent = server.add_member(admin, "agent")
    agent.delete(f"leads/{create_lead(agent, name='Own')['id']}")
    admin.delete(f"leads/{create_lead(admin)['id']}")
    admin.delete(f"invoices/{create_draft(admin)['id']}")

    assert agent.list_values("trash", "title") == ["Own"]


def test_record_cannot_be_restored_after_30_days(server, admin):
    path = f"leads/{create_lead(admin)['id']}"
    admin.delete(path)
    server.clock.advance_time(days=30)
    admin.refresh_session()

    assert admin.post(f"{path}/restore").status_code == 404


@pytest.mark.parametrize(("day_count", "expected_is_stored"), [(29, True), (30, False)])
def test_record_is_purged_after_30_days(server, admin, day_count, expected_is_stored):
    lead = create_lead(admin)
    admin.delete(f"leads/{lead['id']}")

    purge_after(server, days=day_count)

    assert is_stored(server, Lead, lead["id"]) is expected_is_stored


def test_purge_removes_the_records_files(server, admin):
    lead = create_lead(admin)
    attachment = read_json(upload_attachment(admin, "lead", lead))
    admin.delete(f"leads/{lead['id']}")

    purge_after(server, days=30)

    with pytest.raises(FileNotFoundError):
        server.runtime.gateways.file_storage.read_file(f"{admin.company_id}/attachments/{attachment['id']}")


def test_purging_a_policy_removes_the_files_of_its_claims(server, admin):
    policy = create_policy(admin)
    attachment = read_json(upload_attachment(admin, "claim", read_json(post_claim(admin, policy))))
    admin.delete(f"policies/{policy['id']}")

    purge_after(server, days=30)

    with pytest.raises(FileNotFoundError):
        server.runtime.gateways.file_storage.read_file(f"{admin.company_id}/attachments/{attachment['id']}")


def test_purging_a_customer_removes_the_comments_of_its_tickets(server, admin):
    ticket = create_ticket(admin)
    note = create_note(admin, "ticket", ticket, body="Roller replaced")
    admin.delete(f"customers/{ticket['customerId']}")

    purge_after(server, days=30)

    assert not is_stored(server, Note, note["id"])


def test_customer_of_a_converted_lead_is_purged(server, admin):
    customer_id = read_json(admin.post(f"leads/{create_lead(admin)['id']}/convert"))["customerId"]
    admin.delete(f"customers/{customer_id}")

    purge_after(server, days=30)

    assert not is_stored(server, Customer, customer_id)


def test_customer_of_an_issued_invoice_is_not_purged(server, admin):
    invoice = issue_invoice(admin)
    post_payment(admin, invoice, "1180")
    assert admin.delete(f"customers/{invoice['customerId']}").is_success

    purge_after(server, days=30)

    assert is_stored(server, Customer, invoice["customerId"])
