from sqlalchemy import Select, or_, select

from triveni.companies.context import CompanyContext
from triveni.companies.models import Role
from triveni.companies.permissions import Permission
from triveni.imports.models import Import, ImportEntity, ImportStatus

# Every member may write customers.
PERMISSION_BY_ENTITY = {
    ImportEntity.LEADS: Permission.LEAD_ACCESS,
    ImportEntity.POLICIES: Permission.POLICY_WRITE,
    ImportEntity.ASSETS: Permission.RENTAL_WRITE,
    ImportEntity.RENTALS: Permission.RENTAL_WRITE,
    ImportEntity.OPENING_INVOICES: Permission.BOOKS_MANAGE,
}


def select_visible_imports(context: CompanyContext) -> Select[Import]:
    """Members see their own imports. Admins and managers also see those that others have committed."""
    forbidden_entities = [
        entity for entity, permission in PERMISSION_BY_ENTITY.items() if not context.has_permission(permission)
    ]
    imports = select(Import).where(Import.company_id == context.company_id, Import.entity.not_in(forbidden_entities))
    is_own = Import.created_by_id == context.user_id
    if context.role in (Role.ADMIN, Role.MANAGER):
        return imports.where(or_(is_own, Import.status != ImportStatus.PREVIEW))
    return imports.where(is_own)
