"""Who may see a lead, and how much of it."""

from uuid import UUID

from sqlalchemy import and_, select

from health_summit.accounts.models import User
from health_summit.errors import ForbiddenError
from health_summit.extensions import db
from health_summit.leads.models import ContactWithdrawal, Lead

# Outer-join conditions and filters for a query that joins `Lead` to the captured `User`.
WITHDRAWAL_OF_LEAD = and_(
    ContactWithdrawal.exhibitor_id == Lead.exhibitor_id, ContactWithdrawal.user_id == Lead.user_id
)
IS_ACTIVE_LEAD = and_(ContactWithdrawal.user_id.is_(None), User.deleted_at.is_(None))


def has_active_lead(exhibitor_id: UUID, user_id: UUID) -> bool:
    """Whether the exhibitor holds the user as a lead, neither withdrawn nor deleted."""
    query = (
        select(Lead.id)
        .join(User, User.id == Lead.user_id)
        .outerjoin(ContactWithdrawal, WITHDRAWAL_OF_LEAD)
        .where(Lead.exhibitor_id == exhibitor_id, Lead.user_id == user_id, IS_ACTIVE_LEAD)
    )
    return db.session.scalar(query) is not None


def require_exhibitor_id(user: User) -> UUID:
    """Return the id of the exhibitor that `user` works for, or raise `ForbiddenError`."""
    if user.exhibitor_id is None:
        raise ForbiddenError("exhibitor_only", "This route requires a user with an exhibitorId.")
    return user.exhibitor_id
