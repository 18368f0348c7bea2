"""Writes and announcements that scans, edits and consent changes share."""

from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import Row
from sqlalchemy.dialects.postgresql import insert

from health_summit.accounts.models import User
from health_summit.core.clock import get_now
from health_summit.core.queries import execute_statement
from health_summit.extensions import db
from health_summit.leads.models import Lead, LeadSource
from health_summit.leads.queries import LEAD_AND_STAFF_QUERY, STAFF_IDS_QUERY
from health_summit.leads.schemas import LeadSchema
from health_summit.realtime.emit import emit_after_commit, get_user_room

# The `id`, `name` and `company` of a user.
PersonRow = Row[*tuple[Any, ...]]

NEW_LEAD = insert(Lead)
# Unlike DO NOTHING, this update locks and returns the existing row.
UPSERT_LEAD = (
    NEW_LEAD.on_conflict_do_update(
        index_elements=[Lead.exhibitor_id, Lead.user_id],
        set_={"user_id": NEW_LEAD.excluded.user_id},
    )
    .returning(Lead)
    .execution_options(dml_strategy="orm")
)

lead_schema = LeadSchema()


def capture_lead(
    exhibitor_id: UUID,
    person: User | PersonRow,
    *,
    source: LeadSource,
    captured_at: datetime,
    captured_by_id: UUID | None = None,
) -> tuple[Lead, bool]:
    """Return the exhibitor's lead for `person`, locked, and whether this call created it."""
    new_id = uuid4()
    values = {
        "id": new_id,
        "exhibitor_id": exhibitor_id,
        "user_id": person.id,
        "source": source,
        "captured_at": captured_at,
        "captured_by_id": captured_by_id,
        "name_snapshot": person.name,
        "company_snapshot": person.company,
    }
    lead = db.session.scalars(UPSERT_LEAD, values).one()
    if captured_at < lead.captured_at:
        lead.source, lead.captured_at, lead.captured_by_id = source, captured_at, captured_by_id
    return lead, lead.id == new_id


def publish_lead_change(lead: Lead, *, is_new: bool = False) -> Row[Any]:
    """Set `updated_at` of the locked `lead`, send it to the staff, and return what they see."""
    if not is_new:
        lead.updated_at = max(lead.updated_at, get_now())
    parameters = {"exhibitor_id": lead.exhibitor_id, "lead_id": lead.id}
    visible_lead = execute_statement(LEAD_AND_STAFF_QUERY, **parameters).one()
    rooms = map(get_user_room, visible_lead.staff_ids)
    emit_after_commit("lead:changed", lead_schema.dump(visible_lead), *rooms)
    return visible_lead


def publish_lead_deletion(lead: Lead) -> None:
    staff_ids = db.session.scalars(STAFF_IDS_QUERY, {"exhibitor_id": lead.exhibitor_id})
    emit_after_commit("lead:deleted", {"id": str(lead.id)}, *map(get_user_room, staff_ids))


def publish_contact_holder_change(user_id: UUID) -> None:
    emit_after_commit("contactHolders:changed", {}, get_user_room(user_id))
