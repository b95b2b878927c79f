from sqlalchemy import Select

from triveni.companies.context import CompanyContext
from triveni.core.records import select_company_rows
from triveni.custom_fields.models import CustomField


def select_visible_custom_fields(context: CompanyContext, *, deleted: bool = False) -> Select[CustomField]:
    return select_company_rows(CustomField, context.company_id, deleted)
