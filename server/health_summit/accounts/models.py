from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Text, and_, column, literal_column
from sqlalchemy.orm import Mapped, mapped_column

from health_summit.accounts.badge_codes import generate_badge_code
from health_summit.core.models import Base, PrimaryKey, Timestamp
from health_summit.core.text_folding import fold_text
from health_summit.media.urls import build_media_url

SEARCHED_COLUMNS = "name || ' ' || company || ' ' || coalesce(email, '') || ' ' || badge_code"


class Role(StrEnum):
    ATTENDEE = "attendee"
    SPEAKER = "speaker"
    EXHIBITOR = "exhibitor"
    ORGANIZER = "organizer"


class User(Base):
    """A registered participant. The row exists before the first sign-in."""

    __tablename__ = "users"
    __table_args__ = (CheckConstraint("email = btrim(email)", name="email_trimmed"),)
    # Keeps the generated columns out of every INSERT's RETURNING clause.
    __mapper_args__ = {"eager_defaults": False}  # noqa: RUF012

    id: Mapped[PrimaryKey]
    # In lower case. Null for a deleted user, and for a speaker imported without an address.
    email: Mapped[str | None] = mapped_column(unique=True)
    name: Mapped[str]
    title: Mapped[str] = mapped_column(default="")
    company: Mapped[str] = mapped_column(default="")
    bio: Mapped[str] = mapped_column(default="")
    photo_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("media.id", ondelete="SET NULL"), index=True
    )
    role: Mapped[Role] = mapped_column(default=Role.ATTENDEE)
    exhibitor_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("exhibitors.id", ondelete="SET NULL"), index=True
    )
    offer_category_ids: Mapped[list[UUID]] = mapped_column(default=list)
    seek_category_ids: Mapped[list[UUID]] = mapped_column(default=list)
    networking_opt_in: Mapped[bool] = mapped_column(default=False)
    share_email_with_exhibitors: Mapped[bool] = mapped_column(default=False)
    badge_code: Mapped[str] = mapped_column(unique=True, default=generate_badge_code)
    push_token: Mapped[str | None] = mapped_column(index=True)
    created_at: Mapped[Timestamp]
    # Set by the owner's first profile save. From then on, imports leave the profile unchanged.
    onboarded_at: Mapped[datetime | None]
    suspended_at: Mapped[datetime | None]
    deleted_at: Mapped[datetime | None]
    # For the organizers' participant list.
    folded_name: Mapped[str] = mapped_column(
        Computed(fold_text(column("name", Text)), persisted=True), deferred=True, index=True
    )
    search_text: Mapped[str] = mapped_column(
        Computed(fold_text(literal_column(SEARCHED_COLUMNS, Text)), persisted=True), deferred=True
    )

    @property
    def photo_url(self) -> str | None:
        return build_media_url(self.photo_id)

    @property
    def is_organizer(self) -> bool:
        return self.role is Role.ORGANIZER

    @property
    def is_active(self) -> bool:
        return self.suspended_at is None and self.deleted_at is None


# SQL counterpart of `User.is_active`.
IS_ACTIVE_USER = and_(User.suspended_at.is_(None), User.deleted_at.is_(None))


class AccessToken(Base):
    """A valid token, identified by its `jti` claim. Deleting the row revokes the token."""

    __tablename__ = "access_tokens"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    created_at: Mapped[Timestamp]


class SignInCode(Base):
    __tablename__ = "sign_in_codes"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    # Null until the worker draws the code.
    code_hash: Mapped[str | None]
    expires_at: Mapped[datetime]
    failed_attempt_count: Mapped[int] = mapped_column(default=0)


class RetiredBadgeCode(Base):
    """A badge code replaced by a reissue. It resolves only scans made before `retired_at`."""

    __tablename__ = "retired_badge_codes"

    code: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    retired_at: Mapped[Timestamp]


class DeletedEmail(Base):
    """The keyed hash of a deleted account's address, which imports skip."""

    __tablename__ = "deleted_emails"

    email_hash: Mapped[str] = mapped_column(primary_key=True)
