"""Keeps commission records in step with policies and their instalments."""

import datetime as dt
from collections.abc import Collection
from decimal import Decimal

from sqlalchemy import select, update

from triveni.companies.context import CompanyContext
from triveni.core.errors import ConflictError, ErrorCode
from triveni.core.money import ZERO
from triveni.core.records import apply_changes
from triveni.insurance.models import Commission, Policy, PremiumPayment
from triveni.insurance.rules import calculate_commission

NO_RECEIPT_VALUES = {
    "received_date": None,
    "received_amount": ZERO,
    "tds_amount": ZERO,
    "is_invoiced": False,
    "is_opening": False,
}


def calculate_first_commission(policy: Policy) -> Decimal:
    return calculate_commission(
        policy.premium, policy.commission_pct, policy.third_party_premium, policy.third_party_commission_pct
    )


def require_not_received(commission: Commission) -> None:
    if commission.received:
        raise ConflictError(
            ErrorCode.COMMISSION_RECEIVED, f"commission id={commission.id} has receivedDate={commission.received_date}"
        )


def build_opening_values(date: dt.date, amount: Decimal) -> dict[str, object]:
    """Return the receipt columns of a commission that was received before Triveni."""
    return {"is_opening": True, "received_date": date, "received_amount": amount}


def build_first_commission_values(policy: Policy, *, is_opening: bool) -> dict[str, object]:
    amount = calculate_first_commission(policy)
    receipt_values = build_opening_values(policy.start_date, amount) if is_opening else {}
    return {"date": policy.start_date, "premium": policy.premium, "amount": amount, **receipt_values}


def add_first_commission(context: CompanyContext, policy: Policy, *, is_opening: bool) -> None:
    values = build_first_commission_values(policy, is_opening=is_opening)
    context.insert_record(Commission(policy_id=policy.id, agent_id=policy.agent_id, insurer=policy.insurer, **values))


def update_first_commission(context: CompanyContext, policy: Policy) -> None:
    commissions = select(Commission).filter_by(policy_id=policy.id, premium_payment_id=None)
    commission = context.session.scalars(commissions.with_for_update(of=Commission)).one()
    # A mistyped start date may be the only reason that the commission counted as received.
    if commission.is_opening and policy.start_date > commission.date:
        apply_changes(commission, NO_RECEIPT_VALUES)
    apply_changes(commission, build_first_commission_values(policy, is_opening=commission.is_opening))


def update_commissions(context: CompanyContext, policy: Policy, changed_field_names: Collection[str]) -> None:
    """Recalculate the first commission. A new agent takes over only the commissions that are not yet received."""
    update_first_commission(context, policy)
    commissions = update(Commission).where(Commission.policy_id == policy.id)
    if "insurer" in changed_field_names:
        context.session.execute(commissions.values(insurer=policy.insurer))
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
            insurer=policy.insurer,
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
