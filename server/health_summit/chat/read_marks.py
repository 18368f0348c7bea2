"""Read marks. A conversation's unread count is its last sequence minus the user's mark."""

from sqlalchemy import func
from sqlalchemy.dialects.postgresql import insert

from health_summit.accounts.models import User
from health_summit.chat.models import Conversation, ReadMark
from health_summit.core.queries import execute_statement

NEW_MARK = insert(ReadMark)
ADVANCE_MARK = NEW_MARK.on_conflict_do_update(
    index_elements=[ReadMark.user_id, ReadMark.conversation_id],
    set_={"sequence": func.greatest(ReadMark.sequence, NEW_MARK.excluded.sequence)},
)


def mark_read(user: User, conversation: Conversation, sequence: int) -> None:
    """Advance the mark of `user` to `sequence`. It never moves back or past the last message."""
    sequence = min(sequence, conversation.last_sequence)
    execute_statement(
        ADVANCE_MARK, user_id=user.id, conversation_id=conversation.id, sequence=sequence
    )
