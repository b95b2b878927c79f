"""Bills many customers in the background, one transaction each, so that one refusal stops no other."""

from uuid import UUID

from sqlalchemy import func, insert, literal, select

from triveni.companies.context import CompanyContext, build_member_context
from triveni.companies.memberships import find_membership
from triveni.companies.permissions import Permission
from triveni.core.bulk_sql import match_ids
from triveni.core.context import Context
from triveni.core.errors import ApiError, ConflictError, ErrorCode, ForbiddenError
from triveni.core.money import ZERO
from triveni.core.outbox import enqueue_job
from triveni.core.pagination import PageQuery, RowPage, SortOrder, fetch_page
from triveni.core.records import CreateResult, find_replay, get_record
from triveni.customers.models import Customer
from triveni.customers.visibility import select_visible_customers
from triveni.rental.invoicing.generation import BillingResult, bill_customer
from triveni.rental.invoicing.schemas import BillingRunCreate, BillingRunRead, RentalInvoiceCreate
from triveni.rental.invoicing.totals import sum_pending_billing
from triveni.rental.models import BillingRun, BillingRunItem, Challan
from triveni.rental.tariffs import check_date_distance
from triveni.rental.visibility import select_visible_billing_runs

BILL_NEXT_CUSTOMER_JOB = "rental.bill_next_customer"
FAILED_ITEMS_FIRST = SortOrder(BillingRunItem.has_no_error, BillingRunItem.item_index)


def get_billing_run(context: CompanyContext, run_id: UUID) -> BillingRun:
    return get_record(context, select_visible_billing_runs(context), run_id)


def summarize_billing_run(context: CompanyContext, run: BillingRun) -> BillingRunRead:
    totals = select(
        func.count().label("customer_count"),
        func.count().filter(~BillingRunItem.is_done).label("waiting_count"),
        func.count(BillingRunItem.error_code).label("failed_count"),
        func.coalesce(func.sum(BillingRunItem.amount), ZERO).label("amount"),
    ).where(BillingRunItem.run_id == run.id)
    return BillingRunRead(id=run.id, period_end=run.period_end, **context.session.execute(totals).one()._asdict())


def list_run_items(context: CompanyContext, run_id: UUID, query: PageQuery) -> RowPage[BillingRunItem]:
    items = select(BillingRunItem).filter_by(run_id=get_billing_run(context, run_id).id)
    return fetch_page(context.session, items, FAILED_ITEMS_FIRST, query)


def insert_run_items(context: CompanyContext, run: BillingRun, customer_ids: set[UUID]) -> None:
    customers = select_visible_customers(context).where(match_ids(Customer.id, customer_ids))
    item_index = func.row_number().over(order_by=Customer.sort_name) - 1
    rows = customers.with_only_columns(literal(run.id), item_index, Customer.company_id, Customer.id, Customer.name)
    column_names = ["run_id", "item_index", "company_id", "customer_id", "customer_name"]
    context.session.execute(insert(BillingRunItem).from_select(column_names, rows))


def start_billing_run(context: CompanyContext, payload: BillingRunCreate) -> CreateResult[BillingRun]:
    context.require_permission(Permission.INVOICE_WRITE)
    if replay := find_replay(context, select_visible_billing_runs(context), payload.id):
        return replay
    check_date_distance(context, "periodEnd", payload.period_end)
    conditions = [match_ids(Challan.customer_id, payload.customer_ids)] if payload.customer_ids else []
    customer_ids = sum_pending_billing(context, payload.period_end, *conditions).customer_ids
    if not customer_ids:
        raise ConflictError(ErrorCode.NOTHING_TO_BILL, f"nothing is pending through periodEnd={payload.period_end}")
    run = BillingRun(id=payload.id, period_end=payload.period_end)
    context.insert_record(run)
    insert_run_items(context, run, customer_ids)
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
    waiting_items = select(BillingRunItem).where(BillingRunItem.run_id == run.id, ~BillingRunItem.is_done)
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
