from sqlalchemy import Select, false, select

from triveni.companies.context import CompanyContext
from triveni.companies.permissions import Permission
from triveni.ledger.models import Journal


def select_visible_journals(context: CompanyContext) -> Select[Journal]:
    journals = select(Journal).where(Journal.company_id == context.company_id)
    return journals if context.has_permission(Permission.BOOKS_MANAGE) else journals.where(false())
