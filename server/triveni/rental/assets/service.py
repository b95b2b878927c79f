from collections.abc import Mapping, Sequence
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError

from triveni.activity.deletion import DeletionPolicy
from triveni.activity.models import Action
from triveni.activity.service import Subject, log_activity, log_update
from triveni.companies.context import CompanyContext
from triveni.companies.permissions import Permission
from triveni.core.bulk_sql import ONE_BATCH
from triveni.core.errors import ConflictError, ErrorCode, FieldErrorCode
from triveni.core.records import CreateResult, apply_changes, find_replay, get_record, lock_record
from triveni.custom_fields.models import CustomEntity, CustomField
from triveni.custom_fields.values import check_optional, load_fields_by_id, merge_values, update_custom_values
from triveni.records.models import RecordType
from triveni.rental.assets.schemas import AssetBatchCreate, AssetCreate, AssetUpdate
from triveni.rental.models import Asset, AssetStatus
from triveni.rental.visibility import select_visible_assets

MAX_REPORTED_SERIAL_COUNT = 50


def describe_asset(asset: Asset) -> Subject:
    return Subject(RecordType.ASSET, asset.id, f"{asset.model} {asset.serial}")


def build_serial_conflict(
    code: ErrorCode, field_code: FieldErrorCode, reason: str, serials_by_path: Mapping[str, str]
) -> ConflictError:
    """Return a refusal that names the serials and marks the request fields that they came from."""
    paths = list(serials_by_path)[:MAX_REPORTED_SERIAL_COUNT]
    error = ConflictError(code, f"{reason}: serial={', '.join(serials_by_path[path] for path in paths)}")
    error.fields = dict.fromkeys(paths, field_code)
    return error


def build_duplicate_error(serials_by_path: Mapping[str, str]) -> ConflictError:
    return build_serial_conflict(
        ErrorCode.DUPLICATE_SERIAL, FieldErrorCode.DUPLICATE, "Serial already in use", serials_by_path
    )


def build_asset_row(context: CompanyContext, fields: Mapping[str, CustomField], payload: AssetCreate) -> dict[str, Any]:
    custom_values = merge_values(fields, {}, payload.custom)
    for field_id in fields.keys() - custom_values.keys():
        check_optional(fields[field_id])
    return payload.model_dump() | {
        "id": payload.id or uuid4(),
        "company_id": context.company.id,
        "created_by_id": context.user_id,
        "created_at": context.now,
        "status": AssetStatus.AVAILABLE,
        "custom": custom_values,
    }


def insert_assets(
    context: CompanyContext, payloads: Sequence[AssetCreate], serial_path: str = "serials.{index}"
) -> list[UUID]:
    """Create all of the assets or none, in batched statements. A duplicate is reported at `serial_path`."""
    context.require_permission(Permission.RENTAL_WRITE)
    if not payloads:
        return []
    fields = load_fields_by_id(context, CustomEntity.ASSET)
    rows = [build_asset_row(context, fields, payload) for payload in payloads]
    statement = insert(Asset).on_conflict_do_nothing().returning(Asset)
    assets = {asset.id: asset for asset in context.session.scalars(statement, rows, execution_options=ONE_BATCH)}
    if duplicates := {
        serial_path.format(index=index): row["serial"] for index, row in enumerate(rows) if row["id"] not in assets
    }:
        raise build_duplicate_error(duplicates)
    for asset in assets.values():
        log_activity(context, Action.CREATED, describe_asset(asset))
    return [row["id"] for row in rows]


def create_asset(context: CompanyContext, payload: AssetCreate) -> CreateResult[Asset]:
    context.require_permission(Permission.RENTAL_WRITE)
    if replay := find_replay(context, select_visible_assets(context), payload.id):
        return replay
    [asset_id] = insert_assets(context, [payload], serial_path="serial")
    return CreateResult(get_record(context, select_visible_assets(context), asset_id))


def create_asset_batch(context: CompanyContext, payload: AssetBatchCreate) -> CreateResult[Asset]:
    """The result holds the first asset."""
    context.require_permission(Permission.RENTAL_WRITE)
    if replay := find_replay(context, select_visible_assets(context), payload.id):
        return replay
    values = payload.model_dump(exclude={"id", "serials"})
    assets = [AssetCreate(**values, serial=serial) for serial in payload.serials]
    assets[0].id = payload.id
    return CreateResult(get_record(context, select_visible_assets(context), insert_assets(context, assets)[0]))


def require_not_rented(context: CompanyContext, asset: Asset) -> None:
    if asset.status == AssetStatus.RENTED:
        raise ConflictError(ErrorCode.ASSET_ON_RENT, f"asset serial={asset.serial} is on an open challan")


def flush_unique_serial(context: CompanyContext, serial: str) -> None:
    try:
        context.session.flush()
    except IntegrityError:
        raise build_duplicate_error({"serial": serial}) from None


def update_asset(context: CompanyContext, asset_id: UUID, payload: AssetUpdate) -> Asset:
    context.require_permission(Permission.RENTAL_WRITE)
    asset = lock_record(context, select_visible_assets(context), asset_id)
    if payload.status:
        require_not_rented(context, asset)
    changes = update_custom_values(context, CustomEntity.ASSET, asset, payload.custom)
    changes |= apply_changes(asset, payload.model_dump(exclude={"custom"}, exclude_unset=True))
    flush_unique_serial(context, asset.serial)
    log_update(context, describe_asset(asset), changes)
    return asset


def reclaim_serial(context: CompanyContext, asset: Asset) -> None:
    """A deleted asset's serial is free, so another asset may have taken it."""
    asset.deleted_at = None
    flush_unique_serial(context, asset.serial)


ASSET_DELETION = DeletionPolicy(
    model=Asset,
    select_rows=select_visible_assets,
    describe=describe_asset,
    on_delete=require_not_rented,
    on_restore=reclaim_serial,
)
