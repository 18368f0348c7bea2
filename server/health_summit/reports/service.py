"""Reports and exports of the current user's exhibitor."""

from uuid import UUID

from sqlalchemy import delete, or_, select

from health_summit.accounts.models import User
from health_summit.accounts.signals import user_deleting
from health_summit.core.jobs import enqueue_after_commit
from health_summit.errors import NotFoundError
from health_summit.extensions import db
from health_summit.leads.models import Lead
from health_summit.leads.permissions import require_exhibitor_id
from health_summit.reports.models import ExportFormat, LeadExport
from health_summit.reports.statistics import LeadReport, build_report
from health_summit.reports.tasks import build_export


def get_report(staff: User) -> LeadReport:
    return build_report(require_exhibitor_id(staff))


def start_export(staff: User) -> LeadExport:
    export = LeadExport(exhibitor_id=require_exhibitor_id(staff))
    db.session.add(export)
    db.session.flush()
    enqueue_after_commit(build_export, str(export.id))
    return export


def get_export_content(staff: User, export_id: UUID, export_format: ExportFormat) -> str | None:
    """Return the export in `export_format`, or None while it is being built."""
    exhibitor_id = require_exhibitor_id(staff)
    export = db.session.get(LeadExport, export_id)
    if export is None or export.exhibitor_id != exhibitor_id:
        raise NotFoundError("Export")
    return export.csv if export_format is ExportFormat.CSV else export.html


@user_deleting.connect
def delete_exports_naming_user(user: User) -> None:
    exhibitor_ids = select(Lead.exhibitor_id).where(
        or_(Lead.user_id == user.id, Lead.captured_by_id == user.id)
    )
    db.session.execute(delete(LeadExport).where(LeadExport.exhibitor_id.in_(exhibitor_ids)))
