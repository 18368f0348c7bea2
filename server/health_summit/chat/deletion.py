"""Anonymises a deleted account's chat."""

from itertools import groupby
from operator import attrgetter

from sqlalchemy import delete, or_, select

from health_summit.accounts.models import User
from health_summit.accounts.signals import user_deleting
from health_summit.chat.models import Block, Message, ReadMark
from health_summit.chat.publishing import publish_changes
from health_summit.extensions import db


@user_deleting.connect
def anonymise_chat(user: User) -> None:
    """Detach the messages of `user` from the account, and delete its blocks and read marks."""
    messages = db.session.scalars(
        select(Message)
        .filter_by(author_id=user.id)
        .order_by(Message.conversation_id, Message.sequence)
        .with_for_update(key_share=True)
    ).all()
    for message in messages:
        message.author = None
    for conversation_id, group in groupby(messages, attrgetter("conversation_id")):
        publish_changes(conversation_id, list(group))
    db.session.execute(
        delete(Block).where(or_(Block.blocker_id == user.id, Block.blocked_id == user.id))
    )
    db.session.execute(delete(ReadMark).where(ReadMark.user_id == user.id))
