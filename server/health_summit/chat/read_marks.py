"""Read marks. A conversation's unread count is its last sequence minus the user's mark."""

from uuid import UUID

from sqlalchemy import ColumnElement, func
from sqlalchemy.dialects.postgresql import Insert, insert

from health_summit.accounts.models import User
from health_summit.chat.models import Conversation, ReadMark
from health_summit.extensions import db


def build_read_mark_upsert(
    user_id: UUID, conversation_id: UUID, sequence: int | ColumnElement[int]
) -> Insert:
    """Return a statement that advances a mark to `sequence`, and never moves it back."""
    statement = insert(ReadMark).values(
        user_id=user_id, conversation_id=conversation_id, sequence=sequence
    )
    return statement.on_conflict_do_update(
        index_elements=[ReadMark.user_id, ReadMark.conversation_id],
        set_={"sequence": func.greatest(ReadMark.sequence, statement.excluded.sequence)},
    )


def mark_read(user: User, conversation: Conversation, sequence: int) -> None:
    stored_sequence = min(sequence, conversation.last_sequence)
    db.session.execute(build_read_mark_upsert(user.id, conversation.id, stored_sequence))
