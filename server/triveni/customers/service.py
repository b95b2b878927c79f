from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, func, select

from triveni.activity.models import Action
from triveni.activity.service import Subject, log_activity, log_update
from triveni.companies.context import CompanyContext
from triveni.core.gstin import check_gstin_state
from triveni.core.json_pages import build_json_object, encode_json_page, fetch_json_page
from triveni.core.pagination import SortOrder
from triveni.core.records import CreateResult, apply_changes, find_replay, get_record, lock_record
from triveni.core.text_search import match_search_text
from triveni.custom_fields.models import CustomEntity
from triveni.custom_fields.values import build_custom_values, match_custom_filters, update_custom_values
from triveni.customers.contacts import CONTACT_FIELD_NAMES, initialize_contact, update_contact
from triveni.customers.models import Contact, Customer
from triveni.customers.schemas import (
    CustomerCreate,
    CustomerFields,
    CustomerQuery,
    CustomerRead,
    CustomerSort,
    CustomerUpdate,
)
from triveni.customers.visibility import select_visible_customers
from triveni.records.models import RecordType

MAX_LISTED_TAG_COUNT = 50
SORT_ORDERS = {
    CustomerSort.NAME: SortOrder(Customer.sort_name, Customer.id),
    CustomerSort.NEWEST: SortOrder(Customer.created_at, Customer.id, descending=True),
}


def describe_customer(customer: Customer) -> Subject:
    return Subject(RecordType.CUSTOMER, customer.id, customer.name)


def resolve_state_code(payload: CustomerFields, default_state_code: str) -> str:
    return payload.state_code or (payload.gstin[:2] if payload.gstin else default_state_code)


def select_filtered_customers(context: CompanyContext, query: CustomerQuery) -> Select[Customer]:
    """Apply every filter of `query` except `q`."""
    customers = select_visible_customers(context)
    if query.custom:
        customers = customers.where(*match_custom_filters(context, CustomEntity.CUSTOMER, Customer, query.custom))
    if query.phone:
        customers = customers.where(Customer.phone == query.phone)
    if query.tag:
        customers = customers.where(Customer.tags.contains([query.tag]))
    if query.has_gstin is not None:
        customers = customers.where(Customer.gstin.is_not(None) if query.has_gstin else Customer.gstin.is_(None))
    return customers


def select_listed_customers(context: CompanyContext, query: CustomerQuery) -> Select[Customer]:
    customers = select_filtered_customers(context, query)
    return customers.where(match_search_text(Customer.search_text, query.q)) if query.q else customers


def list_customers_as_json(context: CompanyContext, query: CustomerQuery) -> str:
    customers, order = select_filtered_customers(context, query), SORT_ORDERS[query.sort]
    json_object = build_json_object(Customer, CustomerRead)
    return encode_json_page(fetch_json_page(context.session, customers, order, query, json_object))


def list_tags(context: CompanyContext) -> Sequence[str]:
    """Return the tags of the visible customers, most used first."""
    tagged_customers = select_visible_customers(context).where(func.cardinality(Customer.tags) > 0)
    tag = tagged_customers.with_only_columns(func.unnest(Customer.tags).label("tag")).subquery().c.tag
    return context.session.scalars(
        select(tag).group_by(tag).order_by(func.count().desc(), tag).limit(MAX_LISTED_TAG_COUNT)
    ).all()


def get_customer(context: CompanyContext, customer_id: UUID) -> Customer:
    return get_record(context, select_visible_customers(context), customer_id)


def retain_customer(context: CompanyContext, customer_id: UUID) -> Customer:
    """Return the customer and keep it from being deleted until the transaction ends."""
    return get_record(context, select_visible_customers(context).with_for_update(of=Customer, read=True), customer_id)


def create_customer(context: CompanyContext, payload: CustomerCreate) -> CreateResult[Customer]:
    if replay := find_replay(context, select_visible_customers(context), payload.id):
        return replay
    customer = Customer(**payload.model_dump(exclude=CONTACT_FIELD_NAMES))
    initialize_contact(context, customer, payload)
    customer.custom = build_custom_values(context, CustomEntity.CUSTOMER, payload.custom)
    customer.state_code = resolve_state_code(payload, context.company.state_code)
    check_gstin_state(customer.gstin, customer.state_code)
    context.insert_record(customer)
    log_activity(context, Action.CREATED, describe_customer(customer))
    return CreateResult(customer)


def create_customer_from_contact(context: CompanyContext, contact: Contact) -> Customer:
    """Create a customer with the contact's addresses and its original consent records."""
    customer = Customer(
        name=contact.name,
        phone=contact.phone,
        email=contact.email,
        chat_id=contact.chat_id,
        consents=contact.consents,
        state_code=context.company.state_code,
        tags=[],
        updated_at=context.now,
    )
    context.insert_record(customer)
    log_activity(context, Action.CREATED, describe_customer(customer))
    return customer


def update_customer(context: CompanyContext, customer_id: UUID, payload: CustomerUpdate) -> Customer:
    customer = lock_record(context, select_visible_customers(context), customer_id)
    values = payload.model_dump(exclude=CONTACT_FIELD_NAMES, exclude_unset=True)
    values["state_code"] = resolve_state_code(payload, customer.state_code)
    changes = apply_changes(customer, values) | update_contact(context, customer, payload)
    changes |= update_custom_values(context, CustomEntity.CUSTOMER, customer, payload.custom)
    check_gstin_state(customer.gstin, customer.state_code)

    log_update(context, describe_customer(customer), changes)
    return customer
