"""The messenger gateway's status and inbound callbacks, which may be batched, repeated and out of order."""

import hmac

from pydantic import TypeAdapter, ValidationError
from sqlalchemy import select

from triveni.companies.context import CompanyContext
from triveni.companies.system_context import find_system_context
from triveni.core.context import Context
from triveni.core.error_responses import convert_validation_errors
from triveni.core.errors import ApiError, ErrorCode, NotFoundError, UnauthorizedError
from triveni.core.records import lock_record
from triveni.core.settings import Settings
from triveni.gateways.signed_http import SIGNATURE_HEADER, sign_body
from triveni.messaging.inbound import receive_message
from triveni.messaging.models import Direction, Message, MessageStatus
from triveni.messaging.schemas import CallbackBatch, CallbackReceipt, GatewayEvent, StatusCallback
from triveni.messaging.statuses import advance_status, parse_failure_reason
from triveni.runtime.resources import Runtime

EVENT_ADAPTER: TypeAdapter[GatewayEvent] = TypeAdapter(GatewayEvent)


def check_signature(settings: Settings, body: bytes, signature: str) -> None:
    secret = settings.messenger_secret
    if secret is None or not hmac.compare_digest(
        sign_body(secret.get_secret_value(), body).encode(), signature.encode()
    ):
        raise UnauthorizedError(ErrorCode.INVALID_SIGNATURE, f"{SIGNATURE_HEADER} does not match the body")


def apply_status(context: CompanyContext, callback: StatusCallback) -> None:
    outbound_messages = select(Message).filter_by(company_id=context.company_id, direction=Direction.OUT)
    message = lock_record(context, outbound_messages, callback.message_id)
    # A late failure of an earlier attempt must not fail the retry.
    if callback.status != MessageStatus.FAILED or callback.provider_id == message.provider_id:
        advance_status(context, message, callback.status, parse_failure_reason(callback.reason))


def apply_event(context: Context, event: GatewayEvent) -> None:
    company_context = find_system_context(context, event.company_id)
    if company_context is None:
        raise NotFoundError(f"companyId={event.company_id} does not exist")
    if isinstance(event, StatusCallback):
        apply_status(company_context, event)
    else:
        receive_message(company_context, event)


def apply_callbacks(runtime: Runtime, body: bytes) -> CallbackReceipt:
    """Commit each event by itself, so that an invalid one loses no other."""
    try:
        batch = CallbackBatch.model_validate_json(body)
    except ValidationError as error:
        raise convert_validation_errors(error.errors(), path_start_index=0) from None
    invalid_indexes = []
    for index, event_fields in enumerate(batch.events):
        try:
            with runtime.begin_transaction() as context:
                apply_event(context, EVENT_ADAPTER.validate_python(event_fields))
        except (ValidationError, ApiError):
            invalid_indexes.append(index)
    return CallbackReceipt(invalid_indexes=invalid_indexes)
