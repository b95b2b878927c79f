import datetime as dt
from collections.abc import Sequence
from uuid import UUID

from pydantic_core import to_jsonable_python
from sqlalchemy import update

from triveni.activity.deletion import DeletionPolicy, OwnerRule
from triveni.activity.models import Action
from triveni.activity.service import Subject, log_activity, log_update
from triveni.billing.gst import PricedLine, Totals, calculate_line_amount, calculate_totals
from triveni.billing.models import CreditNote, Invoice, InvoiceKind, InvoiceLine, InvoiceStatus
from triveni.billing.queries import lock_invoice, select_invoices_with_lines
from triveni.billing.schemas import InvoiceCreate, InvoiceLineWrite, InvoiceUpdate
from triveni.billing.visibility import select_visible_invoices_and_quotes
from triveni.companies.context import CompanyContext
from triveni.companies.models import Company
from triveni.companies.permissions import Permission
from triveni.core.errors import ConflictError, ErrorCode, FieldErrorCode, InvalidInputError
from triveni.core.money import MAX_AMOUNT, ZERO
from triveni.core.records import Change, CreateResult, apply_changes, find_replay, get_record
from triveni.customers.models import Customer
from triveni.customers.service import get_customer
from triveni.leads.models import Lead
from triveni.leads.visibility import select_visible_leads
from triveni.ledger.models import Account

DEFAULT_PAYMENT_TERM = dt.timedelta(days=15)


def describe_invoice(invoice: Invoice) -> Subject:
    return Subject(invoice.record_type, invoice.id, invoice.number, invoice.total, customer_id=invoice.customer_id)


def describe_draft(invoice: Invoice) -> Subject:
    """A draft can still move to another customer, so it stays out of customer timelines."""
    return Subject(invoice.record_type, invoice.id, invoice.customer_name, invoice.total)


def require_draft(invoice: Invoice) -> None:
    if invoice.status != InvoiceStatus.DRAFT:
        raise ConflictError(ErrorCode.INVOICE_NOT_DRAFT, f"invoice id={invoice.id} has status={invoice.status}")


def build_lines(lines: Sequence[InvoiceLineWrite]) -> list[InvoiceLine]:
    return [
        InvoiceLine(**line.model_dump(), line_index=index, amount=calculate_line_amount(line))
        for index, line in enumerate(lines)
    ]


def check_lines(company: Company, lines: Sequence[PricedLine]) -> None:
    for index, line in enumerate(lines):
        if line.gst_pct not in company.gst_rates:
            raise InvalidInputError(
                {f"lines.{index}.gstPct": FieldErrorCode.GST_RATE_NOT_ALLOWED},
                f"gstPct={line.gst_pct} is not one of {', '.join(map(str, company.gst_rates))}",
            )
        if calculate_line_amount(line) < 0:
            raise InvalidInputError(
                {f"lines.{index}.discount": FieldErrorCode.DISCOUNT_TOO_LARGE},
                f"discount={line.discount} exceeds qty={line.qty} times rate={line.rate}",
            )


def check_due_date(invoice: Invoice) -> None:
    if invoice.due_date < invoice.date:
        raise InvalidInputError(
            {"dueDate": FieldErrorCode.DUE_DATE_TOO_EARLY}, f"dueDate={invoice.due_date} is before date={invoice.date}"
        )


def store_totals(document: Invoice | CreditNote, totals: Totals) -> None:
    document.tax_groups = to_jsonable_python(totals.tax_groups)
    document.taxable = totals.taxable
    document.cgst = totals.cgst
    document.sgst = totals.sgst
    document.igst = totals.igst
    document.round_off = totals.round_off
    document.total = totals.total


