"""Saves the event details, and moves sessions and meetings along with its dates or zone."""

from collections.abc import Mapping
from datetime import time, timedelta
from typing import Any

from sqlalchemy import case, func, select, update
from sqlalchemy.dialects.postgresql import Range

from health_summit.core.clock import get_now
from health_summit.core.jobs import enqueue_after_commit
from health_summit.core.shared_lists import SharedList, invalidate_list
from health_summit.errors import ConflictError
from health_summit.event.models import EVENT_ID, Event
from health_summit.event.organizer_tasks import announce_new_dates
from health_summit.extensions import db
from health_summit.meetings.models import Meeting, MeetingBooking, MeetingStatus
from health_summit.programme.models import Session
from health_summit.realtime.emit import GENERAL_ROOM, emit_after_commit
from health_summit.realtime.managers import SYNC_REQUIRED_EVENT
from health_summit.workshops import seats, waitlist
from health_summit.workshops.models import Reservation

# Clocks change at night, so the offset at noon holds for a whole programme day.
NOON = time(12)
EMPTY_RANGE: Range[Any] = Range(empty=True)


def save_event(values: Mapping[str, Any], *, move_plans: bool) -> Event:
    """Create or replace the event from `values`, which are `Event` attributes.

    If new dates or a new zone affect sessions or meetings, this raises the conflict
    `plans_would_move`. With `move_plans`, they keep their day number and local time instead.
    """
    # Also serializes concurrent saves.
    seats.lock_seats()
    new_event = Event(id=EVENT_ID, **values)
    if old_event := db.session.get(Event, EVENT_ID):
        shifts = [
            new_event.get_instant(day, NOON) - old_event.get_instant(day, NOON) for day in (1, 2)
        ]
        if any(shifts):
            if not move_plans:
                require_no_plans()
            shift_sessions(*shifts)
            shift_meetings(old_event, *shifts)
            enqueue_after_commit(announce_new_dates)
            emit_after_commit(SYNC_REQUIRED_EVENT, {}, GENERAL_ROOM)
    event = db.session.merge(new_event)
    waitlist.promote_waiting_users()
    invalidate_list(SharedList.EVENT)
    return event


def require_no_plans() -> None:
    session_count = db.session.scalar(select(func.count(Session.id)))
    meeting_count = db.session.scalar(
        select(func.count()).where(
            Meeting.status.in_([MeetingStatus.PENDING, MeetingStatus.ACCEPTED])
        )
    )
    if session_count or meeting_count:
        raise ConflictError(
            "plans_would_move",
            f"The change moves {session_count} sessions and {meeting_count} meetings.",
            details={"sessionCount": session_count, "meetingCount": meeting_count},
        )


def shift_sessions(first_day_shift: timedelta, second_day_shift: timedelta) -> None:
    shift = case((Session.day == 1, first_day_shift), else_=second_day_shift)
    db.session.execute(
        update(Session).values(
            start=Session.start + shift,
            end=Session.end + shift,
            previous_start=Session.previous_start + shift,
        )
    )
    # The exclusion constraint is checked row by row, so the old intervals are cleared first.
    db.session.execute(update(Reservation).values(during=EMPTY_RANGE))
    db.session.execute(
        update(Reservation)
        .where(Reservation.session_id == Session.id)
        .values(during=func.tstzrange(Session.start, Session.end))
    )
    invalidate_list(SharedList.SESSIONS)


def shift_meetings(
    old_event: Event, first_day_shift: timedelta, second_day_shift: timedelta
) -> None:
    is_on_first_day = Meeting.start < old_event.get_instant(2, time.min)
    shift = case((is_on_first_day, first_day_shift), else_=second_day_shift)
    db.session.execute(
        update(Meeting).values(
            start=Meeting.start + shift, end=Meeting.end + shift, updated_at=get_now()
        )
    )
    db.session.execute(update(MeetingBooking).values(during=EMPTY_RANGE))
    db.session.execute(
        update(MeetingBooking)
        .where(MeetingBooking.meeting_id == Meeting.id)
        .values(during=func.tstzrange(Meeting.start, Meeting.end))
    )
