"""What a person controls about the leads that name them."""

from collections.abc import Sequence
from functools import partial
from typing import Any
from uuid import UUID

from sqlalchemy import Row, bindparam, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import aliased

from health_summit.accounts.models import User
from health_summit.accounts.signals import email_sharing_changed, user_deleting
from health_summit.core.clock import get_now
from health_summit.core.queries import execute_statement, get_or_raise
from health_summit.core.transaction import run_before_commit
from health_summit.errors import ConflictError, NotFoundError
from health_summit.expo.models import Exhibitor
from health_summit.extensions import db
from health_summit.leads import storage
from health_summit.leads.models import ContactWithdrawal, Lead, LeadSource
from health_summit.leads.permissions import WITHDRAWAL_OF_LEAD

CONTACT_HOLDERS_QUERY = (
    select(
        aliased(Exhibitor, name="exhibitor"),
        Lead.captured_at,
        Lead.self_shared_at,
        ContactWithdrawal.user_id.is_not(None).label("is_withdrawn"),
    )
    .join(Lead)
    .outerjoin(ContactWithdrawal, WITHDRAWAL_OF_LEAD)
    .where(Lead.user_id == bindparam("user_id"))
    .order_by(Lead.captured_at, Lead.id)
)
BOUND_KEY: dict[str, Any] = {
    "exhibitor_id": bindparam("exhibitor_id"),
    "user_id": bindparam("user_id"),
}
LOCKED_LEAD_QUERY = select(Lead).filter_by(**BOUND_KEY).with_for_update()
INSERT_WITHDRAWAL = insert(ContactWithdrawal).on_conflict_do_nothing()
DELETE_WITHDRAWAL = delete(ContactWithdrawal).filter_by(**BOUND_KEY)


def list_contact_holders(user: User) -> Sequence[Row[*tuple[Any, ...]]]:
    return db.session.execute(CONTACT_HOLDERS_QUERY, {"user_id": user.id}).all()


def share_contact(user: User, exhibitor_id: UUID) -> None:
    """Give the exhibitor the profile and e-mail address of `user`, and end any withdrawal."""
    get_or_raise(Exhibitor, exhibitor_id)
    if user.exhibitor_id == exhibitor_id:
        raise ConflictError("own_stand", "Staff cannot leave their contact at their own stand.")
    lead, is_new = storage.capture_lead(
        exhibitor_id, user, source=LeadSource.SELF_SHARE, captured_at=get_now()
    )
    lead.self_shared_at = get_now()
    execute_statement(DELETE_WITHDRAWAL, exhibitor_id=exhibitor_id, user_id=user.id)
    storage.publish_lead_change(lead, is_new=is_new)


def withdraw_contact(user: User, exhibitor_id: UUID) -> None:
    """Reduce `user` to the name and company snapshot on the exhibitor's lead."""
    key = {"exhibitor_id": exhibitor_id, "user_id": user.id}
    lead = db.session.scalar(LOCKED_LEAD_QUERY, key)
    if lead is None:
        raise NotFoundError("Lead")
    execute_statement(INSERT_WITHDRAWAL, **key)
    storage.publish_lead_change(lead)


@email_sharing_changed.connect
@user_deleting.connect
def publish_leads_naming_user(user: User) -> None:
    """Replace the copies on staff phones, once the transaction has changed or erased `user`."""
    query = select(Lead).filter_by(user_id=user.id).order_by(Lead.id).with_for_update()
    for lead in db.session.scalars(query):
        run_before_commit(f"lead:{lead.id}", partial(storage.publish_lead_change, lead))
