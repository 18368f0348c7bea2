"""Stores images."""

from uuid import UUID

from gevent import get_hub
from sqlalchemy import delete, select

from health_summit.errors import InvalidInputError
from health_summit.extensions import db
from health_summit.media.images import encode_image
from health_summit.media.models import Media
from health_summit.media.urls import parse_media_url

PHOTO_MAX_EDGE = 720


def store_image(content: bytes, owner_id: UUID, max_edge: int = PHOTO_MAX_EDGE) -> Media:
    media = Media(
        owner_id=owner_id,
        content_type="image/jpeg",
        content=encode_in_thread(content, max_edge),
    )
    db.session.add(media)
    db.session.flush()
    return media


def encode_in_thread(content: bytes, max_edge: int) -> bytes:
    """Run `encode_image` in a native thread, so that it blocks no socket on this worker."""

    def encode_or_return_error() -> bytes | InvalidInputError:
        # Returned, because gevent prints the traceback of an exception raised in its pool.
        try:
            return encode_image(content, max_edge)
        except InvalidInputError as error:
            return error

    result = get_hub().threadpool.apply(encode_or_return_error)
    if isinstance(result, InvalidInputError):
        raise result
    return bytes(result)


def get_uploaded_media_id(url: str, owner_id: UUID, field_name: str) -> UUID:
    """Return the id in `url`, or raise for `field_name` unless `owner_id` uploaded that image."""
    media_id = db.session.scalar(
        select(Media.id).where(Media.id == parse_media_url(url), Media.owner_id == owner_id)
    )
    if media_id is None:
        raise InvalidInputError({field_name: ["Must be a URL that POST /media returned to you."]})
    return media_id


def delete_media(media_id: UUID) -> None:
    db.session.execute(delete(Media).where(Media.id == media_id))
