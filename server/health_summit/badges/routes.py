from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from health_summit.badges import service
from health_summit.badges.models import BadgeExport
from health_summit.badges.schemas import (
    BadgeExportRequestSchema,
    BadgeExportSchema,
    BadgeFileSchema,
)
from health_summit.core.queries import get_or_raise

blueprint = Blueprint("badges", __name__)


@blueprint.post("/organizer/badge-exports")
@blueprint.arguments(BadgeExportRequestSchema)
@blueprint.response(202, BadgeExportSchema)
def request_badge_export(body: dict[str, Any]) -> BadgeExport:
    """Queue a PDF of one badge or of all."""
    return service.request_export(body["user_id"])


@blueprint.get("/organizer/badge-exports/<uuid:export_id>")
@blueprint.response(200, BadgeExportSchema)
def get_badge_export(export_id: UUID) -> BadgeExport:
    """Return the status of an export. It expires after one hour."""
    return get_or_raise(BadgeExport, export_id)


@blueprint.get("/organizer/badge-exports/<uuid:export_id>/file")
@blueprint.response(200, BadgeFileSchema)
def get_badge_file(export_id: UUID) -> BadgeExport:
    """Return the PDF; 409 until the export is ready."""
    return service.get_ready_export(export_id)
