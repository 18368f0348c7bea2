from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from health_summit.core.models import Base, Timestamp

MIN_STARS = 1
MAX_STARS = 5


class Rating(Base):
    __tablename__ = "ratings"
    __table_args__ = (CheckConstraint(f"stars BETWEEN {MIN_STARS} AND {MAX_STARS}", name="stars"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("sessions.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    stars: Mapped[int]
    comment: Mapped[str] = mapped_column(default="")
    created_at: Mapped[Timestamp]
