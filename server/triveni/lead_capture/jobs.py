from typing import Any
from uuid import UUID

from triveni.core.context import Context
from triveni.gateways.protocols import Gateways
from triveni.lead_capture.deliveries import PROCESS_DELIVERY_JOB
from triveni.lead_capture.processing import process_delivery


def process_stored_delivery(context: Context, gateways: Gateways, payload: dict[str, Any]) -> None:
    process_delivery(context, UUID(payload["id"]))


JOB_HANDLERS = {PROCESS_DELIVERY_JOB: process_stored_delivery}
