"""Row locks for meeting changes: first the people, then their meetings, each in id order."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, Select, bindparam, select

from health_summit.accounts.models import User
from health_summit.core.queries import bind_any_id
from health_summit.extensions import db
from health_summit.meetings.models import Meeting

LOCKED_USERS = (
    select(User)
    .order_by(User.id)
    # FOR NO KEY UPDATE does not block inserts of rows that reference these users.
    .with_for_update(of=User, key_share=True)
    .execution_options(populate_existing=True)
)
LOCKED_USERS_QUERY = LOCKED_USERS.where(User.id == bind_any_id("user_ids"))
LOCKED_MEETING_USERS_QUERY = LOCKED_USERS.join(
    Meeting, User.id.in_([Meeting.requester_id, Meeting.invitee_id])
).where(Meeting.id == bindparam("meeting_id"))


def lock_users(user_ids: Collection[UUID]) -> Sequence[User]:
    """Lock and reload `user_ids`, which serializes all changes to one person's meetings."""
    return db.session.scalars(LOCKED_USERS_QUERY, {"user_ids": list(user_ids)}).all()


def lock_meeting_users(meeting_id: UUID) -> Sequence[User]:
    """Like `lock_users`, for both people in `meeting_id`. Empty for an unknown meeting."""
    return db.session.scalars(LOCKED_MEETING_USERS_QUERY, {"meeting_id": meeting_id}).all()


def select_locked_meetings(
    *conditions: ColumnElement[bool], skip_locked: bool = False
) -> Select[Meeting]:
    """Return the query that locks and reloads the meetings that satisfy all `conditions`."""
    return (
        select(Meeting)
        .where(*conditions)
        .order_by(Meeting.id)
        .with_for_update(skip_locked=skip_locked)
        .execution_options(populate_existing=True)
    )
