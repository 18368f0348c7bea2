from collections.abc import Sequence
from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from health_summit.accounts.access import get_current_user
from health_summit.ratings import service, summaries
from health_summit.ratings.schemas import (
    RatingInputSchema,
    RatingSchema,
    RatingSummarySchema,
    SessionFeedbackSchema,
)

blueprint = Blueprint("ratings", __name__)


@blueprint.get("/me/ratings")
@blueprint.response(200, RatingSchema(many=True))
def list_own_ratings() -> list[service.OwnRating]:
    """List the current user's ratings."""
    return service.list_own_ratings(get_current_user())


@blueprint.put("/sessions/<uuid:session_id>/rating")
@blueprint.arguments(RatingInputSchema)
@blueprint.response(200, RatingSchema)
def rate_session(values: dict[str, Any], session_id: UUID) -> service.OwnRating:
    """Rate a session that has started, or edit the rating until its deadline."""
    return service.rate_session(get_current_user(), session_id, **values)


@blueprint.get("/sessions/<uuid:session_id>/rating-summary")
@blueprint.response(200, RatingSummarySchema)
def get_rating_summary(session_id: UUID) -> summaries.RatingSummary:
    """Return the average, distribution and unnamed comments, to speakers and organizers."""
    return summaries.get_rating_summary(get_current_user(), session_id)


@blueprint.get("/me/sessions")
@blueprint.response(200, SessionFeedbackSchema(many=True))
def list_speaker_feedback() -> Sequence[object]:
    """List rating and question counts for the sessions at which the current user speaks."""
    return summaries.list_speaker_feedback(get_current_user())


@blueprint.get("/organizer/ratings")
@blueprint.response(200, SessionFeedbackSchema(many=True))
def list_all_feedback() -> Sequence[object]:
    """List rating and question counts for every session except breaks."""
    return summaries.list_all_feedback()
