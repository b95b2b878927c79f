from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, false, select

from triveni.companies.context import CompanyContext
from triveni.companies.permissions import Permission
from triveni.core.records import select_company_rows
from triveni.insurance.models import Claim, Commission, Policy, PremiumPayment


def select_visible_policies(context: CompanyContext, *, deleted: bool = False) -> Select[Policy]:
    policies = select_company_rows(Policy, context.company_id, deleted)
    if context.has_permission(Permission.POLICY_READ_ALL):
        return policies
    return policies.where(Policy.agent_id == context.user_id)


def match_undeleted_policy(context: CompanyContext, policy_id: SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    """Excluding the few deleted policies is faster than joining all of the others."""
    deleted_ids = select(Policy.id).where(Policy.company_id == context.company_id, Policy.deleted_at.is_not(None))
    return ~deleted_ids.where(Policy.id == policy_id).correlate_except(Policy).exists()


def match_visible_policy(context: CompanyContext, policy_id: SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    if context.has_permission(Permission.POLICY_READ_ALL):
        return match_undeleted_policy(context, policy_id)
    return policy_id.in_(select_visible_policies(context).with_only_columns(Policy.id).correlate(None))


def select_visible_premium_payments(context: CompanyContext, *, deleted: bool = False) -> Select[PremiumPayment]:
    return select_company_rows(PremiumPayment, context.company_id, deleted).where(
        match_visible_policy(context, PremiumPayment.policy_id),
    )


def select_visible_claims(context: CompanyContext, *, deleted: bool = False) -> Select[Claim]:
    return select_company_rows(Claim, context.company_id, deleted).where(
        match_visible_policy(context, Claim.policy_id),
    )


def select_visible_commissions(context: CompanyContext) -> Select[Commission]:
    """The statement joins `Policy`. An agent keeps the commissions that they earned on a reassigned policy."""
    commissions = (
        select(Commission)
        # Every commission has a policy. PostgreSQL skips an outer join whose columns are not used.
        .outerjoin_from(Commission, Policy)
        .where(Commission.company_id == context.company_id, match_undeleted_policy(context, Commission.policy_id))
    )
    if context.has_permission(Permission.COMMISSION_MANAGE):
        return commissions
    if context.has_permission(Permission.COMMISSION_READ):
        return commissions.where(Commission.agent_id == context.user_id)
    return commissions.where(false())
