from sqlalchemy import Select, and_, false, or_, select

from triveni.billing.models import Advance, AdvanceAllocation, CreditNote, Invoice, InvoiceKind, Payment
from triveni.companies.context import CompanyContext
from triveni.companies.permissions import Permission
from triveni.core.records import select_company_rows
from triveni.customers.visibility import is_limited_to_served_customers, match_permitted_customer
from triveni.leads.models import Lead
from triveni.leads.visibility import select_visible_leads


def select_visible_invoices_and_quotes(context: CompanyContext, *, deleted: bool = False) -> Select[Invoice]:
    """A quotation that has no customer yet is as visible as its lead."""
    return select_company_rows(Invoice, context.company_id, deleted).where(
        or_(
            and_(Invoice.customer_id.is_not(None), match_permitted_customer(context, Invoice.customer_id)),
            select_visible_leads(context).where(Lead.id == Invoice.lead_id).exists(),
        ),
    )


def select_visible_quotes(context: CompanyContext) -> Select[Invoice]:
    return select_visible_invoices_and_quotes(context).where(Invoice.kind == InvoiceKind.QUOTE)


def select_visible_invoices(context: CompanyContext, *, deleted: bool = False) -> Select[Invoice]:
    return select_company_rows(Invoice, context.company_id, deleted).where(
        Invoice.kind == InvoiceKind.INVOICE,
        match_permitted_customer(context, Invoice.customer_id),
    )


def select_visible_payments(context: CompanyContext) -> Select[Payment]:
    payments = select(Payment).where(Payment.company_id == context.company_id)
    if not is_limited_to_served_customers(context):
        return payments
    return payments.where(select_visible_invoices(context).where(Invoice.id == Payment.invoice_id).exists())


def select_visible_credit_notes(context: CompanyContext) -> Select[CreditNote]:
    credit_notes = select(CreditNote).where(CreditNote.company_id == context.company_id)
    return credit_notes if context.has_permission(Permission.BOOKS_MANAGE) else credit_notes.where(false())


def select_visible_advances(context: CompanyContext) -> Select[Advance]:
    return select(Advance).where(
        Advance.company_id == context.company_id, match_permitted_customer(context, Advance.customer_id)
    )


def select_visible_allocations(context: CompanyContext) -> Select[AdvanceAllocation]:
    advances = select_visible_advances(context).where(Advance.id == AdvanceAllocation.advance_id)
    return select(AdvanceAllocation).where(advances.exists())
