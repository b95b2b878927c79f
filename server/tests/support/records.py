"""Builders that create valid records through the API. Keyword arguments override the request's fields."""

from uuid import UUID

from sqlalchemy import func, select

from tests.support.member import read_json
from triveni.ledger.models import LedgerEntry

MAHARASHTRA_GSTIN = "27AAKFK4821M1ZY"
KARNATAKA_GSTIN = "29AAGCN5527P1ZQ"


def create_customer(member, **fields):
    return read_json(member.post("customers", **{"name": "Sunita Deshpande", "phone": "9000000005"} | fields))


def create_lead(member, **fields):
    return read_json(member.post("leads", **{"name": "Rohan Mehta", "phone": "9000000001"} | fields))


def build_line(**fields):
    return {"desc": "Service", "qty": "1", "rate": "1000", "gstPct": "18"} | fields


def post_draft(member, **fields):
    customer_id = fields.get("customerId") or create_customer(member)["id"]
    return member.post("invoices", **{"customerId": customer_id, "lines": [build_line()]} | fields)


def create_draft(member, **fields):
    return read_json(post_draft(member, **fields))


def issue_invoice(member, **fields):
    """Issue an invoice, by default of 1,000 plus 18% GST."""
    return read_json(member.post(f"invoices/{create_draft(member, **fields)['id']}/issue"))


def post_payment(member, invoice, amount, **fields):
    body = {"invoiceId": invoice["id"], "amount": amount, "date": "2026-06-15", "mode": "upi"} | fields
    return member.post("payments", **body)


def post_expense(member, **fields):
    return member.post("expenses", **{"category": "travel", "amount": "1180", "date": "2026-06-15"} | fields)


def create_expense(member, **fields):
    return read_json(post_expense(member, **fields))


def create_custom_field(admin, **fields):
    return read_json(admin.post("custom-fields", **{"entity": "lead", "label": "Tier", "type": "text"} | fields))


def upload_attachment(member, record_type, record, file_name="bill.pdf", content=b"%PDF-1.7", **fields):
    form = {"recordType": record_type, "recordId": record["id"]} | fields
    return member.request("POST", "attachments", data=form, files={"file": (file_name, content)})


def update_member(admin, member, **fields):
    [membership] = [item for item in admin.get_json("members")["items"] if item["userId"] == member.user_id]
    return admin.patch(f"members/{membership['id']}", **fields)


def get_balances(member):
    """Return each account's debits less its credits, leaving out accounts at zero."""
    rows = member.server.execute_statement(
        select(LedgerEntry.account, func.sum(LedgerEntry.debit - LedgerEntry.credit))
        .where(LedgerEntry.company_id == UUID(member.company_id))
        .group_by(LedgerEntry.account)
    )
    return {account: str(balance) for account, balance in rows if balance}


def pick_fields(record, *field_names):
    return tuple(record[name] for name in field_names)
