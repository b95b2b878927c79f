from tests.support.member import read_json
from tests.support.records import (
    create_customer,
)


def post_credit_note(member, invoice, amount, **fields):
    body = {"invoiceId": invoice["id"], "lines": [{"lineIndex": 0, "amount": amount}]} | fields
    return member.post("credit-notes", **body)


def create_credit_note(member, invoice, amount, **fields):
    return read_json(post_credit_note(member, invoice, amount, **fields))


def post_advance(member, customer_id, **fields):
    body = {"customerId": customer_id, "amount": "500", "date": "2026-06-15", "mode": "upi"} | fields
    return member.post("advances", **body)


def post_application(member, advance, invoice, amount, **fields):
    return member.post(f"advances/{advance['id']}/apply", invoiceId=invoice["id"], amount=amount, **fields)


def post_refund(member, advance, amount):
    return member.post(f"advances/{advance['id']}/refund", amount=amount, date="2026-06-15", mode="upi")


def post_journal(member, **fields):
    lines = [{"account": "bank", "debit": "5000"}, {"account": "capital", "credit": "5000"}]
    return member.post("journals", **{"date": "2026-06-15", "lines": lines} | fields)


def post_opening_invoice(member, **fields):
    body = {"customerId": create_customer(member)["id"], "number": "OLD-7", "date": "2026-05-02", "amount": "900"}
    return member.post("opening-invoices", **body | fields)


def get_amount_due(member, invoice):
    return member.get_json(f"invoices/{invoice['id']}")["amountDue"]


def get_gstr1_rows(member, **query):
    return {sheet["name"]: sheet["rows"] for sheet in member.get_json("reports/gstr1", **query)["sheets"]}
