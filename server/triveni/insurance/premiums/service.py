"""Premium payments. They are the insurer's money, so they post nothing to the ledger."""

import datetime as dt
from collections.abc import Iterator

from sqlalchemy import select

from triveni.activity.deletion import DeletionPolicy
from triveni.activity.models import Action
from triveni.activity.service import Subject, log_activity
from triveni.companies.context import CompanyContext
from triveni.core.errors import ConflictError, ErrorCode, FieldErrorCode, InvalidInputError
from triveni.core.pagination import RowPage, SortOrder, fetch_page
from triveni.core.records import CreateResult, find_replay
from triveni.insurance.commissions.earning import add_instalment_commission, remove_instalment_commission
from triveni.insurance.models import Policy, PremiumPayment
from triveni.insurance.premiums.schemas import PremiumPaymentCreate, PremiumPaymentQuery
from triveni.insurance.queries import lock_policy
from triveni.insurance.rules import find_next_premium_date, iterate_instalment_dates
from triveni.insurance.visibility import select_visible_premium_payments
from triveni.records.models import RecordType

LATEST_FIRST = SortOrder(PremiumPayment.date, PremiumPayment.id, descending=True)


def describe_premium_payment(payment: PremiumPayment) -> Subject:
    return Subject(
        RecordType.PREMIUM_PAYMENT,
        payment.id,
        payment.policy_no,
        payment.amount,
        parent_type=RecordType.POLICY,
        parent_id=payment.policy_id,
        customer_id=payment.customer_id,
    )


def iterate_due_dates(policy: Policy, from_month: dt.date = dt.date.min) -> Iterator[dt.date]:
    return iterate_instalment_dates(
        policy.start_date, policy.end_date, policy.premium_frequency, policy.last_premium_date, from_month
    )


def load_paid_dates(context: CompanyContext, policy: Policy) -> set[dt.date | None]:
    return set(context.session.scalars(select(PremiumPayment.due_date).filter_by(policy_id=policy.id, deleted_at=None)))


def update_next_premium_date(policy: Policy, paid_dates: set[dt.date | None]) -> None:
    policy.next_premium_date = find_next_premium_date(
        iterate_due_dates(policy), policy.premiums_paid_through, paid_dates
    )


def require_unpaid(due_date: dt.date | None, paid_dates: set[dt.date | None]) -> None:
    if due_date and due_date in paid_dates:
        raise ConflictError(ErrorCode.INSTALMENT_ALREADY_PAID, f"the instalment with dueDate={due_date} has a payment")


def resolve_due_date(policy: Policy, payload: PremiumPaymentCreate) -> dt.date | None:
    if policy.premium_frequency is None:
        return None
    if payload.amount < policy.premium:
        raise InvalidInputError(
            {"amount": FieldErrorCode.BELOW_INSTALMENT},
            f"amount={payload.amount} is less than premium={policy.premium}",
        )
    if payload.due_date is None:
        return min(
            policy.start_date, policy.next_premium_date or policy.start_date, key=lambda date: abs(date - payload.date)
        )
    if payload.due_date != policy.start_date and payload.due_date not in iterate_due_dates(policy):
        raise InvalidInputError(
            {"dueDate": FieldErrorCode.DATE_INVALID},
            f"policy id={policy.id} has no instalment on dueDate={payload.due_date}",
        )
    return payload.due_date


def record_premium_payment(context: CompanyContext, payload: PremiumPaymentCreate) -> CreateResult[PremiumPayment]:
    policy = lock_policy(context, payload.policy_id)
    if replay := find_replay(context, select_visible_premium_payments(context), payload.id):
        return replay
    payment = PremiumPayment(**payload.model_dump(exclude={"due_date"}), due_date=resolve_due_date(policy, payload))
    paid_dates = load_paid_dates(context, policy)
    require_unpaid(payment.due_date, paid_dates)
    context.insert_record(payment)
    update_next_premium_date(policy, paid_dates | {payment.due_date})
    add_instalment_commission(context, policy, payment)
    log_activity(context, Action.CREATED, describe_premium_payment(payment))
    return CreateResult(payment)


def list_premium_payments(context: CompanyContext, query: PremiumPaymentQuery) -> RowPage[PremiumPayment]:
    payments = select_visible_premium_payments(context)
    if query.policy_id:
        payments = payments.where(PremiumPayment.policy_id == query.policy_id)
    return fetch_page(context.session, payments, LATEST_FIRST, query)


def reopen_instalment(context: CompanyContext, payment: PremiumPayment) -> None:
    policy = lock_policy(context, payment.policy_id)
    remove_instalment_commission(context, payment)
    update_next_premium_date(policy, load_paid_dates(context, policy) - {payment.due_date})


def restore_instalment(context: CompanyContext, payment: PremiumPayment) -> None:
    policy = lock_policy(context, payment.policy_id)
    paid_dates = load_paid_dates(context, policy)
    require_unpaid(payment.due_date, paid_dates)
    update_next_premium_date(policy, paid_dates | {payment.due_date})
    add_instalment_commission(context, policy, payment)


PREMIUM_PAYMENT_DELETION = DeletionPolicy(
    model=PremiumPayment,
    select_rows=select_visible_premium_payments,
    describe=describe_premium_payment,
    on_delete=reopen_instalment,
    on_restore=restore_instalment,
)
