from typing import Any
from uuid import UUID

from flask import Response
from flask_smorest import Blueprint

from health_summit.accounts.access import get_current_user, get_prefetched_value, prefetch_value
from health_summit.core.shared_lists import SharedList, build_list_response, select_list_version
from health_summit.expo import editing, service
from health_summit.expo.models import Exhibitor
from health_summit.expo.schemas import (
    ExhibitorCreationSchema,
    ExhibitorDeletionSchema,
    ExhibitorSchema,
    ExhibitorUpdateSchema,
    StandUpdateSchema,
)

blueprint = Blueprint("expo", __name__)


@blueprint.get("/exhibitors")
@prefetch_value(select_list_version(SharedList.EXHIBITORS))
@blueprint.response(200, ExhibitorSchema(many=True))
def list_exhibitors() -> Response:
    """List every exhibitor with its team, by name."""
    return build_list_response(
        SharedList.EXHIBITORS,
        lambda: ExhibitorSchema(many=True).dump(service.list_exhibitors()),
        get_prefetched_value(),
    )


@blueprint.post("/exhibitors/<uuid:exhibitor_id>/views")
@blueprint.response(204)
def record_stand_view(exhibitor_id: UUID) -> None:
    """Count a view of a stand's profile, once per person and day."""
    service.record_stand_view(get_current_user(), exhibitor_id)


@blueprint.patch("/me/stand")
@blueprint.arguments(StandUpdateSchema)
@blueprint.response(200, ExhibitorSchema)
def update_own_stand(changes: dict[str, Any]) -> Exhibitor:
    """Change the given fields of the current user's own stand."""
    return editing.update_own_stand(get_current_user(), changes)


@blueprint.post("/organizer/exhibitors")
@blueprint.arguments(ExhibitorCreationSchema)
@blueprint.response(201, ExhibitorSchema)
def create_exhibitor(attributes: dict[str, Any]) -> Exhibitor:
    """Add an exhibitor."""
    return editing.create_exhibitor(get_current_user(), attributes)


@blueprint.patch("/organizer/exhibitors/<uuid:exhibitor_id>")
@blueprint.arguments(ExhibitorUpdateSchema)
@blueprint.response(200, ExhibitorSchema)
def update_exhibitor(changes: dict[str, Any], exhibitor_id: UUID) -> Exhibitor:
    """Change the given fields of an exhibitor."""
    return editing.update_exhibitor(get_current_user(), exhibitor_id, changes)


@blueprint.delete("/organizer/exhibitors/<uuid:exhibitor_id>")
@blueprint.arguments(ExhibitorDeletionSchema, location="query")
@blueprint.response(204)
def delete_exhibitor(query: dict[str, int], exhibitor_id: UUID) -> None:
    """Delete an exhibitor and its leads; 409 if it has more leads than `leadCount`."""
    editing.delete_exhibitor(exhibitor_id, query["lead_count"])
