import pytest

from tests.support.records import create_customer, create_lead, issue_invoice, post_draft, post_payment


@pytest.fixture
def agent(server, admin):
    admin.patch("", limitsAgentCustomers=True)
    return server.add_member(admin, "agent")


def test_agent_sees_only_customers_that_they_created_or_serve(admin, agent):
    create_customer(admin, name="Hidden")
    create_customer(agent, name="Created")
    admin.post(f"leads/{create_lead(admin, name='Served', assigneeId=agent.user_id)['id']}/convert")

    assert agent.list_values("customers", "name") == ["Created", "Served"]


@pytest.mark.parametrize("collection", ["invoices", "payments"])
def test_agent_sees_only_the_billing_records_of_their_customers(admin, agent, collection):
    post_payment(admin, issue_invoice(admin), "1")
    post_payment(admin, issue_invoice(admin, customerId=create_customer(agent, name="Own")["id"]), "1")

    assert agent.list_values(collection, "customerName") == ["Own"]


def test_agent_dashboard_excludes_other_customers(admin, agent):
    issue_invoice(admin)

    dashboard = agent.get_json("dashboard")

    assert (dashboard["customerCount"], dashboard["dues"]["amount"]) == (0, "0.00")


def test_agent_cannot_invoice_another_customer(admin, agent):
    assert post_draft(agent, customerId=create_customer(admin)["id"]).status_code == 404


def test_agent_directory_is_always_sent_whole(agent):
    since = agent.get_json("customers/directory")["nextSince"]

    assert agent.get_json("customers/directory", since=since)["isIncremental"] is False
