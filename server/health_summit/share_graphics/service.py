"""Stores share graphics."""

from sqlalchemy import bindparam, select

from health_summit.accounts.models import User
from health_summit.core.queries import execute_statement
from health_summit.errors import UnauthorizedError
from health_summit.extensions import db
from health_summit.media.service import delete_media, store_image
from health_summit.share_graphics.models import ShareGraphic

GRAPHIC_MAX_EDGE = 1350

IMAGE_ID_QUERY = select(ShareGraphic.image_id).filter_by(
    user_id=bindparam("user_id"), template_id=bindparam("template_id")
)


def record_graphic(user: User, template_id: int, content: bytes) -> ShareGraphic:
    """Store the image `content`, replacing the graphic of `user` for `template_id`."""
    image = store_image(content, user.id, GRAPHIC_MAX_EDGE)
    # Serializes the user's uploads. A background upload can also outlast the account.
    db.session.refresh(user, with_for_update={"key_share": True})
    if user.deleted_at:
        raise UnauthorizedError("invalid_token", "The account was deleted during the upload.")

    images = execute_statement(IMAGE_ID_QUERY, user_id=user.id, template_id=template_id)
    if previous_image_id := images.scalar():
        delete_media(previous_image_id)
    graphic = ShareGraphic(user_id=user.id, template_id=template_id, image_id=image.id)
    db.session.add(graphic)
    db.session.flush()
    return graphic
