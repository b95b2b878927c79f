import calendar
import datetime as dt
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import select

from triveni.companies.context import CompanyContext
from triveni.core.bulk_sql import match_ids
from triveni.core.money import ZERO
from triveni.core.pagination import SortOrder, count_rows, fetch_page
from triveni.customers.models import Customer
from triveni.customers.visibility import select_visible_customers
from triveni.rental.assets.queries import count_assets
from triveni.rental.challans.queries import match_ending_contract
from triveni.rental.invoicing.pending import PendingLine, group_by_customer, reconcile_lines, sum_pending_lines
from triveni.rental.invoicing.schemas import (
    PendingBilling,
    PendingBillingQuery,
    PendingCharge,
    PendingCustomer,
    RentalSummary,
)
from triveni.rental.models import Challan
from triveni.rental.rules.cycles import ONE_DAY, Charge
from triveni.rental.tariffs import check_date_distance
from triveni.rental.visibility import select_visible_challans

CUSTOMER_NAME_ORDER = SortOrder(Customer.sort_name, Customer.id)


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


def list_pending_billing(context: CompanyContext, query: PendingBillingQuery) -> PendingBilling:
    period_end = query.period_end or get_month_end(context.today)
    check_date_distance(context, "periodEnd", period_end)
    conditions = [Challan.customer_id == query.customer_id] if query.customer_id else []
    pending_lines = reconcile_lines(context, period_end, *conditions)
    lines_by_customer = group_by_customer(pending_lines)
    customers = select_visible_customers(context).where(match_ids(Customer.id, lines_by_customer))
    page = fetch_page(context.session, customers, CUSTOMER_NAME_ORDER, query)
    return PendingBilling(
        period_end=period_end,
        amount=sum_pending_lines(pending_lines),
        customer_count=len(lines_by_customer),
        items=[build_pending_customer(customer, lines_by_customer[customer.id]) for customer in page.items],
        next_cursor=page.next_cursor,
    )


def summarize_rentals(context: CompanyContext) -> RentalSummary:
    pending_lines = reconcile_lines(context, get_month_end(context.today))
    challans = select_visible_challans(context).with_only_columns(Challan.id)
    return RentalSummary(
        assets=count_assets(context),
        has_challans=context.session.execute(select(challans.exists())).scalar_one(),
        pending_amount=sum_pending_lines(pending_lines),
        pending_customer_count=len(group_by_customer(pending_lines)),
        ending_contract_count=count_rows(context.session, challans.where(match_ending_contract(context))),
    )
