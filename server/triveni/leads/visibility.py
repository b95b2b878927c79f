from sqlalchemy import Select, false

from triveni.companies.context import CompanyContext
from triveni.companies.permissions import Permission
from triveni.core.records import select_company_rows
from triveni.leads.models import Lead


def select_visible_leads(context: CompanyContext, *, deleted: bool = False) -> Select[Lead]:
    leads = select_company_rows(Lead, context.company_id, deleted)
    if context.has_permission(Permission.LEAD_ACCESS_ALL):
        return leads
    if context.has_permission(Permission.LEAD_ACCESS):
        return leads.where(Lead.assignee_id == context.user_id)
    return leads.where(false())
