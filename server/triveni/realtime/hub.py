"""One Redis subscription that feeds every socket of an API process."""

import asyncio
from collections.abc import AsyncIterator, Iterable
from contextlib import asynccontextmanager
from uuid import UUID

import anyio
from anyio.streams.memory import MemoryObjectReceiveStream, MemoryObjectSendStream
from redis import RedisError
from redis.asyncio import Redis
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff

from triveni.core.live_events import LiveEnvelope, get_event_channel
from triveni.core.settings import Settings

MAX_BUFFERED_EVENT_COUNT = 1000


class MissedEventsError(Exception):
    """Closes the socket, so that the client reconnects and catches up."""


class EventHub:
    """A subscriber's stream ends when it may have missed an event: Redis failed, or its buffer filled up."""

    def __init__(self) -> None:
        self.company_ids_by_stream: dict[MemoryObjectSendStream[LiveEnvelope], set[UUID]] = {}
        self.reader: asyncio.Task[None] | None = None
        self.reader_started = asyncio.Event()

    def close_stream(self, stream: MemoryObjectSendStream[LiveEnvelope]) -> None:
        stream.close()
        self.company_ids_by_stream.pop(stream, None)
        if self.reader and not self.company_ids_by_stream:
            self.reader.cancel()
            self.reader = None

    def distribute_envelope(self, envelope: LiveEnvelope) -> None:
        for stream, company_ids in list(self.company_ids_by_stream.items()):
            if envelope.company_id in company_ids:
                try:
                    stream.send_nowait(envelope)
                except anyio.WouldBlock:
                    self.close_stream(stream)

    async def read_events(self, settings: Settings, reader_started: asyncio.Event) -> None:
        # No retry, because a silent reconnect would hide lost events.
        redis = Redis.from_url(
            settings.redis_url, retry=Retry(NoBackoff(), 0), socket_timeout=None, socket_keepalive=True
        )
        try:
            async with redis, redis.pubsub() as subscription:
                await subscription.subscribe(get_event_channel(settings))
                # The first message is Redis's confirmation.
                await subscription.get_message(timeout=None)
                reader_started.set()
                async for publication in subscription.listen():
                    self.distribute_envelope(LiveEnvelope.model_validate_json(publication["data"]))
        except (RedisError, ValueError):
            reader_started.set()
            for stream in list(self.company_ids_by_stream):
                self.close_stream(stream)

    @asynccontextmanager
    async def subscribe_companies(
        self, settings: Settings, company_ids: Iterable[UUID]
    ) -> AsyncIterator[MemoryObjectReceiveStream[LiveEnvelope]]:
        """Yield the companies' events, once none that is published can be missed."""
        send_stream, receive_stream = anyio.create_memory_object_stream[LiveEnvelope](MAX_BUFFERED_EVENT_COUNT)
        self.company_ids_by_stream[send_stream] = set(company_ids)
        if self.reader is None:
            self.reader_started = asyncio.Event()
            self.reader = asyncio.create_task(self.read_events(settings, self.reader_started))
        try:
            await self.reader_started.wait()
            if send_stream not in self.company_ids_by_stream:
                raise MissedEventsError
            yield receive_stream
        finally:
            self.close_stream(send_stream)
            receive_stream.close()
