import pytest
from fastapi.testclient import TestClient
from sqlalchemy import make_url

from dev.api import create_dev_api
from dev.demo.loader import load_demo_data
from dev.demo.team import DEMO_PASSWORD, get_demo_email
from dev.inbox import Inbox, InboxMessage
from dev.isolation import create_isolated_environment, find_free_port
from dev.services import check_redis, create_database
from triveni.companies.models import Role


def request_inbox(environment, client_address="127.0.0.1", host="localhost"):
    return TestClient(create_dev_api(environment), f"http://{host}", client=(client_address, 1)).get("/dev/inbox")


def list_roles(client, email):
    token = client.post("/auth/login", json={"email": email, "password": DEMO_PASSWORD}).json()["accessToken"]
    account = client.get("/me", headers={"Authorization": f"Bearer {token}"}).json()
    return {membership["role"] for membership in account["memberships"]}


def test_demo_data_loaded_twice_has_a_login_per_role():
    with create_isolated_environment() as environment, TestClient(create_dev_api(environment)) as client:
        load_demo_data(environment)
        load_demo_data(environment)

        assert [list_roles(client, get_demo_email(role)) for role in Role] == [{role} for role in Role]


def test_inbox_shows_markup_as_text(environment):
    Inbox(environment).add_message(InboxMessage(channel="sms", to="+919000000001", body="<b>Hello</b>"))

    assert "&lt;b&gt;Hello&lt;/b&gt;" in request_inbox(environment).text


def test_inbox_is_hidden_from_other_clients(environment):
    assert request_inbox(environment, client_address="testclient").status_code == 404


def test_inbox_is_hidden_under_another_host_name(environment):
    assert request_inbox(environment, host="testserver").status_code == 404


def test_unreachable_postgresql_is_reported_without_its_password():
    port = find_free_port()

    with pytest.raises(SystemExit, match=rf"PostgreSQL at postgresql://asha:\*\*\*@127.0.0.1:{port}/db is unreachable"):
        create_database(f"postgresql://asha:secret@127.0.0.1:{port}/db")


def test_refused_postgresql_login_is_reported(environment):
    url = make_url(environment.database_url).set(username="missing_role")

    with pytest.raises(SystemExit, match="refused the login"):
        create_database(url.render_as_string(hide_password=False))


def test_unreachable_redis_is_reported():
    port = find_free_port()

    with pytest.raises(SystemExit, match=f"Redis at 127.0.0.1:{port} is unreachable"):
        check_redis(f"redis://127.0.0.1:{port}")
