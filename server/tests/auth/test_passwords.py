from dev.isolation import find_free_port
from tests.support.member import Member, read_error, read_field_errors, read_json
from tests.support.server import PASSWORD, generate_email, run_concurrently


def test_login_ignores_email_case_and_spaces(server):
    user = server.sign_up()

    session = read_json(server.post("/auth/login", email=f" {user.email.upper()} ", password=PASSWORD))

    assert session["user"]["id"] == user.user_id


def test_wrong_password_and_unknown_email_get_the_same_response(server):
    wrong_password = server.post("/auth/login", email=server.sign_up().email, password="incorrect")
    unknown_email = server.post("/auth/login", email=generate_email(), password="incorrect")

    assert read_error(wrong_password) == (401, "invalid_credentials")
    assert unknown_email.json() == wrong_password.json()


def test_password_is_significant_after_72_bytes(server):
    email = generate_email()
    read_json(server.post("/auth/signup", name="Asha", email=email, password="क" * 24 + "1"))

    assert server.post("/auth/login", email=email, password="क" * 24 + "2").status_code == 401


def test_short_password_is_refused(server):
    response = server.post("/auth/signup", name="Asha", email=generate_email(), password="1234567")

    assert read_field_errors(response) == {"password": "too_short"}


def test_concurrent_signups_with_one_email_create_one_account(server):
    email = generate_email()

    responses = run_concurrently(
        lambda _: server.post("/auth/signup", name="Asha", email=email, password=PASSWORD), range(4)
    )

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


def test_eleventh_login_attempt_is_rate_limited(server):
    user = server.sign_up()
    for _ in range(10):
        server.post("/auth/login", email=user.email, password="incorrect")

    response = server.post("/auth/login", email=user.email, password=PASSWORD)

    assert read_error(response) == (429, "rate_limited")
    assert 0 < int(response.headers["Retry-After"]) <= 900


def test_successful_logins_do_not_use_up_the_account_limit(server):
    user = server.sign_up()

    statuses = {server.post("/auth/login", email=user.email, password=PASSWORD).status_code for _ in range(12)}

    assert statuses == {200}


def test_client_address_is_rate_limited_across_accounts(server):
    server.override_settings(auth_limit_per_address="2/minute")

    statuses = [server.post("/auth/login", email=generate_email(), password="x").status_code for _ in range(3)]

    assert statuses == [401, 401, 429]


def test_login_stays_rate_limited_while_redis_is_down(server):
    server.override_settings(redis_url=f"redis://127.0.0.1:{find_free_port()}", auth_limit_per_address="2/minute")

    statuses = [server.post("/auth/login", email=generate_email(), password="x").status_code for _ in range(3)]

    assert statuses == [401, 401, 429]


def test_password_change_requires_the_current_password(server):
    response = server.sign_up().post("/me/password", currentPassword="incorrect", newPassword="new password")

    assert read_field_errors(response) == {"currentPassword": "password_incorrect"}


def test_password_change_signs_out_only_the_other_devices(server):
    user = server.sign_up()
    other_device = Member(server, read_json(server.post("/auth/login", email=user.email, password=PASSWORD)))

    user.post("/me/password", currentPassword=PASSWORD, newPassword="new password")

    assert (user.get("/me").status_code, other_device.get("/me").status_code) == (200, 401)
