from tests.support.member import read_error, read_json


def rotate_token(server, refresh_token):
    return read_json(server.post("/auth/refresh", refreshToken=refresh_token))["refreshToken"]


def test_missing_token_gets_401(server):
    assert read_error(server.client.get("/me")) == (401, "invalid_token")


def test_access_token_expires_after_15_minutes(server, admin):
    server.clock.advance_time(minutes=15)

    assert read_error(admin.get("/me")) == (401, "invalid_token")


def test_refresh_token_is_not_an_access_token(admin):
    admin.session["accessToken"] = admin.session["refreshToken"]

    assert admin.get("/me").status_code == 401


def test_refresh_rotates_the_token(server, admin):
    assert rotate_token(server, admin.session["refreshToken"]) != admin.session["refreshToken"]


def test_parent_token_returns_the_current_token(server, admin):
    current_token = rotate_token(server, admin.session["refreshToken"])

    assert rotate_token(server, admin.session["refreshToken"]) == current_token


def test_reuse_of_an_older_token_revokes_the_session(server, admin):
    oldest_token = admin.session["refreshToken"]
    current_token = rotate_token(server, rotate_token(server, oldest_token))

    server.post("/auth/refresh", refreshToken=oldest_token)

    assert server.post("/auth/refresh", refreshToken=current_token).status_code == 401


def test_session_expires_after_90_idle_days(server, admin):
    server.clock.advance_time(days=90)

    assert server.post("/auth/refresh", refreshToken=admin.session["refreshToken"]).status_code == 401


def test_logout_revokes_the_access_token(server, admin):
    server.post("/auth/logout", refreshToken=admin.session["refreshToken"])

    assert admin.get("customers").status_code == 401
