from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, func, or_, select, union, union_all

from triveni.companies.context import CompanyContext
from triveni.companies.permissions import Permission
from triveni.core.pagination import RowPage, SortOrder, fetch_page
from triveni.core.records import get_record, lock_record
from triveni.core.text_search import match_search_results, match_words_or_identifier
from triveni.custom_fields.models import CustomEntity
from triveni.custom_fields.values import match_custom_filters
from triveni.customers.models import Customer
from triveni.customers.search import match_contact_search, select_contact_ids
from triveni.insurance.models import Policy
from triveni.insurance.schemas import MAX_BULK_COUNT, PolicyFilter, PolicyQuery, PolicySort
from triveni.insurance.visibility import select_visible_policies

SORT_ORDERS = {
    PolicySort.NEWEST: SortOrder(Policy.created_at, Policy.id, descending=True),
    PolicySort.END_DATE: SortOrder(Policy.end_date, Policy.id),
}


def get_policy(context: CompanyContext, policy_id: UUID) -> Policy:
    return get_record(context, select_visible_policies(context), policy_id)


def lock_policy(context: CompanyContext, policy_id: UUID) -> Policy:
    context.require_permission(Permission.POLICY_WRITE)
    return lock_record(context, select_visible_policies(context), policy_id)


def select_policy_ids_by_text(context: CompanyContext, search_text: str) -> Select[UUID]:
    """Search by policy number, vehicle or insurer. The caller applies visibility."""
    has_text = match_words_or_identifier(Policy.search_text, search_text)
    return select(Policy.id).where(Policy.company_id == context.company_id, has_text)


def match_policy_search(context: CompanyContext, search_text: str) -> ColumnElement[bool]:
    """Match the enclosing statement's `Policy` by its own text or by its customer."""
    return or_(
        match_search_results(context.session, Policy.id, select_policy_ids_by_text(context, search_text)),
        match_contact_search(context, Customer, Policy.customer_id, search_text),
    )


def match_parent_policy_search(
    context: CompanyContext, policy_id: SQLColumnExpression[UUID], search_text: str
) -> ColumnElement[bool]:
    """`match_policy_search` for a statement that is not joined to `Policy`."""
    customer_policy_ids = select(Policy.id).where(
        Policy.customer_id.in_(select_contact_ids(context, Customer, search_text))
    )
    matching_ids = union_all(select_policy_ids_by_text(context, search_text), customer_policy_ids)
    return match_search_results(context.session, policy_id, matching_ids)


def match_insurer(insurer: str) -> ColumnElement[bool]:
    return func.lower(Policy.insurer) == func.lower(insurer)


def select_filtered_policies(
    context: CompanyContext, filters: PolicyFilter, search_text: str | None = None
) -> Select[Policy]:
    policies = select_visible_policies(context)
    if search_text:
        policies = policies.where(match_policy_search(context, search_text))
    if filters.type:
        policies = policies.where(Policy.type.in_(filters.type))
    if filters.insurer:
        policies = policies.where(match_insurer(filters.insurer))
    if filters.agent_id:
        policies = policies.where(Policy.agent_id == filters.agent_id)
    return policies


def select_listed_policies(context: CompanyContext, query: PolicyQuery) -> Select[Policy]:
    policies = select_filtered_policies(context, query, query.q).where(
        *match_custom_filters(context, CustomEntity.POLICY, Policy, query.custom)
    )
    if query.status:
        policies = policies.where(Policy.status.in_(query.status))
    if query.customer_id:
        policies = policies.where(Policy.customer_id == query.customer_id)
    return policies


def list_policies(context: CompanyContext, query: PolicyQuery) -> RowPage[Policy]:
    return fetch_page(context.session, select_listed_policies(context, query), SORT_ORDERS[query.sort], query)


def list_renewal_chain(context: CompanyContext, policy_id: UUID) -> Sequence[Policy]:
    """Return the policy with its visible predecessors and renewals, newest first."""
    links = select(Policy.id, Policy.renewed_from_id).where(Policy.deleted_at.is_(None))
    anchor = links.where(Policy.id == get_policy(context, policy_id).id)
    earlier, later = anchor.cte("earlier", recursive=True), anchor.cte("later", recursive=True)
    earlier = earlier.union(links.join(earlier, earlier.c.renewed_from_id == Policy.id))
    later = later.union(links.join(later, later.c.id == Policy.renewed_from_id))
    chain = select_visible_policies(context).where(Policy.id.in_(union(select(earlier.c.id), select(later.c.id))))
    return context.session.scalars(chain.order_by(Policy.start_date.desc())).all()


def list_insurers(context: CompanyContext) -> Sequence[str]:
    """Return the insurers of the visible policies, most used first."""
    insurers = select_visible_policies(context).with_only_columns(Policy.insurer).group_by(Policy.insurer)
    return context.session.scalars(insurers.order_by(func.count().desc(), Policy.insurer).limit(MAX_BULK_COUNT)).all()
