import pytest
from sqlalchemy import delete, select

from tests.support.campaigns import (
    create_audience,
    create_campaign,
    list_recipients,
    post_campaign,
    reload_campaign,
    run_campaign_jobs,
    schedule_campaign,
    send_campaign,
    set_time,
)
from tests.support.http_server import run_http_server
from tests.support.insurance import create_policy
from tests.support.member import read_error, read_field_errors, read_json
from tests.support.messages import (
    build_status_event,
    create_consenting_customer,
    find_template_id,
    open_socket,
    post_callbacks,
    receive_message,
)
from tests.support.records import create_customer, pick_fields, update_member
from triveni.campaigns import sending
from triveni.celery_app import JOB_HANDLERS
from triveni.core.outbox import OutboxJob
from triveni.gateways.http_messenger import HttpMessenger
from triveni.gateways.protocols import PermanentDeliveryError
from triveni.gateways.signed_http import SignedHttpClient
from triveni.runtime.job_runner import run_job

TOMORROW = "2026-06-16T11:00:00+05:30"


@pytest.fixture(autouse=True)
def small_batches(monkeypatch):
    monkeypatch.setattr(sending, "BATCH_SIZE", 2)


def run_current_jobs(server):
    """Run the jobs that exist now, but not those that they enqueue."""
    for (job_id,) in server.execute_statement(select(OutboxJob.id)):
        run_job(server.runtime, JOB_HANDLERS, job_id)


def list_sent_suffixes(server):
    return sorted(message.to[-2:] for message in server.messenger.messages)


def test_each_consenting_contact_gets_one_message(server, admin):
    create_audience(admin, 5)
    create_customer(admin)

    campaign = send_campaign(admin)

    assert list_sent_suffixes(server) == ["00", "01", "02", "03", "04"]
    assert campaign["status"] == "done"
    assert campaign["counts"] == {"waiting": 0, "sent": 5, "delivered": 0, "read": 0, "failed": 0, "skipped": 1}


def test_renewal_campaign_names_the_policy_that_expires_first(server, admin):
    customer_id = create_policy(admin, policyNo="LATER")["customerId"]
    create_policy(admin, customerId=customer_id, policyNo="FIRST", endDate="2026-06-20")

    send_campaign(admin, purpose="renewal", segment={"renewalWithinDays": 30})

    [message] = server.messenger.messages
    assert "policy FIRST is 20 Jun 2026" in message.body


@pytest.mark.parametrize("purpose", ["renewal", "invoice"])
def test_template_whose_variables_the_segment_cannot_fill_is_refused(admin, purpose):
    assert read_field_errors(post_campaign(admin, purpose)) == {"templateId": "template_unsuitable"}


def test_receipts_update_the_counts_and_their_recipient_lists(server, admin):
    customers = create_audience(admin, 4)
    campaign = send_campaign(admin)

    for customer, status in zip(customers, ["read", "delivered", "failed", "sent"], strict=True):
        [message] = admin.get_json("messages", customerId=customer["id"])["items"]
        post_callbacks(server, build_status_event(message, status), build_status_event(message, status))
    run_campaign_jobs(server)

    assert pick_fields(reload_campaign(admin, campaign)["counts"], "sent", "delivered", "read", "failed") == (
        3,
        2,
        1,
        1,
    )
    assert list_recipients(admin, campaign, "delivered") == ["Customer 0", "Customer 1"]


@pytest.mark.parametrize(("channel", "expected_counts"), [("email", (1, None, None)), ("sms", (1, 0, None))])
def test_status_that_the_channel_cannot_report_is_null(admin, channel, expected_counts):
    create_audience(admin, 1)

    assert pick_fields(send_campaign(admin, channel=channel)["counts"], "sent", "delivered", "read") == expected_counts


def test_socket_gets_a_few_stats_events_and_no_message_events(admin):
    create_audience(admin, 5)

    with open_socket(admin) as socket:
        send_campaign(admin)
        events = [socket.receive_json() for _ in range(3)]

    assert [event["type"] for event in events] == ["campaign.stats"] * 3
    assert (events[-1]["status"], events[-1]["counts"]["sent"]) == ("done", 5)


def test_only_a_recipient_who_replies_appears_in_the_chat_list(admin):
    create_audience(admin, 2)
    create_consenting_customer(admin, name="Replied")
    send_campaign(admin)

    receive_message(admin, "Tell me more")

    assert admin.list_values("conversations", "contactName") == ["Replied"]


def test_retry_sends_only_the_failed_messages_again(server, admin):
    create_audience(admin, 4)
    server.messenger.scripted_errors = [PermanentDeliveryError() for _ in range(3)]
    campaign = send_campaign(admin)

    read_json(admin.post(f"campaigns/{campaign['id']}/retry"))
    run_campaign_jobs(server)

    assert list_sent_suffixes(server) == ["00", "01", "02", "03"]
    assert pick_fields(reload_campaign(admin, campaign)["counts"], "sent", "failed") == (4, 0)


def test_retry_reaches_the_gateway_with_a_new_idempotency_key(server, admin):
    create_audience(admin, 1)
    with run_http_server(400) as gateway:
        server.override_gateways(messenger=HttpMessenger(SignedHttpClient(gateway.url, "secret")))
        read_json(admin.post(f"campaigns/{send_campaign(admin)['id']}/retry"))
        run_campaign_jobs(server)

    [message_id] = admin.list_values("messages", "id")
    assert [headers["Idempotency-Key"] for headers, _ in gateway.requests] == [message_id, f"{message_id}:1"]


