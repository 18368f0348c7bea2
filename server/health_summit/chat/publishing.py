"""Announces new and changed messages to the sockets that may read them."""

from collections.abc import Sequence
from uuid import UUID

from health_summit.chat.models import Conversation, Message
from health_summit.chat.serialization import serialize_message
from health_summit.extensions import db
from health_summit.realtime.emit import GENERAL_ROOM, emit_after_commit, get_user_room


def emit_messages(event_name: str, conversation: Conversation, messages: Sequence[Message]) -> None:
    rooms = [get_user_room(user_id) for user_id in conversation.participant_ids] or [GENERAL_ROOM]
    payload = [serialize_message(message, message.author) for message in messages]
    emit_after_commit(event_name, payload, *rooms)


def publish_changes(conversation_id: UUID, locked_messages: Sequence[Message]) -> None:
    """Give each changed message a new revision, for the catch-up, and emit `message:updated`.

    Messages are locked before their conversation, whose lock every sender waits for.
    """
    conversation = db.session.get_one(
        Conversation, conversation_id, with_for_update={"key_share": True}, populate_existing=True
    )
    for message in locked_messages:
        conversation.revision += 1
        message.revision = conversation.revision
    emit_messages("message:updated", conversation, locked_messages)
