from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete

from health_summit.core.clock import get_now
from health_summit.extensions import celery, db
from health_summit.reports.models import LeadExport
from health_summit.reports.rendering import render_exports

# An export copies personal data, which a later withdrawal would not reach.
EXPORT_LIFETIME = timedelta(minutes=10)
CLEANUP_INTERVAL_SECONDS = 60


@celery.task
def build_export(export_id: str) -> None:
    """Fill in both contents of the export, unless an earlier delivery of the task has."""
    # One snapshot, so that the totals match the listed leads while staff keep scanning.
    db.session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    export = db.session.get(LeadExport, UUID(export_id), with_for_update=True)
    if export is not None and export.csv is None:
        export.csv, export.html = render_exports(export.exhibitor_id)


@celery.task
def delete_expired_exports() -> None:
    db.session.execute(
        delete(LeadExport).where(LeadExport.created_at <= get_now() - EXPORT_LIFETIME)
    )


celery.add_periodic_task(CLEANUP_INTERVAL_SECONDS, delete_expired_exports.s())
