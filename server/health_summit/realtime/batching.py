"""Merges a worker's broadcasts, at a pace that adapts to what one broadcast costs."""

import logging
import time
from collections.abc import Callable
from threading import Lock, Thread

MAX_PAUSE_SECONDS = 1.0

logger = logging.getLogger(__name__)


class BroadcastBatcher:
    """Passes items to `broadcast` at once when idle, and otherwise as one list per event name.

    Each broadcast is followed by a pause of its own duration, up to `MAX_PAUSE_SECONDS`, so
    broadcasts take about half of a worker's time at most, whatever the message rate.
    """

    def __init__(self, broadcast: Callable[[str, list[object]], None]) -> None:
        self.broadcast = broadcast
        self.lock = Lock()
        self.pending_items: dict[str, list[object]] = {}
        self.is_running = False

    def add_items(self, event_name: str, items: list[object]) -> None:
        with self.lock:
            self.pending_items.setdefault(event_name, []).extend(items)
            was_running, self.is_running = self.is_running, True
        if not was_running:
            Thread(target=self.broadcast_until_idle, daemon=True).start()

    def take_pending_items(self) -> dict[str, list[object]]:
        with self.lock:
            items_by_event, self.pending_items = self.pending_items, {}
            self.is_running = bool(items_by_event)
        return items_by_event

    def broadcast_until_idle(self) -> None:
        while items_by_event := self.take_pending_items():
            start_time = time.monotonic()
            for event_name, items in items_by_event.items():
                try:
                    self.broadcast(event_name, items)
                except Exception:
                    logger.exception("Broadcast of %s failed.", event_name)
            time.sleep(min(time.monotonic() - start_time, MAX_PAUSE_SECONDS))
