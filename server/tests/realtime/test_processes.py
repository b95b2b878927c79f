"""Behaviour across real API and worker processes."""

import httpx2

from dev.inbox import Inbox
from dev.isolation import find_free_port
from tests.support.member import read_json
from tests.support.messages import (
    build_callback_request,
    build_inbound_event,
    create_consenting_customer,
    get_message,
    open_socket,
    post_message,
    receive_event,
)
from tests.support.processes import run_dev_process, wait_until
from tests.support.server import generate_phone
from triveni.runtime.job_runner import sweep_outbox


def test_reply_received_by_another_api_process_reaches_the_socket(environment, settings, admin):
    with run_dev_process(environment, settings, "api") as other_api, open_socket(admin) as socket:
        read_json(
            httpx2.post(
                f"{other_api.url}/gateway/messenger",
                **build_callback_request(settings, build_inbound_event(admin, "Reply")),
            )
        )

        assert receive_event(socket, "message.new")["message"]["body"] == "Reply"


def test_message_queued_while_redis_and_the_worker_are_down_is_sent_once_when_they_return(
    environment, settings, server, admin
):
    customer = create_consenting_customer(admin, phone=generate_phone())
    server.override_settings(redis_url=f"redis://127.0.0.1:{find_free_port()}")
    message = read_json(post_message(admin, customer))
    server.override_settings(redis_url=settings.redis_url)
    for _ in range(2):
        server.clock.advance_time(seconds=30)
        sweep_outbox(server.runtime)

    with run_dev_process(environment, settings, "worker"):
        wait_until(lambda: get_message(admin, message)["status"] == "sent")

    assert [sent.body for sent in Inbox(environment).list_messages(customer["phone"])] == ["Hello"]
