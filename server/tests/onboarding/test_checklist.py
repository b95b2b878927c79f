import pytest

from tests.support.member import read_json
from tests.support.records import create_customer
from tests.support.roles import list_permitted_roles


def list_completed_steps(admin):
    return [step for step, is_completed in admin.get_json("setup-checklist").items() if is_completed]


def test_another_companys_records_complete_no_step(server, admin):
    other_admin = server.create_company()
    create_customer(other_admin)
    read_json(other_admin.post("invitations", role="agent"))

    assert list_completed_steps(admin) == []


@pytest.mark.parametrize(
    ("perform_step", "expected_step"),
    [
        (create_customer, "hasCustomers"),
        (lambda admin: admin.patch("", upiId="asha@okhdfc"), "hasBillingDetails"),
        (lambda admin: admin.patch("", bankAccountNo="50100012345678"), "hasBillingDetails"),
        (lambda admin: admin.post("invitations", role="agent"), "hasTeam"),
        (lambda admin: admin.server.add_member(admin, "agent"), "hasTeam"),
    ],
)
def test_step_is_completed_by_its_records(admin, perform_step, expected_step):
    perform_step(admin)

    assert list_completed_steps(admin) == [expected_step]


def test_adding_a_gstin_completes_the_billing_step(server):
    admin = server.create_company(gstin=None)

    read_json(admin.patch("", gstin="27AAKFK4821M1ZY"))

    assert list_completed_steps(admin) == ["hasBillingDetails"]


def test_gstin_given_at_sign_up_leaves_the_billing_step_open(server):
    assert list_completed_steps(server.create_company(gstin="27AAKFK4821M1ZY")) == []


def test_revoked_invitation_does_not_count(admin):
    admin.post(f"invitations/{read_json(admin.post('invitations', role='agent'))['id']}/revoke")

    assert list_completed_steps(admin) == []


def test_only_admins_have_a_checklist(admin):
    assert list_permitted_roles(admin, lambda member: member.get("setup-checklist")) == ["admin"]
