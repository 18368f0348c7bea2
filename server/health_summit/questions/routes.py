from collections.abc import Sequence
from typing import Any
from uuid import UUID

from flask import Response
from flask_smorest import Blueprint

from health_summit.accounts.access import get_current_user
from health_summit.core.json_lists import build_json_response
from health_summit.extensions import limiter
from health_summit.questions import service, views
from health_summit.questions.schemas import (
    QuestionCountSchema,
    QuestionInputSchema,
    QuestionReviewFilterSchema,
    QuestionSchema,
    QuestionStatusInputSchema,
    UpvoteTotalSchema,
)
from health_summit.questions.views import QuestionView

blueprint = Blueprint("questions", __name__)


@blueprint.get("/sessions/<uuid:session_id>/questions")
@blueprint.response(200, QuestionSchema(many=True))
def list_questions(session_id: UUID) -> Response:
    """List a session's visible questions, by upvotes and then oldest first."""
    return build_json_response(views.serialize_session_questions(get_current_user(), session_id))


@blueprint.get("/sessions/<uuid:session_id>/questions/count")
@blueprint.response(200, QuestionCountSchema)
def count_questions(session_id: UUID) -> dict[str, int]:
    """Count a session's visible questions."""
    return {"question_count": views.count_session_questions(session_id)}


@blueprint.post("/sessions/<uuid:session_id>/questions")
@limiter.limit("10 per minute")
@blueprint.arguments(QuestionInputSchema)
@blueprint.response(201, QuestionSchema)
def ask_question(values: dict[str, Any], session_id: UUID) -> QuestionView:
    """Ask a question. Repeating the request stores it once."""
    author = get_current_user()
    return views.get_question(author, service.ask_question(author, session_id, **values))


@blueprint.put("/questions/<uuid:question_id>/upvote")
@blueprint.response(200, UpvoteTotalSchema)
def add_upvote(question_id: UUID) -> object:
    """Upvote another user's question. Idempotent."""
    return service.set_upvote(get_current_user(), question_id, is_upvoted=True)


@blueprint.delete("/questions/<uuid:question_id>/upvote")
@blueprint.response(200, UpvoteTotalSchema)
def remove_upvote(question_id: UUID) -> object:
    """Take an upvote back. Idempotent."""
    return service.set_upvote(get_current_user(), question_id, is_upvoted=False)


@blueprint.put("/questions/<uuid:question_id>/status")
@blueprint.arguments(QuestionStatusInputSchema)
@blueprint.response(204)
def set_question_status(values: dict[str, Any], question_id: UUID) -> None:
    """Mark a question open, answered or hidden, as the session's speaker or an organizer."""
    service.set_question_status(get_current_user(), question_id, values["status"])


@blueprint.get("/organizer/questions")
@blueprint.arguments(QuestionReviewFilterSchema, location="query")
@blueprint.response(200, QuestionSchema(many=True))
def list_questions_for_review(filters: dict[str, bool]) -> Sequence[QuestionView]:
    """List the newest 1,000 hidden questions, or visible anonymous ones, with their authors."""
    return views.list_questions_for_review(get_current_user(), **filters)
