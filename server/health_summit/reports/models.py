from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from health_summit.core.models import Base, PrimaryKey, Timestamp


class ExportFormat(StrEnum):
    CSV = "csv"
    HTML = "html"


class LeadExport(Base):
    """An exhibitor's leads at one moment. Both contents are null until the task has run."""

    __tablename__ = "lead_exports"

    id: Mapped[PrimaryKey]
    exhibitor_id: Mapped[UUID] = mapped_column(ForeignKey("exhibitors.id", ondelete="CASCADE"))
    created_at: Mapped[Timestamp]
    csv: Mapped[str | None] = mapped_column(deferred=True)
    html: Mapped[str | None] = mapped_column(deferred=True)
