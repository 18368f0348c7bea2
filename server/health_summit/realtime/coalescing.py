"""Coalesces frequent changes into few socket events."""

from collections.abc import Callable
from uuid import UUID

from flask import Flask, current_app

from health_summit.core.transaction import open_transaction, run_after_commit, use_autocommit
from health_summit.realtime.batching import Batcher

PUBLISH_INTERVAL_SECONDS = 0.5


class Coalescer(Batcher[UUID]):
    """Calls `publish` with the ids of changed rows, at most once per interval in each process.

    A change after a quiet interval is published at once, and the last change is always published.
    `publish` reads the totals from the database, so they include other processes' changes.
    """

    app: Flask

    def __init__(self, publish: Callable[[set[UUID]], None]) -> None:
        super().__init__(self.publish_or_retry, PUBLISH_INTERVAL_SECONDS)
        self.publish = publish

    def mark_after_commit(self, row_id: UUID) -> None:
        run_after_commit(lambda: self.mark_changed(row_id))

    def mark_changed(self, row_id: UUID) -> None:
        self.app = current_app._get_current_object()  # type: ignore[attr-defined]
        self.add_items(row_id)

    def publish_or_retry(self, row_ids: list[UUID]) -> None:
        try:
            with self.app.app_context(), open_transaction():
                use_autocommit()
                self.publish(set(row_ids))
        except Exception:
            self.add_items(*set(row_ids))
            raise
