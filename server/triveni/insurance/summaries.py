"""The insurance figures of the dashboard and the customer overview."""

from uuid import UUID

from sqlalchemy import and_, func

from triveni.companies.context import CompanyContext
from triveni.insurance.models import LIVE_STATUSES, Policy, PolicyStatus, ReminderKind
from triveni.insurance.renewals import match_premium_due, match_remindable, summarize_renewals
from triveni.insurance.schemas import CustomerPolicySummary, InsuranceSummary, PolicyFilter
from triveni.insurance.visibility import select_visible_policies


def summarize_insurance(context: CompanyContext) -> InsuranceSummary:
    policy_count, live_count, premium_due_count = context.session.execute(
        select_visible_policies(context).with_only_columns(
            func.count(Policy.id),
            func.count().filter(Policy.status.in_(LIVE_STATUSES)),
            func.count().filter(match_premium_due(context.today)),
        )
    ).one()
    return InsuranceSummary(
        has_policies=policy_count > 0,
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
