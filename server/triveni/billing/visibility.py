from sqlalchemy import Select, select

from triveni.billing.models import Invoice, Payment
from triveni.companies.context import CompanyContext
from triveni.customers.visibility import is_limited_to_served_customers, match_permitted_customer


def select_visible_invoices(context: CompanyContext, *, deleted: bool = False) -> Select[Invoice]:
    return select(Invoice).where(
        Invoice.company_id == context.company.id,
        Invoice.match_deleted(deleted),
        match_permitted_customer(context, Invoice.customer_id),
    )


def select_visible_payments(context: CompanyContext) -> Select[Payment]:
    payments = select(Payment).where(Payment.company_id == context.company.id)
    if not is_limited_to_served_customers(context):
        return payments
    return payments.where(select_visible_invoices(context).where(Invoice.id == Payment.invoice_id).exists())
