"""Undoes a mistaken challan or action, while no invoice or credit note depends on it."""

from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, select

from triveni.activity.models import Action
from triveni.activity.service import log_activity
from triveni.companies.context import CompanyContext
from triveni.core.bulk_sql import match_ids
from triveni.core.errors import ConflictError, ErrorCode
from triveni.core.money import ZERO
from triveni.core.records import get_record
from triveni.customers.service import retain_customer
from triveni.rental.challans.availability import AssetClaim, claim_assets, set_asset_status
from triveni.rental.challans.issuing import describe_challan
from triveni.rental.challans.queries import load_challan, lock_challan
from triveni.rental.invoicing.charges import transfer_charges
from triveni.rental.models import (
    IS_CREDITED,
    IS_INVOICE_CANCELLED,
    AssetStatus,
    Basis,
    Challan,
    ChallanAction,
    ChallanActionKind,
    ChallanLine,
    ChallanStatus,
    RentalCharge,
)
from triveni.rental.rules.cycles import ONE_DAY
from triveni.rental.rules.reconciliation import find_owed_cycle
from triveni.rental.tariffs import build_open_tariff, read_charge
from triveni.rental.visibility import select_visible_challan_actions


def require_no_charges(context: CompanyContext, lines: Iterable[ChallanLine], *conditions: ColumnElement[bool]) -> None:
    invoice_id = context.session.scalar(
        select(RentalCharge.invoice_id)
        .where(match_ids(RentalCharge.line_id, (line.id for line in lines)), ~IS_INVOICE_CANCELLED, *conditions)
        .limit(1)
    )
    if invoice_id:
        raise ConflictError(ErrorCode.RENTAL_BILLED, f"invoice id={invoice_id} has billed the days that would change")


def require_no_credited_days(context: CompanyContext, lines: Sequence[ChallanLine]) -> None:
    """Refuse if reopening `lines` would make credited days owed again. A credit that an extension caused would not."""
    tariffs = {line.id: build_open_tariff(line) for line in lines}
    for row in context.session.scalars(
        select(RentalCharge).where(match_ids(RentalCharge.line_id, tariffs), IS_CREDITED)
    ):
        if find_owed_cycle(tariffs[row.line_id], read_charge(row)):
            raise ConflictError(ErrorCode.RENTAL_BILLED, f"credit note id={row.credit_note_id} depends on this action")


def cancel_challan(context: CompanyContext, challan_id: UUID) -> Challan:
    """The challan keeps its number, and its deposit stays held. Cancelling again changes nothing."""
    challan = lock_challan(context, challan_id)
    if challan.status == ChallanStatus.CANCELLED:
        return challan
    require_no_charges(context, challan.lines)
    set_asset_status(context, (line.asset_id for line in challan.lines if not line.end_date), AssetStatus.AVAILABLE)
    for line in challan.lines:
        # An empty period is never billed and overlaps nothing.
        line.end_date = line.start_date
        line.end_reason = line.unsettled_from = None
    challan.status = ChallanStatus.CANCELLED
    log_activity(context, Action.CANCELLED, describe_challan(challan))
    return load_challan(context, challan.id)


def undo_extension(context: CompanyContext, challan: Challan, action: ChallanAction) -> None:
    term_start, previous_end = str(action.date), action.date - ONE_DAY
    lines = [line for line in challan.lines if any(share["start_date"] == term_start for share in line.contract_shares)]
    is_term_charge = and_(RentalCharge.basis == Basis.CONTRACT, RentalCharge.first_day >= action.date)
    require_no_charges(context, lines, RentalCharge.last_day >= previous_end, or_(is_term_charge, IS_CREDITED))
    for line in lines:
        line.contract_shares = line.contract_shares[:-1]
        line.reopen_billing(previous_end)
    challan.contract_end = previous_end
    challan.contract_amount = (challan.contract_amount or ZERO) - (action.contract_amount or ZERO)


def undo_ending(context: CompanyContext, challan: Challan, action: ChallanAction) -> None:
    """Reopen the lines that a return or swap ended."""
    lines = [line for line in challan.lines if line.ended_by_id == action.id]
    require_no_credited_days(context, lines)
    next_line = next((line for line in challan.lines if line.id == lines[0].replaced_by_id), None)
    if next_line:
        remove_swapped_in_line(context, lines[0], next_line)
    claims = [AssetClaim(line.asset_id, action.date, f"lines.{line.line_index}.assetId") for line in lines]
    claim_assets(context, claims, requires_available=False)
    for line in lines:
        line.end_date = line.end_reason = line.ended_by_id = line.replaced_by_id = None
        line.missing_accessories = []
        line.reopen_billing(action.date)
    challan.status = ChallanStatus.OPEN


def remove_swapped_in_line(context: CompanyContext, line: ChallanLine, next_line: ChallanLine) -> None:
    if next_line.end_date:
        raise ConflictError(ErrorCode.LATER_ACTION_EXISTS, f"undo action id={next_line.ended_by_id} first")
    require_no_charges(context, [next_line], RentalCharge.invoiced_line_id == next_line.id)
    transfer_charges(context, next_line, line, next_line.start_date)
    set_asset_status(context, [next_line.asset_id], AssetStatus.AVAILABLE)
    context.session.delete(next_line)


def undo_action(context: CompanyContext, action_id: UUID) -> Challan:
    actions = select_visible_challan_actions(context)
    challan = lock_challan(context, get_record(context, actions, action_id).challan_id)
    # Read again, because a concurrent request may have undone it before the lock was granted.
    action = get_record(context, actions, action_id)
    if challan.status == ChallanStatus.CANCELLED:
        raise ConflictError(ErrorCode.RENTAL_ENDED, f"challan id={challan.id} is cancelled")
    for other in challan.actions:
        if other.kind == ChallanActionKind.EXTEND and other.action_index > action.action_index:
            raise ConflictError(ErrorCode.LATER_ACTION_EXISTS, f"undo action id={other.id} first")
    retain_customer(context, challan.customer_id)
    if action.kind == ChallanActionKind.EXTEND:
        undo_extension(context, challan, action)
    else:
        undo_ending(context, challan, action)
    context.session.flush()
    context.session.delete(action)
    log_activity(context, Action.UNDONE, describe_challan(challan))
    return load_challan(context, challan.id)
