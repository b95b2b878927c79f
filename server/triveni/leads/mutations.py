from typing import Literal

from triveni.companies.context import CompanyContext
from triveni.companies.mutations import BaseMutation
from triveni.leads.conversion import convert_lead
from triveni.leads.schemas import LeadConversion, LeadCreate, LeadUpdate
from triveni.leads.service import create_lead, update_lead


class LeadCreateMutation(BaseMutation):
    type: Literal["lead.create"]
    payload: LeadCreate

    def apply_write(self, context: CompanyContext) -> int:
        return create_lead(context, self.add_record_id(self.payload)).status


class LeadUpdateMutation(BaseMutation):
    type: Literal["lead.update"]
    payload: LeadUpdate

    def apply_write(self, context: CompanyContext) -> int:
        update_lead(context, self.record_id, self.payload)
        return 200


class LeadConvertMutation(BaseMutation):
    type: Literal["lead.convert"]
    payload: LeadConversion

    def apply_write(self, context: CompanyContext) -> int:
        convert_lead(context, self.record_id, self.payload)
        return 200


LeadMutation = LeadCreateMutation | LeadUpdateMutation | LeadConvertMutation
