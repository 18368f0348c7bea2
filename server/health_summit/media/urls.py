"""Media URLs. They are relative to the API address, so they survive a change of domain."""

from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, Text, cast

MEDIA_URL_PREFIX = "/media/"


def build_media_url(media_id: UUID | None) -> str | None:
    return f"{MEDIA_URL_PREFIX}{media_id}" if media_id else None


def select_media_url(media_id: SQLColumnExpression[UUID | None]) -> ColumnElement[str]:
    """The SQL counterpart of `build_media_url`."""
    return MEDIA_URL_PREFIX + cast(media_id, Text)


def parse_media_url(url: str) -> UUID | None:
    try:
        return UUID(url.removeprefix(MEDIA_URL_PREFIX))
    except ValueError:
        return None
