"""Builds the calendar. Each UID derives from a row id, so a later export updates the entry."""

from collections.abc import Sequence

import icalendar
from sqlalchemy import Row, case, or_, select

from health_summit.accounts.models import User
from health_summit.core.clock import get_now
from health_summit.event.service import get_event
from health_summit.extensions import db
from health_summit.meetings.models import Meeting, MeetingStatus
from health_summit.programme.models import ScheduleItem, Session, SessionSpeaker


def build_calendar(user: User) -> bytes:
    event = get_event()
    calendar = icalendar.Calendar()
    calendar.add("prodid", "-//Health Summit//Day plan//EN")
    calendar.add("version", "2.0")
    for session in list_planned_sessions(user):
        entry = build_entry(session, session.title, [session.room, event.venue_name])
        entry.add("description", session.description)
        entry.add("status", "CANCELLED" if session.is_cancelled else "CONFIRMED")
        calendar.add_component(entry)
    for meeting, other_name in list_accepted_meetings(user):
        summary = f"Meeting with {other_name}"
        calendar.add_component(build_entry(meeting, summary, [meeting.place, event.venue_name]))
    return bytes(calendar.to_ical())


def build_entry(row: Session | Meeting, summary: str, location_parts: list[str]) -> icalendar.Event:
    entry = icalendar.Event()
    entry.add("uid", f"{row.id}@health-summit")
    entry.add("dtstamp", get_now())
    entry.add("dtstart", row.start)
    entry.add("dtend", row.end)
    entry.add("summary", summary)
    entry.add("location", ", ".join(filter(None, location_parts)))
    return entry


def list_planned_sessions(user: User) -> Sequence[Session]:
    return db.session.scalars(
        select(Session)
        .where(
            or_(
                Session.id.in_(select(ScheduleItem.session_id).filter_by(user_id=user.id)),
                Session.id.in_(select(SessionSpeaker.session_id).filter_by(user_id=user.id)),
            )
        )
        .order_by(Session.start)
    ).all()


def list_accepted_meetings(user: User) -> Sequence[Row[Meeting, str]]:
    """Return each accepted meeting of `user` with the other person's name."""
    other_id = case(
        (Meeting.requester_id == user.id, Meeting.invitee_id), else_=Meeting.requester_id
    )
    return db.session.execute(
        select(Meeting, User.name)
        .join(User, User.id == other_id)
        .where(or_(Meeting.requester_id == user.id, Meeting.invitee_id == user.id))
        .where(Meeting.status == MeetingStatus.ACCEPTED)
        .order_by(Meeting.start)
    ).all()
