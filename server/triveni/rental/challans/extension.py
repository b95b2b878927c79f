"""Adds a separately priced term to a contract."""

from uuid import UUID

from triveni.companies.context import CompanyContext
from triveni.core.errors import ConflictError, ErrorCode
from triveni.rental.challans.actions import is_action_replay, record_action
from triveni.rental.challans.issuing import check_contract_end
from triveni.rental.challans.queries import load_challan, lock_challan
from triveni.rental.challans.schemas import ContractExtension
from triveni.rental.models import Challan, ChallanAction, ChallanActionKind, ChallanLine, ChallanStatus
from triveni.rental.rules.contracts import calculate_shares
from triveni.rental.rules.cycles import ONE_DAY
from triveni.rental.tariffs import serialize_share


def extend_contract(context: CompanyContext, challan_id: UUID, payload: ContractExtension) -> Challan:
    challan = lock_challan(context, challan_id)
    if is_action_replay(context, payload):
        return challan
    if challan.status != ChallanStatus.OPEN or challan.contract_end is None or challan.contract_amount is None:
        raise ConflictError(
            ErrorCode.CONTRACT_NOT_OPEN, f"challan id={challan.id} has basis={challan.basis}, status={challan.status}"
        )
    start_date = challan.contract_end + ONE_DAY
    check_contract_end(context, start_date, payload.contract_end)
    open_lines = [line for line in challan.lines if line.end_date is None]
    rates = [line.rate for line in open_lines]
    shares = calculate_shares(start_date, payload.contract_end, payload.contract_amount, rates)
    previous_lines = {line.replaced_by_id: line for line in challan.lines}
    for open_line, share in zip(open_lines, shares, strict=True):
        # An asset that was swapped out during the new term pays the same share for its days.
        line: ChallanLine | None = open_line
        while line and (line.end_date is None or line.end_date > start_date):
            line.contract_shares = [*line.contract_shares, serialize_share(share)]
            line.reopen_billing(start_date)
            line = previous_lines.get(line.id)
    challan.contract_end = payload.contract_end
    challan.contract_amount += payload.contract_amount
    record_action(
        context, challan, ChallanAction(**payload.model_dump(), kind=ChallanActionKind.EXTEND, date=start_date)
    )
    return load_challan(context, challan.id)
