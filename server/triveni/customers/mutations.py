from typing import Literal

from triveni.companies.context import CompanyContext
from triveni.companies.mutations import BaseMutation
from triveni.customers.schemas import CustomerCreate, CustomerUpdate
from triveni.customers.service import create_customer, update_customer


class CustomerCreateMutation(BaseMutation):
    type: Literal["customer.create"]
    payload: CustomerCreate

    def apply_write(self, context: CompanyContext) -> int:
        return create_customer(context, self.add_record_id(self.payload)).status


class CustomerUpdateMutation(BaseMutation):
    type: Literal["customer.update"]
    payload: CustomerUpdate

    def apply_write(self, context: CompanyContext) -> int:
        update_customer(context, self.record_id, self.payload)
        return 200


CustomerMutation = CustomerCreateMutation | CustomerUpdateMutation
