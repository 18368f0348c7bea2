from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, UniqueConstraint
from sqlalchemy.dialects.postgresql import TSTZRANGE, ExcludeConstraint, Range
from sqlalchemy.orm import Mapped, mapped_column, relationship

from health_summit.accounts.models import User
from health_summit.core.models import Base, PrimaryKey, Timestamp
from health_summit.programme.models import Session


class ReservationStatus(StrEnum):
    CONFIRMED = "confirmed"
    CANCELLED = "cancelled"


class Reservation(Base):
    __tablename__ = "reservations"
    __table_args__ = (
        ExcludeConstraint(
            ("user_id", "="),
            ("during", "&&"),
            where="status = 'confirmed'",
            name="ex_reservations_overlap",
        ),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("sessions.id", ondelete="CASCADE"), index=True
    )
    status: Mapped[ReservationStatus] = mapped_column(default=ReservationStatus.CONFIRMED)
    # A copy of the session's interval, for the exclusion constraint.
    during: Mapped[Range[datetime]] = mapped_column(TSTZRANGE)
    created_at: Mapped[Timestamp]

    user: Mapped[User] = relationship()
    session: Mapped[Session] = relationship()


class WaitlistEntry(Base):
    """A queued request for a seat. `id` gives the order."""

    __tablename__ = "waitlist_entries"
    __table_args__ = (UniqueConstraint("session_id", "user_id"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    session_id: Mapped[UUID] = mapped_column(ForeignKey("sessions.id", ondelete="CASCADE"))

    user: Mapped[User] = relationship()
