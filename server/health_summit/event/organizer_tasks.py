from sqlalchemy import select

from health_summit.accounts.models import Role, User
from health_summit.event.service import get_event
from health_summit.extensions import celery, db
from health_summit.notifications.models import NotificationKind
from health_summit.notifications.service import notify_users


@celery.task
def announce_new_dates() -> None:
    """Send one notice to each participant who has used the app, instead of one per session."""
    event = get_event()
    first_day, second_day = (f"{day:%A} {day.day} {day:%B %Y}" for day in event.days)
    notify_users(
        db.session.scalars(
            select(User).where(User.onboarded_at.is_not(None), User.role != Role.ORGANIZER)
        ),
        NotificationKind.PROGRAMME_CHANGE,
        f"Changed: dates and times of {event.name}",
        f"The event takes place on {first_day} and {second_day} ({event.time_zone} time). "
        "Your sessions, seats and meetings have moved with it and keep their time of day.",
        send_email=True,
    )
