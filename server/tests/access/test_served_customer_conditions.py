"""`match_permitted_customer` has one form for few customers and one for many. Both must hide the same records."""

import datetime as dt

import pytest
from fastapi.testclient import TestClient

from benchmarks.reads import list_plain_paths
from dev.api import create_dev_api
from dev.demo.loader import load_demo_data
from dev.demo.team import DEMO_PASSWORD, get_demo_email
from dev.isolation import create_isolated_environment

LIST_PATHS = [path for path in list_plain_paths() if "{" not in path]


@pytest.fixture
def client(monkeypatch):
    now = dt.datetime.now(dt.UTC)
    monkeypatch.setattr("dev.gateways.AdjustableClock.get_current_time", lambda _: now)
    with create_isolated_environment() as environment:
        load_demo_data(environment)
        with TestClient(create_dev_api(environment)) as client:
            yield client


def log_in(client, role):
    session = client.post("/auth/login", json={"email": get_demo_email(role), "password": DEMO_PASSWORD}).json()
    client.headers["Authorization"] = f"Bearer {session['accessToken']}"


def list_read_urls(client, prefix):
    urls = [f"{prefix}/{path}{query}" for path in LIST_PATHS for query in ("", "?q=s")]
    for collection in ("customers", "invoices", "payments", "advances", "challans", "tickets"):
        urls += [f"{prefix}/{collection}/{item['id']}" for item in client.get(f"{prefix}/{collection}").json()["items"]]
    return urls


def test_both_forms_give_the_demo_agent_the_same_responses(client, monkeypatch):
    log_in(client, "admin")
    prefix = f"/companies/{client.get('/me').json()['memberships'][0]['companyId']}"
    client.patch(prefix, json={"limitsAgentCustomers": True}).raise_for_status()
    urls = list_read_urls(client, prefix)
    log_in(client, "agent")
    expected_bodies = {url: client.get(url).content for url in urls}

    monkeypatch.setattr("triveni.customers.visibility.MAX_JOINED_CUSTOMER_COUNT", 0)

    assert [url for url in urls if client.get(url).content != expected_bodies[url]] == []
