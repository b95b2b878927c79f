"""Returns, replacements and upgrades."""

import datetime as dt
from collections.abc import Sequence
from uuid import UUID

from triveni.activity.models import Action
from triveni.activity.service import log_activity
from triveni.companies.context import CompanyContext
from triveni.core.errors import ConflictError, ErrorCode, FieldErrorCode, InvalidInputError, NotFoundError
from triveni.core.records import find_replay
from triveni.core.schemas import CreateSchema
from triveni.rental.challans.availability import AssetClaim, claim_assets, set_asset_status
from triveni.rental.challans.issuing import describe_challan, get_asset_rate
from triveni.rental.challans.queries import get_line_challan_id, load_challan, lock_challan
from triveni.rental.challans.schemas import ChallanReturn, LineReplacement, LineReturn, LineUpgrade, ReturnedLine
from triveni.rental.invoicing.charges import transfer_charges
from triveni.rental.invoicing.pending import close_settled_lines
from triveni.rental.models import Asset, Challan, ChallanAction, ChallanActionKind, ChallanLine, ChallanStatus
from triveni.rental.tariffs import check_date_distance
from triveni.rental.visibility import select_visible_challan_actions

LOGGED_ACTIONS = {
    ChallanActionKind.RETURN: Action.RETURNED,
    ChallanActionKind.REPLACE: Action.REPLACED,
    ChallanActionKind.UPGRADE: Action.UPGRADED,
    ChallanActionKind.EXTEND: Action.EXTENDED,
}


def is_action_replay(context: CompanyContext, payload: CreateSchema) -> bool:
    return find_replay(context, select_visible_challan_actions(context), payload.id) is not None


def record_action(context: CompanyContext, challan: Challan, action: ChallanAction) -> None:
    action.challan_id = challan.id
    action.action_index = challan.actions[-1].action_index + 1 if challan.actions else 0
    context.insert_record(action)
    log_activity(context, LOGGED_ACTIONS[action.kind], describe_challan(challan))


def get_open_lines(
    context: CompanyContext, challan: Challan, line_ids: Sequence[UUID], date: dt.date
) -> list[ChallanLine]:
    """Return the lines with `line_ids`, each of which must be able to end on `date`."""
    check_date_distance(context, "date", date)
    lines_by_id = {line.id: line for line in challan.lines}
    lines = []
    for line_id in line_ids:
        line = lines_by_id.pop(line_id, None)
        if line is None:
            raise NotFoundError(f"lineId={line_id} is repeated or is not a line of challan id={challan.id}")
        if line.end_date:
            raise ConflictError(ErrorCode.RENTAL_ENDED, f"lineId={line_id} has endDate={line.end_date}")
        if date < line.start_date:
            raise InvalidInputError(
                {"date": FieldErrorCode.BEFORE_RENTAL_START}, f"date={date} is before startDate={line.start_date}"
            )
        lines.append(line)
    return lines


def end_line(line: ChallanLine, action: ChallanAction, missing_accessories: list[str]) -> None:
    if unknown_names := set(missing_accessories) - set(line.accessories):
        raise InvalidInputError(
            {"missingAccessories": FieldErrorCode.INVALID},
            f"missingAccessories={sorted(unknown_names)} did not go out with lineId={line.id}",
        )
    line.end_date = action.date
    line.end_reason = action.kind
    line.ended_by_id = action.id
    line.missing_accessories = missing_accessories
    line.reopen_billing(action.date)


def return_lines(context: CompanyContext, challan_id: UUID, payload: ChallanReturn) -> Challan:
    challan = lock_challan(context, challan_id)
    if is_action_replay(context, payload):
        return challan
    lines = get_open_lines(context, challan, [line.line_id for line in payload.lines], payload.date)
    action = ChallanAction(id=payload.id, kind=ChallanActionKind.RETURN, date=payload.date, note=payload.note)
    record_action(context, challan, action)
    for line, returned_line in zip(lines, payload.lines, strict=True):
        end_line(line, action, returned_line.missing_accessories)
    if all(line.end_date for line in challan.lines):
        challan.status = ChallanStatus.CLOSED
    set_asset_status(context, (line.asset_id for line in lines), payload.asset_status)
    close_settled_lines(context, challan.id, payload.date)
    return load_challan(context, challan.id)


def return_line(context: CompanyContext, line_id: UUID, payload: LineReturn) -> Challan:
    line = ReturnedLine(line_id=line_id, missing_accessories=payload.missing_accessories)
    challan_return = ChallanReturn(**payload.model_dump(exclude={"missing_accessories"}), lines=[line])
    return return_lines(context, get_line_challan_id(context, line_id), challan_return)


def build_next_line(challan: Challan, line: ChallanLine, asset: Asset, payload: LineReplacement) -> ChallanLine:
    next_line = ChallanLine(
        company_id=challan.company_id,
        challan_id=challan.id,
        line_index=challan.lines[-1].line_index + 1,
        asset_id=asset.id,
        accessories=line.accessories,
        basis=line.basis,
        rate=line.rate,
        contract_shares=line.contract_shares,
        start_date=payload.date,
        unsettled_from=payload.date,
        opening_billed_up_to=line.opening_billed_up_to,
    )
    if isinstance(payload, LineUpgrade):
        next_line.rate = get_asset_rate(asset, line.basis) if payload.rate is None else payload.rate
        next_line.contract_shares = []
    return next_line


def swap_asset(context: CompanyContext, line_id: UUID, payload: LineReplacement) -> Challan:
    """End the line and start one for the new asset: an upgrade for a `LineUpgrade`, otherwise a replacement."""
    challan = lock_challan(context, get_line_challan_id(context, line_id))
    if is_action_replay(context, payload):
        return challan
    [line] = get_open_lines(context, challan, [line_id], payload.date)
    [asset] = claim_assets(context, [AssetClaim(payload.new_asset_id, payload.date, "newAssetId")]).values()
    next_line = build_next_line(challan, line, asset, payload)
    context.session.add(next_line)
    kind = ChallanActionKind.UPGRADE if isinstance(payload, LineUpgrade) else ChallanActionKind.REPLACE
    action = ChallanAction(id=payload.id, kind=kind, date=payload.date, note=payload.note)
    record_action(context, challan, action)
    if (next_line.rate, next_line.contract_shares) == (line.rate, line.contract_shares):
        transfer_charges(context, line, next_line, payload.date)
    end_line(line, action, payload.missing_accessories)
    line.replaced_by_id = next_line.id
    set_asset_status(context, [line.asset_id], payload.asset_status)
    close_settled_lines(context, challan.id, payload.date)
    return load_challan(context, challan.id)
