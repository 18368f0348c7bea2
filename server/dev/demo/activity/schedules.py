"""Stars and workshop seats."""

from dev.demo.context import Demo
from health_summit.extensions import db
from health_summit.programme.models import ScheduleItem
from health_summit.workshops.models import Reservation
from health_summit.workshops.seats import get_interval

STARRED_TITLES = (
    "What biological age tests really measure",
    "Who pays for prevention?",
    "Sleep as preventive medicine",
    "Strength training after seventy",
    "The next ten years of longevity medicine",
)
RESERVED_TITLE = "Measure your VO2 max"
SEATS_LEFT_BY_TITLE = {
    "Reading a CGM trace": 3,
    "Build a home sleep study": 1,
    "Cooking for muscle and bone": 0,
}


def seed_activity(demo: Demo) -> None:
    attendee = demo.users["Dr Maya Lind"]
    for title in STARRED_TITLES:
        db.session.add(ScheduleItem(user_id=attendee.id, session_id=demo.sessions[title].id))

    for session in demo.sessions.values():
        if session.capacity is None:
            continue
        seats_left = SEATS_LEFT_BY_TITLE.get(session.title, session.capacity // 2)
        holders = demo.random.sample(demo.list_other_attendees(), session.capacity - seats_left)
        if session.title == RESERVED_TITLE:
            holders[0] = attendee
        session.reserved_count = len(holders)
        for user in holders:
            during = get_interval(session)
            db.session.add(Reservation(user_id=user.id, session_id=session.id, during=during))
            db.session.add(ScheduleItem(user_id=user.id, session_id=session.id))
