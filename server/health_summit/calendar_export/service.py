"""Builds the calendar. Each UID derives from a row id, so a later export updates the entry."""

from collections.abc import Iterator
from datetime import datetime
from functools import lru_cache
from typing import NamedTuple
from uuid import UUID

import icalendar
from sqlalchemy import bindparam, select, union

from health_summit.accounts.models import User
from health_summit.core.clock import get_now
from health_summit.event.service import get_event
from health_summit.extensions import db
from health_summit.meetings.models import Meeting, MeetingStatus
from health_summit.meetings.service import IS_PARTICIPANT, OTHER_USER_ID
from health_summit.programme.models import ScheduleItem, Session, SessionSpeaker

CALENDAR_HEADER = b"BEGIN:VCALENDAR\r\nVERSION:2.0\r\nPRODID:-//Health Summit//Day plan//EN\r\n"
CALENDAR_FOOTER = b"END:VCALENDAR\r\n"
MAX_CACHED_ENTRY_COUNT = 2000

PLANNED_SESSION_IDS = union(
    select(ScheduleItem.session_id).filter_by(user_id=bindparam("user_id")),
    select(SessionSpeaker.session_id).filter_by(user_id=bindparam("user_id")),
)
PLANNED_SESSIONS_QUERY = (
    select(Session).where(Session.id.in_(PLANNED_SESSION_IDS)).order_by(Session.start)
)
ACCEPTED_MEETINGS_QUERY = (
    select(Meeting, User.name)
    .join(User, User.id == OTHER_USER_ID)
    .where(IS_PARTICIPANT, Meeting.status == MeetingStatus.ACCEPTED)
    .order_by(Meeting.start)
)


class Entry(NamedTuple):
    row_id: UUID
    start: datetime
    end: datetime
    summary: str
    place: str
    description: str = ""
    is_cancelled: bool = False


def build_calendar(user: User) -> bytes:
    venue_name = get_event().venue_name
    # Whole minutes, so that users who export at the same time share the serialized sessions.
    timestamp = get_now().replace(second=0, microsecond=0)
    entries = [serialize_entry(entry, venue_name, timestamp) for entry in iterate_entries(user)]
    return b"".join([CALENDAR_HEADER, *entries, CALENDAR_FOOTER])


def iterate_entries(user: User) -> Iterator[Entry]:
    parameters = {"user_id": user.id}
    for session in db.session.scalars(PLANNED_SESSIONS_QUERY, parameters).all():
        yield Entry(
            session.id,
            session.start,
            session.end,
            session.title,
            session.room,
            session.description,
            session.is_cancelled,
        )
    for meeting, name in db.session.execute(ACCEPTED_MEETINGS_QUERY, parameters).all():
        yield Entry(meeting.id, meeting.start, meeting.end, f"Meeting with {name}", meeting.place)


@lru_cache(maxsize=MAX_CACHED_ENTRY_COUNT)
def serialize_entry(entry: Entry, venue_name: str, timestamp: datetime) -> bytes:
    component = icalendar.Event()
    component.add("uid", f"{entry.row_id}@health-summit")
    component.add("dtstamp", timestamp)
    component.add("dtstart", entry.start)
    component.add("dtend", entry.end)
    component.add("summary", entry.summary)
    component.add("location", ", ".join(filter(None, [entry.place, venue_name])))
    component.add("status", "CANCELLED" if entry.is_cancelled else "CONFIRMED")
    if entry.description:
        component.add("description", entry.description)
    return bytes(component.to_ical())
