from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from health_summit.accounts.access import get_current_user
from health_summit.extensions import limiter
from health_summit.meetings import requests, service, transitions
from health_summit.meetings.schemas import MeetingOptionsSchema, MeetingRequestSchema, MeetingSchema

blueprint = Blueprint("meetings", __name__)


@blueprint.get("/meetings")
@blueprint.response(200, MeetingSchema(many=True))
def list_meetings() -> list[dict[str, Any]]:
    """List the current user's meetings by start time."""
    return service.list_meetings(get_current_user())


@blueprint.get("/people/<uuid:user_id>/meeting-options")
@blueprint.response(200, MeetingOptionsSchema)
def get_meeting_options(user_id: UUID) -> dict[str, Any]:
    """Return the slots that are free for both people, and suggested meeting points."""
    return requests.get_meeting_options(get_current_user(), user_id)


@blueprint.post("/meetings")
@limiter.limit("60 per hour")
@blueprint.arguments(MeetingRequestSchema)
@blueprint.response(201, MeetingSchema)
def request_meeting(body: dict[str, Any]) -> dict[str, Any]:
    """Request a 30-minute meeting. Repeating the same request returns the same meeting."""
    user = get_current_user()
    return service.build_meeting_view(requests.request_meeting(user, **body), user)


@blueprint.post("/meetings/<uuid:meeting_id>/accept")
@blueprint.response(200, MeetingSchema)
def accept_meeting(meeting_id: UUID) -> dict[str, Any]:
    """Accept a request, as its invitee. Idempotent."""
    user = get_current_user()
    return service.build_meeting_view(transitions.accept_meeting(user, meeting_id), user)


@blueprint.post("/meetings/<uuid:meeting_id>/decline")
@blueprint.response(200, MeetingSchema)
def decline_meeting(meeting_id: UUID) -> dict[str, Any]:
    """Decline a request, as its invitee. Idempotent."""
    user = get_current_user()
    return service.build_meeting_view(transitions.decline_meeting(user, meeting_id), user)


@blueprint.post("/meetings/<uuid:meeting_id>/cancel")
@blueprint.response(200, MeetingSchema)
def cancel_meeting(meeting_id: UUID) -> dict[str, Any]:
    """Cancel a request or a meeting, as either person. Idempotent."""
    user = get_current_user()
    return service.build_meeting_view(transitions.cancel_meeting(user, meeting_id), user)
