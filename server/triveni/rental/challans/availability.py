"""Marks assets as rented, and refuses those whose rental periods would overlap."""

import datetime as dt
from collections.abc import Iterable, Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import func, select, update

from triveni.companies.context import CompanyContext
from triveni.core.bulk_sql import match_ids
from triveni.core.errors import ErrorCode, FieldErrorCode, NotFoundError
from triveni.rental.assets.service import build_serial_conflict
from triveni.rental.models import Asset, AssetStatus, ChallanLine
from triveni.rental.visibility import select_visible_assets


class AssetClaim(NamedTuple):
    asset_id: UUID
    start_date: dt.date
    # The request field that a refusal points at.
    field_path: str


def lock_assets(context: CompanyContext, claims: Sequence[AssetClaim]) -> dict[UUID, Asset]:
    # A fixed order keeps two challans with the same assets from deadlocking.
    statement = (
        select_visible_assets(context)
        .where(match_ids(Asset.id, (claim.asset_id for claim in claims)))
        .order_by(Asset.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    assets = {asset.id: asset for asset in context.session.scalars(statement)}
    for claim in claims:
        if claim.asset_id not in assets:
            raise NotFoundError(f"{claim.field_path}={claim.asset_id} does not exist or is not visible")
    return assets


def load_free_dates(context: CompanyContext, asset_ids: Iterable[UUID]) -> dict[UUID, dt.date]:
    """Return the first day on which each asset that has been rented can go out again."""
    rows = context.session.execute(
        select(ChallanLine.asset_id, func.max(func.coalesce(ChallanLine.end_date, dt.date.max)))
        .where(
            match_ids(ChallanLine.asset_id, asset_ids),
            ChallanLine.end_date.is_distinct_from(ChallanLine.start_date),
        )
        .group_by(ChallanLine.asset_id)
    )
    return {asset_id: free_date or dt.date.max for asset_id, free_date in rows}


def list_overlapping_claims(context: CompanyContext, claims: Sequence[AssetClaim]) -> list[AssetClaim]:
    free_dates = load_free_dates(context, (claim.asset_id for claim in claims))
    overlapping_claims = []
    for claim in claims:
        if claim.start_date < free_dates.get(claim.asset_id, dt.date.min):
            overlapping_claims.append(claim)
        free_dates[claim.asset_id] = dt.date.max
    return overlapping_claims


def set_asset_status(context: CompanyContext, asset_ids: Iterable[UUID], status: AssetStatus) -> None:
    context.session.execute(update(Asset).where(match_ids(Asset.id, asset_ids)).values(status=status))


def claim_assets(
    context: CompanyContext, claims: Sequence[AssetClaim], *, requires_available: bool = True
) -> dict[UUID, Asset]:
    """Mark the assets as rented and return them by id. One refused claim refuses all."""
    assets = lock_assets(context, claims)

    def map_serials(refused_claims: Iterable[AssetClaim]) -> dict[str, str]:
        return {claim.field_path: assets[claim.asset_id].serial for claim in refused_claims}

    if serials := map_serials(list_overlapping_claims(context, claims)):
        raise build_serial_conflict(
            ErrorCode.ASSET_ALREADY_RENTED, FieldErrorCode.ASSET_ALREADY_RENTED, "Asset already rented", serials
        )
    serials = map_serials(claim for claim in claims if assets[claim.asset_id].status != AssetStatus.AVAILABLE)
    if requires_available and serials:
        raise build_serial_conflict(
            ErrorCode.ASSET_UNAVAILABLE, FieldErrorCode.ASSET_UNAVAILABLE, "Asset in repair or retired", serials
        )
    set_asset_status(context, assets, AssetStatus.RENTED)
    return assets
