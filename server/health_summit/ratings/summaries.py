"""Feedback on sessions, for their speakers and for organizers. It never identifies a rater."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import func, select

from health_summit.accounts.models import User
from health_summit.core.queries import get_or_raise
from health_summit.errors import ForbiddenError
from health_summit.extensions import db
from health_summit.programme.models import Session, SessionType
from health_summit.programme.service import can_moderate_session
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


@dataclass(frozen=True)
class RatingSummary:
    rating_count: int
    average_stars: float | None
    star_counts: list[int]
    comments: Sequence[object]


def list_all_feedback() -> Sequence[object]:
    return db.session.execute(FEEDBACK_QUERY).all()


def list_speaker_feedback(speaker: User) -> Sequence[object]:
    query = FEEDBACK_QUERY.where(Session.speaker_links.any(user_id=speaker.id))
    return db.session.execute(query).all()


def get_rating_summary(user: User, session_id: UUID) -> RatingSummary:
    if not can_moderate_session(user, get_or_raise(Session, session_id)):
        raise ForbiddenError("moderator_only", "Only speakers and organizers can read ratings.")
    # Ordered by content, because the order of submission could identify a rater.
    ratings = db.session.execute(
        select(Rating.stars, Rating.comment)
        .filter_by(session_id=session_id)
        .order_by(Rating.stars.desc(), Rating.comment)
    ).all()
    all_stars = [rating.stars for rating in ratings]
    return RatingSummary(
        rating_count=len(ratings),
        average_stars=sum(all_stars) / len(ratings) if ratings else None,
        star_counts=[all_stars.count(stars) for stars in range(MIN_STARS, MAX_STARS + 1)],
        comments=[rating for rating in ratings if rating.comment],
    )
