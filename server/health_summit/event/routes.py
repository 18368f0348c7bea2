from flask import Response
from flask_smorest import Blueprint

from health_summit.accounts.access import allow_public_access, get_prefetched_value, prefetch_value
from health_summit.core.shared_lists import SharedList, build_list_response, select_list_version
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
@prefetch_value(select_list_version(SharedList.CATEGORIES))
@blueprint.response(200, CategorySchema(many=True))
def list_categories() -> Response:
    """List the categories in display order."""
    return build_list_response(
        SharedList.CATEGORIES,
        lambda: CategorySchema(many=True).dump(service.list_categories()),
        get_prefetched_value(),
    )
