from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from health_summit.core.models import Base, PrimaryKey, Timestamp


class BadgeExportStatus(StrEnum):
    PENDING = "pending"
    READY = "ready"
    FAILED = "failed"


class BadgeExport(Base):
    """A PDF of badges. It holds names and badge codes, so it is kept only briefly."""

    __tablename__ = "badge_exports"

    id: Mapped[PrimaryKey]
    # Null for an export of every active participant.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    status: Mapped[BadgeExportStatus] = mapped_column(default=BadgeExportStatus.PENDING)
    badge_count: Mapped[int] = mapped_column(default=0)
    # The names that the fonts cannot print. Their badges have a line to write on instead.
    unprintable_names: Mapped[list[str]] = mapped_column(default=list)
    content: Mapped[bytes | None] = mapped_column(deferred=True)
    created_at: Mapped[Timestamp]
