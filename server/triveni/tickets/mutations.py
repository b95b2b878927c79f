from typing import Literal

from triveni.companies.context import CompanyContext
from triveni.companies.mutations import BaseMutation
from triveni.tickets.schemas import TicketCreate, TicketUpdate
from triveni.tickets.service import create_ticket, update_ticket


class TicketCreateMutation(BaseMutation):
    type: Literal["ticket.create"]
    payload: TicketCreate

    def apply_write(self, context: CompanyContext) -> int:
        return create_ticket(context, self.add_record_id(self.payload)).status


class TicketUpdateMutation(BaseMutation):
    type: Literal["ticket.update"]
    payload: TicketUpdate

    def apply_write(self, context: CompanyContext) -> int:
        update_ticket(context, self.record_id, self.payload)
        return 200


TicketMutation = TicketCreateMutation | TicketUpdateMutation
