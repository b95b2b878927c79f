import pytest

from tests.support.insurance import create_policy
from tests.support.member import read_field_errors, read_json
from tests.support.records import create_lead, pick_fields, update_member
from tests.support.roles import list_permitted_roles
from tests.support.sync import build_mutation, sync_statuses
from tests.support.work import create_task, link_to, post_task


def test_task_defaults_to_the_caller(admin):
    assert pick_fields(create_task(admin), "assigneeName", "priority", "status") == ("Asha Kulkarni", "medium", "todo")


def test_open_tasks_are_listed_by_due_date_with_undated_ones_last(admin):
    create_task(admin, title="Undated")
    create_task(admin, title="Later", dueAt="2026-06-20T10:00:00Z")
    create_task(admin, title="Sooner", dueAt="2026-06-16T10:00:00Z")
    create_task(admin, title="Finished", status="done")

    assert admin.list_values("tasks", "title") == ["Sooner", "Later", "Undated"]


def test_completed_task_moves_to_the_done_list(admin):
    admin.patch(f"tasks/{create_task(admin)['id']}", status="done")

    assert admin.list_values("tasks", "completedAt", done=True) == ["2026-06-15T04:30:00Z"]


def test_reopened_task_has_no_completion_time(admin):
    task = create_task(admin, status="done")

    assert read_json(admin.patch(f"tasks/{task['id']}", status="doing"))["completedAt"] is None


def test_new_assignee_is_notified(server, admin):
    agent = server.add_member(admin, "agent")

    task = read_json(admin.patch(f"tasks/{create_task(admin)['id']}", assigneeId=agent.user_id))

    assert task["assigneeName"] == "Vikram Joshi"
    assert agent.list_values("notifications", "kind") == ["task_assigned"]


@pytest.mark.parametrize(("record_type", "create_record"), [("lead", create_lead), ("policy", create_policy)])
def test_task_is_hidden_from_an_agent_who_cannot_see_its_record(server, admin, record_type, create_record):
    create_task(admin, **link_to(record_type, create_record(admin)))

    assert server.add_member(admin, "agent").list_values("tasks", "id") == []


def test_assignee_who_cannot_see_the_linked_record_is_refused(server, admin):
    response = post_task(
        admin, **link_to("lead", create_lead(admin)), assigneeId=server.add_member(admin, "agent").user_id
    )

    assert read_field_errors(response) == {"assigneeId": "member_invalid"}


def test_record_type_without_an_id_is_refused(admin):
    response = admin.patch(f"tasks/{create_task(admin)['id']}", recordType="lead")

    assert read_field_errors(response) == {"recordId": "required"}


def test_removing_the_link_clears_the_contact(admin):
    task = create_task(admin, **link_to("lead", create_lead(admin)))

    unlinked = read_json(admin.patch(f"tasks/{task['id']}", recordType=None, recordId=None))

    assert (task["contactName"], unlinked["contactName"]) == ("Rohan Mehta", None)


def test_every_role_but_the_accountant_deletes_its_own_task(admin):
    roles = list_permitted_roles(admin, lambda member: member.delete(f"tasks/{create_task(member)['id']}"))

    assert roles == ["admin", "manager", "agent", "support"]


def test_only_admins_and_managers_delete_another_members_task(admin):
    assert list_permitted_roles(admin, lambda member: member.delete(f"tasks/{create_task(admin)['id']}")) == [
        "admin",
        "manager",
    ]


def test_deactivation_reassigns_open_tasks_only(server, admin):
    agent, successor = server.add_member(admin, "agent"), server.add_member(admin, "agent", "Nikhil Patil")
    create_task(agent, **link_to("lead", create_lead(agent)))
    create_task(agent, status="done")

    read_json(update_member(admin, agent, active=False, reassignToId=successor.user_id))

    assert successor.list_values("tasks", "assigneeName") == ["Nikhil Patil"]
    assert successor.list_values("tasks", "assigneeName", done=True) == ["Vikram Joshi"]


def test_task_that_the_successor_cannot_see_goes_to_the_admin(server, admin):
    agent, successor = server.add_member(admin, "agent"), server.add_member(admin, "agent")
    create_task(agent, **link_to("lead", create_lead(agent, stage="lost")))

    read_json(update_member(admin, agent, active=False, reassignToId=successor.user_id))

    assert admin.list_values("tasks", "assigneeName") == ["Asha Kulkarni"]


@pytest.mark.parametrize(
    ("record_type", "create_record", "collection", "owner_field"),
    [("lead", create_lead, "leads", "assigneeId"), ("policy", create_policy, "policies", "agentId")],
)
def test_open_task_moves_with_its_record(server, admin, record_type, create_record, collection, owner_field):
    agent, successor = server.add_member(admin, "agent"), server.add_member(admin, "agent")
    record = create_record(agent)
    create_task(agent, **link_to(record_type, record))

    read_json(admin.patch(f"{collection}/{record['id']}", **{owner_field: successor.user_id}))

    assert admin.list_values("tasks", "assigneeId") == [successor.user_id]


def test_bulk_assignment_moves_only_the_old_assignees_tasks(server, admin):
    agent, successor = server.add_member(admin, "agent"), server.add_member(admin, "agent")
    lead = create_lead(agent)
    for member in (agent, admin):
        create_task(member, **link_to("lead", lead))

    admin.post("leads/assign", ids=[lead["id"]], assigneeId=successor.user_id)

    assert set(admin.list_values("tasks", "assigneeId")) == {successor.user_id, admin.user_id}


def test_project_progress_counts_its_tasks_that_are_not_deleted(admin):
    project = read_json(admin.post("projects", name="Office"))
    tasks = [create_task(admin, projectId=project["id"], status=status) for status in ("todo", "doing", "done")]
    admin.delete(f"tasks/{tasks[0]['id']}")

    assert pick_fields(admin.get_json(f"projects/{project['id']}"), "doneCount", "taskCount") == (1, 2)


def test_deleting_a_project_keeps_its_tasks(admin):
    project = read_json(admin.post("projects", name="Office"))
    create_task(admin, projectId=project["id"])

    admin.delete(f"projects/{project['id']}")

    assert admin.list_values("tasks", "projectName") == [None]


def test_project_and_its_task_sync_in_one_batch(admin):
    project = build_mutation(admin, "project.create", {"name": "Office"})
    task = build_mutation(admin, "task.create", {"title": "Survey", "projectId": project["recordId"]})
    rename = build_mutation(admin, "project.update", {"name": "New office"}, project["recordId"])

    assert sync_statuses(admin, project, task, rename) == [201, 201, 200]
    assert admin.list_values("tasks", "projectName") == ["New office"]
