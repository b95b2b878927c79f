from sqlalchemy import Select, false, select

from triveni.automations.models import Automation
from triveni.companies.context import CompanyContext
from triveni.companies.permissions import Permission


def select_visible_automations(context: CompanyContext, *, deleted: bool = False) -> Select[Automation]:
    automations = select(Automation).where(
        Automation.company_id == context.company.id, Automation.match_deleted(deleted)
    )
    return automations if context.has_permission(Permission.COMPANY_MANAGE) else automations.where(false())
