from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from health_summit.core.models import Base, PrimaryKey, Timestamp
from health_summit.imports.report import Action


class ImportKind(StrEnum):
    PARTICIPANTS = auto()
    PROGRAMME = auto()


class ImportStatus(StrEnum):
    READING = auto()
    READY = auto()
    IMPORTING = auto()
    DONE = auto()
    FAILED = auto()


class ImportJob(Base):
    """An uploaded file on its way from preview to import."""

    __tablename__ = "import_jobs"

    id: Mapped[PrimaryKey]
    kind: Mapped[ImportKind]
    status: Mapped[ImportStatus] = mapped_column(default=ImportStatus.READING)
    # Erased, with the preview, when the job is done or has failed.
    content: Mapped[bytes | None] = mapped_column(deferred=True)
    column_overrides: Mapped[dict[str, int | None]] = mapped_column(JSON, default=dict)
    # In the form of `ImportPreviewSchema`.
    preview: Mapped[dict[str, Any] | None] = mapped_column(JSON(none_as_null=True))
    counts: Mapped[dict[str, int] | None] = mapped_column(JSON(none_as_null=True))
    # The seats whose loss the preview showed, and which a confirmation therefore accepts.
    lost_reservation_ids: Mapped[list[UUID]] = mapped_column(default=list)
    error: Mapped[dict[str, Any] | None] = mapped_column(JSON(none_as_null=True))
    updated_at: Mapped[Timestamp]


class ImportPage(Base):
    """A page of a job's preview rows, each in the form of `ImportRowSchema`."""

    __tablename__ = "import_pages"

    job_id: Mapped[UUID] = mapped_column(
        ForeignKey("import_jobs.id", ondelete="CASCADE"), primary_key=True
    )
    action: Mapped[Action] = mapped_column(primary_key=True)
    index: Mapped[int] = mapped_column(primary_key=True)
    rows: Mapped[list[dict[str, Any]]] = mapped_column(JSON)


class ImportedSpeaker(Base):
    """The user behind a programme's name or address, even after a renaming or a deletion."""

    __tablename__ = "imported_speakers"

    reference_hash: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
