"""Reads event details and categories."""

from collections.abc import Collection, Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select

from health_summit.errors import InvalidInputError, NotFoundError
from health_summit.event.models import EVENT_ID, Category, Event
from health_summit.extensions import db

# A session that starts before 04:00 belongs to the previous day's programme.
DAY_ROLLOVER = timedelta(hours=4)


def get_event() -> Event:
    event = db.session.get(Event, EVENT_ID)
    if event is None:
        raise NotFoundError("Event", code="event_not_configured")
    # The identity map is weak. With this reference, later calls in the session run no query.
    db.session.info["event"] = event
    return event


def find_event_day(event: Event, instant: datetime) -> int | None:
    """Return the programme day (1 or 2) of `instant`, or None if it is outside the event."""
    local_time = instant.astimezone(event.zone)
    for local_date in ((local_time - DAY_ROLLOVER).date(), local_time.date()):
        if local_date in event.days:
            return event.days.index(local_date) + 1
    return None


def list_categories() -> Sequence[Category]:
    return db.session.scalars(select(Category).order_by(Category.order, Category.name)).all()


def require_categories(category_ids: Collection[UUID], field_name: str) -> None:
    """Raise `InvalidInputError` for `field_name` unless all `category_ids` exist."""
    if not category_ids:
        return
    query = select(Category.id).where(Category.id.in_(category_ids)).order_by(Category.id)
    # The lock keeps a concurrent deletion from leaving its id in the caller's row.
    known_ids = db.session.scalars(query.with_for_update(read=True, key_share=True))
    unknown_ids = set(category_ids) - set(known_ids)
    if unknown_ids:
        raise InvalidInputError({field_name: [f"Unknown category id {min(unknown_ids)}."]})
