"""Bills many customers in the background, one transaction each, so that one refusal stops no other."""

from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import selectinload

from triveni.companies.context import CompanyContext, build_member_context
from triveni.companies.memberships import find_membership
from triveni.companies.permissions import Permission
from triveni.core.bulk_sql import match_ids
from triveni.core.context import Context
from triveni.core.errors import ApiError, ConflictError, ErrorCode, ForbiddenError
from triveni.core.outbox import enqueue_job
from triveni.core.records import CreateResult, find_replay, get_record
from triveni.customers.models import Customer
from triveni.customers.visibility import select_visible_customers
from triveni.rental.invoicing.generation import BillingResult, bill_customer
from triveni.rental.invoicing.schemas import BillingRunCreate, RentalInvoiceCreate
from triveni.rental.invoicing.totals import sum_pending_billing
from triveni.rental.models import BillingRun, BillingRunItem, Challan
from triveni.rental.tariffs import check_date_distance
from triveni.rental.visibility import select_visible_billing_runs

BILL_NEXT_CUSTOMER_JOB = "rental.bill_next_customer"


def select_runs_with_items(context: CompanyContext) -> Select[BillingRun]:
    return select_visible_billing_runs(context).options(selectinload(BillingRun.items))


def get_billing_run(context: CompanyContext, run_id: UUID) -> BillingRun:
    return get_record(context, select_runs_with_items(context), run_id)


def start_billing_run(context: CompanyContext, payload: BillingRunCreate) -> CreateResult[BillingRun]:
    context.require_permission(Permission.INVOICE_WRITE)
    if replay := find_replay(context, select_runs_with_items(context), payload.id):
        return replay
    check_date_distance(context, "periodEnd", payload.period_end)
    conditions = [match_ids(Challan.customer_id, payload.customer_ids)] if payload.customer_ids else []
    customer_ids = sum_pending_billing(context, payload.period_end, *conditions).customer_ids
    if not customer_ids:
        raise ConflictError(ErrorCode.NOTHING_TO_BILL, f"nothing is pending through periodEnd={payload.period_end}")
    customers = select_visible_customers(context).where(match_ids(Customer.id, customer_ids))
    items = [
        BillingRunItem(item_index=index, customer_id=customer.id, customer_name=customer.name)
        for index, customer in enumerate(context.session.scalars(customers.order_by(Customer.sort_name)))
    ]
    run = BillingRun(id=payload.id, period_end=payload.period_end, items=items)
    context.insert_record(run)
    enqueue_job(context, BILL_NEXT_CUSTOMER_JOB, {"id": str(run.id)})
    return CreateResult(run)


def bill_run_item(context: Context, run: BillingRun, item: BillingRunItem) -> BillingResult:
    """Bill as the member who started the run, with the role that they have now."""
    membership = find_membership(context, run.company_id, run.created_by_id)
    if membership is None or not membership.active:
        raise ForbiddenError(ErrorCode.MEMBERSHIP_REQUIRED, f"userId={run.created_by_id} is not an active member")
    payload = RentalInvoiceCreate(customer_id=item.customer_id, period_end=run.period_end)
    with context.session.begin_nested():
        return bill_customer(build_member_context(context, membership), payload)


def advance_billing_run(context: Context, run_id: UUID) -> None:
    run = context.session.get_one(BillingRun, run_id, with_for_update=True)
    waiting_items = select(BillingRunItem).filter_by(run_id=run.id, is_done=False)
    item = context.session.scalar(waiting_items.order_by(BillingRunItem.item_index).limit(1))
    if item is None:
        return
    try:
        result = bill_run_item(context, run, item)
        item.invoice_id, item.amount = result.invoice.id, result.amount
    except ApiError as error:
        item.error_code = error.code
    item.is_done = True
    enqueue_job(context, BILL_NEXT_CUSTOMER_JOB, {"id": str(run.id)})
