from unittest.mock import patch

import pytest
from sqlalchemy.orm import Session
from starlette.testclient import TestClient

from tests.support.member import read_error, read_field_errors
from tests.support.records import create_customer
from tests.support.server import run_concurrently

JSON_HEADERS = {"Content-Type": "application/json"}


def test_body_over_1_mb_is_refused(admin):
    assert read_error(admin.post("customers", name="x" * 1024 * 1024)) == (413, "body_too_large")


def test_body_over_1_mb_without_content_length_is_refused(admin):
    response = admin.request("POST", "customers", content=iter([b" " * 600_000] * 2), headers=JSON_HEADERS)

    assert read_error(response) == (413, "body_too_large")


def test_malformed_json_gets_the_error_body(admin):
    assert read_error(admin.request("POST", "customers", content=b"{", headers=JSON_HEADERS)) == (422, "invalid_input")


@pytest.mark.parametrize("escaped_name", [rb"a\u0000b", rb"a\ud800b"])
def test_text_that_postgresql_cannot_store_is_refused(admin, escaped_name):
    content = b'{"name": "%s", "phone": "9000000001"}' % escaped_name

    assert read_field_errors(admin.request("POST", "customers", content=content, headers=JSON_HEADERS)) == {
        "name": "invalid"
    }


def test_failed_commit_is_reported_as_500(server, admin):
    server.client = TestClient(server.client.app, raise_server_exceptions=False)

    with patch.object(Session, "commit", side_effect=ConnectionError):
        response = admin.post("customers", name="Sunita", phone="9000000001")

    assert read_error(response) == (500, "internal_error")


def test_more_clients_than_threads_and_connections_are_all_served(admin):
    assert set(run_concurrently(lambda _: admin.get("customers").status_code, range(120))) == {200}


def test_pages_cover_rows_with_equal_sort_values_once(admin):
    expected_ids = sorted(create_customer(admin, name="Same Name")["id"] for _ in range(5))

    first_page = admin.get_json("customers", limit=3)
    last_page = admin.get_json("customers", limit=3, cursor=first_page["nextCursor"])

    assert [item["id"] for item in first_page["items"] + last_page["items"]] == expected_ids
    assert last_page["nextCursor"] is None


def test_malformed_cursor_is_refused(admin):
    assert read_field_errors(admin.get("customers", cursor="nonsense")) == {"cursor": "invalid"}


def test_limit_over_200_is_refused(admin):
    assert read_field_errors(admin.get("customers", limit=201)) == {"limit": "invalid"}
