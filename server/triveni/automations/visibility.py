from sqlalchemy import Select, false

from triveni.automations.models import Automation
from triveni.companies.context import CompanyContext
from triveni.companies.permissions import Permission
from triveni.core.records import select_company_rows


def select_visible_automations(context: CompanyContext, *, deleted: bool = False) -> Select[Automation]:
    automations = select_company_rows(Automation, context.company_id, deleted)
    return automations if context.has_permission(Permission.COMPANY_MANAGE) else automations.where(false())
