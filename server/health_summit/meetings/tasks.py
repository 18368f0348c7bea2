from health_summit.core.clock import get_now
from health_summit.extensions import celery, db
from health_summit.meetings.locks import select_locked_meetings
from health_summit.meetings.models import Meeting
from health_summit.meetings.transitions import IS_PENDING, expire_request

EXPIRY_INTERVAL_SECONDS = 60


@celery.task
def expire_pending_requests() -> None:
    """Decline each pending request whose start has passed, and tell its requester."""
    # A row that a request holds is left for the next run.
    query = select_locked_meetings(IS_PENDING, Meeting.start <= get_now(), skip_locked=True)
    for meeting in db.session.scalars(query).all():
        expire_request(meeting)


celery.add_periodic_task(EXPIRY_INTERVAL_SECONDS, expire_pending_requests.s())
