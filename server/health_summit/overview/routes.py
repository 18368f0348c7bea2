from flask_smorest import Blueprint

from health_summit.overview import service
from health_summit.overview.schemas import OverviewSchema

blueprint = Blueprint("overview", __name__)


@blueprint.get("/organizer/overview")
@blueprint.response(200, OverviewSchema)
def get_overview() -> dict[str, int]:
    """Return the current counts. "Signed in" counts those who have completed onboarding."""
    return service.get_overview()
