from uuid import UUID

from triveni.companies.context import CompanyContext
from triveni.core.formatting import format_date, format_rupees
from triveni.core.records import get_record
from triveni.customers.models import Contact
from triveni.insurance.models import Policy
from triveni.insurance.visibility import select_visible_policies


def load_policy_values(context: CompanyContext, contact: Contact, policy_id: UUID, language: str) -> dict[str, str]:
    policy = get_record(context, select_visible_policies(context).where(Policy.customer_id == contact.id), policy_id)
    return build_policy_values(policy, language)


def build_policy_values(policy: Policy, language: str) -> dict[str, str]:
    return {
        "policy_number": policy.policy_no,
        "insurer": policy.insurer,
        "expiry_date": format_date(policy.end_date, language),
        "premium": format_rupees(policy.total_premium),
        "due_date": format_date(policy.next_premium_date or policy.end_date, language),
    }
