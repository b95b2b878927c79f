"""One row is one asset on rent. The rows of a customer, start date and basis share a challan."""

import datetime as dt
from collections.abc import Sequence

from triveni.companies.context import CompanyContext
from triveni.core.bulk_sql import match_ids
from triveni.core.errors import FieldErrorCode
from triveni.core.money import ZERO
from triveni.imports.importers.assets import build_asset_payload, lock_assets_by_serial
from triveni.imports.importers.base import Importer, Insertion
from triveni.imports.importers.customer_linking import CustomerLinker
from triveni.imports.problems import RefusedRowError, RowReason, SkippedRowError
from triveni.imports.rows import ImportPlan, RowValues
from triveni.rental.assets.schemas import AssetCreate
from triveni.rental.assets.service import insert_assets
from triveni.rental.challans.availability import load_free_dates
from triveni.rental.challans.issuing import check_rental, get_asset_rate, insert_challans
from triveni.rental.challans.schemas import RentalCreate
from triveni.rental.models import Asset, AssetStatus, Basis, Challan, ChallanLine, ChallanStatus
from triveni.rental.tariffs import check_date_distance
from triveni.rental.visibility import select_visible_lines


class RentalImporter(Importer):
    def __init__(self, context: CompanyContext, plan: ImportPlan, rows: Sequence[RowValues]) -> None:
        super().__init__(context, plan, rows)
        self.linker = CustomerLinker(context, plan, rows)
        self.assets = lock_assets_by_serial(context, rows)
        self.new_assets: list[AssetCreate] = []
        self.rentals: dict[tuple[object, ...], RentalCreate] = {}
        self.claimed_serials: set[str] = set()
        serials_by_id = {asset.id: serial for serial, asset in self.assets.items()}
        self.free_dates = load_free_dates(context, serials_by_id)
        lines = context.session.execute(
            select_visible_lines(context)
            .with_only_columns(ChallanLine.asset_id, Challan.customer_id, ChallanLine.start_date)
            .where(match_ids(ChallanLine.asset_id, serials_by_id), Challan.status != ChallanStatus.CANCELLED)
        )
        self.line_keys = {(serials_by_id[line.asset_id], line.customer_id, line.start_date) for line in lines}

    def check_available(self, serial: str, start_date: dt.date) -> None:
        asset = self.assets.get(serial)
        if serial in self.claimed_serials or (asset and start_date < self.free_dates.get(asset.id, dt.date.min)):
            raise RefusedRowError("serial", FieldErrorCode.ASSET_ALREADY_RENTED)
        if asset and asset.status != AssetStatus.AVAILABLE:
            raise RefusedRowError("serial", FieldErrorCode.ASSET_UNAVAILABLE)

    def infer_basis(self, values: RowValues) -> Basis:
        if "contractAmount" in values:
            return Basis.CONTRACT
        if ("dailyRate" in values) != ("monthlyRate" in values) and "rate" not in values:
            return Basis.DAILY if "dailyRate" in values else Basis.MONTHLY
        return self.options.basis

    def fill_rate(self, values: RowValues, asset: Asset | None) -> str:
        """Put the rate under the key of its basis, and return that key."""
        basis = values.setdefault("basis", self.infer_basis(values))
        rate_key = "dailyRate" if basis == Basis.DAILY else "monthlyRate"
        if "rate" in values:
            values.setdefault(rate_key, values.pop("rate"))
        if asset:
            values.setdefault(rate_key, get_asset_rate(asset, basis))
        if rate_key not in values and basis != Basis.CONTRACT:
            raise RefusedRowError("rate", FieldErrorCode.REQUIRED)
        return rate_key

    def fill_billed_date(self, values: RowValues) -> None:
        """The day before the start, or a default before it, means that nothing has been billed."""
        if "billedUpTo" in values and (values["startDate"] - values["billedUpTo"]).days > 1:
            raise RefusedRowError("billedUpTo", FieldErrorCode.BEFORE_RENTAL_START)
        billed_up_to = values.pop("billedUpTo", self.options.billed_up_to)
        if billed_up_to and billed_up_to >= values["startDate"]:
            values["billedUpTo"] = billed_up_to

    def add_rental(self, rental: RentalCreate) -> None:
        # A contract amount is that of its row, so each contract row has a challan of its own.
        contract_key = rental.lines[0].asset_id if rental.basis == Basis.CONTRACT else None
        key = (rental.customer_id, rental.date, rental.basis, rental.delivery_address, contract_key)
        if key in self.rentals:
            self.rentals[key].lines += rental.lines
        else:
            self.rentals[key] = rental

    def add_row(self, values: RowValues) -> None:
        if values.pop("returnDate", dt.date.max) <= self.context.today:
            raise SkippedRowError(RowReason.ALREADY_RETURNED)
        serial, start_date = values["serial"].lower(), values["startDate"]
        link = self.linker.link_customer(values)
        if (serial, link.id, start_date) in self.line_keys:
            raise SkippedRowError(RowReason.ALREADY_EXISTS)
        self.check_available(serial, start_date)
        check_date_distance(self.context, "startDate", start_date)
        rate_key = self.fill_rate(values, self.assets.get(serial))
        self.fill_billed_date(values)
        asset = self.assets.get(serial) or build_asset_payload(self.plan, values | {"note": None}, ZERO)
        line = values | {"assetId": asset.id, "rate": values.get(rate_key)}
        rental = RentalCreate.model_validate(values | {"customerId": link.id, "date": start_date, "lines": [line]})
        check_rental(self.context, rental)

        if isinstance(asset, AssetCreate):
            self.new_assets.append(asset)
        self.add_rental(rental)
        self.claimed_serials.add(serial)
        self.line_keys.add((serial, link.id, start_date))
        self.linker.accept_link(link)

    def insert_records(self) -> Insertion:
        new_customers = self.linker.insert_customers()
        insert_assets(self.context, self.new_assets)
        insert_challans(self.context, list(self.rentals.values()))
        return Insertion(new_customers)
