from uuid import uuid4

from tests.support.member import read_error
from tests.support.records import build_line, create_lead, issue_invoice, pick_fields
from tests.support.server import run_concurrently
from tests.support.sync import build_mutation, sync_mutations, sync_statuses

CUSTOMER = {"name": "Sunita", "phone": "9000000005"}
EXPENSE = {"category": "travel", "amount": "640", "date": "2026-06-15"}


def test_draft_can_use_a_customer_created_in_the_same_batch(admin):
    customer = build_mutation(admin, "customer.create", CUSTOMER)
    draft = build_mutation(admin, "invoice.create", {"customerId": customer["recordId"], "lines": [build_line()]})

    assert sync_statuses(admin, customer, draft) == [201, 201]
    assert admin.get_json(f"invoices/{draft['recordId']}")["customerName"] == "Sunita"


def test_replay_returns_the_first_status(admin):
    mutation = build_mutation(admin, "expense.create", EXPENSE)

    assert sync_statuses(admin, mutation, mutation) == [201, 201]
    assert admin.list_values("expenses", "amount") == ["640.00"]


def test_replayed_update_does_not_overwrite_a_later_edit(admin):
    lead = create_lead(admin)
    mutation = build_mutation(admin, "lead.update", {"stage": "contacted"}, lead["id"])
    sync_mutations(admin, mutation)
    admin.patch(f"leads/{lead['id']}", stage="proposal")

    sync_mutations(admin, mutation)

    assert admin.get_json(f"leads/{lead['id']}")["stage"] == "proposal"


def test_concurrent_replays_apply_a_payment_once(admin):
    invoice = issue_invoice(admin)
    mutation = build_mutation(
        admin, "payment.create", {"invoiceId": invoice["id"], "amount": "100", "date": "2026-06-15", "mode": "cash"}
    )

    assert run_concurrently(lambda _: sync_statuses(admin, mutation), range(6)) == [[201]] * 6
    assert admin.get_json(f"invoices/{invoice['id']}")["paid"] == "100.00"


def test_edits_of_different_fields_by_two_members_both_apply(server, admin):
    manager, lead = server.add_member(admin, "manager"), create_lead(admin)

    sync_mutations(admin, build_mutation(admin, "lead.update", {"stage": "contacted"}, lead["id"]))
    sync_mutations(manager, build_mutation(manager, "lead.update", {"value": "900"}, lead["id"]))

    assert pick_fields(admin.get_json(f"leads/{lead['id']}"), "stage", "value") == ("contacted", "900.00")


def test_refused_mutations_do_not_block_later_ones(server, admin):
    statuses = sync_statuses(
        admin,
        build_mutation(admin, "customer.create", {"name": "No address"}),
        build_mutation(admin, "unknown.create", {}),
        build_mutation(admin, "lead.update", {"stage": "lost"}, str(uuid4())),
        build_mutation(server.create_company(), "expense.create", EXPENSE),
        build_mutation(admin, "expense.create", EXPENSE),
    )

    assert statuses == [422, 422, 404, 403, 201]


def test_refusal_has_the_error_body_of_the_rest_route(admin):
    payload = CUSTOMER | {"phone": "123"}

    [result] = sync_mutations(admin, build_mutation(admin, "customer.create", payload))

    assert result["error"] == admin.post("customers", **payload).json()


def test_refused_mutation_can_be_corrected_under_the_same_id(admin):
    mutation = build_mutation(admin, "customer.create", {"name": "Sunita"})

    assert sync_statuses(admin, mutation, mutation | {"payload": CUSTOMER}) == [422, 201]


def test_server_error_stops_the_batch(admin, monkeypatch):
    def fail_create(context, payload):
        raise ConnectionError

    monkeypatch.setattr("triveni.expenses.mutations.create_expense", fail_create)

    statuses = sync_statuses(
        admin,
        build_mutation(admin, "customer.create", CUSTOMER | {"name": "Before"}),
        build_mutation(admin, "expense.create", EXPENSE),
        build_mutation(admin, "customer.create", CUSTOMER | {"name": "After"}),
    )

    assert statuses == [201, 500, 503]
    assert admin.list_values("customers", "name") == ["Before"]


def test_batch_over_200_is_refused_whole(admin):
    mutations = [build_mutation(admin, "expense.create", EXPENSE) for _ in range(201)]

    assert read_error(admin.post("/sync", mutations=mutations)) == (413, "batch_too_large")
    assert admin.list_values("expenses", "id") == []


def test_revoked_session_gets_401_for_the_whole_batch(server, admin):
    server.post("/auth/logout", refreshToken=admin.session["refreshToken"])

    assert admin.post("/sync", mutations=[build_mutation(admin, "expense.create", EXPENSE)]).status_code == 401
