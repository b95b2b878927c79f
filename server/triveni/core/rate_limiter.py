import logging
import math
import time

from limits import parse
from limits.storage import MemoryStorage, RedisStorage
from limits.strategies import FixedWindowRateLimiter
from redis import RedisError

from triveni.core.errors import RateLimitError
from triveni.core.settings import Settings
from triveni.core.signing import hash_text

REDIS_TIMEOUT_SECONDS = 1

logger = logging.getLogger(__name__)


class RateLimiter:
    """Counts attempts in Redis. While Redis is down each process counts alone, so sign-in stays open and limited.

    Keys are hashed, which keeps email addresses and phone numbers out of Redis.
    """

    def __init__(self, settings: Settings) -> None:
        storage = RedisStorage(
            settings.redis_url,
            key_prefix=f"{settings.redis_key_prefix}:limits",
            socket_timeout=REDIS_TIMEOUT_SECONDS,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        )
        self.shared_counter = FixedWindowRateLimiter(storage)
        self.local_counter = FixedWindowRateLimiter(MemoryStorage())

    def count_attempt(self, limit: str, key: str) -> None:
        """Raise `RateLimitError` if `key` has used up `limit`, which is written like `10/15 minutes`."""
        try:
            increment_counter(self.shared_counter, limit, hash_text(key))
        except RedisError:
            logger.warning("Redis is unreachable; counting attempts in this process")
            increment_counter(self.local_counter, limit, hash_text(key))

    def reset_attempts(self, limit: str, key: str) -> None:
        try:
            self.shared_counter.clear(parse(limit), hash_text(key))
        except RedisError:
            self.local_counter.clear(parse(limit), hash_text(key))


def increment_counter(counter: FixedWindowRateLimiter, limit: str, key: str) -> None:
    parsed_limit = parse(limit)
    if not counter.hit(parsed_limit, key):
        reset_time = counter.get_window_stats(parsed_limit, key).reset_time
        raise RateLimitError(limit, max(1, math.ceil(reset_time - time.time())))
