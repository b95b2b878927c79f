from sqlalchemy import Select, or_, select

from triveni.companies.context import CompanyContext
from triveni.custom_reports.models import SavedReport
from triveni.datasets.visibility import list_visible_datasets


def select_visible_saved_reports(context: CompanyContext) -> Select[SavedReport]:
    return select(SavedReport).where(
        SavedReport.company_id == context.company_id,
        or_(SavedReport.is_shared, SavedReport.created_by_id == context.user_id),
        SavedReport.definition["dataset"].astext.in_(list_visible_datasets(context)),
    )
