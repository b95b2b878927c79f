import json
import socket

import psycopg

from tests.faults.write_load import WriteLoad
from tests.support.processes import is_healthy, wait_until
from tests.support.server import PASSWORD, generate_email


def run_query(stack, statement):
    with psycopg.connect(stack.environment.database_url) as connection:
        return connection.execute(statement).fetchall()


def test_books_hold_exactly_the_acknowledged_writes_after_every_process_has_crashed(stack):
    load = WriteLoad(stack.url)

    with load.run_writers():
        for name in ["api", "worker", "postgres", "redis"]:
            load.wait_for_progress()
            stack.processes[name].crash()
            stack.processes[name].start()
        load.wait_for_progress()

    invoice_count = len(load.numbers_by_invoice_id)
    assert dict(run_query(stack, "SELECT id::text, number FROM invoices")) == load.numbers_by_invoice_id
    assert sorted(int(number[-4:]) for number in load.numbers_by_invoice_id.values()) == list(
        range(1, invoice_count + 1)
    )
    assert {row[0] for row in run_query(stack, "SELECT id::text FROM payments")} == load.payment_ids
    assert dict(run_query(stack, "SELECT account, sum(debit - credit) FROM ledger_entries GROUP BY account")) == {
        "receivables": 680 * invoice_count,
        "cash": 500 * invoice_count,
        "sales": -1000 * invoice_count,
        "output_cgst": -90 * invoice_count,
        "output_sgst": -90 * invoice_count,
    }
    # The jobs that the worker and Redis lost return with the sweep, once their leases have expired.
    sent_messages = "SELECT id::text FROM messages WHERE status IN ('sent', 'delivered')"
    wait_until(lambda: {row[0] for row in run_query(stack, sent_messages)} == load.message_ids, timeout_seconds=180)


def test_request_in_progress_finishes_during_shutdown(stack):
    body = json.dumps({"name": "Asha", "email": generate_email(), "password": PASSWORD}).encode()
    headers = (
        f"Host: localhost\r\nContent-Type: application/json\r\nContent-Length: {len(body)}\r\nExpect: 100-continue"
    )
    with socket.create_connection(("127.0.0.1", stack.environment.api_port), timeout=30) as connection:
        connection.sendall(f"POST /auth/signup HTTP/1.1\r\n{headers}\r\n\r\n".encode())
        # The interim response shows that the API has started on the request.
        connection.recv(1024)
        stack.processes["api"].process.terminate()
        wait_until(lambda: not is_healthy(stack.url))

        connection.sendall(body)

        assert connection.recv(1024).startswith(b"HTTP/1.1 201")
