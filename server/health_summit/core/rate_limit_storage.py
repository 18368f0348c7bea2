"""Rate-limit counters in Redis, or in this process's memory while Redis is unavailable.

Flask-Limiter's own fallback fails the requests that are concurrent with the first error, and does
not cover limits that socket events check.
"""

import logging
import time
from typing import Any

from limits.storage import MemoryStorage, RedisStorage
from redis import ConnectionPool, RedisError

STORAGE_SCHEME = "redis-or-memory"
REDIS_BACKOFF_SECONDS = 5

logger = logging.getLogger(__name__)


class FailoverStorage(RedisStorage):
    """Overrides the methods that the fixed-window strategy calls."""

    # Defining the class registers the scheme with `limits`.
    STORAGE_SCHEME = [STORAGE_SCHEME]  # noqa: RUF012

    def __init__(self, _uri: str, connection_pool: ConnectionPool) -> None:
        super().__init__("redis://", connection_pool=connection_pool)
        self.memory_storage = MemoryStorage()
        self.resume_time = 0.0

    def call_storage(self, method_name: str, *arguments: object) -> Any:
        if time.monotonic() >= self.resume_time:
            try:
                return getattr(super(), method_name)(*arguments)
            except RedisError:
                self.resume_time = time.monotonic() + REDIS_BACKOFF_SECONDS
                logger.warning("Redis unavailable; rate limits are counted per process.")
        return getattr(self.memory_storage, method_name)(*arguments)

    def incr(self, key: str, expiry: int, amount: int = 1) -> int:
        return int(self.call_storage("incr", key, expiry, amount))

    def get(self, key: str) -> int:
        return int(self.call_storage("get", key))

    def get_expiry(self, key: str) -> float:
        return float(self.call_storage("get_expiry", key))
