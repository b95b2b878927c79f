from uuid import UUID, uuid4

import pytest
from sqlalchemy import select

from tests.support.member import read_error, read_field_errors, read_json
from tests.support.records import KARNATAKA_GSTIN, create_customer, pick_fields
from tests.support.server import run_concurrently
from triveni.customers.models import Customer


def test_state_defaults_to_the_company_state(admin):
    assert create_customer(admin)["stateCode"] == "27"


def test_state_defaults_to_the_gstin_state(admin):
    assert create_customer(admin, gstin=KARNATAKA_GSTIN)["stateCode"] == "29"


def test_state_that_contradicts_the_gstin_is_refused(admin):
    customer = create_customer(admin, gstin=KARNATAKA_GSTIN)

    assert read_field_errors(admin.patch(f"customers/{customer['id']}", stateCode="27")) == {
        "gstin": "gstin_state_mismatch"
    }


def test_phone_or_email_is_required(admin):
    assert read_field_errors(admin.post("customers", name="Sunita", phone=" ")) == {"phone": "contact_required"}


def test_only_address_cannot_be_removed(admin):
    response = admin.patch(f"customers/{create_customer(admin)['id']}", phone=None)

    assert read_field_errors(response) == {"phone": "contact_required"}


def test_customers_may_share_a_phone(admin):
    create_customer(admin, name="Anil", phone="9876543210")
    create_customer(admin, name="Bina", phone="098765 43210")

    assert admin.list_values("customers", "name", phone="+91-98765-43210") == ["Anil", "Bina"]


def test_patch_changes_only_the_fields_sent(admin):
    customer = create_customer(admin, tags=["vip"], consentChannels=["sms"], stateCode="29")

    assert read_json(admin.patch(f"customers/{customer['id']}", city="Pune")) == customer | {"city": "Pune"}


def test_name_cannot_be_set_to_null(admin):
    assert read_field_errors(admin.patch(f"customers/{create_customer(admin)['id']}", name=None)) == {"name": "invalid"}


def test_consent_is_empty_by_default(admin):
    assert create_customer(admin)["consentChannels"] == []


def test_kept_consent_keeps_its_original_time(server, admin):
    customer = create_customer(admin, consentChannels=["sms"])
    server.clock.advance_time(minutes=5)

    admin.patch(f"customers/{customer['id']}", consentChannels=["sms", "chat"])

    [(consents,)] = server.execute_statement(select(Customer.consents).filter_by(id=UUID(customer["id"])))
    assert consents["sms"]["granted_at"] == "2026-06-15T04:30:00+00:00"
    assert consents["chat"]["granted_at"] == "2026-06-15T04:35:00+00:00"


def test_concurrent_creates_with_one_id_create_one_customer(admin):
    body = {"id": str(uuid4()), "name": "Sunita", "phone": "9000000005"}

    statuses = run_concurrently(lambda _: admin.post("customers", **body).status_code, range(4))

    assert sorted(statuses) == [200, 200, 200, 201]


def test_id_from_another_company_is_refused(server, admin):
    foreign_customer = create_customer(server.create_company())

    response = admin.post("customers", id=foreign_customer["id"], name="Anil", phone="9000000001")

    assert read_error(response) == (409, "id_conflict")


@pytest.mark.parametrize("search_text", ["DESH", "deshpande sunita", "98765 43210", "098765-43210", "4321", "सुनीता"])
def test_search_finds_name_and_phone_as_typed(admin, search_text):
    create_customer(admin, name="Sunita Deshpande (सुनीता)", phone="9876543210")
    create_customer(admin, name="Rohan Mehta", phone="9000000001")

    assert admin.list_values("customers", "phone", q=search_text) == ["+919876543210"]


def test_search_for_two_letters_matches_the_start_of_a_word(admin):
    for name in ("Anita Rao", "K.Raman", "Ravi Jain", "Farah Khan"):
        create_customer(admin, name=name)

    assert admin.list_values("customers", "name", q="ra") == ["Anita Rao", "K.Raman", "Ravi Jain"]


def test_search_treats_wildcards_as_text(admin):
    create_customer(admin, name="100% Cotton")
    create_customer(admin, name="Rohan Mehta")

    assert admin.list_values("customers", "name", q="%") == ["100% Cotton"]


def test_directory_refresh_returns_only_changed_customers(server, admin):
    create_customer(admin, name="Unchanged")
    changed_customer = create_customer(admin, name="Changed")
    server.clock.advance_time(minutes=6)
    since = admin.get_json("customers/directory")["nextSince"]
    admin.patch(f"customers/{changed_customer['id']}", city="Pune")

    [entry] = admin.get_json("customers/directory", since=since)["items"]

    assert pick_fields(entry, "name", "city") == ("Changed", "Pune")
