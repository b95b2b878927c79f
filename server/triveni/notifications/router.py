from typing import Annotated

from fastapi import APIRouter, Query

from triveni.auth.dependencies import ClaimsDep
from triveni.companies.context import CompanyContext
from triveni.companies.routing import COMPANY_PATH, CompanyRoute
from triveni.core.pagination import Page, PageQuery
from triveni.notifications import devices, inbox
from triveni.notifications.schemas import (
    NotificationPreferences,
    NotificationRead,
    PushRegistration,
    ReadMarker,
    UnreadCount,
)
from triveni.runtime.dependencies import ContextDep

router = APIRouter(tags=["notifications"], route_class=CompanyRoute)


@router.put("/me/push-token", status_code=204)
def register_push_token(claims: ClaimsDep, context: ContextDep, payload: PushRegistration) -> None:
    devices.register_device(context, claims, payload)


@router.get(f"{COMPANY_PATH}/notifications")
def list_notifications(context: CompanyContext, query: Annotated[PageQuery, Query()]) -> Page[NotificationRead]:
    return Page[NotificationRead].model_validate(inbox.list_notifications(context, query))


@router.get(f"{COMPANY_PATH}/notifications/unread-count")
def count_unread_notifications(context: CompanyContext) -> UnreadCount:
    return inbox.count_unread(context)


@router.post(f"{COMPANY_PATH}/notifications/read", status_code=204)
def mark_notifications_read(context: CompanyContext, payload: ReadMarker) -> None:
    inbox.mark_read(context, payload)


@router.get(f"{COMPANY_PATH}/notification-preferences")
def get_notification_preferences(context: CompanyContext) -> NotificationPreferences:
    return inbox.get_preferences(context)


@router.put(f"{COMPANY_PATH}/notification-preferences", status_code=204)
def set_notification_preferences(context: CompanyContext, payload: NotificationPreferences) -> None:
    inbox.set_preferences(context, payload)
