from unittest.mock import Mock
from uuid import uuid4

import pytest

from tests.exports.builders import complete_export
from tests.support.insurance import run_scheduled_job
from tests.support.member import read_json
from tests.support.records import update_member
from tests.support.roles import list_permitted_roles


def list_stored_keys(admin):
    return [key for key in admin.server.runtime.gateways.file_storage.list_keys() if admin.company_id in key]


@pytest.mark.parametrize(
    ("fields", "expected_roles"),
    [
        ({"kind": "customers"}, ["admin", "manager", "accountant"]),
        ({"kind": "leads"}, ["admin", "manager"]),
        ({"kind": "report_records", "query": {"dataset": "leads"}}, ["admin", "manager"]),
        ({"kind": "company"}, ["admin"]),
    ],
)
def test_roles_that_export(admin, fields, expected_roles):
    assert list_permitted_roles(admin, lambda member: member.post("exports", **fields)) == expected_roles


def test_only_the_requester_downloads_a_file(admin):
    path = complete_export(admin, "customers")

    assert list_permitted_roles(admin, lambda member: member.get(f"{path}/content")) == []


def test_role_change_revokes_a_finished_export(server, admin):
    manager = server.add_member(admin, "manager")
    path = complete_export(manager, "leads")

    read_json(update_member(admin, manager, role="accountant"))

    assert manager.get(f"{path}/content").status_code == 404


def test_no_file_is_written_for_a_deactivated_requester(server, admin):
    manager = server.add_member(admin, "manager")
    read_json(manager.post("exports", kind="leads"))
    read_json(update_member(admin, manager, active=False))

    server.run_outbox_jobs()

    assert list_stored_keys(admin) == []


def test_pending_export_has_no_content(admin):
    export = read_json(admin.post("exports", kind="customers"))

    assert (export["status"], admin.get(f"exports/{export['id']}/content").status_code) == ("pending", 404)


def test_storage_failure_is_reported_to_the_requester(server, admin):
    server.override_gateways(file_storage=Mock(open_file=Mock(side_effect=OSError)))

    assert admin.get_json(complete_export(admin, "customers"))["status"] == "failed"


def test_repeated_request_creates_one_export(admin):
    export_id = str(uuid4())

    assert [admin.post("exports", id=export_id, kind="customers").status_code for _ in range(2)] == [201, 200]


def test_company_exports_are_rate_limited(admin):
    assert [admin.post("exports", kind="company").status_code for _ in range(4)] == [201, 201, 201, 429]


def test_export_is_in_the_audit_log(admin):
    complete_export(admin, "customers")

    entry = admin.get_json("activities")["items"][0]

    assert (entry["action"], entry["title"]) == ("exported", "customers-2026-06-15.xlsx")


@pytest.mark.parametrize(("age_hours", "expected_file_count"), [(23, 1), (24, 0)])
def test_files_are_purged_after_a_day(server, admin, age_hours, expected_file_count):
    complete_export(admin, "customers")
    server.clock.advance_time(hours=age_hours)

    run_scheduled_job(server, "purge_expired_exports")

    assert len(list_stored_keys(admin)) == expected_file_count
