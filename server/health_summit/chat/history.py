"""Pages of messages, and the catch-up after a reconnect, as JSON.

`conversation` is loaded before its messages, so a result contains every change up to the
revision that it reports.
"""

from typing import Any

from sqlalchemy import bindparam, select

from health_summit.accounts.models import User
from health_summit.chat.models import Conversation, Message
from health_summit.chat.serialization import AUTHOR_COLUMNS, MESSAGE_COLUMNS, serialize_message
from health_summit.extensions import db

PAGE_SIZE = 30
MAX_CHANGE_COUNT = 100

MESSAGES_QUERY = (
    select(MESSAGE_COLUMNS, AUTHOR_COLUMNS)
    .outerjoin_from(Message, User)
    .where(Message.conversation_id == bindparam("conversation_id"))
    .order_by(Message.sequence)
)
PAGE_QUERY = MESSAGES_QUERY.where(Message.sequence.between(bindparam("first"), bindparam("last")))
CHANGES_QUERY = MESSAGES_QUERY.where(Message.revision > bindparam("after_revision"))


def get_message_page(conversation: Conversation, before_sequence: int | None) -> dict[str, Any]:
    """Return the `PAGE_SIZE` messages before `before_sequence` (default: the end), oldest first."""
    last = conversation.last_sequence
    if before_sequence is not None:
        last = min(last, before_sequence - 1)
    bounds = {"conversation_id": conversation.id, "first": last - PAGE_SIZE + 1, "last": last}
    messages = [serialize_message(*row) for row in db.session.execute(PAGE_QUERY, bounds).all()]
    return {"messages": messages, "revision": conversation.revision}


def get_message_changes(conversation: Conversation, after_revision: int) -> dict[str, Any]:
    """Return the messages added or changed since `after_revision`.

    Past `MAX_CHANGE_COUNT` changes, return the latest page, which replaces the client's history.
    """
    change_count = conversation.revision - after_revision
    if not 0 <= change_count <= MAX_CHANGE_COUNT:
        return get_message_page(conversation, None) | {"replacesHistory": True}
    bounds = {"conversation_id": conversation.id, "after_revision": after_revision}
    rows = db.session.execute(CHANGES_QUERY, bounds).all() if change_count else []
    messages = [serialize_message(*row) for row in rows]
    return {"messages": messages, "revision": conversation.revision, "replacesHistory": False}
