from decimal import Decimal

from triveni.billing.schemas import Dues
from triveni.core.schemas import Schema
from triveni.insurance.schemas import InsuranceSummary
from triveni.leads.schemas import Pipeline
from triveni.tickets.schemas import TicketSummary


class Dashboard(Schema):
    """Every figure counts only the records that the caller can see."""

    pipeline: Pipeline
    dues: Dues
    has_invoices: bool
    customer_count: int
    received_this_month: Decimal
    spent_this_month: Decimal
    has_expenses: bool
    tickets: TicketSummary
    insurance: InsuranceSummary | None
