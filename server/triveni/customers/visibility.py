from sqlalchemy import Select, select

from triveni.companies.context import CompanyContext
from triveni.customers.models import Customer


def select_visible_customers(context: CompanyContext) -> Select[Customer]:
    return select(Customer).where(Customer.company_id == context.company.id)
