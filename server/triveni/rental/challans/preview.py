"""What a return or swap would do to the bill. It writes nothing."""

import datetime as dt
from collections.abc import Sequence
from uuid import UUID

from triveni.companies.context import CompanyContext
from triveni.core.money import ZERO
from triveni.rental.challans.actions import get_open_lines
from triveni.rental.challans.queries import load_challan
from triveni.rental.challans.schemas import ActionPreview, ActionPreviewRequest, BillPart
from triveni.rental.invoicing.charges import load_billed_rows
from triveni.rental.models import ChallanActionKind
from triveni.rental.rules.cycles import Charge, Tariff, get_cycle
from triveni.rental.rules.reconciliation import list_credits, reconcile_line
from triveni.rental.tariffs import build_tariff, read_charge


def list_charges_between(tariff: Tariff, first_day: dt.date, last_day: dt.date) -> list[Charge]:
    return reconcile_line(tariff, [], first_day, last_day).charges


def sum_charges(charges: Sequence[Charge]) -> BillPart:
    return BillPart(
        day_count=sum(charge.day_count for charge in charges), amount=sum((charge.amount for charge in charges), ZERO)
    )


def build_next_tariff(tariff: Tariff, payload: ActionPreviewRequest) -> Tariff | None:
    if payload.kind == ChallanActionKind.RETURN:
        return None
    if payload.kind == ChallanActionKind.REPLACE:
        return tariff._replace(first_day=payload.date)
    return tariff._replace(
        first_day=payload.date, rate=tariff.rate if payload.rate is None else payload.rate, shares=()
    )


def preview_action(context: CompanyContext, challan_id: UUID, payload: ActionPreviewRequest) -> ActionPreview:
    lines = get_open_lines(context, load_challan(context, challan_id), payload.line_ids, payload.date)
    billed_rows = load_billed_rows(context, {line.id: payload.date for line in lines})
    before, outgoing, incoming, credited = [], [], [], []
    for line in lines:
        tariff = build_tariff(line)
        ended_tariff, next_tariff = tariff.end_on(payload.date, payload.kind), build_next_tariff(tariff, payload)
        cycle = get_cycle(tariff, payload.date)
        before += list_charges_between(tariff, cycle.first_day, cycle.last_day)
        outgoing += list_charges_between(ended_tariff, cycle.first_day, cycle.last_day)
        if next_tariff:
            incoming += list_charges_between(next_tariff, payload.date, cycle.last_day)
        if next_tariff != tariff._replace(first_day=payload.date):
            billed = [read_charge(row) for row in billed_rows.get(line.id, [])]
            credited += [credit.charge for credit in list_credits(ended_tariff, billed)]
    return ActionPreview(
        amount_before=sum_charges(before).amount,
        outgoing=sum_charges(outgoing),
        incoming=sum_charges(incoming),
        credit_amount=sum_charges(credited).amount,
    )
