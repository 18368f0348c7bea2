from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from health_summit.accounts.access import get_current_user, get_current_user_id, run_in_autocommit
from health_summit.polls import editing, views, voting
from health_summit.polls.results import PollResults
from health_summit.polls.schemas import (
    PollCreationSchema,
    PollInputSchema,
    PollResultsSchema,
    PollSchema,
    PollStatusInputSchema,
    VoteInputSchema,
)
from health_summit.polls.views import PollView

blueprint = Blueprint("polls", __name__)


@blueprint.get("/polls/open")
@blueprint.response(200, PollSchema(many=True))
def list_open_polls() -> list[PollView]:
    """List the open polls, most recently opened first."""
    return views.list_open_polls(get_current_user())


@blueprint.get("/sessions/<uuid:session_id>/polls")
@blueprint.response(200, PollSchema(many=True))
def list_session_polls(session_id: UUID) -> list[PollView]:
    """List a session's open and closed polls, most recently opened first."""
    return views.list_session_polls(get_current_user(), session_id)


@blueprint.get("/polls/<uuid:poll_id>")
@blueprint.response(200, PollSchema)
def get_poll(poll_id: UUID) -> PollView:
    """Return one poll."""
    return views.get_poll(get_current_user(), poll_id)


@blueprint.post("/polls/<uuid:poll_id>/vote")
@run_in_autocommit
@blueprint.arguments(VoteInputSchema)
@blueprint.response(201, PollResultsSchema)
def cast_vote(vote: dict[str, Any], poll_id: UUID) -> PollResults:
    """Vote. 409 for a second vote and for a closed poll."""
    return voting.cast_vote(get_current_user_id(), poll_id, vote["option_id"])


@blueprint.get("/organizer/polls")
@blueprint.response(200, PollSchema(many=True))
def list_all_polls() -> list[PollView]:
    """List every poll, including drafts."""
    return views.list_all_polls(get_current_user())


@blueprint.post("/organizer/polls")
@blueprint.arguments(PollCreationSchema)
@blueprint.response(201, PollSchema)
def create_poll(values: dict[str, Any]) -> PollView:
    """Create a draft. Idempotent for one `id`."""
    return views.get_poll(get_current_user(), editing.create_poll(values).id)


@blueprint.put("/organizer/polls/<uuid:poll_id>")
@blueprint.arguments(PollInputSchema)
@blueprint.response(200, PollSchema)
def update_poll(values: dict[str, Any], poll_id: UUID) -> PollView:
    """Replace a poll's question, session and options. 409 if options change after a vote."""
    editing.update_poll(poll_id, values)
    return views.get_poll(get_current_user(), poll_id)


@blueprint.put("/organizer/polls/<uuid:poll_id>/status")
@blueprint.arguments(PollStatusInputSchema)
@blueprint.response(200, PollSchema)
def set_poll_status(values: dict[str, Any], poll_id: UUID) -> PollView:
    """Open a draft, or close an open poll. Idempotent."""
    editing.set_poll_status(poll_id, values["status"])
    return views.get_poll(get_current_user(), poll_id)


@blueprint.delete("/organizer/polls/<uuid:poll_id>")
@blueprint.response(204)
def delete_poll(poll_id: UUID) -> None:
    """Delete a poll with its votes."""
    editing.delete_poll(poll_id)
