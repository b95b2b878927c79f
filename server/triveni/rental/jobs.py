from typing import Any
from uuid import UUID

from triveni.core.context import Context
from triveni.gateways.protocols import Gateways
from triveni.rental.invoicing.runs import BILL_NEXT_CUSTOMER_JOB, advance_billing_run


def bill_next_customer(context: Context, gateways: Gateways, payload: dict[str, Any]) -> None:
    advance_billing_run(context, UUID(payload["id"]))


JOB_HANDLERS = {BILL_NEXT_CUSTOMER_JOB: bill_next_customer}
