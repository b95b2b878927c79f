"""Creates challans, one or many, with batched statements."""

import datetime as dt
from collections import defaultdict
from collections.abc import Mapping, Sequence
from decimal import Decimal
from typing import Any
from uuid import UUID, uuid4

from triveni.activity.models import Action
from triveni.activity.service import Subject, log_activity, log_update
from triveni.billing.advances.schemas import AdvanceCreate
from triveni.billing.advances.service import record_advance
from triveni.billing.models import AdvanceKind
from triveni.billing.numbering import allocate_numbers, get_financial_year
from triveni.companies.context import CompanyContext
from triveni.companies.permissions import Permission
from triveni.core.bulk_copy import copy_rows
from triveni.core.bulk_sql import match_ids
from triveni.core.errors import FieldErrorCode, InvalidInputError, NotFoundError
from triveni.core.records import CreateResult, apply_changes, find_replay
from triveni.customers.models import Customer
from triveni.customers.visibility import select_visible_customers
from triveni.records.models import RecordType
from triveni.rental.challans.availability import AssetClaim, claim_assets
from triveni.rental.challans.queries import load_challan, lock_challan, select_challans_with_lines
from triveni.rental.challans.schemas import ChallanCreate, ChallanLineCreate, ChallanUpdate, RentalCreate
from triveni.rental.models import Asset, Basis, Challan, ChallanLine, ChallanStatus
from triveni.rental.rules.contracts import calculate_shares
from triveni.rental.tariffs import check_date_distance, serialize_share

CHALLAN_PREFIX = "DC"


def describe_challan(challan: Challan) -> Subject:
    return Subject(RecordType.CHALLAN, challan.id, challan.number, customer_id=challan.customer_id)


def get_asset_rate(asset: Asset, basis: Basis) -> Decimal:
    return asset.daily_rate if basis == Basis.DAILY else asset.monthly_rate


def check_gst_pct(context: CompanyContext, gst_pct: Decimal | None) -> None:
    if gst_pct is not None and gst_pct not in context.company.gst_rates:
        raise InvalidInputError(
            {"gstPct": FieldErrorCode.GST_RATE_NOT_ALLOWED}, f"gstPct={gst_pct} is not one of the company's rates"
        )


def check_contract_end(context: CompanyContext, start_date: dt.date, contract_end: dt.date) -> None:
    check_date_distance(context, "contractEnd", contract_end)
    if contract_end < start_date:
        raise InvalidInputError(
            {"contractEnd": FieldErrorCode.DATE_TOO_EARLY},
            f"contractEnd={contract_end} is before the term's start_date={start_date}",
        )


def check_rental(context: CompanyContext, payload: RentalCreate) -> None:
    """Check what needs no database."""
    check_gst_pct(context, payload.gst_pct)
    check_date_distance(context, "date", payload.date)
    for index, line in enumerate(payload.lines):
        if line.billed_up_to:
            check_date_distance(context, f"lines.{index}.billedUpTo", line.billed_up_to)
        elif line.start_date:
            check_date_distance(context, f"lines.{index}.startDate", line.start_date)
    if payload.basis != Basis.CONTRACT:
        return
    if payload.contract_end is None or payload.contract_amount is None:
        field_name = "contractAmount" if payload.contract_end else "contractEnd"
        raise InvalidInputError({field_name: FieldErrorCode.REQUIRED}, f"basis=contract requires {field_name}")
    check_contract_end(context, payload.date, payload.contract_end)


def retain_customer_addresses(context: CompanyContext, customer_ids: set[UUID]) -> dict[UUID, str | None]:
    """Return each customer's address, and keep the customers from being deleted until the transaction ends."""
    rows = context.session.execute(
        select_visible_customers(context)
        .where(match_ids(Customer.id, customer_ids))
        .with_only_columns(Customer.id, Customer.address, Customer.city)
        .with_for_update(of=Customer, read=True)
    )
    addresses = {row.id: ", ".join(filter(None, [row.address, row.city])) or None for row in rows}
    if missing_ids := customer_ids - addresses.keys():
        raise NotFoundError(f"Customer id={min(missing_ids)} does not exist or is not visible")
    return addresses


