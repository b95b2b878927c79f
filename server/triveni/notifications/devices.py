from sqlalchemy import delete, or_

from triveni.auth.sessions import get_session_user
from triveni.auth.tokens import AccessClaims
from triveni.core.context import Context
from triveni.core.outbox import enqueue_job
from triveni.notifications.models import PushDevice
from triveni.notifications.schemas import PushRegistration

REGISTER_DEVICE_JOB = "notifications.register_device"


def register_device(context: Context, claims: AccessClaims, registration: PushRegistration) -> None:
    """A token belongs to the last session that registered it, so a phone's previous user gets no more pushes there."""
    user = get_session_user(context, claims)
    context.acquire_lock(f"push_token:{registration.token}")
    is_replaced = or_(PushDevice.token == registration.token, PushDevice.device_session_id == claims.device_session_id)
    context.session.execute(delete(PushDevice).where(is_replaced))
    context.session.add(
        PushDevice(**registration.model_dump(), device_session_id=claims.device_session_id, user_id=user.id)
    )
    enqueue_job(context, REGISTER_DEVICE_JOB, {"device_session_id": str(claims.device_session_id)})
