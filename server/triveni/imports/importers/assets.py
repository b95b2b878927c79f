from collections import defaultdict
from collections.abc import Sequence
from decimal import Decimal
from uuid import uuid4

from triveni.companies.context import CompanyContext
from triveni.core.bulk_sql import match_texts
from triveni.core.errors import FieldErrorCode
from triveni.core.money import ZERO, round_money
from triveni.custom_fields.models import CustomEntity
from triveni.imports.cells.text import build_text_key
from triveni.imports.importers.base import Importer, Insertion, build_custom_values, collect_values
from triveni.imports.problems import RefusedRowError, RowReason, SkippedRowError
from triveni.imports.rows import ImportPlan, RowValues
from triveni.rental.assets.categories import HSN_BY_CATEGORY, normalize_category
from triveni.rental.assets.schemas import AssetCreate
from triveni.rental.assets.service import insert_assets
from triveni.rental.challans.availability import set_asset_status
from triveni.rental.models import Asset, AssetStatus
from triveni.rental.visibility import select_visible_assets

DAYS_PER_MONTH = 30


def lock_assets_by_serial(context: CompanyContext, rows: Sequence[RowValues]) -> dict[str, Asset]:
    """Return the existing assets that `rows` name, by their serial in lower case."""
    assets = context.session.scalars(
        select_visible_assets(context)
        .where(match_texts(Asset.sort_serial, map(str.lower, collect_values(rows, "serial"))))
        .order_by(Asset.id)
        .with_for_update(key_share=True)
    )
    return {asset.serial.lower(): asset for asset in assets}


def build_asset_payload(plan: ImportPlan, values: RowValues, default_monthly_rate: Decimal) -> AssetCreate:
    """A missing daily or monthly rate is calculated from the other."""
    daily_rate = values.get("dailyRate")
    monthly_rate = values.get(
        "monthlyRate", default_monthly_rate if daily_rate is None else daily_rate * DAYS_PER_MONTH
    )
    fields = values | {
        "id": uuid4(),
        "monthlyRate": monthly_rate,
        "dailyRate": round_money(monthly_rate / DAYS_PER_MONTH) if daily_rate is None else daily_rate,
        "custom": build_custom_values(plan, CustomEntity.ASSET, values),
    }
    if category := values.get("category", plan.options.category):
        built_in_category = normalize_category(category)
        fields["category"] = built_in_category if built_in_category in HSN_BY_CATEGORY else category
    return AssetCreate.model_validate(fields)


class AssetImporter(Importer):
    def __init__(self, context: CompanyContext, plan: ImportPlan, rows: Sequence[RowValues]) -> None:
        super().__init__(context, plan, rows)
        self.models_by_serial = {serial: asset.model for serial, asset in lock_assets_by_serial(context, rows).items()}
        self.payloads_by_status: dict[AssetStatus, list[AssetCreate]] = defaultdict(list)

    def add_row(self, values: RowValues) -> None:
        if known_model := self.models_by_serial.get(values["serial"].lower()):
            if build_text_key(known_model) != build_text_key(values["model"]):
                raise RefusedRowError("serial", FieldErrorCode.DUPLICATE)
            raise SkippedRowError(RowReason.ALREADY_EXISTS)
        if "rate" in values:
            values.setdefault("monthlyRate", values.pop("rate"))
        payload = build_asset_payload(self.plan, values, self.options.monthly_rate or ZERO)
        values |= payload.model_dump(by_alias=True, include={"category", "monthly_rate", "daily_rate"})
        self.payloads_by_status[values.get("status", AssetStatus.AVAILABLE)].append(payload)
        self.models_by_serial[payload.serial.lower()] = payload.model

    def insert_records(self) -> Insertion:
        for status, payloads in self.payloads_by_status.items():
            asset_ids = insert_assets(self.context, payloads)
            if status != AssetStatus.AVAILABLE:
                set_asset_status(self.context, asset_ids, status)
        return Insertion()
