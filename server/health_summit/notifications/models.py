from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Identity, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from health_summit.accounts.models import Role
from health_summit.core.models import Base, Timestamp


class Audience(StrEnum):
    ALL = "all"
    ROLE = "role"
    USER = "user"


class NotificationKind(StrEnum):
    REMINDER = "reminder"
    ANNOUNCEMENT = "announcement"
    PROGRAMME_CHANGE = "programme_change"
    SEAT = "seat"
    MEETING = "meeting"


class Notification(Base):
    """An inbox entry: one row per recipient, or a single row without `user_id` for a broadcast."""

    __tablename__ = "notifications"
    __table_args__ = (
        UniqueConstraint("user_id", "id"),
        Index("uq_notifications_broadcast", "id", unique=True, postgresql_where="user_id IS NULL"),
        CheckConstraint("(audience = 'user') = (user_id IS NOT NULL)", name="audience_user"),
        CheckConstraint("(audience = 'role') = (role IS NOT NULL)", name="audience_role"),
    )

    row_id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    # Shared by all recipients' rows, so that one socket event reaches them all.
    id: Mapped[str]
    audience: Mapped[Audience]
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    role: Mapped[Role | None]
    kind: Mapped[NotificationKind]
    title: Mapped[str]
    body: Mapped[str]
    session_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("sessions.id", ondelete="SET NULL"), index=True
    )
    # The other user whom `title` or `body` names. Deleting that account deletes the row.
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    sent_at: Mapped[Timestamp]
    # Set on broadcasts only, for the organizers' history.
    recipient_count: Mapped[int | None]
    send_email: Mapped[bool | None]


class NotificationRead(Base):
    """Marks an inbox entry as read by one user."""

    __tablename__ = "notification_reads"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    notification_row_id: Mapped[int] = mapped_column(
        ForeignKey("notifications.row_id", ondelete="CASCADE"), primary_key=True, index=True
    )


class NotificationSettings(Base):
    """A user without a row has every setting on."""

    __tablename__ = "notification_settings"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    reminders: Mapped[bool] = mapped_column(default=True)
    messages: Mapped[bool] = mapped_column(default=True)
    meeting_updates: Mapped[bool] = mapped_column(default=True)
