import pytest

from tests.custom_reports.builders import list_groups, remove_nulls, request_report, save_report
from tests.support.datasets import create_records_of_every_type
from tests.support.member import read_field_errors, read_json
from tests.support.records import create_lead
from tests.support.roles import list_permitted_roles


@pytest.mark.parametrize("path", ["report-result", "report-records"])
@pytest.mark.parametrize(
    ("dataset", "group_by", "expected_roles"),
    [
        ("leads", "stage", ["admin", "manager", "agent"]),
        ("commissions", "insurer", ["admin", "manager", "agent", "accountant"]),
    ],
)
def test_roles_that_report_on_a_dataset(admin, path, dataset, group_by, expected_roles):
    assert (
        list_permitted_roles(
            admin, lambda member: member.get(path, dataset=dataset, groupBy=group_by, aggregate="count")
        )
        == expected_roles
    )


def test_limited_agent_sees_only_assets_and_unlinked_tasks_of_other_members(server, admin):
    create_records_of_every_type(admin)
    read_json(admin.patch("", limitsAgentCustomers=True))
    agent = server.add_member(admin, "agent")
    names = [dataset["name"] for dataset in agent.get_json("report-catalog")["datasets"]]

    assert [name for name in names if agent.list_values("report-records", "id", dataset=name)] == ["assets", "tasks"]


def test_shared_report_is_computed_with_the_viewers_role(server, admin):
    agent = server.add_member(admin, "agent")
    create_lead(admin)
    create_lead(agent)
    save_report(admin, isShared=True)
    [definition] = map(remove_nulls, agent.list_values("saved-reports", "definition"))

    assert (list_groups(admin, **definition), list_groups(agent, **definition)) == ([("new", "2")], [("new", "1")])


def test_shared_report_on_a_forbidden_dataset_is_hidden(server, admin):
    save_report(admin, isShared=True)

    assert server.add_member(admin, "accountant").list_values("saved-reports", "name") == []


def test_presets_on_a_forbidden_dataset_are_hidden(server, admin):
    presets = server.add_member(admin, "accountant").get_json("report-catalog")["presets"]

    assert [preset["name"] for preset in presets] == ["sales_by_month", "renewal_rate_by_insurer", "rent_by_category"]


def test_support_cannot_report_on_commission_rates(server, admin):
    response = request_report(
        server.add_member(admin, "support"),
        dataset="policies",
        groupBy="insurer",
        aggregate="average",
        valueField="commissionPct",
    )

    assert read_field_errors(response) == {"valueField": "invalid"}
