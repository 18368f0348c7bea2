"""Who may send a direct message to whom."""

from sqlalchemy import exists, select, tuple_

from health_summit.accounts.models import User
from health_summit.chat.models import Block, Conversation, Message
from health_summit.errors import ForbiddenError
from health_summit.extensions import db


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
    directions = [(sender.id, recipient.id), (recipient.id, sender.id)]
    is_between_users = tuple_(Block.blocker_id, Block.blocked_id).in_(directions)
    blocker_ids = set(db.session.scalars(select(Block.blocker_id).where(is_between_users)))
    if sender.id in blocker_ids:
        return "recipient_blocked"
    return "blocked_by_recipient" if blocker_ids else None


def find_consent_refusal(sender: User, recipient: User) -> str | None:
    if not recipient.networking_opt_in:
        return "recipient_not_networking"
    return None if sender.networking_opt_in else "sender_not_networking"


def has_written_to(author: User, recipient: User) -> bool:
    first_user_id, second_user_id = sorted((author.id, recipient.id))
    has_message = exists().where(
        Conversation.first_user_id == first_user_id,
        Conversation.second_user_id == second_user_id,
        Message.conversation_id == Conversation.id,
        Message.author_id == author.id,
    )
    return bool(db.session.scalar(select(has_message)))
