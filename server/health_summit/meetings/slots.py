"""The grid of meeting slots, and which of them are free."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Row, and_, bindparam, or_, select

from health_summit.core.clock import get_now
from health_summit.core.queries import bind_any_id
from health_summit.errors import ConflictError, InvalidInputError
from health_summit.event.models import Event
from health_summit.extensions import db
from health_summit.meetings.models import Meeting, MeetingStatus

SLOT_DURATION = timedelta(minutes=30)

ANY_USER_ID = bind_any_id("user_ids")
# Holds when one of the bound `user_ids` takes part in the meeting.
INVOLVES_USERS = or_(Meeting.requester_id == ANY_USER_ID, Meeting.invitee_id == ANY_USER_ID)
OVERLAPS_INTERVAL = and_(Meeting.start < bindparam("end"), Meeting.end > bindparam("start"))
BUSY_INTERVALS_QUERY = select(Meeting.start, Meeting.end).where(
    INVOLVES_USERS, Meeting.status == MeetingStatus.ACCEPTED
)


class SlotTakenError(ConflictError):
    def __init__(self) -> None:
        super().__init__("slot_taken", "A participant has an accepted meeting at this time.")


@dataclass(frozen=True)
class Slot:
    day: int
    start: datetime
    end: datetime


def list_slots(event: Event) -> list[Slot]:
    """Return every slot that fits in the opening hours of `event`, counted from opening time."""
    slots = []
    for day in (1, 2):
        start = event.get_instant(day, event.opens_at)
        closing_time = event.get_instant(day, event.closes_at)
        while start + SLOT_DURATION <= closing_time:
            slots.append(Slot(day, start, start + SLOT_DURATION))
            start += SLOT_DURATION
    return slots


def get_future_slot(event: Event, start: datetime) -> Slot:
    """Return the slot that begins at `start`, or raise `InvalidInputError`."""
    slot = next((slot for slot in list_slots(event) if slot.start <= start < slot.end), None)
    if slot is None:
        raise InvalidInputError({"start": ["Must be within event hours."]}, "slot_outside_hours")
    if slot.start != start:
        raise InvalidInputError({"start": ["Must be the start of a 30-minute slot."]})
    if start <= get_now():
        raise InvalidInputError({"start": ["Must be in the future."]}, "slot_passed")
    return slot


def list_free_slots(event: Event, user_ids: Collection[UUID]) -> list[Slot]:
    """Return the future slots in which none of `user_ids` has an accepted meeting."""
    now = get_now()
    busy_intervals = list_busy_intervals(user_ids)
    return [
        slot
        for slot in list_slots(event)
        if slot.start > now and is_free(slot.start, slot.end, busy_intervals)
    ]


def list_busy_intervals(user_ids: Collection[UUID]) -> Sequence[Row[datetime, datetime]]:
    return db.session.execute(BUSY_INTERVALS_QUERY, {"user_ids": list(user_ids)}).all()


def is_free(
    start: datetime, end: datetime, busy_intervals: Sequence[Row[datetime, datetime]]
) -> bool:
    return not any(start < busy_end and busy_start < end for busy_start, busy_end in busy_intervals)
