from uuid import UUID

from sqlalchemy import ForeignKey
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
