from typing import Any

from triveni.core.context import Context
from triveni.gateways.protocols import CompanyEnvelope, Gateways
from triveni.onboarding.support import DELIVER_SUPPORT_REQUEST_JOB


def deliver_support_request(context: Context, gateways: Gateways, payload: dict[str, Any]) -> None:
    envelope = CompanyEnvelope.model_validate(payload["envelope"])
    gateways.mailer.send(payload["to"], payload["subject"], payload["body"], envelope)


JOB_HANDLERS = {DELIVER_SUPPORT_REQUEST_JOB: deliver_support_request}
