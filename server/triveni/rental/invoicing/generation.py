"""Issues one customer's rental invoice and credit notes."""

from collections import defaultdict
from collections.abc import Sequence
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import delete, insert, update

from triveni.billing.drafts import create_draft
from triveni.billing.issuing import issue_invoice
from triveni.billing.models import Invoice
from triveni.billing.queries import get_invoice, select_invoices_with_lines
from triveni.billing.schemas import MAX_LINE_COUNT, InvoiceCreate
from triveni.companies.context import CompanyContext
from triveni.companies.permissions import Permission
from triveni.core.bulk_sql import match_ids
from triveni.core.errors import ConflictError, ErrorCode
from triveni.core.money import ZERO
from triveni.core.records import find_replay
from triveni.customers.service import get_customer
from triveni.ledger.models import Account
from triveni.rental.challans.queries import lock_customer_rentals
from triveni.rental.invoicing.crediting import issue_credits
from triveni.rental.invoicing.invoice_lines import ChargeGroup, describe_challans, group_charges
from triveni.rental.invoicing.pending import PendingLine, reconcile_lines
from triveni.rental.invoicing.schemas import RentalInvoiceCreate
from triveni.rental.models import IS_INVOICE_CANCELLED, Challan, ChallanLine, RentalCharge
from triveni.rental.tariffs import check_date_distance


class BillingResult(NamedTuple):
    # The new invoice, or the first credited one if there were only credits.
    invoice: Invoice
    is_new_invoice: bool
    # Before GST, and net of credits.
    amount: Decimal


def issue_rental_invoice(
    context: CompanyContext, payload: RentalInvoiceCreate, groups: Sequence[ChargeGroup], invoice_id: UUID | None
) -> Invoice:
    draft = InvoiceCreate(
        id=invoice_id,
        customer_id=payload.customer_id,
        lines=[group.invoice_line for group in groups],
        notes=describe_challans(groups),
    )
    invoice = issue_invoice(context, create_draft(context, draft, Account.RENTAL_INCOME).record.id)
    shared_values = {"company_id": context.company_id, "invoice_id": invoice.id}
    rows = [
        group.charge._asdict()
        | shared_values
        | {"line_id": line.id, "invoiced_line_id": line.id, "invoice_line_index": index}
        for index, group in enumerate(groups)
        for line in group.challan_lines
    ]
    context.session.execute(insert(RentalCharge), rows)
    return invoice


def issue_rental_invoices(
    context: CompanyContext, payload: RentalInvoiceCreate, pending_lines: Sequence[PendingLine]
) -> list[Invoice]:
    """Issue one invoice, or several if the charges need more lines than one can have."""
    groups = group_charges(context.company, pending_lines)
    return [
        issue_rental_invoice(context, payload, groups[offset : offset + MAX_LINE_COUNT], None if offset else payload.id)
        for offset in range(0, len(groups), MAX_LINE_COUNT)
    ]


def clear_reopened_charges(context: CompanyContext, pending_lines: Sequence[PendingLine]) -> None:
    """Remove the traces of cancelled documents, now that `unsettled_from` accounts for their days."""
    charge_ids = [charge_id for pending in pending_lines for charge_id in pending.reopened_charge_ids]
    if charge_ids:
        is_reopened = match_ids(RentalCharge.id, charge_ids)
        context.session.execute(delete(RentalCharge).where(is_reopened, IS_INVOICE_CANCELLED))
        context.session.execute(update(RentalCharge).where(is_reopened).values(credit_note_id=None))


def advance_lines(context: CompanyContext, pending_lines: Sequence[PendingLine], *, keeps_credits: bool) -> None:
    ids_by_date = defaultdict(list)
    for line, _, _, result in pending_lines:
        dates = [credit.charge.first_day for credit in result.credits] if keeps_credits else []
        if result.next_unbilled_day:
            dates.append(result.next_unbilled_day)
        ids_by_date[min(dates, default=None)].append(line.id)
    for date, line_ids in ids_by_date.items():
        context.session.execute(
            update(ChallanLine).where(match_ids(ChallanLine.id, line_ids)).values(unsettled_from=date)
        )


def bill_customer(context: CompanyContext, payload: RentalInvoiceCreate) -> BillingResult:
    """A member who may not issue credit notes bills the charges, and the credits stay pending."""
    context.require_permission(Permission.INVOICE_WRITE)
    if replay := find_replay(context, select_invoices_with_lines(context), payload.id):
        return BillingResult(replay.record, False, replay.record.taxable)
    check_date_distance(context, "periodEnd", payload.period_end)
    lock_customer_rentals(context, get_customer(context, payload.customer_id).id)
    pending_lines = reconcile_lines(context, payload.period_end, Challan.customer_id == payload.customer_id)
    if not any(pending.result.is_pending for pending in pending_lines):
        raise ConflictError(
            ErrorCode.NOTHING_TO_BILL,
            f"customerId={payload.customer_id} is billed through periodEnd={payload.period_end}",
        )
    if not any(pending.result.charges for pending in pending_lines):
        context.require_permission(Permission.BOOKS_MANAGE)
    can_credit = context.has_permission(Permission.BOOKS_MANAGE)
    clear_reopened_charges(context, pending_lines)
    credited_amounts = issue_credits(context, pending_lines) if can_credit else {}
    invoices = issue_rental_invoices(context, payload, pending_lines)
    advance_lines(context, pending_lines, keeps_credits=not can_credit)
    amount = sum((invoice.taxable for invoice in invoices), ZERO) - sum(credited_amounts.values())
    invoice = invoices[0] if invoices else get_invoice(context, next(iter(credited_amounts)))
    return BillingResult(invoice, bool(invoices), amount)
