from collections import Counter
from collections.abc import Sequence
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.orm import Bundle

from triveni.companies.context import CompanyContext
from triveni.core.bulk_sql import match_ids
from triveni.core.money import ZERO
from triveni.core.pagination import Page, PageQuery, RowPage, SortOrder, fetch_page
from triveni.core.records import get_record
from triveni.custom_fields.models import CustomEntity
from triveni.custom_fields.values import match_custom_filters
from triveni.rental.assets.schemas import AssetCounts, AssetQuery, AssetRead, CurrentRental
from triveni.rental.models import IS_BILLED, Asset, AssetStatus, Challan, ChallanLine, ChallanStatus, RentalCharge
from triveni.rental.search import match_asset_search
from triveni.rental.visibility import select_visible_assets, select_visible_lines

ASSET_SORT_ORDER = SortOrder(Asset.sort_model, Asset.sort_serial)
NEWEST_LINE_FIRST = SortOrder(ChallanLine.start_date, ChallanLine.id, descending=True)
RENTAL_COLUMNS: tuple[Any, ...] = (
    ChallanLine.challan_id,
    Challan.number.label("challan_number"),
    Challan.customer_id,
    Challan.customer_name.label("customer_name"),
    ChallanLine.start_date,
)


def build_asset_reads(context: CompanyContext, assets: Sequence[Asset]) -> list[AssetRead]:
    reads = {asset.id: AssetRead.model_validate(asset) for asset in assets}
    if rented_ids := [asset.id for asset in assets if asset.status == AssetStatus.RENTED]:
        open_lines = select_visible_lines(context).where(
            match_ids(ChallanLine.asset_id, rented_ids), ChallanLine.end_date.is_(None)
        )
        for row in context.session.execute(open_lines.with_only_columns(ChallanLine.asset_id, *RENTAL_COLUMNS)):
            reads[row.asset_id].rental = CurrentRental.model_validate(row)
    return list(reads.values())


def get_asset(context: CompanyContext, asset_id: UUID) -> Asset:
    return get_record(context, select_visible_assets(context), asset_id)


def select_listed_assets(context: CompanyContext, query: AssetQuery) -> Select[Asset]:
    assets = select_visible_assets(context).where(
        *match_custom_filters(context, CustomEntity.ASSET, Asset, query.custom)
    )
    if query.q:
        assets = assets.where(match_asset_search(query.q))
    if query.serial:
        assets = assets.where(Asset.sort_serial == func.lower(query.serial))
    if query.status:
        assets = assets.where(Asset.status.in_(query.status))
    if query.category:
        assets = assets.where(func.lower(Asset.category).in_([name.lower() for name in query.category]))
    return assets


def list_assets(context: CompanyContext, query: AssetQuery) -> Page[AssetRead]:
    page = fetch_page(context.session, select_listed_assets(context, query), ASSET_SORT_ORDER, query)
    return Page(items=build_asset_reads(context, page.items), next_cursor=page.next_cursor)


def count_assets(context: CompanyContext) -> AssetCounts:
    rows = context.session.execute(
        select_visible_assets(context)
        .with_only_columns(Asset.status, Asset.category, func.count())
        .group_by(Asset.status, Asset.category)
    )
    counts: Counter[AssetStatus] = Counter()
    categories = {}
    for status, category, asset_count in rows:
        counts[status] += asset_count
        categories[category.lower()] = category
    return AssetCounts(
        **{status.value: counts[status] for status in AssetStatus},
        categories=sorted(categories.values(), key=str.lower),
    )


def select_asset_lines(context: CompanyContext, asset_id: UUID) -> Select[ChallanLine]:
    return select_visible_lines(context).where(
        ChallanLine.asset_id == get_asset(context, asset_id).id, Challan.status != ChallanStatus.CANCELLED
    )


def select_billed_amount() -> Select[Decimal]:
    return select(func.coalesce(func.sum(RentalCharge.amount), ZERO)).where(IS_BILLED)


def list_asset_rentals(context: CompanyContext, asset_id: UUID, query: PageQuery) -> RowPage[Any]:
    billed_amount = select_billed_amount().where(RentalCharge.line_id == ChallanLine.id).label("billed_amount")
    rental: Bundle[Any] = Bundle(
        "rental", ChallanLine.id, ChallanLine.end_date, ChallanLine.end_reason, billed_amount, *RENTAL_COLUMNS
    )
    rentals = select_asset_lines(context, asset_id).with_only_columns(rental)
    return fetch_page(context.session, rentals, NEWEST_LINE_FIRST, query)


def sum_asset_earnings(context: CompanyContext, asset_id: UUID) -> Decimal:
    line_ids = select_asset_lines(context, asset_id).with_only_columns(ChallanLine.id)
    return context.session.execute(select_billed_amount().where(RentalCharge.line_id.in_(line_ids))).scalar_one()
