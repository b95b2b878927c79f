import datetime as dt
from decimal import Decimal
from uuid import UUID

from triveni.core.money import PositiveMoney
from triveni.core.pagination import PageQuery
from triveni.core.schemas import CreateSchema, Date, OptionalShortText, Schema
from triveni.ledger.models import PaymentMode


class PremiumPaymentCreate(CreateSchema):
    """`dueDate` names the instalment. The default is the first premium or the next instalment, whichever is nearer."""

    policy_id: UUID
    amount: PositiveMoney
    date: Date
    mode: PaymentMode
    due_date: Date | None = None
    ref: OptionalShortText = None


class PremiumPaymentRead(Schema):
    id: UUID
    policy_id: UUID
    amount: Decimal
    date: dt.date
    mode: PaymentMode
    due_date: dt.date | None = None
    ref: str | None = None


class PremiumPaymentQuery(PageQuery):
    policy_id: UUID | None = None
