import pytest

from tests.support.campaigns import create_campaign, list_recipients, post_campaign, send_campaign
from tests.support.insurance import create_policy, post_renewal
from tests.support.member import read_field_errors, read_json
from tests.support.messages import create_consenting_customer, receive_message
from tests.support.records import create_customer, create_lead
from tests.support.roles import list_permitted_roles


def list_audience(member, group="recipients", **segment):
    return member.list_values("campaigns/audience", "name", channel="chat", group=group, **segment)


def create_policyholder(member, name, *policies):
    customer = create_consenting_customer(member, name=name)
    return [
        create_policy(member, customerId=customer["id"], policyNo=f"{name}{index}", **fields)
        for index, fields in enumerate(policies)
    ]


def test_preview_counts_recipients_and_both_kinds_of_skipped_contact(admin):
    create_consenting_customer(admin, phone="9000000011")
    create_customer(admin, phone="9000000012")
    create_consenting_customer(admin, phone=None)
    create_consenting_customer(admin)
    receive_message(admin, "STOP")

    preview = read_json(admin.post("campaigns/preview", channel="chat", segment={}))

    assert preview == {"recipientCount": 1, "missingConsentCount": 2, "missingAddressCount": 1}


def test_audience_names_the_skipped_contacts(admin):
    create_consenting_customer(admin, name="Agreed")
    create_customer(admin, name="Not asked")

    assert list_audience(admin, "missing_consent") == ["Not asked"]


@pytest.mark.parametrize(
    ("segment", "expected_names"),
    [
        ({"tags": ["vip", "amc"]}, ["A", "B"]),
        ({"birthdayMonth": 3}, ["A", "C"]),
        ({"tags": ["amc"], "birthdayMonth": 3}, []),
    ],
)
def test_customer_filters(admin, segment, expected_names):
    create_consenting_customer(admin, name="A", tags=["vip"], dob="1980-03-31")
    create_consenting_customer(admin, name="B", tags=["amc"], dob="1980-04-01")
    create_consenting_customer(admin, name="C", dob="1990-03-01")

    assert list_audience(admin, **segment) == expected_names


def test_cross_sell_considers_only_unexpired_policies(admin):
    expired = {"startDate": "2025-01-01", "endDate": "2025-12-31"}
    create_policyholder(admin, "Both", {}, {"type": "health"})
    create_policyholder(admin, "Expired health", {}, {"type": "health"} | expired)
    create_policyholder(admin, "Expired motor", expired)
    create_policyholder(admin, "Two motors", {}, {})

    assert list_audience(admin, heldPolicyTypes=["motor"], missingPolicyTypes=["health"]) == [
        "Expired health",
        "Two motors",
    ]


def test_renewal_window_applies_to_unrenewed_policies_of_the_held_type(admin):
    create_policyholder(admin, "Last day", {"endDate": "2026-07-15"})
    create_policyholder(admin, "Other type", {"endDate": "2026-07-16"}, {"type": "health"})
    [renewed_policy] = create_policyholder(admin, "Renewed", {})
    read_json(post_renewal(admin, renewed_policy))

    assert list_audience(admin, heldPolicyTypes=["motor"], renewalWithinDays=30) == ["Last day"]


def test_lead_segment_leaves_out_converted_leads(admin):
    create_lead(admin, name="Open", consentChannels=["chat"])
    converted_lead = create_lead(admin, name="Converted", phone="9000000002", consentChannels=["chat"])
    read_json(admin.post(f"leads/{converted_lead['id']}/convert"))

    assert list_audience(admin, contactType="lead") == ["Open"]


@pytest.mark.parametrize(
    ("segment", "expected_field"),
    [({"contactType": "lead", "tags": ["vip"]}, "segment.tags"), ({"tag": "vip"}, "segment.tag")],
)
def test_filter_that_cannot_apply_is_refused(admin, segment, expected_field):
    assert read_field_errors(post_campaign(admin, segment=segment)) == {expected_field: "invalid"}


def test_roles_that_create_campaigns(admin):
    assert list_permitted_roles(admin, post_campaign) == ["admin", "manager", "agent"]


def test_roles_that_read_another_members_campaign(admin):
    path = f"campaigns/{create_campaign(admin)['id']}/recipients"

    assert list_permitted_roles(admin, lambda member: member.get(path)) == ["admin", "manager"]


def test_agents_segment_does_not_reveal_another_agents_policy(server, admin):
    agent = server.add_member(admin, "agent")
    [policy] = create_policyholder(agent, "Shared", {})
    create_policy(admin, customerId=policy["customerId"], type="health")

    assert list_audience(agent, heldPolicyTypes=["health"]) == []


def test_agents_campaign_reaches_only_their_customers_even_when_an_admin_sends_it(server, admin):
    agent = server.add_member(admin, "agent")
    create_policyholder(agent, "Own", {})
    create_policyholder(admin, "Other", {})
    campaign = create_campaign(agent)

    read_json(admin.post(f"campaigns/{campaign['id']}/schedule"))
    server.run_outbox_jobs()

    assert list_recipients(admin, campaign, "sent") == ["Own"]


def test_reassigned_lead_leaves_the_agents_recipient_list(server, admin):
    agent = server.add_member(admin, "agent")
    create_lead(agent, name="Kept", consentChannels=["chat"])
    lead = create_lead(agent, name="Moved", phone="9000000002", consentChannels=["chat"])
    campaign = send_campaign(agent, segment={"contactType": "lead"})

    read_json(admin.patch(f"leads/{lead['id']}", assigneeId=admin.user_id))

    assert list_recipients(agent, campaign, "sent") == ["Kept"]
