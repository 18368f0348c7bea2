"""Shares socket events between processes through Redis, and recovers from its outages."""

import logging
import time
from collections.abc import Callable, Iterator
from contextlib import suppress
from threading import BoundedSemaphore, Thread, Timer
from typing import Any

from redis import Redis, RedisError
from socketio import RedisManager

from health_summit.config import REDIS_TIMEOUT_OPTIONS
from health_summit.realtime.managers import RoomManager

GAP_EVENT = "redis:gap"
MAX_CONCURRENT_PUBLISHES = 20
RECONNECT_INTERVAL_SECONDS = 1
# Every process notices the same outage within this time, and the clients catch up once.
GAP_DEBOUNCE_SECONDS = 3

logger = logging.getLogger(__name__)


class RedisRoomManager(RedisManager, RoomManager):  # type: ignore[misc]
    """Calls `handle_gap` after this process may have missed events, as Redis replays nothing.

    That is after it has resubscribed, and after any process has failed to publish.
    """

    def __init__(self, url: str, handle_gap: Callable[[], None]) -> None:
        RedisManager.__init__(self, url)
        self.client = Redis.from_url(url, **REDIS_TIMEOUT_OPTIONS)
        self.handle_gap = handle_gap
        self.gap_timer: Timer | None = None
        self.is_publishing_suspended = False
        # Past 100 connections, redis-py raises instead of waiting for a free one.
        self.publish_semaphore = BoundedSemaphore(MAX_CONCURRENT_PUBLISHES)

    def _publish(self, data: dict[str, Any]) -> None:
        with self.publish_semaphore:
            if self.is_publishing_suspended:
                return
            try:
                self.client.publish(self.channel, self.json.dumps(data))
            except RedisError:
                self.suspend_publishing()

    def suspend_publishing(self) -> None:
        """Drop publishes until Redis answers, so that requests do not wait for their timeouts."""
        if not self.is_publishing_suspended:
            self.is_publishing_suspended = True
            logger.warning("Redis unavailable; events reach only this process's sockets.")
            Thread(target=self.resume_publishing, daemon=True).start()

    def resume_publishing(self) -> None:
        while self.is_publishing_suspended:
            time.sleep(RECONNECT_INTERVAL_SECONDS)
            with suppress(RedisError):
                self.client.ping()
                self.is_publishing_suspended = False
        self.emit(GAP_EVENT, {}, namespace="/")

    def _handle_emit(self, message: dict[str, Any]) -> None:
        if message["event"] == GAP_EVENT:
            self.schedule_gap_handler()
        else:
            super()._handle_emit(message)

    def schedule_gap_handler(self) -> None:
        if self.gap_timer:
            self.gap_timer.cancel()
        self.gap_timer = Timer(GAP_DEBOUNCE_SECONDS, self.handle_gap)
        self.gap_timer.daemon = True
        self.gap_timer.start()

    def _listen(self) -> Iterator[bytes]:
        # The base class backs off for up to a minute, and does not report a resubscription.
        has_gap = False
        while True:
            try:
                with self.client.pubsub() as subscription:
                    subscription.subscribe(self.channel)
                    for message in subscription.listen():  # type: ignore[no-untyped-call]
                        if message["type"] == "message":
                            yield message["data"]
                        elif has_gap:
                            self.schedule_gap_handler()
                        # redis-py can also resubscribe by itself.
                        has_gap = True
            except RedisError:
                has_gap = True
                logger.warning("Redis unavailable; resubscribing.")
                time.sleep(RECONNECT_INTERVAL_SECONDS)
