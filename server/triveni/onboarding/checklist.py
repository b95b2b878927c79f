from sqlalchemy import ColumnElement, or_, select

from triveni.activity.models import Activity
from triveni.companies.context import CompanyContext
from triveni.companies.models import Membership
from triveni.companies.permissions import Permission
from triveni.customers.visibility import select_visible_customers
from triveni.onboarding.schemas import SetupChecklist
from triveni.team.models import Invitation


def has_member_or_invitation(context: CompanyContext) -> ColumnElement[bool]:
    company_id = context.company_id
    other_members = select(Membership).where(Membership.company_id == company_id, Membership.user_id != context.user_id)
    open_invitations = select(Invitation).where(
        Invitation.company_id == company_id, Invitation.expires_at > context.now
    )
    return or_(other_members.exists(), open_invitations.exists())


def has_edited_gstin(context: CompanyContext) -> ColumnElement[bool]:
    """A GSTIN given at sign-up does not count, because that form has no UPI or bank field."""
    company_changes = select(Activity.id).filter_by(record_id=context.company_id)
    return company_changes.where(Activity.changes.contains([{"field": "gstin"}])).exists()


def compute_checklist(context: CompanyContext) -> SetupChecklist:
    """Each step is derived from the company's records, so no progress is stored."""
    context.require_permission(Permission.COMPANY_MANAGE)
    has_customers, has_team, has_gstin = context.session.execute(
        select(select_visible_customers(context).exists(), has_member_or_invitation(context), has_edited_gstin(context))
    ).one()
    has_billing_details = bool(has_gstin or context.company.upi_id or context.company.bank_account_no)
    return SetupChecklist(has_customers=has_customers, has_billing_details=has_billing_details, has_team=has_team)
