from collections.abc import Mapping, Sequence
from uuid import UUID, uuid4

from sqlalchemy.exc import IntegrityError

from triveni.activity.bulk_logging import copy_logged_records
from triveni.activity.deletion import DeletionPolicy
from triveni.activity.service import Subject, log_update
from triveni.companies.context import CompanyContext
from triveni.companies.permissions import Permission
from triveni.core.bulk_copy import build_untracked_record
from triveni.core.bulk_sql import match_texts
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


def build_asset(fields: Mapping[str, CustomField], payload: AssetCreate) -> Asset:
    custom_values = merge_values(fields, {}, payload.custom)
    for field_id in fields.keys() - custom_values.keys():
        check_optional(fields[field_id])
    values = vars(payload) | {"id": payload.id or uuid4(), "status": AssetStatus.AVAILABLE, "custom": custom_values}
    return build_untracked_record(Asset, **values)


def find_duplicate_serials(context: CompanyContext, serials: Sequence[str], serial_path: str) -> dict[str, str]:
    """Return, by request path, each of `serials` that an asset or an earlier item has."""
    assets = select_visible_assets(context).where(match_texts(Asset.sort_serial, map(str.lower, serials)))
    used_serials = set(context.session.scalars(assets.with_only_columns(Asset.sort_serial)))
    duplicates = {}
    for index, serial in enumerate(serials):
        if serial.lower() in used_serials:
            duplicates[serial_path.format(index=index)] = serial
        used_serials.add(serial.lower())
    return duplicates


def insert_assets(
    context: CompanyContext, payloads: Sequence[AssetCreate], serial_path: str = "serials.{index}"
) -> list[UUID]:
    """Create all of the assets or none, in batched statements. A duplicate is reported at `serial_path`."""
    context.require_permission(Permission.RENTAL_WRITE)
    if not payloads:
        return []
    fields = load_fields_by_id(context, CustomEntity.ASSET)
    assets = [build_asset(fields, payload) for payload in payloads]
    try:
        with context.session.begin_nested():
            copy_logged_records(context, assets, describe_asset)
    except IntegrityError:
        if duplicates := find_duplicate_serials(context, [asset.serial for asset in assets], serial_path):
            raise build_duplicate_error(duplicates) from None
        raise
    return [asset.id for asset in assets]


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
