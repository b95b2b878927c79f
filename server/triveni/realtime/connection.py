import datetime as dt
from collections.abc import Callable
from typing import TypeVar
from uuid import UUID

import anyio
from anyio.streams.memory import MemoryObjectReceiveStream
from fastapi import WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from redis import RedisError

from triveni.auth.tokens import AccessClaims
from triveni.core.context import Context
from triveni.core.error_responses import convert_validation_errors
from triveni.core.errors import ApiError
from triveni.core.live_events import LiveEnvelope
from triveni.core.schemas import Schema
from triveni.realtime import service
from triveni.realtime.hub import EventHub, MissedEventsError
from triveni.realtime.schemas import MessageAckEvent, MessageSendEvent, ReadyEvent
from triveni.realtime.tokens import redeem_socket_token
from triveni.runtime.dependencies import run_with_connection
from triveni.runtime.resources import Runtime

ResultT = TypeVar("ResultT")

HEARTBEAT_INTERVAL_SECONDS = 30
# A message's `updated_at` is its transaction's start time, which can be well before its commit.
CATCH_UP_OVERLAP = dt.timedelta(minutes=1)


class FrameIdentity(Schema):
    client_id: UUID


class Connection:
    """One user's socket."""

    def __init__(self, websocket: WebSocket, claims: AccessClaims) -> None:
        self.websocket = websocket
        self.claims = claims
        self.runtime: Runtime = websocket.app.state.runtime

    async def run_transaction(self, function: Callable[[Context], ResultT]) -> ResultT:
        def run_function() -> ResultT:
            with self.runtime.begin_transaction() as context:
                return function(context)

        return await run_with_connection(self.websocket, run_function)

    async def send_event(self, event: Schema) -> None:
        await self.websocket.send_text(event.model_dump_json(by_alias=True))

    async def send_heartbeats(self) -> None:
        while True:
            await self.send_event(ReadyEvent(since=self.runtime.gateways.clock.get_current_time() - CATCH_UP_OVERLAP))
            await anyio.sleep(HEARTBEAT_INTERVAL_SECONDS)

    async def forward_envelopes(self, envelopes: list[LiveEnvelope]) -> None:
        events = await self.run_transaction(
            lambda context: service.list_visible_events(context, self.claims, envelopes)
        )
        for event in events:
            await self.websocket.send_json(event)

    async def forward_events(self, stream: MemoryObjectReceiveStream[LiveEnvelope]) -> None:
        async for first_envelope in stream:
            # Envelopes that arrived during the previous check share one, so a busy company costs few statements.
            batch = [first_envelope, *(stream.receive_nowait() for _ in range(stream.statistics().current_buffer_used))]
            if own_envelopes := [envelope for envelope in batch if envelope.user_id in (None, self.claims.user_id)]:
                await self.forward_envelopes(own_envelopes)
        raise MissedEventsError

    async def handle_frame(self, frame: str | bytes) -> MessageAckEvent:
        client_id = None
        try:
            client_id = FrameIdentity.model_validate_json(frame).client_id
            event = MessageSendEvent.model_validate_json(frame)
            message = await self.run_transaction(
                lambda context: service.send_socket_message(context, self.claims, event)
            )
        except ValidationError as error:
            return MessageAckEvent(
                client_id=client_id, status=422, error=convert_validation_errors(error.errors(), path_start_index=0)
            )
        except ApiError as error:
            return MessageAckEvent(client_id=client_id, status=error.status, error=error)
        return MessageAckEvent(client_id=client_id, message=message)

    async def answer_frames(self) -> None:
        while (frame := await self.websocket.receive())["type"] != "websocket.disconnect":
            await self.send_event(await self.handle_frame(frame.get("text") or frame.get("bytes") or ""))

    async def serve_events(self) -> None:
        hub: EventHub = self.websocket.app.state.event_hub
        company_ids = await self.run_transaction(lambda context: service.list_company_ids(context, self.claims))
        async with (
            hub.subscribe_companies(self.runtime.settings, company_ids) as envelopes,
            anyio.create_task_group() as tasks,
        ):
            tasks.start_soon(self.send_heartbeats)
            tasks.start_soon(self.forward_events, envelopes)
            await self.answer_frames()
            tasks.cancel_scope.cancel()


async def serve_socket(websocket: WebSocket, token: str) -> None:
    try:
        claims = await run_in_threadpool(redeem_socket_token, websocket.app.state.runtime, token)
        await websocket.accept()
        await Connection(websocket, claims).serve_events()
    except* ApiError:
        await websocket.close(status.WS_1008_POLICY_VIOLATION)
    except* (MissedEventsError, RedisError):
        await websocket.close(status.WS_1013_TRY_AGAIN_LATER)
    except* WebSocketDisconnect:
        pass
