from urllib.parse import urlsplit

from tests.support.member import read_json
from tests.support.records import pick_fields


def create_source(admin, kind, **fields):
    return read_json(admin.post("lead-sources", kind=kind, **fields))


def deliver_payload(server, source, method="POST", **options):
    """Send a request to the source's URL, then run the jobs that it queued."""
    response = server.client.request(method, urlsplit(source["url"]).path, **options)
    server.run_outbox_jobs()
    return response


def list_deliveries(admin, source, *field_names):
    return [
        pick_fields(item, *field_names) for item in admin.get_json(f"lead-sources/{source['id']}/deliveries")["items"]
    ]


def list_leads(member, *field_names):
    return [pick_fields(lead, *field_names) for lead in member.get_json("leads", sort="name")["items"]]
