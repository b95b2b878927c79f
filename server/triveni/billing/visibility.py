from sqlalchemy import Select, select

from triveni.billing.models import Invoice, Payment
from triveni.companies.context import CompanyContext


def select_visible_invoices(context: CompanyContext) -> Select[Invoice]:
    return select(Invoice).where(Invoice.company_id == context.company.id)


def select_visible_payments(context: CompanyContext) -> Select[Payment]:
    return select(Payment).where(Payment.company_id == context.company.id)
