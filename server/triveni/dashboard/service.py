import calendar

from sqlalchemy import func, select

from triveni.billing.queries import sum_money_received, summarize_dues
from triveni.billing.visibility import select_visible_invoices
from triveni.companies.context import CompanyContext
from triveni.companies.models import Mode
from triveni.customers.visibility import select_visible_customers
from triveni.dashboard.schemas import Dashboard
from triveni.expenses.queries import sum_expenses
from triveni.expenses.schemas import ExpenseFilter
from triveni.expenses.visibility import select_visible_expenses
from triveni.insurance.summaries import summarize_insurance
from triveni.leads.queries import summarize_pipeline
from triveni.tickets.queries import summarize_tickets


def build_dashboard(context: CompanyContext) -> Dashboard:
    today = context.today
    month_start = today.replace(day=1)
    month_end = today.replace(day=calendar.monthrange(today.year, today.month)[1])
    customer_count, has_invoices, has_expenses = context.session.execute(
        select(
            select_visible_customers(context).with_only_columns(func.count()).scalar_subquery(),
            select_visible_invoices(context).exists(),
            select_visible_expenses(context).exists(),
        )
    ).one()
    return Dashboard(
        pipeline=summarize_pipeline(context),
        dues=summarize_dues(context),
        has_invoices=has_invoices,
        customer_count=customer_count,
        received_this_month=sum_money_received(context, month_start, month_end),
        spent_this_month=sum_expenses(context, ExpenseFilter(start_date=month_start, end_date=month_end)).amount,
        has_expenses=has_expenses,
        tickets=summarize_tickets(context),
        insurance=summarize_insurance(context) if Mode.INSURANCE in context.company.modes else None,
    )
