"""Who may send a direct message to whom."""

from sqlalchemy import Uuid, and_, bindparam, exists, or_, select

from health_summit.accounts.models import User
from health_summit.chat.models import Block, Conversation, Message
from health_summit.core.queries import execute_statement
from health_summit.errors import ForbiddenError
from health_summit.extensions import db
from health_summit.leads.models import ContactWithdrawal
from health_summit.leads.permissions import has_active_lead

SENDER_ID, RECIPIENT_ID = (bindparam(name, type_=Uuid) for name in ("sender_id", "recipient_id"))
BLOCKER_IDS_QUERY = select(Block.blocker_id).where(
    or_(
        and_(Block.blocker_id == SENDER_ID, Block.blocked_id == RECIPIENT_ID),
        and_(Block.blocker_id == RECIPIENT_ID, Block.blocked_id == SENDER_ID),
    )
)


def require_direct_message_permission(sender: User, recipient: User) -> None:
    if refusal_code := find_direct_message_refusal(sender, recipient):
        raise ForbiddenError(refusal_code, f"Direct messages to user {recipient.id} are closed.")


def find_direct_message_refusal(sender: User, recipient: User) -> str | None:
    """Return the error code that stops `sender` from writing to `recipient`, if any."""
    if sender.id == recipient.id:
        return "own_account"
    if recipient.deleted_at:
        return "recipient_deleted"
    if recipient.suspended_at:
        return "recipient_unavailable"
    return find_block_refusal(sender, recipient) or find_consent_refusal(sender, recipient)


def find_block_refusal(sender: User, recipient: User) -> str | None:
    rows = execute_statement(BLOCKER_IDS_QUERY, sender_id=sender.id, recipient_id=recipient.id)
    blocker_ids = set(rows.scalars())
    if sender.id in blocker_ids:
        return "recipient_blocked"
    return "blocked_by_recipient" if blocker_ids else None


def find_consent_refusal(sender: User, recipient: User) -> str | None:
    if has_withdrawn(recipient, staff=sender):
        return "recipient_withdrew_contact"
    if has_withdrawn(sender, staff=recipient):
        return "sender_withdrew_contact"
    if sender.networking_opt_in and recipient.networking_opt_in:
        return None
    if is_lead(recipient, staff=sender):
        return None
    if is_lead(sender, staff=recipient) and has_written_to(recipient, sender):
        return None
    return "sender_not_networking" if recipient.networking_opt_in else "recipient_not_networking"


def is_lead(user: User, *, staff: User) -> bool:
    return staff.exhibitor_id is not None and has_active_lead(staff.exhibitor_id, user.id)


def has_withdrawn(user: User, *, staff: User) -> bool:
    if staff.exhibitor_id is None:
        return False
    withdrawal_key = {"exhibitor_id": staff.exhibitor_id, "user_id": user.id}
    return db.session.get(ContactWithdrawal, withdrawal_key) is not None


def has_written_to(author: User, recipient: User) -> bool:
    first_user_id, second_user_id = sorted((author.id, recipient.id))
    has_message = exists().where(
        Conversation.first_user_id == first_user_id,
        Conversation.second_user_id == second_user_id,
        Message.conversation_id == Conversation.id,
        Message.author_id == author.id,
    )
    return bool(db.session.scalar(select(has_message)))
