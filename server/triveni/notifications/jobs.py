from typing import Any
from uuid import UUID

from sqlalchemy import select

from triveni.companies.context import build_member_context
from triveni.companies.memberships import find_membership
from triveni.core.context import Context
from triveni.gateways.protocols import Gateways, PushPayload, PushToken
from triveni.notifications.devices import REGISTER_DEVICE_JOB
from triveni.notifications.headlines import HEADLINES
from triveni.notifications.models import Notification, PushDevice
from triveni.notifications.schemas import NotificationRead
from triveni.notifications.service import PUSH_NOTIFICATION_JOB
from triveni.notifications.visibility import select_visible_notifications
from triveni.reminders.models import select_reminded_session_ids

LINK_FIELD_NAMES = {"id", "company_id", "kind", "record_type", "record_id"}


def register_device(context: Context, gateways: Gateways, payload: dict[str, Any]) -> None:
    device = context.session.get(PushDevice, UUID(payload["device_session_id"]))
    if device and gateways.push:
        gateways.push.register(PushToken.model_validate(device))


def is_visible_to_recipient(context: Context, notification: Notification) -> bool:
    membership = find_membership(context, notification.company_id, notification.user_id)
    if membership is None or not membership.active:
        return False
    notifications = select_visible_notifications(build_member_context(context, membership))
    return context.session.scalar(notifications.filter_by(id=notification.id)) is not None


def push_notification(context: Context, gateways: Gateways, payload: dict[str, Any]) -> None:
    notification = context.session.get(Notification, UUID(payload["id"]))
    if notification is None or gateways.push is None:
        return
    needs_push = PushDevice.device_session_id.not_in(select_reminded_session_ids(notification.deduplication_key))
    devices = context.session.scalars(
        select(PushDevice).filter_by(user_id=notification.user_id).where(needs_push)
    ).all()
    if not devices or not is_visible_to_recipient(context, notification):
        return
    push_payload = PushPayload(
        notification_id=notification.id,
        company_id=notification.company_id,
        tokens=devices,
        title=HEADLINES[notification.kind][devices[0].language],
        body=notification.title,
        data=NotificationRead.model_validate(notification).model_dump(
            mode="json", by_alias=True, include=LINK_FIELD_NAMES
        ),
    )
    gateways.push.notify(notification.user_id, push_payload)


JOB_HANDLERS = {PUSH_NOTIFICATION_JOB: push_notification, REGISTER_DEVICE_JOB: register_device}
