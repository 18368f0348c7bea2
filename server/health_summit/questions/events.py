"""Socket events of the Q&A. A session's room receives only what every participant may see."""

from collections import defaultdict
from typing import Any
from uuid import UUID

from flask_socketio import join_room, leave_room
from sqlalchemy import select

from health_summit.core.queries import get_or_raise
from health_summit.extensions import db
from health_summit.programme.models import Session
from health_summit.questions.models import Question, QuestionStatus
from health_summit.questions.schemas import (
    PublicQuestionSchema,
    SessionSubscriptionSchema,
    UpvoteTotalSchema,
)
from health_summit.questions.views import IS_VISIBLE, get_question
from health_summit.realtime.coalescing import Coalescer
from health_summit.realtime.emit import emit_after_commit
from health_summit.realtime.events import handle_event

public_question_schema = PublicQuestionSchema()
totals_schema = UpvoteTotalSchema(many=True)


def get_session_room(session_id: UUID) -> str:
    return f"session:{session_id}"


@handle_event("session:watch", SessionSubscriptionSchema)
def watch_session(payload: dict[str, Any]) -> None:
    join_room(get_session_room(get_or_raise(Session, payload["session_id"]).id))


@handle_event("session:unwatch", SessionSubscriptionSchema)
def unwatch_session(payload: dict[str, Any]) -> None:
    leave_room(get_session_room(payload["session_id"]))


def emit_question(event_name: str, question_id: UUID) -> None:
    """Send the question as `event_name`. A hidden one is sent as `question:hidden`, by id."""
    question = get_question(None, question_id)
    payload = public_question_schema.dump(question)
    if question.status is QuestionStatus.HIDDEN:
        event_name = "question:hidden"
        payload = {"id": payload["id"], "sessionId": payload["sessionId"]}
    emit_after_commit(event_name, payload, get_session_room(question.session_id))


def emit_upvote_totals(question_ids: set[UUID]) -> None:
    questions_by_session: defaultdict[UUID, list[Question]] = defaultdict(list)
    query = select(Question).where(Question.id.in_(question_ids), IS_VISIBLE)
    for question in db.session.scalars(query):
        questions_by_session[question.session_id].append(question)
    for session_id, questions in questions_by_session.items():
        payload = {"sessionId": str(session_id), "totals": totals_schema.dump(questions)}
        emit_after_commit("question:upvote", payload, get_session_room(session_id))


upvote_coalescer = Coalescer(emit_upvote_totals)
