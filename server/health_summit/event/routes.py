from flask import Response
from flask_smorest import Blueprint

from health_summit.accounts.access import allow_public_access
from health_summit.core.shared_lists import SharedList, build_list_response
from health_summit.event import service
from health_summit.event.schemas import CategorySchema, EventSchema

blueprint = Blueprint("event", __name__)


@blueprint.get("/event")
@allow_public_access
@blueprint.response(200, EventSchema)
def get_event() -> Response:
    """Return the event details, or 404 `event_not_configured` before an organizer enters them."""
    return build_list_response(SharedList.EVENT, lambda: EventSchema().dump(service.get_event()))


@blueprint.get("/categories")
@blueprint.response(200, CategorySchema(many=True))
def list_categories() -> Response:
    """List the categories in display order."""
    return build_list_response(
        SharedList.CATEGORIES, lambda: CategorySchema(many=True).dump(service.list_categories())
    )
