from typing import Any

from sqlalchemy import Select, select

from triveni.activity.deletion import DeletionPolicy
from triveni.billing.models import UNPAID_STATUSES, Invoice, InvoiceKind
from triveni.companies.context import CompanyContext
from triveni.core.errors import ConflictError, ErrorCode
from triveni.customers.models import Customer
from triveni.customers.service import describe_customer
from triveni.customers.visibility import select_visible_customers
from triveni.insurance.models import Policy
from triveni.rental.models import Challan, ChallanLine


def mark_updated(context: CompanyContext, customer: Customer) -> None:
    """Make the change reach the directory feed."""
    customer.updated_at = context.now


def prepare_deletion(context: CompanyContext, customer: Customer) -> None:
    blocking_rows: dict[ErrorCode, Select[Any]] = {
        ErrorCode.CUSTOMER_HAS_POLICIES: select(Policy.id).where(
            Policy.customer_id == customer.id, Policy.deleted_at.is_(None), Policy.end_date >= context.today
        ),
        ErrorCode.CUSTOMER_HAS_RENTALS: select(ChallanLine.id)
        .join(Challan)
        .where(Challan.customer_id == customer.id, ChallanLine.unsettled_from.is_not(None)),
        ErrorCode.CUSTOMER_HAS_DUES: select(Invoice).where(
            Invoice.customer_id == customer.id, Invoice.kind == InvoiceKind.INVOICE, Invoice.status.in_(UNPAID_STATUSES)
        ),
    }
    for code, rows in blocking_rows.items():
        if context.session.scalar(select(rows.exists())):
            raise ConflictError(code, f"customer id={customer.id} cannot be deleted: {code}")
    mark_updated(context, customer)


CUSTOMER_DELETION = DeletionPolicy(
    model=Customer,
    select_rows=select_visible_customers,
    describe=describe_customer,
    on_delete=prepare_deletion,
    on_restore=mark_updated,
)
