"""Announcements, and the attendee's inbox."""

from datetime import datetime, timedelta
from uuid import uuid4

from dev.demo.context import Demo
from health_summit.accounts.models import Role
from health_summit.extensions import db
from health_summit.notifications.announcements import count_recipients
from health_summit.notifications.inbox import mark_notifications_read
from health_summit.notifications.models import Audience, Notification, NotificationKind
from health_summit.notifications.reminders import REMINDER_LEAD_TIME, build_reminder


def seed_activity(demo: Demo) -> None:
    welcome = add_announcement(
        "See you tomorrow",
        "Registration opens at 08:00 in the main foyer. Have your QR card ready and we will print "
        "your badge in seconds.",
        sent_at=demo.get_time(1, "17:00") - timedelta(days=1),
        send_email=True,
    )
    add_announcement(
        "Bring your slides to the speaker room",
        "Please come by at least 30 minutes before your session for a sound check.",
        sent_at=demo.get_time(1, "08:30"),
        role=Role.SPEAKER,
    )
    add_announcement(
        "The expo hall is open",
        "Eighteen exhibitors are waiting for you on the ground floor. Coffee is served at the "
        "north end from 11:00, and the quiet room is on the second floor, next to Lab 2.",
        sent_at=demo.get_time(1, "10:30"),
    )

    attendee = demo.users["Dr Maya Lind"]
    session = demo.sessions["What biological age tests really measure"]
    reminder = build_reminder(session)
    reminder.audience = Audience.USER
    reminder.user_id = attendee.id
    reminder.sent_at = session.start - REMINDER_LEAD_TIME
    db.session.add(reminder)
    mark_notifications_read(attendee, [welcome.id, reminder.id])


def add_announcement(
    title: str, body: str, *, sent_at: datetime, role: Role | None = None, send_email: bool = False
) -> Notification:
    announcement = Notification(
        id=str(uuid4()),
        kind=NotificationKind.ANNOUNCEMENT,
        audience=Audience.ROLE if role else Audience.ALL,
        role=role,
        title=title,
        body=body,
        sent_at=sent_at,
        send_email=send_email,
        recipient_count=count_recipients()[role],
    )
    db.session.add(announcement)
    return announcement
