"""Groups frequent items into batches, at a pace that adapts to what one batch costs."""

import logging
import time
from collections.abc import Callable
from threading import Lock
from typing import Generic, TypeVar

from health_summit.extensions import socketio

ItemT = TypeVar("ItemT")

MAX_PAUSE_SECONDS = 1.0

logger = logging.getLogger(__name__)


class Batcher(Generic[ItemT]):
    """Passes items to `flush` in the background: at once when idle, and otherwise as one list.

    Each flush is followed by a pause of its own duration, between `min_pause_seconds` and
    `MAX_PAUSE_SECONDS`, so flushing takes about half of a worker's time at most.
    """

    def __init__(self, flush: Callable[[list[ItemT]], None], min_pause_seconds: float = 0) -> None:
        self.flush = flush
        self.min_pause_seconds = min_pause_seconds
        self.lock = Lock()
        self.pending_items: list[ItemT] = []
        self.is_running = False

    def add_items(self, *items: ItemT) -> None:
        with self.lock:
            self.pending_items.extend(items)
            was_running, self.is_running = self.is_running, True
        if not was_running:
            socketio.start_background_task(self.flush_until_idle)

    def take_pending_items(self) -> list[ItemT]:
        with self.lock:
            items, self.pending_items = self.pending_items, []
            self.is_running = bool(items)
        return items

    def flush_until_idle(self) -> None:
        while items := self.take_pending_items():
            start_time = time.monotonic()
            try:
                self.flush(items)
            except Exception:
                logger.exception("Flushing %d items failed.", len(items))
            duration = time.monotonic() - start_time
            socketio.sleep(max(self.min_pause_seconds, min(duration, MAX_PAUSE_SECONDS)))
