from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from health_summit.core.models import Base, PrimaryKey, Timestamp
from health_summit.media.urls import build_media_url

TEMPLATE_COUNT = 3


class ShareGraphic(Base):
    """A user's latest graphic for one template. Deleting the image deletes the row."""

    __tablename__ = "share_graphics"
    __table_args__ = (
        UniqueConstraint("user_id", "template_id"),
        CheckConstraint(f"template_id BETWEEN 1 AND {TEMPLATE_COUNT}", name="template_valid"),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    template_id: Mapped[int]
    image_id: Mapped[UUID] = mapped_column(ForeignKey("media.id", ondelete="CASCADE"), index=True)
    created_at: Mapped[Timestamp]

    @property
    def image_url(self) -> str | None:
        return build_media_url(self.image_id)
