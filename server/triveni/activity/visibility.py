from sqlalchemy import Select, or_, select

from triveni.activity.models import Activity
from triveni.billing.models import Invoice
from triveni.billing.visibility import select_visible_invoices
from triveni.companies.context import CompanyContext
from triveni.companies.permissions import Permission
from triveni.customers.models import Customer
from triveni.customers.visibility import select_visible_customers
from triveni.expenses.models import Expense
from triveni.expenses.visibility import select_visible_expenses
from triveni.leads.models import Lead
from triveni.leads.visibility import select_visible_leads


def select_visible_activities(context: CompanyContext) -> Select[Activity]:
    activities = select(Activity).where(Activity.company_id == context.company.id)
    if context.has_permission(Permission.COMPANY_MANAGE):
        return activities
    visible_lead = select_visible_leads(context).where(Lead.id == Activity.lead_id)
    visible_customer = select_visible_customers(context).where(Customer.id == Activity.customer_id)
    visible_invoice = select_visible_invoices(context).where(Invoice.id == Activity.invoice_id)
    visible_expense = select_visible_expenses(context).where(Expense.id == Activity.expense_id)
    return activities.where(
        or_(Activity.lead_id.is_(None), visible_lead.exists()),
        or_(Activity.customer_id.is_(None), visible_customer.exists()),
        or_(Activity.invoice_id.is_(None), visible_invoice.exists()),
        or_(Activity.expense_id.is_(None), visible_expense.exists()),
    )
