"""Feedback on sessions, for their speakers and for organizers. It never identifies a rater."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, func, select

from health_summit.accounts.models import User
from health_summit.errors import ForbiddenError
from health_summit.extensions import db
from health_summit.programme.models import Session, SessionType
from health_summit.programme.service import can_moderate_session, get_session_with_speakers
from health_summit.questions.models import Question, QuestionStatus
from health_summit.ratings.models import MAX_STARS, MIN_STARS, Rating

OPEN_QUESTION_COUNT = (
    select(func.count())
    .where(Question.session_id == Session.id, Question.status == QuestionStatus.OPEN)
    .scalar_subquery()
)
FEEDBACK_QUERY = (
    select(
        Session.id.label("session_id"),
        func.count(Rating.stars).label("rating_count"),
        func.avg(Rating.stars).label("average_stars"),
        OPEN_QUESTION_COUNT.label("open_question_count"),
    )
    .outerjoin(Rating)
    .where(Session.type != SessionType.BREAK)
    .group_by(Session.id)
    .order_by(Session.start, Session.room, Session.id)
)
SPEAKER_FEEDBACK_QUERY = FEEDBACK_QUERY.where(
    Session.speaker_links.any(user_id=bindparam("user_id"))
)
IS_OF_SESSION = Rating.session_id == bindparam("session_id")
STAR_COUNTS_QUERY = select(Rating.stars, func.count()).where(IS_OF_SESSION).group_by(Rating.stars)
# Ordered by content, because the order of submission could identify a rater.
COMMENTS_QUERY = (
    select(Rating.stars, Rating.comment)
    .where(IS_OF_SESSION, Rating.comment != "")
    .order_by(Rating.stars.desc(), Rating.comment)
)


@dataclass(frozen=True)
class RatingSummary:
    rating_count: int
    average_stars: float | None
    star_counts: list[int]
    comments: Sequence[object]


def list_all_feedback() -> Sequence[object]:
    return db.session.execute(FEEDBACK_QUERY).all()


def list_speaker_feedback(speaker: User) -> Sequence[object]:
    return db.session.execute(SPEAKER_FEEDBACK_QUERY, {"user_id": speaker.id}).all()


def get_rating_summary(user: User, session_id: UUID) -> RatingSummary:
    if not can_moderate_session(user, get_session_with_speakers(session_id)):
        raise ForbiddenError("moderator_only", "Only speakers and organizers can read ratings.")
    parameters = {"session_id": session_id}
    counts_by_stars = dict(db.session.execute(STAR_COUNTS_QUERY, parameters).all())
    comments = db.session.execute(COMMENTS_QUERY, parameters).all()
    rating_count = sum(counts_by_stars.values())
    star_total = sum(stars * count for stars, count in counts_by_stars.items())
    return RatingSummary(
        rating_count=rating_count,
        average_stars=star_total / rating_count if rating_count else None,
        star_counts=[counts_by_stars.get(stars, 0) for stars in range(MIN_STARS, MAX_STARS + 1)],
        comments=comments,
    )
