from sqlalchemy import or_, select

from triveni.companies.context import CompanyContext
from triveni.companies.models import Membership
from triveni.companies.permissions import Permission
from triveni.customers.visibility import select_visible_customers
from triveni.onboarding.schemas import SetupChecklist
from triveni.team.models import Invitation


def compute_checklist(context: CompanyContext) -> SetupChecklist:
    """Each step is read from the company's records, so nothing is stored or ticked by hand."""
    context.require_permission(Permission.COMPANY_MANAGE)
    company = context.company
    other_members = select(Membership).where(Membership.company_id == company.id, Membership.user_id != context.user_id)
    open_invitations = select(Invitation).where(
        Invitation.company_id == company.id, Invitation.expires_at > context.now
    )
    has_customers, has_team = context.session.execute(
        select(select_visible_customers(context).exists(), or_(other_members.exists(), open_invitations.exists()))
    ).one()
    # A business below the registration threshold has no GSTIN, so the step cannot require one.
    return SetupChecklist(
        has_customers=has_customers, has_billing_details=company.upi_id is not None, has_team=has_team
    )
