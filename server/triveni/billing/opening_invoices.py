"""Unpaid invoices from before Triveni. They credit opening equity, and count in neither income nor GST reports."""

from collections.abc import Iterable, Sequence
from decimal import Decimal
from uuid import UUID, uuid4

from sqlalchemy import Select, or_, select

from triveni.activity.bulk_logging import copy_logged_records
from triveni.billing.drafts import check_due_date, describe_invoice, store_totals
from triveni.billing.gst import TaxGroup, sum_tax_groups
from triveni.billing.issuing import build_invoice_postings
from triveni.billing.models import Invoice, InvoiceKind, InvoiceLine, InvoiceStatus
from triveni.billing.numbering import reserve_numbers
from triveni.billing.queries import select_invoices_with_lines
from triveni.billing.schemas import OpeningInvoiceCreate, Party
from triveni.companies.context import CompanyContext
from triveni.companies.permissions import Permission
from triveni.core.bulk_copy import build_untracked_record, copy_rows
from triveni.core.bulk_sql import match_ids, match_texts
from triveni.core.errors import FieldErrorCode, InvalidInputError, NotFoundError
from triveni.core.money import ZERO
from triveni.core.records import CreateResult, find_replay, get_record
from triveni.customers.models import Customer
from triveni.customers.visibility import select_visible_customers
from triveni.ledger.models import Account
from triveni.ledger.service import Transaction, post_transactions
from triveni.records.models import RecordType


def select_numbered_invoices(context: CompanyContext, numbers: Iterable[str]) -> Select[Invoice]:
    """A cancelled opening invoice frees its number, so that a mistaken one can be entered again."""
    return select(Invoice).where(
        Invoice.company_id == context.company_id,
        Invoice.kind == InvoiceKind.INVOICE,
        match_texts(Invoice.number, set(numbers)),
        or_(~Invoice.is_opening, Invoice.status != InvoiceStatus.CANCELLED),
    )


def check_unused_numbers(context: CompanyContext, numbers: Sequence[str]) -> None:
    used_numbers = set(
        context.session.scalars(select_numbered_invoices(context, numbers).with_only_columns(Invoice.number))
    )
    for number in numbers:
        if number in used_numbers:
            raise InvalidInputError({"number": FieldErrorCode.DUPLICATE}, f"number={number} is already in use")
        used_numbers.add(number)


def retain_customers(context: CompanyContext, customer_ids: set[UUID]) -> dict[UUID, Customer]:
    statement = select_visible_customers(context).where(match_ids(Customer.id, customer_ids))
    customers = {
        customer.id: customer for customer in context.session.scalars(statement.with_for_update(of=Customer, read=True))
    }
    if missing_ids := customer_ids - customers.keys():
        raise NotFoundError(f"Customer id={min(missing_ids)} does not exist or is not visible")
    return customers


def build_opening_invoice(payload: OpeningInvoiceCreate, seller: Party, buyer: Party) -> Invoice:
    invoice = build_untracked_record(
        Invoice,
        id=payload.id or uuid4(),
        customer_id=payload.customer_id,
        kind=InvoiceKind.INVOICE,
        is_opening=True,
        income_account=Account.OPENING_EQUITY,
        status=InvoiceStatus.ISSUED,
        number=payload.number,
        date=payload.date,
        due_date=payload.due_date or payload.date,
        place_of_supply=buyer.state_code,
        paid=ZERO,
        seller=seller.model_dump(),
        buyer=buyer.model_dump(),
    )
    check_due_date(invoice)
    store_totals(invoice, sum_tax_groups([TaxGroup(ZERO, payload.amount)]))
    return invoice


def build_line_row(context: CompanyContext, invoice: Invoice) -> dict[str, object]:
    return {
        "invoice_id": invoice.id,
        "line_index": 0,
        "company_id": context.company_id,
        "desc": "Balance brought forward",
        "qty": Decimal(1),
        "rate": invoice.total,
        "discount": ZERO,
        "gst_pct": ZERO,
        "amount": invoice.total,
    }


def create_opening_invoices(context: CompanyContext, payloads: Sequence[OpeningInvoiceCreate]) -> list[UUID]:
    """Create all of `payloads` in batched statements. One refused payload refuses them all."""
    context.require_permission(Permission.BOOKS_MANAGE)
    context.acquire_lock(f"opening_invoices:{context.company_id}")
    customers = retain_customers(context, {payload.customer_id for payload in payloads})
    numbers = [payload.number for payload in payloads]
    reserve_numbers(context, InvoiceKind.INVOICE, context.company.invoice_prefix, numbers)
    check_unused_numbers(context, numbers)
    seller = Party.model_validate(context.company)
    buyers = {customer_id: Party.model_validate(customer) for customer_id, customer in customers.items()}
    invoices = [build_opening_invoice(payload, seller, buyers[payload.customer_id]) for payload in payloads]
    copy_logged_records(context, invoices, describe_invoice)
    copy_rows(context.session, InvoiceLine, [build_line_row(context, invoice) for invoice in invoices])
    post_transactions(
        context,
        [
            Transaction(RecordType.INVOICE, invoice.id, invoice.date, build_invoice_postings(invoice))
            for invoice in invoices
        ],
    )
    return [invoice.id for invoice in invoices]


def create_opening_invoice(context: CompanyContext, payload: OpeningInvoiceCreate) -> CreateResult[Invoice]:
    context.require_permission(Permission.BOOKS_MANAGE)
    if replay := find_replay(context, select_invoices_with_lines(context), payload.id):
        return replay
    [invoice_id] = create_opening_invoices(context, [payload])
    return CreateResult(get_record(context, select_invoices_with_lines(context), invoice_id))
