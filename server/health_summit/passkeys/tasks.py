from sqlalchemy import delete

from health_summit.core.clock import get_now
from health_summit.extensions import celery, db
from health_summit.passkeys.models import RedeemedChallenge

PURGE_INTERVAL_SECONDS = 3600


@celery.task
def purge_expired_challenges() -> None:
    db.session.execute(delete(RedeemedChallenge).where(RedeemedChallenge.expires_at <= get_now()))


celery.add_periodic_task(PURGE_INTERVAL_SECONDS, purge_expired_challenges.s())
