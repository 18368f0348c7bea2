"""Coalesces frequent changes into few socket events."""

from collections.abc import Callable
from threading import Lock
from uuid import UUID

from flask import Flask, current_app

from health_summit.core.transaction import open_transaction, run_after_commit
from health_summit.extensions import socketio

PUBLISH_INTERVAL_SECONDS = 0.5


class Coalescer:
    """Calls `publish` with the ids of changed rows, at most once per interval in each process.

    A change after a quiet interval is published at once, and the last change is always published.
    `publish` reads the totals from the database, so they include other processes' changes.
    """

    def __init__(self, publish: Callable[[set[UUID]], None]) -> None:
        self.publish = publish
        self.changed_ids: set[UUID] = set()
        self.is_running = False
        self.lock = Lock()

    def mark_after_commit(self, row_id: UUID) -> None:
        run_after_commit(lambda: self.mark_changed(row_id))

    def mark_changed(self, row_id: UUID) -> None:
        with self.lock:
            self.changed_ids.add(row_id)
            was_running, self.is_running = self.is_running, True
        if not was_running:
            app = current_app._get_current_object()  # type: ignore[attr-defined]
            socketio.start_background_task(self.publish_until_idle, app)

    def take_changed_ids(self) -> set[UUID]:
        with self.lock:
            row_ids, self.changed_ids = self.changed_ids, set()
            self.is_running = bool(row_ids)
        return row_ids

    def publish_until_idle(self, app: Flask) -> None:
        while row_ids := self.take_changed_ids():
            try:
                with app.app_context(), open_transaction():
                    self.publish(row_ids)
            except Exception:
                app.logger.exception("Publishing %d changed rows failed.", len(row_ids))
                with self.lock:
                    self.changed_ids |= row_ids
            socketio.sleep(PUBLISH_INTERVAL_SECONDS)
