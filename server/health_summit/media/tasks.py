from datetime import timedelta

from sqlalchemy import delete, exists

from health_summit.accounts.models import User
from health_summit.core.clock import get_now
from health_summit.expo.models import Exhibitor
from health_summit.extensions import celery, db
from health_summit.media.models import Media
from health_summit.share_graphics.models import ShareGraphic

UNUSED_UPLOAD_LIFETIME = timedelta(days=1)
CLEANUP_INTERVAL_SECONDS = 3600
# Every foreign key to `Media`.
REFERENCING_COLUMNS = (User.photo_id, Exhibitor.logo_id, ShareGraphic.image_id)


@celery.task
def delete_unused_uploads() -> None:
    """Delete the images that were uploaded for a form which was then not saved."""
    db.session.execute(
        delete(Media).where(
            Media.created_at <= get_now() - UNUSED_UPLOAD_LIFETIME,
            *(~exists().where(column == Media.id) for column in REFERENCING_COLUMNS),
        )
    )


celery.add_periodic_task(CLEANUP_INTERVAL_SECONDS, delete_unused_uploads.s())
