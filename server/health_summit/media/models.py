from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from health_summit.core.models import Base, PrimaryKey, Timestamp


class Media(Base):
    """An image. It is stored in the database, so that one dump is a whole backup."""

    __tablename__ = "media"

    id: Mapped[PrimaryKey]
    # Null once the image belongs to the event, as an exhibitor's logo does.
    owner_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", use_alter=True), index=True
    )
    content_type: Mapped[str]
    content: Mapped[bytes]
    created_at: Mapped[Timestamp]
