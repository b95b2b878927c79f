from uuid import uuid4

from tests.custom_reports.builders import LEADS_BY_STAGE, post_report, save_report
from tests.support.member import read_error, read_field_errors, read_json
from tests.support.roles import list_permitted_roles
from triveni.custom_reports import saved_reports


def test_report_is_private_by_default(server, admin):
    save_report(server.add_member(admin, "agent"))

    assert admin.list_values("saved-reports", "name") == []


def test_repeated_create_saves_one_report(admin):
    report_id = str(uuid4())

    assert [post_report(admin, id=report_id).status_code for _ in range(2)] == [201, 200]


def test_update_replaces_the_whole_definition(admin):
    report = save_report(admin, definition=LEADS_BY_STAGE | {"period": "thisMonth"})

    read_json(admin.patch(f"saved-reports/{report['id']}", definition=LEADS_BY_STAGE | {"groupBy": "source"}))

    [definition] = admin.list_values("saved-reports", "definition")
    assert (definition["groupBy"], definition["period"]) == ("source", None)


def test_invalid_definition_is_not_saved(admin):
    assert read_field_errors(post_report(admin, definition=LEADS_BY_STAGE | {"groupBy": "unknown"})) == {
        "groupBy": "invalid"
    }


def test_roles_that_change_another_members_shared_report(admin):
    path = f"saved-reports/{save_report(admin, isShared=True)['id']}"

    assert list_permitted_roles(admin, lambda member: member.patch(path, name="Renamed")) == ["admin", "manager"]


def test_agent_deletes_their_own_report(server, admin):
    agent = server.add_member(admin, "agent")

    agent.delete(f"saved-reports/{save_report(agent)['id']}")

    assert agent.list_values("saved-reports", "id") == []


def test_report_count_is_limited(admin, monkeypatch):
    monkeypatch.setattr(saved_reports, "MAX_REPORT_COUNT_PER_MEMBER", 1)
    save_report(admin)

    assert read_error(post_report(admin)) == (409, "limit_reached")
