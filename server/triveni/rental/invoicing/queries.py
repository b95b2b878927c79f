import calendar
import datetime as dt
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, or_, select, true

from triveni.billing.models import Invoice
from triveni.billing.queries import select_invoices_with_lines
from triveni.companies.context import CompanyContext
from triveni.core.bulk_sql import match_ids
from triveni.core.money import ZERO
from triveni.core.pagination import Page, PageQuery, RowPage, SortOrder, count_rows, fetch_page
from triveni.core.records import get_record
from triveni.customers.models import Customer
from triveni.customers.visibility import select_visible_customers
from triveni.rental.assets.queries import count_assets
from triveni.rental.challans.queries import match_ending_contract, select_invoiced_charges
from triveni.rental.invoicing.pending import (
    PendingLine,
    load_reopened_rows,
    match_adjusted_line,
    reconcile_lines,
    select_unsettled_lines,
)
from triveni.rental.invoicing.schemas import (
    PendingBilling,
    PendingBillingFilter,
    PendingBillingQuery,
    PendingBillingTotals,
    PendingCharge,
    PendingCustomer,
    RentalSummary,
)
from triveni.rental.invoicing.totals import PendingTotal, sum_pending_billing
from triveni.rental.models import Basis, Challan, ChallanLine, RentalCharge
from triveni.rental.rules.cycles import ONE_DAY, Charge
from triveni.rental.tariffs import check_date_distance
from triveni.rental.visibility import select_visible_challans

CUSTOMER_NAME_ORDER = SortOrder(Customer.sort_name, Customer.id)
NEWEST_INVOICE_FIRST = SortOrder(Invoice.created_at, Invoice.id, descending=True)


def get_month_end(date: dt.date) -> dt.date:
    return date.replace(day=calendar.monthrange(date.year, date.month)[1])


def build_pending_charge(line: Any, charge: Charge, credited_invoice_id: UUID | None = None) -> PendingCharge:
    is_final = line.end_date and charge.last_day + ONE_DAY >= line.end_date
    return PendingCharge(
        line_id=line.id,
        challan_id=line.challan_id,
        challan_number=line.number,
        model=line.model,
        serial=line.serial,
        basis=charge.basis,
        rate=charge.rate,
        first_day=charge.first_day,
        last_day=charge.last_day,
        day_count=charge.day_count,
        rate_day_count=charge.rate_day_count,
        amount=-charge.amount if credited_invoice_id else charge.amount,
        end_reason=line.end_reason if is_final else None,
        credited_invoice_id=credited_invoice_id,
    )


def build_pending_customer(customer: Customer, pending_lines: Sequence[PendingLine]) -> PendingCustomer:
    charges = []
    for line, billed_rows, _, result in pending_lines:
        charges += [build_pending_charge(line, charge) for charge in result.charges]
        charges += [
            build_pending_charge(line, charge, billed_rows[index].invoice_id) for index, charge in result.credits
        ]
    contract_ends = [line.contract_end for line, *_ in pending_lines if line.contract_end and not line.end_date]
    return PendingCustomer(
        customer_id=customer.id,
        customer_name=customer.name,
        amount=sum((charge.amount for charge in charges), ZERO),
        contract_end=min(contract_ends, default=None),
        charges=charges,
    )


def resolve_period_end(context: CompanyContext, filters: PendingBillingFilter) -> dt.date:
    period_end = filters.period_end or get_month_end(context.today)
    check_date_distance(context, "periodEnd", period_end)
    return period_end


def match_customer_filter(filters: PendingBillingFilter) -> ColumnElement[bool]:
    return Challan.customer_id == filters.customer_id if filters.customer_id else true()


def sum_filtered_lines(context: CompanyContext, filters: PendingBillingFilter) -> PendingTotal:
    return sum_pending_billing(context, resolve_period_end(context, filters), match_customer_filter(filters))


