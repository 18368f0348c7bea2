from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import TSTZRANGE, ExcludeConstraint, Range
from sqlalchemy.orm import Mapped, mapped_column, relationship

from health_summit.accounts.models import User
from health_summit.core.models import Base, PrimaryKey, Timestamp


class MeetingStatus(StrEnum):
    PENDING = "pending"
    ACCEPTED = "accepted"
    DECLINED = "declined"
    CANCELLED = "cancelled"


class Meeting(Base):
    __tablename__ = "meetings"
    __table_args__ = (
        CheckConstraint("requester_id <> invitee_id", name="two_people"),
        CheckConstraint('start < "end"', name="times_ordered"),
        Index(
            "uq_meetings_pending_pair",
            text("least(requester_id, invitee_id)"),
            text("greatest(requester_id, invitee_id)"),
            unique=True,
            postgresql_where=text("status = 'pending'"),
        ),
    )

    id: Mapped[PrimaryKey]
    requester_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    invitee_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    start: Mapped[datetime]
    end: Mapped[datetime]
    place: Mapped[str]
    note: Mapped[str] = mapped_column(default="")
    status: Mapped[MeetingStatus] = mapped_column(default=MeetingStatus.PENDING)
    updated_at: Mapped[Timestamp]

    requester: Mapped[User] = relationship(foreign_keys=[requester_id])
    invitee: Mapped[User] = relationship(foreign_keys=[invitee_id])

    @property
    def user_ids(self) -> tuple[UUID, UUID]:
        return self.requester_id, self.invitee_id

    def get_other_person(self, user_id: UUID) -> User:
        return self.invitee if user_id == self.requester_id else self.requester

    def get_status(self, now: datetime) -> MeetingStatus:
        """Return the status at `now`: a pending request reads as declined once it has started."""
        if self.status is MeetingStatus.PENDING and self.start <= now:
            return MeetingStatus.DECLINED
        return self.status


class MeetingBooking(Base):
    """One person's interval in an accepted meeting. It exists for the exclusion constraint."""

    __tablename__ = "meeting_bookings"
    __table_args__ = (
        ExcludeConstraint(("user_id", "="), ("during", "&&"), name="ex_meeting_bookings_overlap"),
    )

    meeting_id: Mapped[UUID] = mapped_column(
        ForeignKey("meetings.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    during: Mapped[Range[datetime]] = mapped_column(TSTZRANGE)
