from urllib.parse import urlsplit

import pytest

from tests.support.lead_capture import create_source, deliver_payload, list_deliveries, list_leads
from tests.support.records import update_member
from tests.support.roles import list_permitted_roles
from tests.support.server import run_concurrently

LEAD_FIELDS = {"name": "Rohan Mehta", "phone": "9000000001"}


def build_indiamart_payload(**fields):
    defaults = {
        "UNIQUE_QUERY_ID": "1",
        "SENDER_NAME": "Priya",
        "SENDER_MOBILE": "+91-9000000002",
        "QUERY_MESSAGE": "Rates?",
    }
    return {"CODE": 200, "STATUS": "SUCCESS", "RESPONSE": defaults | fields}


def test_indiamart_payload_becomes_a_lead(server, admin):
    deliver_payload(server, create_source(admin, "indiamart"), json=build_indiamart_payload())

    assert list_leads(admin, "name", "phone", "note", "source", "sourceName", "consentChannels") == [
        ("Priya", "+919000000002", "Rates?", "directory", "IndiaMART", [])
    ]


def test_invalid_phone_goes_to_the_note_when_the_email_is_valid(server, admin):
    payload = build_indiamart_payload(SENDER_MOBILE="12345", SENDER_EMAIL="Priya@example.com")

    deliver_payload(server, create_source(admin, "indiamart"), json=payload)

    assert list_leads(admin, "phone", "email", "note") == [(None, "priya@example.com", "Rates?\n12345")]


def test_indiamart_alternative_addresses_are_kept(server, admin):
    payload = build_indiamart_payload(SENDER_MOBILE_ALT="+91-9000000009", SENDER_EMAIL_ALT="priya@example.com")

    deliver_payload(server, create_source(admin, "indiamart"), json=payload)

    assert list_leads(admin, "phone", "email", "note") == [
        ("+919000000002", "priya@example.com", "Rates?\n+91-9000000009")
    ]


def test_indiamart_break_tags_become_lines(server, admin):
    payload = build_indiamart_payload(QUERY_MESSAGE="Rates?<br>Quantity : 4<br>")

    deliver_payload(server, create_source(admin, "indiamart"), json=payload)

    assert list_leads(admin, "note") == [("Rates?\nQuantity : 4",)]


@pytest.mark.parametrize(("method", "option_name"), [("GET", "params"), ("POST", "data"), ("POST", "json")])
def test_justdial_is_read_from_query_form_or_json(server, admin, method, option_name):
    fields = {"leadid": "JD1", "name": "Imran", "mobile": "", "phone": "9000000003", "dncphone": 1}

    response = deliver_payload(server, create_source(admin, "justdial"), method, **{option_name: fields})

    assert response.text == "RECEIVED"
    assert list_leads(admin, "phone", "note") == [("+919000000003", "9000000003 is on the Do Not Call list.")]


def test_generic_webhook_uses_the_chosen_source(server, admin):
    deliver_payload(server, create_source(admin, "webhook", source="instagram"), json={"phone": 9000000001})

    assert list_leads(admin, "name", "source") == [("+919000000001", "instagram")]


def test_payload_is_stored_and_answered_before_it_is_processed(server, admin):
    source = create_source(admin, "webhook")

    response = server.client.post(urlsplit(source["url"]).path, json=LEAD_FIELDS)

    assert (response.status_code, list_deliveries(admin, source, "status")) == (200, [("pending",)])


def test_concurrent_redeliveries_create_one_lead(server, admin):
    path = urlsplit(create_source(admin, "indiamart")["url"]).path

    responses = run_concurrently(
        lambda index: server.client.post(path, json=build_indiamart_payload(QUERY_TIME=index)), range(4)
    )
    server.run_outbox_jobs()

    assert ({response.status_code for response in responses}, list_leads(admin, "name")) == ({200}, [("Priya",)])


@pytest.mark.parametrize(("hour_count", "expected_count"), [(23, 1), (25, 2)])
def test_identical_payload_without_an_id_is_a_redelivery_for_a_day(server, admin, hour_count, expected_count):
    source = create_source(admin, "webhook")
    deliver_payload(server, source, json=LEAD_FIELDS)
    server.clock.advance_time(hours=hour_count)
    admin.refresh_session()

    deliver_payload(server, source, json=LEAD_FIELDS)

    assert len(list_leads(admin, "id")) == expected_count


@pytest.mark.parametrize(
    ("body", "expected_payload", "expected_code"),
    [
        (b'{"name": ', '{"name": ', "unreadable"),
        (b"\xff\x00binary", "\ufffdbinary", "unreadable"),
        (b'{"name": "No phone"}', '{"name": "No phone"}', "contact_missing"),
    ],
)
def test_payload_that_makes_no_lead_is_kept(server, admin, body, expected_payload, expected_code):
    source = create_source(admin, "webhook")

    deliver_payload(server, source, content=body)

    assert list_deliveries(admin, source, "status", "payload") == [("failed", expected_payload)]
    assert admin.list_values("lead-sources", "lastErrorCode") == [expected_code]


def test_oversized_payload_is_refused(server, admin):
    assert deliver_payload(server, create_source(admin, "webhook"), content=b"x" * 70_000).status_code == 413


def test_round_robin_skips_a_deactivated_member(server, admin):
    agents = [server.add_member(admin, "agent", name) for name in ("Amit", "Bina", "Chetan")]
    source = create_source(admin, "webhook", assigneeIds=[agent.user_id for agent in agents])
    update_member(admin, agents[1], active=False)

    for name in ("1", "2", "3"):
        deliver_payload(server, source, json=LEAD_FIELDS | {"name": name})

    assert list_leads(admin, "assigneeName") == [("Amit",), ("Chetan",), ("Amit",)]


@pytest.mark.parametrize("role", ["admin", "manager"])
def test_unassigned_lead_is_announced_to_those_who_can_assign_it(server, admin, role):
    member = server.add_member(admin, role)

    deliver_payload(server, create_source(admin, "webhook"), json=LEAD_FIELDS)

    assert member.list_values("notifications", "title") == ["Rohan Mehta"]


@pytest.mark.parametrize(
    ("method", "suffix", "body"),
    [("PATCH", "", {"enabled": False}), ("DELETE", "", None), ("POST", "/replace-url", None)],
)
def test_paused_deleted_or_replaced_url_takes_no_lead(server, admin, method, suffix, body):
    source = create_source(admin, "webhook")
    admin.request(method, f"lead-sources/{source['id']}{suffix}", json=body)

    assert deliver_payload(server, source, json=LEAD_FIELDS).status_code == 404


@pytest.mark.parametrize(
    ("method", "path"), [("GET", ""), ("POST", ""), ("GET", "{id}"), ("PATCH", "{id}"), ("GET", "{id}/deliveries")]
)
def test_only_admins_reach_lead_sources(admin, method, path):
    url = f"lead-sources/{path.format_map(create_source(admin, 'webhook'))}"

    assert list_permitted_roles(admin, lambda member: member.request(method, url, json={"kind": "meta"})) == ["admin"]
