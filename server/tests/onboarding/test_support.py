import pytest

from tests.support.member import read_error
from tests.support.roles import ALL_ROLES, list_permitted_roles
from triveni.gateways.protocols import TemporaryDeliveryError


def post_request(member, **fields):
    return member.post("support/requests", **{"kind": "training", "message": "Please train my team."} | fields)


def test_request_reaches_the_configured_address_with_contact_details(server, admin):
    server.override_settings(support_email="help@example.com")
    post_request(admin, phone="90000 00001", language="hi")

    server.run_outbox_jobs()

    [mail] = server.mailer.messages
    assert (mail.to, mail.envelope.reply_email) == ("help@example.com", admin.email)
    assert mail.body.splitlines() == [
        "From: Asha Kulkarni (admin)",
        f"Email (not verified): {admin.email}",
        "Phone: +919000000001",
        "Language: hi",
        f"Company: Kulkarni Associates ({admin.company_id})",
        "Modes: sales, insurance, rental",
        "",
        "Please train my team.",
    ]


def test_request_survives_a_mail_outage(server, admin):
    server.mailer.scripted_errors.append(TemporaryDeliveryError())
    post_request(admin)

    server.run_outbox_jobs()
    server.run_outbox_jobs()

    assert len(server.mailer.messages) == 1


@pytest.mark.parametrize(("support_email", "expected"), [("help@example.com", True), (None, False)])
def test_form_is_offered_only_with_an_address(server, admin, support_email, expected):
    server.override_settings(support_email=support_email)

    assert admin.get_json("support") == {"isAvailable": expected}


def test_request_without_an_address_is_refused(server, admin):
    server.override_settings(support_email=None)

    assert read_error(post_request(admin)) == (409, "support_unavailable")


def test_every_role_can_send_a_request(admin):
    assert list_permitted_roles(admin, post_request) == ALL_ROLES


def test_requests_are_rate_limited(admin):
    assert [post_request(admin).status_code for _ in range(6)] == [204] * 5 + [429]
