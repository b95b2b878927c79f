import pytest
from sqlalchemy import select

from tests.support.member import Member, read_error, read_json
from tests.support.records import pick_fields
from tests.support.server import PASSWORD, generate_email, generate_phone
from triveni.auth.jobs import purge_expired_credentials
from triveni.auth.models import OtpChallenge


def verify_otp(server, identifier, code, **fields):
    return server.post("/auth/otp/verify", identifier=identifier, code=code, **fields)


def sign_in_by_otp(server, identifier, **fields):
    return read_json(verify_otp(server, identifier, server.request_otp(identifier), **fields))


def verify_in_session(user, identifier):
    return user.post("/me/identifiers", identifier=identifier, code=user.server.request_otp(identifier))


@pytest.mark.parametrize(("field_name", "generate_identifier"), [("email", generate_email), ("phone", generate_phone)])
def test_otp_signs_up_an_unknown_identifier(server, field_name, generate_identifier):
    identifier = generate_identifier()

    assert sign_in_by_otp(server, identifier)["user"][field_name] == identifier


def test_code_is_single_use(server):
    email = generate_email()
    code = server.request_otp(email)
    read_json(verify_otp(server, email, code))

    assert read_error(verify_otp(server, email, code)) == (401, "invalid_otp")


def test_code_expires_after_10_minutes(server):
    email = generate_email()
    code = server.request_otp(email)
    server.clock.advance_time(minutes=10)

    assert verify_otp(server, email, code).status_code == 401


@pytest.mark.parametrize(("wrong_attempt_count", "expected_status"), [(4, 200), (5, 401)])
def test_code_allows_five_attempts(server, wrong_attempt_count, expected_status):
    email = generate_email()
    code = server.request_otp(email)
    for _ in range(wrong_attempt_count):
        verify_otp(server, email, "wrong")

    assert verify_otp(server, email, code).status_code == expected_status


def test_new_request_invalidates_the_previous_code(server):
    email = generate_email()
    previous_code = server.request_otp(email)
    server.post("/auth/otp/request", identifier=email)

    assert verify_otp(server, email, previous_code).status_code == 401


def test_sixth_request_in_an_hour_is_rate_limited(server):
    email = generate_email()

    statuses = [server.post("/auth/otp/request", identifier=email).status_code for _ in range(6)]

    assert statuses == [202, 202, 202, 202, 202, 429]


def test_sms_code_is_refused_without_a_gateway(server):
    server.override_gateways(messenger=None)

    assert read_error(server.post("/auth/otp/request", identifier=generate_phone())) == (409, "sms_unavailable")


def test_password_reset_replaces_the_password(server):
    user = server.sign_up()

    sign_in_by_otp(server, user.email, newPassword="new password")

    assert server.post("/auth/login", email=user.email, password=PASSWORD).status_code == 401
    assert server.post("/auth/login", email=user.email, password="new password").status_code == 200


def test_password_reset_revokes_the_sessions_of_a_verified_account(server):
    user = server.sign_up()
    verify_in_session(user, user.email)

    sign_in_by_otp(server, user.email, newPassword="new password")

    assert user.get("/me").status_code == 401


def test_first_outside_verification_revokes_existing_sessions(server):
    registrant = server.sign_up()

    sign_in_by_otp(server, registrant.email)

    assert registrant.get("/me").status_code == 401


def test_first_outside_verification_erases_password_and_phone(server):
    registrant = server.sign_up()
    read_json(verify_in_session(registrant, generate_phone()))

    user = sign_in_by_otp(server, registrant.email)["user"]

    assert pick_fields(user, "hasPassword", "phone", "needsNewPassword") == (False, None, True)


def test_reclaimed_account_sets_a_password_without_the_old_one(server):
    owner = Member(server, sign_in_by_otp(server, server.sign_up().email))

    assert read_json(owner.post("/me/password", newPassword="new password"))["needsNewPassword"] is False


def test_email_verified_in_session_keeps_its_password_on_otp_sign_in(server):
    user = server.sign_up()
    verify_in_session(user, user.email)

    assert sign_in_by_otp(server, user.email)["user"]["hasPassword"] is True


def test_verified_phone_signs_in_to_its_account(server):
    user, phone = server.sign_up(), generate_phone()
    verify_in_session(user, phone)

    assert sign_in_by_otp(server, phone)["user"]["id"] == user.user_id


def test_identifier_of_another_account_cannot_be_attached(server):
    phone = generate_phone()
    sign_in_by_otp(server, phone)

    assert read_error(verify_in_session(server.sign_up(), phone)) == (409, "identifier_taken")


def test_expired_challenge_is_purged(server):
    email = generate_email()
    server.request_otp(email)
    server.clock.advance_time(minutes=10)

    purge_expired_credentials(server.runtime)

    assert server.execute_statement(select(OtpChallenge.id).filter_by(identifier=email)) == []
