from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from health_summit.programme import organizer_service
from health_summit.programme.models import Session
from health_summit.programme.organizer_schemas import (
    RosterSchema,
    SessionCreationSchema,
    SessionUpdateSchema,
)
from health_summit.programme.schemas import SessionSchema
from health_summit.workshops.service import release_seat

blueprint = Blueprint("organizer_programme", __name__)


@blueprint.post("/organizer/sessions")
@blueprint.arguments(SessionCreationSchema)
@blueprint.response(201, SessionSchema)
def create_session(values: dict[str, Any]) -> Session:
    """Add a session to the programme. Idempotent for one `id`."""
    session_id = values.pop("id")
    is_confirmed = values.pop("release_overlapping_seats", False)
    return organizer_service.create_session(
        session_id, values, release_overlapping_seats=is_confirmed
    )


@blueprint.patch("/organizer/sessions/<uuid:session_id>")
@blueprint.arguments(SessionUpdateSchema)
@blueprint.response(200, SessionSchema)
def update_session(changes: dict[str, Any], session_id: UUID) -> Session:
    """Change, cancel or reinstate a session, and notify those affected."""
    is_confirmed = changes.pop("release_overlapping_seats", False)
    return organizer_service.update_session(
        session_id, changes, release_overlapping_seats=is_confirmed
    )


@blueprint.delete("/organizer/sessions/<uuid:session_id>")
@blueprint.response(204)
def delete_session(session_id: UUID) -> None:
    """Delete a session that nobody uses; 409 otherwise."""
    organizer_service.delete_session(session_id)


@blueprint.get("/organizer/sessions/<uuid:session_id>/roster")
@blueprint.response(200, RosterSchema)
def get_roster(session_id: UUID) -> organizer_service.Roster:
    """List who holds a seat and who waits for one, each in order."""
    return organizer_service.get_roster(session_id)


@blueprint.delete("/organizer/sessions/<uuid:session_id>/roster/<uuid:user_id>")
@blueprint.response(204)
def release_roster_seat(session_id: UUID, user_id: UUID) -> None:
    """Release a participant's seat to the waitlist, and tell them. Idempotent."""
    release_seat(session_id, user_id)