def recalculate_draft(company: Company, invoice: Invoice) -> None:
    """Validate the draft against the company's current settings and store its totals."""
    check_due_date(invoice)
    check_lines(company, invoice.lines)
    is_intra_state = invoice.place_of_supply == company.state_code
    totals = calculate_totals(invoice.lines, is_intra_state=is_intra_state, rounds_total=company.rounds_total)
    if totals.total > MAX_AMOUNT:
        raise InvalidInputError({"lines": FieldErrorCode.TOTAL_TOO_LARGE}, f"total={totals.total} exceeds {MAX_AMOUNT}")
    store_totals(invoice, totals)


def get_buyer(context: CompanyContext, payload: InvoiceCreate) -> Customer | Lead:
    if payload.customer_id:
        return get_customer(context, payload.customer_id)
    if payload.lead_id and payload.kind == InvoiceKind.QUOTE:
        lead = get_record(context, select_visible_leads(context), payload.lead_id)
        return get_customer(context, lead.customer_id) if lead.customer_id else lead
    raise InvalidInputError(
        {"customerId": FieldErrorCode.REQUIRED}, "customerId is required, unless kind=quote and leadId is given"
    )


def create_draft(
    context: CompanyContext, payload: InvoiceCreate, income_account: Account = Account.SALES
) -> CreateResult[Invoice]:
    context.require_permission(Permission.INVOICE_WRITE)
    if replay := find_replay(context, select_invoices_with_lines(context), payload.id):
        return replay
    buyer = get_buyer(context, payload)
    customer = buyer if isinstance(buyer, Customer) else None
    date = payload.date or context.today
    invoice = Invoice(
        id=payload.id,
        customer_id=customer.id if customer else None,
        lead_id=None if payload.customer_id else payload.lead_id,
        customer_name=buyer.name,
        income_account=income_account,
        kind=payload.kind,
        status=InvoiceStatus.DRAFT,
        date=date,
        due_date=payload.due_date or date + DEFAULT_PAYMENT_TERM,
        place_of_supply=payload.place_of_supply or (customer or context.company).state_code,
        notes=payload.notes,
        terms=payload.terms if "terms" in payload.model_fields_set else context.company.default_terms,
        lines=build_lines(payload.lines),
        paid=ZERO,
    )
    recalculate_draft(context.company, invoice)
    context.insert_record(invoice)
    log_activity(context, Action.CREATED, describe_draft(invoice))
    return CreateResult(invoice)


def update_draft(context: CompanyContext, invoice_id: UUID, payload: InvoiceUpdate) -> Invoice:
    context.require_permission(Permission.INVOICE_WRITE)
    invoice = lock_invoice(context, invoice_id)
    require_draft(invoice)
    values = payload.model_dump(exclude={"lines", "customer_id"}, exclude_unset=True)
    if payload.customer_id and payload.customer_id != invoice.customer_id:
        customer = get_customer(context, payload.customer_id)
        invoice.customer_id = customer.id
        invoice.lead_id = None
        values = {"customer_name": customer.name, "place_of_supply": customer.state_code} | values
    changes = apply_changes(invoice, values)
    old_lines = [InvoiceLineWrite.model_validate(line) for line in invoice.lines]
    if payload.lines and payload.lines != old_lines:
        invoice.lines = build_lines(payload.lines)
        changes["lines"] = Change(old_lines, payload.lines)
    recalculate_draft(context.company, invoice)
    log_update(context, describe_draft(invoice), changes)
    return invoice


def reopen_source_quote(context: CompanyContext, invoice: Invoice) -> None:
    """Let the quotation that `invoice` came from be converted again."""
    context.session.execute(
        update(Invoice).filter_by(converted_invoice_id=invoice.id).values(converted_invoice_id=None)
    )


def prepare_draft_deletion(context: CompanyContext, invoice: Invoice) -> None:
    require_draft(invoice)
    reopen_source_quote(context, invoice)


DRAFT_DELETION = DeletionPolicy(
    model=Invoice,
    select_rows=select_visible_invoices_and_quotes,
    describe=describe_draft,
    owner_rule=OwnerRule(Permission.RECORD_DELETE_OWN, lambda context: Invoice.created_by_id == context.user_id),
    on_delete=prepare_draft_deletion,
)
