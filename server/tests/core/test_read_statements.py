"""Checks the SQL behind every company GET route that the demo company can answer."""

from collections import Counter

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import event

from benchmarks.reads import list_plain_paths
from dev.api import create_dev_api
from dev.demo.loader import load_demo_data
from dev.demo.team import DEMO_PASSWORD, get_demo_email
from dev.isolation import create_isolated_environment

MAX_REPEAT_COUNT = 3


def record_statements(client):
    session = client.post("/auth/login", json={"email": get_demo_email("admin"), "password": DEMO_PASSWORD}).json()
    client.headers["Authorization"] = f"Bearer {session['accessToken']}"
    prefix = f"/companies/{client.get('/me').json()['memberships'][0]['companyId']}"
    statements = []
    event.listen(
        client.app.state.runtime.engine, "before_cursor_execute", lambda _, cursor, sql, *rest: statements.append(sql)
    )
    for path in list_plain_paths():
        collection = path.partition("/")[0]
        items = client.get(f"{prefix}/{collection}").json().get("items") if "{" in path else [{"id": ""}]
        if items:
            statements.clear()
            client.get(f"{prefix}/{path.format_map({collection: items[0]['id']})}", params={"limit": 200})
            yield path, list(statements)


@pytest.fixture(scope="module")
def statements_by_path():
    with create_isolated_environment() as environment:
        load_demo_data(environment)
        with TestClient(create_dev_api(environment)) as client:
            statements = dict(record_statements(client))
    assert statements["customers"]
    return statements


def test_no_read_repeats_a_statement_for_each_row(statements_by_path):
    repeat_counts = {path: max(Counter(sql).values(), default=0) for path, sql in statements_by_path.items()}

    assert {path: count for path, count in repeat_counts.items() if count > MAX_REPEAT_COUNT} == {}


def test_no_read_writes(statements_by_path):
    verbs = {sql.split()[0].lstrip("(") for statements in statements_by_path.values() for sql in statements}

    assert verbs <= {"SELECT", "WITH"}
