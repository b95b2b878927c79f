"""Creates many customers at once. Their birthday wishes stay paused until `resume_wishes`."""

from collections.abc import Sequence
from uuid import uuid4

from sqlalchemy import Select, update

from triveni.activity.bulk_logging import copy_logged_records
from triveni.companies.context import CompanyContext
from triveni.core.bulk_copy import build_untracked_record
from triveni.core.gstin import check_gstin_state
from triveni.customers.consent import ConsentSource
from triveni.customers.contacts import initialize_contact
from triveni.customers.models import Customer
from triveni.customers.schemas import CustomerCreate
from triveni.customers.service import describe_customer, resolve_state_code


def build_customer(
    context: CompanyContext, payload: CustomerCreate, custom_values: dict[str, str], default_state_code: str
) -> Customer:
    values = vars(payload) | {
        "id": uuid4(),
        "custom": custom_values,
        "state_code": resolve_state_code(payload, default_state_code),
        "wishes_paused": payload.dob is not None,
    }
    customer = build_untracked_record(Customer, **values)
    initialize_contact(context, customer, payload, ConsentSource.IMPORT)
    check_gstin_state(customer.gstin, customer.state_code)
    return customer


def insert_customers(context: CompanyContext, customers: Sequence[Customer]) -> None:
    copy_logged_records(context, customers, describe_customer)


def resume_wishes(context: CompanyContext, customers: Select[Customer]) -> None:
    customer_ids = customers.with_only_columns(Customer.id).correlate(None)
    statement = update(Customer).where(Customer.id.in_(customer_ids)).values(wishes_paused=False)
    context.session.execute(statement.execution_options(synchronize_session=False))
