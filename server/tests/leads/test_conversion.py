from tests.support.member import read_error, read_field_errors, read_json
from tests.support.records import create_customer, create_lead, pick_fields
from tests.support.server import run_concurrently


def convert_lead(member, lead, **fields):
    return read_json(member.post(f"leads/{lead['id']}/convert", **fields))


def test_conversion_creates_a_customer_with_the_leads_details(admin):
    lead = convert_lead(admin, create_lead(admin, consentChannels=["chat"]))

    customer = admin.get_json(f"customers/{lead['customerId']}")
    assert pick_fields(customer, "name", "phone", "consentChannels") == ("Rohan Mehta", "+919000000001", ["chat"])


def test_conversion_needs_no_body(admin):
    assert read_json(admin.request("POST", f"leads/{create_lead(admin)['id']}/convert"))["stage"] == "won"


def test_conversion_links_the_oldest_customer_with_the_phone(server, admin):
    oldest_customer = create_customer(admin, phone="098765 43210")
    server.clock.advance_time(minutes=1)
    create_customer(admin, phone="9876543210")

    assert convert_lead(admin, create_lead(admin, phone="+91-98765-43210"))["customerId"] == oldest_customer["id"]


def test_conversion_links_the_chosen_customer(server, admin):
    create_customer(admin, phone="9876543210")
    server.clock.advance_time(minutes=1)
    chosen_id = create_customer(admin, phone="9876543210")["id"]

    assert convert_lead(admin, create_lead(admin, phone="9876543210"), customerId=chosen_id)["customerId"] == chosen_id


def test_customer_with_another_phone_cannot_be_chosen(admin):
    response = admin.post(f"leads/{create_lead(admin)['id']}/convert", customerId=create_customer(admin)["id"])

    assert read_field_errors(response) == {"customerId": "invalid"}


def test_lead_without_a_phone_does_not_match_a_customer_without_one(admin):
    customer = create_customer(admin, phone=None, email="sunita@example.com")

    assert (
        convert_lead(admin, create_lead(admin, phone=None, email="rohan@example.com"))["customerId"] != customer["id"]
    )


def test_concurrent_conversions_of_one_lead_create_one_customer(admin):
    lead = create_lead(admin, phone=None, email="rohan@example.com")

    run_concurrently(lambda _: convert_lead(admin, lead), range(10))

    assert admin.list_values("customers", "name") == ["Rohan Mehta"]


def test_concurrent_conversions_of_leads_with_one_phone_create_one_customer(admin):
    leads = [create_lead(admin) for _ in range(10)]

    run_concurrently(lambda lead: convert_lead(admin, lead), leads)

    assert admin.list_values("customers", "name") == ["Rohan Mehta"]


def test_converted_lead_stays_won(admin):
    lead = convert_lead(admin, create_lead(admin))

    assert read_error(admin.patch(f"leads/{lead['id']}", stage="lost")) == (409, "lead_converted")
