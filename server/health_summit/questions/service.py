"""Asking, upvoting and moderating."""

from uuid import UUID

from sqlalchemy import bindparam, delete, func, select, update
from sqlalchemy.dialects.postgresql import insert

from health_summit.accounts.models import User
from health_summit.accounts.signals import user_deleting
from health_summit.core.queries import execute_statement, get_or_raise
from health_summit.errors import ConflictError, ForbiddenError, NotFoundError
from health_summit.extensions import db
from health_summit.programme.models import Session, SessionType
from health_summit.programme.service import can_moderate_session, get_session_with_speakers
from health_summit.questions.events import emit_question, upvote_coalescer
from health_summit.questions.models import Question, QuestionStatus, Upvote
from health_summit.questions.views import IS_VISIBLE

MAX_QUESTIONS_PER_SESSION = 500
MAX_QUESTIONS_PER_AUTHOR = 20

INSERT_QUESTION = insert(Question).on_conflict_do_nothing().returning(Question.id)
QUESTION_COUNTS_QUERY = select(
    func.count().filter(IS_VISIBLE),
    func.count().filter(Question.author_id == bindparam("author_id")),
).where(Question.session_id == bindparam("session_id"))
INSERT_UPVOTE = insert(Upvote).on_conflict_do_nothing().returning(Upvote.question_id)
DELETE_UPVOTE = (
    delete(Upvote)
    .filter_by(user_id=bindparam("user_id"), question_id=bindparam("question_id"))
    .returning(Upvote.question_id)
)
ADJUST_UPVOTE_TOTAL = (
    update(Question)
    .filter_by(id=bindparam("question_id"))
    .values(
        upvote_count=Question.upvote_count + bindparam("change"),
        upvote_version=Question.upvote_version + 1,
    )
    .returning(Question.id, Question.upvote_count, Question.upvote_version)
)


def ask_question(author: User, session_id: UUID, *, text: str, anonymous: bool) -> UUID:
    """Store a question and return its id. Repeating the request returns the same id."""
    session = get_or_raise(Session, session_id)
    if session.is_cancelled or session.type is SessionType.BREAK:
        raise ConflictError("questions_unavailable", "A break or cancelled session has no Q&A.")

    unique_values = {"session_id": session_id, "author_id": author.id, "text": text}
    result = execute_statement(INSERT_QUESTION, anonymous=anonymous, **unique_values)
    question_id: UUID | None = result.scalar()
    if question_id:
        require_question_limits(author, session_id)
        emit_question("question:new", question_id)
        return question_id

    duplicate = db.session.scalars(select(Question).filter_by(**unique_values)).one()
    if duplicate.status is QuestionStatus.HIDDEN or duplicate.anonymous != anonymous:
        raise ConflictError("already_asked", "The user has already asked this question.")
    return duplicate.id


def require_question_limits(author: User, session_id: UUID) -> None:
    parameters = {"author_id": author.id, "session_id": session_id}
    visible_count, author_count = db.session.execute(QUESTION_COUNTS_QUERY, parameters).one()
    for code, count, limit in (
        ("author_question_limit", author_count, MAX_QUESTIONS_PER_AUTHOR),
        ("session_question_limit", visible_count, MAX_QUESTIONS_PER_SESSION),
    ):
        if count > limit:
            message = f"The limit of {limit} questions is reached."
            raise ConflictError(code, message, details={"limit": limit})


def set_upvote(user: User, question_id: UUID, *, is_upvoted: bool) -> object:
    """Add or remove the upvote of `user`, and return the question's total. Idempotent."""
    question = get_or_raise(Question, question_id)
    if question.status is QuestionStatus.HIDDEN:
        raise NotFoundError("Question")
    if question.author_id == user.id:
        raise ForbiddenError("own_question", "The author cannot upvote their own question.")

    statement = INSERT_UPVOTE if is_upvoted else DELETE_UPVOTE
    if not execute_statement(statement, user_id=user.id, question_id=question_id).first():
        return question
    upvote_coalescer.mark_after_commit(question_id)
    change = 1 if is_upvoted else -1
    return execute_statement(ADJUST_UPVOTE_TOTAL, question_id=question_id, change=change).one()


def set_question_status(moderator: User, question_id: UUID, status: QuestionStatus) -> None:
    """Change the status. Only an organizer can restore a hidden question."""
    question = db.session.get(Question, question_id, with_for_update={"key_share": True})
    if question is None:
        raise NotFoundError("Question")
    if not can_moderate_session(moderator, get_session_with_speakers(question.session_id)):
        raise ForbiddenError("moderator_only", "Only speakers and organizers can moderate.")
    if status is question.status:
        return
    if question.status is QuestionStatus.HIDDEN and not moderator.is_organizer:
        raise NotFoundError("Question")
    question.status = status
    emit_question("question:update", question_id)


@user_deleting.connect
def anonymise_questions(user: User) -> None:
    question_ids = db.session.scalars(
        update(Question)
        .filter_by(author_id=user.id)
        .values(author_id=None, anonymous=True)
        .returning(Question.id)
    ).all()
    for question_id in question_ids:
        emit_question("question:update", question_id)
