import logging
from collections.abc import Iterator
from contextlib import contextmanager

from redis import Redis, RedisError
from redis.backoff import NoBackoff
from redis.retry import Retry
from sqlalchemy.orm import Session

from triveni.core.context import Context
from triveni.core.engine import create_database_engine
from triveni.core.live_events import LiveEnvelope, get_event_channel, get_pending_envelopes
from triveni.core.outbox import get_enqueued_jobs
from triveni.core.rate_limiter import RateLimiter
from triveni.core.settings import Settings
from triveni.gateways.protocols import Gateways
from triveni.runtime.broker import create_broker_client, dispatch_jobs

logger = logging.getLogger(__name__)


class Runtime:
    """The connections and gateways of one API or worker process. Nothing connects until it is first used."""

    def __init__(self, settings: Settings, gateways: Gateways, statement_timeout_seconds: float = 0) -> None:
        self.settings = settings
        self.gateways = gateways
        self.engine = create_database_engine(
            settings.database_url, settings.database_pool_size, statement_timeout_seconds
        )
        self.celery = create_broker_client(settings)
        self.rate_limiter = RateLimiter(settings)
        # One immediate retry replaces a connection that a Redis restart has broken.
        self.redis = Redis.from_url(
            settings.redis_url, socket_timeout=1, socket_connect_timeout=1, retry=Retry(NoBackoff(), 1)
        )

    def create_context(self) -> Context:
        # With `close_resets_only`, a query after the commit would take a connection that nothing releases.
        session = Session(self.engine, expire_on_commit=False, close_resets_only=False)
        return Context(session, self.settings, self.gateways.clock.get_current_time())

    def commit_transaction(self, context: Context) -> None:
        """Commit, release the connection, then publish the transaction's events and dispatch its jobs."""
        with context.session as session:
            session.commit()
        self.publish_envelopes(get_pending_envelopes(session))
        dispatch_jobs(self.celery, get_enqueued_jobs(session))

    def publish_envelopes(self, envelopes: list[LiveEnvelope]) -> None:
        try:
            for envelope in envelopes:
                self.redis.publish(get_event_channel(self.settings), envelope.model_dump_json())
        except RedisError:
            logger.warning("Redis is unreachable; clients will catch up when their sockets reconnect")

    @contextmanager
    def begin_transaction(self) -> Iterator[Context]:
        context = self.create_context()
        with context.session:
            yield context
            self.commit_transaction(context)

    @contextmanager
    def begin_read(self) -> Iterator[Context]:
        """For work that writes nothing. It saves the BEGIN and COMMIT, which give READ COMMITTED reads nothing."""
        with (
            self.engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection,
            Session(connection, close_resets_only=False) as session,
        ):
            yield Context(session, self.settings, self.gateways.clock.get_current_time())
