from typing import Any
from uuid import UUID

from sqlalchemy import delete

from triveni.auth.models import DeviceSession, OtpChallenge
from triveni.auth.otp import DELIVER_OTP_JOB, generate_code
from triveni.core.context import Context
from triveni.gateways.protocols import Gateways
from triveni.gateways.system_messages import send_system_message
from triveni.runtime.resources import Runtime

SUBJECT_BY_LANGUAGE = {"en": "Your Triveni code", "hi": "आपका Triveni कोड"}
BODY_BY_LANGUAGE = {
    "en": "{code} is your Triveni code. It works for 10 minutes. Do not share it with anyone.",
    "hi": "{code} आपका Triveni कोड है। यह 10 मिनट चलेगा। किसी को न बताएँ।",
}


def deliver_otp(context: Context, gateways: Gateways, payload: dict[str, Any]) -> None:
    challenge = context.session.get(OtpChallenge, UUID(payload["challenge_id"]), with_for_update=True)
    if challenge is None or challenge.expires_at <= context.now:
        return
    body = BODY_BY_LANGUAGE[payload["language"]].format(code=generate_code(context, challenge))
    send_system_message(gateways, challenge.identifier, SUBJECT_BY_LANGUAGE[payload["language"]], body)


def purge_expired_credentials(runtime: Runtime) -> None:
    with runtime.begin_transaction() as context:
        context.session.execute(delete(OtpChallenge).where(OtpChallenge.expires_at <= context.now))
        context.session.execute(delete(DeviceSession).where(DeviceSession.expires_at <= context.now))


JOB_HANDLERS = {DELIVER_OTP_JOB: deliver_otp}
