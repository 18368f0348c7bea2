from collections.abc import Sequence
from typing import Any
from uuid import UUID

from flask import Response
from flask_smorest import Blueprint

from health_summit.accounts.access import get_current_user
from health_summit.core.json_lists import build_json_response
from health_summit.extensions import limiter
from health_summit.leads import consent, service
from health_summit.leads.permissions import require_exhibitor_id
from health_summit.leads.queries import serialize_visible_leads
from health_summit.leads.schemas import (
    ContactHolderSchema,
    LeadChangesSchema,
    LeadOperationResultSchema,
    LeadScanSchema,
    LeadSchema,
)

blueprint = Blueprint("leads", __name__)

FAILED_LOOKUP_LIMIT = "20 per minute"


@blueprint.get("/leads")
@blueprint.response(200, LeadSchema(many=True))
def list_leads() -> Response:
    """List the leads of the current user's exhibitor, newest first."""
    return build_json_response(serialize_visible_leads(require_exhibitor_id(get_current_user())))


@blueprint.post("/leads/scans")
@limiter.limit(FAILED_LOOKUP_LIMIT, deduct_when=lambda response: response.status_code == 404)
@blueprint.arguments(LeadScanSchema)
@blueprint.response(200, LeadOperationResultSchema)
def record_scan(scan: dict[str, Any]) -> service.OperationResult:
    """Capture the owner of a badge code, or merge into their existing lead. Idempotent."""
    return service.record_scan(get_current_user(), scan)


@blueprint.patch("/leads/<uuid:lead_id>")
@blueprint.arguments(LeadChangesSchema)
@blueprint.response(200, LeadOperationResultSchema)
def edit_lead(changes: dict[str, Any], lead_id: UUID) -> service.OperationResult:
    """Merge an edit into a lead. Idempotent."""
    return service.edit_lead(get_current_user(), lead_id, changes)


@blueprint.delete("/leads/<uuid:lead_id>")
@blueprint.response(204)
def delete_lead(lead_id: UUID) -> None:
    """Delete a lead with its notes."""
    service.delete_lead(get_current_user(), lead_id)


@blueprint.get("/me/contact-holders")
@blueprint.response(200, ContactHolderSchema(many=True))
def list_contact_holders() -> Sequence[object]:
    """List the exhibitors that hold the current user as a lead."""
    return consent.list_contact_holders(get_current_user())


@blueprint.put("/me/contact-holders/<uuid:exhibitor_id>")
@blueprint.response(204)
def share_contact(exhibitor_id: UUID) -> None:
    """Leave the current user's contact, with the e-mail address, with an exhibitor."""
    consent.share_contact(get_current_user(), exhibitor_id)


@blueprint.delete("/me/contact-holders/<uuid:exhibitor_id>")
@blueprint.response(204)
def withdraw_contact(exhibitor_id: UUID) -> None:
    """Withdraw from an exhibitor, who keeps only the name and company."""
    consent.withdraw_contact(get_current_user(), exhibitor_id)
