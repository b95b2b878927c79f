"""Records what insurers pay, and posts it to the ledger."""

import datetime as dt
from collections.abc import Sequence
from uuid import UUID

from triveni.activity.models import Action
from triveni.activity.service import Subject, log_activity
from triveni.companies.context import CompanyContext
from triveni.companies.permissions import Permission
from triveni.core.errors import FieldErrorCode, InvalidInputError, NotFoundError
from triveni.core.money import ZERO
from triveni.core.records import apply_changes
from triveni.insurance.commissions.earning import require_not_received
from triveni.insurance.commissions.schemas import CommissionReceipt
from triveni.insurance.models import Commission, Policy
from triveni.insurance.rules import allocate_amount
from triveni.insurance.visibility import select_visible_commissions
from triveni.ledger.models import Account
from triveni.ledger.service import Posting, post_transaction, reverse_postings
from triveni.records.models import RecordType


def describe_commission(commission: Commission) -> Subject:
    return Subject(RecordType.COMMISSION, commission.id, commission.policy_no, commission.received_amount)


def lock_commissions(context: CompanyContext, commission_ids: Sequence[UUID]) -> Sequence[Commission]:
    context.require_permission(Permission.COMMISSION_MANAGE)
    requested_rows = select_visible_commissions(context).where(Commission.id.in_(commission_ids))
    # Policies are locked before their commissions, as an edit or a deletion of a policy does.
    context.session.execute(requested_rows.with_only_columns(Policy.id).with_for_update(of=Policy, read=True))
    commissions = context.session.scalars(requested_rows.order_by(Commission.id).with_for_update(of=Commission)).all()
    if len(commissions) < len(set(commission_ids)):
        raise NotFoundError("a requested commission does not exist or is not visible")
    return commissions


def post_receipt(context: CompanyContext, commission: Commission, date: dt.date) -> None:
    postings = [
        Posting(Account.BANK, debit=commission.received_amount),
        Posting(Account.TDS_RECEIVABLE, debit=commission.tds_amount),
        Posting(Account.COMMISSION_INCOME, credit=commission.received_amount + commission.tds_amount),
    ]
    post_transaction(context, RecordType.COMMISSION, commission.id, date, postings)


def record_receipt(context: CompanyContext, payload: CommissionReceipt) -> None:
    """Share the payment and its TDS among the commissions in proportion to their amounts."""
    commissions = lock_commissions(context, payload.commission_ids)
    earned_amounts = [commission.amount for commission in commissions]
    gross_total = sum(earned_amounts, ZERO) if payload.amount is None else payload.amount + payload.tds_amount
    if payload.tds_amount > gross_total:
        raise InvalidInputError(
            {"tdsAmount": FieldErrorCode.AMOUNT_INVALID},
            f"tdsAmount={payload.tds_amount} exceeds the commissions' total={gross_total}",
        )
    # Sharing the gross amount first leaves no paisa of shortfall on a commission that was paid in full.
    gross_amounts = allocate_amount(gross_total, earned_amounts)
    tds_amounts = allocate_amount(payload.tds_amount, gross_amounts)
    for commission, gross_amount, tds_amount in zip(commissions, gross_amounts, tds_amounts, strict=True):
        require_not_received(commission)
        commission.received_date = payload.date
        commission.received_amount = gross_amount - tds_amount
        commission.tds_amount = tds_amount
        commission.is_invoiced = payload.is_invoiced
        log_activity(context, Action.RECEIVED, describe_commission(commission))
        if not payload.is_invoiced:
            post_receipt(context, commission, payload.date)


def reverse_receipt(context: CompanyContext, commission_id: UUID) -> None:
    """Make the commission outstanding again. One that is already outstanding is left as it is."""
    [commission] = lock_commissions(context, [commission_id])
    if commission.received:
        log_activity(context, Action.REVERSED, describe_commission(commission))
        reverse_postings(context, RecordType.COMMISSION, commission.id)
        apply_changes(
            commission, {"received_date": None, "received_amount": ZERO, "tds_amount": ZERO, "is_invoiced": False}
        )
