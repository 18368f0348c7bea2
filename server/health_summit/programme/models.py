from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from health_summit.accounts.models import User
from health_summit.core.models import Base, PrimaryKey, Timestamp


class SessionType(StrEnum):
    TALK = "talk"
    PANEL = "panel"
    WORKSHOP = "workshop"
    BREAK = "break"


class SessionStatus(StrEnum):
    SCHEDULED = "scheduled"
    CANCELLED = "cancelled"


class SessionSpeaker(Base):
    __tablename__ = "session_speakers"

    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("sessions.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    order: Mapped[int]

    user: Mapped[User] = relationship(lazy="joined")


class Session(Base):
    """A programme item. It occupies the half-open interval from `start` to `end`."""

    __tablename__ = "sessions"
    __table_args__ = (
        CheckConstraint("day IN (1, 2)", name="day_valid"),
        CheckConstraint('start < "end"', name="interval_ordered"),
        CheckConstraint("(type = 'workshop') = (capacity IS NOT NULL)", name="workshop_capacity"),
        CheckConstraint("reserved_count BETWEEN 0 AND coalesce(capacity, 0)", name="seat_count"),
    )

    id: Mapped[PrimaryKey]
    # The session's identifier in an imported file.
    external_id: Mapped[str | None] = mapped_column(unique=True)
    day: Mapped[int]
    start: Mapped[datetime]
    end: Mapped[datetime]
    title: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    room: Mapped[str] = mapped_column(default="")
    track: Mapped[str] = mapped_column(default="")
    type: Mapped[SessionType]
    status: Mapped[SessionStatus] = mapped_column(default=SessionStatus.SCHEDULED)
    capacity: Mapped[int | None]
    reserved_count: Mapped[int] = mapped_column(default=0)
    # The values before the last move that participants were told about.
    previous_start: Mapped[datetime | None]
    previous_room: Mapped[str | None]

    speaker_links: Mapped[list[SessionSpeaker]] = relationship(
        order_by=SessionSpeaker.order, cascade="all, delete-orphan"
    )

    @property
    def speakers(self) -> list[User]:
        return [link.user for link in self.speaker_links]

    @property
    def speaker_ids(self) -> list[UUID]:
        return [link.user_id for link in self.speaker_links]

    @property
    def is_cancelled(self) -> bool:
        return self.status is SessionStatus.CANCELLED


class ScheduleItem(Base):
    """A star. Reserving a seat also adds one."""

    __tablename__ = "schedule_items"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("sessions.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    added_at: Mapped[Timestamp]
