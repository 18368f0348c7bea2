"""The one projection through which staff see leads: in the app, in reports and in exports."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, bindparam, case, cast, func, or_, select
from sqlalchemy.orm import aliased

from health_summit.accounts.models import User
from health_summit.core.json_lists import select_json_list
from health_summit.extensions import db
from health_summit.leads.models import ContactWithdrawal, Lead
from health_summit.leads.permissions import IS_ACTIVE_LEAD, WITHDRAWAL_OF_LEAD
from health_summit.leads.schemas import LeadSchema
from health_summit.media.urls import select_media_url

Staff = aliased(User)
IS_EMAIL_SHARED = or_(User.share_email_with_exhibitors, Lead.self_shared_at.is_not(None))


def show_if_active(column: Any, name: str, fallback: Any = None) -> ColumnElement[Any]:
    """Select `column` as `name`, or `fallback` if the person withdrew or was deleted."""
    return case((IS_ACTIVE_LEAD, column), else_=fallback).label(name)


NO_CATEGORIES = cast([], User.offer_category_ids.type)
VISIBLE_LEADS = (
    select(
        Lead.id,
        Lead.exhibitor_id,
        show_if_active(User.id, "user_id"),
        show_if_active(User.name, "name", Lead.name_snapshot),
        show_if_active(User.company, "company", Lead.company_snapshot),
        show_if_active(User.title, "title", ""),
        show_if_active(select_media_url(User.photo_id), "photo_url"),
        show_if_active(case((IS_EMAIL_SHARED, User.email)), "email"),
        show_if_active(User.offer_category_ids, "offer_category_ids", NO_CATEGORIES),
        show_if_active(User.seek_category_ids, "seek_category_ids", NO_CATEGORIES),
        Lead.captured_by_id,
        Staff.name.label("captured_by_name"),
        Lead.source,
        Lead.note,
        Lead.overflow_notes,
        Lead.rating,
        Lead.tags,
        Lead.captured_at,
        Lead.self_shared_at,
        Lead.updated_at,
    )
    .select_from(Lead)
    .join(User, User.id == Lead.user_id)
    .outerjoin(Staff, Staff.id == Lead.captured_by_id)
    .outerjoin(ContactWithdrawal, WITHDRAWAL_OF_LEAD)
    .subquery("visible_leads")
)
IS_OF_EXHIBITOR = VISIBLE_LEADS.c.exhibitor_id == bindparam("exhibitor_id")
LEADS_QUERY = select(VISIBLE_LEADS).where(IS_OF_EXHIBITOR)
STAFF_IDS_QUERY = select(User.id).filter_by(exhibitor_id=bindparam("exhibitor_id"))
LEAD_BY_ID_QUERY = LEADS_QUERY.where(VISIBLE_LEADS.c.id == bindparam("lead_id"))
# Also selects those who are told about a change.
LEAD_AND_STAFF_QUERY = LEAD_BY_ID_QUERY.add_columns(
    func.array(STAFF_IDS_QUERY.scalar_subquery()).label("staff_ids")
)
LEADS_JSON_QUERY = select_json_list(
    VISIBLE_LEADS, LeadSchema(), VISIBLE_LEADS.c.captured_at.desc(), VISIBLE_LEADS.c.id
).where(IS_OF_EXHIBITOR)


def find_visible_lead(exhibitor_id: UUID, lead_id: UUID | None) -> Row[Any] | None:
    parameters = {"exhibitor_id": exhibitor_id, "lead_id": lead_id}
    return db.session.execute(LEAD_BY_ID_QUERY, parameters).one_or_none()


def list_visible_leads(exhibitor_id: UUID) -> Sequence[Row[Any]]:
    """Return the exhibitor's leads, oldest first."""
    query = LEADS_QUERY.order_by(VISIBLE_LEADS.c.captured_at, VISIBLE_LEADS.c.id)
    return db.session.execute(query, {"exhibitor_id": exhibitor_id}).all()


def serialize_visible_leads(exhibitor_id: UUID) -> str:
    """Return the exhibitor's leads as a JSON array of `LeadSchema`, newest first."""
    return db.session.scalars(LEADS_JSON_QUERY, {"exhibitor_id": exhibitor_id}).one()
