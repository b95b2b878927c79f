from redis import Redis

from dev.isolation import find_free_port
from tests.support.server import generate_email
from triveni.gateways.protocols import PermanentDeliveryError, TemporaryDeliveryError
from triveni.runtime.job_runner import sweep_outbox


def enqueue_email(server):
    assert server.post("/auth/otp/request", identifier=generate_email()).status_code == 202


def count_broker_messages(settings):
    return Redis.from_url(settings.redis_url).llen(f"{settings.redis_key_prefix}:celery:default")


def test_job_is_dispatched_after_commit(server, settings):
    enqueue_email(server)

    assert count_broker_messages(settings) == 1


def test_job_enqueued_while_redis_is_down_is_dispatched_by_the_sweep(server, settings):
    server.override_settings(redis_url=f"redis://127.0.0.1:{find_free_port()}")
    enqueue_email(server)
    server.override_settings(redis_url=settings.redis_url)
    server.clock.advance_time(seconds=30)

    sweep_outbox(server.runtime)

    assert count_broker_messages(settings) == 1


def test_sweep_skips_a_job_within_its_lease(server, settings):
    enqueue_email(server)
    server.clock.advance_time(seconds=29)

    sweep_outbox(server.runtime)

    assert count_broker_messages(settings) == 1


def test_temporary_failure_is_retried_until_it_succeeds_once(server):
    server.mailer.scripted_errors = [TemporaryDeliveryError()]
    enqueue_email(server)

    for _ in range(3):
        server.run_outbox_jobs()

    assert len(server.mailer.messages) == 1


def test_permanent_failure_is_not_retried(server):
    server.mailer.scripted_errors = [PermanentDeliveryError()]
    enqueue_email(server)

    for _ in range(2):
        server.run_outbox_jobs()

    assert server.mailer.messages == []


def test_job_is_dropped_after_eight_failures(server):
    server.mailer.scripted_errors = [TemporaryDeliveryError()] * 8
    enqueue_email(server)

    for _ in range(9):
        server.run_outbox_jobs()

    assert server.mailer.messages == []
