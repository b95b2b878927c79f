import re

import pytest

from tests.support.lead_capture import create_source, deliver_payload, list_leads
from tests.support.member import read_field_errors
from tests.support.records import create_custom_field

ANSWERS = {"name": "Shalini Bhat", "phone": "90000 00052"}


def test_form_asks_the_chosen_fields_in_order(server, admin):
    field = create_custom_field(admin, label="Budget")

    page = deliver_payload(server, create_source(admin, "web_form", formFields=[field["id"], "email"]), "GET").text

    assert re.findall(r'<label for="([^"]+)"', page) == ["name", "phone", field["id"], "email"]


def test_custom_answer_reaches_the_lead(server, admin):
    field = create_custom_field(admin, type="number")

    deliver_payload(
        server, create_source(admin, "web_form", formFields=[field["id"]]), data=ANSWERS | {field["id"]: "12.0"}
    )

    assert list_leads(admin, "name", "custom") == [("Shalini Bhat", {field["id"]: "12"})]


@pytest.mark.parametrize(("consent", "expected"), [({}, []), ({"consent": "on"}, ["chat", "sms"])])
def test_consent_follows_the_checkbox(server, admin, consent, expected):
    deliver_payload(server, create_source(admin, "web_form"), data=ANSWERS | consent)

    assert list_leads(admin, "consentChannels") == [(expected,)]


def test_invalid_answer_shows_the_form_again_with_the_answers_as_text(server, admin):
    response = deliver_payload(server, create_source(admin, "web_form"), data={"name": '"<b>Shalini', "phone": "123"})

    assert (response.status_code, list_leads(admin, "id")) == (422, [])
    assert 'value="&#34;&lt;b&gt;Shalini"' in response.text
    assert 'id="phone-error"' in response.text


def test_submitting_twice_creates_one_lead(server, admin):
    source = create_source(admin, "web_form")

    deliver_payload(server, source, data=ANSWERS)
    deliver_payload(server, source, data=ANSWERS)

    assert list_leads(admin, "name") == [("Shalini Bhat",)]


def test_submission_that_fills_the_honeypot_creates_no_lead(server, admin):
    deliver_payload(server, create_source(admin, "web_form"), data=ANSWERS | {"homepage": "spam"})

    assert list_leads(admin, "id") == []


def test_form_is_rate_limited(server, admin):
    server.override_settings(enquiry_limit_per_address="2/hour")
    source = create_source(admin, "web_form")

    assert [deliver_payload(server, source, data=ANSWERS).status_code for _ in range(3)] == [200, 200, 429]


def test_public_form_token_is_not_a_webhook(server, admin):
    url = create_source(admin, "web_form")["url"].replace("enquire", "hooks/leads")

    assert deliver_payload(server, {"url": url}, json=ANSWERS).status_code == 404


def test_unknown_form_field_is_refused(admin):
    assert read_field_errors(admin.post("lead-sources", kind="web_form", formFields=["stage"])) == {
        "formFields": "invalid"
    }
