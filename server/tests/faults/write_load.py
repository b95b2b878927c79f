import threading
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from uuid import uuid4

import httpx2

from tests.support.member import read_json
from tests.support.processes import wait_until
from tests.support.records import build_line
from tests.support.server import PASSWORD, generate_email

WRITER_COUNT = 4


class WriteLoad:
    """Issues invoices, records payments and sends messages, repeating each request until it is acknowledged."""

    def __init__(self, url):
        self.client = httpx2.Client(base_url=url, timeout=30)
        session = self.post_json("/auth/signup", name="Asha", email=generate_email(), password=PASSWORD)
        self.client.headers["Authorization"] = f"Bearer {session['accessToken']}"
        company = self.post_json("/workspaces", name="Kulkarni Associates", stateCode="27", modes=["sales"])["company"]
        self.client.base_url = f"{url}/companies/{company['id']}"
        self.customer_id = self.post_json("customers", name="Sunita", phone="9000000005", consentChannels=["sms"])["id"]
        self.numbers_by_invoice_id = {}
        self.payment_ids = set()
        self.message_ids = set()

    def attempt_post(self, path, body):
        try:
            response = self.client.post(path, json=body)
        except httpx2.TransportError:
            return None
        return None if response.is_server_error else read_json(response)

    def post_json(self, path, /, **body):
        return wait_until(lambda: self.attempt_post(path, body))

    def write_until(self, stop_requested):
        while not stop_requested.is_set():
            draft = self.post_json("invoices", id=str(uuid4()), customerId=self.customer_id, lines=[build_line()])
            invoice = self.post_json(f"invoices/{draft['id']}/issue")
            self.numbers_by_invoice_id[invoice["id"]] = invoice["number"]
            payment = self.post_json(
                "payments", id=str(uuid4()), invoiceId=invoice["id"], amount="500", date=invoice["date"], mode="cash"
            )
            self.payment_ids.add(payment["id"])
            message = self.post_json(
                "messages", id=str(uuid4()), customerId=self.customer_id, channel="sms", body="Thank you"
            )
            self.message_ids.add(message["id"])

    def wait_for_progress(self):
        target_count = len(self.payment_ids) + 2 * WRITER_COUNT
        wait_until(lambda: len(self.payment_ids) >= target_count)

    @contextmanager
    def run_writers(self):
        stop_requested = threading.Event()
        with ThreadPoolExecutor(WRITER_COUNT) as executor:
            writers = [executor.submit(self.write_until, stop_requested) for _ in range(WRITER_COUNT)]
            try:
                yield
            finally:
                stop_requested.set()
            for writer in writers:
                writer.result()
