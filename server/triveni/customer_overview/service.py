from uuid import UUID

from sqlalchemy import func

from triveni.billing.models import Invoice, InvoiceStatus
from triveni.billing.queries import summarize_dues
from triveni.billing.visibility import select_visible_invoices
from triveni.companies.context import CompanyContext
from triveni.core.money import ZERO
from triveni.customer_overview.schemas import CustomerOverview
from triveni.customers.service import get_customer
from triveni.insurance.summaries import summarize_customer_policies
from triveni.leads.models import Lead
from triveni.leads.visibility import select_visible_leads


def build_overview(context: CompanyContext, customer_id: UUID) -> CustomerOverview:
    customer = get_customer(context, customer_id)
    is_billed = Invoice.status.not_in([InvoiceStatus.DRAFT, InvoiceStatus.CANCELLED])
    invoice_count, billed_amount, paid_amount = context.session.execute(
        select_visible_invoices(context)
        .where(Invoice.customer_id == customer.id)
        .with_only_columns(func.count(), func.sum(Invoice.total).filter(is_billed), func.sum(Invoice.paid))
    ).one()
    leads = select_visible_leads(context).where(Lead.customer_id == customer.id)
    return CustomerOverview(
        dues=summarize_dues(context, customer.id),
        billed_amount=billed_amount or ZERO,
        paid_amount=paid_amount or ZERO,
        invoice_count=invoice_count,
        policies=summarize_customer_policies(context, customer.id),
        lead_count=context.session.execute(leads.with_only_columns(func.count(Lead.id))).scalar_one(),
    )
