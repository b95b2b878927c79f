"""Builders for insurance records. The test clock starts on 15 June 2026."""

from tests.support.member import read_json
from tests.support.messages import create_consenting_customer
from triveni.celery_app import SCHEDULED_JOBS

POLICY_FIELDS = {
    "type": "motor",
    "insurer": "Go Digit",
    "policyNo": "D104582231",
    "startDate": "2025-07-06",
    "endDate": "2026-07-05",
    "premium": "10000",
    "commissionPct": "15",
}
RENEWAL_FIELDS = {"policyNo": "D2", "startDate": "2026-07-06", "endDate": "2027-07-05", "premium": "12000"}


def post_policy(member, **fields):
    customer_id = fields.get("customerId") or create_consenting_customer(member)["id"]
    return member.post("policies", **POLICY_FIELDS | {"customerId": customer_id} | fields)


def create_policy(member, **fields):
    return read_json(post_policy(member, **fields))


def create_life_policy(member, **fields):
    """Its next quarterly instalment is due on 25 June 2026."""
    life_fields = {"type": "life", "startDate": "2024-03-25", "endDate": "2044-03-25", "premiumFrequency": "quarterly"}
    return create_policy(member, **life_fields | fields)


def reload_policy(member, policy):
    return member.get_json(f"policies/{policy['id']}")


def post_renewal(member, policy, **fields):
    return member.post(f"policies/{policy['id']}/renew", **RENEWAL_FIELDS | fields)


def post_premium(member, policy, **fields):
    return member.post(
        "premium-payments",
        **{"policyId": policy["id"], "amount": "10000", "date": "2026-06-15", "mode": "upi"} | fields,
    )


def post_claim(member, policy, **fields):
    return member.post(
        "claims", **{"policyId": policy["id"], "claimNo": "CLM-1", "date": "2026-06-15", "amount": "5000"} | fields
    )


def post_receipt(member, **fields):
    commission_ids = fields.get("commissionIds") or member.list_values("commissions", "id")
    return member.post("commissions/receipts", **{"commissionIds": commission_ids, "date": "2026-06-15"} | fields)


def run_scheduled_job(server, name="process_policies"):
    SCHEDULED_JOBS[name].function(server.runtime)
