"""The insurance figures of the dashboard and the customer overview."""

from uuid import UUID

from sqlalchemy import and_, func, select

from triveni.companies.context import CompanyContext
from triveni.insurance.models import LIVE_STATUSES, Policy, PolicyStatus, ReminderKind
from triveni.insurance.renewals import match_premium_due, match_remindable, summarize_renewals
from triveni.insurance.schemas import CustomerPolicySummary, InsuranceSummary, PolicyFilter
from triveni.insurance.visibility import select_visible_policies


def summarize_insurance(context: CompanyContext) -> InsuranceSummary:
    policies = select_visible_policies(context)
    policy_count = policies.with_only_columns(func.count())
    has_policies, live_count, premium_due_count = context.session.execute(
        select(
            policies.with_only_columns(Policy.id).exists(),
            policy_count.where(Policy.status.in_(LIVE_STATUSES)).scalar_subquery(),
            policy_count.where(match_premium_due(context.today)).scalar_subquery(),
        )
    ).one()
    return InsuranceSummary(
        has_policies=has_policies,
        live_policy_count=live_count,
        renewals=summarize_renewals(context, PolicyFilter()),
        premium_due_count=premium_due_count,
    )


def summarize_customer_policies(context: CompanyContext, customer_id: UUID) -> CustomerPolicySummary:
    awaits_renewal = and_(match_remindable(ReminderKind.EXPIRY), Policy.status != PolicyStatus.LAPSED)
    count, next_renewal_date = context.session.execute(
        select_visible_policies(context)
        .where(Policy.customer_id == customer_id)
        .with_only_columns(func.count(), func.min(Policy.end_date).filter(awaits_renewal))
    ).one()
    return CustomerPolicySummary(count=count, next_renewal_date=next_renewal_date)
