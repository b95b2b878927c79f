from benchmarks.campaigns import run_campaign


def test_killed_worker_leaves_one_message_per_recipient_and_correct_counts():
    result = run_campaign(250, waits_for_leases=False, measures_memory=False)

    # A request that the kill interrupted is repeated with its key, which a gateway sends once.
    phones_by_key = {request.idempotency_key: request.to for request in result.list_campaign_requests()}
    assert sorted(phones_by_key.values()) == [f"+91{9000000000 + number}" for number in range(1, 251)]
    assert result.message_count == 250
    assert result.counts == {"waiting": 0, "sent": 248, "delivered": 0, "read": 0, "failed": 2, "skipped": 0}
