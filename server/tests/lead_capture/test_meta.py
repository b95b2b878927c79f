import hmac
import json
import re
from http.server import BaseHTTPRequestHandler
from uuid import UUID

import pytest
from sqlalchemy import select

from tests.support.http_server import run_http_server
from tests.support.lead_capture import create_source, deliver_payload, list_deliveries, list_leads
from tests.support.member import read_json
from triveni.lead_capture.models import CaptureSource

GRAPH_LEAD = {
    "platform": "ig",
    "field_data": [
        {"name": "full_name", "values": ["Kavita Rao"]},
        {"name": "phone_number", "values": ["+919000000004"]},
        {"name": "email"},
        {"name": "your_budget", "values": ["20000"]},
    ],
}


class GraphHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.server.requests.append((self.path, self.headers["Authorization"]))
        self.send_response(self.server.status)
        self.end_headers()
        self.wfile.write(self.server.body)


@pytest.fixture
def graph(server):
    """A mock of the Graph API on loopback."""
    with run_http_server(200, json.dumps(GRAPH_LEAD).encode()) as http_server:
        http_server.RequestHandlerClass = GraphHandler
        server.override_settings(meta_graph_url=http_server.url)
        yield http_server


@pytest.fixture
def source(admin):
    return create_source(admin, "meta", pageToken="page-token", appSecret="app-secret")


def notify_leads(server, source, *leadgen_ids, secret=b"app-secret"):
    changes = [{"field": "leadgen", "value": {"leadgen_id": leadgen_id}} for leadgen_id in leadgen_ids]
    body = json.dumps({"object": "page", "entry": [{"changes": changes}]}).encode()
    headers = {"X-Hub-Signature-256": f"sha256={hmac.digest(secret, body, 'sha256').hex()}"}
    return deliver_payload(server, source, content=body, headers=headers)


def test_handshake_echoes_the_challenge(server, source):
    query = {"hub.mode": "subscribe", "hub.verify_token": source["verifyToken"], "hub.challenge": "1158201444"}

    assert deliver_payload(server, source, "GET", params=query).text == "1158201444"


def test_handshake_with_a_wrong_token_is_refused(server, source):
    assert deliver_payload(server, source, "GET", params={"hub.verify_token": "wrong"}).status_code == 403


def test_lead_is_fetched_with_the_page_token(server, admin, graph, source):
    notify_leads(server, source, 444)

    assert graph.requests == [("/444?fields=field_data%2Cplatform", "Bearer page-token")]
    assert list_leads(admin, "name", "phone", "source", "note") == [
        ("Kavita Rao", "+919000000004", "instagram", "your budget: 20000")
    ]


@pytest.mark.parametrize(
    "answers",
    [
        {"first_name": "Kavita", "last_name": "Rao", "phone": "9000000004"},
        {"FULL NAME": "Kavita Rao", "work_phone_number": "9000000004"},
        {"name": "Kavita Rao", "your_whatsapp_number?": "9000000004"},
        {"पूरा_नाम": "Kavita Rao", "मोबाइल_नंबर": "9000000004"},
    ],
)
def test_contact_questions_are_found_under_other_keys(server, admin, graph, source, answers):
    field_data = [{"name": question, "values": [answer]} for question, answer in answers.items()]
    graph.body = json.dumps({"field_data": field_data}).encode()

    notify_leads(server, source, "1")

    assert list_leads(admin, "name", "phone", "note") == [("Kavita Rao", "+919000000004", None)]


def test_overlapping_batches_create_one_lead_per_id(server, admin, graph, source):
    notify_leads(server, source, "1", "2")
    notify_leads(server, source, "2", "3")

    assert len(list_leads(admin, "id")) == 3


def test_wrong_signature_is_refused_and_shown(server, admin, graph, source):
    response = notify_leads(server, source, "1", secret=b"other")

    assert (response.status_code, graph.requests) == (401, [])
    assert admin.list_values("lead-sources", "lastErrorCode") == ["signature_invalid"]


def test_id_that_is_not_a_number_is_not_fetched(server, admin, graph, source):
    notify_leads(server, source, "not-a-number")

    assert (list_deliveries(admin, source, "errorCode"), graph.requests) == ([("unreadable",)], [])


def test_new_page_token_recovers_the_refused_leads(server, admin, graph, source):
    graph.status = 400
    notify_leads(server, source, "1")
    assert list_deliveries(admin, source, "errorCode") == [("token_refused",)]

    graph.status = 200
    admin.patch(f"lead-sources/{source['id']}", pageToken="new-token")
    server.run_outbox_jobs()

    assert list_deliveries(admin, source, "status", "leadName") == [("created", "Kavita Rao")]


def test_outage_fails_the_delivery_after_six_attempts(server, admin, graph, source):
    graph.status = 503

    notify_leads(server, source, "1")

    assert (len(graph.requests), list_deliveries(admin, source, "status", "canRetry")) == (6, [("failed", True)])


def test_rate_limit_is_retried_and_not_blamed_on_the_token(server, admin, graph, source):
    graph.status, graph.body = 403, b'{"error": {"type": "OAuthException", "code": 4}}'

    notify_leads(server, source, "1")

    assert (len(graph.requests), list_deliveries(admin, source, "errorCode")) == (6, [("fetch_failed",)])


def test_admin_retries_a_failed_delivery(server, admin, graph, source):
    graph.status = 400
    notify_leads(server, source, "1")
    [(delivery_id,)] = list_deliveries(admin, source, "id")
    graph.status = 200

    admin.post(f"lead-deliveries/{delivery_id}/retry")
    server.run_outbox_jobs()

    assert list_leads(admin, "name") == [("Kavita Rao",)]


def test_server_without_a_graph_url_keeps_the_delivery(server, admin, source):
    server.override_settings(meta_graph_url=None)

    notify_leads(server, source, "1")

    assert list_deliveries(admin, source, "errorCode", "canRetry") == [("graph_url_missing", True)]


def test_credentials_are_not_stored_returned_or_logged_as_plain_text(server, admin, source):
    response = admin.patch(f"lead-sources/{source['id']}", pageToken="page-token")
    rows = server.execute_statement(select(CaptureSource.__table__).filter_by(id=UUID(source["id"])))

    assert read_json(response)["hasPageToken"] is True
    assert (
        re.findall(
            "page-token|app-secret", f"{[tuple(row) for row in rows]} {response.text} {admin.get('activities').text}"
        )
        == []
    )
