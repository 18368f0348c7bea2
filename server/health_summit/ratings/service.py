"""A participant's own ratings."""

from dataclasses import dataclass
from datetime import datetime, time, timedelta
from uuid import UUID

from sqlalchemy import Boolean, bindparam, select, true, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import load_only

from health_summit.accounts.models import User
from health_summit.accounts.signals import user_deleting
from health_summit.core.clock import get_now
from health_summit.core.queries import execute_statement
from health_summit.errors import ConflictError, ForbiddenError
from health_summit.event.models import Event
from health_summit.event.service import get_event
from health_summit.extensions import db
from health_summit.programme.models import Session, SessionType
from health_summit.programme.service import get_session_with_speakers
from health_summit.ratings.models import Rating

LATE_SESSION_EDIT_PERIOD = timedelta(hours=1)

OWN_RATINGS_QUERY = (
    select(Rating.session_id, Rating.stars, Rating.comment, Session.day, Session.end, Event)
    .join_from(Rating, Session)
    .join(Event, true())
    .options(load_only(Event.first_day, Event.second_day, Event.time_zone))
    .where(Rating.user_id == bindparam("user_id"))
    .order_by(Session.start)
)
NEW_RATING = insert(Rating)
IS_UNCHANGED = (Rating.stars == NEW_RATING.excluded.stars) & (
    Rating.comment == NEW_RATING.excluded.comment
)
UPSERT_RATING = NEW_RATING.on_conflict_do_update(
    index_elements=[Rating.user_id, Rating.session_id],
    set_={"stars": NEW_RATING.excluded.stars, "comment": NEW_RATING.excluded.comment},
    # After the deadline only an identical request, which is a retry, matches the stored row.
    where=IS_UNCHANGED | bindparam("is_editable", type_=Boolean),
).returning(Rating.stars)


@dataclass(frozen=True)
class OwnRating:
    session_id: UUID
    stars: int
    comment: str
    editable_until: datetime


def get_edit_deadline(event: Event, day: int, session_end: datetime) -> datetime:
    """Return the midnight that ends `day`, or an hour after a later `session_end`."""
    midnight = event.get_instant(day, time.max) + timedelta.resolution
    return session_end + LATE_SESSION_EDIT_PERIOD if session_end > midnight else midnight


def list_own_ratings(user: User) -> list[OwnRating]:
    rows = db.session.execute(OWN_RATINGS_QUERY, {"user_id": user.id})
    return [
        OwnRating(session_id, stars, comment, get_edit_deadline(event, day, end))
        for session_id, stars, comment, day, end, event in rows
    ]


def rate_session(user: User, session_id: UUID, *, stars: int, comment: str) -> OwnRating:
    """Store the first rating of `user` for the session, or replace it before the deadline."""
    session = get_session_with_speakers(session_id)
    require_rateable(user, session)
    deadline = get_edit_deadline(get_event(), session.day, session.end)

    values = {"user_id": user.id, "session_id": session_id, "stars": stars, "comment": comment}
    if not execute_statement(UPSERT_RATING, is_editable=get_now() < deadline, **values).first():
        raise ConflictError("rating_locked", f"The rating was editable until {deadline}.")
    return OwnRating(session_id, stars, comment, deadline)


def require_rateable(user: User, session: Session) -> None:
    if session.is_cancelled or session.type is SessionType.BREAK:
        raise ConflictError("rating_unavailable", "A break or cancelled session has no ratings.")
    if user.id in session.speaker_ids:
        raise ForbiddenError("own_session", "A speaker cannot rate their own session.")
    if get_now() < session.start:
        raise ConflictError("rating_not_open", f"Rating opens at {session.start}.")


@user_deleting.connect
def erase_rating_comments(user: User) -> None:
    """The stars stay in the average. A comment can identify its author, so it is erased."""
    db.session.execute(update(Rating).filter_by(user_id=user.id).values(comment=""))
