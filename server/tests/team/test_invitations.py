import pytest

from tests.support.member import read_error, read_json
from tests.support.records import pick_fields, update_member
from tests.support.server import run_concurrently


def create_invitation(admin, **fields):
    return read_json(admin.post("invitations", **{"role": "agent"} | fields))


def accept_invitation(user, invitation):
    return user.post("/invitations/accept", code=invitation["code"])


def test_code_gives_the_invited_role(server, admin):
    membership = read_json(accept_invitation(server.sign_up(), create_invitation(admin, role="accountant")))

    assert pick_fields(membership, "companyId", "role") == (admin.company_id, "accountant")


def test_code_is_accepted_in_lower_case_with_separators(server, admin):
    code = create_invitation(admin)["code"].lower()

    assert accept_invitation(server.sign_up(), {"code": f"{code[:8]} - {code[8:]}"}).status_code == 200


@pytest.mark.parametrize(
    ("address", "gateway_name"), [({"email": "v@example.com"}, "mailer"), ({"phone": "9000000002"}, "messenger")]
)
def test_link_is_delivered_to_the_address(server, admin, address, gateway_name):
    invitation = create_invitation(admin, **address)

    server.run_outbox_jobs()

    [message] = getattr(server, gateway_name).messages
    assert invitation["url"] in message.body


def test_code_admits_one_of_several_concurrent_users(server, admin):
    invitation, users = create_invitation(admin), [server.sign_up() for _ in range(4)]

    statuses = run_concurrently(lambda user: accept_invitation(user, invitation).status_code, users)

    assert sorted(statuses) == [200, 404, 404, 404]


def test_repeated_acceptance_returns_the_same_membership(server, admin):
    invitation, user = create_invitation(admin), server.sign_up()

    assert read_json(accept_invitation(user, invitation)) == read_json(accept_invitation(user, invitation))


def test_code_expires_after_7_days(server, admin):
    invitation = create_invitation(admin)
    server.clock.advance_time(days=7)

    assert read_error(accept_invitation(server.sign_up(), invitation)) == (404, "invitation_invalid")


def test_revoked_code_is_refused(server, admin):
    invitation = create_invitation(admin)
    admin.post(f"invitations/{invitation['id']}/revoke")

    assert accept_invitation(server.sign_up(), invitation).status_code == 404


def test_invited_address_alone_gives_no_membership(server, admin):
    user = server.sign_up()

    create_invitation(admin, email=user.email)

    assert user.get_json("/me")["memberships"] == []


def test_member_cannot_change_their_role_with_a_code(server, admin):
    response = accept_invitation(server.add_member(admin, "agent"), create_invitation(admin, role="admin"))

    assert read_error(response) == (409, "already_member")


def test_deactivated_member_cannot_return_with_their_old_code(server, admin):
    invitation, user = create_invitation(admin), server.sign_up()
    accept_invitation(user, invitation)
    update_member(admin, user, active=False)

    assert accept_invitation(user, invitation).status_code == 404


def test_deactivated_member_returns_with_a_new_code(server, admin):
    agent = server.add_member(admin, "agent")
    update_member(admin, agent, active=False)

    assert read_json(accept_invitation(agent, create_invitation(admin, role="support")))["role"] == "support"


def test_deactivated_admin_cannot_return_with_a_code_that_they_could_list(server, admin):
    other_admin, invitation = server.add_member(admin, "admin"), create_invitation(admin)

    update_member(admin, other_admin, active=False)

    assert accept_invitation(other_admin, invitation).status_code == 404


def test_invitation_page_shows_the_company_name_as_text(server):
    invitation = create_invitation(server.create_company(name="<b>Acme</b>"))

    assert "Join &lt;b&gt;Acme&lt;/b&gt; on Triveni" in server.client.get(f"/join/{invitation['code']}").text
