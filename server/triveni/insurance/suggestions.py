"""What a policy form points out: a repeated number, the existing customer and the policy that is being renewed."""

from sqlalchemy import false, func, or_

from triveni.companies.context import CompanyContext
from triveni.core.text_search import match_search_text
from triveni.customers.models import Customer
from triveni.customers.visibility import select_visible_customers
from triveni.insurance.models import Policy
from triveni.insurance.rules import RENEWAL_MATCH_WINDOW, NewCover, compact_identifier, find_renewed_policy
from triveni.insurance.schemas import PolicySuggestions, SuggestionQuery
from triveni.insurance.visibility import select_visible_policies

MAX_CANDIDATE_COUNT = 50


def split_name(name: str) -> list[str]:
    return name.lower().replace(".", " ").split()


def find_customer_by_name(context: CompanyContext, name: str) -> Customer | None:
    """Return the only customer with this name, allowing for a middle name or a suffix that one side leaves out."""
    words = split_name(name)
    if not words:
        return None
    word_pairs = [f"{words[0]} {word}" for word in words[1:] if len(word) > 1] or words[:1]
    customers = select_visible_customers(context).where(
        or_(*(match_search_text(Customer.search_text, pair) for pair in word_pairs))
    )
    closest_first = customers.order_by(func.similarity(Customer.name, name).desc()).limit(MAX_CANDIDATE_COUNT)
    exact_matches, partial_matches = [], []
    for customer in context.session.scalars(closest_first):
        shorter_name, longer_name = sorted([set(words), set(split_name(customer.name))], key=len)
        if shorter_name == longer_name:
            exact_matches.append(customer)
        # A middle name is often the father's first name, so the first names must agree.
        elif len(shorter_name) > 1 and shorter_name < longer_name and split_name(customer.name)[0] == words[0]:
            partial_matches.append(customer)
    matches = exact_matches or partial_matches
    return matches[0] if len(matches) == 1 else None


def find_duplicate_policy(context: CompanyContext, query: SuggestionQuery) -> Policy | None:
    number_key = compact_identifier(query.policy_no or "")
    if not number_key:
        return None
    policies = select_visible_policies(context).where(Policy.number_key == number_key, Policy.id != query.policy_id)
    return context.session.scalar(policies.order_by(Policy.end_date.desc()).limit(1))


def suggest_renewed_policy(context: CompanyContext, cover: NewCover) -> Policy | None:
    has_same_vehicle = Policy.vehicle_no == cover.vehicle_no if cover.vehicle_no else false()
    policies = select_visible_policies(context).where(
        or_(Policy.customer_id == cover.customer_id, has_same_vehicle),
        Policy.end_date.between(cover.start_date - RENEWAL_MATCH_WINDOW, cover.start_date + RENEWAL_MATCH_WINDOW),
    )
    return find_renewed_policy(cover, context.session.scalars(policies))


def build_suggestions(context: CompanyContext, query: SuggestionQuery) -> PolicySuggestions:
    customer = find_customer_by_name(context, query.customer_name or "")
    renewed_policy = None
    if query.start_date:
        customer_id = query.customer_id or (customer.id if customer else None)
        renewed_policy = suggest_renewed_policy(
            context, NewCover(query.start_date, customer_id, query.type, query.vehicle_no)
        )
    return PolicySuggestions.model_validate(
        {
            "duplicate_policy": find_duplicate_policy(context, query),
            "customer": customer,
            "renewed_policy": renewed_policy,
        }
    )
