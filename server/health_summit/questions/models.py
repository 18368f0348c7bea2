from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from health_summit.core.models import Base, PrimaryKey, Timestamp


class QuestionStatus(StrEnum):
    OPEN = "open"
    ANSWERED = "answered"
    HIDDEN = "hidden"


class Question(Base):
    __tablename__ = "questions"
    __table_args__ = (
        # Stores a retried request once.
        UniqueConstraint("session_id", "author_id", "text"),
        CheckConstraint("upvote_count >= 0", name="upvote_count"),
    )

    id: Mapped[PrimaryKey]
    session_id: Mapped[UUID] = mapped_column(ForeignKey("sessions.id", ondelete="CASCADE"))
    # Null after the author's account is deleted.
    author_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    text: Mapped[str]
    anonymous: Mapped[bool]
    status: Mapped[QuestionStatus] = mapped_column(default=QuestionStatus.OPEN)
    upvote_count: Mapped[int] = mapped_column(default=0)
    # Increases with each change of `upvote_count`, so that clients can discard a stale total.
    upvote_version: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[Timestamp]


class Upvote(Base):
    __tablename__ = "upvotes"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    question_id: Mapped[UUID] = mapped_column(
        ForeignKey("questions.id", ondelete="CASCADE"), primary_key=True, index=True
    )
