from uuid import uuid4

from tests.support.member import read_json
from tests.support.records import create_customer

ASSET_FIELDS = {"category": "laptop", "model": "ThinkPad E14", "monthlyRate": "3000", "dailyRate": "150"}
CONTRACT_FIELDS = {"basis": "contract", "date": "2026-01-15", "contractEnd": "2026-07-14", "contractAmount": "12000"}


def post_asset(member, **fields):
    return member.post("assets", **ASSET_FIELDS | {"serial": uuid4().hex[:12]} | fields)


def create_asset(member, **fields):
    return read_json(post_asset(member, **fields))


def post_challan(member, assets=None, **fields):
    lines = fields.get("lines") or [{"assetId": asset["id"]} for asset in assets or [create_asset(member)]]
    customer_id = fields.get("customerId") or create_customer(member)["id"]
    body = {"customerId": customer_id, "date": "2026-06-01", "basis": "monthly", "lines": lines}
    return member.post("challans", **body | fields)


def create_challan(member, assets=None, **fields):
    """Rent out `assets`, by default one at 3,000 a month from 1 June 2026."""
    return read_json(post_challan(member, assets, **fields))


def post_action(member, challan, kind, date, line_index=-1, **fields):
    if kind != "return" and "newAssetId" not in fields:
        fields["newAssetId"] = create_asset(member, monthlyRate="6000")["id"]
    return member.post(f"challan-lines/{challan['lines'][line_index]['id']}/{kind}", date=date, **fields)


def apply_action(member, challan, kind, date, line_index=-1, **fields):
    return read_json(post_action(member, challan, kind, date, line_index, **fields))


def post_extension(member, challan, contract_end, amount):
    return member.post(f"challans/{challan['id']}/extend", contractEnd=contract_end, contractAmount=amount)


def post_undo(member, challan, action_index=-1):
    return member.post(f"challan-actions/{challan['actions'][action_index]['id']}/undo")


def post_billing(member, challan, period_end="2026-06-30", **fields):
    return member.post("pending-billing/invoices", customerId=challan["customerId"], periodEnd=period_end, **fields)


def generate_invoice(member, challan, period_end="2026-06-30"):
    return read_json(post_billing(member, challan, period_end))


def list_pending_charges(member, period_end="2026-06-30"):
    items = member.get_json("pending-billing", periodEnd=period_end)["items"]
    return [charge for item in items for charge in item["charges"]]


def list_pending_amounts(member, period_end="2026-06-30"):
    return [charge["amount"] for charge in list_pending_charges(member, period_end)]


def get_pending_totals(member, period_end="2026-06-30", **query):
    return member.get_json("pending-billing/totals", periodEnd=period_end, **query)


def list_asset_statuses(member, challan):
    return [member.get_json(f"assets/{line['assetId']}")["status"] for line in challan["lines"]]
