"""Builds the JSON of `MessageSchema` from narrow rows or from models.

Every phone loads messages on each reconnect. Loading models and dumping them with marshmallow
would take most of that request's time.
"""

from typing import Any

from sqlalchemy import Row
from sqlalchemy.orm import Bundle

from health_summit.accounts.models import User
from health_summit.chat.models import Message, MessageStatus
from health_summit.media.urls import build_media_url

AnyRow = Row[*tuple[Any, ...]]

MESSAGE_COLUMNS: Bundle[Any] = Bundle(
    "message",
    Message.id,
    Message.conversation_id,
    Message.sequence,
    Message.revision,
    Message.text,
    Message.status,
    Message.created_at,
)
AUTHOR_COLUMNS: Bundle[Any] = Bundle("author", User.id, User.name, User.photo_id, User.role)


def serialize_message(message: Message | AnyRow, author: User | AnyRow | None) -> dict[str, Any]:
    """The text of a hidden or deleted message is left out."""
    return {
        "id": str(message.id),
        "conversationId": str(message.conversation_id),
        "sequence": message.sequence,
        "revision": message.revision,
        "author": serialize_author(author) if author and author.id else None,
        "text": message.text if message.status is MessageStatus.VISIBLE else "",
        "status": message.status,
        "createdAt": message.created_at.isoformat(),
    }


def serialize_author(author: User | AnyRow) -> dict[str, Any]:
    return {
        "id": str(author.id),
        "name": author.name,
        "photoUrl": build_media_url(author.photo_id),
        "role": author.role,
    }
