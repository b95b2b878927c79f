"""A campaign reaches its creator's contacts, whoever edits or schedules it."""

from dataclasses import replace

from triveni.campaigns.models import Campaign
from triveni.companies.context import CompanyContext, build_member_context
from triveni.companies.memberships import find_membership
from triveni.companies.permissions import Permission
from triveni.core.context import Context
from triveni.core.errors import ConflictError, ErrorCode


def find_owner_context(context: Context, campaign: Campaign) -> CompanyContext | None:
    """Return None if the creator has left, or now has a role without campaigns."""
    membership = find_membership(context, campaign.company_id, campaign.created_by_id)
    if membership is None or not membership.active:
        return None
    owner_context = replace(build_member_context(context, membership), is_automatic=True)
    return owner_context if owner_context.has_permission(Permission.CAMPAIGN_ACCESS) else None


def get_owner_context(context: Context, campaign: Campaign) -> CompanyContext:
    owner_context = find_owner_context(context, campaign)
    if owner_context is None:
        message = f"createdById={campaign.created_by_id} may no longer send campaigns"
        raise ConflictError(ErrorCode.CAMPAIGN_OWNER_INACTIVE, message)
    return owner_context
