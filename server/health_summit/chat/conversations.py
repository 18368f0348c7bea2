"""Finds, opens and lists conversations."""

from typing import Any
from uuid import UUID

from sqlalchemy import and_, bindparam, case, func, or_, select
from sqlalchemy.dialects.postgresql import insert

from health_summit.accounts.models import User
from health_summit.chat.history import WITH_AUTHOR
from health_summit.chat.models import GENERAL_CONVERSATION_ID, Conversation, Message, ReadMark
from health_summit.chat.permissions import (
    find_direct_message_refusal,
    require_direct_message_permission,
)
from health_summit.core.queries import get_or_raise
from health_summit.errors import NotFoundError
from health_summit.extensions import db

MAX_LISTED_CONVERSATIONS = 500

VIEWER_ID = bindparam("viewer_id", type_=User.id.type)
IS_GENERAL = Conversation.id == GENERAL_CONVERSATION_ID
IS_FIRST_USER = Conversation.first_user_id == VIEWER_ID
IS_SECOND_USER = Conversation.second_user_id == VIEWER_ID
OTHER_USER_ID = case((IS_FIRST_USER, Conversation.second_user_id), else_=Conversation.first_user_id)
IS_LAST_MESSAGE = and_(
    Message.conversation_id == Conversation.id, Message.sequence == Conversation.last_sequence
)
IS_VIEWER_MARK = and_(ReadMark.conversation_id == Conversation.id, ReadMark.user_id == VIEWER_ID)
SUMMARIES_QUERY = (
    select(Conversation, User, Message, func.coalesce(ReadMark.sequence, 0))
    .select_from(Conversation)
    .outerjoin(User, User.id == OTHER_USER_ID)
    .outerjoin(Message, IS_LAST_MESSAGE)
    .outerjoin(ReadMark, IS_VIEWER_MARK)
    .where(or_(IS_GENERAL, and_(IS_FIRST_USER | IS_SECOND_USER, Conversation.last_sequence > 0)))
    .order_by(IS_GENERAL.desc(), Message.created_at.desc(), Conversation.id)
    .limit(MAX_LISTED_CONVERSATIONS)
    .options(WITH_AUTHOR)
)


def create_general_conversation() -> None:
    """Insert General's row, which does not exist before its first use."""
    db.session.execute(
        insert(Conversation).values(id=GENERAL_CONVERSATION_ID).on_conflict_do_nothing()
    )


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
    pair_query = select(Conversation).filter_by(**pair)
    if conversation := db.session.scalar(pair_query):
        return conversation
    require_direct_message_permission(viewer, other_user)
    db.session.execute(insert(Conversation).values(pair).on_conflict_do_nothing())
    return db.session.scalars(pair_query).one()


def describe_conversation(viewer: User, conversation: Conversation) -> dict[str, Any]:
    other_user = find_other_user(viewer, conversation)
    return {
        "id": conversation.id,
        "type": conversation.type,
        "participant_ids": conversation.participant_ids,
        "other_person": other_user,
        "closed_reason": other_user and find_direct_message_refusal(viewer, other_user),
    }


def list_conversation_summaries(viewer: User) -> list[dict[str, Any]]:
    """Return General, and then the non-empty direct conversations of `viewer`, newest first."""
    rows = db.session.execute(SUMMARIES_QUERY, {"viewer_id": viewer.id}).all()
    if not rows or rows[0].Conversation.id != GENERAL_CONVERSATION_ID:
        create_general_conversation()
        return list_conversation_summaries(viewer)
    return [
        {
            "id": conversation.id,
            "type": conversation.type,
            "other_person": other_user,
            "last_message": last_message,
            "last_read_sequence": last_read_sequence,
        }
        for conversation, other_user, last_message, last_read_sequence in rows
    ]
