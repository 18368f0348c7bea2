from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from health_summit.core.models import Base, PrimaryKey, Timestamp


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
    __tablename__ = "notifications"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    audience: Mapped[Audience] = mapped_column(default=Audience.USER)
    kind: Mapped[NotificationKind]
    title: Mapped[str]
    body: Mapped[str]
    session_id: Mapped[UUID | None] = mapped_column(ForeignKey("sessions.id", ondelete="SET NULL"))
    # The other user whom `title` or `body` names. Deleting that account deletes the row.
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    sent_at: Mapped[Timestamp]
    read_at: Mapped[datetime | None]
