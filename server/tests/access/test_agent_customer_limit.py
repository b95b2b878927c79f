import pytest

from tests.support.records import create_customer, create_lead, issue_invoice, post_draft, post_payment
from triveni.customers import visibility


@pytest.fixture(autouse=True, params=[visibility.MAX_JOINED_CUSTOMER_COUNT, 0], ids=["few customers", "many customers"])
def set_join_limit(request, monkeypatch):
    monkeypatch.setattr(visibility, "MAX_JOINED_CUSTOMER_COUNT", request.param)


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


@pytest.fixture
def conversations(admin, agent):
    chat = {"consentChannels": ["chat"]}
    contacts = [
        {"customerId": create_customer(admin, name="Hidden Sharma", **chat)["id"]},
        {"customerId": create_customer(agent, name="Customer Sharma", **chat)["id"]},
        {"customerId": create_customer(agent, name="Customer Verma", **chat)["id"]},
        {"leadId": create_lead(agent, name="Lead Sharma", **chat)["id"]},
    ]
    for contact in contacts:
        admin.post("messages", channel="chat", body="Hello", **contact)


def test_agent_sees_only_the_conversations_of_their_customers_and_leads(agent, conversations):
    names = agent.list_values("conversations", "contactName")

    assert sorted(names) == ["Customer Sharma", "Customer Verma", "Lead Sharma"]


@pytest.mark.parametrize("max_rare_match_count", [1000, 0], ids=["rare term", "common term"])
def test_agent_finds_only_their_conversations(agent, conversations, monkeypatch, max_rare_match_count):
    monkeypatch.setattr("triveni.core.text_search.MAX_RARE_MATCH_COUNT", max_rare_match_count)

    assert sorted(agent.list_values("conversations", "contactName", q="sharma")) == ["Customer Sharma", "Lead Sharma"]


def test_agent_finds_only_their_customers_in_the_global_search(admin, agent):
    create_customer(admin, name="Hidden Sharma")
    create_customer(agent, name="Own Sharma")

    assert agent.list_values("search", "title", q="sharma") == ["Own Sharma"]


def test_agent_dashboard_excludes_other_customers(admin, agent):
    create_customer(agent)
    issue_invoice(admin)

    dashboard = agent.get_json("dashboard")

    assert (dashboard["customerCount"], dashboard["dues"]["amount"]) == (1, "0.00")


def test_agent_cannot_invoice_another_customer(admin, agent):
    create_customer(agent)

    assert post_draft(agent, customerId=create_customer(admin)["id"]).status_code == 404


def test_agent_directory_is_always_sent_whole(agent):
    since = agent.get_json("customers/directory")["nextSince"]

    assert agent.get_json("customers/directory", since=since)["isIncremental"] is False
