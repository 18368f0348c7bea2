from flask_smorest import Blueprint

from health_summit.accounts.access import get_current_user
from health_summit.core.transaction import commit_transaction
from health_summit.core.uploads import UPLOAD_REQUEST_BODY, read_uploaded_file
from health_summit.extensions import limiter
from health_summit.share_graphics import service
from health_summit.share_graphics.models import ShareGraphic
from health_summit.share_graphics.schemas import ShareGraphicSchema, ShareGraphicTemplateSchema

blueprint = Blueprint("share_graphics", __name__)


@blueprint.post("/me/share-graphics")
@limiter.limit("30 per hour")
@blueprint.doc(requestBody=UPLOAD_REQUEST_BODY)
@blueprint.arguments(ShareGraphicTemplateSchema, location="query")
@blueprint.response(201, ShareGraphicSchema)
def record_share_graphic(query: dict[str, int]) -> ShareGraphic:
    """Record a saved or shared graphic. Only the latest per template is kept."""
    # Releases the connection that authentication used, so a slow upload holds none.
    commit_transaction()
    return service.record_graphic(get_current_user(), query["template_id"], read_uploaded_file())