def test_campaign_whose_batch_job_was_dropped_resumes(server, admin):
    create_audience(admin, 3)
    schedule_campaign(admin)
    run_current_jobs(server)
    server.execute_statement(delete(OutboxJob).filter_by(kind=sending.SEND_BATCH_JOB).returning(OutboxJob.id))

    server.clock.advance_time(minutes=10)
    run_campaign_jobs(server)

    assert list_sent_suffixes(server) == ["00", "01", "02"]


@pytest.mark.parametrize(("local_time", "expected_count"), [("2026-06-16T10:59", 0), ("2026-06-16T11:00", 1)])
def test_scheduled_campaign_reads_its_segment_when_it_is_due(server, admin, local_time, expected_count):
    schedule_campaign(admin, TOMORROW)
    create_audience(admin, 1)

    set_time(admin, local_time)
    run_campaign_jobs(server)

    assert len(server.messenger.messages) == expected_count


def test_past_time_is_refused(admin):
    response = admin.post(f"campaigns/{create_campaign(admin)['id']}/schedule", scheduledAt="2026-06-14T11:00:00Z")

    assert read_field_errors(response) == {"scheduledAt": "date_too_early"}


def test_sending_now_to_no_one_is_refused(admin):
    assert read_error(admin.post(f"campaigns/{create_campaign(admin)['id']}/schedule")) == (409, "campaign_empty")


def test_cancelled_schedule_becomes_a_draft_and_sends_nothing(server, admin):
    create_audience(admin, 1)
    campaign = schedule_campaign(admin, TOMORROW)

    read_json(admin.post(f"campaigns/{campaign['id']}/cancel"))
    set_time(admin, "2026-06-16T12:00")
    run_campaign_jobs(server)

    assert (reload_campaign(admin, campaign)["status"], server.messenger.messages) == ("draft", [])


def test_cancelling_a_running_campaign_withdraws_its_unsent_messages(server, admin):
    create_audience(admin, 5)
    campaign = schedule_campaign(admin)
    run_current_jobs(server)
    run_current_jobs(server)

    read_json(admin.post(f"campaigns/{campaign['id']}/cancel"))
    run_campaign_jobs(server)

    assert list_sent_suffixes(server) == ["00", "01"]
    assert list_recipients(admin, campaign, "skipped", "state") == ["cancelled"] * 3


def test_contacts_are_checked_again_when_their_batch_is_sent(server, admin):
    customers = create_audience(admin, 4)
    campaign = schedule_campaign(admin)
    run_current_jobs(server)

    read_json(admin.patch(f"customers/{customers[2]['id']}", consentChannels=[]))
    admin.delete(f"customers/{customers[3]['id']}")
    run_campaign_jobs(server)

    assert pick_fields(reload_campaign(admin, campaign)["counts"], "sent", "skipped") == (2, 2)


@pytest.mark.parametrize(("method", "suffix"), [("PATCH", ""), ("DELETE", ""), ("POST", "/schedule")])
def test_sent_campaign_cannot_be_changed_or_sent_again(admin, method, suffix):
    create_audience(admin, 1)
    path = f"campaigns/{send_campaign(admin)['id']}{suffix}"

    assert read_error(admin.request(method, path, json={})) == (409, "campaign_started")


def test_campaign_of_a_deactivated_member_does_not_start(server, admin):
    create_audience(admin, 1)
    manager = server.add_member(admin, "manager")
    campaign = schedule_campaign(manager, TOMORROW)

    read_json(update_member(admin, manager, active=False))
    set_time(admin, "2026-06-16T12:00")
    run_campaign_jobs(server)

    assert (reload_campaign(admin, campaign)["stopReason"], server.messenger.messages) == ("owner_inactive", [])


@pytest.mark.parametrize(
    ("channel", "local_time", "expected_time"),
    [
        ("sms", "09:59", "2026-06-16T04:30:00Z"),
        ("sms", "20:59", "2026-06-16T15:29:00Z"),
        ("sms", "21:00", "2026-06-17T04:30:00Z"),
        ("chat", "21:00", "2026-06-16T15:30:00Z"),
    ],
)
def test_only_sms_is_moved_to_the_permitted_hours(admin, channel, local_time, expected_time):
    campaign = schedule_campaign(admin, f"2026-06-16T{local_time}:00+05:30", channel=channel)

    assert reload_campaign(admin, campaign)["scheduledAt"] == expected_time


def test_sms_campaign_pauses_overnight(server, admin):
    create_audience(admin, 3)
    schedule_campaign(admin, channel="sms")
    run_current_jobs(server)

    set_time(admin, "2026-06-15T21:00")
    run_current_jobs(server)
    night_suffixes = list_sent_suffixes(server)
    set_time(admin, "2026-06-16T10:00")
    run_campaign_jobs(server)

    assert (night_suffixes, list_sent_suffixes(server)) == ([], ["00", "01", "02"])


def test_test_message_goes_only_to_the_caller(server, admin):
    create_audience(admin, 1)

    admin.post("campaigns/test", channel="email", templateId=find_template_id(admin, "renewal"))

    assert [message.to for message in server.mailer.messages] == [admin.email]
