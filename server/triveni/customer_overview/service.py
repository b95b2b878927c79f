from uuid import UUID

from sqlalchemy import func

from triveni.billing.models import Invoice, InvoiceStatus
from triveni.billing.queries import summarize_dues
from triveni.billing.visibility import select_visible_invoices
from triveni.companies.context import CompanyContext
from triveni.core.money import ZERO
from triveni.core.pagination import count_rows
from triveni.customer_overview.schemas import CustomerOverview
from triveni.customers.service import get_customer
from triveni.insurance.summaries import summarize_customer_policies
from triveni.leads.queries import list_customer_lead_ids
from triveni.tasks.queries import match_customer_tasks, select_open_tasks
from triveni.tickets.queries import select_unresolved_tickets


def build_overview(context: CompanyContext, customer_id: UUID) -> CustomerOverview:
    customer = get_customer(context, customer_id)
    is_billed = Invoice.status.not_in([InvoiceStatus.DRAFT, InvoiceStatus.CANCELLED])
    invoice_count, billed_amount, paid_amount = context.session.execute(
        select_visible_invoices(context)
        .where(Invoice.customer_id == customer.id)
        .with_only_columns(
            func.count(), func.sum(Invoice.total - Invoice.credited).filter(is_billed), func.sum(Invoice.paid)
        )
    ).one()
    tickets = select_unresolved_tickets(context).filter_by(customer_id=customer.id)
    tasks = select_open_tasks(context).where(match_customer_tasks(context, customer.id))
    return CustomerOverview(
        dues=summarize_dues(context, customer.id),
        billed_amount=billed_amount or ZERO,
        paid_amount=paid_amount or ZERO,
        invoice_count=invoice_count,
        policies=summarize_customer_policies(context, customer.id),
        lead_count=len(list_customer_lead_ids(context, customer.id)),
        open_ticket_count=count_rows(context.session, tickets),
        open_task_count=count_rows(context.session, tasks),
    )
