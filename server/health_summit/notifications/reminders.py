"""Records session reminders in the inbox. The phone schedules the same ones for display."""

from datetime import timedelta

from sqlalchemy import and_, select, union

from health_summit.accounts.models import User
from health_summit.core.clock import get_now
from health_summit.event.service import get_event
from health_summit.extensions import celery, db
from health_summit.notifications.models import Notification, NotificationKind, NotificationSettings
from health_summit.notifications.service import build_copy_statement, deliver_copies
from health_summit.notifications.settings import build_enabled_condition
from health_summit.programme.models import ScheduleItem, Session, SessionSpeaker, SessionStatus

REMINDER_LEAD_TIME = timedelta(minutes=10)
CHECK_INTERVAL_SECONDS = 20


@celery.task
def record_due_reminders() -> None:
    """Record the reminders for sessions that start within `REMINDER_LEAD_TIME`. Idempotent."""
    now = get_now()
    due_sessions = db.session.scalars(
        select(Session)
        .where(
            Session.status == SessionStatus.SCHEDULED,
            Session.start > now,
            Session.start <= now + REMINDER_LEAD_TIME,
        )
        .order_by(Session.id)
    ).all()
    for session in due_sessions:
        record_reminder(session)


celery.add_periodic_task(CHECK_INTERVAL_SECONDS, record_due_reminders.s())


def record_reminder(session: Session) -> None:
    # A reservation always has a schedule item.
    planned_user_ids = union(
        select(ScheduleItem.user_id).filter_by(session_id=session.id),
        select(SessionSpeaker.user_id).filter_by(session_id=session.id),
    )
    is_enabled = build_enabled_condition(NotificationSettings.reminders)
    copy_statement = build_copy_statement(and_(User.id.in_(planned_user_ids), is_enabled))
    deliver_copies(build_reminder(session), copy_statement)


def build_reminder(session: Session) -> Notification:
    start_text = f"Starts at {session.start.astimezone(get_event().zone):%H:%M}"
    return Notification(
        # The app derives the same id. It changes when the session moves.
        id=f"reminder:{session.id}:{int(session.start.timestamp())}",
        kind=NotificationKind.REMINDER,
        title=session.title,
        body=f"{start_text} · {session.room}" if session.room else start_text,
        session_id=session.id,
        sent_at=get_now(),
    )
