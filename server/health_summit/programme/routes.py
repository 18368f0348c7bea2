from uuid import UUID

from flask import Response
from flask_smorest import Blueprint

from health_summit.accounts.access import get_current_user, get_prefetched_value, prefetch_value
from health_summit.core.shared_lists import SharedList, build_list_response, select_list_version
from health_summit.programme import schedule, service
from health_summit.programme.models import Session
from health_summit.programme.schemas import ScheduleSchema, SessionDetailSchema, SessionSchema

blueprint = Blueprint("programme", __name__)


@blueprint.get("/sessions")
@prefetch_value(select_list_version(SharedList.SESSIONS))
@blueprint.response(200, SessionSchema(many=True))
def list_sessions() -> Response:
    """List the whole programme by start time."""
    return build_list_response(
        SharedList.SESSIONS,
        lambda: SessionSchema(many=True).dump(service.list_sessions()),
        get_prefetched_value(),
    )


@blueprint.get("/sessions/<uuid:session_id>")
@blueprint.response(200, SessionDetailSchema)
def get_session(session_id: UUID) -> Session:
    """Return one session with its current seat count."""
    return service.get_session_with_speakers(session_id)


@blueprint.get("/me/schedule")
@blueprint.response(200, ScheduleSchema)
def get_schedule() -> schedule.Schedule:
    """Return the current user's stars, seats and waitlist positions."""
    return schedule.get_schedule(get_current_user())


@blueprint.put("/me/schedule/<uuid:session_id>")
@blueprint.response(204)
def star_session(session_id: UUID) -> None:
    """Star a session. Idempotent."""
    schedule.star_session(get_current_user(), session_id)


@blueprint.delete("/me/schedule/<uuid:session_id>")
@blueprint.response(204)
def unstar_session(session_id: UUID) -> None:
    """Remove a star. Idempotent; 409 while the user holds a seat in the session."""
    schedule.unstar_session(get_current_user(), session_id)
