from decimal import Decimal

from triveni.billing.schemas import Dues
from triveni.core.schemas import Schema
from triveni.insurance.schemas import CustomerPolicySummary


class CustomerOverview(Schema):
    dues: Dues
    billed_amount: Decimal
    paid_amount: Decimal
    invoice_count: int
    lead_count: int
    open_ticket_count: int
    open_task_count: int
    policies: CustomerPolicySummary
