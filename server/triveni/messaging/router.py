from typing import Annotated

from fastapi import APIRouter, Header, Query, Response

from triveni.companies.context import CompanyContext
from triveni.companies.routing import COMPANY_PATH, CompanyRoute, RecordId
from triveni.core.pagination import Page, PageQuery
from triveni.gateways.signed_http import SIGNATURE_HEADER
from triveni.messaging import (
    callbacks,
    channels,
    conversations,
    delivery,
    queries,
    sending,
    templates,
    unsubscribe_routes,
)
from triveni.messaging.schemas import (
    CallbackReceipt,
    ChannelState,
    ChannelTest,
    ContactChannel,
    ContactReference,
    ConversationQuery,
    ConversationRead,
    MessageContent,
    MessageCreate,
    MessageQuery,
    MessageRead,
    MessageTarget,
    TemplateCreate,
    TemplateRead,
    TemplateUpdate,
    TemplateVariable,
)
from triveni.messaging.variables import VARIABLES
from triveni.notifications.schemas import UnreadCount
from triveni.runtime.dependencies import RawBodyDep, ReservedRuntimeDep, RuntimeDep

router = APIRouter(tags=["messaging"], route_class=CompanyRoute)
router.include_router(unsubscribe_routes.router)


@router.get(f"{COMPANY_PATH}/messages")
def list_messages(context: CompanyContext, query: Annotated[MessageQuery, Query()]) -> Page[MessageRead]:
    return Page[MessageRead].model_validate(queries.list_messages(context, query))


@router.post(f"{COMPANY_PATH}/messages", status_code=201)
def send_message(context: CompanyContext, payload: MessageCreate, response: Response) -> MessageRead:
    result = sending.send_message(context, payload)
    response.status_code = result.status
    return MessageRead.model_validate(result.record)


@router.post(f"{COMPANY_PATH}/messages/preview")
def preview_message(context: CompanyContext, payload: MessageCreate) -> MessageContent:
    return sending.preview_message(context, payload)


@router.post(COMPANY_PATH + "/messages/{id}/retry")
def retry_message(context: CompanyContext, message_id: RecordId) -> MessageRead:
    return MessageRead.model_validate(sending.retry_message(context, message_id))


@router.post(f"{COMPANY_PATH}/manual-messages", status_code=204)
def log_manual_message(context: CompanyContext, payload: MessageTarget) -> None:
    sending.log_manual_message(context, payload)


@router.get(f"{COMPANY_PATH}/conversations")
def list_conversations(context: CompanyContext, query: Annotated[ConversationQuery, Query()]) -> Page[ConversationRead]:
    return conversations.list_conversations(context, query)


@router.get(f"{COMPANY_PATH}/conversations/unread-count")
def count_unread_conversations(context: CompanyContext) -> UnreadCount:
    return conversations.count_unread_conversations(context)


@router.post(f"{COMPANY_PATH}/conversations/read", status_code=204)
def mark_thread_read(context: CompanyContext, payload: ContactReference) -> None:
    conversations.mark_thread_read(context, payload)


@router.get(f"{COMPANY_PATH}/channels")
def list_channels(context: CompanyContext, query: Annotated[ContactReference, Query()]) -> Page[ChannelState]:
    return Page(items=channels.list_channel_states(context, query), next_cursor=None)


@router.post(f"{COMPANY_PATH}/channels/test", status_code=204)
def send_test_message(context: CompanyContext, runtime: RuntimeDep, payload: ChannelTest) -> None:
    runtime.rate_limiter.count_attempt(context.settings.test_message_limit_per_user, f"test_message:{context.user_id}")
    delivery.send_test_message(context, runtime.gateways, payload.channel)


@router.post(f"{COMPANY_PATH}/consents", status_code=204)
def record_consent(context: CompanyContext, payload: ContactChannel) -> None:
    """Record that the contact has newly agreed to the channel. This also ends an earlier STOP."""
    channels.record_consent(context, payload)


@router.get(f"{COMPANY_PATH}/templates")
def list_templates(context: CompanyContext, query: Annotated[PageQuery, Query()]) -> Page[TemplateRead]:
    return Page[TemplateRead].model_validate(templates.list_templates(context, query))


@router.get(f"{COMPANY_PATH}/template-variables")
def list_template_variables(context: CompanyContext) -> Page[TemplateVariable]:
    return Page(items=VARIABLES, next_cursor=None)


@router.post(f"{COMPANY_PATH}/templates", status_code=201)
def create_template(context: CompanyContext, payload: TemplateCreate, response: Response) -> TemplateRead:
    result = templates.create_template(context, payload)
    response.status_code = result.status
    return TemplateRead.model_validate(result.record)


@router.patch(COMPANY_PATH + "/templates/{id}")
def update_template(context: CompanyContext, template_id: RecordId, payload: TemplateUpdate) -> TemplateRead:
    return TemplateRead.model_validate(templates.update_template(context, template_id, payload))


@router.post("/gateway/messenger")
def receive_gateway_callbacks(
    body: RawBodyDep, runtime: ReservedRuntimeDep, signature: Annotated[str, Header(alias=SIGNATURE_HEADER)] = ""
) -> CallbackReceipt:
    """Status and inbound events from the operator's gateway. `docs/integrations.md` has the format."""
    callbacks.check_signature(runtime.settings, body, signature)
    return callbacks.apply_callbacks(runtime, body)
