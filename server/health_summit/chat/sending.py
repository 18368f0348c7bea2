"""Stores new messages."""

from uuid import UUID

from limits import parse
from sqlalchemy import func, insert, select, update

from health_summit.accounts.models import User
from health_summit.chat.conversations import find_other_user, get_conversation
from health_summit.chat.models import Conversation, ConversationType, Message, MessageStatus
from health_summit.chat.permissions import require_direct_message_permission
from health_summit.chat.publishing import emit_messages
from health_summit.chat.read_marks import build_read_mark_upsert
from health_summit.core.clock import get_now
from health_summit.errors import ApiError, ConflictError
from health_summit.extensions import db, limiter

SEND_LIMITS = {
    ConversationType.GENERAL: parse("10 per 30 seconds"),
    ConversationType.DIRECT: parse("60 per minute"),
}


class SendRateError(ApiError):
    status = 429


def send_message(author: User, message_id: UUID, conversation_id: UUID, text: str) -> Message:
    """Store and emit a message. A repeated `message_id` returns the stored message."""
    conversation = get_conversation(author, conversation_id)
    lock_message_id(message_id)
    if stored_message := db.session.get(Message, message_id):
        if (stored_message.author_id, stored_message.conversation_id) != (
            author.id,
            conversation_id,
        ):
            raise ConflictError("message_id_in_use", f"Message id {message_id} is in use.")
        return stored_message

    if recipient := find_other_user(author, conversation):
        require_direct_message_permission(author, recipient)
    require_send_rate(author, conversation.type)
    message = append_message(author, message_id, conversation_id, text)
    emit_messages("message:new", conversation, [message])
    return message


def lock_message_id(message_id: UUID) -> None:
    """Serialize concurrent retries of one message, on the upper 63 bits of `message_id`."""
    db.session.execute(select(func.pg_advisory_xact_lock(message_id.int >> 65)))


def require_send_rate(author: User, conversation_type: ConversationType) -> None:
    # Flask-Limiter's decorators apply to HTTP requests only.
    limit = SEND_LIMITS[conversation_type]
    if not limiter.limiter.hit(limit, "message:send", conversation_type, str(author.id)):
        raise SendRateError("sending_too_fast", f"Rate limit exceeded: {limit}.")


def append_message(author: User, message_id: UUID, conversation_id: UUID, text: str) -> Message:
    """Advance the conversation's counters, insert the message and mark it read by `author`.

    This is one statement, because all senders to General wait for the same row lock.
    """
    counters = (
        update(Conversation)
        .where(Conversation.id == conversation_id)
        .values(last_sequence=Conversation.last_sequence + 1, revision=Conversation.revision + 1)
        .returning(Conversation.last_sequence, Conversation.revision)
        .cte("counters")
    )
    sequence = select(counters.c.last_sequence).scalar_subquery()
    statement = (
        insert(Message)
        .values(
            id=message_id,
            conversation_id=conversation_id,
            author_id=author.id,
            text=text,
            # SQLAlchemy applies no column defaults to an INSERT with these CTEs.
            status=MessageStatus.VISIBLE,
            created_at=get_now(),
            sequence=sequence,
            revision=select(counters.c.revision).scalar_subquery(),
        )
        .add_cte(build_read_mark_upsert(author.id, conversation_id, sequence).cte("read_mark"))
        .returning(Message)
    )
    return db.session.scalars(statement).one()
