"""Anonymises a deleted account's chat."""

from sqlalchemy import delete, or_, select

from health_summit.accounts.models import User
from health_summit.accounts.signals import user_deleting
from health_summit.chat.models import Block, Message, ReadMark
from health_summit.chat.publishing import lock_conversation, publish_changes
from health_summit.extensions import db


@user_deleting.connect
def anonymise_chat(user: User) -> None:
    """Detach the messages of `user` from the account, and delete its blocks and read marks."""
    is_author = Message.author_id == user.id
    conversation_ids = db.session.scalars(select(Message.conversation_id).where(is_author))
    for conversation_id in sorted(set(conversation_ids)):
        conversation = lock_conversation(conversation_id)
        messages = db.session.scalars(
            select(Message).where(is_author, Message.conversation_id == conversation_id)
        ).all()
        for message in messages:
            message.author = None
        publish_changes(conversation, messages)
    db.session.execute(
        delete(Block).where(or_(Block.blocker_id == user.id, Block.blocked_id == user.id))
    )
    db.session.execute(delete(ReadMark).where(ReadMark.user_id == user.id))
