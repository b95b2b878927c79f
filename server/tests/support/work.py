"""Builders for tasks, tickets and notes."""

from tests.support.member import read_json
from tests.support.records import create_customer


def link_to(record_type, record):
    return {"recordType": record_type, "recordId": record["id"]}


def post_task(member, **fields):
    return member.post("tasks", **{"title": "Send the contract"} | fields)


def create_task(member, **fields):
    return read_json(post_task(member, **fields))


def post_ticket(member, **fields):
    customer_id = fields.get("customerId") or create_customer(member)["id"]
    return member.post("tickets", **{"customerId": customer_id, "subject": "Printer jams"} | fields)


def create_ticket(member, **fields):
    return read_json(post_ticket(member, **fields))


def create_note(member, record_type, record, **fields):
    return read_json(member.post("notes", **link_to(record_type, record) | fields))
