"""Media URLs. They are relative to the API address, so they survive a change of domain."""

from uuid import UUID

MEDIA_URL_PREFIX = "/media/"


def build_media_url(media_id: UUID | None) -> str | None:
    return f"{MEDIA_URL_PREFIX}{media_id}" if media_id else None


def parse_media_url(url: str) -> UUID | None:
    try:
        return UUID(url.removeprefix(MEDIA_URL_PREFIX))
    except ValueError:
        return None
