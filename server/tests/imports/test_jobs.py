import pytest
from sqlalchemy import delete, select

from tests.imports.builders import (
    CONTACT_ROW,
    POLICY_ROW,
    ROWS_BY_ENTITY,
    finish_import,
    get_counts,
    import_file,
    start_import,
    upload_file,
)
from tests.support.insurance import run_scheduled_job
from tests.support.member import read_json
from tests.support.server import run_concurrently
from triveni.celery_app import JOB_HANDLERS
from triveni.core.outbox import OutboxJob
from triveni.imports.processing import IMPORT_BATCH_JOB
from triveni.runtime.job_runner import run_job

parametrize_entities = pytest.mark.parametrize("entity", ROWS_BY_ENTITY)


def list_job_ids(server):
    return [job_id for (job_id,) in server.execute_statement(select(OutboxJob.id).filter_by(kind=IMPORT_BATCH_JOB))]


def exit_before_commit(context, gateways, payload):
    JOB_HANDLERS[IMPORT_BATCH_JOB](context, gateways, payload)
    raise SystemExit


@parametrize_entities
def test_second_import_of_a_file_creates_nothing(admin, entity):
    first, second = (import_file(admin, entity, [ROWS_BY_ENTITY[entity]]) for _ in range(2))

    assert (get_counts(first), get_counts(second), second["newCustomerCount"]) == ((1, 0, 0), (0, 1, 0), 0)


@parametrize_entities
def test_import_enqueues_no_automation_or_message(server, admin, entity):
    server.run_outbox_jobs()
    record = start_import(admin, entity, [ROWS_BY_ENTITY[entity]], consentChannels=["chat"])

    run_job(server.runtime, JOB_HANDLERS, *list_job_ids(server))

    assert admin.get_json(f"imports/{record['id']}")["createdCount"] == 1
    assert server.execute_statement(select(OutboxJob.kind)) == []


def test_concurrent_imports_of_one_file_create_each_record_once(server, admin):
    rows = [POLICY_ROW | {"Policy No": f"D{index}"} for index in range(100)]
    records = [start_import(admin, "policies", rows) for _ in range(2)]

    run_concurrently(lambda job_id: run_job(server.runtime, JOB_HANDLERS, job_id), list_job_ids(server))

    assert sorted(get_counts(finish_import(admin, record)) for record in records) == [(0, 100, 0), (100, 0, 0)]


@pytest.mark.usefixtures("one_row_batches")
def test_killing_every_job_once_gives_the_same_result(server, admin):
    rows = [POLICY_ROW, POLICY_ROW | {"Premium": ""}, POLICY_ROW, POLICY_ROW | {"Policy No": "D2"}]
    record = start_import(admin, "policies", rows)

    while job_ids := list_job_ids(server):
        with pytest.raises(SystemExit):
            run_job(server.runtime, {IMPORT_BATCH_JOB: exit_before_commit}, *job_ids)
        run_job(server.runtime, JOB_HANDLERS, *job_ids)

    assert get_counts(finish_import(admin, record)) == (2, 1, 1)
    assert sorted(admin.list_values("policies", "policyNo")) == ["D104", "D2"]


@pytest.mark.usefixtures("one_row_batches")
def test_progress_is_visible_between_batches(server, admin):
    record = start_import(admin, "customers", [CONTACT_ROW, CONTACT_ROW | {"Name": "Anita"}])

    run_job(server.runtime, JOB_HANDLERS, *list_job_ids(server))

    progress = admin.get_json(f"imports/{record['id']}")
    assert (progress["status"], progress["createdCount"], progress["rowCount"]) == ("running", 1, 2)


def test_repeated_commit_enqueues_one_job(server, admin):
    record = start_import(admin, "customers", [CONTACT_ROW])

    read_json(admin.post(f"imports/{record['id']}/commit"))

    assert len(list_job_ids(server)) == 1


def test_import_with_a_waiting_job_is_not_marked_failed(server, admin):
    record = start_import(admin, "customers", [CONTACT_ROW])

    run_scheduled_job(server, "fail_stalled_imports")

    assert admin.get_json(f"imports/{record['id']}")["status"] == "running"


def test_import_whose_job_was_given_up_can_be_continued(server, admin):
    record = start_import(admin, "customers", [CONTACT_ROW])
    server.execute_statement(delete(OutboxJob).returning(OutboxJob.id))
    run_scheduled_job(server, "fail_stalled_imports")
    assert admin.get_json(f"imports/{record['id']}")["status"] == "failed"

    read_json(admin.post(f"imports/{record['id']}/commit"))

    assert get_counts(finish_import(admin, record)) == (1, 0, 0)


def test_cells_are_deleted_after_30_days_and_the_counts_stay(server, admin):
    upload_file(admin, "customers", [CONTACT_ROW])
    record = import_file(admin, "customers", [CONTACT_ROW | {"Phone": "12"}])
    server.clock.advance_time(days=30)

    run_scheduled_job(server, "purge_import_files")

    server.clock.advance_time(days=-30)
    purged = admin.get_json(f"imports/{record['id']}")
    assert (purged["refusedCount"], purged["errors"], purged["columns"]) == (1, [], [])
    assert admin.list_values("imports", "id") == [record["id"]]
