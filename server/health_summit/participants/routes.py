from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from health_summit.accounts.models import User
from health_summit.accounts.service import get_user
from health_summit.participants import search, service
from health_summit.participants.schemas import (
    ParticipantCreationSchema,
    ParticipantPageSchema,
    ParticipantQuerySchema,
    ParticipantSchema,
    ParticipantUpdateSchema,
)

blueprint = Blueprint("participants", __name__)


@blueprint.get("/organizer/participants")
@blueprint.arguments(ParticipantQuerySchema, location="query")
@blueprint.response(200, ParticipantPageSchema)
def search_participants(query: dict[str, Any]) -> search.ParticipantPage:
    """List participants by name. `search` covers name, company, e-mail and badge code."""
    return search.search_participants(**query)


@blueprint.post("/organizer/participants")
@blueprint.arguments(ParticipantCreationSchema)
@blueprint.response(201, ParticipantSchema)
def create_participant(values: dict[str, Any]) -> User:
    """Register a walk-in, also under the address of a deleted account."""
    return service.create_participant(values)


@blueprint.get("/organizer/participants/<uuid:user_id>")
@blueprint.response(200, ParticipantSchema)
def get_participant(user_id: UUID) -> User:
    """Return one registration."""
    return get_user(user_id)


@blueprint.patch("/organizer/participants/<uuid:user_id>")
@blueprint.arguments(ParticipantUpdateSchema)
@blueprint.response(200, ParticipantSchema)
def update_participant(changes: dict[str, Any], user_id: UUID) -> User:
    """Change the given fields. A new e-mail address signs the participant out."""
    return service.update_participant(get_user(user_id), changes)


@blueprint.post("/organizer/participants/<uuid:user_id>/suspension")
@blueprint.response(200, ParticipantSchema)
def suspend_participant(user_id: UUID) -> User:
    """Sign the participant out and refuse further sign-ins. Idempotent."""
    return service.suspend_participant(get_user(user_id))


@blueprint.delete("/organizer/participants/<uuid:user_id>/suspension")
@blueprint.response(200, ParticipantSchema)
def lift_suspension(user_id: UUID) -> User:
    """Let the participant sign in again. Idempotent."""
    return service.lift_suspension(get_user(user_id))


@blueprint.post("/organizer/participants/<uuid:user_id>/badge-code")
@blueprint.response(200, ParticipantSchema)
def reissue_badge(user_id: UUID) -> User:
    """Replace the badge code. The previous code resolves only earlier scans."""
    return service.reissue_badge(get_user(user_id))
