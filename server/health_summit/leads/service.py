"""What staff do with leads. The app resends scans and edits until they are acknowledged."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Row, bindparam, select, update
from sqlalchemy.dialects.postgresql import insert

from health_summit.accounts.models import RetiredBadgeCode, User
from health_summit.core.clock import get_now
from health_summit.core.queries import execute_statement
from health_summit.errors import ConflictError, NotFoundError
from health_summit.extensions import db
from health_summit.leads import storage
from health_summit.leads.merging import apply_changes
from health_summit.leads.models import Lead, LeadOperation, LeadSource
from health_summit.leads.permissions import require_exhibitor_id
from health_summit.leads.queries import find_visible_lead

CLAIM_OPERATION = insert(LeadOperation).on_conflict_do_nothing().returning(LeadOperation.id)
LINK_OPERATION = update(LeadOperation).filter_by(
    staff_id=bindparam("sender_id"), id=bindparam("operation_id")
)
LOCKED_LEAD_QUERY = (
    select(Lead)
    .filter_by(id=bindparam("lead_id"), exhibitor_id=bindparam("exhibitor_id"))
    .with_for_update()
)
USERS_QUERY = select(User.id, User.name, User.company).where(User.deleted_at.is_(None))
BADGE_OWNER_QUERY = USERS_QUERY.where(User.badge_code == bindparam("code"))
RETIRED_BADGE_OWNER_QUERY = USERS_QUERY.join(RetiredBadgeCode).where(
    RetiredBadgeCode.code == bindparam("code"),
    RetiredBadgeCode.retired_at > bindparam("captured_at"),
)


@dataclass(frozen=True)
class OperationResult:
    lead: Row[Any] | None
    is_new: bool = False


def record_scan(staff: User, scan: Mapping[str, Any]) -> OperationResult:
    """Create or update the lead for `scan`, as loaded by `LeadScanSchema`."""
    exhibitor_id = require_exhibitor_id(staff)
    if not claim_operation(staff, scan["operation_id"]):
        return get_replay_result(staff, scan["operation_id"])
    if scan["exhibitor_id"] != exhibitor_id:
        raise ConflictError("stand_changed", "exhibitorId is not the current user's exhibitor.")

    captured_at = min(scan["captured_at"], get_now())
    lead, is_new = storage.capture_lead(
        exhibitor_id,
        get_badge_owner(scan["code"], captured_at),
        source=LeadSource(scan["source"]),
        captured_at=captured_at,
        captured_by_id=staff.id,
    )
    if is_new:
        storage.publish_contact_holder_change(lead.user_id)
    link_operation(staff, scan["operation_id"], lead)
    apply_changes(lead, scan)
    return OperationResult(storage.publish_lead_change(lead, is_new=is_new), is_new)


def edit_lead(staff: User, lead_id: UUID, changes: Mapping[str, Any]) -> OperationResult:
    """Merge `changes`, as loaded by `LeadChangesSchema`, into the lead."""
    if not claim_operation(staff, changes["operation_id"]):
        return get_replay_result(staff, changes["operation_id"])
    lead = lock_lead(staff, lead_id)
    link_operation(staff, changes["operation_id"], lead)
    apply_changes(lead, changes)
    return OperationResult(storage.publish_lead_change(lead))


def delete_lead(staff: User, lead_id: UUID) -> None:
    lead = lock_lead(staff, lead_id)
    db.session.delete(lead)
    storage.publish_lead_deletion(lead)
    storage.publish_contact_holder_change(lead.user_id)


def claim_operation(staff: User, operation_id: str) -> bool:
    """Record the operation. Return False if it is a replay, after waiting for the original."""
    return (
        execute_statement(CLAIM_OPERATION, staff_id=staff.id, id=operation_id).first() is not None
    )


def link_operation(staff: User, operation_id: str, lead: Lead) -> None:
    execute_statement(
        LINK_OPERATION, sender_id=staff.id, operation_id=operation_id, lead_id=lead.id
    )


def get_replay_result(staff: User, operation_id: str) -> OperationResult:
    operation = db.session.get_one(LeadOperation, (staff.id, operation_id))
    return OperationResult(find_visible_lead(require_exhibitor_id(staff), operation.lead_id))


def lock_lead(staff: User, lead_id: UUID) -> Lead:
    parameters = {"lead_id": lead_id, "exhibitor_id": require_exhibitor_id(staff)}
    lead = db.session.scalar(LOCKED_LEAD_QUERY, parameters)
    if lead is None:
        raise NotFoundError("Lead", code="lead_not_found")
    return lead


def get_badge_owner(typed_code: str, captured_at: datetime) -> storage.PersonRow:
    """Return the user whose badge carried `typed_code` at `captured_at`."""
    code = "".join(typed_code.split()).upper()
    for query in (BADGE_OWNER_QUERY, RETIRED_BADGE_OWNER_QUERY):
        if owner := execute_statement(query, code=code, captured_at=captured_at).first():
            return owner
    raise NotFoundError("Badge code", code="badge_not_recognised")
