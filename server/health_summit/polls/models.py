from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, ForeignKeyConstraint, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from health_summit.core.models import Base, PrimaryKey, Timestamp


class PollStatus(StrEnum):
    DRAFT = "draft"
    OPEN = "open"
    CLOSED = "closed"


class PollOption(Base):
    __tablename__ = "poll_options"
    __table_args__ = (UniqueConstraint("poll_id", "id"),)

    id: Mapped[PrimaryKey]
    poll_id: Mapped[UUID] = mapped_column(ForeignKey("polls.id", ondelete="CASCADE"))
    label: Mapped[str]
    order: Mapped[int]


class Poll(Base):
    """A single-choice poll. Its status only moves forward: draft, open, closed."""

    __tablename__ = "polls"

    id: Mapped[PrimaryKey]
    # Null for a poll of the whole event.
    session_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("sessions.id", ondelete="CASCADE"), index=True
    )
    question: Mapped[str]
    status: Mapped[PollStatus] = mapped_column(default=PollStatus.DRAFT)
    created_at: Mapped[Timestamp]
    opened_at: Mapped[datetime | None]

    options: Mapped[list[PollOption]] = relationship(
        order_by=PollOption.order, cascade="all, delete-orphan", passive_deletes=True
    )


class Vote(Base):
    __tablename__ = "votes"
    __table_args__ = (
        ForeignKeyConstraint(
            ["poll_id", "option_id"],
            ["poll_options.poll_id", "poll_options.id"],
            ondelete="CASCADE",
        ),
    )

    poll_id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    option_id: Mapped[UUID] = mapped_column(index=True)
    created_at: Mapped[Timestamp]
