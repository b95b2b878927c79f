from sqlalchemy import Select, select

from triveni.companies.context import CompanyContext
from triveni.exports.models import EXPORT_LIFETIME, Export


def select_visible_exports(context: CompanyContext) -> Select[Export]:
    """An export is visible to its requester until it expires or their role changes."""
    exports = select(Export).filter_by(company_id=context.company_id, created_by_id=context.user_id, role=context.role)
    return exports.where(Export.created_at > context.now - EXPORT_LIFETIME)
