from uuid import UUID

from flask import Response
from flask_smorest import Blueprint
from marshmallow import fields

from health_summit.accounts.access import allow_public_access, get_current_user
from health_summit.core.queries import get_or_raise
from health_summit.core.schemas import ResponseSchema
from health_summit.core.transaction import commit_transaction
from health_summit.core.uploads import UPLOAD_REQUEST_BODY, read_uploaded_file
from health_summit.extensions import limiter
from health_summit.media import service
from health_summit.media.models import Media
from health_summit.media.urls import build_media_url

blueprint = Blueprint("media", __name__)


class UploadedPhotoSchema(ResponseSchema):
    photo_url = fields.String()


@blueprint.post("/media")
@limiter.limit("120 per hour")
@blueprint.doc(requestBody=UPLOAD_REQUEST_BODY)
@blueprint.response(201, UploadedPhotoSchema)
def upload_photo() -> dict[str, str | None]:
    """Store a JPEG, PNG, WebP or HEIC image of at most 10 MB and 50 megapixels."""
    # Releases the connection that authentication used, so a slow upload holds none.
    commit_transaction()
    media = service.store_image(read_uploaded_file(), get_current_user().id)
    return {"photo_url": build_media_url(media.id)}


@blueprint.get("/media/<uuid:media_id>")
@allow_public_access
@blueprint.response(200, {"type": "string", "format": "binary"}, content_type="image/*")
def get_media(media_id: UUID) -> Response:
    """Return an image. The random id is the credential."""
    media = get_or_raise(Media, media_id)
    response = Response(media.content, mimetype=media.content_type)
    response.headers["Cache-Control"] = "private, max-age=31536000, immutable"
    return response
