from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy.orm import Session

from triveni.core.context import Context
from triveni.core.database import create_database_engine
from triveni.core.outbox import get_enqueued_job_ids
from triveni.core.rate_limiter import RateLimiter
from triveni.core.settings import Settings
from triveni.gateways.protocols import Gateways
from triveni.runtime.broker import create_broker_client, dispatch_jobs


class Runtime:
    """The connections and gateways of one API or worker process. Nothing connects until it is first used."""

    def __init__(self, settings: Settings, gateways: Gateways) -> None:
        self.settings = settings
        self.gateways = gateways
        self.engine = create_database_engine(settings.database_url, settings.database_pool_size)
        self.celery = create_broker_client(settings)
        self.rate_limiter = RateLimiter(settings)

    def create_context(self) -> Context:
        session = Session(self.engine, expire_on_commit=False)
        return Context(session, self.settings, self.gateways.clock.get_current_time())

    def commit_transaction(self, context: Context) -> None:
        """Commit, release the connection, then dispatch the jobs that the transaction enqueued."""
        with context.session as session:
            session.commit()
        dispatch_jobs(self.celery, get_enqueued_job_ids(session))

    @contextmanager
    def begin_transaction(self) -> Iterator[Context]:
        context = self.create_context()
        with context.session:
            yield context
            self.commit_transaction(context)
