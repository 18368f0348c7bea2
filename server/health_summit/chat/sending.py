"""Stores new messages."""

from uuid import UUID

from limits import parse
from sqlalchemy import bindparam, select
from sqlalchemy import text as parse_sql
from sqlalchemy.exc import IntegrityError

from health_summit.accounts.models import User
from health_summit.chat.conversations import find_other_user, get_conversation
from health_summit.chat.models import Conversation, ConversationType, Message
from health_summit.chat.permissions import require_direct_message_permission
from health_summit.chat.publishing import emit_messages
from health_summit.core.clock import get_now
from health_summit.errors import ApiError, ConflictError
from health_summit.extensions import db, limiter

SEND_LIMITS = {
    ConversationType.GENERAL: parse("10 per 30 seconds"),
    ConversationType.DIRECT: parse("60 per minute"),
}

MESSAGE_QUERY = select(Message).where(Message.id == bindparam("message_id"))
# Advances the conversation's counters, marks it read by the author and inserts the message.
APPEND_MESSAGE = select(Message).from_statement(
    parse_sql("""
        WITH counters AS (
            UPDATE conversations SET last_sequence = last_sequence + 1, revision = revision + 1
            WHERE id = :conversation_id
            RETURNING last_sequence, revision
        ), read_mark AS (
            INSERT INTO read_marks (user_id, conversation_id, sequence)
            SELECT :author_id, :conversation_id, last_sequence FROM counters
            ON CONFLICT (user_id, conversation_id) DO UPDATE SET sequence = excluded.sequence
        )
        INSERT INTO messages
            (id, conversation_id, author_id, sequence, revision, text, status, created_at)
        SELECT :id, :conversation_id, :author_id, last_sequence, revision, :text, 'visible', :now
        FROM counters
        RETURNING *
    """)
)


class SendRateError(ApiError):
    status = 429


def send_message(author: User, message_id: UUID, conversation_id: UUID, text: str) -> Message:
    """Store and emit a message. A repeated `message_id` returns the stored message.

    Requires autocommit.
    """
    conversation = get_conversation(author, conversation_id)
    if stored_message := db.session.scalar(MESSAGE_QUERY, {"message_id": message_id}):
        return require_retry(stored_message, author, conversation)
    if recipient := find_other_user(author, conversation):
        require_direct_message_permission(author, recipient)
    require_send_rate(author, conversation.type)

    try:
        message = append_message(author, message_id, conversation_id, text)
    except IntegrityError:
        # A concurrent retry has stored and emitted it.
        return require_retry(db.session.get_one(Message, message_id), author, conversation)
    emit_messages("message:new", conversation, [message])
    return message


def require_retry(stored_message: Message, author: User, conversation: Conversation) -> Message:
    """Return `stored_message`, unless another user or conversation holds its id."""
    if stored_message.author_id != author.id or stored_message.conversation_id != conversation.id:
        raise ConflictError("message_id_in_use", f"Message id {stored_message.id} is in use.")
    return stored_message


def require_send_rate(author: User, conversation_type: ConversationType) -> None:
    # Flask-Limiter's decorators apply to HTTP requests only.
    limit = SEND_LIMITS[conversation_type]
    if not limiter.limiter.hit(limit, "message:send", conversation_type, str(author.id)):
        raise SendRateError("sending_too_fast", f"Rate limit exceeded: {limit}.")


def append_message(author: User, message_id: UUID, conversation_id: UUID, text: str) -> Message:
    """Store a message with one statement.

    All senders to General wait for one row lock. In autocommit mode PostgreSQL releases it by
    itself; otherwise a worker would hold it for as long as a broadcast delays its COMMIT.
    """
    values = {
        "id": message_id,
        "conversation_id": conversation_id,
        "author_id": author.id,
        "text": text,
        "now": get_now(),
    }
    message: Message = db.session.scalars(APPEND_MESSAGE, values).one()
    return message
