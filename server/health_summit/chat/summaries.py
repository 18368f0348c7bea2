"""The conversation list."""

from typing import Any

from sqlalchemy import and_, bindparam, case, func, or_, select
from sqlalchemy.orm import Bundle, aliased

from health_summit.accounts.models import User
from health_summit.chat.conversations import create_general_conversation
from health_summit.chat.models import (
    GENERAL_CONVERSATION_ID,
    Conversation,
    ConversationType,
    Message,
    ReadMark,
)
from health_summit.chat.serialization import (
    AUTHOR_COLUMNS,
    MESSAGE_COLUMNS,
    AnyRow,
    serialize_author,
    serialize_message,
)
from health_summit.extensions import db

MAX_LISTED_CONVERSATIONS = 500

other = aliased(User)
VIEWER_ID = bindparam("viewer_id", type_=User.id.type)
IS_GENERAL = Conversation.id == GENERAL_CONVERSATION_ID
IS_FIRST_USER = Conversation.first_user_id == VIEWER_ID
IS_SECOND_USER = Conversation.second_user_id == VIEWER_ID
OTHER_USER_ID = case((IS_FIRST_USER, Conversation.second_user_id), else_=Conversation.first_user_id)
IS_LAST_MESSAGE = and_(
    Message.conversation_id == Conversation.id, Message.sequence == Conversation.last_sequence
)
IS_VIEWER_MARK = and_(ReadMark.conversation_id == Conversation.id, ReadMark.user_id == VIEWER_ID)
OTHER_USER_COLUMNS: Bundle[Any] = Bundle(
    "other_user", other.id, other.name, other.photo_id, other.role, other.title, other.company
)
SUMMARIES_QUERY = (
    select(
        Conversation.id,
        OTHER_USER_COLUMNS,
        MESSAGE_COLUMNS,
        AUTHOR_COLUMNS,
        func.coalesce(ReadMark.sequence, 0).label("last_read_sequence"),
    )
    .select_from(Conversation)
    .outerjoin(other, other.id == OTHER_USER_ID)
    .outerjoin(Message, IS_LAST_MESSAGE)
    .outerjoin(Message.author)
    .outerjoin(ReadMark, IS_VIEWER_MARK)
    .where(or_(IS_GENERAL, and_(IS_FIRST_USER | IS_SECOND_USER, Conversation.last_sequence > 0)))
    .order_by(IS_GENERAL.desc(), Message.created_at.desc(), Conversation.id)
    .limit(MAX_LISTED_CONVERSATIONS)
)


def list_conversation_summaries(viewer: User) -> list[dict[str, Any]]:
    """Return, as JSON, General and then the non-empty conversations of `viewer`, newest first."""
    rows = db.session.execute(SUMMARIES_QUERY, {"viewer_id": viewer.id}).all()
    if not rows or rows[0].id != GENERAL_CONVERSATION_ID:
        create_general_conversation()
        return list_conversation_summaries(viewer)
    return [serialize_summary(row) for row in rows]


def serialize_summary(row: AnyRow) -> dict[str, Any]:
    is_general = row.id == GENERAL_CONVERSATION_ID
    return {
        "id": str(row.id),
        "type": ConversationType.GENERAL if is_general else ConversationType.DIRECT,
        "otherPerson": None if is_general else serialize_person(row.other_user),
        "lastMessage": serialize_message(row.message, row.author) if row.message.id else None,
        "lastReadSequence": row.last_read_sequence,
    }


def serialize_person(user: AnyRow) -> dict[str, Any]:
    return serialize_author(user) | {"title": user.title, "company": user.company}