def assign_numbers(context: CompanyContext, challans: Sequence[Challan]) -> None:
    challans_by_year = defaultdict(list)
    for challan in sorted(challans, key=lambda challan: challan.date):
        challans_by_year[get_financial_year(challan.date)].append(challan)
    for group in challans_by_year.values():
        numbers = allocate_numbers(context, RecordType.CHALLAN, CHALLAN_PREFIX, group[0].date, len(group))
        for challan, number in zip(group, numbers, strict=True):
            challan.number = number


def build_challan(context: CompanyContext, payload: RentalCreate, customer_address: str | None) -> Challan:
    challan = Challan(
        **payload.model_dump(exclude={"id", "lines", "deposit"}),
        id=payload.id or uuid4(),
        company_id=context.company_id,
        created_by_id=context.user_id,
        created_at=context.now,
        status=ChallanStatus.OPEN,
    )
    challan.delivery_address = payload.delivery_address or customer_address
    if payload.basis != Basis.CONTRACT:
        challan.contract_end = challan.contract_amount = None
    return challan


def build_line_rows(
    challan: Challan, lines: Sequence[ChallanLineCreate], assets: Mapping[UUID, Asset]
) -> list[dict[str, Any]]:
    rates = [get_asset_rate(assets[line.asset_id], challan.basis) if line.rate is None else line.rate for line in lines]
    shares = []
    if challan.contract_end and challan.contract_amount is not None:
        shares = calculate_shares(challan.date, challan.contract_end, challan.contract_amount, rates)
    return [
        {
            "company_id": challan.company_id,
            "challan_id": challan.id,
            "line_index": index,
            "asset_id": line.asset_id,
            "accessories": line.accessories,
            "basis": challan.basis,
            "rate": rates[index],
            "contract_shares": [serialize_share(shares[index])] if shares else [],
            "start_date": line.start_date or challan.date,
            "unsettled_from": line.start_date or challan.date,
            "opening_billed_up_to": line.billed_up_to,
        }
        for index, line in enumerate(lines)
    ]


def insert_challans(context: CompanyContext, payloads: Sequence[RentalCreate]) -> list[Challan]:
    """Create all of the challans or none. Their lines are not loaded."""
    context.require_permission(Permission.RENTAL_WRITE)
    if not payloads:
        return []
    for payload in payloads:
        check_rental(context, payload)
    addresses = retain_customer_addresses(context, {payload.customer_id for payload in payloads})
    claims = [
        AssetClaim(line.asset_id, line.start_date or payload.date, f"lines.{index}.assetId")
        for payload in payloads
        for index, line in enumerate(payload.lines)
    ]
    assets = claim_assets(context, claims)
    challans = [build_challan(context, payload, addresses[payload.customer_id]) for payload in payloads]
    assign_numbers(context, challans)
    context.session.add_all(challans)
    line_rows = []
    for challan, payload in zip(challans, payloads, strict=True):
        line_rows += build_line_rows(challan, payload.lines, assets)
        log_activity(context, Action.ISSUED, describe_challan(challan))
    copy_rows(context.session, ChallanLine, line_rows)
    return challans


def create_challan(context: CompanyContext, payload: ChallanCreate) -> CreateResult[Challan]:
    context.require_permission(Permission.RENTAL_WRITE)
    if replay := find_replay(context, select_challans_with_lines(context), payload.id):
        return replay
    [challan] = insert_challans(context, [payload])
    if payload.deposit:
        deposit = AdvanceCreate(
            **payload.deposit.model_dump(),
            customer_id=challan.customer_id,
            kind=AdvanceKind.DEPOSIT,
            date=min(challan.date, context.today),
            ref=challan.number,
        )
        challan.deposit_id = record_advance(context, deposit).record.id
    return CreateResult(load_challan(context, challan.id))


def update_challan(context: CompanyContext, challan_id: UUID, payload: ChallanUpdate) -> Challan:
    challan = lock_challan(context, challan_id)
    check_gst_pct(context, payload.gst_pct)
    log_update(context, describe_challan(challan), apply_changes(challan, payload.model_dump(exclude_unset=True)))
    return load_challan(context, challan.id)
