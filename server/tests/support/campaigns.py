from tests.support.insurance import run_scheduled_job
from tests.support.member import read_json
from tests.support.messages import create_consenting_customer, find_template_id


def create_audience(member, customer_count):
    return [
        create_consenting_customer(
            member, name=f"Customer {index}", phone=f"90000001{index:02d}", email=f"{index}@example.com"
        )
        for index in range(customer_count)
    ]


def post_campaign(member, purpose="general", **fields):
    body = {"name": "Offer", "channel": "chat", "segment": {}, "templateId": find_template_id(member, purpose)}
    return member.post("campaigns", **body | fields)


def create_campaign(member, **fields):
    return read_json(post_campaign(member, **fields))


def schedule_campaign(member, scheduled_at=None, **fields):
    campaign = create_campaign(member, **fields)
    return read_json(member.post(f"campaigns/{campaign['id']}/schedule", scheduledAt=scheduled_at))


def run_campaign_jobs(server):
    run_scheduled_job(server, "advance_campaigns")
    server.run_outbox_jobs()
    run_scheduled_job(server, "advance_campaigns")


def reload_campaign(member, campaign):
    return member.get_json(f"campaigns/{campaign['id']}")


def send_campaign(member, **fields):
    campaign = schedule_campaign(member, **fields)
    run_campaign_jobs(member.server)
    return reload_campaign(member, campaign)


def list_recipients(member, campaign, group, field_name="name"):
    return member.list_values(f"campaigns/{campaign['id']}/recipients", field_name, group=group)


def set_time(member, local_time):
    member.server.clock.set_time(f"{local_time}+05:30")
    member.refresh_session()
