from typing import Literal

from triveni.billing.drafts import create_draft, update_draft
from triveni.billing.payments import record_payment
from triveni.billing.schemas import InvoiceCreate, InvoiceUpdate, PaymentCreate
from triveni.companies.context import CompanyContext
from triveni.companies.mutations import BaseMutation


class InvoiceCreateMutation(BaseMutation):
    type: Literal["invoice.create"]
    payload: InvoiceCreate

    def apply_write(self, context: CompanyContext) -> int:
        return create_draft(context, self.add_record_id(self.payload)).status


class InvoiceUpdateMutation(BaseMutation):
    type: Literal["invoice.update"]
    payload: InvoiceUpdate

    def apply_write(self, context: CompanyContext) -> int:
        update_draft(context, self.record_id, self.payload)
        return 200


class PaymentCreateMutation(BaseMutation):
    type: Literal["payment.create"]
    payload: PaymentCreate

    def apply_write(self, context: CompanyContext) -> int:
        return record_payment(context, self.add_record_id(self.payload)).status


BillingMutation = InvoiceCreateMutation | InvoiceUpdateMutation | PaymentCreateMutation
