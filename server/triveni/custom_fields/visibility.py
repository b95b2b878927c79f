from sqlalchemy import Select, select

from triveni.companies.context import CompanyContext
from triveni.custom_fields.models import CustomField


def select_visible_custom_fields(context: CompanyContext, *, deleted: bool = False) -> Select[CustomField]:
    return select(CustomField).where(CustomField.company_id == context.company_id, CustomField.match_deleted(deleted))
