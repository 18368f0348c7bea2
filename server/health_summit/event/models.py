from datetime import UTC, date, datetime, time
from zoneinfo import ZoneInfo

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from health_summit.core.models import Base, PrimaryKey

EVENT_ID = 1


class Event(Base):
    """The single event that this server runs."""

    __tablename__ = "event"
    __table_args__ = (
        CheckConstraint(f"id = {EVENT_ID}", name="single_row"),
        CheckConstraint("first_day < second_day", name="days_ordered"),
        CheckConstraint("opens_at < closes_at", name="hours_ordered"),
    )

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False, default=EVENT_ID)
    name: Mapped[str]
    first_day: Mapped[date]
    second_day: Mapped[date]
    time_zone: Mapped[str]
    opens_at: Mapped[time]
    closes_at: Mapped[time]
    venue_name: Mapped[str]
    venue_address: Mapped[str] = mapped_column(default="")
    latitude: Mapped[float | None]
    longitude: Mapped[float | None]
    meeting_points: Mapped[list[str]] = mapped_column(default=list)
    support_email: Mapped[str]
    code_of_conduct: Mapped[str] = mapped_column(default="")
    privacy_text: Mapped[str] = mapped_column(default="")

    @property
    def zone(self) -> ZoneInfo:
        return ZoneInfo(self.time_zone)

    @property
    def days(self) -> tuple[date, date]:
        return self.first_day, self.second_day

    def get_instant(self, day: int, local_time: time) -> datetime:
        """Return, in UTC, the wall-clock `local_time` on event day `day` (1 or 2)."""
        return datetime.combine(self.days[day - 1], local_time, self.zone).astimezone(UTC)


class Category(Base):
    __tablename__ = "categories"

    id: Mapped[PrimaryKey]
    name: Mapped[str] = mapped_column(unique=True)
    order: Mapped[int]
