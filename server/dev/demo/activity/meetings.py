"""The attendee's meetings: one of each kind."""

from dev.demo.context import Demo
from health_summit.extensions import db
from health_summit.meetings.models import Meeting, MeetingStatus
from health_summit.meetings.slots import SLOT_DURATION
from health_summit.meetings.transitions import book_interval

ATTENDEE = "Dr Maya Lind"
# Requester, invitee, day, start, status, place and note.
MEETINGS = (
    (ATTENDEE, "Dr Tomas Okafor", 1, "09:30", "accepted", "Main entrance", ""),
    (ATTENDEE, "Elena Rossi", 1, "15:00", "accepted", "Stand B4", "A walk through the test kit."),
    (
        "Amira Khan",
        ATTENDEE,
        1,
        "16:30",
        "pending",
        "Terrace café",
        "Your home monitoring plan could fit our next round of city grants.",
    ),
    (ATTENDEE, "Prof. Ines Duarte", 2, "10:30", "pending", "Lounge", "Which age test is useful?"),
)


def seed_activity(demo: Demo) -> None:
    for requester, invitee, day, local_time, status, place, note in MEETINGS:
        start = demo.get_time(day, local_time)
        meeting = Meeting(
            requester_id=demo.users[requester].id,
            invitee_id=demo.users[invitee].id,
            start=start,
            end=start + SLOT_DURATION,
            status=MeetingStatus(status),
            place=place,
            note=note,
        )
        db.session.add(meeting)
        db.session.flush()
        if meeting.status is MeetingStatus.ACCEPTED:
            book_interval(meeting)
