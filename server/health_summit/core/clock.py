"""The application clock, which decides every deadline."""

from collections.abc import Callable
from datetime import UTC, datetime

from flask import current_app

Clock = Callable[[], datetime]


def get_system_time() -> datetime:
    return datetime.now(UTC)


def get_now() -> datetime:
    """Return the current time, in UTC, from the clock passed to `create_app`."""
    clock: Clock = current_app.extensions["clock"]
    return clock()
