"""Records what insurers pay, and posts it to the ledger."""

from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select

from triveni.activity.models import Action
from triveni.activity.service import Subject, log_activity
from triveni.companies.context import CompanyContext
from triveni.companies.permissions import Permission
from triveni.core.errors import ConflictError, ErrorCode, FieldErrorCode, InvalidInputError, NotFoundError
from triveni.core.money import ZERO
from triveni.core.records import apply_changes
from triveni.insurance.commissions.earning import NO_RECEIPT_VALUES, build_opening_values, require_not_received
from triveni.insurance.commissions.schemas import CommissionReceipt, CommissionSelection
from triveni.insurance.models import Commission, Policy
from triveni.insurance.rules import allocate_amount
from triveni.insurance.visibility import select_visible_commissions
from triveni.ledger.models import Account
from triveni.ledger.service import Posting, post_transaction, reverse_postings
from triveni.records.models import RecordType


def describe_receipt(commission: Commission, amount: Decimal) -> Subject:
    return Subject(RecordType.COMMISSION, commission.id, commission.policy_no, amount)


def lock_commissions(context: CompanyContext, commission_ids: Sequence[UUID]) -> Sequence[Commission]:
    context.require_permission(Permission.COMMISSION_MANAGE)
    requested_rows = select_visible_commissions(context).where(Commission.id.in_(commission_ids))
    # Policies are locked before their commissions, as an edit or a deletion of a policy does.
    policy_ids = requested_rows.with_only_columns(Commission.policy_id).correlate(None)
    context.session.execute(select(Policy.id).where(Policy.id.in_(policy_ids)).with_for_update(read=True))
    commissions = context.session.scalars(requested_rows.order_by(Commission.id).with_for_update(of=Commission)).all()
    if len(commissions) < len(set(commission_ids)):
        raise NotFoundError("a requested commission does not exist or is not visible")
    return commissions


def require_receivable(commissions: Sequence[Commission], previously_received: Decimal) -> None:
    for commission in commissions:
        if not commission.shortfall:
            require_not_received(commission)
    received_total = sum((commission.received_amount + commission.tds_amount for commission in commissions), ZERO)
    if received_total != previously_received:
        raise ConflictError(
            ErrorCode.COMMISSION_RECEIVED,
            f"previouslyReceived={previously_received} differs from the recorded total={received_total}",
        )


def add_receipt_share(
    context: CompanyContext, commission: Commission, receipt: CommissionReceipt, amount: Decimal, tds_amount: Decimal
) -> None:
    commission.received_date = max(commission.received_date or receipt.date, receipt.date)
    commission.received_amount += amount
    commission.tds_amount += tds_amount
    commission.is_invoiced = commission.is_invoiced or receipt.is_invoiced
    log_activity(context, Action.RECEIVED, describe_receipt(commission, amount))
    if not receipt.is_invoiced:
        postings = [
            Posting(Account.BANK, debit=amount),
            Posting(Account.TDS_RECEIVABLE, debit=tds_amount),
            Posting(Account.COMMISSION_INCOME, credit=amount + tds_amount),
        ]
        post_transaction(context, RecordType.COMMISSION, commission.id, receipt.date, postings)


def record_receipt(context: CompanyContext, payload: CommissionReceipt) -> None:
    """Share the payment and its TDS among the commissions in proportion to their balances."""
    commissions = lock_commissions(context, payload.commission_ids)
    require_receivable(commissions, payload.previously_received)
    balances = [commission.shortfall if commission.received else commission.amount for commission in commissions]
    gross_total = sum(balances, ZERO) if payload.amount is None else payload.amount + payload.tds_amount
    if payload.tds_amount > gross_total:
        raise InvalidInputError(
            {"tdsAmount": FieldErrorCode.AMOUNT_INVALID},
            f"tdsAmount={payload.tds_amount} exceeds the commissions' total={gross_total}",
        )
    # Sharing the gross amount first leaves no paisa of shortfall on a commission that was paid in full.
    gross_amounts = allocate_amount(gross_total, balances)
    tds_amounts = allocate_amount(payload.tds_amount, gross_amounts)
    for commission, gross_amount, tds_amount in zip(commissions, gross_amounts, tds_amounts, strict=True):
        add_receipt_share(context, commission, payload, gross_amount - tds_amount, tds_amount)


def record_opening_receipt(context: CompanyContext, payload: CommissionSelection) -> None:
    """Mark the commissions as received in full before Triveni. One that is already so marked is left as it is."""
    for commission in lock_commissions(context, payload.commission_ids):
        if not commission.is_opening:
            require_not_received(commission)
            apply_changes(commission, build_opening_values(commission.date, commission.amount))
            log_activity(context, Action.RECEIVED, describe_receipt(commission, commission.amount))


def reverse_receipt(context: CompanyContext, commission_id: UUID) -> None:
    """Reverse every receipt of the commission. One that is already outstanding is left as it is."""
    [commission] = lock_commissions(context, [commission_id])
    if commission.received:
        log_activity(context, Action.REVERSED, describe_receipt(commission, commission.received_amount))
        reverse_postings(context, RecordType.COMMISSION, commission.id)
        apply_changes(commission, NO_RECEIPT_VALUES)