def select_candidate_customer_ids(context: CompanyContext, filters: PendingBillingFilter) -> Select[UUID]:
    """Select every customer with pending billing, and a few without, such as one whose asset is free of charge."""
    period_end = resolve_period_end(context, filters)
    reopened_line_ids = load_reopened_rows(context).keys()
    # A contract month that has begun by `period_end` is billable through its own end.
    later_contract_total = sum_pending_billing(
        context,
        period_end,
        match_customer_filter(filters),
        ChallanLine.basis == Basis.CONTRACT,
        ChallanLine.unsettled_from > period_end,
    )
    may_be_pending = or_(
        ChallanLine.unsettled_from <= period_end,
        match_ids(Challan.customer_id, later_contract_total.customer_ids),
        match_adjusted_line(reopened_line_ids),
    )
    lines = select_unsettled_lines(context, reopened_line_ids).where(match_customer_filter(filters), may_be_pending)
    return lines.with_only_columns(Challan.customer_id)


def reconcile_customer_page(
    context: CompanyContext, query: PendingBillingQuery, condition: ColumnElement[bool]
) -> Page[PendingCustomer]:
    """Return a page of the customers that match `condition`, whether or not they have charges."""
    page = fetch_page(context.session, select_visible_customers(context).where(condition), CUSTOMER_NAME_ORDER, query)
    lines_by_customer: dict[UUID, list[PendingLine]] = {customer.id: [] for customer in page.items}
    period_end = resolve_period_end(context, query)
    for pending in reconcile_lines(context, period_end, match_ids(Challan.customer_id, lines_by_customer)):
        lines_by_customer[pending.line.customer_id].append(pending)
    items = [build_pending_customer(customer, lines_by_customer[customer.id]) for customer in page.items]
    return Page(items=items, next_cursor=page.next_cursor)


def list_pending_customers(context: CompanyContext, query: PendingBillingQuery) -> Page[PendingCustomer]:
    """Only the page's own lines are priced, unless one of its candidates turns out to have nothing pending."""
    page = reconcile_customer_page(context, query, Customer.id.in_(select_candidate_customer_ids(context, query)))
    if all(customer.charges for customer in page.items):
        return page
    pending_ids = sum_filtered_lines(context, query).customer_ids
    return reconcile_customer_page(context, query, match_ids(Customer.id, pending_ids))


def summarize_pending_billing(context: CompanyContext, filters: PendingBillingFilter) -> PendingBillingTotals:
    total = sum_filtered_lines(context, filters)
    return PendingBillingTotals(amount=total.amount, customer_count=len(total.customer_ids))


def list_pending_billing(context: CompanyContext, query: PendingBillingQuery) -> PendingBilling:
    page = list_pending_customers(context, query)
    return PendingBilling(
        items=page.items, next_cursor=page.next_cursor, amount=sum_filtered_lines(context, query).amount
    )


def list_challan_invoices(context: CompanyContext, challan_id: UUID, query: PageQuery) -> RowPage[Invoice]:
    challan = get_record(context, select_visible_challans(context), challan_id)
    charges = select_invoiced_charges().where(ChallanLine.challan_id == challan.id)
    invoice_ids = charges.with_only_columns(RentalCharge.invoice_id)
    invoices = select_invoices_with_lines(context).where(Invoice.id.in_(invoice_ids))
    return fetch_page(context.session, invoices, NEWEST_INVOICE_FIRST, query)


def summarize_rentals(context: CompanyContext) -> RentalSummary:
    totals = summarize_pending_billing(context, PendingBillingFilter())
    challans = select_visible_challans(context).with_only_columns(Challan.id)
    return RentalSummary(
        assets=count_assets(context),
        has_challans=context.session.execute(select(challans.exists())).scalar_one(),
        pending_amount=totals.amount,
        pending_customer_count=totals.customer_count,
        ending_contract_count=count_rows(context.session, challans.where(match_ending_contract(context))),
    )
