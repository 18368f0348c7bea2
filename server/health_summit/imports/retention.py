"""Deletes uploaded files and previews, which hold personal data."""

from datetime import timedelta

from sqlalchemy import ColumnElement, delete, select

from health_summit.accounts.models import User
from health_summit.accounts.signals import user_deleting
from health_summit.core.clock import get_now
from health_summit.extensions import celery, db
from health_summit.imports.models import ImportJob

JOB_LIFETIME = timedelta(hours=1)
EXPIRY_INTERVAL_SECONDS = 300


def delete_jobs(condition: ColumnElement[bool]) -> None:
    """Delete the jobs that meet `condition`. One that the worker holds is left to expire."""
    job_ids = select(ImportJob.id).where(condition).with_for_update(skip_locked=True)
    db.session.execute(delete(ImportJob).where(ImportJob.id.in_(job_ids)))


@celery.task
def delete_expired_import_jobs() -> None:
    delete_jobs(ImportJob.updated_at <= get_now() - JOB_LIFETIME)


@user_deleting.connect
def delete_unfinished_jobs(_user: User) -> None:
    """Any stored file may name the user, and a workbook cannot be searched cheaply."""
    delete_jobs(ImportJob.content.is_not(None))


celery.add_periodic_task(EXPIRY_INTERVAL_SECONDS, delete_expired_import_jobs.s())
