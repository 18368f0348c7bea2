"""Finds and opens conversations."""

from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert

from health_summit.accounts.models import User
from health_summit.chat.models import GENERAL_CONVERSATION_ID, Conversation
from health_summit.chat.permissions import (
    find_direct_message_refusal,
    require_direct_message_permission,
)
from health_summit.core.queries import execute_statement, get_or_raise
from health_summit.errors import NotFoundError
from health_summit.extensions import db

INSERT_CONVERSATION = insert(Conversation).on_conflict_do_nothing()
PAIR_QUERY = select(Conversation).filter_by(
    first_user_id=bindparam("first_user_id"), second_user_id=bindparam("second_user_id")
)


def create_general_conversation() -> None:
    """Insert General's row, which does not exist before its first use."""
    execute_statement(INSERT_CONVERSATION, id=GENERAL_CONVERSATION_ID)


def get_conversation(viewer: User, conversation_id: UUID) -> Conversation:
    """Return a conversation of `viewer`. Another pair's raises `NotFoundError`."""
    conversation = db.session.get(Conversation, conversation_id)
    if conversation is None and conversation_id == GENERAL_CONVERSATION_ID:
        create_general_conversation()
        return db.session.get_one(Conversation, conversation_id)
    if conversation is None or not can_read(viewer, conversation):
        raise NotFoundError("Conversation")
    return conversation


def can_read(viewer: User, conversation: Conversation) -> bool:
    return conversation.id == GENERAL_CONVERSATION_ID or viewer.id in conversation.participant_ids


def find_other_user(viewer: User, conversation: Conversation) -> User | None:
    """Return the other participant of a direct conversation, or None for General."""
    other_ids = set(conversation.participant_ids) - {viewer.id}
    return db.session.get_one(User, other_ids.pop()) if other_ids else None


def open_direct_conversation(viewer: User, other_user_id: UUID) -> Conversation:
    """Return the pair's conversation. Creating it requires the permission to write."""
    other_user = get_or_raise(User, other_user_id)
    first_user_id, second_user_id = sorted((viewer.id, other_user.id))
    pair = {"first_user_id": first_user_id, "second_user_id": second_user_id}
    if conversation := db.session.scalar(PAIR_QUERY, pair):
        return conversation
    require_direct_message_permission(viewer, other_user)
    execute_statement(INSERT_CONVERSATION, **pair)
    return db.session.scalars(PAIR_QUERY, pair).one()


def describe_conversation(viewer: User, conversation: Conversation) -> dict[str, Any]:
    other_user = find_other_user(viewer, conversation)
    return {
        "id": conversation.id,
        "type": conversation.type,
        "participant_ids": conversation.participant_ids,
        "other_person": other_user,
        "closed_reason": other_user and find_direct_message_refusal(viewer, other_user),
    }
