"""The role table for company settings, leads, customers, invoices, expenses and deletion."""

import pytest

from tests.support.member import read_json
from tests.support.records import (
    create_customer,
    create_draft,
    create_expense,
    create_lead,
    issue_invoice,
    post_draft,
    post_expense,
    post_payment,
)
from tests.support.roles import ALL_ROLES, list_permitted_roles

BOOKKEEPERS = ["admin", "manager", "accountant"]
BILLERS = ["admin", "manager", "agent", "accountant"]


@pytest.mark.parametrize(
    "send_request",
    [
        pytest.param(lambda member: member.patch("", name="Renamed"), id="settings"),
        pytest.param(lambda member: member.delete("logo"), id="logo"),
        pytest.param(lambda member: member.post("invitations", role="agent"), id="invite"),
        pytest.param(lambda member: member.get("invitations"), id="invitation codes"),
        pytest.param(lambda member: member.patch(f"members/{member.list_values('members', 'id')[0]}"), id="members"),
        pytest.param(lambda member: member.post("custom-fields", entity="lead", label="A", type="text"), id="fields"),
        pytest.param(lambda member: member.get("activities"), id="audit log"),
    ],
)
def test_only_admins_manage_the_company(admin, send_request):
    assert list_permitted_roles(admin, send_request) == ["admin"]


def test_roles_that_create_leads(admin):
    assert list_permitted_roles(admin, lambda member: member.post("leads", name="A", phone="9000000001")) == [
        "admin",
        "manager",
        "agent",
    ]


def test_roles_that_read_another_members_lead(admin):
    lead = create_lead(admin)

    assert list_permitted_roles(admin, lambda member: member.get(f"leads/{lead['id']}")) == ["admin", "manager"]


def test_every_role_edits_customers(admin):
    customer = create_customer(admin)

    assert (
        list_permitted_roles(admin, lambda member: member.patch(f"customers/{customer['id']}", city="Pune"))
        == ALL_ROLES
    )


def test_every_role_reads_invoices(admin):
    invoice = issue_invoice(admin)

    assert list_permitted_roles(admin, lambda member: member.get(f"invoices/{invoice['id']}")) == ALL_ROLES


def test_roles_that_draft_invoices(admin):
    assert list_permitted_roles(admin, post_draft) == BILLERS


def test_roles_that_issue_invoices(admin):
    assert (
        list_permitted_roles(admin, lambda member: member.post(f"invoices/{create_draft(admin)['id']}/issue"))
        == BILLERS
    )


def test_roles_that_record_payments(admin):
    invoice = issue_invoice(admin)

    assert list_permitted_roles(admin, lambda member: post_payment(member, invoice, "1")) == BILLERS


def test_roles_that_cancel_invoices(admin):
    assert (
        list_permitted_roles(admin, lambda member: member.post(f"invoices/{issue_invoice(admin)['id']}/cancel"))
        == BOOKKEEPERS
    )


def test_roles_that_reverse_payments(admin):
    payment = read_json(post_payment(admin, issue_invoice(admin), "1"))

    assert list_permitted_roles(admin, lambda member: member.post(f"payments/{payment['id']}/reverse")) == BOOKKEEPERS


def test_every_role_records_its_own_expenses(admin):
    assert list_permitted_roles(admin, post_expense) == ALL_ROLES


def test_roles_that_edit_another_members_expense(admin):
    expense = create_expense(admin)

    assert (
        list_permitted_roles(admin, lambda member: member.patch(f"expenses/{expense['id']}", note="A")) == BOOKKEEPERS
    )


@pytest.mark.parametrize(
    ("collection", "create_record"),
    [("leads", create_lead), ("customers", create_customer), ("invoices", create_draft), ("expenses", create_expense)],
)
def test_roles_that_delete_another_members_record(admin, collection, create_record):
    assert list_permitted_roles(admin, lambda member: member.delete(f"{collection}/{create_record(admin)['id']}")) == [
        "admin",
        "manager",
    ]


@pytest.mark.parametrize(
    ("role", "collection", "create_record", "expected_status"),
    [
        ("agent", "leads", create_lead, 204),
        ("agent", "invoices", create_draft, 204),
        ("agent", "customers", create_customer, 403),
        ("accountant", "invoices", create_draft, 403),
        ("accountant", "expenses", create_expense, 403),
    ],
)
def test_deletion_of_an_own_record(server, admin, role, collection, create_record, expected_status):
    member = server.add_member(admin, role)

    assert member.delete(f"{collection}/{create_record(member)['id']}").status_code == expected_status
