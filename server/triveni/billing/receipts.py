"""Every movement of the cash and bank accounts except expenses and journals."""

import datetime as dt
from collections import defaultdict
from dataclasses import dataclass, field
from decimal import Decimal
from typing import Any

from sqlalchemy import DateTime, Select, Subquery, Text, cast, func, literal, null, select, union_all

from triveni.billing.models import Advance, AdvanceAllocation, AdvanceKind, Payment
from triveni.billing.visibility import select_visible_advances, select_visible_payments
from triveni.companies.context import CompanyContext
from triveni.companies.permissions import Permission
from triveni.core.money import ZERO
from triveni.insurance.models import Commission, Policy
from triveni.ledger.models import Account, LedgerEntry, PaymentMode
from triveni.records.models import RecordType

ReceiptSelect = Select[*tuple[Any, ...]]


@dataclass
class ReceiptTotals:
    """Each amount is net of refunds. Deposits are held for the customer, and do not count as received."""

    received_by_mode: dict[str, Decimal] = field(default_factory=lambda: defaultdict(Decimal))
    deposits: Decimal = ZERO
    tds: Decimal = ZERO

    @property
    def received(self) -> Decimal:
        return sum(self.received_by_mode.values(), ZERO)


def select_payment_receipts(context: CompanyContext) -> ReceiptSelect:
    payments = select_visible_payments(context).where(Payment.reversed_at.is_(None))
    return payments.with_only_columns(
        Payment.date,
        Payment.created_at,
        Payment.id,
        Payment.mode,
        Payment.amount,
        Payment.tds_amount,
        literal(RecordType.PAYMENT.value, Text).label("kind"),
        Payment.id.label("record_id"),
        Payment.customer_name.label("party_name"),
        Payment.invoice_number.label("invoice_number"),
        Payment.ref,
    )


def select_advance_receipts(context: CompanyContext, model: type[Advance | AdvanceAllocation]) -> ReceiptSelect:
    """Select the advances received or, with `model=AdvanceAllocation`, their refunds as negative amounts."""
    advances = select_visible_advances(context)
    is_refund = model is AdvanceAllocation
    rows = advances.join(AdvanceAllocation) if is_refund else advances
    # A credit note's excess and an application to an invoice move no money, and have no mode.
    return rows.where(model.mode.is_not(None), model.reversed_at.is_(None)).with_only_columns(
        model.date,
        model.created_at,
        model.id,
        model.mode,
        (-model.amount if is_refund else model.amount).label("amount"),
        literal(ZERO).label("tds_amount"),
        cast(Advance.kind, Text).label("kind"),
        Advance.id.label("record_id"),
        Advance.customer_name.label("party_name"),
        cast(null(), Text).label("invoice_number"),
        Advance.ref,
    )


def select_commission_receipts(context: CompanyContext) -> ReceiptSelect:
    """Only the ledger dates each part of a commission's receipt. An invoiced commission is a payment instead."""
    net_debit = func.sum(LedgerEntry.debit - LedgerEntry.credit)
    amount = func.coalesce(net_debit.filter(LedgerEntry.account == Account.BANK), ZERO)
    tds_amount = func.coalesce(net_debit.filter(LedgerEntry.account == Account.TDS_RECEIVABLE), ZERO)
    policy = select().join_from(Commission, Policy).where(Commission.id == LedgerEntry.source_id)
    return (
        select(
            LedgerEntry.date,
            cast(LedgerEntry.date, DateTime(timezone=True)).label("created_at"),
            LedgerEntry.source_id.label("id"),
            literal(PaymentMode.BANK.value).label("mode"),
            amount.label("amount"),
            tds_amount.label("tds_amount"),
            literal(RecordType.COMMISSION.value, Text).label("kind"),
            policy.add_columns(Policy.id).label("record_id"),
            policy.add_columns(Policy.insurer).label("party_name"),
            cast(null(), Text).label("invoice_number"),
            policy.add_columns(Policy.policy_no).label("ref"),
        )
        .where(LedgerEntry.company_id == context.company_id, LedgerEntry.source_type == RecordType.COMMISSION)
        .group_by(LedgerEntry.date, LedgerEntry.source_id)
        # A reversed receipt sums to zero.
        .having(amount + tds_amount > 0)
    )


def list_receipt_sources(context: CompanyContext, start_date: dt.date, end_date: dt.date) -> list[Subquery]:
    """Return one subquery per source table. All have the same columns."""
    statements = [
        select_payment_receipts(context),
        select_advance_receipts(context, Advance),
        select_advance_receipts(context, AdvanceAllocation),
    ]
    if context.has_permission(Permission.BOOKS_MANAGE):
        statements.append(select_commission_receipts(context))
    return [rows.where(rows.selected_columns.date.between(start_date, end_date)).subquery() for rows in statements]


def select_sums(source: Subquery) -> ReceiptSelect:
    keys = [source.c.kind, source.c.mode]
    return select(*keys, func.sum(source.c.amount), func.sum(source.c.tds_amount)).group_by(*keys)


def sum_receipts(context: CompanyContext, sources: list[Subquery]) -> ReceiptTotals:
    sums = union_all(*map(select_sums, sources))
    totals = ReceiptTotals()
    for kind, mode, amount, tds_amount in context.session.execute(sums):
        if kind == AdvanceKind.DEPOSIT:
            totals.deposits += amount
        else:
            totals.received_by_mode[mode] += amount
            totals.tds += tds_amount
    return totals
