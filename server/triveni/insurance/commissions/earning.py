"""Keeps commission records in step with policies and their instalments."""

from collections.abc import Collection
from decimal import Decimal

from sqlalchemy import select, update

from triveni.companies.context import CompanyContext
from triveni.core.errors import ConflictError, ErrorCode
from triveni.insurance.models import Commission, Policy, PremiumPayment
from triveni.insurance.rules import calculate_commission


def calculate_first_commission(policy: Policy) -> Decimal:
    return calculate_commission(
        policy.premium, policy.commission_pct, policy.third_party_premium, policy.third_party_commission_pct
    )


def require_not_received(commission: Commission) -> None:
    if commission.received:
        raise ConflictError(
            ErrorCode.COMMISSION_RECEIVED, f"commission id={commission.id} has receivedDate={commission.received_date}"
        )


def add_first_commission(context: CompanyContext, policy: Policy) -> None:
    context.insert_record(
        Commission(
            policy_id=policy.id,
            agent_id=policy.agent_id,
            date=policy.start_date,
            premium=policy.premium,
            amount=calculate_first_commission(policy),
        )
    )


def update_commissions(context: CompanyContext, policy: Policy, changed_field_names: Collection[str]) -> None:
    """Recalculate the first commission. A new agent takes over only the commissions that are not yet received."""
    commissions = update(Commission).where(Commission.policy_id == policy.id)
    context.session.execute(
        commissions.where(Commission.premium_payment_id.is_(None)).values(
            date=policy.start_date, premium=policy.premium, amount=calculate_first_commission(policy)
        )
    )
    if "agent_id" in changed_field_names:
        context.session.execute(commissions.where(Commission.received_date.is_(None)).values(agent_id=policy.agent_id))


def add_instalment_commission(context: CompanyContext, policy: Policy, payment: PremiumPayment) -> None:
    """The first premium earns nothing here, because its commission was recorded with the policy."""
    if payment.due_date in (None, policy.start_date):
        return
    renewal_pct = policy.renewal_commission_pct
    amount = (
        calculate_first_commission(policy) if renewal_pct is None else calculate_commission(policy.premium, renewal_pct)
    )
    context.insert_record(
        Commission(
            policy_id=policy.id,
            premium_payment_id=payment.id,
            agent_id=policy.agent_id,
            date=payment.date,
            premium=policy.premium,
            amount=amount,
        )
    )


def remove_instalment_commission(context: CompanyContext, payment: PremiumPayment) -> None:
    commissions = select(Commission).where(Commission.premium_payment_id == payment.id)
    if commission := context.session.scalar(commissions.with_for_update(of=Commission)):
        require_not_received(commission)
        context.session.delete(commission)
