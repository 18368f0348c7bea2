from datetime import date
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from health_summit.accounts.models import User
from health_summit.core.models import Base, PrimaryKey
from health_summit.media.urls import build_media_url


class Exhibitor(Base):
    __tablename__ = "exhibitors"

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    logo_id: Mapped[UUID | None] = mapped_column(ForeignKey("media.id", ondelete="SET NULL"))
    description: Mapped[str] = mapped_column(default="")
    stand: Mapped[str] = mapped_column(default="")
    category_ids: Mapped[list[UUID]] = mapped_column(default=list)
    products: Mapped[list[str]] = mapped_column(default=list)

    staff: Mapped[list[User]] = relationship(order_by=User.name)

    @property
    def logo_url(self) -> str | None:
        return build_media_url(self.logo_id)

    @property
    def active_staff(self) -> list[User]:
        return [user for user in self.staff if user.is_active]

    @property
    def staff_ids(self) -> list[UUID]:
        return [user.id for user in self.active_staff]


class StandView(Base):
    """One person's views of one stand's profile on one day."""

    __tablename__ = "stand_views"
    __table_args__ = (UniqueConstraint("exhibitor_id", "viewed_on", "user_id"),)

    id: Mapped[PrimaryKey]
    exhibitor_id: Mapped[UUID] = mapped_column(ForeignKey("exhibitors.id", ondelete="CASCADE"))
    # Null after the viewer's account is deleted, so that the totals stay.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    # The date in the event's time zone.
    viewed_on: Mapped[date]
