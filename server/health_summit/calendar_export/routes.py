from flask import Response
from flask_smorest import Blueprint

from health_summit.accounts.access import get_current_user
from health_summit.calendar_export import service

blueprint = Blueprint("calendar_export", __name__)


@blueprint.get("/me/calendar")
@blueprint.response(200, {"type": "string"}, content_type="text/calendar")
def get_calendar() -> Response:
    """Return the current user's sessions and accepted meetings in iCalendar format."""
    return Response(service.build_calendar(get_current_user()), mimetype="text/calendar")
