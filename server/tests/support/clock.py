from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo


def get_event_time(local_time, day=1):
    """Return the instant of `local_time` ("HH:MM") on `day` of the `EventFactory` event."""
    wall_time = datetime.fromisoformat(f"2027-05-{13 + day}T{local_time}")
    return wall_time.replace(tzinfo=ZoneInfo("Europe/Berlin")).astimezone(UTC)


DEFAULT_TIME = get_event_time("10:00")


class FrozenClock:
    def __init__(self):
        self.now = DEFAULT_TIME

    def get_time(self):
        return self.now

    def advance(self, **duration):
        self.now += timedelta(**duration)
