from decimal import Decimal
from uuid import UUID, uuid4

from sqlalchemy import select

from triveni.auth.models import User
from triveni.companies.context import CompanyContext
from triveni.companies.memberships import add_membership, list_user_memberships
from triveni.companies.models import Company, Membership, Role, Workspace
from triveni.companies.permissions import Permission
from triveni.companies.schemas import CompanyCreate, CompanyUpdate
from triveni.core.context import Context
from triveni.core.errors import ConflictError, ErrorCode, ForbiddenError
from triveni.core.gstin import check_gstin_state
from triveni.core.records import Change, apply_changes

DEFAULT_GST_RATES = [Decimal(rate) for rate in ("0.00", "5.00", "12.00", "18.00", "28.00")]


def find_replayed_company(context: Context, user_id: UUID, client_id: UUID | None) -> Company | None:
    if client_id is None:
        return None
    context.acquire_lock(f"create:{client_id}")
    company = context.session.get(Company, client_id)
    own_membership = select(Membership.id).filter_by(company_id=client_id, user_id=user_id, active=True)
    if company and not context.session.scalar(own_membership):
        raise ConflictError(ErrorCode.ID_CONFLICT, f"id={client_id} is already in use")
    return company


def create_company(context: Context, user_id: UUID, workspace_id: UUID, payload: CompanyCreate) -> Company:
    """Create a company whose admin is `user_id`."""
    check_gstin_state(payload.gstin, payload.state_code)
    company = Company(
        **payload.model_dump(exclude={"id"}),
        id=payload.id or uuid4(),
        workspace_id=workspace_id,
        gst_rates=DEFAULT_GST_RATES,
        created_at=context.now,
    )
    context.session.add(company)
    add_membership(context, company, user_id, Role.ADMIN)
    return company


def create_workspace(context: Context, user: User, payload: CompanyCreate) -> Company:
    """Create a workspace and return its first company. A client `id` identifies both."""
    workspace = Workspace(id=payload.id or uuid4(), name=payload.name, created_at=context.now)
    context.session.add(workspace)
    context.session.flush()
    return create_company(context, user.id, workspace.id, payload)


def add_company(context: Context, user: User, workspace_id: UUID, payload: CompanyCreate) -> Company:
    memberships = list_user_memberships(context, user.id)
    if not any(member.role == Role.ADMIN and member.company.workspace_id == workspace_id for member in memberships):
        raise ForbiddenError(ErrorCode.PERMISSION_DENIED, f"user is not an admin in workspace id={workspace_id}")
    return create_company(context, user.id, workspace_id, payload)


def update_company(context: CompanyContext, payload: CompanyUpdate) -> dict[str, Change]:
    context.require_permission(Permission.COMPANY_MANAGE)
    company = context.company
    context.session.refresh(company, with_for_update={"key_share": True})
    changes = apply_changes(company, payload.model_dump(include=set(CompanyUpdate.model_fields), exclude_unset=True))
    check_gstin_state(company.gstin, company.state_code)
    return changes
