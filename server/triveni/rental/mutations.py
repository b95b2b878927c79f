from typing import Literal

from triveni.companies.context import CompanyContext
from triveni.companies.mutations import BaseMutation
from triveni.rental.assets.schemas import AssetCreate, AssetUpdate
from triveni.rental.assets.service import create_asset, update_asset


class AssetCreateMutation(BaseMutation):
    type: Literal["asset.create"]
    payload: AssetCreate

    def apply_write(self, context: CompanyContext) -> int:
        return create_asset(context, self.add_record_id(self.payload)).status


class AssetUpdateMutation(BaseMutation):
    type: Literal["asset.update"]
    payload: AssetUpdate

    def apply_write(self, context: CompanyContext) -> int:
        update_asset(context, self.record_id, self.payload)
        return 200


RentalMutation = AssetCreateMutation | AssetUpdateMutation
