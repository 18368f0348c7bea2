from uuid import UUID

from flask_smorest import Blueprint

from health_summit.accounts.access import get_current_user
from health_summit.extensions import limiter
from health_summit.reports import service
from health_summit.reports.models import ExportFormat, LeadExport
from health_summit.reports.schemas import (
    LeadExportContentSchema,
    LeadExportQuerySchema,
    LeadExportSchema,
    LeadReportSchema,
)
from health_summit.reports.statistics import LeadReport

blueprint = Blueprint("reports", __name__, template_folder="templates")


@blueprint.get("/reports/leads")
@blueprint.response(200, LeadReportSchema)
def get_lead_report() -> LeadReport:
    """Return the lead and stand view counts of the current user's exhibitor."""
    return service.get_report(get_current_user())


@blueprint.post("/reports/exports")
@limiter.limit("10 per minute")
@blueprint.response(202, LeadExportSchema)
def start_lead_export() -> LeadExport:
    """Start building the leads as CSV and as report HTML. The export is kept for 10 minutes."""
    return service.start_export(get_current_user())


@blueprint.get("/reports/exports/<uuid:export_id>")
@blueprint.arguments(LeadExportQuerySchema, location="query")
@blueprint.response(200, LeadExportContentSchema)
def get_lead_export(query: dict[str, ExportFormat], export_id: UUID) -> dict[str, str | None]:
    """Return one format of an export. Poll until `content` is not null."""
    return {"content": service.get_export_content(get_current_user(), export_id, query["format"])}
