"""The rows that seed functions share."""

from dataclasses import dataclass, field
from datetime import datetime, time
from random import Random

from dev.demo.logins import TEST_LOGINS
from health_summit.accounts.models import Role, User
from health_summit.event.models import Category, Event
from health_summit.expo.models import Exhibitor
from health_summit.programme.models import Session


@dataclass
class Demo:
    """Categories, exhibitors and users are keyed by name, and sessions by title."""

    event: Event
    categories: dict[str, Category]
    exhibitors: dict[str, Exhibitor] = field(default_factory=dict)
    users: dict[str, User] = field(default_factory=dict)
    sessions: dict[str, Session] = field(default_factory=dict)
    random: Random = field(default_factory=Random)

    def get_time(self, day: int, local_time: str) -> datetime:
        """Return the instant of `local_time` ("HH:MM") on event day `day`."""
        return self.event.get_instant(day, time.fromisoformat(local_time))

    def list_other_attendees(self) -> list[User]:
        """Return the onboarded attendees who are no test login."""
        return [
            user
            for user in self.users.values()
            if user.role is Role.ATTENDEE
            and user.onboarded_at
            and user.email not in TEST_LOGINS.values()
        ]
