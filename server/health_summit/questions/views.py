"""Reads questions as one user may see them."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Boolean, Row, bindparam, case, exists, func, or_, select

from health_summit.accounts.models import User
from health_summit.core.json_lists import select_json_list
from health_summit.core.queries import get_or_raise
from health_summit.extensions import db
from health_summit.programme.models import Session
from health_summit.questions.models import Question, QuestionStatus, Upvote
from health_summit.questions.schemas import QuestionSchema

QuestionView = Row[*tuple[Any, ...]]

MAX_REVIEW_LIST_LENGTH = 1000

IS_VISIBLE = Question.status != QuestionStatus.HIDDEN
IS_AUTHOR_VISIBLE = or_(~Question.anonymous, bindparam("is_organizer", type_=Boolean))
HAS_UPVOTED = exists().where(
    Upvote.question_id == Question.id, Upvote.user_id == bindparam("user_id")
)
QUESTIONS_QUERY = select(
    Question.id,
    Question.session_id,
    Question.text,
    Question.anonymous,
    Question.status,
    Question.upvote_count,
    Question.upvote_version,
    Question.created_at,
    case((IS_AUTHOR_VISIBLE, User.name)).label("author_name"),
    func.coalesce(Question.author_id == bindparam("user_id"), False).label("is_mine"),
    HAS_UPVOTED.label("has_upvoted"),
).outerjoin(User, User.id == Question.author_id)
QUESTION_BY_ID_QUERY = QUESTIONS_QUERY.where(Question.id == bindparam("question_id"))
SESSION_QUESTIONS = QUESTIONS_QUERY.where(
    Question.session_id == bindparam("session_id"), IS_VISIBLE
).subquery()
SESSION_QUESTIONS_JSON_QUERY = select_json_list(
    SESSION_QUESTIONS,
    QuestionSchema(),
    SESSION_QUESTIONS.c.upvote_count.desc(),
    SESSION_QUESTIONS.c.created_at,
    SESSION_QUESTIONS.c.id,
)
QUESTION_COUNT_QUERY = select(func.count()).where(
    Question.session_id == bindparam("session_id"), IS_VISIBLE
)


def get_viewer_parameters(viewer: User | None) -> dict[str, Any]:
    if viewer is None:
        return {"user_id": None, "is_organizer": False}
    return {"user_id": viewer.id, "is_organizer": viewer.is_organizer}


def get_question(viewer: User | None, question_id: UUID) -> QuestionView:
    """Return an existing question. Without `viewer`, it holds only what everyone may see."""
    parameters = get_viewer_parameters(viewer) | {"question_id": question_id}
    return db.session.execute(QUESTION_BY_ID_QUERY, parameters).one()


def serialize_session_questions(viewer: User, session_id: UUID) -> str:
    parameters = get_viewer_parameters(viewer) | {"session_id": session_id}
    questions_json = db.session.execute(SESSION_QUESTIONS_JSON_QUERY, parameters).scalar_one()
    if questions_json == "[]":
        get_or_raise(Session, session_id)
    return questions_json


def count_session_questions(session_id: UUID) -> int:
    return db.session.execute(QUESTION_COUNT_QUERY, {"session_id": session_id}).scalar_one()


def list_questions_for_review(organizer: User, *, hidden: bool) -> Sequence[QuestionView]:
    """Return the newest hidden questions or, without `hidden`, the visible anonymous ones."""
    query = (
        QUESTIONS_QUERY.where(~IS_VISIBLE if hidden else IS_VISIBLE & Question.anonymous)
        .order_by(Question.created_at.desc(), Question.id)
        .limit(MAX_REVIEW_LIST_LENGTH)
    )
    return db.session.execute(query, get_viewer_parameters(organizer)).all()
