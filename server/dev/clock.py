"""A clock that starts mid-morning on day 1 of the demo event."""

from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

DEMO_START_TIME = datetime(2027, 5, 14, 10, 42, tzinfo=ZoneInfo("Europe/Berlin"))


class ShiftedClock:
    """Runs at normal speed from the last time set."""

    def __init__(self, start_time: datetime) -> None:
        self.offset = timedelta()
        self.set_time(start_time)

    def set_time(self, instant: datetime) -> None:
        self.offset = instant - datetime.now(UTC)

    def get_time(self) -> datetime:
        return datetime.now(UTC) + self.offset


demo_clock = ShiftedClock(DEMO_START_TIME)
